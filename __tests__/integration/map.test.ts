import {clearWorkspace, importGeoJson, openHeadlessApp, waitForState} from '../../dev/headless';
import {assignFeatures, insertFeatures, setFields} from '../../src/model/changes/buildChanges';
import {getViewportBounds} from '../../src/model/viewport';
import {mapViewStore} from '../../src/stores/map/mapViewStore';
import {renderMap} from '../../src/stores/map/renderMap';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

const createPoint = (x, y) => ({type: 'Point', coordinates: [x, y]});
const WELLS = [
  {geometry: createPoint(37.1, 55.1), properties: {name: 'Первый', depth: 10}},
  {geometry: createPoint(37.3, 55.3), properties: {name: 'Второй', depth: 30}},
];
const LABEL_RULE = {font: 'sans', size: 12, color: '#000000', haloColor: null, placement: 'above'};
const SIZE = {width: 400, height: 400};

let app;
let context;

const getStore = () => context.getState(workspaceStore);
const getWells = () => getStore().layers[0];
const getView = async () =>
  (await waitForState(context.getStore(mapViewStore), state => state.view !== null)).view;

async function drawMap(layers, selection) {
  const view = {centerX: 37.2, centerY: 55.2, scale: 0.001};
  const viewport = {...view, ...SIZE, pixelRatio: 1, projection: getStore().mapProjection};
  const frames = await renderMap(context, {layers, selection}, {viewport, medium: 'screen'});
  return frames.flatMap(frame => frame.displayList.items);
}

const countMarkers = items => items.map(item => item.placements.length / 3);

function createDepthMap() {
  const {id, fields} = getWells();
  const {column} = fields.find(field => field.name === 'depth');
  const theme = {
    type: 'ranges',
    column,
    method: 'manual',
    breaks: [0, 20, 40],
    colors: ['#ff0000', '#0000ff'],
  };
  return {...getWells(), id: 'depths', kind: 'thematic', baseLayerId: id, theme};
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

afterAll(() => app.close());

describe('drawing', () => {
  beforeAll(async () => {
    context = await app.createWorkspace();
    await importGeoJson(context, 'wells', WELLS);
  });

  test('a filter leaves out the features that fail it', async () => {
    expect(countMarkers(await drawMap([{...getWells(), filter: 'depth > 20'}]))).toEqual([1]);
  });

  test('a layer is not drawn outside its scale range', async () => {
    expect(await drawMap([{...getWells(), scaleRange: {min: null, max: 10_000}}])).toEqual([]);
  });

  test('labels come from an SQL expression', async () => {
    const labelRule = {...LABEL_RULE, expression: "upper(name) || ' ' || depth"};

    const [, labels] = await drawMap([{...getWells(), labelRule}]);

    expect(labels.runs.map(run => run.text)).toEqual(['ПЕРВЫЙ 10', 'ВТОРОЙ 30']);
  });

  test('labels are not drawn beyond their maximum scale', async () => {
    const labelRule = {...LABEL_RULE, expression: 'name', maxScale: 10_000};

    const items = await drawMap([{...getWells(), labelRule}]);

    expect(items.filter(item => item.type === 'text')).toEqual([]);
  });

  test('only the selected feature is highlighted', async () => {
    context.getState(selectionStore).select(getWells().id, [2]);

    const items = await drawMap([getWells()], context.getState(selectionStore).selection);

    expect(countMarkers(items)).toEqual([2, 1]);
  });
});

describe('a thematic map', () => {
  const listColors = items => items.map(item => [item.color, item.placements.length / 3]);

  beforeEach(async () => {
    context = await clearWorkspace(app, context);
    await importGeoJson(context, 'wells', WELLS);
    await drawMap([createDepthMap()]);
  });

  test('follows an edited value', async () => {
    await getStore().applyChanges(assignFeatures(getWells(), [1], {attributes: {depth: 35}}));

    expect(listColors(await drawMap([createDepthMap()]))).toEqual([['#0000ff', 2]]);
  });

  test('gives a new feature the class of its attributes', async () => {
    const well = {geometry: createPoint(37.2, 55.2), attributes: {depth: 5}};
    await getStore().applyChanges(insertFeatures(getWells(), [well]));

    expect(listColors(await drawMap([createDepthMap()]))).toEqual([
      ['#ff0000', 2],
      ['#0000ff', 1],
    ]);
  });

  test('names the cause when its field has been deleted', async () => {
    const depthMap = createDepthMap();
    await getStore().applyChanges(setFields(getWells(), getWells().fields.slice(0, 1)));

    await expect(drawMap([depthMap])).rejects.toMatchObject({code: 'themeFieldMissing'});
  });
});

describe('the view', () => {
  beforeEach(async () => {
    context = await app.createWorkspace();
    context.getState(mapViewStore).setSize(SIZE);
    await importGeoJson(context, 'wells', WELLS);
  });

  test('shows all of the first layer', async () => {
    const viewport = {...(await getView()), ...SIZE, projection: getStore().mapProjection};

    const [, south, , north] = getViewportBounds(viewport, -24);

    expect([south, north]).toEqual([expect.closeTo(55.1, 6), expect.closeTo(55.3, 6)]);
  });

  test('stays where it is when a second layer is added', async () => {
    const view = await getView();

    await importGeoJson(context, 'far', [{geometry: createPoint(10, 10), properties: {}}]);

    expect(await getView()).toBe(view);
  });

  test('pans to a feature without zooming', async () => {
    const {scale} = await getView();

    await context.getState(mapViewStore).panToFeatures(getWells().id, [2]);

    expect(await getView()).toEqual({centerX: 37.3, centerY: 55.3, scale});
  });
});
