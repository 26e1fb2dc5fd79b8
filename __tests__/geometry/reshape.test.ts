import {
  computeCentroid,
  computeConvexHull,
  computeEnvelope,
  computePointOnSurface,
  cutHole,
  formatWkt,
  mergeGeometries,
  simplifyGeometry,
  splitByLine,
  testPredicate,
} from '../../src/engine/geometry';
import {createBox, measureArea, readWkt} from './fixtures';

const SQUARE = createBox(0, 0, 10, 10);
const CUTTER = readWkt('LINESTRING(4 -1, 4 11)');
const L_SHAPE = readWkt('POLYGON((0 0, 10 0, 10 1, 1 1, 1 10, 0 10, 0 0))');

test('a line splits a polygon in two', () => {
  expect(
    splitByLine(SQUARE, CUTTER)
      .map(piece => measureArea(piece))
      .sort(),
  ).toEqual([40, 60]);
});

test('a line that ends inside a polygon does not split it', () => {
  expect(splitByLine(SQUARE, readWkt('LINESTRING(4 -1, 4 5)'))).toEqual([SQUARE]);
});

test('splitting does not fill a hole', () => {
  const pieces = splitByLine(cutHole(SQUARE, createBox(3, 3, 5, 5)), CUTTER);

  expect(pieces.map(piece => measureArea(piece)).sort()).toEqual([38, 58]);
});

test('splitting a line interpolates Z at the cut', () => {
  expect(splitByLine(readWkt('LINESTRING Z(0 0 100, 10 0 200)'), CUTTER).map(formatWkt)).toEqual([
    'LINESTRING Z (0 0 100, 4 0 140)',
    'LINESTRING Z (4 0 140, 10 0 200)',
  ]);
});

test('cutting a hole keeps a vertex in the middle of a straight edge', () => {
  const parcel = readWkt('POLYGON((0 0, 5 0, 10 0, 10 10, 0 10, 0 0))');

  expect(cutHole(parcel, createBox(2, 2, 3, 3)).coordinates[0]).toContainEqual([5, 0]);
});

test('merging neighbors gives one polygon', () => {
  expect(mergeGeometries([SQUARE, createBox(10, 2, 12, 4)]).type).toBe('Polygon');
});

test('the centroid of a triangle is the mean of its corners', () => {
  expect(computeCentroid(readWkt('POLYGON((0 0, 6 0, 0 3, 0 0))')).coordinates).toEqual([2, 1]);
});

test('the point on the surface of an L shape lies inside it', () => {
  expect(testPredicate('contains', L_SHAPE, computePointOnSurface(L_SHAPE))).toBe(true);
});

test('the envelope of an L shape is its square', () => {
  expect(computeEnvelope(L_SHAPE)).toEqual(SQUARE);
});

test('the convex hull of an L shape lacks one corner of its square', () => {
  expect(measureArea(computeConvexHull(L_SHAPE))).toBe(100 - (9 * 9) / 2);
});

test('simplifying drops the vertices within the tolerance', () => {
  expect(formatWkt(simplifyGeometry(readWkt('LINESTRING(0 0, 5 0.5, 10 0, 15 9)'), 1))).toBe(
    'LINESTRING (0 0, 10 0, 15 9)',
  );
});
