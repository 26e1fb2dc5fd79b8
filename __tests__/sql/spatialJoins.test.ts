import {LayerSearcher} from '../../src/engine/sql/search/LayerSearcher';
import {createBox, openSqlFixture, PARCELS, WELLS} from './sqlFixture';

const GRID = Array.from({length: 36}, (_, index) => [index % 6, Math.floor(index / 6)]);

let sql;
let findFeatureIds;

beforeAll(async () => {
  sql = await openSqlFixture({
    parcels: PARCELS,
    wells: WELLS,
    cells: {
      fields: {},
      rows: GRID.map(([x, y]) => [
        createBox(499950 + x * 50, 5999950 + y * 50, 500000 + x * 50, 6000000 + y * 50),
      ]),
    },
    roads: {
      fields: {},
      rows: GRID.map(([x, y]) => [
        `LINESTRING (${499900 + x * 70} ${5999900 + y * 50}, ${500000 + y * 40} ${
          6000020 + x * 20
        })`,
      ]),
    },
    fixes: {
      epsg: 4326,
      fields: {},
      rows: GRID.map(([x, y]) => [`POINT (${38.9993 + x * 0.001} ${54.1477 + y * 0.0003})`]),
    },
    zones: {
      epsg: 4326,
      fields: {},
      rows: GRID.map(([x, y]) => [
        createBox(
          38.9993 + x * 0.001,
          54.1477 + y * 0.0003,
          39.0003 + x * 0.001,
          54.148 + y * 0.0003,
        ),
      ]),
    },
  });
});

beforeEach(() => {
  findFeatureIds = jest.spyOn(LayerSearcher.prototype, 'findFeatureIds');
});

afterEach(() => findFeatureIds.mockRestore());

describe.each([
  [
    'JOIN',
    'SELECT p.name, count(*) FROM parcels p JOIN wells w ON ST_Contains(p.geom, w.geom) GROUP BY p.name ORDER BY 1',
    [
      ['Ёлкино', 2],
      ['яблоневка', 1],
    ],
  ],
  [
    'the larger table first',
    'SELECT sum(depth) FROM wells, parcels WHERE pop > 1000 AND ST_Within(wells.obj, parcels.obj) = 1',
    [[30]],
  ],
  [
    'LEFT JOIN',
    'SELECT count(w.depth) FROM parcels p LEFT JOIN wells w ON ST_Intersects(p.geom, w.geom) AND depth > 10 GROUP BY p.fid',
    [[2], [2], [0], [0]],
  ],
  [
    'a correlated subquery',
    'SELECT (SELECT name FROM parcels p WHERE ST_Contains(p.geom, w.geom)) FROM wells w WHERE depth >= 40',
    [['яблоневка'], [null]],
  ],
  [
    'NOT EXISTS',
    'SELECT depth FROM wells w WHERE NOT EXISTS (SELECT 1 FROM parcels WHERE ST_DWithin(geom, w.geom, 29))',
    [[50]],
  ],
  [
    'a constant',
    'SELECT name FROM parcels WHERE ST_Contains(geom, MakePoint(501005, 6000005))',
    [['Москва']],
  ],
  [
    'a computed geometry',
    'SELECT count(*) FROM parcels p JOIN wells w ON ST_Intersects(ST_Buffer(p.geom, 31), w.geom) WHERE p.pop = 800',
    [[3]],
  ],
  [
    'a WITH table',
    'WITH b AS (SELECT ST_Union(geom) AS geom FROM parcels) SELECT count(*) FROM wells w, b WHERE ST_Within(w.geom, b.geom)',
    [[4]],
  ],
  [
    'Selection',
    'SELECT count(*) FROM wells w LEFT JOIN Selection s ON ST_Contains(s.geom, w.geom) WHERE s.fid NOTNULL',
    [[1]],
  ],
  [
    'three tables',
    'SELECT count(*) FROM parcels p JOIN wells w ON ST_Contains(p.geom, w.geom) JOIN cells c ON ST_Contains(c.geom, w.geom)',
    [[1]],
  ],
])('%s', (_title, statement, expectedRows) => {
  test('gives the right rows', () => {
    expect(sql.getRows(statement)).toEqual(expectedRows);
  });

  test('uses the spatial index', () => {
    sql.run(statement);
    expect(findFeatureIds).toHaveBeenCalled();
  });
});

test.each([
  [
    'SELECT count(*) FROM wells w CROSS JOIN parcels p WHERE ST_DWithin(w.geom, MakePoint(500200, 6000100), p.pop / 25)',
    2 + 1 + 3,
  ],
  [
    'SELECT count(*) FROM wells w LEFT JOIN parcels p ON p.pop = 1500 WHERE ST_Contains(p.geom, w.geom)',
    2,
  ],
  ['SELECT count(*) FROM wells w RIGHT JOIN parcels p ON ST_Contains(p.geom, w.geom)', 5],
  ['SELECT count(*) FROM wells w FULL JOIN parcels p ON ST_Contains(p.geom, w.geom)', 7],
])('a fixed join order keeps the result of %s', (statement, expectedCount) => {
  expect(sql.getRows(statement)).toEqual([[expectedCount]]);
});

test.each([
  'SELECT p.fid, c.fid, ST_Area(ST_Intersection(p.geom, c.geom)) FROM parcels p JOIN cells c ON # ORDER BY 1, 2',
  'SELECT sum(ST_Area(ST_Difference(c.geom, p.geom))) FROM parcels p LEFT JOIN cells c ON # GROUP BY c.fid % 3',
  'SELECT max(ST_Distance(p.geom, c.geom)) OVER (ORDER BY c.fid) FROM parcels p JOIN cells c ON #',
])('held shapes and plain values agree for %s', statement => {
  const getRows = (suffix: string) =>
    sql.getRows(statement.replace('#', `ST_DWithin(p.geom, c.geom, 20) ${suffix}`));
  expect(getRows('')).toEqual(getRows('> 0'));
});

describe.each([
  'cells a JOIN parcels b ON #',
  'parcels b JOIN cells a ON #',
  'parcels b LEFT JOIN cells a ON #',
  'parcels b, cells a WHERE (#) AND a.fid % 2 = b.fid % 2',
  'parcels b, cells a WHERE (#) AND b.fid = a.fid - 7',
  'parcels b, cells a WHERE (#) AND a.fid = b.fid + 7',
])('an OR of predicates in %s', clauses => {
  const findPairs = (suffix: string) => {
    const condition = `ST_Within(a.geom, b.geom) ${suffix} OR pop > 0 AND ST_Intersects(a.geom, b.geom) ${suffix}`;
    return sql.getRows(`SELECT a.fid, b.fid FROM ${clauses.replace('#', condition)} ORDER BY 1, 2`);
  };

  test('gives the rows of a full scan', () => {
    expect(findPairs('')).toEqual(findPairs('> 0'));
  });

  test('searches at most once for each operand and parcel', () => {
    findPairs('');
    expect(findFeatureIds.mock.calls.length).toBeLessThanOrEqual(2 * PARCELS.rows.length);
  });
});

test('an OR with an attribute condition is not a search', () => {
  const statement =
    'SELECT count(*) FROM parcels p, wells w WHERE ST_Contains(p.geom, w.geom) OR depth = 50';
  expect(sql.getRows(statement)).toEqual([[7]]);
});

const TABLE_PAIRS = [
  'parcels wells',
  'parcels cells',
  'roads parcels',
  'parcels fixes',
  'zones wells',
  'zones parcels',
  'parcels parcels',
];
const PREDICATES = [
  'Intersects',
  'Contains',
  'Within',
  'Touches',
  'Crosses',
  'Overlaps',
  'Equals',
  'DWithin',
];

test.each(TABLE_PAIRS)('the index and a full scan agree for %s', pair => {
  const [first, second] = pair.split(' ');
  const findPairs = (join: string, suffix: string) =>
    PREDICATES.map(predicate => {
      const call = `ST_${predicate}(a.geom, b.geom${predicate === 'DWithin' ? ', 35' : ''})`;
      return sql.getRows(
        `SELECT a.fid, b.fid FROM ${first} a ${join} ${second} b ON ${call} ${suffix} ORDER BY 1, 2`,
      );
    });
  const scanned = findPairs('JOIN', '> 0');

  expect(scanned.flat().length).toBeGreaterThan(0);
  expect(findPairs('JOIN', '')).toEqual(scanned);
  expect(findPairs('LEFT JOIN', 'WHERE b.fid + 0 > 0')).toEqual(scanned);
});
