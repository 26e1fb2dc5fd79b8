import type {ScreenShape} from '../shapes/ScreenShape';
import {blendInk, FULL_COVERAGE} from './PixelSurface';
import type {PixelSurface} from './PixelSurface';

/**
 * Draws the paths of `shape` as antialiased lines without caps or joins. The lines, with their
 * width, must lie inside the surface.
 */
export function strokePaths(
  surface: PixelSurface,
  shape: ScreenShape,
  isClosed: boolean,
  lineWidth: number,
  inkBits: number,
): void {
  const {coordinates} = shape;
  const {pixels, width} = surface;
  for (let pathIndex = 0, start = 0; pathIndex < shape.pathCount; pathIndex++) {
    const end = shape.pathEnds[pathIndex];
    let fromX = coordinates[isClosed ? end - 2 : start];
    let fromY = coordinates[isClosed ? end - 1 : start + 1];
    for (let index = isClosed ? start : start + 2; index < end; index += 2) {
      const toX = coordinates[index];
      const toY = coordinates[index + 1];
      // The segment is walked along its major axis U, one pixel at a time.
      const isFlat = Math.abs(toX - fromX) >= Math.abs(toY - fromY);
      const fromU = isFlat ? fromX : fromY;
      const toU = isFlat ? toX : toY;
      const firstStep = (Math.min(fromU, toU) + 0.5) | 0;
      const endStep = (Math.max(fromU, toU) + 0.5) | 0;
      if (firstStep < endStep) {
        const fromV = isFlat ? fromY : fromX;
        const slope = ((isFlat ? toY : toX) - fromV) / (toU - fromU);
        const strideU = isFlat ? 1 : width;
        const strideV = isFlat ? width : 1;
        const thickness = lineWidth * Math.sqrt(1 + slope * slope);
        let nearEdge = fromV + (firstStep + 0.5 - fromU) * slope - thickness / 2;
        for (let step = firstStep; step < endStep; step++, nearEdge += slope) {
          const farEdge = nearEdge + thickness;
          for (let v = nearEdge | 0; v < farEdge; v++) {
            const overlap = Math.min(v + 1, farEdge) - Math.max(v, nearEdge);
            blendInk(pixels, step * strideU + v * strideV, inkBits, (overlap * FULL_COVERAGE) | 0);
          }
        }
      }
      fromX = toX;
      fromY = toY;
    }
    start = end;
  }
}
