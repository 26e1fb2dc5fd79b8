import type {Bounds} from '../geometry';
import type {OnlineImageLayer} from '../onlineLayer';
import {WEB_MERCATOR} from '../projections/crs';

export interface TileAddress {
  level: number;
  column: number;
  /** Counts from the top. */
  row: number;
}

/** Square tiles that halve in size at each level, from the top left corner of `bounds`. */
export interface TileGrid {
  /** In the layer CRS. A tile of level 0 is as high as the bounds. */
  bounds: Bounds;
  tilePixels: number;
  /** The level is chosen to give about this many tile pixels for one dp. */
  pixelsPerDp: number;
  minLevel: number;
  maxLevel: number;
}

const MERCATOR_EXTENT = Math.PI * 6378137;
const MERCATOR_BOUNDS: Bounds = [
  -MERCATOR_EXTENT,
  -MERCATOR_EXTENT,
  MERCATOR_EXTENT,
  MERCATOR_EXTENT,
];
/** Holds the eastings of Gauss-Krüger systems, which start with the zone number. */
const PROJECTED_EXTENT = 2 ** 26;

export const WMS_TILE_PIXELS = 512;
export const WMS_PIXELS_PER_DP = 2;
const WMS_MAX_LEVEL = 28;

function getWmsBounds({crs}: OnlineImageLayer): Bounds {
  if (crs.kind === 'geographic') {
    return [-180, -90, 180, 90];
  }
  return crs.id === WEB_MERCATOR.id
    ? MERCATOR_BOUNDS
    : [-PROJECTED_EXTENT, -PROJECTED_EXTENT, PROJECTED_EXTENT, PROJECTED_EXTENT];
}

/** WMS is requested on a fixed grid too, so that its images can be cached and reused. */
export function getTileGrid(layer: OnlineImageLayer): TileGrid {
  if (layer.kind === 'tiles') {
    const {minZoom: minLevel, maxZoom: maxLevel} = layer.source;
    // Denser pixels would make the lettering of a tile too small to read.
    return {bounds: MERCATOR_BOUNDS, tilePixels: 256, pixelsPerDp: 1.25, minLevel, maxLevel};
  }
  return {
    bounds: getWmsBounds(layer),
    tilePixels: WMS_TILE_PIXELS,
    pixelsPerDp: WMS_PIXELS_PER_DP,
    minLevel: 0,
    maxLevel: WMS_MAX_LEVEL,
  };
}

export function getTileBounds({bounds}: TileGrid, {level, column, row}: TileAddress): Bounds {
  const size = (bounds[3] - bounds[1]) / 2 ** level;
  const [left, top] = [bounds[0] + column * size, bounds[3] - row * size];
  return [left, top - size, left + size, top];
}

/** Returns the tiles that contain `tile`, nearest level first. */
export function listAncestors({level, column, row}: TileAddress): TileAddress[] {
  return Array.from({length: level}, (_, index) => ({
    level: level - index - 1,
    column: Math.floor(column / 2 ** (index + 1)),
    row: Math.floor(row / 2 ** (index + 1)),
  }));
}

export function listChildren({level, column, row}: TileAddress): TileAddress[] {
  return [0, 1].flatMap(down =>
    [0, 1].map(right => ({level: level + 1, column: 2 * column + right, row: 2 * row + down})),
  );
}
