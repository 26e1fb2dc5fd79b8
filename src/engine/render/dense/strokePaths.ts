import type {ScreenShape} from '../shapes/ScreenShape';
import {AREA_MASK, blendInk, FULL_COVERAGE} from './PixelSurface';
import type {PixelSurface} from './PixelSurface';

const SUBPIXEL_BITS = 8;
const SUBPIXEL_COUNT = 1 << SUBPIXEL_BITS;
const HAIRLINE_TOLERANCE_PIXELS = 0.3;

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
  // The width of a hairline is measured along the minor axis, as in Wu's algorithm.
  const isHairline = isClosed && Math.abs(lineWidth - 1) < HAIRLINE_TOLERANCE_PIXELS;
  for (let pathIndex = 0, start = 0; pathIndex < shape.pathCount; pathIndex++) {
    const end = shape.pathEnds[pathIndex];
    for (let to = start, from = isClosed ? end - 2 : start; to < end; from = to, to += 2) {
      // A segment is walked along its major axis U. Indexing by axis avoids unpredictable branches.
      const major = Number(
        Math.abs(coordinates[to + 1] - coordinates[from + 1]) >
          Math.abs(coordinates[to] - coordinates[from]),
      );
      const fromU = coordinates[from + major];
      const toU = coordinates[to + major];
      const fromV = coordinates[from + 1 - major];
      const slope = (coordinates[to + 1 - major] - fromV) / (toU - fromU || 1);
      const fromStep = (fromU + 0.5) | 0;
      const toStep = (toU + 0.5) | 0;
      const firstStep = getMinimum(fromStep, toStep);
      const stepCount = fromStep + toStep - 2 * firstStep;
      const strideU = 1 + major * (width - 1);
      const strideV = width + 1 - strideU;
      const thickness = isHairline ? 1 : lineWidth * Math.sqrt(1 + slope * slope);
      let nearEdge = fromV + (firstStep + 0.5 - fromU) * slope - thickness / 2;
      for (let step = firstStep; step < firstStep + stepCount; step++, nearEdge += slope) {
        const near = (nearEdge * SUBPIXEL_COUNT) | 0;
        const index = step * strideU + (near >> SUBPIXEL_BITS) * strideV;
        if (isHairline) {
          raiseCoverage(pixels, index, inkBits, ~near & FULL_COVERAGE);
          raiseCoverage(pixels, index + strideV, inkBits, near & FULL_COVERAGE);
        } else {
          drawCrossSection(
            pixels,
            index,
            strideV,
            inkBits,
            near & FULL_COVERAGE,
            (thickness * SUBPIXEL_COUNT) | 0,
          );
        }
      }
    }
    start = end;
  }
}

/** Covers `length` subpixels, starting `offset` subpixels into the pixel at `firstIndex`. */
function drawCrossSection(
  pixels: Int32Array,
  firstIndex: number,
  stride: number,
  inkBits: number,
  offset: number,
  length: number,
): void {
  let coverage = getMinimum(length, FULL_COVERAGE - offset);
  for (let index = firstIndex, remaining = length; remaining > 0; index += stride) {
    blendInk(pixels, index, inkBits, coverage);
    remaining -= coverage + 1;
    coverage = getMinimum(remaining, FULL_COVERAGE);
  }
}

/** Keeps the greater coverage, so an edge that two polygons share is no darker than any other. */
function raiseCoverage(pixels: Int32Array, index: number, inkBits: number, coverage: number): void {
  const pixel = pixels[index];
  const previous = pixel & FULL_COVERAGE;
  pixels[index] =
    (pixel & AREA_MASK) | inkBits | (previous + coverage - getMinimum(previous, coverage));
}

/** `Math.min` of two integers without a branch. */
function getMinimum(first: number, second: number): number {
  const difference = first - second;
  return second + (difference & (difference >> 31));
}
