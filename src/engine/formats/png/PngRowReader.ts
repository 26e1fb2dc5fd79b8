import type {ByteSource} from '../../io/ByteSource';
import {ZlibReader} from '../../raster/codecs/ZlibReader';
import {createTruncatedError} from '../common/errors';
import {undoFilter} from './pngFilters';

export interface ByteRange {
  offset: number;
  length: number;
}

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
  private readonly stream: ZlibReader;
  /** Each is a filter type and a row. */
  private current = new Uint8Array(0);
  private previous = new Uint8Array(0);

  constructor(
    private readonly source: ByteSource,
    dataChunks: ByteRange[],
    private readonly pixelBitCount: number,
  ) {
    this.stream = new ZlibReader(readInput(source, dataChunks));
  }

  /**
   * The result is valid until the next call.
   * @param isFirstRow Of an image or an interlace pass, whose other rows have the same `width`.
   */
  readRow(width: number, isFirstRow: boolean): Uint8Array {
    if (isFirstRow) {
      const length = 1 + Math.ceil((width * this.pixelBitCount) / 8);
      [this.current, this.previous] = [new Uint8Array(length), new Uint8Array(length)];
    } else {
      [this.current, this.previous] = [this.previous, this.current];
    }
    if (!this.stream.readInto(this.current)) {
      throw createTruncatedError(this.source.name);
    }
    const row = this.current.subarray(1);
    undoFilter(this.current[0], row, this.previous.subarray(1), Math.ceil(this.pixelBitCount / 8));
    return row;
  }
}
