import type {RasterLevel} from '../RasterReader';
import {splitMesh, type WarpMesh} from '../warp/warpMesh';
import {getLevelWindow, type LevelWindow} from './chooseWindow';

/** The bands of a rotated raster need overlapping windows, and each colours its own. */
const MAX_CELL_COUNT_RATIO = 1.5;
/** A larger block may leave the cache between two bands, and would be decoded for each. */
const MAX_BLOCK_PIXEL_COUNT = 4_000_000;

/** Whole rows of a frame, and the part of the raster that they show. */
export interface FrameBand extends LevelWindow {
  mesh: WarpMesh;
}

function countCells({window}: LevelWindow): number {
  return window.width * window.height;
}

/**
 * Splits a frame into bands of about `maxPixelCount` pixels, topmost first, so that one band crosses
 * the bridge while the next is decoded. Returns `frame` alone where splitting would repeat work.
 */
export function splitIntoBands(
  frame: FrameBand,
  baseLevel: RasterLevel,
  maxPixelCount: number,
): FrameBand[] {
  const {mesh, level, step} = frame;
  if (level.blockWidth * level.blockHeight > MAX_BLOCK_PIXEL_COUNT) {
    return [frame];
  }
  const bands = splitMesh(mesh, maxPixelCount).map(bandMesh => ({
    ...getLevelWindow(baseLevel, level, step, bandMesh.sourceBounds),
    mesh: bandMesh,
  }));
  const cellCount = bands.reduce((sum, band) => sum + countCells(band), 0);
  // A PNG is one stream, which starts again for every step upward.
  const readsDownward = bands
    .slice(1)
    .every((band, index) => band.window.top >= bands[index].window.top);
  const isSmall = cellCount <= maxPixelCount;
  return readsDownward && (isSmall || cellCount <= MAX_CELL_COUNT_RATIO * countCells(frame))
    ? bands
    : [frame];
}
