import type {ByteSource} from './ByteSource';
import {releaseReceivedBytes} from './releaseBytes';

interface BlockSourceOptions {
  name: string;
  size: number;
  blockSize: number;
  cachedBlockCount: number;
  readBlock(blockIndex: number): Uint8Array;
  /** With true, blocks are freed and their bytes kept in reused buffers, so every range is a copy. */
  releasesBlocks?: boolean;
}

/** Serves ranges from fixed-size blocks, keeping the most recently used ones. */
export function createBlockSource(options: BlockSourceOptions): ByteSource {
  const {name, size, blockSize, cachedBlockCount, readBlock, releasesBlocks} = options;
  const blocks = new Map<number, Uint8Array>();
  let lastIndex = -1;
  let lastBlock: Uint8Array = new Uint8Array(0);

  function evictOldestBlock(): Uint8Array {
    // A Map iterates in insertion order, so its first key is the least recently used.
    const [[oldestIndex, oldestBlock]] = blocks;
    blocks.delete(oldestIndex);
    return oldestBlock;
  }

  function loadBlock(blockIndex: number): Uint8Array {
    const block = readBlock(blockIndex);
    const evictedBlock = blocks.size >= cachedBlockCount ? evictOldestBlock() : null;
    if (!releasesBlocks || evictedBlock?.length !== block.length) {
      return block;
    }
    evictedBlock.set(block);
    releaseReceivedBytes(block);
    return evictedBlock;
  }

  function getBlock(blockIndex: number): Uint8Array {
    if (blockIndex !== lastIndex) {
      lastBlock = blocks.get(blockIndex) ?? loadBlock(blockIndex);
      lastIndex = blockIndex;
      blocks.delete(blockIndex);
      blocks.set(blockIndex, lastBlock);
    }
    return lastBlock;
  }

  function readWithinBlock(offset: number, end: number): Uint8Array {
    const blockIndex = Math.floor(offset / blockSize);
    const blockStart = blockIndex * blockSize;
    return getBlock(blockIndex).subarray(offset - blockStart, end - blockStart);
  }

  function readInto(target: Uint8Array, offset: number): number {
    const end = Math.min(offset + target.length, size);
    for (let start = offset; start < end; start += blockSize - (start % blockSize)) {
      target.set(readWithinBlock(start, end), start - offset);
    }
    return Math.max(0, end - offset);
  }

  function readRange(offset: number, length: number): Uint8Array {
    const end = Math.min(offset + length, size);
    if (!(offset >= 0 && offset < end)) {
      return new Uint8Array(0);
    }
    const head = readWithinBlock(offset, end);
    if (head.length === end - offset) {
      return releasesBlocks ? head.slice() : head;
    }
    const bytes = new Uint8Array(end - offset);
    readInto(bytes, offset);
    return bytes;
  }

  return {name, size, readRange, readInto};
}
