import {booleanIntersects} from '@turf/boolean-intersects';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import RelateOp from 'jsts/org/locationtech/jts/operation/relate/RelateOp.js';
import {doBoundsContain, doBoundsIntersect, type Geometry} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import {callJsts, convertToJsts} from './jsts';
import {computeDifference, getValidMembers} from './overlay';
import {buildGeometry, getDimension, getParts, removeRepeatedPositions} from './parts';

/** The OGC predicates. `contains` holds when the first geometry contains the second. */
export type SpatialPredicate =
  | 'intersects'
  | 'contains'
  | 'within'
  | 'touches'
  | 'crosses'
  | 'overlaps'
  | 'disjoint'
  | 'equals';

type RelatePredicate = Exclude<SpatialPredicate, 'intersects' | 'disjoint' | 'within'>;

const JSTS_METHODS = {
  contains: 'contains',
  touches: 'touches',
  crosses: 'crosses',
  overlaps: 'overlaps',
  equals: 'equalsTopo',
} as const;

/** Tests `predicate` in the plane. To test many geometries against one, use `PreparedGeometry`. */
export function testPredicate(
  predicate: SpatialPredicate,
  first: Geometry,
  second: Geometry,
): boolean {
  if (predicate === 'disjoint') {
    return !testPredicate('intersects', first, second);
  }
  if (predicate === 'within') {
    return testPredicate('contains', second, first);
  }
  const firstBounds = getGeometryBounds(first);
  const secondBounds = getGeometryBounds(second);
  if (!firstBounds || !secondBounds || !doBoundsIntersect(firstBounds, secondBounds)) {
    return false;
  }
  if (predicate === 'intersects') {
    return testIntersects(first, second);
  }
  if (predicate === 'contains' && !doBoundsContain(firstBounds, secondBounds)) {
    return false;
  }
  const isFirstPolygonal = first.type === 'Polygon' || first.type === 'MultiPolygon';
  if (predicate === 'contains' && isFirstPolygonal && second.type === 'Point') {
    return booleanPointInPolygon(second, first, {ignoreBoundary: true});
  }
  // Turf's other predicates overlook holes and reject multi-part arguments, so jsts answers them.
  const firstMembers = getValidMembers(first);
  const secondMembers = getValidMembers(second);
  if (firstMembers.length === 1 && secondMembers.length === 1) {
    return callJsts(() =>
      RelateOp[JSTS_METHODS[predicate]](
        convertToJsts(firstMembers[0]),
        convertToJsts(secondMembers[0]),
      ),
    );
  }
  const interiorDimension = Math.max(
    -1,
    ...firstMembers.flatMap(member => secondMembers.map(other => relateInteriors(member, other))),
  );
  return testMixedDimensions(predicate, first, second, interiorDimension);
}

function testIntersects(first: Geometry, second: Geometry): boolean {
  return booleanIntersects(removeRepeatedVertices(first), removeRepeatedVertices(second));
}

/** Turf takes a segment of zero length to contain every point with the same Y. */
function removeRepeatedVertices(geometry: Geometry): Geometry {
  const {points, lines, polygons} = getParts(geometry);
  const paths = lines.map(removeRepeatedPositions);
  return (
    buildGeometry({
      points: points.concat(paths.filter(path => path.length === 1).flat()),
      lines: paths.filter(path => path.length > 1),
      polygons,
    }) ?? geometry
  );
}

/** Returns the dimension of the intersection of two interiors, or -1 when they do not meet. */
function relateInteriors(first: Geometry, second: Geometry): number {
  return callJsts(() => RelateOp.relate(convertToJsts(first), convertToJsts(second)).get(0, 0));
}

/** Applies the definitions of the predicates to collections, which jsts does not relate. */
function testMixedDimensions(
  predicate: RelatePredicate,
  first: Geometry,
  second: Geometry,
  interiorDimension: number,
): boolean {
  if (interiorDimension < 0) {
    return predicate === 'touches' && testIntersects(first, second);
  }
  const isFirstCovered = computeDifference(first, second) === null;
  const isSecondCovered = computeDifference(second, first) === null;
  const firstDimension = getDimension(first);
  const secondDimension = getDimension(second);
  switch (predicate) {
    case 'touches':
      return false;
    case 'contains':
      return isSecondCovered;
    case 'equals':
      return isFirstCovered && isSecondCovered;
    case 'overlaps':
      return (
        interiorDimension === Math.max(firstDimension, secondDimension) &&
        !isFirstCovered &&
        !isSecondCovered
      );
    case 'crosses':
      if (firstDimension === secondDimension) {
        return firstDimension === 1 && interiorDimension === 0;
      }
      return firstDimension < secondDimension ? !isFirstCovered : !isSecondCovered;
  }
}
