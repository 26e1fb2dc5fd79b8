import {BYTES_PER_MEGABYTE} from '../../model/limits';
import type {RasterSize} from '../../model/raster/geoTransform';
import {ByteLimitedCache} from './ByteLimitedCache';
import type {RasterLevel, RasterReader, Samples} from './RasterReader';
import {createSamples, getSampleSize} from './samples';
import {subsampleBlock} from './subsampleBlock';
import {TaskQueue} from './TaskQueue';

const MAX_CACHED_BYTES = 96 * BYTES_PER_MEGABYTE;
/** Enough blocks are decoded at a time to keep the codec workers busy while the file is read. */
const MAX_CONCURRENT_BLOCK_COUNT = 1024;
/** Of decoded blocks. Those that a format subsamples are never all in memory at their full size. */
const MAX_CONCURRENT_BYTES = {whole: 16 * BYTES_PER_MEGABYTE, subsampled: 64 * BYTES_PER_MEGABYTE};

export interface PixelWindow extends RasterSize {
  left: number;
  top: number;
}

export type SampleLayout = Pick<RasterReader, 'bandCount' | 'dataType'>;

/** The cells of a subsampled level that one block holds, along one axis. */
interface BlockSpan {
  blockIndex: number;
  firstCell: number;
  /** For each cell, the position of its pixel within the block. */
  positions: number[];
}

const blockCache = new ByteLimitedCache<Samples>(MAX_CACHED_BYTES);
/** Windows that are read at the same time share the blocks along their common edge. */
const pendingBlocks = new Map<string, Promise<Samples>>();
const queuesByLevel = new WeakMap<RasterLevel, {whole?: TaskQueue; subsampled?: TaskQueue}>();
const levelIds = new WeakMap<RasterLevel, number>();
let lastLevelId = 0;

function getLevelId(level: RasterLevel): number {
  const id = levelIds.get(level) ?? ++lastLevelId;
  levelIds.set(level, id);
  return id;
}

/**
 * Windows that are read at the same time share a queue, so that the file is still read from the top
 * down. A PNG would start again for every step upward.
 */
function getQueue(level: RasterLevel, layout: SampleLayout, step: number): TaskQueue {
  const blockKind = step > 1 && level.readSubsampledBlock ? 'subsampled' : 'whole';
  const blockBytes =
    level.blockWidth * level.blockHeight * layout.bandCount * getSampleSize(layout.dataType);
  const blockCount = Math.ceil(MAX_CONCURRENT_BYTES[blockKind] / blockBytes);
  const queues = queuesByLevel.get(level) ?? {};
  queuesByLevel.set(level, queues);
  return (queues[blockKind] ??= new TaskQueue(Math.min(MAX_CONCURRENT_BLOCK_COUNT, blockCount)));
}

/** A cell of `step` pixels takes the pixel at its middle; the last cell may be narrower. */
function listBlockSpans(
  start: number,
  count: number,
  step: number,
  length: number,
  blockLength: number,
): BlockSpan[] {
  const getPixel = (cell: number) => Math.min(cell * step + Math.floor(step / 2), length - 1);
  const getBlockIndex = (cell: number) => Math.floor(getPixel(cell) / blockLength);
  const spans: BlockSpan[] = [];
  let cell = start;
  while (cell > 0 && getBlockIndex(cell - 1) === getBlockIndex(start)) {
    cell--;
  }
  while (cell < start + count && cell * step < length) {
    const span: BlockSpan = {blockIndex: getBlockIndex(cell), firstCell: cell, positions: []};
    for (; cell * step < length && getBlockIndex(cell) === span.blockIndex; cell++) {
      span.positions.push(getPixel(cell) - span.blockIndex * blockLength);
    }
    spans.push(span);
  }
  return spans;
}

async function readCells(
  level: RasterLevel,
  layout: SampleLayout,
  columns: BlockSpan,
  rows: BlockSpan,
): Promise<Samples> {
  const sampling = {columns: columns.positions, rows: rows.positions};
  if (level.readSubsampledBlock) {
    return level.readSubsampledBlock(columns.blockIndex, rows.blockIndex, sampling);
  }
  const block = await level.readBlock(columns.blockIndex, rows.blockIndex);
  return subsampleBlock(block, level.blockWidth, layout, sampling);
}

/**
 * Reads a window of a level, interleaved by pixel. With `step`, the level is subsampled to one
 * cell for `step` x `step` pixels, and `window` counts cells. It must start inside the
 * level; cells beyond its right and bottom edges are 0.
 * Only the subsampled blocks are cached, so an overview of a large file takes little memory.
 */
export async function readWindow(
  level: RasterLevel,
  layout: SampleLayout,
  window: PixelWindow,
  step = 1,
  cache = blockCache,
): Promise<Samples> {
  const {bandCount, dataType} = layout;
  const output = createSamples(dataType, window.width * window.height * bandCount);

  async function decodeBlock(key: string, columns: BlockSpan, rows: BlockSpan): Promise<Samples> {
    const samples = await (step === 1
      ? level.readBlock(columns.blockIndex, rows.blockIndex)
      : readCells(level, layout, columns, rows));
    // A view of a larger buffer would keep all of that buffer in memory.
    cache.set(key, samples.byteLength < samples.buffer.byteLength ? samples.slice() : samples);
    return samples;
  }

  function loadBlock(columns: BlockSpan, rows: BlockSpan): Samples | Promise<Samples> {
    const key = `${getLevelId(level)}/${step}/${columns.blockIndex}/${rows.blockIndex}`;
    const knownBlock = cache.get(key) ?? pendingBlocks.get(key);
    if (knownBlock) {
      return knownBlock;
    }
    const block = decodeBlock(key, columns, rows).finally(() => pendingBlocks.delete(key));
    pendingBlocks.set(key, block);
    return block;
  }

  async function copyBlock(columns: BlockSpan, rows: BlockSpan): Promise<void> {
    const samples = await loadBlock(columns, rows);
    const rowWidth = step === 1 ? level.blockWidth : columns.positions.length;
    const left = Math.max(window.left, columns.firstCell);
    const right = Math.min(
      window.left + window.width,
      columns.firstCell + columns.positions.length,
    );
    const bottom = Math.min(window.top + window.height, rows.firstCell + rows.positions.length);
    for (let row = Math.max(window.top, rows.firstCell); row < bottom; row++) {
      const start = ((row - rows.firstCell) * rowWidth + left - columns.firstCell) * bandCount;
      const target = ((row - window.top) * window.width + left - window.left) * bandCount;
      output.set(samples.subarray(start, start + (right - left) * bandCount), target);
    }
  }

  const columnSpans = listBlockSpans(
    window.left,
    window.width,
    step,
    level.width,
    level.blockWidth,
  );
  const rowSpans = listBlockSpans(window.top, window.height, step, level.height, level.blockHeight);
  const queue = getQueue(level, layout, step);
  await Promise.all(
    rowSpans.flatMap(rows => columnSpans.map(columns => queue.run(() => copyBlock(columns, rows)))),
  );
  return output;
}
