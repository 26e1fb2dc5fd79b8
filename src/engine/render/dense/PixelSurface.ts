/**
 * A pixel holds two paints and the coverage of the upper one: `area << 16 | ink << 8 | coverage`.
 * An antialiased edge is therefore one of few blends, which a palette holds without a search.
 */
export const AREA_SHIFT = 16;
export const INK_SHIFT = 8;
export const FULL_COVERAGE = 255;
export const AREA_MASK = 0xff0000;
const INK_MASK = 0xff00;
const MAX_PAINT_COUNT = 256;
/** An ink that covers this much of a pixel becomes its area when another ink is drawn over it. */
const DOMINANT_COVERAGE = 160;

/** Channels from 0 to 255, not premultiplied. */
export type Rgba = [red: number, green: number, blue: number, alpha: number];

/** Surfaces up to a phone screen's size share one buffer: new memory is slow to touch. */
const MAX_SHARED_PIXEL_COUNT = 8_000_000;
let sharedPixels = new Int32Array(0);

function getClearPixels(count: number): Int32Array {
  if (count <= sharedPixels.length) {
    return sharedPixels.subarray(0, count).fill(0);
  }
  const pixels = new Int32Array(count);
  sharedPixels = count <= MAX_SHARED_PIXEL_COUNT ? pixels : sharedPixels;
  return pixels;
}

/** It is valid until the next one is created. */
export class PixelSurface {
  readonly pixels: Int32Array;
  readonly paints: Rgba[] = [[0, 0, 0, 0]];
  private readonly paintsByKey = new Map<string, number>();

  constructor(readonly width: number, readonly height: number) {
    this.pixels = getClearPixels(width * height);
  }

  /** Returns the index of a paint. Past `MAX_PAINT_COUNT` paints, that of the nearest one. */
  getPaint(color: string, opacity = 1): number {
    const key = `${color} ${opacity}`;
    let paint = this.paintsByKey.get(key);
    if (paint === undefined) {
      const rgb = parseInt(color.slice(1), 16);
      const rgba: Rgba = [rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff, Math.round(opacity * 255)];
      const isFull = this.paints.length === MAX_PAINT_COUNT;
      paint = isFull ? this.findNearestPaint(rgba) : this.paints.push(rgba) - 1;
      this.paintsByKey.set(key, paint);
    }
    return paint;
  }

  private findNearestPaint(rgba: Rgba): number {
    const distances = this.paints.map(paint =>
      paint.reduce((sum, value, channel) => sum + (value - rgba[channel]) ** 2, 0),
    );
    return distances.indexOf(Math.min(...distances));
  }
}

/** Draws over one pixel. `inkBits` is the paint index shifted by `INK_SHIFT`. */
export function blendInk(
  pixels: Int32Array,
  index: number,
  inkBits: number,
  coverage: number,
): void {
  const pixel = pixels[index];
  const previousCoverage = pixel & FULL_COVERAGE;
  // The pixel has this ink or none. As one test it is nearly always true, and so predicted.
  if (Math.imul((pixel ^ inkBits) & INK_MASK, previousCoverage) === 0) {
    const addedCoverage = (coverage * (256 - previousCoverage)) >> 8;
    pixels[index] = (pixel & AREA_MASK) | inkBits | (previousCoverage + addedCoverage);
  } else if (previousCoverage >= DOMINANT_COVERAGE) {
    pixels[index] = ((pixel & INK_MASK) << (AREA_SHIFT - INK_SHIFT)) | inkBits | coverage;
  } else if (coverage >= previousCoverage) {
    pixels[index] = (pixel & AREA_MASK) | inkBits | coverage;
  }
}
