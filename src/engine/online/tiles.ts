import {EMPTY_DISPLAY_LIST, type DisplayList} from '../../model/displayList';
import type {Bounds} from '../../model/geometry';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import type {TileAddress, TileGrid} from '../../model/online/tileGrid';
import type {Crs} from '../../model/projections/crs';
import type {Viewport} from '../../model/viewport';
import type {RenderTarget} from '../../model/protocol/map';
import {readAllBytes} from '../io/ByteSource';
import {releaseBytes} from '../io/releaseBytes';
import {ByteLimitedCache} from '../raster/ByteLimitedCache';
import {decodeImage, type RgbaImage} from '../raster/codecs/platformImage';
import {encodeFrame} from '../raster/warp/encodeFrame';
import {warpImages, type PlacedImage} from '../raster/warp/warpImage';
import {
  createWarpMesh,
  SCREEN_BAND_PIXEL_COUNT,
  splitMesh,
  type WarpCell,
  type WarpMesh,
} from '../raster/warp/warpMesh';
import {wrapLongitude} from '../render/projection/searchBoxes';
import type {FileAccess} from '../runtime/EngineContext';

const MAX_VIEW_TILE_COUNT = 256;
/** This far above a layer's first level, its tiles would be too many and too small. */
const MAX_LEVELS_ABOVE_FIRST = 2;

const imageCache = new ByteLimitedCache<RgbaImage & {byteLength: number}>(64 * BYTES_PER_MEGABYTE);

interface GridView {
  viewport: Viewport;
  crs: Crs;
  grid: TileGrid;
}

/** The source space is measured in tiles of level 0, from the top left corner of the grid. */
function createGridMesh({viewport, crs, grid}: GridView): WarpMesh | null {
  const [left, bottom, right, top] = grid.bounds;
  const size = top - bottom;
  return createWarpMesh(viewport, {
    crs,
    bounds: [0, 0, (right - left) / size, 1],
    toSource: (x, y) => [
      ((crs.kind === 'geographic' ? wrapLongitude(x, 0) : x) - left) / size,
      (top - y) / size,
    ],
  });
}

function getSourceBounds({level, column, row}: TileAddress): Bounds {
  const size = 2 ** -level;
  return [column * size, row * size, (column + 1) * size, (row + 1) * size];
}

/** Returns the first and last tile index that the visible part of a cell covers along `axis`. */
function getTileRange({corners}: WarpCell, clip: Bounds, axis: number, level: number): number[] {
  const values = corners.map(corner => corner[axis]);
  const min = Math.max(clip[axis], Math.min(...values));
  const max = Math.min(clip[axis + 2], Math.max(...values));
  return [Math.floor(min * 2 ** level), Math.ceil(max * 2 ** level) - 1];
}

/** Returns null when the cells cover more than `MAX_VIEW_TILE_COUNT` tiles. */
function listCoveredTiles(cells: WarpCell[], clip: Bounds, level: number): TileAddress[] | null {
  const tiles = new Map<string, TileAddress>();
  for (const cell of cells) {
    const [firstColumn, lastColumn] = getTileRange(cell, clip, 0, level);
    const [firstRow, lastRow] = getTileRange(cell, clip, 1, level);
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        if (tiles.set(`${column},${row}`, {level, column, row}).size > MAX_VIEW_TILE_COUNT) {
          return null;
        }
      }
    }
  }
  return [...tiles.values()];
}

export function findViewTiles({viewport, crs, grid}: GridView): TileAddress[] {
  const mesh = createGridMesh({viewport: {...viewport, pixelRatio: 1}, crs, grid});
  if (!mesh) {
    return [];
  }
  const idealLevel = Math.round(Math.log2(grid.pixelsPerDp / (mesh.sourceScale * grid.tilePixels)));
  if (idealLevel < grid.minLevel - MAX_LEVELS_ABOVE_FIRST && grid.minLevel > 0) {
    return [];
  }
  const getCenterDistance = ({left, top}: WarpCell) =>
    Math.hypot(left - viewport.width / 2, top - viewport.height / 2);
  const cells = mesh.cells.sort(
    (first, second) => getCenterDistance(first) - getCenterDistance(second),
  );
  const firstLevel = Math.max(grid.minLevel, Math.min(grid.maxLevel, idealLevel));
  for (let level = firstLevel; level >= grid.minLevel; level--) {
    const tiles = listCoveredTiles(cells, mesh.sourceBounds, level);
    if (tiles) {
      return tiles;
    }
  }
  return [];
}

async function loadImage(files: FileAccess, path: string): Promise<RgbaImage> {
  const image = imageCache.get(path) ?? (await decodeImage([readAllBytes(files.loadFile(path))]));
  imageCache.set(path, {...image, byteLength: image.pixels.length});
  return image;
}

/** A later tile replaces an earlier one where they overlap. */
export async function drawTiles(
  files: FileAccess,
  view: GridView,
  tiles: (TileAddress & {path: string})[],
  medium: RenderTarget['medium'],
): Promise<{displayList: DisplayList; unreadablePaths: string[]}> {
  const mesh = createGridMesh(view);
  if (!mesh) {
    return {displayList: EMPTY_DISPLAY_LIST, unreadablePaths: []};
  }
  const results = await Promise.allSettled(tiles.map(tile => loadImage(files, tile.path)));
  const images = results.flatMap((result, index): PlacedImage[] =>
    result.status === 'fulfilled' ? [{...result.value, bounds: getSourceBounds(tiles[index])}] : [],
  );
  const options = {pixelRatio: view.viewport.pixelRatio, allowsLossy: true};
  const items: DisplayList['items'] = [];
  // In a PDF, bands would show seams.
  for (const band of splitMesh(mesh, medium === 'screen' ? SCREEN_BAND_PIXEL_COUNT : Infinity)) {
    const image = warpImages(band, images, 'bilinear');
    items.push(...(await encodeFrame(image, {...options, window: band.window})).items);
    releaseBytes(image.pixels);
  }
  return {
    displayList: {items},
    unreadablePaths: tiles
      .filter((_, index) => results[index].status === 'rejected')
      .map(tile => tile.path),
  };
}
