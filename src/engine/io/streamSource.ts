import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {createBlockSource} from './blockSource';
import type {ByteSource} from './ByteSource';

const BLOCK_SIZE = BYTES_PER_MEGABYTE;
const CACHED_BLOCK_COUNT = 8;
/** A shapefile with memo fields is read from four files at once. */
const MAX_SIBLING_COUNT = 4;

/** Returns the pieces of a file from its start. It throws, at the latest at its end, for damage. */
export type StreamOpener = () => Iterator<Uint8Array>;

class StreamReader {
  offset = 0;
  private piece: Uint8Array = new Uint8Array(0);

  constructor(private readonly pieces: Iterator<Uint8Array>) {}

  /** Advances by `length` bytes, and copies them to `target` when it is given. */
  advance(length: number, target?: Uint8Array): void {
    for (let doneLength = 0; doneLength < length; ) {
      if (this.piece.length === 0) {
        this.piece = this.pieces.next().value;
      }
      const bytes = this.piece.subarray(0, length - doneLength);
      target?.set(bytes, doneLength);
      this.piece = this.piece.subarray(bytes.length);
      doneLength += bytes.length;
    }
    this.offset += length;
  }
}

/** Reads the whole stream, and so checks it. Copies it to `target` when that is given. */
function drainStream(openStream: StreamOpener, target?: Uint8Array): void {
  const pieces = openStream();
  for (let offset = 0, step = pieces.next(); !step.done; step = pieces.next()) {
    target?.set(step.value, offset);
    offset += step.value.length;
  }
}

/**
 * Holds whole files. Past `maxBytes` it drops the oldest, but never the last few that were loaded,
 * which a reader of sibling files uses in turn.
 */
export class StreamCache {
  private readonly files = new Map<StreamOpener, Uint8Array>();
  private byteCount = 0;

  constructor(private readonly maxBytes: number) {}

  load(openStream: StreamOpener, size: number): Uint8Array {
    return this.files.get(openStream) ?? this.add(openStream, size);
  }

  private add(openStream: StreamOpener, size: number): Uint8Array {
    for (const [key, file] of this.files) {
      if (this.byteCount + size > this.maxBytes && this.files.size >= MAX_SIBLING_COUNT) {
        this.files.delete(key);
        this.byteCount -= file.length;
      }
    }
    const bytes = new Uint8Array(size);
    drainStream(openStream, bytes);
    this.files.set(openStream, bytes);
    this.byteCount += size;
    return bytes;
  }
}

/**
 * Serves a file that can be read only forward, in little memory for as long as its reader scans it
 * from the start. Once the reader seeks back to any other offset, the whole file goes to `cache`.
 */
export function createStreamSource(
  name: string,
  size: number,
  openStream: StreamOpener,
  cache: StreamCache,
): ByteSource {
  let reader: StreamReader | undefined;
  let isRandomAccess = false;

  function readBlock(blockIndex: number): Uint8Array {
    const start = blockIndex * BLOCK_SIZE;
    if (!reader) {
      // Otherwise a reader that stops early would get bytes that no checksum has covered.
      drainStream(openStream);
    }
    if (!reader || start === 0) {
      reader = new StreamReader(openStream());
    }
    isRandomAccess ||= start < reader.offset;
    if (isRandomAccess) {
      // A view would keep the whole file in memory after `cache` has dropped it.
      return cache.load(openStream, size).slice(start, start + BLOCK_SIZE);
    }
    const block = new Uint8Array(Math.min(BLOCK_SIZE, size - start));
    reader.advance(start - reader.offset);
    reader.advance(block.length, block);
    return block;
  }

  return createBlockSource({
    name,
    size,
    blockSize: BLOCK_SIZE,
    cachedBlockCount: CACHED_BLOCK_COUNT,
    readBlock,
  });
}
