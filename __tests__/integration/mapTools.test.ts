import {importGeoJson, openHeadlessApp} from '../../dev/headless';
import {assignFeatures, deleteFeatures, updateFeatures} from '../../src/model/changes/buildChanges';
import {createLayerBase} from '../../src/model/createLayer';
import {
  findSnapPoint,
  getFeatureDetails,
  identifyFeatures,
  listVertices,
} from '../../src/model/protocol/editing';
import {getFeatures} from '../../src/model/protocol/features';
import {createDefaultLabelRule} from '../../src/model/defaultStyle';
import {styleStore} from '../../src/stores/cartography/styleStore';
import {featureEditStore} from '../../src/stores/editing/featureEditStore';
import {layerSchemaStore} from '../../src/stores/editing/layerSchemaStore';
import {mapSelectionStore} from '../../src/stores/editing/mapSelectionStore';
import {sketchStore} from '../../src/stores/editing/sketchStore';
import {toolLaunchStore} from '../../src/stores/editing/toolLaunchStore';
import {toolStore} from '../../src/stores/editing/toolStore';
import {mapViewStore} from '../../src/stores/map/mapViewStore';
import {tableEditStore} from '../../src/stores/table/tableEditStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

const UTM_37N = 32637;
/** Offsets are meters from a point on the central meridian, with digits that rounding would lose. */
const at = (x, y) => [500000.123456789 + x, 6100000.987654321 + y];
const listCorners = (x, y, size) => [
  at(x, y),
  at(x + size, y),
  at(x + size, y + size),
  at(x, y + size),
];
const createPolygon = vertices => ({type: 'Polygon', coordinates: [[...vertices, vertices[0]]]});
const PARCELS = ['West', 'Middle', 'East'].map((name, index) => ({
  geometry: createPolygon(listCorners(index * 100, 0, 100)),
  properties: {name, pop: index},
}));
const BOW_TIE = [at(0, 200), at(100, 300), at(100, 200), at(0, 300)];
/** One meter per dp. */
const scale = 1;

let app;
let context;
let layerId;

const getState = store => context.getState(store);
const getLayer = () => getState(workspaceStore).layers.find(layer => layer.id === layerId);
const getTool = () => getState(toolStore).tool;
const readFeatures = (...featureIds) => context.engine.call(getFeatures, {layerId, featureIds});
const readRing = async featureId => (await readFeatures(featureId))[0].geometry.coordinates[0];
const readDetails = featureId => context.engine.call(getFeatureDetails, {layerId, featureId});
const readArea = async featureId => (await readDetails(featureId)).measures.area;
const saveDraft = () => getState(featureEditStore).saveDraft(getTool());
const addVertices = vertices => vertices.forEach(getState(sketchStore).addVertex);
const typeTexts = texts => getState(toolStore).update({...getTool(), texts});

async function drawPolygon(vertices) {
  await getState(toolLaunchStore).startDrawing(layerId, 'polygon');
  addVertices(vertices);
}

async function createParcelWorkspace() {
  context = await app.createWorkspace();
  layerId = (await importGeoJson(context, 'parcels', PARCELS, UTM_37N)).id;
  await getState(mapViewStore).restored;
}

async function restart() {
  await getState(toolStore).flush();
  context = await app.restart(context.workspaceId);
  await getState(toolStore).restored;
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

afterAll(() => app.close());

describe('picking', () => {
  const identify = async position =>
    (await context.engine.call(identifyFeatures, {position, scale, layerId: null})).map(
      hit => hit.title,
    );
  const snap = (position, excluded = {}) =>
    context.engine.call(findSnapPoint, {position, scale, crs: getLayer().crs, excluded});
  const select = (vertices, mode) =>
    getState(mapSelectionStore).selectInPolygon(vertices, scale, {mode, layerId});
  const getSelectedIds = () => getState(selectionStore).selection[layerId];

  beforeAll(async () => {
    await createParcelWorkspace();
    // UTM 37N has easting 500000 at 39° E; northing 6100051 is at 55.047265° N.
    const well = {
      geometry: {type: 'Point', coordinates: [39.0002, 55.047265]},
      properties: {name: 'Well'},
    };
    await importGeoJson(context, 'wells', [well]);
  });

  afterEach(() => getState(workspaceStore).updateLayer(layerId, {visible: true, filter: null}));

  test('a tap near a border finds only the polygon that it is in', async () => {
    expect(await identify(at(103, 50))).toEqual(['Middle']);
  });

  test('a tap lists overlapping features of layers in different projections, topmost first', async () => {
    expect(await identify(at(13, 50))).toEqual(['Well', 'West']);
  });

  test('a tap skips a hidden layer', async () => {
    await getState(workspaceStore).updateLayer(layerId, {visible: false});
    expect(await identify(at(150, 50))).toEqual([]);
  });

  test('a tap skips a feature that the filter hides', async () => {
    await getState(workspaceStore).updateLayer(layerId, {filter: 'pop <> 1'});
    expect(await identify(at(150, 50))).toEqual([]);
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
    const titles = await identify(at(150, 50));
    await removeLayer(thematicLayer.id);
    expect(titles).toEqual(['Middle']);
  });

  test('a snap prefers a vertex to a nearer edge, and has its exact values', async () => {
    expect(await snap(at(108, 1))).toMatchObject({kind: 'vertex', position: at(100, 0)});
  });

  test('a snap lands on an edge away from vertices', async () => {
    const position = at(150, 0).map(value => expect.closeTo(value, 6));
    expect(await snap(at(150, -9))).toMatchObject({kind: 'edge', position});
  });

  test('nothing snaps out of reach', async () => {
    expect(await snap(at(150, 50))).toBeNull();
  });

  test('an excluded feature does not attract a snap', async () => {
    expect(await snap(at(300, 0), {[layerId]: [3]})).toBeNull();
  });

  test('a polygon selects features whose edges it only crosses', async () => {
    await select(listCorners(190, 40, 20), 'replace');
    expect(getSelectedIds()).toEqual([2, 3]);
  });

  test('a polygon removes features from the selection', async () => {
    getState(selectionStore).select(layerId, [1, 2, 3]);
    await select(listCorners(140, 40, 20), 'remove');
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
});

describe('editing', () => {
  beforeAll(createParcelWorkspace);

  afterEach(async () => {
    getState(toolStore).close();
    while (getState(workspaceStore).canUndo) {
      await getState(workspaceStore).undo();
    }
  });

  async function moveCorner(featureId, position) {
    await getState(toolLaunchStore).startVertexEditing(layerId, featureId);
    getState(sketchStore).editVertex({type: 'move', pathIndex: 0, vertexIndex: 2, position});
  }

  test('a drawn feature has its exact vertices and its typed attributes', async () => {
    await drawPolygon(listCorners(0, 200, 50));
    typeTexts({c1: 'Новый', c2: '7'});
    await saveDraft();
    expect(await readFeatures(getLayer().lastFeatureId)).toMatchObject([
      {geometry: createPolygon(listCorners(0, 200, 50)), attributes: {name: 'Новый', pop: 7}},
    ]);
  });

  test('the values of a drawn feature are offered for the next', async () => {
    await drawPolygon(listCorners(0, 200, 50));
    typeTexts({c1: 'Garden'});
    await saveDraft();
    expect(await getState(featureEditStore).loadLastTexts(layerId)).toEqual({c1: 'Garden'});
  });

  test('add, delete and add again all succeed', async () => {
    await drawPolygon(listCorners(0, 200, 50));
    await saveDraft();
    await getState(tableEditStore).deleteRows(layerId, [getLayer().lastFeatureId]);
    await drawPolygon(listCorners(0, 200, 20));
    await saveDraft();
    expect([getLayer().featureCount, await readArea(getLayer().lastFeatureId)]).toEqual([
      4,
      expect.closeTo(400),
    ]);
  });

  test('a self-crossing polygon is refused and its draft is kept', async () => {
    await drawPolygon(BOW_TIE);
    await expect(saveDraft()).rejects.toMatchObject({code: 'invalidShape'});
    expect(getTool().vertices).toEqual(BOW_TIE);
  });

  test('untouched vertices keep their exact values', async () => {
    await moveCorner(3, at(320, 120));
    await saveDraft();
    expect(await readRing(3)).toEqual([
      at(200, 0),
      at(300, 0),
      at(320, 120),
      at(200, 100),
      at(200, 0),
    ]);
  });

  test('a shared vertex moves in the neighbor too', async () => {
    await moveCorner(1, at(110, 110));
    await saveDraft();
    expect(await readRing(2)).toContainEqual(at(110, 110));
  });

  test('a shared vertex stays in the neighbor when that is switched off', async () => {
    await moveCorner(1, at(110, 110));
    getState(toolStore).toggleOption('movesSharedVertices');
    await saveDraft();
    getState(toolStore).toggleOption('movesSharedVertices');
    expect(await readRing(2)).toEqual(PARCELS[1].geometry.coordinates[0]);
  });

  test('a move that would make a neighbor cross itself is refused', async () => {
    await moveCorner(1, at(250, 50));
    await expect(saveDraft()).rejects.toMatchObject({code: 'invalidNeighbor'});
  });

  test('vertex edits are refused when the shape has changed meanwhile', async () => {
    await moveCorner(3, at(320, 120));
    const geometry = createPolygon(listCorners(200, 0, 60));
    await getState(workspaceStore).applyChanges(updateFeatures(getLayer(), [{id: 3, geometry}]));
    await expect(saveDraft()).rejects.toMatchObject({code: 'featureChanged'});
  });

  test('vertex edits are saved after an attribute has changed meanwhile', async () => {
    await moveCorner(3, at(320, 120));
    await getState(workspaceStore).applyChanges(
      assignFeatures(getLayer(), [3], {attributes: {pop: 9}}),
    );
    await saveDraft();
    expect(await readRing(3)).toContainEqual(at(320, 120));
  });

  test('a hole takes its area from the polygon', async () => {
    getState(toolLaunchStore).startCutting('hole', layerId, [1]);
    addVertices(listCorners(10, 10, 20));
    await saveDraft();
    expect(await readArea(1)).toBeCloseTo(9600);
  });

  test('a hole outside the polygon is refused', async () => {
    getState(toolLaunchStore).startCutting('hole', layerId, [1]);
    addVertices(listCorners(10, 210, 20));
    await expect(saveDraft()).rejects.toMatchObject({code: 'holeOutsideFeature'});
  });

  test('a split gives two features with the same attributes', async () => {
    getState(toolLaunchStore).startCutting('split', layerId, [1]);
    addVertices([at(50, -10), at(50, 110)]);
    await saveDraft();
    const half = {attributes: {name: 'West'}, measures: {area: expect.closeTo(5000)}};
    expect([await readDetails(1), await readDetails(getLayer().lastFeatureId)]).toMatchObject([
      half,
      half,
    ]);
  });

  test('a line that ends inside the polygon is refused', async () => {
    getState(toolLaunchStore).startCutting('split', layerId, [1]);
    addVertices([at(50, -10), at(50, 50)]);
    await expect(saveDraft()).rejects.toMatchObject({code: 'nothingToSplit'});
  });

  test('a merge keeps the attributes of the chosen feature', async () => {
    await getState(featureEditStore).merge(layerId, [1, 2], 2);
    expect([await readDetails(1), await readDetails(2)]).toMatchObject([
      null,
      {attributes: {name: 'Middle'}, measures: {area: expect.closeTo(20000)}},
    ]);
  });

  test('one undo takes back a whole merge', async () => {
    await getState(featureEditStore).merge(layerId, [1, 2], 2);
    await getState(workspaceStore).undo();
    expect((await readFeatures(1, 2, 3)).map(feature => feature.geometry)).toEqual(
      PARCELS.map(parcel => parcel.geometry),
    );
  });

  test('a move puts the anchor exactly on the target', async () => {
    await getState(toolLaunchStore).startMoving('move', layerId, [1]);
    await getState(featureEditStore).saveMove(getTool(), [412345.678, 6123456.789]);
    expect(await readRing(1)).toContainEqual([412345.678, 6123456.789]);
  });

  test('a duplicate has the attributes of its original, which stays', async () => {
    await getState(toolLaunchStore).startMoving('duplicate', layerId, [1]);
    await getState(featureEditStore).saveMove(getTool(), at(0, 500));
    expect(await readFeatures(1, getLayer().lastFeatureId)).toMatchObject([
      {geometry: PARCELS[0].geometry},
      {attributes: {name: 'West'}},
    ]);
  });

  test('a renamed field keeps its values', async () => {
    await getState(layerSchemaStore).renameField(layerId, 'c1', 'Название');
    expect((await readDetails(1)).attributes).toEqual({Название: 'West', pop: 0});
  });

  describe('with a filter and labels', () => {
    const getExpressions = () => [getLayer().filter, getLayer().labelRule?.expression];

    beforeEach(async () => {
      await getState(workspaceStore).updateLayer(layerId, {filter: 'pop > 0'});
      await getState(styleStore).setLabelRule(
        layerId,
        createDefaultLabelRule('name || pop', 'center'),
      );
    });

    test('a renamed field is renamed in both', async () => {
      await getState(layerSchemaStore).renameField(layerId, 'c2', 'Жители');
      expect(getExpressions()).toEqual(['Жители > 0', 'name || Жители']);
    });

    test('one undo takes back the rename in both', async () => {
      await getState(layerSchemaStore).renameField(layerId, 'c2', 'Жители');
      await getState(workspaceStore).undo();
      expect(getExpressions()).toEqual(['pop > 0', 'name || pop']);
    });

    test('a deleted field removes only the expression that uses it', async () => {
      await getState(layerSchemaStore).deleteField(layerId, 'c1');
      expect(getExpressions()).toEqual(['pop > 0', undefined]);
    });
  });

  test('a merge into a deleted feature is refused', async () => {
    await getState(workspaceStore).applyChanges(deleteFeatures(getLayer(), [3]));
    await expect(getState(featureEditStore).merge(layerId, [1, 2, 3], 3)).rejects.toMatchObject({
      code: 'featureChanged',
    });
  });

  test('undo brings back the values of a deleted field', async () => {
    await getState(layerSchemaStore).deleteField(layerId, 'c1');
    await getState(workspaceStore).undo();
    expect((await readDetails(1)).attributes.name).toBe('West');
  });

  test('measuring keeps an unsaved drawing for later', async () => {
    await drawPolygon([at(0, 0)]);
    getState(toolLaunchStore).startMeasuring();
    getState(toolStore).close();
    getState(toolStore).resume();
    expect(getTool()).toMatchObject({type: 'draw', vertices: [at(0, 0)]});
  });
});

describe('a restart', () => {
  beforeEach(createParcelWorkspace);

  test('keeps a half-drawn shape and its half-filled form', async () => {
    await drawPolygon(listCorners(0, 200, 50));
    typeTexts({c1: 'Полови'});
    await restart();
    expect(getTool()).toMatchObject({vertices: listCorners(0, 200, 50), texts: {c1: 'Полови'}});
  });

  test('keeps a saved feature and not its draft', async () => {
    await drawPolygon(listCorners(0, 200, 50));
    await saveDraft();
    await restart();
    expect([await readArea(4), getTool()]).toEqual([expect.closeTo(2500), null]);
  });
});
