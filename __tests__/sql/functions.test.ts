import {SQL_FUNCTIONS} from '../../src/model/sql/functions';
import {createBox, openSqlFixture} from './sqlFixture';

const fromText = (wkt: string, epsg = 0) => `ST_GeomFromText('${wkt}', ${epsg})`;
const SQUARE = fromText(createBox(0, 0, 10, 10));
const SHIFTED_SQUARE = fromText(createBox(5, 0, 15, 10));
const LINE = fromText('LINESTRING (-5 5, 25 5)');
const BOW_TIE = fromText('POLYGON ((0 0, 10 10, 10 0, 0 10, 0 0))');
const DEGREE_BOX = fromText(createBox(37, 55, 37.01, 55.01), 4326);
const UTM_KILOMETER = fromText(createBox(500000, 6000000, 501000, 6001000), 32637);

let sql;

beforeAll(async () => {
  sql = await openSqlFixture({});
});

test.each([
  ['an area is a real number', `ST_Area(${SQUARE}) / 1000`, 0.1],
  ['ST_Length', `ST_Length(${LINE})`, 30],
  ['ST_Perimeter', `ST_Perimeter(${SQUARE})`, 40],
  ['ST_Distance', 'ST_Distance(MakePoint(0, 0), MakePoint(3, 4))', 5],
  ['ST_X', 'ST_X(MakePoint(3, 4))', 3],
  ['ST_Y', 'ST_Y(MakePoint(3, 4))', 4],
  ['ST_Centroid', `ST_AsText(ST_Centroid(${SQUARE}))`, 'POINT (5 5)'],
  ['ST_PointOnSurface', `ST_Within(ST_PointOnSurface(${SQUARE}), ${SQUARE})`, 1],
  ['ST_Envelope', `ST_Area(ST_Envelope(${fromText('LINESTRING (0 0, 2 3)')}))`, 6],
  ['ST_ConvexHull', `ST_Area(ST_ConvexHull(${BOW_TIE}))`, 100],
  [
    'ST_Simplify',
    `ST_Simplify(${fromText('LINESTRING (0 0, 5 0.1, 10 0)')}, 1)`,
    'LINESTRING (0 0, 10 0)',
  ],
  ['ST_Intersection', `ST_Area(ST_Intersection(${SQUARE}, ${SHIFTED_SQUARE}))`, 50],
  ['an empty result is NULL', `ST_Difference(${SQUARE}, ${SQUARE})`, null],
  ['ST_Difference', `ST_Length(ST_Difference(${LINE}, ${SQUARE}))`, 20],
  ['ST_Union', `ST_Area(ST_Union(${SQUARE}, ${SHIFTED_SQUARE}))`, 150],
  [
    'ST_Union of rows',
    `ST_Area(ST_Union(column1)) FROM (VALUES (${SQUARE}), (NULL), (${SHIFTED_SQUARE}))`,
    150,
  ],
  ['ST_Intersects', `ST_Intersects(${SQUARE}, MakePoint(10, 5))`, 1],
  ['ST_Contains', `ST_Contains(${SQUARE}, MakePoint(10, 5))`, 0],
  ['ST_Touches', `ST_Touches(${SQUARE}, MakePoint(10, 5))`, 1],
  ['ST_Crosses', `ST_Crosses(${LINE}, ${SQUARE})`, 1],
  ['ST_Overlaps', `ST_Overlaps(${SQUARE}, ${SHIFTED_SQUARE})`, 1],
  ['ST_Disjoint', `ST_Disjoint(${SQUARE}, MakePoint(11, 5))`, 1],
  ['ST_Equals', `ST_Equals(${SQUARE}, ST_ConvexHull(${BOW_TIE}))`, 1],
  ['ST_DWithin', `ST_DWithin(${SQUARE}, MakePoint(13, 5), 3)`, 1],
  ['ST_IsValid', `ST_IsValid(${BOW_TIE})`, 0],
  ['ST_MakeValid', `ST_Area(ST_MakeValid(${BOW_TIE}))`, 50],
  [
    'ST_AsGeoJSON',
    `ST_AsGeoJSON(${fromText('POINT M (1 2 3)')})`,
    '{"type":"Point","coordinates":[1,2]}',
  ],
  ['ST_SRID', `ST_SRID(${DEGREE_BOX})`, 4326],
  ['ST_GeometryType', `ST_GeometryType(${LINE})`, 'LINESTRING'],
  ['NULL gives NULL', 'ST_Area(NULL)', null],
  ['Area', `Area(${UTM_KILOMETER}, "hectare")`, 100],
  [
    'CartesianArea',
    `CartesianArea(${fromText(createBox(0, 8e6, 1000, 8.001e6), 3857)}, "sq km")`,
    1,
  ],
  ['Perimeter', `Perimeter(${UTM_KILOMETER}, "km")`, 4],
  ['ObjectLen', `ObjectLen(${LINE}, "m")`, 30],
  ['CentroidX', `CentroidX(${UTM_KILOMETER})`, 500500],
  ['CentroidY', `CentroidY(${UTM_KILOMETER})`, 6000500],
])('%s', (_title, expression, expected) => {
  expect(sql.getValue(expression)).toBe(expected);
});

test('a distance in degrees is measured on the ellipsoid', () => {
  expect(sql.getValue('ST_Distance(MakePoint(37, 55, 4326), MakePoint(38, 55, 4326))')).toBeCloseTo(
    63_993.58,
    1,
  );
});

test('an area in degrees is measured on the ellipsoid', () => {
  expect(Math.round(sql.getValue(`ST_Area(${DEGREE_BOX})`))).toBe(712_317);
});

test('the result says how it was measured', () => {
  expect(sql.select(`SELECT ST_Area(${DEGREE_BOX})`).measureMethods).toEqual(['ellipsoid']);
});

test('a buffer of a point in degrees has a radius in metres', () => {
  expect(sql.getValue('ST_Area(ST_Buffer(MakePoint(37, 55, 4326), 100))') / 31_400).toBeCloseTo(
    1,
    2,
  );
});

test('ST_Transform applies the datum shift', () => {
  expect(sql.getValue('ST_X(ST_Transform(MakePoint(37.6175, 55.752, 4326), 28407))')).toBeCloseTo(
    7_413_309.67,
    1,
  );
});

test('geometries of two projections are compared in one', () => {
  // The central meridian of zone 37, at easting 500,000, is 39 degrees east.
  expect(sql.getValue(`ST_Contains(${UTM_KILOMETER}, MakePoint(39.005, 54.152, 4326))`)).toBe(1);
});

test('an overlay of two projections is in that of its first argument', () => {
  const cover = fromText(createBox(38, 54, 40, 55), 4326);
  expect(sql.getValue(`ST_SRID(ST_Intersection(${UTM_KILOMETER}, ${cover}))`)).toBe(32637);
});

test.each(Object.values(SQL_FUNCTIONS).flatMap(Object.entries))(
  '%s takes the listed arguments',
  (name, parameters) => {
    const values = parameters.split(',').map(() => 'NULL');
    expect(() => sql.run(`SELECT ${name}(${values.join()})`)).not.toThrow();
  },
);
