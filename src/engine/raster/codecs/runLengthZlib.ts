/**
 * A zlib encoder (RFC 1950, RFC 1951) that matches only runs of one byte. On differenced pixels it
 * compresses about as well as the web engine's encoder, whose level is fixed, and is much faster.
 */

import {releaseBytes} from '../../io/releaseBytes';

const ZLIB_HEADER = [0x78, 0x01];
const END_OF_BLOCK = 256;
const FIRST_LENGTH_SYMBOL = 257;
const SYMBOL_COUNT = 286;
const MAX_CODE_BIT_COUNT = 15;
/** Shorter runs cost more than their literals. */
const MIN_RUN_LENGTH = 8;
const MAX_RUN_LENGTH = 257;
const TOKEN_COUNT = END_OF_BLOCK + MAX_RUN_LENGTH + 1;
const BIT_COUNT_WIDTH = 5;
const CODE_LENGTH_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];
/** Bounds the zlib header, the code table and the checksum. */
const MAX_OVERHEAD_BYTES = 256;
const ADLER_MODULUS = 65521;
/** The checksum's sums stay within 31 bits for this many bytes. */
const ADLER_STEP_BYTES = 3800;

class BitWriter {
  length = 0;
  private buffer = 0;
  private bitCount = 0;

  constructor(readonly bytes: Uint8Array) {}

  /** Writes up to 16 bits, least significant first. */
  writeBits(value: number, bitCount: number): void {
    this.buffer |= value << this.bitCount;
    this.bitCount += bitCount;
    this.flushBytes();
  }

  /** Stores a whole word for each token and keeps its complete bytes, which needs no branch. */
  writeTokens(tokens: Uint16Array, tokenCodes: Int32Array): void {
    const view = new DataView(this.bytes.buffer);
    let {buffer, bitCount, length} = this;
    for (let index = 0; index < tokens.length; index++) {
      const code = tokenCodes[tokens[index]];
      buffer |= (code >> BIT_COUNT_WIDTH) << bitCount;
      bitCount += code & ((1 << BIT_COUNT_WIDTH) - 1);
      view.setInt32(length, buffer, true);
      length += bitCount >> 3;
      buffer >>= bitCount & ~7;
      bitCount &= 7;
    }
    Object.assign(this, {buffer, bitCount, length});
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

/** A token below 256 is a literal; a larger one is 256 plus the length of a run. */
function tokenize(bytes: Uint8Array): Uint16Array {
  const tokens = new Uint16Array(bytes.length);
  let count = 0;
  for (let offset = 0; offset < bytes.length; ) {
    const byte = bytes[offset++];
    tokens[count++] = byte;
    const lastOfShortestRun = offset + MIN_RUN_LENGTH - 1;
    // Several bytes are compared at once, since a single one matches too often to be predicted.
    if (
      lastOfShortestRun < bytes.length &&
      ((bytes[offset] ^ byte) | (bytes[offset + 1] ^ byte) | (bytes[lastOfShortestRun] ^ byte)) ===
        0
    ) {
      const limit = Math.min(bytes.length, offset + MAX_RUN_LENGTH);
      let end = offset;
      while (end < limit && bytes[end] === byte) {
        end++;
      }
      if (end > lastOfShortestRun) {
        tokens[count++] = END_OF_BLOCK + end - offset;
        offset = end;
      }
    }
  }
  return tokens.subarray(0, count);
}

/** Each four length symbols, from the ninth on, take one more extra bit. */
function getRunCode(token: number): {symbol: number; extraBitCount: number; extraBits: number} {
  const excess = token - END_OF_BLOCK - 3;
  const extraBitCount = Math.max(0, 29 - Math.clz32(excess));
  return {
    symbol: FIRST_LENGTH_SYMBOL + 4 * extraBitCount + (excess >> extraBitCount),
    extraBitCount,
    extraBits: excess & ((1 << extraBitCount) - 1),
  };
}

function countSymbols(tokens: Uint16Array): Uint32Array {
  const tokenCounts = new Uint32Array(TOKEN_COUNT);
  for (let index = 0; index < tokens.length; index++) {
    tokenCounts[tokens[index]]++;
  }
  const counts = new Uint32Array(SYMBOL_COUNT);
  counts.set(tokenCounts.subarray(0, END_OF_BLOCK));
  counts[END_OF_BLOCK] = 1;
  for (let token = END_OF_BLOCK + MIN_RUN_LENGTH; token < TOKEN_COUNT; token++) {
    counts[getRunCode(token).symbol] += tokenCounts[token];
  }
  return counts;
}

/** Returns the bits of each token, shifted left by `BIT_COUNT_WIDTH`, plus their count. */
function createTokenCodes(codes: Uint16Array, lengths: Uint8Array): Int32Array {
  return Int32Array.from({length: TOKEN_COUNT}, (_, token) => {
    if (token < END_OF_BLOCK + MIN_RUN_LENGTH) {
      return (codes[token] << BIT_COUNT_WIDTH) | lengths[token];
    }
    const {symbol, extraBits, extraBitCount} = getRunCode(token);
    const bits = codes[symbol] | (extraBits << lengths[symbol]);
    // The further bit, a zero, is the code of distance 1.
    return (bits << BIT_COUNT_WIDTH) | (lengths[symbol] + extraBitCount + 1);
  });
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

function reverseBits(value: number, bitCount: number): number {
  let reversed = 0;
  for (let bit = 0; bit < bitCount; bit++) {
    reversed = (reversed << 1) | ((value >> bit) & 1);
  }
  return reversed;
}

function assignCanonicalCodes(lengths: Uint8Array): Uint16Array {
  const codes = new Uint16Array(SYMBOL_COUNT);
  for (let length = 1, code = 0; length <= MAX_CODE_BIT_COUNT; length++, code <<= 1) {
    for (
      let symbol = lengths.indexOf(length);
      symbol >= 0;
      symbol = lengths.indexOf(length, symbol + 1)
    ) {
      codes[symbol] = reverseBits(code++, length);
    }
  }
  return codes;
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

function computeAdlerChecksum(bytes: Uint8Array): number[] {
  let low = 1;
  let high = 0;
  for (let start = 0; start < bytes.length; start += ADLER_STEP_BYTES) {
    const end = Math.min(bytes.length, start + ADLER_STEP_BYTES);
    for (let offset = start; offset < end; offset++) {
      low += bytes[offset];
      high += low;
    }
    low %= ADLER_MODULUS;
    high %= ADLER_MODULUS;
  }
  return [high >> 8, high & 0xff, low >> 8, low & 0xff];
}

/** @param bytes At least one byte. */
export function compressZlib(bytes: Uint8Array): Uint8Array {
  const tokens = tokenize(bytes);
  const lengths = computeCodeLengths(countSymbols(tokens));
  const codes = assignCanonicalCodes(lengths);
  const writer = new BitWriter(new Uint8Array(2 * bytes.length + MAX_OVERHEAD_BYTES));
  ZLIB_HEADER.forEach(byte => writer.writeBits(byte, 8));
  writeBlockHeader(writer, lengths);
  writer.writeTokens(tokens, createTokenCodes(codes, lengths));
  writer.writeBits(codes[END_OF_BLOCK], lengths[END_OF_BLOCK]);
  writer.alignToByte();
  computeAdlerChecksum(bytes).forEach(byte => writer.writeBits(byte, 8));
  writer.alignToByte();
  const compressed = writer.bytes.slice(0, writer.length);
  [tokens, writer.bytes].forEach(releaseBytes);
  return compressed;
}
