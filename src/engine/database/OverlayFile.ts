import type {ByteSource} from '../io/ByteSource';
import {releaseBytes} from '../io/releaseBytes';

const BLOCK_SIZE = 16384;
/** Enough for a part of a snapshot, so that writing a layer of any size allocates no more. */
const MAX_SPARE_BLOCK_COUNT = 512;

/** The blocks of closed files. See `releaseBytes` for why reusing them is better than freeing. */
const spareBlocks: Uint8Array[] = [];

/** A writable file over read-only bytes. Written blocks stay in memory. */
export class OverlayFile {
  size: number;
  private readonly blocks = new Map<number, Uint8Array>();

  constructor(private readonly base: ByteSource | null) {
    this.size = base?.size ?? 0;
  }

  /** Fills `target` from `offset`, with zeros past the end of the file. */
  read(target: Uint8Array, offset: number): void {
    forEachBlock(offset, target.length, (blockIndex, blockOffset, start, length) => {
      const piece = target.subarray(start, start + length);
      const block = this.blocks.get(blockIndex);
      if (block) {
        piece.set(block.subarray(blockOffset, blockOffset + length));
      } else {
        piece.fill(0, this.readBase(piece, offset + start));
      }
    });
  }

  write(bytes: Uint8Array, offset: number): void {
    forEachBlock(offset, bytes.length, (blockIndex, blockOffset, start, length) => {
      let block = this.blocks.get(blockIndex);
      if (!block) {
        block = spareBlocks.pop() ?? new Uint8Array(BLOCK_SIZE);
        this.read(block, blockIndex * BLOCK_SIZE);
        this.blocks.set(blockIndex, block);
      }
      block.set(bytes.subarray(start, start + length), blockOffset);
    });
    this.size = Math.max(this.size, offset + bytes.length);
  }

  /** Frees the written blocks. */
  close(): void {
    for (const block of this.blocks.values()) {
      if (spareBlocks.length < MAX_SPARE_BLOCK_COUNT) {
        spareBlocks.push(block);
      } else {
        releaseBytes(block);
      }
    }
    this.blocks.clear();
  }

  /** Each chunk is valid until the next is requested. */
  *readChunks(chunkSize: number): Generator<Uint8Array> {
    const buffer = new Uint8Array(Math.min(chunkSize, this.size));
    for (let offset = 0; offset < this.size; offset += chunkSize) {
      const chunk = buffer.subarray(0, this.size - offset);
      this.read(chunk, offset);
      yield chunk;
    }
  }

  /** Returns the number of bytes that the base has at `offset`. */
  private readBase(target: Uint8Array, offset: number): number {
    if (this.base?.readInto) {
      return this.base.readInto(target, offset);
    }
    const bytes = this.base?.readRange(offset, target.length) ?? [];
    target.set(bytes);
    return bytes.length;
  }
}

/** Splits a range at block boundaries. `start` is relative to the range. */
function forEachBlock(
  offset: number,
  length: number,
  visit: (blockIndex: number, blockOffset: number, start: number, length: number) => void,
): void {
  for (let start = 0; start < length; ) {
    const blockOffset = (offset + start) % BLOCK_SIZE;
    const pieceLength = Math.min(BLOCK_SIZE - blockOffset, length - start);
    visit(Math.floor((offset + start) / BLOCK_SIZE), blockOffset, start, pieceLength);
    start += pieceLength;
  }
}
