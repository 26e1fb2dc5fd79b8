import {HELD_SHAPE_FUNCTIONS, HOLD_SHAPE_FUNCTION} from '../../src/engine/sql/functions/heldShapes';
import {createBox, openSqlFixture} from './sqlFixture';

const CELL_COUNT = 30;
const KINDS = ['a', 'b', 'c'];
const hold = HELD_SHAPE_FUNCTIONS.find(({name}) => name === HOLD_SHAPE_FUNCTION);

let sql;

/** Repeated vertices make the value long enough to be retained. */
function createLargeBox(minX: number, maxX: number): string {
  return createBox(minX, 0, maxX, 5).replace(`${maxX} 0,`, `${maxX} 0,`.repeat(1100));
}

/** Braces mark an argument that is held. Another function around it keeps it from being held. */
const formatHeld = (statement: string) => statement.replace(/[{}]/g, '');
const formatPlain = (statement: string) => statement.replace(/\{(.*?)\}/g, 'ifnull($1, NULL)');

beforeAll(async () => {
  sql = await openSqlFixture({
    zones: {
      fields: {kind: 'char'},
      rows: [
        [createLargeBox(0, 12.5), 'a'],
        [createLargeBox(10.5, 20.5), 'b'],
        [null, 'c'],
      ],
    },
    cells: {
      fields: {kind: 'char'},
      rows: Array.from({length: CELL_COUNT}, (_, x) => [createBox(x, 1, x + 1, 2), KINDS[x % 3]]),
    },
  });
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  'SELECT ST_Intersects(+c.geom, {z.geom}) FROM cells c CROSS JOIN zones z',
  "SELECT ST_Within(+c.geom, {z.geom}) FROM cells c LEFT JOIN zones z ON z.kind = c.kind AND z.kind < 'c'",
  'SELECT ST_Area(ST_Intersection(+c.geom, {z.geom})) FROM zones z JOIN cells c ON ST_Intersects(z.geom, c.geom) ORDER BY z.fid, c.fid',
  'SELECT (SELECT sum(ST_Contains({z.geom}, c.geom)) FROM cells c) FROM zones z',
  "SELECT ST_Disjoint(geom, {(SELECT geom FROM zones WHERE kind = 'b')}) FROM cells",
  'SELECT ST_Distance(geom, {ST_Buffer((SELECT geom FROM zones ORDER BY kind DESC LIMIT 1, 1), 1)}) FROM cells',
  "SELECT ST_Within(c.geom, {(SELECT geom FROM zones z WHERE z.kind = c.kind AND z.kind < 'c')}) FROM cells c",
  'SELECT kind, count(*) FROM cells WHERE ST_Disjoint(geom, {MakePoint(3, 1)}) GROUP BY kind',
  'WITH u AS (SELECT ST_Union(geom) AS g FROM zones) SELECT ST_Within(+geom, {g}) FROM u, cells',
  `SELECT ST_Within(+c.geom, {u.geom}) FROM (SELECT kind AS k, ST_Union(geom) geom FROM zones
   WHERE kind < 'c' GROUP BY kind) u CROSS JOIN cells c`,
])('%s', statement => {
  test('gives the rows of plain values', () => {
    expect(sql.getRows(formatHeld(statement))).toEqual(sql.getRows(formatPlain(statement)));
  });

  test('reads each recurring geometry at most twice', () => {
    const call = jest.spyOn(hold, 'call');

    sql.getRows(formatHeld(statement));

    const readCount = call.mock.calls.filter(([values]) => values[2] !== null).length;
    expect(readCount).toBeGreaterThan(0);
    expect(readCount).toBeLessThanOrEqual(4);
  });
});

test.each([
  'SELECT ST_Distance({c.geom}, {z.geom}) FROM cells c, zones z ORDER BY c.fid, z.fid',
  'SELECT sum(ST_Area(ST_Difference({c.geom}, {z.geom}))) FROM zones z LEFT JOIN cells c ON ST_DWithin(z.geom, c.geom, 2) GROUP BY c.fid % 3',
  'SELECT max(ST_Distance({z.geom}, {c.geom})) OVER (ORDER BY c.fid) FROM zones z JOIN cells c ON ST_DWithin(z.geom, c.geom, 2)',
  'SELECT ST_Within(c.geom, {(SELECT geom FROM zones z WHERE z.kind <= c.kind ORDER BY z.kind DESC)}) FROM cells c',
  'SELECT (SELECT z.kind FROM zones z ORDER BY ST_Distance({c.geom}, z.geom) DESC LIMIT 1) FROM cells c',
  'SELECT ST_Within(+c.geom, {u.g}) FROM cells c LEFT JOIN (SELECT ST_Union(geom) g FROM zones) u ON c.fid % 2',
  'SELECT ST_Within(+c.geom, {u.g}) FROM (SELECT ST_Union(geom) g FROM zones GROUP BY kind) u, cells c',
  'SELECT ST_Within(+c.geom, {u.geom}) FROM (SELECT count(*) FILTER (WHERE 1) OVER () n, geom FROM zones) u, cells c',
  'SELECT (SELECT sum(ST_Within(+c.geom, {u.g})) FROM (SELECT ST_Union(geom) g FROM zones WHERE kind = z.kind) u, cells c) FROM zones z',
])('a value that changes between rows is not reused in %s', statement => {
  expect(sql.getRows(formatHeld(statement))).toEqual(sql.getRows(formatPlain(statement)));
});

test('a held argument that is no geometry is refused', () => {
  expect(sql.getError("SELECT ST_Within(geom, (SELECT 'text')) FROM cells")).toMatchObject({
    code: 'sqlNotGeometry',
    value: 'text',
  });
});
