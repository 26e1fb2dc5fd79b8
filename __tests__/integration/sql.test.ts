import {spawnSync} from 'node:child_process';
import {openHeadlessApp} from '../../dev/headless';
import {isVectorLayer} from '../../src/model/layer';
import {createExamples} from '../../src/model/sql/examples';
import {sqlHistoryStore} from '../../src/stores/sql/sqlHistoryStore';
import {sqlStore} from '../../src/stores/sql/sqlStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {importSampleFiles, readExamples} from './scriptFixture';

const ENDLESS_QUERY =
  'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT count(*) FROM n';

let app;
let context;

const getStore = () => context.getState(sqlStore);
const getLayer = name => context.getState(workspaceStore).layers.find(layer => layer.name === name);

async function runQuery(sql: string) {
  getStore().setText(sql);
  await getStore().runQuery();
  return getStore().run;
}

async function readRows(sql: string) {
  const {outcome} = await runQuery(sql);
  return outcome.loadRows(0, outcome.rowCount);
}

beforeAll(async () => {
  app = await openHeadlessApp();
  context = await app.createWorkspace();
  await importSampleFiles(context, ['parcels.shp', 'districts.tab', 'streets.tab', 'wells.shp']);
});

beforeEach(() => context.getState(selectionStore).setSelection({[getLayer('parcels').id]: [1, 2]}));

afterAll(() => app.close());

test.each(readExamples('sql.md', 'sql'))('example %# of the manual gives rows', async sql => {
  const {outcome, error} = await runQuery(sql);
  expect(error).toBeUndefined();
  expect(outcome.rowCount ?? outcome.updatedCount).toBeGreaterThan(0);
});

test('every example of the SQL window runs', async () => {
  const examples = createExamples([
    getLayer('parcels'),
    ...context.getState(workspaceStore).layers.filter(isVectorLayer),
  ]);
  expect(examples).toHaveLength(9);
  for (const {name, sql} of examples) {
    expect([name, (await runQuery(sql)).error]).toEqual([name, undefined]);
  }
});

test('rows after the first page come from the engine', async () => {
  const {outcome} = await runQuery('SELECT fid FROM parcels');
  expect(await outcome.loadRows(99, 2)).toEqual([[100], [101]]);
});

test('an UPDATE of several fields is one undo step', async () => {
  const check = 'SELECT sum(pop), max(status) FROM parcels';
  const rowsBefore = await readRows(check);
  await runQuery("UPDATE parcels SET pop = pop + fid, status = 'я'");
  expect(await readRows(check)).not.toEqual(rowsBefore);

  await context.getState(workspaceStore).undo();

  expect(await readRows(check)).toEqual(rowsBefore);
});

test('Cancel ends an endless UPDATE with nothing changed, and the next query runs', async () => {
  const {revision} = getLayer('wells');
  const running = runQuery(`UPDATE wells SET geom = MakePoint((${ENDLESS_QUERY}), 0)`);
  getStore().cancel();

  expect(await running).toEqual({status: 'cancelled'});
  expect(getLayer('wells').revision).toBe(revision);
  expect(await readRows('SELECT 1')).toEqual([[1]]);
});

test('a saved layer keeps field types and takes the projection of its geometry', async () => {
  const {outcome} = await runQuery(
    'SELECT surveyed, pop / 2.0 + 0.1 AS half, ST_Transform(geom, 4326) FROM Selection',
  );
  await getStore().saveAsLayer(outcome, 'saved');

  expect(getLayer('saved')).toMatchObject({
    crs: {epsg: 4326},
    featureCount: 2,
    fields: [
      {name: 'surveyed', type: 'date'},
      {name: 'half', type: 'float'},
    ],
  });
});

test('rows without a geometry column are saved with the geometry of their features', async () => {
  const {outcome} = await runQuery('SELECT cad_num FROM Selection ORDER BY fid DESC');
  await getStore().saveAsLayer(outcome, 'numbers');

  const expectedRows = await readRows(
    'SELECT cad_num, ST_AsText(geom) FROM Selection ORDER BY fid DESC',
  );
  expect(await readRows('SELECT cad_num, ST_AsText(geom) FROM numbers')).toEqual(expectedRows);
});

test('Select on map replaces the selection', async () => {
  const {outcome} = await runQuery('SELECT w.geom FROM wells w, districts WHERE w.fid IN (2, 3)');
  await getStore().selectFeatures(outcome);
  expect(context.getState(selectionStore).selection).toEqual({[getLayer('wells').id]: [2, 3]});
});

test('the history has each successful statement once, latest first', async () => {
  for (const sql of ['SELECT 1', 'SELECT 2', 'SELECT 1', 'SELECT nothing']) {
    await runQuery(sql);
  }
  expect(context.getState(sqlHistoryStore).entries.slice(0, 2)).toMatchObject([
    {sql: 'SELECT 1'},
    {sql: 'SELECT 2'},
  ]);
});

describe('npm run query', () => {
  const runCommand = sql =>
    spawnSync('npm', ['run', '-s', 'query', '--', sql, 'dev/sample-data/wells.shp'], {
      encoding: 'utf8',
    });

  test('prints columns and rows', () => {
    expect(
      JSON.parse(runCommand('SELECT fid, MakePoint(1, 2) AS p FROM wells LIMIT 1').stdout),
    ).toEqual({
      columns: ['fid', 'p'],
      rows: [[1, 'POINT (1 2)']],
    });
  });

  test('reports an error in English and exits with 1', () => {
    expect(runCommand('DROP TABLE wells')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('DROP is not allowed'),
    });
  });
});
