import {readFileSync, truncateSync, watch, writeFileSync} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {importGeoJson, openHeadlessApp} from '../../dev/headless';
import {queryRows} from '../../dev/headless/queryRows';
import {startLoopbackServer} from '../../dev/servers/loopbackServer';
import {waitUntil} from '../../e2e/support/waitUntil';
import {addLayer, assignFeatures, insertFeatures} from '../../src/model/changes/buildChanges';
import {createVectorLayer} from '../../src/model/createLayer';
import {getBaseTables} from '../../src/model/featureTable';
import {getWorkspaceDirectory, WORKSPACE_DATABASE_NAME} from '../../src/model/paths';
import {getFeatureTable} from '../../src/storage/WorkspaceTransaction';
import {createFrameSources, createLabelMemory} from '../../src/stores/map/createFrameSources';
import {FrameScheduler} from '../../src/stores/map/FrameScheduler';
import {addTileLayer} from '../../src/stores/online/addOnlineLayers';
import {EMPTY_TILE_DEFINITION} from '../../src/stores/online/sourceStore';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {createViewport, listMarkers, TOWN_CENTER} from '../online/frames';

const POINT = {type: 'Point', coordinates: TOWN_CENTER};
const FEATURES = [{geometry: POINT, properties: {depth: 10}}];

let app;
let context;

const getWorkspace = () => context.getState(workspaceStore);
const countMarkers = ({frames}) => frames.flatMap(frame => listMarkers(frame.displayList)).length;

/** Draws all layers as the map screen does, and returns the first frames that are `isExpected`. */
async function waitForFrames(isExpected) {
  const {layers} = getWorkspace();
  let scheduler;
  const frameSet = await new Promise(resolve => {
    scheduler = new FrameScheduler(candidate => isExpected(candidate) && resolve(candidate));
    scheduler.update(
      createFrameSources(context, {layers}, createLabelMemory()),
      createViewport(getWorkspace().mapProjection.crs, {metersPerDp: 100}),
    );
  });
  scheduler.dispose();
  return frameSet;
}

/** Overwrites the root pages of the layer's tables in the database of the closed workspace. */
function damageFeatureTable(layerId: string): void {
  const databasePath = path.join(
    app.dataDirectory,
    getWorkspaceDirectory(context.workspaceId),
    WORKSPACE_DATABASE_NAME,
  );
  const database = new Database(databasePath, {readonly: true});
  const pageSize = database.pragma('page_size', {simple: true});
  const rootPages = database
    .prepare('SELECT rootpage FROM sqlite_master WHERE name IN (?, ?)')
    .pluck()
    .all(getBaseTables(getFeatureTable(layerId)));
  database.close();
  const bytes = readFileSync(databasePath);
  rootPages.forEach(page => bytes.fill(0xff, (page - 1) * pageSize, page * pageSize));
  writeFileSync(databasePath, bytes);
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

afterAll(() => app.close());

describe('a layer whose feature table and snapshot are damaged', () => {
  let damaged;
  let intact;

  beforeAll(async () => {
    context = await app.createWorkspace();
    damaged = await importGeoJson(context, 'damaged', FEATURES);
    intact = await importGeoJson(context, 'intact', FEATURES);
    await app.context.getState(workspaceListStore).close();
    damageFeatureTable(damaged.id);
    truncateSync(path.join(app.dataDirectory, damaged.snapshot.file.path), 100);
    context = await app.context.getState(workspaceListStore).open(context.workspaceId);
  });

  test('has its error on the map, and the other layer is drawn', async () => {
    const frameSet = await waitForFrames(({isComplete}) => isComplete);

    expect(frameSet.errorsBySourceId).toEqual({
      [damaged.id]: expect.objectContaining({code: 'layerDataDamaged'}),
    });
    expect(countMarkers(frameSet)).toBe(1);
  });

  test('leaves the other layer editable', async () => {
    await getWorkspace().applyChanges(assignFeatures(intact, [1], {attributes: {depth: 11}}));

    expect(await queryRows(context, 'SELECT depth FROM intact')).toEqual([[11]]);
  });

  test('can be removed', async () => {
    await getWorkspace().removeLayer(damaged.id);

    expect(getWorkspace().layers.map(layer => layer.name)).toEqual(['intact']);
  });
});

test('an import writes no super-journal, which a crash would leave behind', async () => {
  context = await app.createWorkspace();
  const fileNames = new Set();
  const directory = path.join(app.dataDirectory, getWorkspaceDirectory(context.workspaceId));
  const watcher = watch(directory, (_event, fileName) => fileNames.add(fileName));

  await importGeoJson(context, 'wells', FEATURES).finally(() => watcher.close());

  expect([...fileNames].filter(fileName => fileName.includes('-mj'))).toEqual([]);
});

test('160 local layers are drawn while an online layer hangs', async () => {
  const server = await startLoopbackServer(() => new Promise(() => {}));
  context = await app.createWorkspace();
  const {crs} = await importGeoJson(context, 'first', FEATURES);
  const source = {type: 'derived', origin: 'drawing'};
  const layers = Array.from({length: 159}, (_, index) =>
    createVectorLayer({name: `layer ${index}`, crs, source, fields: [], geometryKinds: []}, []),
  );
  await getWorkspace().applyChanges(
    layers.flatMap(layer => [...addLayer(layer), ...insertFeatures(layer, [{geometry: POINT}])]),
  );
  await addTileLayer(context, {...EMPTY_TILE_DEFINITION, template: `${server.url}/{z}/{x}/{y}`});

  const frameSet = await waitForFrames(candidate => countMarkers(candidate) === 160);

  await waitUntil(() => expect(server.requests).not.toHaveLength(0)).finally(server.close);
  expect(frameSet.isComplete).toBe(false);
});
