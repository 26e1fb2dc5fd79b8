import {clearWorkspace, importGeoJson, openHeadlessApp} from '../../dev/headless';
import {
  addFields,
  addLayer,
  assignFeatures,
  deleteFeatures,
  insertFeatures,
  setFields,
  updateFeatures,
} from '../../src/model/changes/buildChanges';
import {createLayerBase, createVectorLayer} from '../../src/model/createLayer';
import {WGS84} from '../../src/model/projections/crs';
import {getFeatures} from '../../src/model/protocol/features';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

const createPoint = (x, y) => ({type: 'Point', coordinates: [x, y]});
const WELLS = [
  {geometry: createPoint(37.1, 55.1), properties: {name: 'Первый', depth: 0.1 + 0.2}},
  {geometry: createPoint(37.2, 55.2), properties: {name: 'Второй', depth: 1 / 3}},
  {geometry: null, properties: {name: null, depth: 7.5}},
];

let app;
let context;
let layerId;

const getStore = () => context.getState(workspaceStore);
const getLayer = () => getStore().layers.find(layer => layer.id === layerId);
const readFeatures = () => context.engine.call(getFeatures, {layerId, featureIds: [1, 2, 3, 4, 5]});
const readNames = async () => (await readFeatures()).map(feature => feature.attributes.name);

beforeAll(async () => {
  app = await openHeadlessApp();
});

beforeEach(async () => {
  context = await clearWorkspace(app, context);
  layerId = (await importGeoJson(context, 'wells', WELLS)).id;
});

afterAll(() => app.close());

test('a saved edit is there after a restart', async () => {
  await getStore().applyChanges(assignFeatures(getLayer(), [1, 3], {attributes: {name: 'Новый'}}));

  context = await app.restart(context.workspaceId);

  expect(await readNames()).toEqual(['Новый', 'Второй', 'Новый']);
});

test('undoing a deletion restores every value exactly', async () => {
  const expectedFeatures = await readFeatures();
  await getStore().applyChanges(deleteFeatures(getLayer(), [1, 2, 3]));

  await getStore().undo();

  expect(await readFeatures()).toEqual(expectedFeatures);
});

test('redo applies an undone geometry edit again', async () => {
  await getStore().applyChanges(
    updateFeatures(getLayer(), [{id: 2, geometry: createPoint(38, 56)}]),
  );
  await getStore().undo();

  await getStore().redo();

  expect((await readFeatures())[1].geometry).toEqual(createPoint(38, 56));
});

test('add, delete and add again all succeed', async () => {
  const addWell = name =>
    getStore().applyChanges(insertFeatures(getLayer(), [{attributes: {name}}]));
  await addWell('Удалённый');
  await getStore().applyChanges(deleteFeatures(getLayer(), [4]));
  await addWell('Пятый');

  expect(await readNames()).toEqual(['Первый', 'Второй', null, 'Пятый']);
});

test('a change set with a failing change applies nothing', async () => {
  const rename = assignFeatures(getLayer(), [1], {attributes: {name: 'Новый'}});
  const duplicateId = insertFeatures({...getLayer(), lastFeatureId: 0}, [{}]);

  await expect(getStore().applyChanges([...rename, ...duplicateId])).rejects.toThrow();

  expect(await readNames()).toEqual(['Первый', 'Второй', null]);
});

test('changes computed before another edit are refused', async () => {
  const expectedRevisions = {[layerId]: getLayer().revision};
  await getStore().applyChanges(deleteFeatures(getLayer(), [1]));

  const staleEdit = getStore().applyChanges(deleteFeatures(getLayer(), [2]), {expectedRevisions});

  await expect(staleEdit).rejects.toMatchObject({code: 'layerChanged'});
});

test('an int field keeps all 64 bits through undo', async () => {
  await getStore().applyChanges(addFields(getLayer(), [{name: 'code', type: 'int', width: null}]));
  await getStore().applyChanges(
    assignFeatures(getLayer(), [1], {attributes: {code: '9223372036854775807'}}),
  );
  await getStore().applyChanges(deleteFeatures(getLayer(), [1]));

  await getStore().undo();

  expect((await readFeatures())[0].attributes.code).toBe('9223372036854775807');
});

test('undoing the deletion of a field brings its values back', async () => {
  await getStore().applyChanges(setFields(getLayer(), []));

  await getStore().undo();

  expect(await readNames()).toEqual(['Первый', 'Второй', null]);
});

test('a deleted feature leaves the selection', async () => {
  context.getState(selectionStore).select(layerId, [1, 2]);

  await getStore().applyChanges(deleteFeatures(getLayer(), [1]));

  expect(context.getState(selectionStore).selection[layerId]).toEqual([2]);
});

test('a new layer with features is undone and redone as one step', async () => {
  const source = {type: 'derived', origin: 'script'};
  const fields = [{name: 'name', type: 'char', width: null}];
  const layer = createVectorLayer({name: 'new', crs: WGS84, source, fields, geometryKinds: []}, []);
  layerId = layer.id;
  await getStore().applyChanges([
    ...addLayer(layer),
    ...insertFeatures(layer, [{attributes: {name: 'Один'}}]),
  ]);
  await readNames();

  await getStore().undo();
  await getStore().redo();

  expect(await readNames()).toEqual(['Один']);
});

test('redoing a new layer brings back its thematic map', async () => {
  const source = {type: 'derived', origin: 'drawing'};
  const layer = createVectorLayer(
    {name: 'new', crs: WGS84, source, fields: [], geometryKinds: []},
    [],
  );
  await getStore().applyChanges(addLayer(layer));
  const base = createLayerBase({name: 'theme', crs: WGS84}, []);
  await getStore().addLayer({...base, kind: 'thematic', baseLayerId: layer.id});

  await getStore().undo();
  await getStore().redo();

  expect(getStore().layers.map(({name}) => name)).toEqual(['theme', 'new', 'wells']);
});
