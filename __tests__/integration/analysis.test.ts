import {clearWorkspace, importGeoJson, openHeadlessApp} from '../../dev/headless';
import {getFeatures} from '../../src/model/protocol/features';
import {analysisStore} from '../../src/stores/analysis/analysisStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {createBox, createPoint} from '../geometry/fixtures';

const UTM_37N_EPSG = 32637;
const WELL_COUNT = 300;
const WELLS = Array.from({length: WELL_COUNT}, (_, index) => ({
  geometry: createPoint(413_000 + index * 50, 6_179_000),
  properties: {depth: index + 1},
}));
const BUFFER = {type: 'buffer', distanceMeters: 10, segments: 16, dissolve: false};

let app;
let context;
let layerId;

const getStore = () => context.getState(analysisStore);
const getLayers = () => context.getState(workspaceStore).layers;
const createRequest = (selectedOnly = false) => ({
  operation: BUFFER,
  input: {layerId, selectedOnly},
  other: null,
});

async function readResultAttributes() {
  const params = {layerId: getStore().resultLayerId, featureIds: [1, 2, 3, 4]};
  return (await context.engine.call(getFeatures, params)).map(feature => feature.attributes);
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

beforeEach(async () => {
  context = await clearWorkspace(app, context);
  layerId = (await importGeoJson(context, 'wells', WELLS, UTM_37N_EPSG)).id;
});

afterAll(() => app.close());

test('only the selected features that pass the layer filter take part', async () => {
  await context.getState(workspaceStore).updateLayer(layerId, {filter: 'depth > 2'});
  context.getState(selectionStore).select(layerId, [1, 3, 5]);

  await getStore().run(createRequest(true), 'zones');

  expect(await readResultAttributes()).toEqual([{depth: 3}, {depth: 5}]);
});

test('an overlay gives a repeated field name a suffix', async () => {
  const area = [
    {geometry: createBox(412_990, 6_178_990, 413_010, 6_179_010), properties: {depth: 7}},
  ];
  const other = {
    layerId: (await importGeoJson(context, 'area', area, UTM_37N_EPSG)).id,
    selectedOnly: false,
  };
  const operation = {
    type: 'overlay',
    method: 'intersect',
    proportionalFields: [],
    otherProportionalFields: [],
  };

  await getStore().run({...createRequest(), operation, other}, 'pieces');

  expect(await readResultAttributes()).toEqual([{depth: 1, depth_2: 7}]);
});

test('an empty result adds no layer and says so', async () => {
  await context.getState(workspaceStore).updateLayer(layerId, {filter: 'depth < 0'});

  await getStore().run(createRequest(), 'zones');

  expect([getStore().error.code, getLayers().length]).toEqual(['analysisResultEmpty', 1]);
});

test('a cancelled run adds no layer and shows no error', async () => {
  const running = getStore().run(createRequest(), 'zones');

  getStore().cancel();
  await running;

  expect([getStore().error, getLayers().length]).toEqual([null, 1]);
});

test('a preview covers a bounded sample', async () => {
  const preview = await getStore().loadPreview(createRequest(), new AbortController().signal);

  expect([preview.geometries.length, preview.inputCount]).toEqual([200, WELL_COUNT]);
});
