import {paintLayer} from '../../dev/preview/actions/shell';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {startLoopbackServer, type LoopbackServer} from '../../dev/servers/loopbackServer';
import {serveTown} from '../../dev/servers/townServer';
import {openApp, waitUntil, type AppDriver} from '../support';

const LOCAL_COLOR = '#ff0000';
const WMS_RIVER_COLOR = '#a8d0ec';
const OFFLINE_BANNER = 'Offline. Online layers show what is cached.';

let app: AppDriver;
let server: LoopbackServer;
let localLayerId: string;

async function waitForColor(color: string): Promise<void> {
  await waitUntil(async () =>
    expect((await app.readPixels('Map canvas')).countPixels(color)).toBeGreaterThan(500),
  );
}

beforeAll(async () => {
  server = await startLoopbackServer(serveTown);
  app = await openApp();
  [{id: localLayerId}] = await app.run(openSampleWorkspace, {datasets: ['streets']});
  await app.tap('Layers');
  await app.tap('Add data');
  await app.tap('WMS');
  await app.type('Server address', `${server.url}/wms`);
  await app.tap('Connect');
  await app.type('Search layers', 'riv');
  await app.tap('River');
  await app.tap('Next');
  await app.tap('Add layer');
  await app.tap('Map');
  await waitForColor(WMS_RIVER_COLOR);
  await app.setOnline(false);
});

afterAll(() => server.close());

test('the WMS layer shows the offline state', async () => {
  await app.waitFor(OFFLINE_BANNER);
  await app.tap('Layers');
  await app.waitFor('Offline');
  await app.tap('Map');
});

test('local layers still render', async () => {
  await app.run(paintLayer, {layerId: localLayerId, color: LOCAL_COLOR});
  await waitForColor(LOCAL_COLOR);
});

test('the WMS layer shows what is cached', async () => {
  await waitForColor(WMS_RIVER_COLOR);
});

test('the offline state ends with the outage', async () => {
  await app.setOnline(true);
  await app.waitForAbsence(OFFLINE_BANNER);
});
