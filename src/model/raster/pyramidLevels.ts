import {MIN_PYRAMID_LEVEL_PIXELS} from '../limits';
import type {RasterSize} from './geoTransform';

/** Only a sparse tile set is larger, and it has its own zoom levels. */
const MAX_SCANNED_PIXEL_COUNT = 2 ** 32;

/** Halves the raster until its longer side is at most `MIN_PYRAMID_LEVEL_PIXELS`. */
export function listPyramidLevels({width, height}: RasterSize): RasterSize[] {
  if (Math.max(width, height) <= MIN_PYRAMID_LEVEL_PIXELS) {
    return [];
  }
  const level = {width: Math.ceil(width / 2), height: Math.ceil(height / 2)};
  return [level, ...listPyramidLevels(level)];
}

/** False for a raster whose pixels are too many to read them all. */
export function fitsFullScan({width, height}: RasterSize): boolean {
  return width * height <= MAX_SCANNED_PIXEL_COUNT;
}

export function canBuildPyramid(size: RasterSize): boolean {
  return listPyramidLevels(size).length > 0 && fitsFullScan(size);
}
