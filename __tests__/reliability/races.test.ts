import {importGeoJson, openHeadlessApp} from '../../dev/headless';
import {queryRows} from '../../dev/headless/queryRows';
import {inspectData} from '../../dev/reliability/inspectData';
import {assignFeatures} from '../../src/model/changes/buildChanges';
import {analysisStore} from '../../src/stores/analysis/analysisStore';
import {sqlStore} from '../../src/stores/sql/sqlStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

const WELLS = [10, 20].map(depth => ({
  geometry: {type: 'Point', coordinates: [500_000 + depth, 6_100_000]},
  properties: {depth},
}));

let app;
let context;
let wells;

const getWorkspace = () => context.getState(workspaceStore);
const listLayerNames = () => getWorkspace().layers.map(layer => layer.name);
const readDepths = async () => (await queryRows(context, 'SELECT depth FROM wells')).flat();

function setFirstDepth(depth: number): Promise<void> {
  return getWorkspace().applyChanges(assignFeatures(wells, [1], {attributes: {depth}}));
}

function runStatement(sql: string): Promise<void> {
  context.getState(sqlStore).setText(sql);
  return context.getState(sqlStore).runQuery();
}

function runBuffer(): Promise<void> {
  const request = {
    operation: {type: 'buffer', distanceMeters: 2, segments: 4, dissolve: false},
    input: {layerId: wells.id, selectedOnly: false},
    other: null,
  };
  return context.getState(analysisStore).run(request, 'zones');
}

/** Runs `action` while the engine waits for the next chunk of a file to be written. */
function runDuringNextWrite(action: () => Promise<unknown>): void {
  const {files} = app.services;
  const {appendBase64} = files;
  files.appendBase64 = async (...parameters) => {
    files.appendBase64 = appendBase64;
    await action();
    return appendBase64(...parameters);
  };
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

beforeEach(async () => {
  context = await app.createWorkspace();
  wells = await importGeoJson(context, 'wells', WELLS, 32637);
});

afterAll(() => app.close());

test('a query sees the layer as it was at its start, and the next one sees the edit', async () => {
  const [depthsDuringEdit] = await Promise.all([readDepths(), setFirstDepth(99)]);

  expect(depthsDuringEdit).toEqual([10, 20]);
  expect(await readDepths()).toEqual([99, 20]);
});

test('an UPDATE does not overwrite an edit that was saved while it ran', async () => {
  await Promise.all([runStatement('UPDATE wells SET depth = depth + 1'), setFirstDepth(99)]);

  expect(context.getState(sqlStore).run.error).toMatchObject({code: 'layerChanged'});
  expect(await readDepths()).toEqual([99, 20]);
});

test('Run twice applies an UPDATE once', async () => {
  const sql = 'UPDATE wells SET depth = depth + 1';

  await Promise.all([runStatement(sql), runStatement(sql)]);

  expect(await readDepths()).toEqual([11, 21]);
});

test('Run twice adds one analysis result', async () => {
  await Promise.all([runBuffer(), runBuffer()]);

  expect(listLayerNames()).toEqual(['zones', 'wells']);
});

test('an analysis whose input is removed meanwhile gives its whole result', async () => {
  runDuringNextWrite(() => getWorkspace().removeLayer(wells.id));

  await runBuffer();

  expect(listLayerNames()).toEqual(['zones']);
  expect(await queryRows(context, 'SELECT depth FROM zones')).toEqual([[10], [20]]);
});

test('a workspace switch during an analysis leaves no layer and no orphan file', async () => {
  runDuringNextWrite(() => app.createWorkspace());

  await runBuffer();

  context = await app.restart(context.workspaceId);
  expect(listLayerNames()).toEqual(['wells']);
  await expect(inspectData(app)).resolves.toBeDefined();
});

test('a typed statement is stored without a timer, which a suspension would stop', async () => {
  context.getState(sqlStore).setText('SELECT dep');
  await Promise.resolve();

  expect(await context.documents.get('sqlDraft', '')).toBe('SELECT dep');
});
