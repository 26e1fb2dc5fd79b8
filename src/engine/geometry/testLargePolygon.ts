/**
 * Fast path, "large polygon": a parcel that shares an edge with a dissolved layer would be related
 * to all of that layer. Only the rings near the parcel decide the answer.
 */
import {doBoundsContain, type Bounds, type Geometry} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import {getParts} from './parts';
import {testPredicate, type SpatialPredicate} from './predicates';
import type {PreparedGeometry} from './PreparedGeometry';
import {clipWithEdgeGraph, type ClipOperation} from './preparedOverlay';
import {findValidityProblem} from './validity';

/** The rest of the polygon has no bearing on these. */
const LOCAL_PREDICATES: SpatialPredicate[] = ['contains', 'touches', 'crosses'];

/** Equals `testPredicate(predicate, polygon.geometry, other)`, for an `other` that meets it. */
export function testLargePolygon(
  predicate: SpatialPredicate,
  polygon: PreparedGeometry,
  other: Geometry,
): boolean {
  const bounds = getGeometryBounds(other) as Bounds;
  const result =
    !doBoundsContain(bounds, polygon.bounds as Bounds) && polygon.isValid()
      ? testProtrudingPolygon(predicate, polygon, other)
      : null;
  if (result !== null) {
    return result;
  }
  const isLocal = LOCAL_PREDICATES.includes(predicate);
  return testPredicate(predicate, isLocal ? polygon.omitFarRings(bounds) : polygon.geometry, other);
}

/** For a valid `polygon` that reaches beyond `other`. Returns null where jsts must decide. */
function testProtrudingPolygon(
  predicate: SpatialPredicate,
  polygon: PreparedGeometry,
  other: Geometry,
): boolean | null {
  if (predicate === 'within' || predicate === 'equals') {
    return false;
  }
  if ((other.type !== 'Polygon' && other.type !== 'MultiPolygon') || findValidityProblem(other)) {
    return null;
  }
  const isEmpty = (operation: ClipOperation) => {
    const {polygons, wasSnapped} = clipWithEdgeGraph(operation, getParts(other).polygons, polygon);
    return wasSnapped ? null : polygons.length === 0;
  };
  switch (predicate) {
    case 'contains':
      return isEmpty('difference');
    case 'touches':
      return isEmpty('intersection');
    case 'overlaps': {
      const results = [isEmpty('difference'), isEmpty('intersection')];
      return results.includes(null) ? null : !results.includes(true);
    }
    default:
      return null;
  }
}
