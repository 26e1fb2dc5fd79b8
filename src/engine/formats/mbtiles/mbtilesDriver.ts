/** MBTiles 1.3: https://github.com/mapbox/mbtiles-spec/blob/master/1.3/spec.md */
import type {Database} from '@sqlite.org/sqlite-wasm';

import type {Bounds} from '../../../model/geometry';
import {WEB_MERCATOR, WGS84} from '../../../model/projections/crs';
import {createTransformer} from '../../../model/projections/transform';
import {openDatabase} from '../../database/OverlayDatabase';
import {decodeImage, RGBA_BAND_COUNT} from '../../raster/codecs/platformImage';
import type {RasterLevel} from '../../raster/RasterReader';
import {readWindow} from '../../raster/readWindow';
import {createDamagedError, createUnsupportedError} from '../common/errors';
import {getExtension} from '../common/siblings';
import {defineRasterDriver} from '../rasterCommon/rasterDriver';

const HALF_WORLD_METERS = Math.PI * 6378137;
const MAX_BOUNDS_LATITUDE = 89.99;
const MAX_ZOOM = 30;
const RGBA_LAYOUT = {bandCount: RGBA_BAND_COUNT, dataType: 'Byte'} as const;

interface TileSet {
  database: Database;
  tileSize: number;
  /** Web Mercator. */
  bounds: Bounds;
}

function readMetadata(database: Database, name: string): string {
  return String(database.selectValue('SELECT value FROM metadata WHERE name = ?', [name]) ?? '');
}

function listZoomLevels(database: Database): number[] {
  const zoomLevels = Array.from({length: MAX_ZOOM + 1}, (_, index) => MAX_ZOOM - index);
  return zoomLevels.filter(zoom =>
    database.selectValue('SELECT 1 FROM tiles WHERE zoom_level = ? LIMIT 1', [zoom]),
  );
}

function readDeclaredBounds(database: Database): Bounds | null {
  const [west, south, east, north] = readMetadata(database, 'bounds').split(',').map(parseFloat);
  if (
    !(
      west >= -180 &&
      west < east &&
      east <= 180 &&
      south > -MAX_BOUNDS_LATITUDE &&
      south < north &&
      north < MAX_BOUNDS_LATITUDE
    )
  ) {
    return null;
  }
  const {transformPoint} = createTransformer(WGS84, WEB_MERCATOR);
  const corners = [...transformPoint(west, south), ...transformPoint(east, north)];
  return corners.map(value =>
    Math.max(-HALF_WORLD_METERS, Math.min(HALF_WORLD_METERS, value)),
  ) as Bounds;
}

function readTileBounds(database: Database, zoom: number): Bounds {
  const sql =
    'SELECT min(tile_column), min(tile_row), max(tile_column) + 1, max(tile_row) + 1 FROM tiles WHERE zoom_level = ?';
  return database
    .selectArray(sql, [zoom])
    ?.map(index => (Number(index) / 2 ** (zoom - 1) - 1) * HALF_WORLD_METERS) as Bounds;
}

function getCellSize(tileSize: number, zoom: number): number {
  return (2 * HALF_WORLD_METERS) / tileSize / 2 ** zoom;
}

/** The whole world at one zoom level, with a tile for each block. Stored rows count from the south. */
function createWorldLevel({database, tileSize}: TileSet, zoom: number): RasterLevel {
  const sql =
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';
  const emptyTile = new Uint8Array(tileSize * tileSize * RGBA_BAND_COUNT);
  return {
    width: tileSize * 2 ** zoom,
    height: tileSize * 2 ** zoom,
    blockWidth: tileSize,
    blockHeight: tileSize,
    async readBlock(column, row) {
      const bytes = database.selectValue(sql, [zoom, column, 2 ** zoom - 1 - row]);
      return bytes instanceof Uint8Array
        ? new Uint8Array(
            (await decodeImage([bytes], {width: tileSize, height: tileSize})).pixels.buffer,
          )
        : emptyTile;
    },
  };
}

/** Crops a zoom level to the bounds, which are rounded to whole pixels of the highest one. */
function createLevel(tiles: TileSet, zoom: number, maxZoom: number): RasterLevel {
  const {tileSize, bounds} = tiles;
  const world = createWorldLevel(tiles, zoom);
  const factor = 2 ** (maxZoom - zoom);
  const toPixels = (meters: number) => Math.round(meters / getCellSize(tileSize, maxZoom)) / factor;
  const exactLeft = toPixels(bounds[0] + HALF_WORLD_METERS);
  const exactTop = toPixels(HALF_WORLD_METERS - bounds[3]);
  const [left, top] = [Math.floor(exactLeft), Math.floor(exactTop)];
  return {
    width: Math.ceil(exactLeft + toPixels(bounds[2] - bounds[0])) - left,
    height: Math.ceil(exactTop + toPixels(bounds[3] - bounds[1])) - top,
    blockWidth: tileSize,
    blockHeight: tileSize,
    alignment: {factor, columnOffset: exactLeft - left, rowOffset: exactTop - top},
    readBlock: (column, row) =>
      readWindow(world, RGBA_LAYOUT, {
        left: left + column * tileSize,
        top: top + row * tileSize,
        width: tileSize,
        height: tileSize,
      }),
  };
}

export const mbtilesDriver = defineRasterDriver({
  format: 'MBTiles',
  identify: name => getExtension(name) === '.mbtiles',
  async read(source) {
    const database = (await openDatabase(source)).connection;
    if (readMetadata(database, 'format') === 'pbf') {
      throw createUnsupportedError(source.name, 'vector MBTiles');
    }
    const zoomLevels = listZoomLevels(database);
    const [maxZoom] = zoomLevels;
    const firstTile = database.selectValue(
      'SELECT tile_data FROM tiles WHERE zoom_level = ? LIMIT 1',
      [maxZoom ?? 0],
    );
    if (!(firstTile instanceof Uint8Array)) {
      throw createDamagedError(source.name, 'the file has no tiles');
    }
    const {width: tileSize} = await decodeImage([firstTile]);
    const bounds = readDeclaredBounds(database) ?? readTileBounds(database, maxZoom);
    const cellSize = getCellSize(tileSize, maxZoom);
    return {
      ...RGBA_LAYOUT,
      hasAlpha: true,
      geoTransform: [bounds[0], cellSize, 0, bounds[3], 0, -cellSize],
      crs: {type: 'epsg', code: 3857},
      levels: zoomLevels.map(zoom => createLevel({database, tileSize, bounds}, zoom, maxZoom)),
    };
  },
});
