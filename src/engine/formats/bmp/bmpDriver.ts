/** Windows and OS/2 bitmaps: https://learn.microsoft.com/windows/win32/gdi/bitmap-storage */
import type {RasterSize} from '../../../model/raster/geoTransform';
import type {ByteSource} from '../../io/ByteSource';
import type {PaletteEntry} from '../../raster/RasterReader';
import {decodeSamples, unpackBits} from '../../raster/samples';
import {createDataView, readExactly} from '../common/binary';
import {createUnsupportedError} from '../common/errors';
import {getExtension} from '../common/siblings';
import {defineRasterDriver, hasSignature} from '../rasterCommon/rasterDriver';
import {createRawLevel, type RawLayout} from '../rasterCommon/stripLevel';
import {createRunLengthLevel} from './runLengthLevel';

const FILE_HEADER = {dataOffset: 10, size: 14};
/** Offsets from the start of the file. */
const CORE_HEADER = {width: 18, height: 20, bitCount: 24, end: 26};
const INFO_HEADER = {width: 18, height: 22, bitCount: 28, compression: 30, colorCount: 46, end: 54};
const COMPRESSION = {none: 0, rle8: 1, rle4: 2, bitFields: 3};
const COLOR_MASK_BYTES = 12;
const DEFAULT_16_BIT_MASKS = [0x7c00, 0x03e0, 0x001f];
const RGB_BAND_COUNT = 3;

interface BitmapHeader extends RasterSize {
  isBottomUp: boolean;
  bitCount: number;
  compression: number;
  dataOffset: number;
  paletteOffset: number;
  paletteEntryBytes: number;
  /** 0 stands for every index of `bitCount` bits. */
  colorCount: number;
}

function readHeader(source: ByteSource): BitmapHeader {
  const core = createDataView(readExactly(source, 0, CORE_HEADER.end));
  const dataOffset = core.getUint32(FILE_HEADER.dataOffset, true);
  const paletteOffset = FILE_HEADER.size + core.getUint32(FILE_HEADER.size, true);
  if (paletteOffset === CORE_HEADER.end) {
    return {
      width: core.getUint16(CORE_HEADER.width, true),
      height: core.getUint16(CORE_HEADER.height, true),
      isBottomUp: true,
      bitCount: core.getUint16(CORE_HEADER.bitCount, true),
      compression: COMPRESSION.none,
      dataOffset,
      paletteOffset,
      paletteEntryBytes: 3,
      colorCount: 0,
    };
  }
  const info = createDataView(readExactly(source, 0, INFO_HEADER.end));
  const signedHeight = info.getInt32(INFO_HEADER.height, true);
  return {
    width: info.getInt32(INFO_HEADER.width, true),
    height: Math.abs(signedHeight),
    isBottomUp: signedHeight > 0,
    bitCount: info.getUint16(INFO_HEADER.bitCount, true),
    compression: info.getUint32(INFO_HEADER.compression, true),
    dataOffset,
    paletteOffset,
    paletteEntryBytes: 4,
    colorCount: info.getUint32(INFO_HEADER.colorCount, true),
  };
}

function readPalette(source: ByteSource, header: BitmapHeader): PaletteEntry[] {
  const length = Math.min(header.colorCount || Infinity, 1 << header.bitCount);
  const bytes = readExactly(source, header.paletteOffset, length * header.paletteEntryBytes);
  return Array.from({length}, (_, value) => {
    const [blue, green, red] = bytes.subarray(value * header.paletteEntryBytes);
    return {value, color: [red, green, blue, 255]};
  });
}

function createMaskDecoder(masks: number[], bitCount: number): RawLayout['decodeRow'] {
  return (bytes, target) => {
    const pixels = decodeSamples(bytes, bitCount === 16 ? 'UInt16' : 'UInt32', true);
    masks.forEach((mask, band) => {
      for (let column = 0; column * RGB_BAND_COUNT < target.length; column++) {
        target[column * RGB_BAND_COUNT + band] = Math.round(
          (((pixels[column] & mask) >>> 0) / mask) * 255,
        );
      }
    });
  };
}

function createRowDecoder(
  source: ByteSource,
  {bitCount, compression}: BitmapHeader,
): RawLayout['decodeRow'] {
  if (bitCount <= 8) {
    return (bytes, target) => unpackBits(bytes, bitCount, target);
  }
  if (compression === COMPRESSION.bitFields) {
    const maskBytes = readExactly(source, INFO_HEADER.end, COLOR_MASK_BYTES);
    return createMaskDecoder([...decodeSamples(maskBytes, 'UInt32', true)], bitCount);
  }
  if (bitCount === 16) {
    return createMaskDecoder(DEFAULT_16_BIT_MASKS, bitCount);
  }
  return (bytes, target) => {
    for (let from = 0, to = 0; to < target.length; from += bitCount >> 3, to += RGB_BAND_COUNT) {
      target[to] = bytes[from + 2];
      target[to + 1] = bytes[from + 1];
      target[to + 2] = bytes[from];
    }
  };
}

export const bmpDriver = defineRasterDriver({
  format: 'BMP',
  identify: (name, files) =>
    ['.bmp', '.dib'].includes(getExtension(name)) && hasSignature(files.find(name), 'BM'),
  read(source) {
    const header = readHeader(source);
    const {width, height, isBottomUp, bitCount, compression, dataOffset} = header;
    if (![1, 2, 4, 8, 16, 24, 32].includes(bitCount) || compression > COMPRESSION.bitFields) {
      throw createUnsupportedError(source.name, `${bitCount}-bit BMP, compression ${compression}`);
    }
    const palette = bitCount <= 8 ? readPalette(source, header) : null;
    const bandCount = palette ? 1 : RGB_BAND_COUNT;
    const level =
      compression === COMPRESSION.rle8 || compression === COMPRESSION.rle4
        ? createRunLengthLevel(source, dataOffset, {width, height}, bitCount)
        : createRawLevel(source, {
            width,
            height,
            bandCount,
            dataType: 'Byte',
            offset: dataOffset,
            // Rows are padded to 32 bits.
            rowBytes: Math.ceil((width * bitCount) / 32) * 4,
            isBottomUp,
            decodeRow: createRowDecoder(source, header),
          });
    return {dataType: 'Byte', bandCount, palette, levels: [level]};
  },
});
