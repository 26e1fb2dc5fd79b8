import type {Geometry} from '../../model/geometry';
import {computeDifference, computeIntersection, getDimension, overlayPrepared} from '../geometry';
import {restoreOrdinates} from '../geometry/ordinates';
import {isIndexedAtFirstUse, type Shape} from './Shape';

const OPERATIONS = {intersection: computeIntersection, difference: computeDifference};

export type OverlayName = keyof typeof OPERATIONS;

/** Overlays two shapes of one CRS. Invalid ones are repaired first. */
export function overlayShapes(
  operation: OverlayName,
  first: Shape,
  second: Shape,
): Geometry | null {
  const indexesFirst = first.overlayCount++ > 0 || isIndexedAtFirstUse(first, second);
  const indexesSecond = second.overlayCount++ > 0 || isIndexedAtFirstUse(second, first);
  const isFirstMask =
    operation === 'intersection' &&
    isPolygonal(first.geometry) &&
    indexesFirst &&
    (!isPolygonal(second.geometry) || !indexesSecond || first.vertexCount > second.vertexCount);
  const isSecondMask = isPolygonal(second.geometry) && indexesSecond;
  const result = isFirstMask
    ? overlayWithMask(operation, second, first)
    : isSecondMask
    ? overlayWithMask(operation, first, second)
    : undefined;
  if (result === undefined) {
    return OPERATIONS[operation](
      isFirstMask ? omitFarRings(first, second) : first.geometry,
      !isFirstMask && isSecondMask ? omitFarRings(second, first) : second.geometry,
    );
  }
  return result === null || result === first.geometry
    ? result
    : restoreOrdinates(result, [first.geometry]);
}

/**
 * Fast path, "recurring mask": in a join one polygon meets many others, so it is repaired and
 * indexed once, as in Analysis. Returns undefined where a line may meet the mask in
 * points, which `overlayPrepared` leaves out.
 */
function overlayWithMask(
  operation: OverlayName,
  subjectShape: Shape,
  maskShape: Shape,
): Geometry | null | undefined {
  const subject = subjectShape.valid?.geometry;
  const mask = maskShape.valid?.prepared;
  if (!subject || !mask || subject.type === 'GeometryCollection') {
    return undefined;
  }
  if (operation === 'difference') {
    return overlayPrepared(operation, subject, mask);
  }
  if (getDimension(subject) === 1 && mask.findPlacement(subject) === 'touching') {
    return undefined;
  }
  const result = overlayPrepared(operation, subject, mask);
  if (result || !mask.intersects(subject)) {
    return result;
  }
  // Polygons without a common area meet only on the boundary of the mask.
  const segments = subjectShape.bounds && mask.findSegments(subjectShape.bounds);
  return segments && isPolygonal(subject) ? computeIntersection(segments, subject) : undefined;
}

function omitFarRings(mask: Shape, subject: Shape): Geometry {
  return mask.valid?.prepared.omitFarRings(subject.bounds) ?? mask.geometry;
}

function isPolygonal({type}: Geometry): boolean {
  return type === 'Polygon' || type === 'MultiPolygon';
}
