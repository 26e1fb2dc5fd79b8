import {AREA_SHIFT, FULL_COVERAGE, INK_SHIFT} from './PixelSurface';
import type {PixelSurface, Rgba} from './PixelSurface';

const MAX_PALETTE_SIZE = 256;
/** Bits of coverage to keep, best first. With one bit, every pixel is one of the paints. */
const COVERAGE_BIT_COUNTS = [3, 2, 1];

export interface PixelWindow {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PaletteImage {
  width: number;
  height: number;
  palette: Rgba[];
  /** One palette index for each pixel, row by row. */
  indexes: Uint8Array;
}

/** Converts `window` of `surface`, with as many levels of antialiasing as a palette can hold. */
export function toPaletteImage(surface: PixelSurface, window: PixelWindow): PaletteImage {
  for (const coverageBitCount of COVERAGE_BIT_COUNTS) {
    const image = quantizeColors(surface, window, coverageBitCount);
    if (image) {
      return image;
    }
  }
  throw new Error(`Surface has more paints than a palette: paintCount=${surface.paints.length}`);
}

function quantizeColors(
  surface: PixelSurface,
  {left, top, width, height}: PixelWindow,
  coverageBitCount: number,
): PaletteImage | null {
  const {pixels, paints} = surface;
  const droppedBitCount = INK_SHIFT - coverageBitCount;
  const maxLevel = FULL_COVERAGE >> droppedBitCount;
  const palette: Rgba[] = [];
  const indexesByColor = new Map<string, number>();
  const indexesByKey = new Int16Array((paints.length << AREA_SHIFT) >> droppedBitCount).fill(-1);

  function addToPalette(pixel: number): void {
    const coverage = ((pixel & FULL_COVERAGE) >> droppedBitCount) / maxLevel;
    const color = blendColors(
      paints[pixel >> AREA_SHIFT],
      paints[(pixel >> INK_SHIFT) & 0xff],
      coverage,
    );
    const index = indexesByColor.get(String(color)) ?? palette.push(color) - 1;
    indexesByColor.set(String(color), index);
    indexesByKey[pixel >> droppedBitCount] = index;
  }

  const indexes = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const rowPixels = pixels.subarray((top + row) * surface.width + left);
    const rowIndexes = indexes.subarray(row * width, (row + 1) * width);
    let column = lookUpRow(rowPixels, rowIndexes, 0, indexesByKey, droppedBitCount);
    while (column < width) {
      addToPalette(rowPixels[column]);
      column = lookUpRow(rowPixels, rowIndexes, column, indexesByKey, droppedBitCount);
    }
    if (palette.length > MAX_PALETTE_SIZE) {
      return null;
    }
  }
  return {width, height, palette, indexes};
}

/** Fills `indexes` from `firstColumn` on. Returns the column of the first color not yet known. */
function lookUpRow(
  pixels: Int32Array,
  indexes: Uint8Array,
  firstColumn: number,
  indexesByKey: Int16Array,
  droppedBitCount: number,
): number {
  const width = indexes.length;
  for (let column = firstColumn; column < width; column++) {
    const index = indexesByKey[pixels[column] >> droppedBitCount];
    if (index < 0) {
      return column;
    }
    indexes[column] = index;
  }
  return width;
}

/** Returns the mean color of a pixel of which `ink` takes the fraction `coverage`. */
function blendColors(area: Rgba, ink: Rgba, coverage: number): Rgba {
  const inkWeight = ink[3] * coverage;
  const areaWeight = area[3] * (1 - coverage);
  const alpha = inkWeight + areaWeight;
  const mixChannel = (channel: number) =>
    alpha > 0 ? Math.round((ink[channel] * inkWeight + area[channel] * areaWeight) / alpha) : 0;
  return [mixChannel(0), mixChannel(1), mixChannel(2), Math.round(alpha)];
}
