import type {Geometry} from '../../model/geometry';
import {computeDifference, computeIntersection, getDimension, overlayPrepared} from '../geometry';
import {restoreOrdinates} from '../geometry/ordinates';
import {countVertices} from '../geometry/parts';
import type {Shape} from './Shape';

const OPERATIONS = {intersection: computeIntersection, difference: computeDifference};

export type OverlayName = keyof typeof OPERATIONS;

/** Overlays two shapes of one CRS. Invalid ones are repaired first. */
export function overlayShapes(
  operation: OverlayName,
  first: Shape,
  second: Shape,
): Geometry | null {
  const [firstCount, secondCount] = [first.overlayCount++, second.overlayCount++];
  const isFirstMask =
    operation === 'intersection' &&
    isPolygonal(first.geometry) &&
    firstCount > 0 &&
    (!isPolygonal(second.geometry) ||
      secondCount === 0 ||
      countVertices(first.geometry) > countVertices(second.geometry));
  const isSecondMask = isPolygonal(second.geometry) && secondCount > 0;
  const result = isFirstMask
    ? overlayWithMask(operation, second, first)
    : isSecondMask
    ? overlayWithMask(operation, first, second)
    : undefined;
  if (result === undefined) {
    return OPERATIONS[operation](first.geometry, second.geometry);
  }
  return result === null || result === first.geometry
    ? result
    : restoreOrdinates(result, [first.geometry]);
}

/**
 * Fast path, "recurring mask": in a join one polygon meets many others, so it is repaired and
 * indexed once, as in Analysis. Returns undefined where the result may have a lower dimension
 * than the subject, which `overlayPrepared` leaves out.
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
  return overlayPrepared(operation, subject, mask) ?? (mask.intersects(subject) ? undefined : null);
}

function isPolygonal({type}: Geometry): boolean {
  return type === 'Polygon' || type === 'MultiPolygon';
}
