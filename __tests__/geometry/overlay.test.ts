import {
  computeDifference,
  computeIntersection,
  computeUnion,
  findValidityProblem,
  formatWkt,
} from '../../src/engine/geometry';
import {createRandom} from '../../src/model/createRandom';
import {mapPositions} from '../../src/model/projections/transform';
import {createBox, createStar, measureArea, measureLength, readWkt} from './fixtures';

const FIRST = createBox(0, 0, 2, 2);
const SECOND = createBox(1, 1, 3, 3);

test('the intersection of two squares is their common quarter', () => {
  expect(measureArea(computeIntersection(FIRST, SECOND))).toBe(1);
});

test('the difference of two squares is three quarters', () => {
  expect(measureArea(computeDifference(FIRST, SECOND))).toBe(3);
});

test('the union of two squares counts their common quarter once', () => {
  expect(measureArea(computeUnion([FIRST, SECOND]))).toBe(7);
});

test('the intersection of neighbors is their border', () => {
  expect(measureLength(computeIntersection(FIRST, createBox(2, 1, 4, 4)))).toBe(1);
});

test('the intersection of disjoint polygons is null', () => {
  expect(computeIntersection(FIRST, createBox(5, 5, 6, 6))).toBeNull();
});

test('a polygon clips a line', () => {
  expect(formatWkt(computeIntersection(readWkt('LINESTRING(-1 1, 5 1)'), FIRST))).toBe(
    'LINESTRING (0 1, 2 1)',
  );
});

test('the union of four strips has a hole', () => {
  const strips = [
    createBox(0, 0, 3, 1),
    createBox(0, 2, 3, 3),
    createBox(0, 1, 1, 2),
    createBox(2, 1, 3, 2),
  ];

  expect(computeUnion(strips).coordinates).toHaveLength(2);
});

test('the union of a checkerboard keeps squares that touch at corners valid', () => {
  const squares = [
    createBox(1, 0, 2, 1),
    createBox(0, 1, 1, 2),
    createBox(2, 1, 3, 2),
    createBox(1, 2, 2, 3),
  ];

  expect(findValidityProblem(computeUnion(squares))).toBeNull();
});

test('a union leaves out the points and lines that its polygons cover', () => {
  const covered = [readWkt('POINT(1 1)'), readWkt('LINESTRING(0.5 0.5, 1.5 0.5)')];

  expect(computeUnion([FIRST, ...covered]).type).toBe('Polygon');
});

test('a union joins lines end to end', () => {
  const lines = [readWkt('LINESTRING(0 0, 1 0)'), readWkt('LINESTRING(1 0, 2 1)')];

  expect(formatWkt(computeUnion(lines))).toBe('LINESTRING (0 0, 1 0, 2 1)');
});

test('a union keeps both lobes of a bow tie', () => {
  expect(measureArea(computeUnion([readWkt('POLYGON((0 0, 2 2, 2 0, 0 2, 0 0))')]))).toBe(2);
});

test('an overlay keeps untouched vertices exact', () => {
  const parcel = createBox(413000.1 + 0.2, 6179000 + 1 / 3, 413100, 6179100);

  const rest = computeDifference(parcel, createBox(413050, 6179050, 413200, 6179200));

  expect(rest.coordinates[0]).toContainEqual([413000.1 + 0.2, 6179000 + 1 / 3]);
});

describe.each([1e-10, 1e-9, 1e-7])('polygons whose edges are %p m apart', offset => {
  const random = createRandom(7);
  const createCopy = (polygon: ReturnType<typeof createStar>) =>
    mapPositions(polygon, ([x, y]) => [x + offset * random(), y - offset * random()]);
  const polygons = Array.from({length: 10}, () => createStar(random, 413000, 6179000, 100));

  test('have their whole area in common', () => {
    for (const polygon of polygons) {
      expect(measureArea(computeIntersection(polygon, createCopy(polygon)))).toBeCloseTo(
        measureArea(polygon),
        3,
      );
    }
  });

  test('have a union of the area of one', () => {
    for (const polygon of polygons) {
      const union = computeUnion([polygon, createCopy(polygon), createCopy(polygon)]);

      expect(measureArea(union)).toBeCloseTo(measureArea(polygon), 3);
    }
  });
});
