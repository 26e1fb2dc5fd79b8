import type {RasterDataType} from '../../../model/rasterLayer';
import type {ByteSource} from '../../io/ByteSource';
import type {RasterLevel, Samples} from '../../raster/RasterReader';
import {createSamples, decodeSamples} from '../../raster/samples';
import {createDataView, readExactly} from '../common/binary';
import {createDamagedError, createTruncatedError, createUnsupportedError} from '../common/errors';
import {PIXEL_TYPES, type HfaRecord} from './hfaDictionary';
import {findChild, type HfaNode} from './hfaTree';

const RUN_HEADER = {minimum: 0, runCount: 4, valuesOffset: 8, bitCount: 12, size: 13};
/** The run count of a block that is bit-packed but has no runs. */
const NO_RUNS = -1;
const SPILL_FLAGS_HEADER_BYTES = 20;
/** Blocks are 64 or 512 pixels square, and GDAL writes none over 2048. */
const MAX_BLOCK_PIXEL_COUNT = 2048 ** 2;

export interface HfaBand extends RasterLevel {
  dataType: RasterDataType;
}

/** Returns null for a block that was never written. */
type BlockLoader = (
  column: number,
  row: number,
) => {bytes: Uint8Array; isCompressed: boolean} | null;

interface BlockGrid {
  columnCount: number;
  rowCount: number;
  blockBytes: number;
}

/** Values of less than a byte start at the least significant bit; wider ones are big-endian. */
function readPackedValue(view: DataView, start: number, index: number, bitCount: number): number {
  if (bitCount === 0) {
    return 0;
  }
  const offset = start + ((index * bitCount) >> 3);
  if (bitCount <= 8) {
    return (view.getUint8(offset) >> ((index * bitCount) & 7)) & ((1 << bitCount) - 1);
  }
  return bitCount === 16 ? view.getUint16(offset) : view.getInt32(offset);
}

function decompressBlock(bytes: Uint8Array, pixelCount: number): Int32Array {
  const view = createDataView(bytes);
  const minimum = view.getInt32(RUN_HEADER.minimum, true);
  const bitCount = view.getUint8(RUN_HEADER.bitCount);
  const runCount = view.getInt32(RUN_HEADER.runCount, true);
  const values = new Int32Array(pixelCount);
  if (runCount === NO_RUNS) {
    return values.map(
      (_, index) => minimum + readPackedValue(view, RUN_HEADER.size, index, bitCount),
    );
  }
  const valuesOffset = view.getInt32(RUN_HEADER.valuesOffset, true);
  for (let run = 0, offset = RUN_HEADER.size, index = 0; run < runCount; run++) {
    // The top two bits of a run length count its further bytes.
    const firstByte = view.getUint8(offset++);
    let length = firstByte & 0x3f;
    for (let remaining = firstByte >> 6; remaining > 0; remaining--) {
      length = length * 256 + view.getUint8(offset++);
    }
    values.fill(
      minimum + readPackedValue(view, valuesOffset, run, bitCount),
      index,
      index + length,
    );
    index += length;
  }
  return values;
}

function createInternalLoader(source: ByteSource, state: HfaRecord, grid: BlockGrid): BlockLoader {
  const blocks = (state.records.get('blockinfo') ?? []).map(block => ({
    offset: block.getNumber('offset'),
    size: block.getNumber('compressionType') ? block.getNumber('size') : grid.blockBytes,
    isValid: block.getNumber('logvalid') !== 0,
    isCompressed: block.getNumber('compressionType') !== 0,
  }));
  if (!(blocks.length >= grid.columnCount * grid.rowCount)) {
    throw createDamagedError(source.name, `a band lists only ${blocks.length} blocks`);
  }
  if (blocks.some(({offset, size, isValid}) => isValid && offset + size > source.size)) {
    throw createTruncatedError(source.name);
  }
  return (column, row) => {
    const {offset, size, isValid, isCompressed} = blocks[row * grid.columnCount + column];
    return isValid ? {bytes: readExactly(source, offset, size), isCompressed} : null;
  };
}

/** The `.ige` file holds uncompressed blocks, alternating between the bands. */
function createSpillLoader(spill: ByteSource, stack: HfaRecord, grid: BlockGrid): BlockLoader {
  const [flagsOffset, dataOffset] = ['layerStackValidFlagsOffset', 'layerStackDataOffset'].map(
    name => {
      const [low, high] = stack.getNumbers(name);
      return high * 2 ** 32 + low;
    },
  );
  const bandCount = stack.getNumber('layerStackCount');
  if (dataOffset + grid.columnCount * grid.rowCount * bandCount * grid.blockBytes > spill.size) {
    throw createTruncatedError(spill.name);
  }
  return (column, row) => {
    const flagOffset =
      flagsOffset +
      SPILL_FLAGS_HEADER_BYTES +
      row * Math.ceil(grid.columnCount / 8) +
      (column >> 3);
    const index =
      (row * grid.columnCount + column) * bandCount + stack.getNumber('layerStackIndex');
    const isValid = (readExactly(spill, flagOffset, 1)[0] >> (column & 7)) & 1;
    return isValid
      ? {
          bytes: readExactly(spill, dataOffset + index * grid.blockBytes, grid.blockBytes),
          isCompressed: false,
        }
      : null;
  };
}

/** Opens an `Eimg_Layer` or one of its overviews. */
export function openHfaBand(
  source: ByteSource,
  node: HfaNode,
  noData: number | null,
  openSpillFile: () => ByteSource,
): HfaBand {
  const layer = node.readRecord();
  const [width, height, blockWidth, blockHeight] = [
    'width',
    'height',
    'blockWidth',
    'blockHeight',
  ].map(name => layer.getNumber(name));
  const pixelType = PIXEL_TYPES.at(layer.getNumber('pixelType'));
  const storage = findChild(node, 'RasterDMS') ?? findChild(node, 'ExternalRasterDMS');
  if (!pixelType || !storage) {
    throw createUnsupportedError(source.name, pixelType ? 'virtual IMG' : 'complex IMG');
  }
  const {dataType, bitCount} = pixelType;
  const pixelCount = blockWidth * blockHeight;
  if (pixelCount > MAX_BLOCK_PIXEL_COUNT) {
    throw createDamagedError(source.name, `invalid block size ${blockWidth} x ${blockHeight}`);
  }
  const grid = {
    columnCount: Math.ceil(width / blockWidth),
    rowCount: Math.ceil(height / blockHeight),
    blockBytes: Math.ceil((pixelCount * bitCount) / 8),
  };
  const loadBlock =
    storage.name === 'RasterDMS'
      ? createInternalLoader(source, storage.readRecord(), grid)
      : createSpillLoader(openSpillFile(), storage.readRecord(), grid);

  async function readBlock(column: number, row: number): Promise<Samples> {
    const block = loadBlock(column, row);
    const samples = createSamples(dataType, pixelCount);
    if (!block) {
      return samples.fill(noData ?? 0);
    }
    if (block.isCompressed) {
      const values = decompressBlock(block.bytes, pixelCount);
      // Floating-point samples are compressed as their bit patterns.
      samples.set(dataType === 'Float32' ? new Float32Array(values.buffer) : values);
      return samples;
    }
    const view = createDataView(block.bytes);
    return bitCount < 8
      ? samples.map((_, index) => readPackedValue(view, 0, index, bitCount))
      : decodeSamples(block.bytes, dataType, true);
  }

  return {width, height, blockWidth, blockHeight, dataType, readBlock};
}
