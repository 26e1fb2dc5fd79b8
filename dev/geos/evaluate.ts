/** Reads pairs of geometries as JSON from standard input and prints the kernel's results for compare.py. */
import {readFileSync} from 'node:fs';
import {
  bufferGeometry,
  computeDifference,
  computeIntersection,
  computeUnion,
  findValidityProblem,
  formatWkt,
  makeValid,
  measureGeometryDistance,
  mergeGeometries,
  overlayPrepared,
  PreparedGeometry,
  type SpatialPredicate,
  testPredicate,
} from '../../src/engine/geometry';
import type {Geometry} from '../../src/model/geometry';
import type {Crs} from '../../src/model/projections/crs';

interface Case {
  first: Geometry;
  second: Geometry;
  /** A polygon that may be invalid. */
  scribble: Geometry;
  bufferDistance: number;
}

const PREDICATES: SpatialPredicate[] = [
  'intersects',
  'contains',
  'within',
  'touches',
  'crosses',
  'overlaps',
  'disjoint',
  'equals',
];
const PLANE: Crs = {
  id: 'plane',
  name: 'Plane',
  epsg: null,
  kind: 'nonEarth',
  proj4: null,
  metersPerUnit: 1,
};

function evaluateCase({first, second, scribble, bufferDistance}: Case) {
  const preparedFirst = new PreparedGeometry(first);
  const preparedSecond = new PreparedGeometry(second);
  const geometries = {
    intersection: computeIntersection(first, second),
    difference: computeDifference(first, second),
    union: computeUnion([first, second]),
    preparedIntersection: overlayPrepared('intersection', first, preparedSecond),
    preparedDifference: overlayPrepared('difference', first, preparedSecond),
    merge: mergeGeometries([first, second]),
    buffer: bufferGeometry(first, PLANE, bufferDistance),
    repair: makeValid(scribble),
  };
  return {
    predicates: Object.fromEntries(
      PREDICATES.map(name => [
        name,
        [testPredicate(name, first, second), preparedFirst.test(name, second)],
      ]),
    ),
    geometries: Object.fromEntries(
      Object.entries(geometries).map(([name, geometry]) => [
        name,
        geometry ? formatWkt(geometry) : 'POINT EMPTY',
      ]),
    ),
    distance: measureGeometryDistance(first, second, PLANE),
    isScribbleValid: findValidityProblem(scribble) === null,
  };
}

const cases: Case[] = JSON.parse(readFileSync(0, 'utf8'));
process.stdout.write(JSON.stringify(cases.map(evaluateCase)));
