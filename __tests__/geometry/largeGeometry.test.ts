/** The fast paths of a large `PreparedGeometry`, each against the general method. */
import {
  computeIntersection,
  computeUnion,
  isWithinDistance,
  PreparedGeometry,
  testPredicate,
} from '../../src/engine/geometry';
import {collectGeometries, getParts, getPaths} from '../../src/engine/geometry/parts';
import {MIN_LARGE_VERTEX_COUNT} from '../../src/engine/geometry/PreparedGeometry';
import type {Geometry} from '../../src/model/geometry';
import {getGeometryBounds} from '../../src/model/geometryParts';
import {WGS84} from '../../src/model/projections/crs';
import {createBox, createPoint, readWkt, UTM_37N} from './fixtures';

const FRAME =
  'POLYGON ((0 0, 9 0, 9 9, 0 9, 0 0), (1 1, 2 1, 2 2, 1 2, 1 1), (6 6, 8 6, 8 8, 6 8, 6 6))';
const FAR_RING = Array.from({length: MIN_LARGE_VERTEX_COUNT}, (_, x) => [100 + x, x * x]);
const PARTS: Geometry[] = [
  readWkt(FRAME),
  createBox(6.5, 6.5, 7, 7),
  createBox(12, 0, 13, 1),
  {type: 'Polygon', coordinates: [[...FAR_RING, FAR_RING[0]]]},
];
const VALID = computeUnion(PARTS) as Geometry;
const SELF_OVERLAPPING = collectGeometries([...PARTS, createBox(8, 0, 11, 1)]) as Geometry;

const OTHERS = [
  createBox(0, 0, 1, 1),
  createBox(1, 1, 2, 2),
  createBox(6, 6, 8, 8),
  createBox(8, 0, 10, 1),
  createBox(9, 0, 12, 1),
  createBox(12, 0, 13, 1),
  createBox(0, 1e-15, 1, 1 + 1e-15),
  ...[
    'POLYGON ((0 3, 2 5, 2 3, 0 5, 0 3))',
    'LINESTRING (0 0, 1 1)',
    'LINESTRING (0 0, 3 3)',
    'LINESTRING (9 0, 12 0)',
    'MULTIPOINT (0 0, 3 3)',
    'POINT (6 7)',
  ].map(readWkt),
];

describe.each([
  ['valid', VALID],
  ['invalid', SELF_OVERLAPPING],
])('a large %s polygon', (_, polygon) => {
  test.each(['contains', 'within', 'touches', 'crosses', 'overlaps', 'equals'] as const)(
    'answers %s as the whole polygon does',
    predicate => {
      const prepared = new PreparedGeometry(polygon);

      expect(OTHERS.map(other => prepared.test(predicate, other))).toEqual(
        OTHERS.map(other => testPredicate(predicate, polygon, other)),
      );
    },
  );
});

test('a large polygon equals itself', () => {
  expect(new PreparedGeometry(VALID).test('equals', VALID)).toBe(true);
});

test('a large polygon keeps the shell and the near hole of a box', () => {
  const nearPolygon = new PreparedGeometry(VALID).omitFarRings([1, 1, 3, 3]);

  expect(getPaths(getParts(nearPolygon))).toHaveLength(2);
});

test('omitting far rings leaves an intersection as it is', () => {
  const prepared = new PreparedGeometry(VALID);

  expect(
    OTHERS.map(other =>
      computeIntersection(other, prepared.omitFarRings(getGeometryBounds(other))),
    ),
  ).toEqual(OTHERS.map(other => computeIntersection(other, VALID)));
});

test('a large line intersects what the whole line does', () => {
  const lines: Geometry = {type: 'MultiLineString', coordinates: getPaths(getParts(VALID))};
  const others = [...OTHERS, createBox(3, 3, 4, 4), createBox(-1, -1, 10, 10)];
  const prepared = new PreparedGeometry(lines);

  expect(others.map(other => prepared.intersects(other))).toEqual(
    others.map(other => testPredicate('intersects', lines, other)),
  );
});

test('a line beyond 180° is within the distance of a point that is stored a full turn away', () => {
  const line = readWkt('LINESTRING (175 50, 185 50, 185 55)');

  // A tenth of a degree of longitude is under 7 km there.
  expect(new PreparedGeometry(line).isWithinDistance(createPoint(-174.9, 52), WGS84, 7000)).toBe(
    true,
  );
});

test('the near part of a line that leaves its zone is measured as the whole line is', () => {
  const line = readWkt(
    'LINESTRING (499000 6000000, 501000 6000000, 501000 5000000, 1800000 5000000)',
  );
  // 999.9 m in the plane, and 1000.3 m on the ellipsoid.
  const point = createPoint(499500, 6000999.9);

  expect(new PreparedGeometry(line).isWithinDistance(point, UTM_37N, 1000)).toBe(
    isWithinDistance(line, point, UTM_37N, 1000),
  );
});

test('a point where two parts of a multipolygon overlap is inside it', () => {
  expect(new PreparedGeometry(SELF_OVERLAPPING).locatePoint(8.5, 0.5)).toBe('interior');
});
