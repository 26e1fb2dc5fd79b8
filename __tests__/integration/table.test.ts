import {clearWorkspace, importGeoJson, openHeadlessApp, type HeadlessApp} from '../../dev/headless';
import type {VectorLayer} from '../../src/model/layer';
import {getTableRows, type TableQuery} from '../../src/model/protocol/table';
import type {WorkspaceContext} from '../../src/stores/context';
import {layoutStore} from '../../src/stores/shell/layoutStore';
import {tableEditStore} from '../../src/stores/table/tableEditStore';
import {tableStore} from '../../src/stores/table/tableStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

const TOWNS = [
  {name: 'Яхрома', pop: 10, area: 1.5},
  {name: 'ёлкино', pop: 200, area: 2.25},
  {name: null, pop: null, area: null},
  {name: 'Жуково', pop: 30, area: 4},
  {name: 'москва', pop: 30, area: 8},
  {name: 'Абрамцево [50%]', pop: 1000, area: 16},
];
const [NAME_COLUMN, POP_COLUMN] = ['c1', 'c2'];

let app: HeadlessApp;
let context: WorkspaceContext;
let layer: VectorLayer;

function createQuery(options: Partial<TableQuery> = {}): TableQuery {
  return {layerId: layer.id, sort: null, searchText: '', onlySelection: false, ...options};
}

function loadRows(options?: Partial<TableQuery>, offset = 0, limit = 100) {
  return context.getState(tableStore).loadRows(createQuery(options), offset, limit);
}

async function loadIds(...parameters: Parameters<typeof loadRows>): Promise<number[]> {
  return (await loadRows(...parameters)).map(row => row.id);
}

async function loadColumn(columnIndex: number, options?: Partial<TableQuery>) {
  return (await loadRows(options)).map(row => row.values[columnIndex]);
}

async function openTowns(): Promise<void> {
  context = await clearWorkspace(app, context);
  const features = TOWNS.map(properties => ({
    geometry: {type: 'Point' as const, coordinates: [38, 55]},
    properties,
  }));
  layer = await importGeoJson(context, 'towns', features);
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

afterAll(() => app.close());

describe('reading', () => {
  beforeAll(openTowns);

  test('a page starts at its offset and stops at the last row', async () => {
    expect(await loadIds({}, 4, 10)).toEqual([5, 6]);
  });

  test('Russian names sort alphabetically in any case, with empty values last', async () => {
    const names = await loadColumn(0, {sort: {column: NAME_COLUMN, isDescending: false}});

    expect(names).toEqual(['Абрамцево [50%]', 'ёлкино', 'Жуково', 'москва', 'Яхрома', null]);
  });

  test('a descending sort compares numbers and keeps ties in id order', async () => {
    expect(await loadIds({sort: {column: POP_COLUMN, isDescending: true}})).toEqual([
      6, 2, 4, 5, 1, 3,
    ]);
  });

  test.each([
    ['МОСКВА', [5]],
    ['елкино', [2]],
    ['2,25', [2]],
    ['[50%', [6]],
    ["*' OR 1 --", []],
  ])('a search for "%s" finds rows %j', async (searchText, expectedIds) => {
    expect(await loadIds({searchText})).toEqual(expectedIds);
  });

  test('"only selection" shows the selected rows in id order', async () => {
    context.getState(selectionStore).select(layer.id, [5, 2]);

    expect(await loadIds({onlySelection: true})).toEqual([2, 5]);
  });

  test('selecting the rows of a search replaces the selection', async () => {
    await context.getState(tableStore).selectRows(createQuery({searchText: 'ово'}), 'replace');

    expect(context.getState(selectionStore).selection[layer.id]).toEqual([4]);
  });

  test('a search is shown as running until its rows arrive', async () => {
    const {showLayer, setRowOptions, refresh} = context.getState(tableStore);
    showLayer(layer.id);
    setRowOptions({searchText: 'елкино'});

    const refreshing = refresh();

    expect(context.getState(tableStore).isRefreshing).toBe(true);
    await refreshing;
    expect(context.getState(tableStore)).toMatchObject({
      isRefreshing: false,
      result: {rowCount: 1},
    });
  });

  test('cancelling a search brings back the whole table', async () => {
    const {showLayer, setRowOptions, refresh, cancelRefresh} = context.getState(tableStore);
    showLayer(layer.id);
    setRowOptions({searchText: 'москва'});
    const refreshing = refresh();

    cancelRefresh();
    await refreshing;

    expect(context.getState(tableStore)).toMatchObject({result: {rowCount: 6}, error: null});
  });

  test('statistics of a numeric field ignore empty values', async () => {
    const statistics = await context
      .getState(tableStore)
      .loadStatistics(createQuery(), POP_COLUMN, {});

    expect(statistics).toEqual({
      valueCount: 5,
      emptyCount: 1,
      distinctCount: 4,
      min: 10,
      max: 1000,
      // Python: statistics.pstdev([10, 200, 30, 30, 1000])
      numeric: {sum: 1270, mean: 254, median: 30, standardDeviation: expect.closeTo(379.2941, 3)},
      frequentValues: [{value: 30, count: 2}],
    });
  });

  test('the extremes of a text field are alphabetical', async () => {
    const statistics = await context
      .getState(tableStore)
      .loadStatistics(createQuery(), NAME_COLUMN, {});

    expect(statistics).toMatchObject({min: 'Абрамцево [50%]', max: 'Яхрома'});
  });
});

test('scattered rows from the workspace database equal those of the engine', async () => {
  context = await clearWorkspace(app, context);
  const features = [
    {text: 'a "b"\\\u0000\n😀', real: 0.1 + 0.2, count: 3, flag: true, day: '2020-02-29'},
    {text: '[1]', real: 1e300, count: Number.MIN_SAFE_INTEGER, flag: false, day: null},
    {text: null, real: 4, count: null, flag: null, day: '1999-12-31'},
  ].map(properties => ({geometry: {type: 'Point' as const, coordinates: [38, 55]}, properties}));
  layer = await importGeoJson(context, 'values', features);
  const rowsJson = '[[3, 9007199254740993]]';
  await context
    .getState(workspaceStore)
    .applyChanges([{type: 'update', layerId: layer.id, columns: ['c3'], rowsJson}]);
  const query = createQuery({sort: {column: 'c2', isDescending: true}});

  const rows = await loadRows(query);

  expect(rows.map(row => row.id)).toEqual([2, 3, 1]);
  expect(rows).toEqual(await context.engine.call(getTableRows, {query, offset: 0, limit: 100}));
});

describe('after a change', () => {
  beforeEach(openTowns);

  test('the layer filter hides rows', async () => {
    await context
      .getState(workspaceStore)
      .updateLayer<VectorLayer>(layer.id, {filter: 'pop > 100'});

    expect(await loadIds()).toEqual([2, 6]);
  });

  test('the Table section opens on the layer that has the selection', async () => {
    const otherLayer = await importGeoJson(context, 'other', [
      {geometry: {type: 'Point', coordinates: [38, 55]}, properties: {}},
    ]);
    context.getState(layoutStore).showTable(otherLayer.id);
    context.getState(selectionStore).select(layer.id, [1]);

    context.getState(layoutStore).showSection('table');

    expect(context.getState(tableStore).layerId).toBe(layer.id);
  });

  test('pages skip deleted rows', async () => {
    await context.getState(tableEditStore).deleteRows(layer.id, [2, 3]);

    expect(await loadIds({}, 1, 2)).toEqual([4, 5]);
  });

  test('a sorted table follows an edit', async () => {
    const sort = {column: POP_COLUMN, isDescending: true};
    await loadIds({sort});

    await context.getState(tableEditStore).assignValue(layer.id, [1], 'pop', 5000);

    expect(await loadIds({sort}, 0, 1)).toEqual([1]);
  });

  test('an expression changes only the selected rows', async () => {
    context.getState(selectionStore).select(layer.id, [1, 2]);

    await context.getState(tableEditStore).assignExpression(layer.id, 'pop', 'pop * 2');

    expect(await loadColumn(1)).toEqual([20, 400, null, 30, 30, 1000]);
  });
});
