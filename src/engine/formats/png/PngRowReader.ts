import {Unzlib} from 'fflate';

import type {ByteSource} from '../../io/ByteSource';
import {createTruncatedError} from '../common/errors';
import {undoFilter} from './pngFilters';

export interface ByteRange {
  offset: number;
  length: number;
}

/** Deflate expands up to 1,032 times, so this bounds the memory of one step. */
const INPUT_STEP_BYTES = 32 * 1024;

function* readInput(source: ByteSource, chunks: ByteRange[]): Generator<Uint8Array, void> {
  for (const {offset, length} of chunks) {
    for (let start = 0; start < length; start += INPUT_STEP_BYTES) {
      yield source.readRange(offset + start, Math.min(INPUT_STEP_BYTES, length - start));
    }
  }
}

/** Decompresses and unfilters the rows of a PNG in their stored order. */
export class PngRowReader {
  private readonly input: Generator<Uint8Array, void>;
  private readonly pending: Uint8Array[] = [];
  private readonly inflater = new Unzlib(bytes => this.pending.push(bytes));
  private previousRow = new Uint8Array(0);

  constructor(
    private readonly source: ByteSource,
    dataChunks: ByteRange[],
    private readonly pixelBitCount: number,
  ) {
    this.input = readInput(source, dataChunks);
  }

  /** The first row of an image or interlace pass has no row above it. */
  readRow(width: number, isFirstRow: boolean): Uint8Array {
    const stored = this.readBytes(1 + Math.ceil((width * this.pixelBitCount) / 8));
    const row = stored.subarray(1);
    const previous = isFirstRow ? new Uint8Array(row.length) : this.previousRow;
    undoFilter(stored[0], row, previous, Math.ceil(this.pixelBitCount / 8));
    this.previousRow = row;
    return row;
  }

  private readBytes(length: number): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(length);
    for (let filled = 0; filled < length; ) {
      const available = this.pending.shift();
      if (!available) {
        this.inflateNextInput();
        continue;
      }
      const taken = available.subarray(0, length - filled);
      bytes.set(taken, filled);
      filled += taken.length;
      if (taken.length < available.length) {
        this.pending.unshift(available.subarray(taken.length));
      }
    }
    return bytes;
  }

  private inflateNextInput(): void {
    const next = this.input.next();
    if (next.done) {
      throw createTruncatedError(this.source.name);
    }
    this.inflater.push(next.value);
  }
}
