import {MIN_EAGERLY_INDEXED_VERTEX_COUNT} from '../../src/engine/sql/Shape';
import {createBox, openSqlFixture} from './sqlFixture';

const FRAME = 'POLYGON ((0 0, 10 0, 10 10, 0 10, 0 0), (4 4, 6 4, 6 6, 4 6, 4 4))';
/** The mask is indexed once it has recurred. */
const WARM_UP_POINTS = ['POINT (1 1)', 'POINT (2 2)'];
const SUBJECTS = [
  createBox(1, 1, 2, 2),
  createBox(8, 8, 12, 12),
  createBox(3, 3, 7, 7),
  createBox(10, 0, 12, 5),
  createBox(10, 10, 12, 12),
  createBox(4, 4, 6, 6),
  createBox(4.5, 4.5, 5.5, 5.5),
  'POLYGON ((8 0, 12 4, 12 0, 8 4, 8 0))',
  'LINESTRING (-1 5, 11 5)',
  'LINESTRING (10 10, 12 12)',
  'MULTIPOINT (1 1, 5 5, 10 5)',
];

let sql;

beforeAll(async () => {
  // Repeated vertices make the value long enough to be cached between rows.
  const mask = FRAME.replace('10 0,', '10 0,'.repeat(10));
  sql = await openSqlFixture({
    masks: {fields: {}, rows: [[mask]]},
    large_masks: {
      fields: {},
      rows: [[FRAME.replace('10 0,', '10 0,'.repeat(MIN_EAGERLY_INDEXED_VERTEX_COUNT))]],
    },
    subjects: {fields: {}, rows: [...WARM_UP_POINTS, ...SUBJECTS].map(wkt => [wkt])},
    seas: {epsg: 4326, fields: {}, rows: [[createBox(170, 60, 190, 70)]]},
    coasts: {epsg: 4326, fields: {}, rows: [[createBox(-175, 65, -160, 75)]]},
    ports: {
      epsg: 4326,
      fields: {},
      rows: [['POINT (177 64)'], ['POINT (-173 64)'], ['POINT (-165 64)'], ['POINT (0 64)']],
    },
  });
});

test.each([
  'ST_Intersection(m.geom, s.geom)',
  'ST_Intersection(s.geom, m.geom)',
  'ST_Difference(s.geom, m.geom)',
])('%s is the same in a join as for one pair', call => {
  const select = `SELECT ST_AsText(${call}) FROM masks m, subjects s`;
  const joined = sql.getColumn(select).slice(WARM_UP_POINTS.length);
  const areEqual = joined.map((wkt, index) => {
    const [single] = sql.getColumn(`${select} WHERE s.fid = ${WARM_UP_POINTS.length + index + 1}`);
    return (
      wkt === single ||
      sql.getValue(`ST_Equals(ST_GeomFromText('${wkt}'), ST_GeomFromText('${single}'))`) === 1
    );
  });
  expect(areEqual).toEqual(SUBJECTS.map(() => true));
});

test('a mask that is indexed at its first use gives the results of a small one', () => {
  const selectResults = (table: string) =>
    [3, 4, 6].flatMap(featureId =>
      sql.getRows(`SELECT ST_Within(s.geom, m.geom), ST_Touches(m.geom, s.geom),
        ST_Area(ST_Difference(s.geom, m.geom)), ST_Area(ST_Intersection(m.geom, s.geom))
        FROM ${table} m, subjects s WHERE s.fid = ${featureId}`),
    );

  expect(selectResults('large_masks')).toEqual(selectResults('masks'));
});

test('a negative buffer shrinks a polygon', () => {
  expect(
    sql.getValue(`ST_Area(ST_Buffer(ST_GeomFromText('${createBox(0, 0, 10, 10)}'), -1))`),
  ).toBe(64);
});

describe('a shape that continues beyond 180°', () => {
  test.each([
    'seas s JOIN ports p ON ST_Contains(s.geom, p.geom)',
    'ports p LEFT JOIN seas s ON ST_Within(p.geom, s.geom) WHERE s.fid',
    'seas s JOIN ports p ON ST_Distance(s.geom, p.geom) = 0',
  ])('holds the points of both sides in %s', join => {
    expect(sql.getColumn(`SELECT p.fid FROM ${join}`)).toEqual([1, 2]);
  });

  test('overlaps a polygon on the other side', () => {
    const expected = `ST_GeomFromText('${createBox(-175, 65, -170, 70)}')`;
    const statement = `SELECT ST_Equals(ST_Intersection(s.geom, c.geom), ${expected}) FROM seas s, coasts c`;
    expect(sql.getColumn(statement)).toEqual([1]);
  });
});
