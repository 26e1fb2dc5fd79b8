import {openHeadlessApp} from '../../dev/headless';
import {assignFeatures, deleteFeatures, updateFeatures} from '../../src/model/changes/buildChanges';
import {getFeatureDetails} from '../../src/model/protocol/editing';
import {getFeatures} from '../../src/model/protocol/features';
import {createDefaultLabelRule} from '../../src/model/defaultStyle';
import {styleStore} from '../../src/stores/cartography/styleStore';
import {featureEditStore} from '../../src/stores/editing/featureEditStore';
import {layerSchemaStore} from '../../src/stores/editing/layerSchemaStore';
import {sketchStore} from '../../src/stores/editing/sketchStore';
import {toolLaunchStore} from '../../src/stores/editing/toolLaunchStore';
import {toolStore} from '../../src/stores/editing/toolStore';
import {tableEditStore} from '../../src/stores/table/tableEditStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {
  createPolygon,
  getPosition,
  listCorners,
  openParcelWorkspace,
  PARCELS,
} from './parcelFixture';

const BOW_TIE = [
  getPosition(0, 200),
  getPosition(100, 300),
  getPosition(100, 200),
  getPosition(0, 300),
];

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
  ({context, layerId} = await openParcelWorkspace(app));
}

async function restartApp() {
  await getState(toolStore).flush();
  context = await app.restart(context.workspaceId);
  await getState(toolStore).restored;
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

afterAll(() => app.close());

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
    await moveCorner(3, getPosition(320, 120));
    await saveDraft();
    expect(await readRing(3)).toEqual([
      getPosition(200, 0),
      getPosition(300, 0),
      getPosition(320, 120),
      getPosition(200, 100),
      getPosition(200, 0),
    ]);
  });

  test('a shared vertex moves in the neighbor too', async () => {
    await moveCorner(1, getPosition(110, 110));
    await saveDraft();
    expect(await readRing(2)).toContainEqual(getPosition(110, 110));
  });

  test('a shared vertex stays in the neighbor when that is switched off', async () => {
    await moveCorner(1, getPosition(110, 110));
    getState(toolStore).toggleOption('movesSharedVertices');
    await saveDraft();
    getState(toolStore).toggleOption('movesSharedVertices');
    expect(await readRing(2)).toEqual(PARCELS[1].geometry.coordinates[0]);
  });

  test('a move that would make a neighbor cross itself is refused', async () => {
    await moveCorner(1, getPosition(250, 50));
    await expect(saveDraft()).rejects.toMatchObject({code: 'invalidNeighbor'});
  });

  test('vertex edits are refused when the shape has changed meanwhile', async () => {
    await moveCorner(3, getPosition(320, 120));
    const geometry = createPolygon(listCorners(200, 0, 60));
    await getState(workspaceStore).applyChanges(updateFeatures(getLayer(), [{id: 3, geometry}]));
    await expect(saveDraft()).rejects.toMatchObject({code: 'featureChanged'});
  });

  test('vertex edits are saved after an attribute has changed meanwhile', async () => {
    await moveCorner(3, getPosition(320, 120));
    await getState(workspaceStore).applyChanges(
      assignFeatures(getLayer(), [3], {attributes: {pop: 9}}),
    );
    await saveDraft();
    expect(await readRing(3)).toContainEqual(getPosition(320, 120));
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
    addVertices([getPosition(50, -10), getPosition(50, 110)]);
    await saveDraft();
    const half = {attributes: {name: 'West'}, measures: {area: expect.closeTo(5000)}};
    expect([await readDetails(1), await readDetails(getLayer().lastFeatureId)]).toMatchObject([
      half,
      half,
    ]);
  });

  test('a line that ends inside the polygon is refused', async () => {
    getState(toolLaunchStore).startCutting('split', layerId, [1]);
    addVertices([getPosition(50, -10), getPosition(50, 50)]);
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
    await getState(featureEditStore).saveMove(getTool(), getPosition(0, 500));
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
    await drawPolygon([getPosition(0, 0)]);
    getState(toolLaunchStore).startMeasuring();
    getState(toolStore).close();
    getState(toolStore).resume();
    expect(getTool()).toMatchObject({type: 'draw', vertices: [getPosition(0, 0)]});
  });
});

describe('a restart', () => {
  beforeEach(createParcelWorkspace);

  test('keeps a half-drawn shape and its half-filled form', async () => {
    await drawPolygon(listCorners(0, 200, 50));
    typeTexts({c1: 'Полови'});
    await restartApp();
    expect(getTool()).toMatchObject({vertices: listCorners(0, 200, 50), texts: {c1: 'Полови'}});
  });

  test('keeps a saved feature and not its draft', async () => {
    await drawPolygon(listCorners(0, 200, 50));
    await saveDraft();
    await restartApp();
    expect([await readArea(4), getTool()]).toEqual([expect.closeTo(2500), null]);
  });
});
