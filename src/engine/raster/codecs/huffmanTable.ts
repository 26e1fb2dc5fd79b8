/**
 * Decoding tables for the Huffman codes of Deflate (RFC 1951, section 3.2.2). A table is indexed by
 * the next bits of the input. Its entry holds, from the lowest bit: the count of bits of the code
 * and its extra bits (8 bits), the count of the code's bits alone (4), flags (4) and a value (16).
 */

export const MAX_CODE_BIT_COUNT = 15;
/** Longer codes continue in a subtable. */
const ROOT_BIT_COUNT = 10;
const SUBTABLE_BIT_COUNT = MAX_CODE_BIT_COUNT - ROOT_BIT_COUNT;

export const LITERAL_FLAG = 1 << 12;
/** The value and the extra bits add up to a length or a distance. */
export const MATCH_FLAG = 1 << 13;
export const END_FLAG = 1 << 14;
/** The value is the index of a subtable. */
const SUBTABLE_FLAG = 1 << 15;

const ROOT_LENGTH = 1 << ROOT_BIT_COUNT;
const SUBTABLE_LENGTH = 1 << SUBTABLE_BIT_COUNT;

const REVERSED_BYTES = Uint8Array.from({length: 256}, (_, byte) =>
  parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2),
);

/** Takes up to 16 bits. */
export function reverseBits(value: number, bitCount: number): number {
  return ((REVERSED_BYTES[value & 0xff] << 8) | REVERSED_BYTES[value >> 8]) >> (16 - bitCount);
}

/** Returns the entry of a symbol before the length of its code is known. */
export function createEntry(flag: number, value: number, extraBitCount = 0): number {
  return (value << 16) | flag | extraBitCount;
}

export function getTotalBitCount(entry: number): number {
  return entry & 0x1f;
}

export function getCodeBitCount(entry: number): number {
  return (entry >> 8) & 0xf;
}

/** @param bits The input after the entry's code. */
export function getEntryValue(entry: number, bits: number): number {
  return (entry >>> 16) + (bits & ((1 << (getTotalBitCount(entry) - getCodeBitCount(entry))) - 1));
}

export function findEntry(table: Int32Array, bits: number): number {
  const entry = table[bits & ((1 << ROOT_BIT_COUNT) - 1)];
  return entry & SUBTABLE_FLAG
    ? table[(entry >>> 16) + ((bits >> ROOT_BIT_COUNT) & ((1 << SUBTABLE_BIT_COUNT) - 1))]
    : entry;
}

/** Has room for a subtable for every symbol. */
export function createTable(symbolCount: number): Int32Array {
  return new Int32Array(ROOT_LENGTH + symbolCount * SUBTABLE_LENGTH);
}

/** Returns each symbol's code in the order of the stream, least significant bit first. */
export function assignCanonicalCodes(lengths: Uint8Array): number[] {
  const counts = new Array<number>(MAX_CODE_BIT_COUNT + 1).fill(0);
  for (let symbol = 0; symbol < lengths.length; symbol++) {
    counts[lengths[symbol]]++;
  }
  const nextCodes = [0];
  for (let length = 1, code = 0; length <= MAX_CODE_BIT_COUNT; length++, code <<= 1) {
    nextCodes.push(code);
    code += counts[length];
    if (code > 1 << length) {
      throw new Error(`a Huffman code has too many symbols: length=${length}`);
    }
  }
  const codes = new Array<number>(lengths.length);
  for (let symbol = 0; symbol < lengths.length; symbol++) {
    const length = lengths[symbol];
    codes[symbol] = length && reverseBits(nextCodes[length]++, length);
  }
  return codes;
}

/**
 * @param lengths By symbol, the bit count of its code; 0 for an unused symbol.
 * @param entries By symbol, from `createEntry`. Bits that start no code get an entry of 0.
 */
export function fillTable(table: Int32Array, lengths: Uint8Array, entries: Int32Array): void {
  const codes = assignCanonicalCodes(lengths);
  table.fill(0, 0, ROOT_LENGTH);
  let tableLength = ROOT_LENGTH;
  for (let symbol = 0; symbol < lengths.length; symbol++) {
    const length = lengths[symbol];
    const entry = entries[symbol] + (length << 8) + length;
    if (length > ROOT_BIT_COUNT) {
      const rootIndex = codes[symbol] % ROOT_LENGTH;
      if (table[rootIndex] === 0) {
        table[rootIndex] = createEntry(SUBTABLE_FLAG, tableLength);
        table.fill(0, tableLength, tableLength + SUBTABLE_LENGTH);
        tableLength += SUBTABLE_LENGTH;
      }
      const start = table[rootIndex] >>> 16;
      const step = 1 << (length - ROOT_BIT_COUNT);
      for (let index = codes[symbol] >> ROOT_BIT_COUNT; index < SUBTABLE_LENGTH; index += step) {
        table[start + index] = entry;
      }
    } else if (length > 0) {
      for (let index = codes[symbol]; index < ROOT_LENGTH; index += 1 << length) {
        table[index] = entry;
      }
    }
  }
}
