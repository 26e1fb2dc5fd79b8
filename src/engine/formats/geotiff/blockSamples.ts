import {releaseBytes} from '../../io/releaseBytes';
import {decodeLzw} from '../../raster/codecs/lzw';
import {
  undoDifferencing,
  undoFloatPredictor,
  undoWideDifferencing,
} from '../../raster/codecs/predictor';
import {decompressZlib} from '../../raster/codecs/zlib';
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
/** What the codec workers decode. */
export const POOLED_COMPRESSIONS = [COMPRESSION.lzw, COMPRESSION.deflate, COMPRESSION.oldDeflate];
const PREDICTED_COMPRESSIONS = [...POOLED_COMPRESSIONS, COMPRESSION.zstd];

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

/** Takes LZW or Deflate. geotiff's own decoders are 12 to 20 times slower than GDAL's. */
async function decompressBlock(
  bytes: Uint8Array,
  {layout, rowCount}: BlockOptions,
): Promise<Uint8Array> {
  const length = getRowBytes(layout) * rowCount;
  return layout.compression === COMPRESSION.lzw
    ? decodeLzw(bytes, length)
    : decompressZlib(bytes, length);
}

export async function decodeCompressedBlock(
  bytes: Uint8Array,
  options: BlockOptions,
): Promise<Samples> {
  return decodeStoredBlock(await decompressBlock(bytes, options), options.layout, options.rowCount);
}

/** Converts only the rows of `sampling`, which is possible since predictors work row by row. */
export async function subsampleCompressedBlock(
  bytes: Uint8Array,
  options: BlockOptions & {sampling: BlockSampling},
): Promise<Samples> {
  const {layout, rowCount, sampling} = options;
  const rowBytes = getRowBytes(layout);
  const stored = await decompressBlock(bytes, options);
  assertBlockLength(stored, rowBytes * rowCount);
  sampling.rows.forEach((row, index) =>
    stored.copyWithin(index * rowBytes, row * rowBytes, (row + 1) * rowBytes),
  );
  const samples = subsampleBlock(
    decodeStoredBlock(stored, layout, sampling.rows.length),
    layout.blockWidth,
    {bandCount: layout.bandsPerBlock, dataType: layout.dataType},
    {columns: sampling.columns, rows: sampling.rows.map((_row, index) => index)},
  );
  releaseBytes(stored);
  return samples;
}
