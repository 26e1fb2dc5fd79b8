import type {PreviewNote} from './preview/server/renderPages';
import {startLoopbackServer} from './servers/loopbackServer';
import {serveTown} from './servers/townServer';
import {startSqlServer, TEST_LOGIN} from './sqlserver';

/** The ports stay the same between runs, so that saved layers and connections keep working. */
const TOWN_SERVER_PORT = 8100;
const SQL_SERVER_PORT = 8101;

export interface StandInServer {
  /** Addresses and credentials, which the preview lists beside the phone frame. */
  notes: PreviewNote[];
  close(): Promise<void>;
}

async function startTownStandIn(): Promise<StandInServer> {
  const {url, close} = await startLoopbackServer(serveTown, TOWN_SERVER_PORT);
  const notes = [
    {label: 'WMS', value: `${url}/wms`},
    {label: 'WFS', value: `${url}/wfs`},
    {label: 'Tiles', value: `${url}/tiles/{z}/{x}/{y}.png`},
  ];
  return {notes, close};
}

async function startSqlStandIn(): Promise<StandInServer> {
  const {url, close} = await startSqlServer({
    databaseUrl: process.env.DATABASE_URL,
    port: SQL_SERVER_PORT,
  });
  const notes = [
    {label: 'Database', value: url},
    {label: 'User', value: TEST_LOGIN.user},
    {label: 'Password', value: TEST_LOGIN.secret},
  ];
  return {notes, close};
}

/** The stand-ins for online sources that `npm run dev` starts. */
export const STAND_IN_SERVER_STARTERS = [startTownStandIn, startSqlStandIn];
