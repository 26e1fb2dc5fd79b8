/** Decoder of bilevel images: ITU-T T.4 (Group 3) and T.6 (Group 4). */
import {MAKEUP_RUN_LENGTH, MAX_CODE_BIT_COUNT, RUN_TABLES} from './ccittCodes';

export type CcittScheme = 'modifiedHuffman' | 'group3' | 'group3TwoDimensional' | 'group4';

const END_OF_LINE_ZERO_COUNT = 11;
/** Two-dimensional mode codes are told apart by their number of leading zeros. */
const HORIZONTAL_MODE = 2;
const PASS_MODE = 3;
const VERTICAL_MODE_DISTANCES: Record<number, number | undefined> = {0: 0, 1: 1, 4: 2, 5: 3};

class BitReader {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  peekBits(bitCount: number): number {
    const offset = this.position >> 3;
    if (offset >= this.bytes.length) {
      throw new Error('CCITT data ends before the last row');
    }
    const word =
      (this.bytes[offset] << 16) | (this.bytes[offset + 1] << 8) | this.bytes[offset + 2];
    return (word >> (24 - bitCount - (this.position & 7))) & ((1 << bitCount) - 1);
  }

  readBit(): number {
    const bit = this.peekBits(1);
    this.position++;
    return bit;
  }

  /** Consumes the zeros and the one that ends them. */
  readZeroCount(): number {
    let zeroCount = 0;
    while (this.readBit() === 0) {
      zeroCount++;
    }
    return zeroCount;
  }

  readRun(color: number): number {
    const {runLengths, bitCounts} = RUN_TABLES[color];
    for (let total = 0; ; ) {
      const bits = this.peekBits(MAX_CODE_BIT_COUNT);
      if (bitCounts[bits] === 0) {
        throw new Error('invalid CCITT run code');
      }
      this.position += bitCounts[bits];
      total += runLengths[bits];
      if (runLengths[bits] < MAKEUP_RUN_LENGTH) {
        return total;
      }
    }
  }

  alignToByte(): void {
    this.position = (this.position + 7) & ~7;
  }
}

/** Rows are lists of the columns at which the colour changes, starting from white. */
function readOneDimensionalRow(reader: BitReader, width: number): number[] {
  const changes: number[] = [];
  for (let column = 0; column < width; ) {
    column += reader.readRun(changes.length & 1);
    changes.push(column);
  }
  return changes;
}

function readTwoDimensionalRow(reader: BitReader, width: number, reference: number[]): number[] {
  const changes: number[] = [];
  let nextIndex = 0;
  for (let column = -1; column < width; ) {
    const color = changes.length & 1;
    while (reference[nextIndex] <= column) {
      nextIndex++;
    }
    // The next change of the reference row towards the opposite colour: "b1" in the standard.
    const referenceIndex = nextIndex + ((nextIndex ^ color) & 1);
    const mode = reader.readZeroCount();
    const distance = VERTICAL_MODE_DISTANCES[mode];
    if (mode === PASS_MODE) {
      column = reference[referenceIndex + 1] ?? width;
    } else if (mode === HORIZONTAL_MODE) {
      const firstEnd = Math.max(column, 0) + reader.readRun(color);
      column = firstEnd + reader.readRun(color ^ 1);
      changes.push(firstEnd, column);
    } else if (distance !== undefined) {
      const isRight = distance === 0 || reader.readBit() === 1;
      column = (reference[referenceIndex] ?? width) + (isRight ? distance : -distance);
      changes.push(column);
    } else {
      throw new Error('invalid CCITT mode code');
    }
  }
  return changes;
}

function readRow(
  reader: BitReader,
  scheme: CcittScheme,
  width: number,
  reference: number[],
): number[] {
  if (scheme === 'group4') {
    return readTwoDimensionalRow(reader, width, reference);
  }
  if (scheme === 'modifiedHuffman') {
    reader.alignToByte();
  } else if (reader.peekBits(END_OF_LINE_ZERO_COUNT) === 0) {
    reader.readZeroCount();
  }
  return scheme === 'group3TwoDimensional' && reader.readBit() === 0
    ? readTwoDimensionalRow(reader, width, reference)
    : readOneDimensionalRow(reader, width);
}

/** Returns one byte for each pixel: 0 for a white run and 1 for a black run. */
export function decodeCcitt(
  bytes: Uint8Array,
  scheme: CcittScheme,
  width: number,
  height: number,
): Uint8Array {
  const reader = new BitReader(bytes);
  const pixels = new Uint8Array(width * height);
  let changes: number[] = [];
  for (let row = 0; row < height; row++) {
    changes = readRow(reader, scheme, width, changes);
    const rowPixels = pixels.subarray(row * width, (row + 1) * width);
    for (let index = 0; index < changes.length; index += 2) {
      rowPixels.fill(1, changes[index], changes[index + 1]);
    }
  }
  return pixels;
}
