/**
 * A zlib stream (RFC 1950, RFC 1951) of Huffman-coded bytes and runs, as zlib's `Z_RLE` writes.
 * Antialiased line work has few longer repeats, so searching for them, as fflate always does, takes
 * five times as long for a result of the same size.
 */

const ZLIB_HEADER = [0x78, 0x01];
const FINAL_DYNAMIC_BLOCK = 0b101;
const END_OF_BLOCK = 256;
const SYMBOL_COUNT = 286;
const MAX_CODE_LENGTH = 15;
/** Only runs of these lengths are coded, since their symbols take no extra bits. */
const LONG_RUN = {length: 258, symbol: 285};
const SHORT_RUN = {length: 8, symbol: 262};
/** The order in which a block header lists the lengths of its code length codes. */
const CODE_LENGTH_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];
const MAX_OVERHEAD_BYTES = 200;
const ADLER_MODULUS = 65521;
/** The most bytes whose Adler-32 sums stay within 31 bits. */
const ADLER_BLOCK_BYTES = 3800;

class BitWriter {
  readonly bytes: Uint8Array;
  length = 0;
  private pendingBits = 0;
  private pendingCount = 0;

  constructor(capacity: number) {
    this.bytes = new Uint8Array(capacity);
  }

  write(bits: number, count: number): void {
    this.writeSymbols(Uint16Array.of(0), Uint16Array.of(bits), Uint8Array.of(count));
  }

  /** Writes the code of each symbol: up to 16 bits, least significant first. */
  writeSymbols(symbols: Uint16Array, codes: Uint16Array, bitCounts: Uint8Array): void {
    const {bytes} = this;
    let {length, pendingBits, pendingCount} = this;
    for (let index = 0; index < symbols.length; index++) {
      pendingBits |= codes[symbols[index]] << pendingCount;
      pendingCount += bitCounts[symbols[index]];
      // Both bytes are stored whether complete or not, which avoids a branch.
      bytes[length] = pendingBits;
      bytes[length + 1] = pendingBits >> 8;
      length += pendingCount >> 3;
      pendingBits >>= pendingCount & ~7;
      pendingCount &= 7;
    }
    Object.assign(this, {length, pendingBits, pendingCount});
  }

  padToByte(): void {
    this.write(0, -this.pendingCount & 7);
  }
}

export function deflateRuns(data: Uint8Array): Uint8Array {
  const symbols = toSymbols(data);
  const lengths = computeCodeLengths(countSymbols(symbols));
  const codes = assignCodes(lengths);
  const writer = new BitWriter(symbols.length * 2 + MAX_OVERHEAD_BYTES);
  ZLIB_HEADER.forEach(byte => writer.write(byte, 8));
  writeBlockHeader(writer, lengths);
  // The one distance code, for a distance of 1, is a zero bit after each run.
  const bitCounts = lengths.map((length, symbol) => length + (symbol > END_OF_BLOCK ? 1 : 0));
  writer.writeSymbols(symbols, codes, bitCounts);
  writer.padToByte();
  const checksum = computeAdler32(data);
  [24, 16, 8, 0].forEach(shift => writer.write((checksum >>> shift) & 0xff, 8));
  return writer.bytes.subarray(0, writer.length);
}

function toSymbols(data: Uint8Array): Uint16Array {
  const symbols = new Uint16Array(data.length + 1);
  let count = 0;
  for (let index = 0; index < data.length; ) {
    const byte = data[index++];
    symbols[count++] = byte;
    const last = index + SHORT_RUN.length - 1;
    // One test of three bytes rules out a run almost everywhere in a noisy image.
    if (
      last < data.length &&
      ((data[index] ^ byte) | (data[index + 3] ^ byte) | (data[last] ^ byte)) === 0
    ) {
      let end = index;
      while (end < data.length && data[end] === byte) {
        end++;
      }
      for (; end - index >= LONG_RUN.length; index += LONG_RUN.length) {
        symbols[count++] = LONG_RUN.symbol;
      }
      for (; end - index >= SHORT_RUN.length; index += SHORT_RUN.length) {
        symbols[count++] = SHORT_RUN.symbol;
      }
    }
  }
  symbols[count++] = END_OF_BLOCK;
  return symbols.subarray(0, count);
}

function countSymbols(symbols: Uint16Array): Uint32Array {
  const frequencies = new Uint32Array(SYMBOL_COUNT);
  for (let index = 0; index < symbols.length; index++) {
    frequencies[symbols[index]]++;
  }
  return frequencies;
}

/** Huffman's algorithm. Rare symbols count as more frequent until no code is too long. */
function computeCodeLengths(frequencies: Uint32Array, minWeight = 1): Uint8Array {
  const lengths = new Uint8Array(SYMBOL_COUNT);
  const trees = Array.from(frequencies.keys())
    // Symbol 0 is always coded, since a code needs two symbols.
    .filter(symbol => symbol === 0 || frequencies[symbol] > 0)
    .map(symbol => ({weight: Math.max(minWeight, frequencies[symbol]), symbols: [symbol]}));
  while (trees.length > 1) {
    const [first, second] = trees.sort((left, right) => right.weight - left.weight).splice(-2);
    const symbols = [...first.symbols, ...second.symbols];
    symbols.forEach(symbol => lengths[symbol]++);
    trees.push({weight: first.weight + second.weight, symbols});
  }
  return Math.max(...lengths) > MAX_CODE_LENGTH
    ? computeCodeLengths(frequencies, minWeight * 16)
    : lengths;
}

/** Returns the canonical codes, bit-reversed for `BitWriter`. */
function assignCodes(lengths: Uint8Array): Uint16Array {
  const codes = new Uint16Array(lengths.length);
  for (let length = 1, code = 0; length <= MAX_CODE_LENGTH; length++, code <<= 1) {
    for (let symbol = 0; symbol < lengths.length; symbol++) {
      if (lengths[symbol] === length) {
        codes[symbol] = reverseBits(code++, length);
      }
    }
  }
  return codes;
}

/** Each code length is written with a fixed code of four bits. */
function writeBlockHeader(writer: BitWriter, lengths: Uint8Array): void {
  const distanceCodeLengths = [1];
  writer.write(FINAL_DYNAMIC_BLOCK, 3);
  writer.write(SYMBOL_COUNT - 257, 5);
  writer.write(distanceCodeLengths.length - 1, 5);
  writer.write(CODE_LENGTH_ORDER.length - 4, 4);
  CODE_LENGTH_ORDER.forEach(length => writer.write(length <= MAX_CODE_LENGTH ? 4 : 0, 3));
  [...lengths, ...distanceCodeLengths].forEach(length => writer.write(reverseBits(length, 4), 4));
}

function reverseBits(value: number, count: number): number {
  let reversed = 0;
  for (let bit = 0; bit < count; bit++) {
    reversed = (reversed << 1) | ((value >> bit) & 1);
  }
  return reversed;
}

function computeAdler32(data: Uint8Array): number {
  let low = 1;
  let high = 0;
  for (let start = 0; start < data.length; start += ADLER_BLOCK_BYTES) {
    const end = Math.min(data.length, start + ADLER_BLOCK_BYTES);
    for (let index = start; index < end; index++) {
      low = (low + data[index]) | 0;
      high = (high + low) | 0;
    }
    low %= ADLER_MODULUS;
    high %= ADLER_MODULUS;
  }
  return (high << 16) | low;
}
