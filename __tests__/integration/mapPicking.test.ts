import {importGeoJson, openHeadlessApp} from '../../dev/headless';
import {createLayerBase} from '../../src/model/createLayer';
import {findSnapPoint, identifyFeatures, listVertices} from '../../src/model/protocol/editing';
import {mapSelectionStore} from '../../src/stores/editing/mapSelectionStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {getPosition, listCorners, openParcelWorkspace} from './parcelFixture';

/** One meter per dp. */
const scale = 1;

let app;
let context;
let layerId;

const getState = store => context.getState(store);
const getLayer = () => getState(workspaceStore).layers.find(layer => layer.id === layerId);
const identifyTitles = async position =>
  (await context.engine.call(identifyFeatures, {position, scale, layerId: null})).map(
    hit => hit.title,
  );
const findSnap = (position, excluded = {}) =>
  context.engine.call(findSnapPoint, {position, scale, crs: getLayer().crs, excluded});
const selectInPolygon = (vertices, mode) =>
  getState(mapSelectionStore).selectInPolygon(vertices, scale, {mode, layerId});
const getSelectedIds = () => getState(selectionStore).selection[layerId];

beforeAll(async () => {
  app = await openHeadlessApp();
  ({context, layerId} = await openParcelWorkspace(app));
  // UTM 37N has easting 500000 at 39° E; northing 6100051 is at 55.047265° N.
  const well = {
    geometry: {type: 'Point', coordinates: [39.0002, 55.047265]},
    properties: {name: 'Well'},
  };
  await importGeoJson(context, 'wells', [well]);
});

afterAll(() => app.close());

afterEach(() => getState(workspaceStore).updateLayer(layerId, {visible: true, filter: null}));

test('a tap near a border finds only the polygon that it is in', async () => {
  expect(await identifyTitles(getPosition(103, 50))).toEqual(['Middle']);
});

test('a tap lists overlapping features of layers in different projections, topmost first', async () => {
  expect(await identifyTitles(getPosition(13, 50))).toEqual(['Well', 'West']);
});

test('a tap skips a hidden layer', async () => {
  await getState(workspaceStore).updateLayer(layerId, {visible: false});
  expect(await identifyTitles(getPosition(150, 50))).toEqual([]);
});

test('a tap skips a feature that the filter hides', async () => {
  await getState(workspaceStore).updateLayer(layerId, {filter: 'pop <> 1'});
  expect(await identifyTitles(getPosition(150, 50))).toEqual([]);
});

test('a tap finds a hidden layer through its visible thematic map', async () => {
  const {addLayer, updateLayer, removeLayer, layers} = getState(workspaceStore);
  const theme = {type: 'individual', column: 'c1', categories: [], otherColor: '#ff0000'};
  const thematicLayer = {
    ...createLayerBase({name: 'theme', crs: getLayer().crs}, layers),
    kind: 'thematic',
    baseLayerId: layerId,
    theme,
  };
  await addLayer(thematicLayer);
  await updateLayer(layerId, {visible: false});
  const titles = await identifyTitles(getPosition(150, 50));
  await removeLayer(thematicLayer.id);
  expect(titles).toEqual(['Middle']);
});

test('a snap prefers a vertex to a nearer edge, and has its exact values', async () => {
  expect(await findSnap(getPosition(108, 1))).toMatchObject({
    kind: 'vertex',
    position: getPosition(100, 0),
  });
});

test('a snap lands on an edge away from vertices', async () => {
  const position = getPosition(150, 0).map(value => expect.closeTo(value, 6));
  expect(await findSnap(getPosition(150, -9))).toMatchObject({kind: 'edge', position});
});

test('nothing snaps out of reach', async () => {
  expect(await findSnap(getPosition(150, 50))).toBeNull();
});

test('an excluded feature does not attract a snap', async () => {
  expect(await findSnap(getPosition(300, 0), {[layerId]: [3]})).toBeNull();
});

test('a polygon selects features whose edges it only crosses', async () => {
  await selectInPolygon(listCorners(190, 40, 20), 'replace');
  expect(getSelectedIds()).toEqual([2, 3]);
});

test('a polygon removes features from the selection', async () => {
  getState(selectionStore).select(layerId, [1, 2, 3]);
  await selectInPolygon(listCorners(140, 40, 20), 'remove');
  expect(getSelectedIds()).toEqual([1, 3]);
});

test('inverting selects the other features', async () => {
  getState(selectionStore).select(layerId, [2]);
  await getState(mapSelectionStore).invert(null);
  expect(getSelectedIds()).toEqual([1, 3]);
});

test('the vertex list has the bearing and length of each side', async () => {
  const rows = await context.engine.call(listVertices, {layerId, featureId: 1, limit: 10});
  expect(rows.map(({side}) => [Math.round(side.azimuth), Math.round(side.length)])).toEqual([
    [90, 100],
    [0, 100],
    [270, 100],
    [180, 100],
  ]);
});
