/** Golden Software Surfer grids: https://surferhelp.goldensoftware.com/topics/grid_files.htm */
import type {Bounds} from '../../../model/geometry';
import {moveOriginToCorner} from '../../../model/raster/geoTransform';
import type {RasterSize} from '../../../model/raster/geoTransform';
import type {ByteSource} from '../../io/ByteSource';
import type {RasterLevel} from '../../raster/RasterReader';
import {decodeSamples, getSampleSize} from '../../raster/samples';
import {createDataView, readExactly} from '../common/binary';
import {getExtension} from '../common/siblings';
import {defineRasterDriver, hasSignature, readAscii} from '../rasterCommon/rasterDriver';
import type {RasterContent} from '../rasterCommon/rasterDriver';
import {createRawLevel, getNodeGridTransform} from '../rasterCommon/stripLevel';
import {TextCursor} from '../rasterCommon/TextCursor';
import {createTextGridLevel, indexTextGrid} from '../rasterCommon/textGrid';

const SIGNATURE_BYTES = 4;
const BLANK_VALUE = 1.70141e38;
const TEXT_HEADER_VALUE_COUNT = 8;
const VERSION_6_HEADER = {width: 4, height: 6, minX: 8, maxX: 16, minY: 24, maxY: 32, size: 56};
const SECTION_HEADER = {length: 4, size: 8};
const GRID_SECTION = {
  height: 0,
  width: 4,
  minX: 8,
  minY: 16,
  cellWidth: 24,
  cellHeight: 32,
  blankValue: 64,
  size: 72,
};

function createBinaryLevel(
  source: ByteSource,
  offset: number,
  size: RasterSize,
  dataType: 'Float32' | 'Float64',
): RasterLevel {
  return createRawLevel(source, {
    ...size,
    bandCount: 1,
    dataType,
    offset,
    rowBytes: size.width * getSampleSize(dataType),
    isBottomUp: true,
    decodeRow: (bytes, target) => target.set(decodeSamples(bytes, dataType, true)),
  });
}

function readTextGrid(source: ByteSource): RasterContent {
  const cursor = new TextCursor(source, SIGNATURE_BYTES);
  const [width, height, minX, maxX, minY, maxY] = Array.from(
    {length: TEXT_HEADER_VALUE_COUNT},
    () => cursor.readNumber(),
  );
  const index = indexTextGrid(source, cursor.offset, {width, height});
  return {
    dataType: 'Float64',
    noData: BLANK_VALUE,
    geoTransform: getNodeGridTransform([minX, minY, maxX, maxY], index),
    levels: [createTextGridLevel(source, index, {dataType: 'Float64', isBottomUp: true})],
  };
}

function readVersion6Grid(source: ByteSource): RasterContent {
  const {width, height, minX, minY, maxX, maxY, size: headerBytes} = VERSION_6_HEADER;
  const header = createDataView(readExactly(source, 0, headerBytes));
  const size = {width: header.getInt16(width, true), height: header.getInt16(height, true)};
  const bounds = [minX, minY, maxX, maxY].map(offset => header.getFloat64(offset, true)) as Bounds;
  return {
    dataType: 'Float32',
    noData: Math.fround(BLANK_VALUE),
    geoTransform: getNodeGridTransform(bounds, size),
    levels: [createBinaryLevel(source, headerBytes, size, 'Float32')],
  };
}

/** Returns the offset of the content of the first section with `tag`. */
function findSection(source: ByteSource, tag: string): number {
  let offset = 0;
  while (!hasSignature(source, tag, offset)) {
    const header = createDataView(readExactly(source, offset, SECTION_HEADER.size));
    offset += SECTION_HEADER.size + header.getUint32(SECTION_HEADER.length, true);
  }
  return offset + SECTION_HEADER.size;
}

function readVersion7Grid(source: ByteSource): RasterContent {
  const grid = createDataView(readExactly(source, findSection(source, 'GRID'), GRID_SECTION.size));
  const size = {
    width: grid.getInt32(GRID_SECTION.width, true),
    height: grid.getInt32(GRID_SECTION.height, true),
  };
  const minX = grid.getFloat64(GRID_SECTION.minX, true);
  const cellWidth = grid.getFloat64(GRID_SECTION.cellWidth, true);
  const cellHeight = grid.getFloat64(GRID_SECTION.cellHeight, true);
  const maxY = grid.getFloat64(GRID_SECTION.minY, true) + (size.height - 1) * cellHeight;
  return {
    dataType: 'Float64',
    noData: grid.getFloat64(GRID_SECTION.blankValue, true),
    geoTransform: moveOriginToCorner([minX, cellWidth, 0, maxY, 0, -cellHeight]),
    levels: [createBinaryLevel(source, findSection(source, 'DATA'), size, 'Float64')],
  };
}

const READERS = new Map([
  ['DSAA', readTextGrid],
  ['DSBB', readVersion6Grid],
  ['DSRB', readVersion7Grid],
]);

export const surferDriver = defineRasterDriver({
  format: 'Surfer GRD',
  identify: (name, files) =>
    getExtension(name) === '.grd' &&
    [...READERS.keys()].some(signature => hasSignature(files.find(name), signature)),
  read(source) {
    const readGrid = READERS.get(readAscii(source, 0, SIGNATURE_BYTES));
    if (!readGrid) {
      throw new Error('no Surfer signature');
    }
    return readGrid(source);
  },
});
