import type {Bounds, Position} from '../../../model/geometry';
import {closeRing} from './rings';

/** Curves become chords of this angle, which deviate from them by 0.015% of the radius. */
const STEP_RADIANS = (2 * Math.PI) / 180;
export const FULL_TURN = 2 * Math.PI;

export interface Ellipse {
  centerX: number;
  centerY: number;
  radiusX: number;
  radiusY: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the counterclockwise turn from `start` to `end`, in (0, 2π]. */
export function getSweep(start: number, end: number): number {
  const sweep = (((end - start) % FULL_TURN) + FULL_TURN) % FULL_TURN;
  return sweep < 1e-12 ? FULL_TURN : sweep;
}

/** Returns the vertices of an arc. Angles are in radians; a negative `sweep` turns clockwise. */
export function traceArc(ellipse: Ellipse, start: number, sweep: number): Position[] {
  const stepCount = Math.max(1, Math.ceil(Math.min(Math.abs(sweep), FULL_TURN) / STEP_RADIANS));
  return Array.from({length: stepCount + 1}, (_, step) => {
    const angle = start + (sweep * step) / stepCount;
    return [
      ellipse.centerX + ellipse.radiusX * Math.cos(angle),
      ellipse.centerY + ellipse.radiusY * Math.sin(angle),
    ];
  });
}

/** Returns a closed ring. */
export function traceEllipse(ellipse: Ellipse): Position[] {
  return closeRing(traceArc(ellipse, 0, FULL_TURN).slice(0, -1));
}

export function getInscribedEllipse([minX, minY, maxX, maxY]: Bounds): Ellipse {
  return {
    centerX: (minX + maxX) / 2,
    centerY: (minY + maxY) / 2,
    radiusX: (maxX - minX) / 2,
    radiusY: (maxY - minY) / 2,
  };
}

/** Returns the vertices of the circular arc through three points, with its exact end points. */
export function traceArcThrough(start: Position, middle: Position, end: Position): Position[] {
  const [middleX, middleY] = [middle[0] - start[0], middle[1] - start[1]];
  const [endX, endY] = [end[0] - start[0], end[1] - start[1]];
  const isCircle = endX === 0 && endY === 0;
  const determinant = 2 * (middleX * endY - middleY * endX);
  const middleSquared = middleX ** 2 + middleY ** 2;
  const endSquared = endX ** 2 + endY ** 2;
  if (!isCircle && Math.abs(determinant) <= 1e-10 * endSquared) {
    return [start, middle, end];
  }
  const offsetX = isCircle
    ? middleX / 2
    : (endY * middleSquared - middleY * endSquared) / determinant;
  const offsetY = isCircle
    ? middleY / 2
    : (middleX * endSquared - endX * middleSquared) / determinant;
  const radius = Math.hypot(offsetX, offsetY);
  const startAngle = Math.atan2(-offsetY, -offsetX);
  const endAngle = Math.atan2(endY - offsetY, endX - offsetX);
  const sweep = determinant < 0 ? -getSweep(endAngle, startAngle) : getSweep(startAngle, endAngle);
  const circle = {
    centerX: start[0] + offsetX,
    centerY: start[1] + offsetY,
    radiusX: radius,
    radiusY: radius,
  };
  const vertices = traceArc(circle, startAngle, sweep);
  const inner = vertices.slice(1, -1).map((vertex, index) => {
    const fraction = (index + 1) / (vertices.length - 1);
    const ordinates = start.slice(2).map((from, axis) => from + (end[axis + 2] - from) * fraction);
    return [...vertex, ...ordinates];
  });
  return [start, ...inner, end];
}
