/**
 * A zlib encoder (RFC 1950, RFC 1951) that matches only runs of one byte. On differenced pixels it
 * compresses about as well as the web engine's encoder, whose level is fixed, and is much faster.
 */

import {releaseBytes} from '../../io/releaseBytes';
import {computeAdler32} from './adler32';
import {assignCanonicalCodes, MAX_CODE_BIT_COUNT, reverseBits} from './huffmanTable';
import {CODE_LENGTH_ORDER, END_OF_BLOCK, FIRST_LENGTH_SYMBOL} from './inflate';

const ZLIB_HEADER = [0x78, 0x01];
const SYMBOL_COUNT = 286;
/** Two words. Shorter runs cost more than their literals. */
const MIN_RUN_LENGTH = 8;
const MAX_RUN_LENGTH = 257;
const BIT_COUNT_WIDTH = 5;
/** Bounds the zlib header, the code table and the checksum. */
const MAX_OVERHEAD_BYTES = 256;

class BitWriter {
  length = 0;
  private buffer = 0;
  private bitCount = 0;

  private readonly view: DataView;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer);
  }

  /** Writes up to 16 bits, least significant first. */
  writeBits(value: number, bitCount: number): void {
    this.buffer |= value << this.bitCount;
    this.bitCount += bitCount;
    this.flushBytes();
  }

  /** Stores a whole word for each literal and keeps its complete bytes, which needs no branch. */
  writeLiterals(source: Uint8Array, start: number, end: number, packedCodes: Int32Array): void {
    const {view} = this;
    let {buffer, bitCount, length} = this;
    for (let index = start; index < end; index++) {
      const code = packedCodes[source[index]];
      buffer |= (code >> BIT_COUNT_WIDTH) << bitCount;
      bitCount += code & ((1 << BIT_COUNT_WIDTH) - 1);
      view.setInt32(length, buffer, true);
      length += bitCount >> 3;
      buffer >>= bitCount & ~7;
      bitCount &= 7;
    }
    this.buffer = buffer;
    this.bitCount = bitCount;
    this.length = length;
  }

  alignToByte(): void {
    this.bitCount = (this.bitCount + 7) & ~7;
    this.flushBytes();
  }

  private flushBytes(): void {
    for (; this.bitCount >= 8; this.bitCount -= 8) {
      this.bytes[this.length++] = this.buffer;
      this.buffer >>>= 8;
    }
  }
}

/** Bytes that repeat the one before `start`. */
interface Run {
  start: number;
  end: number;
}

/** Compares words at steps of `MIN_RUN_LENGTH`, so it may miss a run of under twice that length. */
function findRuns(bytes: Uint8Array): Run[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const runs: Run[] = [];
  for (let start = 1; start + MIN_RUN_LENGTH <= bytes.length; ) {
    const byte = bytes[start - 1];
    const word = Math.imul(byte, 0x01010101);
    let end = start + MIN_RUN_LENGTH;
    if (((view.getInt32(start, true) ^ word) | (view.getInt32(start + 4, true) ^ word)) === 0) {
      const previousEnd = runs.length > 0 ? runs[runs.length - 1].end : 1;
      while (start > previousEnd && bytes[start - 2] === byte) {
        start--;
      }
      const limit = Math.min(bytes.length, start + MAX_RUN_LENGTH);
      while (end < limit && bytes[end] === byte) {
        end++;
      }
      runs.push({start, end});
    }
    start = end;
  }
  return runs;
}

/** Each four length symbols, from the ninth on, take one more extra bit. */
function getRunCode({start, end}: Run): {symbol: number; extraBitCount: number; extraBits: number} {
  const excess = end - start - 3;
  const extraBitCount = Math.max(0, 29 - Math.clz32(excess));
  return {
    symbol: FIRST_LENGTH_SYMBOL + 4 * extraBitCount + (excess >> extraBitCount),
    extraBitCount,
    extraBits: excess & ((1 << extraBitCount) - 1),
  };
}

function countLiterals(bytes: Uint8Array, start: number, end: number, counts: Uint32Array): void {
  for (let index = start; index < end; index++) {
    counts[bytes[index]]++;
  }
}

function countSymbols(bytes: Uint8Array, runs: Run[]): Uint32Array {
  const counts = new Uint32Array(SYMBOL_COUNT);
  let offset = 0;
  for (const run of runs) {
    countLiterals(bytes, offset, run.start, counts);
    counts[getRunCode(run).symbol]++;
    offset = run.end;
  }
  countLiterals(bytes, offset, bytes.length, counts);
  counts[END_OF_BLOCK] = 1;
  return counts;
}

function writeSymbols(
  writer: BitWriter,
  bytes: Uint8Array,
  runs: Run[],
  lengths: Uint8Array,
): void {
  const codes = assignCanonicalCodes(lengths);
  const packedCodes = Int32Array.from(
    codes,
    (code, symbol) => (code << BIT_COUNT_WIDTH) | lengths[symbol],
  );
  let offset = 0;
  for (const run of runs) {
    const {symbol, extraBits, extraBitCount} = getRunCode(run);
    writer.writeLiterals(bytes, offset, run.start, packedCodes);
    writer.writeBits(codes[symbol], lengths[symbol]);
    // The further bit, a zero, is the code of distance 1.
    writer.writeBits(extraBits, extraBitCount + 1);
    offset = run.end;
  }
  writer.writeLiterals(bytes, offset, bytes.length, packedCodes);
  writer.writeBits(codes[END_OF_BLOCK], lengths[END_OF_BLOCK]);
}

/** Builds a Huffman tree, and flattens the counts until it is shallow enough. */
function computeCodeLengths(counts: Uint32Array): Uint8Array {
  const lengths = new Uint8Array(SYMBOL_COUNT);
  const leaves = Array.from(counts, (count, symbol) => ({count, symbols: [symbol]}))
    .filter(({count}) => count > 0)
    .sort((first, second) => first.count - second.count);
  const branches: typeof leaves = [];
  const takeRarest = () =>
    (branches.length === 0 || leaves[0]?.count <= branches[0].count ? leaves : branches).splice(
      0,
      1,
    )[0];
  while (leaves.length + branches.length > 1) {
    const [first, second] = [takeRarest(), takeRarest()];
    const symbols = [...first.symbols, ...second.symbols];
    symbols.forEach(symbol => lengths[symbol]++);
    branches.push({count: first.count + second.count, symbols});
  }
  return Math.max(...lengths) <= MAX_CODE_BIT_COUNT
    ? lengths
    : computeCodeLengths(counts.map(count => Math.ceil(count / 8)));
}

/** Starts the only block. Every code length is stored as itself, in four bits. */
function writeBlockHeader(writer: BitWriter, lengths: Uint8Array): void {
  const isFinalDynamicBlock = 0b101;
  const distanceCodeLengths = [1];
  writer.writeBits(isFinalDynamicBlock, 3);
  writer.writeBits(SYMBOL_COUNT - FIRST_LENGTH_SYMBOL, 5);
  writer.writeBits(distanceCodeLengths.length - 1, 5);
  writer.writeBits(CODE_LENGTH_ORDER.length - 4, 4);
  CODE_LENGTH_ORDER.forEach(symbol => writer.writeBits(symbol <= MAX_CODE_BIT_COUNT ? 4 : 0, 3));
  [...lengths, ...distanceCodeLengths].forEach(length =>
    writer.writeBits(reverseBits(length, 4), 4),
  );
}

/** @param bytes At least one byte. */
export function compressZlib(bytes: Uint8Array): Uint8Array {
  const runs = findRuns(bytes);
  const lengths = computeCodeLengths(countSymbols(bytes, runs));
  const writer = new BitWriter(new Uint8Array(2 * bytes.length + MAX_OVERHEAD_BYTES));
  ZLIB_HEADER.forEach(byte => writer.writeBits(byte, 8));
  writeBlockHeader(writer, lengths);
  writeSymbols(writer, bytes, runs, lengths);
  writer.alignToByte();
  const checksum = computeAdler32(bytes);
  [24, 16, 8, 0].forEach(shift => writer.writeBits((checksum >>> shift) & 0xff, 8));
  writer.alignToByte();
  const compressed = writer.bytes.slice(0, writer.length);
  releaseBytes(writer.bytes);
  return compressed;
}
