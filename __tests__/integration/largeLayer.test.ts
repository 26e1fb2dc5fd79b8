import {importGeoJson, openHeadlessApp, type HeadlessApp} from '../../dev/headless';
import {queryRows} from '../../dev/headless/queryRows';
import {countIds, MAX_UNPACKED_ID_COUNT} from '../../src/model/featureIds';
import {WGS84} from '../../src/model/projections/crs';
import type {WorkspaceContext} from '../../src/stores/context';
import {featureEditStore} from '../../src/stores/editing/featureEditStore';
import {mapSelectionStore} from '../../src/stores/editing/mapSelectionStore';
import {tableEditStore} from '../../src/stores/table/tableEditStore';
import {tableStore} from '../../src/stores/table/tableStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

const UNSELECTED_IDS = [1, 32, 63];
const SELECTED_COUNT = MAX_UNPACKED_ID_COUNT + 1;

let app: HeadlessApp;
let context: WorkspaceContext;
let layerId: string;

const getSelectedIds = () => context.getState(selectionStore).selection[layerId];

async function queryIds(condition: string) {
  return (await queryRows(context, `SELECT fid FROM wells WHERE ${condition}`)).flat();
}

beforeAll(async () => {
  app = await openHeadlessApp();
  context = await app.createWorkspace();
  const features = Array.from({length: SELECTED_COUNT + UNSELECTED_IDS.length}, () => ({
    geometry: {type: 'Point' as const, coordinates: [38, 55]},
    properties: {status: 'new'},
  }));
  layerId = (await importGeoJson(context, 'wells', features)).id;
});

beforeEach(async () => {
  context.getState(selectionStore).select(layerId, UNSELECTED_IDS);
  await context.getState(mapSelectionStore).invert(layerId);
});

afterEach(() => context.getState(workspaceStore).undo());

afterAll(() => app.close());

test('a large selection reaches the app as a bitset', () => {
  expect(getSelectedIds()).toEqual({count: SELECTED_COUNT, words: expect.any(Array)});
});

test('inverting a bitset gives the other features', async () => {
  await context.getState(mapSelectionStore).invert(layerId);

  expect(getSelectedIds()).toEqual(UNSELECTED_IDS);
});

test('a bitset is restored from storage', async () => {
  await context.getState(selectionStore).restore();

  expect(countIds(getSelectedIds())).toBe(SELECTED_COUNT);
});

test('assigning to a bitset changes exactly its features', async () => {
  await context.getState(tableEditStore).assignValue(layerId, getSelectedIds(), 'status', 'old');

  expect(await queryIds("status = 'new'")).toEqual(UNSELECTED_IDS);
});

test('deleting a bitset leaves the other features', async () => {
  await context.getState(tableEditStore).deleteRows(layerId, getSelectedIds());

  expect(await queryIds('true')).toEqual(UNSELECTED_IDS);
});

test('deleting a bitset deselects it', async () => {
  await context.getState(tableEditStore).deleteRows(layerId, getSelectedIds());

  expect(getSelectedIds()).toBeUndefined();
});

test('pages of a sorted table are right wherever the previous page was', async () => {
  const query = {
    layerId,
    sort: {column: 'c1', isDescending: false},
    searchText: '',
    onlySelection: false,
  };
  const pages: number[][] = [];

  for (const offset of [0, 2000, 2001, 9000, 8999, 7000, 10]) {
    const rows = await context.getState(tableStore).loadRows(query, offset, 2);
    pages.push(rows.map(row => row.id - offset));
  }

  // All values are equal, so the rows are in id order.
  expect(pages).toEqual(new Array(7).fill([1, 2]));
});

describe('an expression whose rows are too large to hold as text', () => {
  beforeEach(() =>
    context
      .getState(tableEditStore)
      .assignExpression(layerId, 'status', 'hex(zeroblob(140)) || fid'),
  );

  test('gives each selected feature its own value', async () => {
    expect(await queryIds('status <> hex(zeroblob(140)) || fid')).toEqual(UNSELECTED_IDS);
  });

  test('has its features duplicated with their values', async () => {
    const draft = {type: 'duplicate' as const, layerId, featureIds: getSelectedIds(), crs: WGS84};
    await context.getState(featureEditStore).saveMove({...draft, anchor: [38, 55]}, [39, 55]);
    const copyIds = await queryIds("ST_X(geom) = 39 AND status <> 'new'");
    await context.getState(workspaceStore).undo();

    expect(copyIds).toHaveLength(SELECTED_COUNT);
  });

  test('is undone in one step', async () => {
    await context.getState(workspaceStore).undo();

    expect(await queryIds("status <> 'new'")).toEqual([]);
  });
});
