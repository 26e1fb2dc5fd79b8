/**
 * The geometry kernel of SQL, Analysis, editing and scripts. Arguments of one call are in one CRS,
 * and null stands for an empty result. Only the functions that take a CRS work in meters.
 */
export {bufferGeometry, getBufferMethod} from './buffer/bufferGeometry';
export {
  computeCentroid,
  computeConvexHull,
  computeEnvelope,
  computePointOnSurface,
  simplifyGeometry,
} from './constructions';
export {expandBoundsByMeters, isWithinDistance, measureGeometryDistance} from './distance';
export {transformWhole} from './longitudes';
export {computeDifference, computeIntersection, computeUnion} from './overlay';
export {collectGeometries, getDimension} from './parts';
export type {PointLocation} from './PointLocator';
export {type SpatialPredicate, testPredicate} from './predicates';
export {PreparedGeometry} from './PreparedGeometry';
export {overlayPrepared} from './preparedOverlay';
export {cutHole, mergeGeometries, splitByLine} from './reshape';
export {UnionBuilder} from './UnionBuilder';
export {
  findValidityProblem,
  makeValid,
  type ValidityProblem,
  type ValidityReason,
} from './validity';
export {formatWkt, parseWkt} from './wkt';
