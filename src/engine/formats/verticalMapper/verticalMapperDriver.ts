/** Vertical Mapper (Northwood) GRD and GRC: https://gdal.org/drivers/raster/nwtgrd.html */
import type {Bounds} from '../../../model/geometry';
import type {RasterSize} from '../../../model/raster/geoTransform';
import type {ByteSource} from '../../io/ByteSource';
import type {PaletteEntry} from '../../raster/RasterReader';
import {decodeSamples, findDataType} from '../../raster/samples';
import {createDataView, readExactly} from '../common/binary';
import {createTextDecoder, detectEncoding} from '../common/encoding';
import {createUnsupportedError} from '../common/errors';
import {getExtension} from '../common/siblings';
import {defineRasterDriver, hasSignature, readAscii} from '../rasterCommon/rasterDriver';
import type {RasterContent} from '../rasterCommon/rasterDriver';
import {createRawLevel, getNodeGridTransform} from '../rasterCommon/stripLevel';

const NUMERIC_SIGNATURE = 'HGPC1';
const CLASSIFIED_SIGNATURE = 'HGPC8';
const HEADER = {
  width: 9,
  height: 11,
  minX: 13,
  maxX: 21,
  minY: 29,
  maxY: 37,
  minValue: 45,
  maxValue: 49,
  /** Used when the 16-bit size is 0. */
  longWidth: 128,
  longHeight: 132,
  coordSys: 256,
  cellFormat: 1023,
  size: 1024,
};
const COORD_SYS_BYTES = 256;
const CLASS_COUNT_BYTES = 2;
const CLASS_RECORD = {value: 0, red: 3, green: 4, blue: 5, nameLength: 7, size: 9};
const NUMERIC_NO_DATA = Math.fround(-1e37);

function getCellType(source: ByteSource, bitCount: number) {
  const dataType = [8, 16, 32].includes(bitCount) ? findDataType('unsigned', bitCount) : null;
  if (!dataType) {
    throw createUnsupportedError(source.name, `${bitCount}-bit Vertical Mapper`);
  }
  return dataType;
}

/** A stored 0 is no-data; the other integers divide the header's range evenly. */
function readNumericGrid(source: ByteSource, header: DataView, size: RasterSize): RasterContent {
  const bitCount = header.getUint8(HEADER.cellFormat) * 8 || 16;
  const cellType = getCellType(source, bitCount);
  const minValue = header.getFloat32(HEADER.minValue, true);
  const step = (header.getFloat32(HEADER.maxValue, true) - minValue) / (2 ** bitCount - 2);
  const level = createRawLevel(source, {
    ...size,
    bandCount: 1,
    dataType: 'Float32',
    offset: HEADER.size,
    rowBytes: (size.width * bitCount) / 8,
    isBottomUp: false,
    decodeRow(bytes, target) {
      const cells = decodeSamples(bytes, cellType, true);
      for (let index = 0; index < cells.length; index++) {
        target[index] = cells[index] === 0 ? NUMERIC_NO_DATA : minValue + (cells[index] - 1) * step;
      }
    },
  });
  return {dataType: 'Float32', noData: NUMERIC_NO_DATA, levels: [level]};
}

function readClasses(source: ByteSource, dictionaryOffset: number): PaletteEntry[] {
  const classCount = createDataView(
    readExactly(source, dictionaryOffset, CLASS_COUNT_BYTES),
  ).getUint16(0, true);
  let offset = dictionaryOffset + CLASS_COUNT_BYTES;
  const records = Array.from({length: classCount}, () => {
    const bytes = readExactly(source, offset, CLASS_RECORD.size);
    const nameLength = createDataView(bytes).getUint16(CLASS_RECORD.nameLength, true);
    const nameBytes = readExactly(source, offset + CLASS_RECORD.size, nameLength);
    offset += CLASS_RECORD.size + nameLength;
    return {bytes, nameBytes};
  });
  const decodeName = createTextDecoder(detectEncoding(records.map(({nameBytes}) => nameBytes)));
  return records.map(({bytes, nameBytes}) => ({
    value: createDataView(bytes).getUint16(CLASS_RECORD.value, true),
    color: [bytes[CLASS_RECORD.red], bytes[CLASS_RECORD.green], bytes[CLASS_RECORD.blue], 255],
    label: decodeName(nameBytes).split('\0')[0] || undefined,
  }));
}

function readClassifiedGrid(source: ByteSource, header: DataView, size: RasterSize): RasterContent {
  const bitCount = header.getUint8(HEADER.cellFormat) * 4 || 16;
  const dataType = getCellType(source, bitCount);
  const rowBytes = (size.width * bitCount) / 8;
  const level = createRawLevel(source, {
    ...size,
    bandCount: 1,
    dataType,
    offset: HEADER.size,
    rowBytes,
    isBottomUp: false,
    decodeRow: (bytes, target) => target.set(decodeSamples(bytes, dataType, true)),
  });
  const palette = readClasses(source, HEADER.size + rowBytes * size.height);
  return {dataType, noData: 0, palette, levels: [level]};
}

export const verticalMapperDriver = defineRasterDriver({
  format: 'Vertical Mapper',
  identify: (name, files) =>
    ['.grd', '.grc'].includes(getExtension(name)) &&
    [NUMERIC_SIGNATURE, CLASSIFIED_SIGNATURE].some(signature =>
      hasSignature(files.find(name), signature),
    ),
  read(source) {
    const header = createDataView(readExactly(source, 0, HEADER.size));
    const size = {
      width: header.getUint16(HEADER.width, true) || header.getUint32(HEADER.longWidth, true),
      height: header.getUint16(HEADER.height, true) || header.getUint32(HEADER.longHeight, true),
    };
    const bounds = [HEADER.minX, HEADER.minY, HEADER.maxX, HEADER.maxY].map(offset =>
      header.getFloat64(offset, true),
    ) as Bounds;
    const clause = readAscii(source, HEADER.coordSys, COORD_SYS_BYTES).split('\0')[0].trim();
    const readGrid = hasSignature(source, NUMERIC_SIGNATURE) ? readNumericGrid : readClassifiedGrid;
    return {
      ...readGrid(source, header, size),
      kind: 'grid',
      geoTransform: getNodeGridTransform(bounds, size),
      // GDAL writes the clause without its keyword.
      crs: clause
        ? {type: 'mapInfo', coordSys: clause.replace(/^(CoordSys\s+)?/i, 'CoordSys ')}
        : null,
    };
  },
});
