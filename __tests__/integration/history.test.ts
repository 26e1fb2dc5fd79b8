import {importGeoJson, openHeadlessApp} from '../../dev/headless';
import {describeWorkspace} from '../../dev/reliability/inspectData';
import {
  addFields,
  assignFeatures,
  deleteFeatures,
  insertFeatures,
  setFields,
  updateFeatures,
} from '../../src/model/changes/buildChanges';
import {createRandom} from '../../src/model/createRandom';
import {MAX_FIELD_COUNT} from '../../src/model/limits';
import {MAX_UNDO_STEPS} from '../../src/storage/history';
import {MAX_INVERSE_JSON_BYTES} from '../../src/storage/inverseChange';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

const BYTES_PER_VERTEX = 16;

let app;
let context;

const getStore = () => context.getState(workspaceStore);

function createLine(getRandom, vertexCount = 3) {
  const coordinates = Array.from({length: vertexCount}, () => [getRandom(), getRandom()]);
  return {type: 'LineString', coordinates};
}

function createRandomEdit(layer, getRandom) {
  const pickId = () => 1 + Math.floor(getRandom() * layer.lastFeatureId);
  const attributes = Object.fromEntries(layer.fields.map(field => [field.name, getRandom() * 1e9]));
  const edits = [
    () => insertFeatures(layer, [{geometry: createLine(getRandom), attributes}]),
    () => updateFeatures(layer, [{id: pickId(), geometry: createLine(getRandom)}]),
    () => assignFeatures(layer, [pickId(), pickId()], {attributes, styleId: 'red'}),
    () => deleteFeatures(layer, [pickId(), pickId()]),
    () => addFields(layer, [{name: 'extra', type: 'float', width: null}]),
    () => setFields(layer, layer.fields.slice(1)),
  ];
  return edits[Math.floor(getRandom() * edits.length)]();
}

async function importLines(getRandom, vertexCount) {
  const features = Array.from({length: 20}, () => ({
    geometry: createLine(getRandom, vertexCount),
    properties: {value: getRandom()},
  }));
  return importGeoJson(context, 'lines', features);
}

async function applyRandomEdits(getRandom) {
  for (let index = 0; index < 40; index++) {
    await getStore().applyChanges(([layer]) => createRandomEdit(layer, getRandom));
  }
}

async function undoAll() {
  while (getStore().canUndo) {
    await getStore().undo();
  }
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

beforeEach(async () => {
  context = await app.createWorkspace();
});

afterAll(() => app.close());

test.each([1, 2])('undoing a random sequence of edits restores the layer (seed %i)', async seed => {
  const getRandom = createRandom(seed);
  await importLines(getRandom);
  const expectedData = await describeWorkspace(context);
  await applyRandomEdits(getRandom);

  await undoAll();

  expect(await describeWorkspace(context)).toBe(expectedData);
});

test('redoing a random sequence of edits gives the edited layer', async () => {
  const getRandom = createRandom(3);
  await importLines(getRandom);
  await applyRandomEdits(getRandom);
  const expectedData = await describeWorkspace(context);
  await undoAll();

  while (getStore().canRedo) {
    await getStore().redo();
  }

  expect(await describeWorkspace(context)).toBe(expectedData);
});

test('a deletion too large for the JSON log is undone after a restart', async () => {
  const layer = await importLines(createRandom(4), MAX_INVERSE_JSON_BYTES / BYTES_PER_VERTEX / 32);
  const expectedData = await describeWorkspace(context);
  await getStore().applyChanges(
    deleteFeatures(
      layer,
      Array.from({length: 20}, (_, index) => index + 1),
    ),
  );
  context = await app.restart(context.workspaceId);

  await getStore().undo();

  expect(await describeWorkspace(context)).toBe(expectedData);
});

test('a deletion from a layer with the most fields allowed is undone', async () => {
  const properties = Object.fromEntries(
    Array.from({length: MAX_FIELD_COUNT}, (_, index) => [`f${index}`, index]),
  );
  const layer = await importGeoJson(context, 'wide', [
    {geometry: createLine(createRandom(5)), properties},
  ]);
  const expectedData = await describeWorkspace(context);
  await getStore().applyChanges(deleteFeatures(layer, [1]));

  await getStore().undo();

  expect(await describeWorkspace(context)).toBe(expectedData);
});

test('undone steps do not count against the depth of the history', async () => {
  const layer = await importLines(createRandom(6));
  const expectedData = await describeWorkspace(context);
  const setValue = value =>
    getStore().applyChanges(assignFeatures(layer, [1], {attributes: {value}}));
  for (let index = 0; index < MAX_UNDO_STEPS; index++) {
    await setValue(index);
  }
  await getStore().undo();
  await setValue(-1);

  await undoAll();

  expect(await describeWorkspace(context)).toBe(expectedData);
});
