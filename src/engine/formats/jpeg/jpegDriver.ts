/** JPEG (ITU-T T.81), decoded by the web engine. */
import type {RasterSize} from '../../../model/raster/geoTransform';
import type {ByteSource} from '../../io/ByteSource';
import {decodeBitmap, readBitmapBlock, RGBA_BAND_COUNT} from '../../raster/codecs/platformImage';
import type {BlockSampling} from '../../raster/RasterReader';
import {createDataView, readExactly} from '../common/binary';
import {createDamagedError, createTruncatedError, createUnsupportedError} from '../common/errors';
import {getExtension} from '../common/siblings';
import {assertBlockSize, defineRasterDriver, hasSignature} from '../rasterCommon/rasterDriver';

const SIGNATURE = '\xff\xd8\xff';
const MARKER_BYTES = 2;
const MARKER = {fill: 0xffff, endOfImage: 0xffd9, startOfScan: 0xffda, exif: 0xffe1};
/** Baseline, extended and progressive frames with Huffman coding. */
const SUPPORTED_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const FRAME = {bitCount: 4, height: 5, width: 7, componentCount: 9};
const BLOCK_SIZE: RasterSize = {width: 512, height: 512};
const SEARCH_STEP_BYTES = 64 * 1024;

interface JpegHeader {
  /** Without EXIF, whose orientation a world file ignores and the web engine would apply. */
  segments: Uint8Array[];
  frame: DataView | null;
  scanOffset: number;
}

function readHeader(source: ByteSource): JpegHeader {
  const segments = [source.readRange(0, MARKER_BYTES)];
  let frame: DataView | null = null;
  for (let offset = MARKER_BYTES; ; ) {
    const start = createDataView(readExactly(source, offset, 2 * MARKER_BYTES));
    const marker = start.getUint16(0);
    if (marker === MARKER.startOfScan) {
      return {segments, frame, scanOffset: offset};
    }
    if (marker === MARKER.fill) {
      offset++;
      continue;
    }
    if (marker >> 8 !== 0xff) {
      throw createDamagedError(source.name, `no JPEG marker at byte ${offset}`);
    }
    const segment = readExactly(source, offset, MARKER_BYTES + start.getUint16(MARKER_BYTES));
    if (SUPPORTED_FRAME_MARKERS.includes(marker)) {
      frame = createDataView(segment);
    }
    if (marker !== MARKER.exif) {
      segments.push(segment);
    }
    offset += segment.length;
  }
}

/** Searches backwards, because cameras append their own data after the image. */
function hasEndMarker(source: ByteSource, scanOffset: number): boolean {
  for (let end = source.size; end > scanOffset; end -= SEARCH_STEP_BYTES) {
    const start = Math.max(scanOffset, end - SEARCH_STEP_BYTES - 1);
    const bytes = source.readRange(start, end - start);
    if (bytes.some((byte, index) => ((byte << 8) | bytes[index + 1]) === MARKER.endOfImage)) {
      return true;
    }
  }
  return false;
}

export const jpegDriver = defineRasterDriver({
  format: 'JPEG',
  identify: (name, files) =>
    ['.jpg', '.jpeg', '.jpe', '.jfif', '.png'].includes(getExtension(name)) &&
    hasSignature(files.find(name), SIGNATURE),
  read(source) {
    const {segments, frame, scanOffset} = readHeader(source);
    if (frame?.getUint8(FRAME.bitCount) !== 8) {
      throw createUnsupportedError(source.name, '12-bit, lossless, arithmetic JPEG');
    }
    if (!hasEndMarker(source, scanOffset)) {
      throw createTruncatedError(source.name);
    }
    const size = {width: frame.getUint16(FRAME.width), height: frame.getUint16(FRAME.height)};
    assertBlockSize(source.name, size, RGBA_BAND_COUNT);
    const bandCount = frame.getUint8(FRAME.componentCount) === 1 ? 1 : 3;
    let bitmap: Promise<ImageBitmap> | undefined;

    async function readBlock(column: number, row: number, sampling?: BlockSampling) {
      bitmap ??= decodeBitmap([
        ...segments,
        source.readRange(scanOffset, source.size - scanOffset),
      ]);
      const block = {left: column * BLOCK_SIZE.width, top: row * BLOCK_SIZE.height, ...BLOCK_SIZE};
      return readBitmapBlock(await bitmap, block, bandCount, sampling);
    }

    const level = {
      ...size,
      blockWidth: BLOCK_SIZE.width,
      blockHeight: BLOCK_SIZE.height,
      readBlock,
      readSubsampledBlock: readBlock,
    };
    return {dataType: 'Byte', bandCount, levels: [level]};
  },
});
