import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import type {RasterSize} from '../../../model/raster/geoTransform';
import {inflateZlib} from '../../raster/codecs/inflate';
import {decodeLzw} from '../../raster/codecs/lzw';
import {
  undoDifferencing,
  undoFloatPredictor,
  undoWideDifferencing,
} from '../../raster/codecs/predictor';
import {halveBlock} from '../../raster/pyramid/halveRows';
import type {AveragingRules, BlockSampling, Samples} from '../../raster/RasterReader';
import {
  createSamples,
  decodeSamples,
  findDataType,
  getSampleBytes,
  getSampleSize,
  unpackBits,
} from '../../raster/samples';
import {subsampleBlock} from '../../raster/subsampleBlock';
import {COMPRESSION, getRowBytes, type TiffLayout} from './tiffLayout';

export const PREDICTOR = {none: 1, differencing: 2, floatingPoint: 3};
/** What the codec workers decode. */
export const POOLED_COMPRESSIONS = [COMPRESSION.lzw, COMPRESSION.deflate, COMPRESSION.oldDeflate];
const PREDICTED_COMPRESSIONS = [...POOLED_COMPRESSIONS, COMPRESSION.zstd];
const MAX_SCRATCH_BYTES = 4 * BYTES_PER_MEGABYTE;

let scratchBytes = new Uint8Array(0);

function unpackRows(bytes: Uint8Array, layout: TiffLayout, rowCount: number): Samples {
  const rowLength = layout.blockWidth * layout.bandsPerBlock;
  const samples = createSamples(layout.dataType, rowLength * rowCount);
  for (let row = 0; row < rowCount; row++) {
    const target = samples.subarray(row * rowLength, (row + 1) * rowLength);
    unpackBits(bytes.subarray(row * getRowBytes(layout)), layout.bitCount, target);
  }
  return samples;
}

function convertToSamples(bytes: Uint8Array, layout: TiffLayout, rowCount: number): Samples {
  const {bitCount, dataType, bandsPerBlock, isLittleEndian} = layout;
  const sampleSize = getSampleSize(dataType);
  const rowLength = layout.blockWidth * bandsPerBlock;
  const predictor = PREDICTED_COMPRESSIONS.includes(layout.compression)
    ? layout.predictor
    : PREDICTOR.none;
  if (bitCount !== sampleSize * 8) {
    return unpackRows(bytes, layout, rowCount);
  }
  if (predictor === PREDICTOR.floatingPoint) {
    return decodeSamples(
      undoFloatPredictor(bytes, rowLength, bandsPerBlock, sampleSize),
      dataType,
      true,
    );
  }
  if (predictor !== PREDICTOR.differencing) {
    return decodeSamples(bytes, dataType, isLittleEndian);
  }
  const differences = getSampleBytes(decodeSamples(bytes, dataType, isLittleEndian));
  // Differences are those of the bit patterns, also for floating-point samples.
  const integerType = findDataType('unsigned', bitCount);
  if (integerType) {
    undoDifferencing(decodeSamples(differences, integerType, true), rowLength, bandsPerBlock);
  } else {
    undoWideDifferencing(differences, rowLength, bandsPerBlock);
  }
  return decodeSamples(differences, dataType, true);
}

function assertBlockLength(bytes: Uint8Array, length: number): void {
  if (bytes.length < length) {
    throw new Error(`a block has ${bytes.length} of its ${length} bytes`);
  }
}

/** Converts the decompressed bytes of a block, which a predictor overwrites. */
export function decodeStoredBlock(
  bytes: Uint8Array,
  layout: TiffLayout,
  rowCount: number,
): Samples {
  const length = getRowBytes(layout) * rowCount;
  assertBlockLength(bytes, length);
  return convertToSamples(bytes.subarray(0, length), layout, rowCount);
}

interface BlockOptions {
  layout: TiffLayout;
  rowCount: number;
}

/** Returns bytes that the next call overwrites. Allocating them would take a fifth of a decode. */
function getScratchBytes(length: number): Uint8Array {
  if (length > MAX_SCRATCH_BYTES) {
    return new Uint8Array(length);
  }
  if (scratchBytes.length < length) {
    scratchBytes = new Uint8Array(length);
  }
  return scratchBytes.subarray(0, length);
}

/** Fills `output` from LZW or Deflate. geotiff's own decoders are 12 to 20 times slower than GDAL's. */
function decompressBlock(bytes: Uint8Array, layout: TiffLayout, output: Uint8Array): Uint8Array {
  const decompress = layout.compression === COMPRESSION.lzw ? decodeLzw : inflateZlib;
  assertBlockLength(decompress(bytes, output), output.length);
  return output;
}

export function decodeCompressedBlock(
  bytes: Uint8Array,
  {layout, rowCount}: BlockOptions,
): Samples {
  const stored = decompressBlock(bytes, layout, new Uint8Array(getRowBytes(layout) * rowCount));
  return decodeStoredBlock(stored, layout, rowCount);
}

/**
 * Decompresses as far as the last row of `sampling`, and converts only its rows, which is possible
 * since predictors work row by row.
 */
export function subsampleCompressedBlock(
  bytes: Uint8Array,
  {layout, sampling}: {layout: TiffLayout; sampling: BlockSampling},
): Samples {
  const {columns, rows} = sampling;
  const rowBytes = getRowBytes(layout);
  const length = (rows[rows.length - 1] + 1) * rowBytes;
  const stored = decompressBlock(bytes, layout, getScratchBytes(length));
  rows.forEach((row, index) =>
    stored.copyWithin(index * rowBytes, row * rowBytes, (row + 1) * rowBytes),
  );
  return subsampleBlock(
    decodeStoredBlock(stored, layout, rows.length),
    layout.blockWidth,
    {bandCount: layout.bandsPerBlock, dataType: layout.dataType},
    {columns, rows: rows.map((_row, index) => index)},
  );
}

/** Returns rows of half of `layout.blockWidth` pixels, which must be even. */
export function halveCompressedBlock(
  bytes: Uint8Array,
  {layout, rowCount, size, rules}: BlockOptions & {size: RasterSize; rules: AveragingRules},
): Samples {
  const stored = decompressBlock(bytes, layout, getScratchBytes(getRowBytes(layout) * rowCount));
  return halveBlock(decodeStoredBlock(stored, layout, size.height), layout.blockWidth, size, rules);
}
