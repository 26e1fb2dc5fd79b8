import type {ScreenShape} from '../shapes/ScreenShape';
import type {PixelSurface} from './PixelSurface';

/** One parity flag for each pixel in the bounds of a polygon. All are zero between calls. */
let crossings = new Uint8Array(0);

/**
 * Sets the pixels whose centers are inside `shape` (even-odd rule) to `pixel`. This is the edge
 * flag algorithm: it needs no sorting, which suits polygons of a few pixels. `shape` must lie
 * inside the surface.
 */
export function fillPolygon(surface: PixelSurface, shape: ScreenShape, pixel: number): void {
  const {coordinates, bounds} = shape;
  // Adding 0.5 and truncating gives the first pixel whose center is beyond a coordinate.
  const left = (bounds[0] + 0.5) | 0;
  const top = (bounds[1] + 0.5) | 0;
  const stride = ((bounds[2] + 0.5) | 0) - left + 1;
  const rowCount = ((bounds[3] + 0.5) | 0) - top;
  if (stride < 2 || rowCount < 1) {
    return;
  }
  if (crossings.length < stride * rowCount) {
    crossings = new Uint8Array(stride * rowCount * 2);
  }
  const flags = crossings;

  for (let pathIndex = 0, start = 0; pathIndex < shape.pathCount; pathIndex++) {
    const end = shape.pathEnds[pathIndex];
    let fromX = coordinates[end - 2];
    let fromY = coordinates[end - 1];
    let fromRow = (fromY + 0.5) | 0;
    for (let index = start; index < end; index += 2) {
      const toX = coordinates[index];
      const toY = coordinates[index + 1];
      const toRow = (toY + 0.5) | 0;
      if (fromRow !== toRow) {
        const slope = (toX - fromX) / (toY - fromY);
        const endRow = Math.max(fromRow, toRow);
        for (let row = Math.min(fromRow, toRow); row < endRow; row++) {
          const column = ((fromX + (row + 0.5 - fromY) * slope + 0.5) | 0) - left;
          flags[(row - top) * stride + Math.max(0, Math.min(stride - 1, column))] ^= 1;
        }
      }
      fromX = toX;
      fromY = toY;
      fromRow = toRow;
    }
    start = end;
  }

  const {pixels, width} = surface;
  for (let row = 0, flagIndex = 0; row < rowCount; row++) {
    const rowStart = (top + row) * width + left;
    let isInside = 0;
    for (let column = 0; column < stride; column++, flagIndex++) {
      isInside ^= flags[flagIndex];
      flags[flagIndex] = 0;
      // A mask instead of a branch, which would be mispredicted twice in each short row.
      pixels[rowStart + column] ^= (pixels[rowStart + column] ^ pixel) & (0 - isInside);
    }
  }
}
