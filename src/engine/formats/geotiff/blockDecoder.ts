/** The tasks that codec workers do for the compressed blocks of a TIFF. */
import {getDecoder} from 'geotiff';

import type {RasterSize} from '../../../model/raster/geoTransform';
import {decodeCcitt} from '../../raster/codecs/ccitt';
import {inflateZlib} from '../../raster/codecs/inflate';
import {decodeLzw} from '../../raster/codecs/lzw';
import {assertImageSize, readBitmapBlock, readTile} from '../../raster/codecs/platformImage';
import {decompressZstd} from '../../raster/codecs/zstd';
import {halveBlock} from '../../raster/pyramid/halveRows';
import type {AveragingRules, BlockSampling, Samples} from '../../raster/RasterReader';
import {ScratchBuffer} from '../../raster/ScratchBuffer';
import {subsampleBlock} from '../../raster/subsampleBlock';
import {JPEG_MARKER_BYTES, type BlockCodec, type ByteCodec} from './blockCodec';
import {decodeStoredBlock, subsampleStoredBlock} from './blockSamples';
import {decodeLercBlock} from './lercBlock';
import {COMPRESSION, getRowBytes, type TiffLayout} from './tiffLayout';

const STREAM_DECODERS = {lzw: decodeLzw, deflate: inflateZlib};

interface BlockOptions {
  codec: BlockCodec;
  layout: TiffLayout;
  rowCount: number;
}

const scratchBuffer = new ScratchBuffer();

async function decompressBytes(
  bytes: Uint8Array,
  codec: ByteCodec,
  layout: TiffLayout,
): Promise<Uint8Array> {
  if (codec.kind === 'zstd') {
    return decompressZstd(bytes, codec.maxLength);
  }
  const {parameters} = codec;
  if (layout.compression === COMPRESSION.jpeg) {
    assertImageSize(bytes, {width: parameters.tileWidth, height: parameters.tileHeight});
  }
  const decoder = await getDecoder(layout.compression, parameters);
  return new Uint8Array(await decoder.decode(new Uint8Array(bytes).buffer));
}

function decodePicture(
  bytes: Uint8Array,
  {codec, layout, rowCount}: BlockOptions,
  sampling?: BlockSampling,
): Promise<Samples> {
  const parts =
    codec.kind === 'jpeg' ? [...codec.header, bytes.subarray(JPEG_MARKER_BYTES)] : [bytes];
  const block = {left: 0, top: 0, width: layout.blockWidth, height: rowCount};
  return readTile(parts, block, bitmap =>
    readBitmapBlock(bitmap, block, layout.bandsPerBlock, sampling),
  );
}

export async function decodeTiffBlock(
  bytes: Uint8Array,
  {codec, layout, rowCount}: BlockOptions,
): Promise<Samples> {
  switch (codec.kind) {
    case 'lzw':
    case 'deflate': {
      const output = new Uint8Array(getRowBytes(layout) * rowCount);
      return decodeStoredBlock(STREAM_DECODERS[codec.kind](bytes, output), layout, rowCount);
    }
    case 'jpeg':
    case 'webp':
      return decodePicture(bytes, {codec, layout, rowCount});
    case 'ccitt':
      return decodeCcitt(bytes, codec.scheme, layout.blockWidth, rowCount);
    case 'lerc':
      return decodeLercBlock(bytes, layout, rowCount, codec.addedCompression);
    case 'zstd':
    case 'geotiff':
      return decodeStoredBlock(await decompressBytes(bytes, codec, layout), layout, rowCount);
  }
}

/** Equals `subsampleBlock` of `decodeTiffBlock`, but decodes less of the block where it can. */
export async function subsampleTiffBlock(
  bytes: Uint8Array,
  options: BlockOptions & {sampling: BlockSampling},
): Promise<Samples> {
  const {codec, layout, sampling} = options;
  if (codec.kind === 'lzw' || codec.kind === 'deflate') {
    const lastRow = sampling.rows[sampling.rows.length - 1];
    const output = scratchBuffer.getBytes(getRowBytes(layout) * (lastRow + 1));
    return subsampleStoredBlock(STREAM_DECODERS[codec.kind](bytes, output), layout, sampling);
  }
  if (codec.kind === 'zstd' || codec.kind === 'geotiff') {
    return subsampleStoredBlock(await decompressBytes(bytes, codec, layout), layout, sampling);
  }
  if (codec.kind === 'jpeg' || codec.kind === 'webp') {
    return decodePicture(bytes, options, sampling);
  }
  const sampleLayout = {bandCount: layout.bandsPerBlock, dataType: layout.dataType};
  return subsampleBlock(
    await decodeTiffBlock(bytes, options),
    layout.blockWidth,
    sampleLayout,
    sampling,
  );
}

/** Equals `halveBlock` of `decodeTiffBlock`. */
export async function halveTiffBlock(
  bytes: Uint8Array,
  options: BlockOptions & {size: RasterSize; rules: AveragingRules},
): Promise<Samples> {
  const {codec, layout, rowCount, size, rules} = options;
  if (codec.kind === 'lzw' || codec.kind === 'deflate') {
    const output = scratchBuffer.getBytes(getRowBytes(layout) * rowCount);
    const block = decodeStoredBlock(
      STREAM_DECODERS[codec.kind](bytes, output),
      layout,
      size.height,
    );
    return halveBlock(block, layout.blockWidth, size, rules);
  }
  return halveBlock(await decodeTiffBlock(bytes, options), layout.blockWidth, size, rules);
}
