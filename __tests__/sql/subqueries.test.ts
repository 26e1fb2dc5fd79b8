import {LayerSearcher} from '../../src/engine/sql/search/LayerSearcher';
import {openSqlFixture, PARCELS, WELLS} from './sqlFixture';

const VILLAGES = "SELECT * FROM parcels WHERE kind = 'село'";
const DEEP_WELLS = 'SELECT depth AS meters, geom AS shape FROM wells WHERE depth > 10';
const VILLAGE_COUNT = 2;

let sql;

beforeAll(async () => {
  sql = await openSqlFixture({parcels: PARCELS, wells: WELLS});
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  [
    'two subqueries',
    `SELECT pop, meters FROM (${VILLAGES}) p JOIN (${DEEP_WELLS}) w ON ST_Contains(p.geom, w.shape)`,
  ],
  [
    'two WITH tables',
    `WITH p AS (${VILLAGES}), w AS (${DEEP_WELLS}) SELECT pop, meters FROM w, p WHERE ST_Within(shape, obj)`,
  ],
  [
    'a LEFT JOIN',
    `WITH w AS (${DEEP_WELLS}) SELECT pop, sum(meters) FROM (${VILLAGES}) p LEFT JOIN w ON ST_Contains(p.geom, shape) GROUP BY p.fid`,
  ],
  [
    'a WITH table that is used twice',
    `WITH w AS (${DEEP_WELLS}) SELECT pop, (SELECT sum(meters) FROM w WHERE ST_Contains(p.geom, shape)) FROM (${VILLAGES}) p WHERE EXISTS (SELECT 1 FROM w)`,
  ],
])('a spatial join of %s', (_title, statement) => {
  test('gives the right rows', () => {
    expect(sql.getRows(statement)).toEqual([
      [1500, 20],
      [800, 40],
    ]);
  });

  test('searches the index once for each probe', () => {
    const findFeatureIds = jest.spyOn(LayerSearcher.prototype, 'findFeatureIds');
    sql.run(statement);
    expect(findFeatureIds).toHaveBeenCalledTimes(VILLAGE_COUNT);
  });
});

test.each([
  ['a computed geometry', 'SELECT ST_Buffer(geom, 31) AS geom FROM wells WHERE depth = 50', 1],
  ['a LIMIT', 'SELECT geom FROM wells ORDER BY depth LIMIT 1', 1],
  ['a UNION', 'SELECT geom FROM wells WHERE depth = 10 UNION SELECT geom FROM wells', 5],
])('a joined subquery with %s keeps its meaning', (_title, subquery, expectedCount) => {
  const statement = `SELECT count(w.geom) FROM parcels p LEFT JOIN (${subquery}) w ON ST_Intersects(p.geom, w.geom)`;
  expect(sql.getRows(statement)).toEqual([[expectedCount]]);
});

test.each([
  [`SELECT * FROM (${DEEP_WELLS}) WHERE meters < 40`, 'wells', [2, 3]],
  [
    `WITH v AS (${VILLAGES}), w AS (SELECT name FROM v WHERE pop < 900) SELECT * FROM w`,
    'parcels',
    [2],
  ],
  [
    'SELECT name FROM (SELECT name, rank() OVER (PARTITION BY kind ORDER BY pop DESC) AS n FROM parcels WHERE pop) WHERE n = 1 ORDER BY name',
    'parcels',
    [1, 3],
  ],
  [
    'SELECT depth FROM parcels p, wells w WHERE ST_Touches(p.geom, w.geom) AND pop = 800',
    'wells',
    [3],
  ],
])('the rows of %s stand for features', (statement, layerName, featureIds) => {
  expect(sql.select(statement).rowFeatures).toMatchObject({layer: {name: layerName}, featureIds});
});

test('the rows of a grouping subquery stand for no feature', () => {
  expect(
    sql.select('SELECT * FROM (SELECT kind FROM parcels GROUP BY kind)').rowFeatures,
  ).toBeNull();
});

test.each([
  'SELECT * FROM w',
  'SELECT * FROM w NATURAL JOIN w AS other',
  'SELECT * FROM (SELECT DISTINCT * FROM w)',
  'SELECT * FROM w WHERE Название IN w',
  'SELECT * FROM w WHERE Название IN (SELECT * FROM w)',
])('the feature id does not show in %s', statement => {
  const {columnNames} = sql.select(`WITH w AS (SELECT Название FROM wells) ${statement}`);
  expect(columnNames).toEqual(['Название']);
});

test('a subquery can be sorted by the distance to the enclosing row', () => {
  const nearestWell =
    'SELECT depth FROM wells w ORDER BY ST_Distance(p.geom, w.geom), depth DESC LIMIT 1';
  expect(sql.getColumn(`SELECT (${nearestWell}) FROM parcels p WHERE pop`)).toEqual([30, 40, 40]);
});
