import {getErrorMessage} from '../src/model/errors/AppError';
import {startLoopbackServer, type LoopbackServer, type ServerReply} from './servers/loopbackServer';
import {openPostgres, openTownDatabase} from './servers/sqlBackends';

export const TEST_LOGIN = {user: 'surveyor', secret: 'plane-table'};

interface SqlServerOptions {
  /** A PostgreSQL address. The default is the sample town in SQLite. */
  databaseUrl?: string;
  port?: number;
}

/** Bytes are sent as hexadecimal text. */
function encodeValue(value: unknown): unknown {
  return Buffer.isBuffer(value) ? value.toString('hex') : value;
}

function createJsonReply(status: number, content: object): ServerReply {
  return {status, type: 'application/json', body: JSON.stringify(content)};
}

/** A REST SQL endpoint: `POST /query` with `{sql}` and basic auth answers `{columns, rows}`. */
export async function startSqlServer({
  databaseUrl,
  port,
}: SqlServerOptions = {}): Promise<LoopbackServer> {
  const backend = databaseUrl ? openPostgres(databaseUrl) : await openTownDatabase();
  const authorization = `Basic ${btoa(`${TEST_LOGIN.user}:${TEST_LOGIN.secret}`)}`;
  const server = await startLoopbackServer(async ({url, headers, body}) => {
    if (url.pathname !== '/query') {
      return {status: 404};
    }
    if (headers.authorization !== authorization) {
      return createJsonReply(401, {error: 'wrong user or password'});
    }
    try {
      const {columns, rows} = await backend.query(JSON.parse(body).sql);
      return createJsonReply(200, {columns, rows: rows.map(row => row.map(encodeValue))});
    } catch (error) {
      return createJsonReply(400, {error: getErrorMessage(error)});
    }
  }, port);
  const closeListener = server.close;
  server.close = () => closeListener().then(backend.close);
  return server;
}
