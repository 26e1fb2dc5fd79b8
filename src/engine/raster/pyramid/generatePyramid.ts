import {listPyramidLevels} from '../../../model/raster/pyramidLevels';
import {releaseBytes} from '../../io/releaseBytes';
import {runCodecTask} from '../pool/codecPool';
import type {RasterLevel, RasterReader, Samples} from '../RasterReader';
import {concatenateBytes, createSamples, getSampleBytes} from '../samples';
import {scanRaster} from '../scanRaster';
import {halveRows} from './halveRows';
import {encodeIndex, getPixelBytes} from './pyramidFile';
import {TILE_PIXELS} from './tileCodec';

/** One reduced level while it is built. It holds only its current row of tiles. */
interface LevelBuffer {
  width: number;
  height: number;
  rows: Samples;
  receivedRowCount: number;
  indexEntries: number[];
}

interface PendingTileRow {
  level: LevelBuffer;
  tiles: Promise<Uint8Array[]>;
}

function extractTile(
  rows: Samples,
  width: number,
  left: number,
  rowCount: number,
  {bandCount, dataType}: RasterReader,
): Samples {
  const tile = createSamples(dataType, TILE_PIXELS * rowCount * bandCount);
  const length = Math.min(TILE_PIXELS, width - left) * bandCount;
  for (let row = 0; row < rowCount; row++) {
    const start = (row * width + left) * bandCount;
    tile.set(rows.subarray(start, start + length), row * TILE_PIXELS * bandCount);
  }
  return tile;
}

/** Returns the raster at half its size, or null when its format has no `readHalvedBlock`. */
function createHalvedReader(reader: RasterReader): RasterReader | null {
  const {bandCount, dataType, colorModel, hasAlpha, noData} = reader;
  const {blockWidth, blockHeight, readHalvedBlock} = reader.levels[0];
  if (!readHalvedBlock) {
    return null;
  }
  const rules = {bandCount, dataType, colorModel, hasAlpha, noData};
  const size = {width: Math.ceil(reader.width / 2), height: Math.ceil(reader.height / 2)};
  const level: RasterLevel = {
    ...size,
    blockWidth: blockWidth / 2,
    blockHeight: blockHeight / 2,
    readBlock: (column, row) => readHalvedBlock(column, row, rules),
  };
  return {...reader, ...size, levels: [level]};
}

/** Yields the bytes of a pyramid file, reading the raster once from top to bottom. */
export async function* generatePyramid(
  reader: RasterReader,
  reportProgress: (fraction: number) => void,
): AsyncGenerator<Uint8Array> {
  const {bandCount, dataType} = reader;
  const levels: LevelBuffer[] = listPyramidLevels(reader).map(size => ({
    ...size,
    rows: createSamples(dataType, size.width * TILE_PIXELS * bandCount),
    receivedRowCount: 0,
    indexEntries: [],
  }));
  let fileSize = 0;

  const pendingRows: PendingTileRow[] = [];

  function startEncoding(level: LevelBuffer, rows: Samples, rowCount: number): void {
    const tiles = Promise.all(
      Array.from({length: Math.ceil(level.width / TILE_PIXELS)}, (_, column) => {
        const tile = extractTile(rows, level.width, column * TILE_PIXELS, rowCount, reader);
        return runCodecTask('encodeTile', getSampleBytes(tile), getPixelBytes(reader)).finally(() =>
          releaseBytes(tile),
        );
      }),
    );
    // A failure is thrown when the row's turn comes, and is not an unhandled rejection till then.
    Promise.allSettled([tiles]);
    pendingRows.push({level, tiles});
  }

  async function finishEncoding({level, tiles: pendingTiles}: PendingTileRow): Promise<Uint8Array> {
    const tiles = await pendingTiles;
    for (const tile of tiles) {
      level.indexEntries.push(fileSize, tile.length);
      fileSize += tile.length;
    }
    const bytes = concatenateBytes(tiles);
    tiles.forEach(releaseBytes);
    return bytes;
  }

  const halvedReader = levels.length > 0 ? createHalvedReader(reader) : null;
  const scannedReader = halvedReader ?? reader;
  for await (const strip of scanRaster(scannedReader, TILE_PIXELS, reportProgress)) {
    let size = {width: scannedReader.width, height: strip.rowCount};
    let rows = strip.samples;
    if (halvedReader) {
      startEncoding(levels[0], rows, size.height);
    }
    // A level passes its rows on to the next one each time it completes a row of tiles.
    for (const level of levels.slice(halvedReader ? 1 : 0)) {
      const bufferedRowCount = level.receivedRowCount % TILE_PIXELS;
      halveRows(
        rows,
        size,
        reader,
        level.rows.subarray(bufferedRowCount * level.width * bandCount),
      );
      level.receivedRowCount += Math.ceil(size.height / 2);
      size = {width: level.width, height: bufferedRowCount + Math.ceil(size.height / 2)};
      if (size.height < TILE_PIXELS && level.receivedRowCount < level.height) {
        break;
      }
      startEncoding(level, level.rows, size.height);
      rows = level.rows;
    }
    // The newest row is encoded while the others are written and the next strip is reduced.
    for (const row of pendingRows.splice(0, pendingRows.length - 1)) {
      yield await finishEncoding(row);
    }
  }
  for (const row of pendingRows) {
    yield await finishEncoding(row);
  }
  yield encodeIndex(levels.map(level => level.indexEntries));
}
