import {importGeoJson, openHeadlessApp, type HeadlessApp} from '../../dev/headless';
import {queryRows} from '../../dev/headless/queryRows';
import {assignFeatures, deleteFeatures} from '../../src/model/changes/buildChanges';
import type {VectorLayer} from '../../src/model/layer';
import {getParentDirectory, getSnapshotDirectory} from '../../src/model/paths';
import {MAX_INVERSE_JSON_BYTES} from '../../src/storage/inverseChange';
import type {WorkspaceContext} from '../../src/stores/context';
import {snapshotStore} from '../../src/stores/workspace/snapshotStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

/** The notes of this many features are just too long for a JSON undo step. */
const FEATURE_IDS = Array.from({length: 10}, (_, index) => index + 1);
const NOTE_LENGTH = Math.ceil(MAX_INVERSE_JSON_BYTES / FEATURE_IDS.length);
/** The geometry then takes more of the snapshot than the notes do. */
const VERTEX_COUNT = 15_000;
const QUERY = 'SELECT fid, substr(note, 1, 2), length(note) FROM lines';
const ORIGINAL_ROWS = FEATURE_IDS.map(id => [id, `${id}`.padEnd(2, '.'), NOTE_LENGTH]);

let app: HeadlessApp;
let context: WorkspaceContext;
let layer: VectorLayer;

const getStore = () => context.getState(workspaceStore);

function hasColumnFile(): boolean {
  const changeLog = context.getState(snapshotStore).getSendableChangeLog();
  return changeLog.some(entry => entry.columnFile);
}

async function countSnapshotDirectories(): Promise<number> {
  const directory = getParentDirectory(getSnapshotDirectory(context.workspaceId, ''));
  return (await context.repository.files.listDirectory(directory)).length;
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

beforeEach(async () => {
  context = await app.createWorkspace();
  const coordinates = Array.from({length: VERTEX_COUNT}, (_, index) => [index % 2, 0]);
  const features = FEATURE_IDS.map(id => ({
    geometry: {type: 'LineString' as const, coordinates},
    properties: {note: `${id}`.padEnd(NOTE_LENGTH, '.')},
  }));
  layer = await importGeoJson(context, 'lines', features);
  await getStore().applyChanges(assignFeatures(layer, FEATURE_IDS, {attributes: {note: 'new'}}));
  await getStore().undo();
});

afterAll(() => app.close());

test('a bulk undo is read from a column file', async () => {
  expect(await queryRows(context, QUERY)).toEqual(ORIGINAL_ROWS);
  expect(hasColumnFile()).toBe(true);
});

test('a column file with later edits gives the rows of a new snapshot', async () => {
  await getStore().applyChanges(deleteFeatures(layer, [2]));
  await getStore().applyChanges(assignFeatures(layer, [3], {attributes: {note: 'before'}}));
  await queryRows(context, QUERY);
  await getStore().undo();
  await getStore().undo();
  await getStore().applyChanges(assignFeatures(layer, [4], {attributes: {note: 'after'}}));
  const replayedRows = await queryRows(context, QUERY);

  await context.getState(snapshotStore).absorbOversizedChanges();

  expect(replayedRows).toEqual(await queryRows(context, QUERY));
});

test('closing the workspace deletes the column file and keeps the undo', async () => {
  await queryRows(context, QUERY);

  context = await app.restart(context.workspaceId);

  expect(await countSnapshotDirectories()).toBe(1);
  expect(await queryRows(context, QUERY)).toEqual(ORIGINAL_ROWS);
});
