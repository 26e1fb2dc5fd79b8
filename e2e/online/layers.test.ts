import {addOnlineLayer} from '../../dev/preview/actions/online';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {startLoopbackServer, type LoopbackServer} from '../../dev/servers/loopbackServer';
import {serveTown, TILE_BACKGROUND_COLOR} from '../../dev/servers/townServer';
import {openApp, waitUntil, type AppDriver} from '../support';

let app: AppDriver;
let server: LoopbackServer;

beforeAll(async () => {
  server = await startLoopbackServer(serveTown);
  app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
});

afterAll(() => server.close());

test('the base map appears when it is switched on', async () => {
  await app.tap('Layers');
  await app.tap('Google Maps');
  await app.tap('Map');
  await app.waitFor(app.page.getByTestId('base-map'));
});

test('offline, the base map gives way to a banner that can be dismissed', async () => {
  await app.setOnline(false);
  await app.waitFor('The base map is unavailable');
  await app.waitForAbsence(app.page.getByTestId('base-map'));
  await app.tap('Close');
  await app.waitForAbsence('The base map is unavailable');
  await app.setOnline(true);
});

test('a tile template without {y} cannot be added', async () => {
  await app.tap('Layers');
  await app.tap('Add data');
  await app.tap('Tiles');
  await app.type('URL template', `${server.url}/tiles/{z}/{x}.png`);
  await app.waitFor('The template needs {z}, {x} and {y}');
  expect(await app.find('Add layer').isDisabled()).toBe(true);
});

test('a tile layer recovers by itself after its server failed', async () => {
  server.handler = () => ({status: 500});
  await app.type('URL template', `${server.url}/tiles/{z}/{x}/{y}.png`);
  await app.tap('Add layer');
  await app.tap('Map');
  await app.waitFor(/failed with HTTP 500/);
  server.handler = serveTown;
  await app.waitForAbsence(/failed with HTTP 500/);
  await waitUntil(async () =>
    expect(
      (await app.readPixels('Map canvas')).countPixels(TILE_BACKGROUND_COLOR, 3),
    ).toBeGreaterThan(5000),
  );
});

test('a tap shows the feature info of a WMS layer', async () => {
  await app.run(addOnlineLayer, {type: 'wms', url: `${server.url}/wms`, name: 'parcels'});
  const {x, y} = await app.getCenter('Map canvas');
  await app.touch.tap({x: x - 90, y: y - 115});
  await app.waitFor('cad_num');
  await app.pressBack();
});

test('the menu of a WFS layer opens its table', async () => {
  await app.run(addOnlineLayer, {type: 'wfs', url: `${server.url}/wfs`, name: 'town:streets'});
  await app.tap('Layers');
  await app.tap('Actions: Streets');
  await app.tap(app.page.getByRole('button', {name: 'Table'}));
  await app.waitFor(app.page.getByRole('table'));
  await app.waitFor(/^Read-only/);
});

test('Settings clears the cache', async () => {
  await app.tap('Tools');
  await app.tap('Settings');
  await app.tap('Clear cache');
  await app.tap('Clear');
  await app.waitFor(/^0\sB of 200\sMB$/);
});
