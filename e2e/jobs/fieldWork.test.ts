import Database from 'better-sqlite3';
import {startLoopbackServer, type LoopbackServer} from '../../dev/servers/loopbackServer';
import {serveTown, TILE_BACKGROUND_COLOR} from '../../dev/servers/townServer';
import {runLayerAction} from '../projections/steps';
import {createScript, runCode, showScripts} from '../scripts/steps';
import {createWorkspace, showLayers} from '../shell/steps';
import {openApp, type AppDriver} from '../support';
import {JOB_TIMEOUT_MS, waitForMapColor, waitForSharedFile} from './steps';

const WMS_RIVER_COLOR = '#a8d0ec';
const OFFLINE_BANNER = 'Offline. Online layers show what is cached.';
const TREES = Array.from({length: 10}, (_, index) => ({
  name: `Oak ${index + 1}`,
  height: 11 + index,
  longitude: 38.745 + index * 0.001,
  latitude: 55.1 + index * 0.0005,
}));
const SCRIPT = `import mensula
for tree in mensula.get_layer("Trees"):
    tree["height"] += 0.5
mensula.commit()`;

let server: LoopbackServer;

beforeAll(async () => {
  server = await startLoopbackServer(serveTown);
});

afterAll(() => server.close());

async function addOnlineLayers(app: AppDriver): Promise<void> {
  await app.tap('Add data');
  await app.tap('Tiles');
  await app.type('URL template', `${server.url}/tiles/{z}/{x}/{y}.png`);
  await app.tap('Add layer');

  await app.tap('Add data');
  await app.tap('WMS');
  await app.type('Server address', `${server.url}/wms`);
  await app.tap('Connect');
  await app.tap('River');
  await app.tap('Next');
  await app.tap('Add layer');
  await app.waitFor('Actions: River');
  await app.tap('Map');
}

async function waitForOnlineLayers(app: AppDriver): Promise<void> {
  await waitForMapColor(app, TILE_BACKGROUND_COLOR);
  await waitForMapColor(app, WMS_RIVER_COLOR);
}

async function createTreeLayer(app: AppDriver): Promise<void> {
  await app.tap('Draw');
  await app.tap('New layer');
  await app.type('Name', 'Trees');
  await app.tap('Add field');
  await app.type('Field name', 'height');
  await app.tap('Type');
  await app.tap('Decimal number');
  await app.tap('Add');
  await app.waitForAbsence('Field name');
  await app.tap('Create');
}

async function addTreesFromLocation(app: AppDriver): Promise<void> {
  for (const [index, {name, height, longitude, latitude}] of TREES.entries()) {
    await app.setPosition({longitude, latitude, accuracyMeters: 3});
    await app.tap('Use my location');
    await app.tap('Done');
    await app.type('name', name);
    await app.type('height', String(height));
    await app.tap(index < TREES.length - 1 ? 'Save, draw next' : 'Save');
    await app.waitForAbsence('height');
  }
  await app.waitFor('Draw');
}

async function updateTreesByScript(app: AppDriver): Promise<void> {
  await showScripts(app);
  await createScript(app, 'Empty script');
  await runCode(app, SCRIPT);
  await app.waitFor('Finished');
  await app.tap('Back');
  await app.waitFor(/^4 lines/);
  await app.tap('Back');
}

async function shareGeoPackage(app: AppDriver): Promise<string> {
  await showLayers(app);
  await runLayerAction(app, 'Trees', 'export');
  await app.tap('GeoPackage');
  await app.waitFor('Geometry and attributes are kept');
  await app.tap('Share');
  return waitForSharedFile(app, 'Trees.gpkg');
}

function readTrees(geoPackagePath: string) {
  const database = new Database(geoPackagePath, {readonly: true});
  const rows = database
    .prepare<[], {name: string; height: number; geom: Buffer}>('SELECT * FROM Trees ORDER BY fid')
    .all();
  database.close();
  // The blob of a point ends with its X and Y.
  return rows.map(({name, height, geom}) => ({
    name,
    height,
    longitude: geom.readDoubleLE(geom.length - 16),
    latitude: geom.readDoubleLE(geom.length - 8),
  }));
}

test(
  'field work: points surveyed offline survive a restart, are updated by script and shared',
  async () => {
    const app = await openApp();
    await createWorkspace(app, 'Survey');
    await addOnlineLayers(app);
    await waitForOnlineLayers(app);
    await app.setOnline(false);
    await app.waitFor(OFFLINE_BANNER);
    await createTreeLayer(app);
    await addTreesFromLocation(app);

    await app.restart();
    await app.tap(/^Survey/);
    await waitForOnlineLayers(app);
    await updateTreesByScript(app);

    expect(readTrees(await shareGeoPackage(app))).toEqual(
      TREES.map(({name, height, longitude, latitude}) => ({
        name,
        height: height + 0.5,
        longitude: expect.closeTo(longitude, 7),
        latitude: expect.closeTo(latitude, 7),
      })),
    );
  },
  JOB_TIMEOUT_MS,
);
