import type {RasterSize} from '../../../model/raster/geoTransform';
import {readAllBytes, type ByteSource} from '../../io/ByteSource';
import type {RasterLevel} from '../../raster/RasterReader';
import {unpackBits} from '../../raster/samples';
import {createDamagedError, createTruncatedError} from '../common/errors';

/** A count of 0 is followed by one of these, or by the length of a literal run. */
const END_OF_LINE = 0;
const END_OF_BITMAP = 1;
const MOVE = 2;
/** A run takes two bytes for up to 255 pixels. */
const MAX_PIXELS_PER_BYTE = 128;
/** A file may leave pixels undefined, but a size far beyond its runs comes from a damaged header. */
const MAX_UNDEFINED_PIXEL_COUNT = 4_000_000;

function decodeRunLengths(
  source: ByteSource,
  dataOffset: number,
  {width, height}: RasterSize,
  bitCount: number,
): Uint8Array {
  const bytes = readAllBytes(source);
  const pixels = new Uint8Array(width * height);
  let offset = dataOffset;
  let column = 0;
  for (let row = height - 1; row >= 0; ) {
    if (offset + 2 > bytes.length) {
      throw createTruncatedError(source.name);
    }
    const count = bytes[offset++];
    const value = bytes[offset++];
    const remainder = pixels.subarray(row * width + column, (row + 1) * width);
    if (count > 0) {
      const pair = bitCount === 8 ? [value, value] : [value >> 4, value & 0xf];
      for (let index = 0; index < count; index++) {
        remainder[index] = pair[index & 1];
      }
      column += count;
    } else if (value === END_OF_LINE) {
      column = 0;
      row--;
    } else if (value === END_OF_BITMAP) {
      break;
    } else if (value === MOVE) {
      column += bytes[offset++];
      row -= bytes[offset++];
    } else {
      unpackBits(bytes.subarray(offset), bitCount, remainder.subarray(0, value));
      offset += Math.ceil((value * bitCount) / 16) * 2;
      column += value;
    }
  }
  return pixels;
}

/** RLE4 and RLE8 rows cannot be located without decoding, so the image is one block. */
export function createRunLengthLevel(
  source: ByteSource,
  dataOffset: number,
  size: RasterSize,
  bitCount: number,
): RasterLevel {
  const {width, height} = size;
  if (width * height > source.size * MAX_PIXELS_PER_BYTE + MAX_UNDEFINED_PIXEL_COUNT) {
    throw createDamagedError(
      source.name,
      `${source.size} bytes cannot hold ${width} x ${height} pixels`,
    );
  }
  return {
    ...size,
    blockWidth: width,
    blockHeight: height,
    readBlock: async () => decodeRunLengths(source, dataOffset, size, bitCount),
  };
}
