import {
  subsampleRgbDifferences,
  undoDifferencing,
  undoFloatPredictor,
  undoWideDifferencing,
} from '../../raster/codecs/predictor';
import type {BlockSampling, Samples} from '../../raster/RasterReader';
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
const PREDICTED_COMPRESSIONS = [
  COMPRESSION.lzw,
  COMPRESSION.deflate,
  COMPRESSION.oldDeflate,
  COMPRESSION.zstd,
];

function getPredictor({compression, predictor}: TiffLayout): number {
  return PREDICTED_COMPRESSIONS.includes(compression) ? predictor : PREDICTOR.none;
}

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
  const predictor = getPredictor(layout);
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

/** Converts only the rows of `sampling`, since predictors work row by row. Overwrites `bytes`. */
export function subsampleStoredBlock(
  bytes: Uint8Array,
  layout: TiffLayout,
  {columns, rows}: BlockSampling,
): Samples {
  const rowBytes = getRowBytes(layout);
  assertBlockLength(bytes, (rows[rows.length - 1] + 1) * rowBytes);
  const isRgb = layout.dataType === 'Byte' && layout.bitCount === 8 && layout.bandsPerBlock === 3;
  if (isRgb && getPredictor(layout) === PREDICTOR.differencing) {
    return subsampleRgbDifferences(bytes, rowBytes, {columns, rows});
  }
  rows.forEach((row, index) =>
    bytes.copyWithin(index * rowBytes, row * rowBytes, (row + 1) * rowBytes),
  );
  return subsampleBlock(
    decodeStoredBlock(bytes, layout, rows.length),
    layout.blockWidth,
    {bandCount: layout.bandsPerBlock, dataType: layout.dataType},
    {columns, rows: rows.map((_row, index) => index)},
  );
}
