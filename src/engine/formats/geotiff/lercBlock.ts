/** LERC in TIFF: https://github.com/Esri/lerc/blob/master/doc/Lerc_ByteStream_Specification.pdf */
import Lerc from 'lerc';

import {inflateZlib} from '../../raster/codecs/inflate';
import {decompressZstd} from '../../raster/codecs/zstd';
import type {Samples} from '../../raster/RasterReader';
import {createSamples} from '../../raster/samples';
import {createDataView} from '../common/binary';
import {getRowBytes, type TiffLayout} from './tiffLayout';

/** The header of version 4, the only one that libtiff writes. */
const HEADER = {version: 6, height: 14, width: 18, depth: 22, blobSize: 34};
const MIN_VERSION = 4;
/** A blob holds at most the raw samples, a mask, and a header with a range for each band. */
const MAX_HEADER_BYTES = 32 * 1024;
const OPAQUE = 255;
/** By the second value of the LercParameters tag. */
const DECOMPRESSORS = [
  (bytes: Uint8Array) => bytes,
  (bytes: Uint8Array, maxLength: number) => inflateZlib(bytes, new Uint8Array(maxLength)),
  decompressZstd,
];

/** The library allocates whatever the header declares, so that is compared with the block first. */
function readBlob(bytes: Uint8Array, layout: TiffLayout, rowCount: number) {
  const header = createDataView(bytes);
  const readField = (name: keyof typeof HEADER) => header.getUint32(HEADER[name], true);
  const [width, height, depth] = [readField('width'), readField('height'), readField('depth')];
  if (
    readField('version') < MIN_VERSION ||
    width !== layout.blockWidth ||
    height !== rowCount ||
    ![layout.bandsPerBlock, layout.bandsPerBlock - 1].includes(depth)
  ) {
    throw new Error(`a LERC blob of ${width} x ${height} x ${depth} does not fit its block`);
  }
  const blob = bytes.slice(0, readField('blobSize'));
  const {pixels, mask} = Lerc.decode(blob.buffer, {returnPixelInterleavedDims: true});
  return {values: pixels[0], mask, depth};
}

/** libtiff stores NaN values, and an alpha band of only 0 and 255, as the blob's mask. */
export async function decodeLercBlock(
  bytes: Uint8Array,
  layout: TiffLayout,
  rowCount: number,
  addedCompression: number,
): Promise<Samples> {
  const decompress = DECOMPRESSORS[addedCompression];
  if (!decompress) {
    throw new Error(`unknown compression around LERC: ${addedCompression}`);
  }
  const blob = await decompress(bytes, 2 * getRowBytes(layout) * rowCount + MAX_HEADER_BYTES);
  const {values, mask, depth} = readBlob(blob, layout, rowCount);
  const {bandsPerBlock, blockWidth, dataType} = layout;
  const samples = createSamples(dataType, blockWidth * rowCount * bandsPerBlock);
  for (let pixel = 0; pixel < blockWidth * rowCount; pixel++) {
    const hasValue = mask?.[pixel] !== 0;
    for (let band = 0; band < bandsPerBlock; band++) {
      const value = band < depth ? values[pixel * depth + band] : OPAQUE;
      // An integer array stores NaN as 0.
      samples[pixel * bandsPerBlock + band] = hasValue ? value : NaN;
    }
  }
  return samples;
}
