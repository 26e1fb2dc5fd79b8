import {
  bufferGeometry,
  expandBoundsByMeters,
  findValidityProblem,
  measureGeometryDistance,
  testPredicate,
} from '../../src/engine/geometry';
import {getGeometryBounds} from '../../src/model/geometryParts';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';
import {createBox, createPoint, measureArea, PLANE, readWkt, UTM_37N} from './fixtures';

/** The area of a regular 64-gon with a circumradius of 1. */
const UNIT_BUFFER_AREA = 32 * Math.sin(Math.PI / 32);

describe('a 100 m buffer of a point has the area of a 64-gon', () => {
  test.each([
    ['in UTM', UTM_37N, createPoint(413000, 6179000)],
    ['in degrees', WGS84, createPoint(37.6, 55.75)],
    [
      'in Web Mercator, which is 1.8 times too large there',
      WEB_MERCATOR,
      createPoint(4185000, 7509000),
    ],
    ['in feet', {...PLANE, id: 'feet', metersPerUnit: 0.3048}, createPoint(0, 0)],
  ])('%s', (_, crs, point) => {
    expect(measureArea(bufferGeometry(point, crs, 100), crs)).toBeCloseTo(
      UNIT_BUFFER_AREA * 100 ** 2,
      1,
    );
  });
});

test('segments count per quarter circle', () => {
  expect(bufferGeometry(createPoint(0, 0), PLANE, 1, 4).coordinates[0]).toHaveLength(17);
});

test('a negative distance shrinks a polygon', () => {
  expect(measureArea(bufferGeometry(createBox(0, 0, 10, 10), PLANE, -1))).toBe(64);
});

test('a 10 km buffer at 179.99 E, 65 N is a small shape', () => {
  const [minX, , maxX] = getGeometryBounds(bufferGeometry(createPoint(179.99, 65), WGS84, 10_000));

  // A degree of longitude is 47.176 km at 65 N.
  expect(maxX - minX).toBeCloseTo(20 / 47.176, 3);
});

test('a buffer at the edge of Web Mercator has a part on each side of the map', () => {
  expect(bufferGeometry(createPoint(20037000, 9e6), WEB_MERCATOR, 10_000).coordinates).toHaveLength(
    2,
  );
});

test('a buffer around the pole covers the far side', () => {
  const buffer = bufferGeometry(createPoint(30, 89), WGS84, 500_000);

  expect(testPredicate('contains', buffer, createPoint(-150, 88))).toBe(true);
});

test('the buffer of a line across the antimeridian goes the short way', () => {
  const [minX, , maxX] = getGeometryBounds(
    bufferGeometry(readWkt('LINESTRING(179.9 65, -179.9 65)'), WGS84, 100),
  );

  expect(maxX - minX).toBeCloseTo(0.2, 1);
});

describe('the buffer of a line along 40° of the equator', () => {
  const buffer = bufferGeometry(readWkt('LINESTRING(0 0, 40 0)'), WGS84, 110_574);

  test('is valid', () => {
    expect(findValidityProblem(buffer)).toBeNull();
  });

  test('is one degree of latitude wide on each side', () => {
    expect(getGeometryBounds(buffer)[3]).toBeCloseTo(1, 2);
  });
});

test.each([
  [1_000_001, 16, 'invalidAnalysisDistance'],
  [NaN, 16, 'invalidAnalysisDistance'],
  [100, 3, 'invalidBufferSegments'],
  [100, 65, 'invalidBufferSegments'],
])('a buffer of %p m with %p segments is refused', (meters, segments, code) => {
  expect(() => bufferGeometry(createPoint(0, 0), PLANE, meters, segments)).toThrow(
    expect.objectContaining({code}),
  );
});

test('the distance from (37, 55) to a line that starts at (38, 55) is 63,993.58 m', () => {
  expect(
    measureGeometryDistance(createPoint(37, 55), readWkt('LINESTRING(38 55, 39 55)'), WGS84),
  ).toBeCloseTo(63_993.58, 2);
});

test('the distance across the antimeridian goes the short way', () => {
  const [west, east] = [
    readWkt('LINESTRING(178 55, 179.5 55)'),
    readWkt('LINESTRING(-179.5 55, -178 55)'),
  ];

  expect(measureGeometryDistance(west, east, WGS84)).toBeCloseTo(63_993.58, 1);
});

test('the distance to a point inside a polygon is zero', () => {
  expect(measureGeometryDistance(createBox(37, 55, 38, 56), createPoint(37.5, 55.5), WGS84)).toBe(
    0,
  );
});

test('expanded bounds allow for the short degrees of longitude at 55 N', () => {
  expect(expandBoundsByMeters([37, 55, 37, 55], WGS84, 63_994)[2]).toBeGreaterThan(38);
});
