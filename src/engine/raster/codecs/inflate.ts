/**
 * A zlib decoder (RFC 1950, RFC 1951) for rasters. Inflating is most of a raster's
 * first frame, and no library is fast enough. For a 256-pixel RGB tile in Chromium, this takes
 * 0.5 ms; `DecompressionStream` 0.8; pako, fflate and miniz_oxide as WebAssembly 1.4 to 1.5.
 */
import {createDataView} from '../../formats/common/binary';
import {computeAdler32} from './adler32';
import {
  createEntry,
  createTable,
  END_FLAG,
  fillTable,
  findEntry,
  getCodeBitCount,
  getEntryValue,
  getTotalBitCount,
  LITERAL_FLAG,
  MATCH_FLAG,
  MAX_CODE_BIT_COUNT,
} from './huffmanTable';

export const END_OF_BLOCK = 256;
export const FIRST_LENGTH_SYMBOL = 257;
export const CODE_LENGTH_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];
const LAST_LENGTH_SYMBOL = 285;
const LAST_DISTANCE_SYMBOL = 29;
const REPEAT_SYMBOL = 16;
const FEW_ZEROS_SYMBOL = 17;
const MAX_MATCH_LENGTH = 258;
const BLOCK_TYPE = {stored: 0, fixed: 1, dynamic: 2};
const DEFLATE_METHOD = 8;
const DICTIONARY_FLAG = 0x20;
const WORD_BYTES = 4;
/** A match is copied in steps of three words, since one step then covers nearly every match. */
const COPY_STEP_BYTES = 3 * WORD_BYTES;

function createLiteralEntry(symbol: number): number {
  if (symbol <= END_OF_BLOCK) {
    return createEntry(symbol === END_OF_BLOCK ? END_FLAG : LITERAL_FLAG, symbol);
  }
  if (symbol >= LAST_LENGTH_SYMBOL) {
    return symbol === LAST_LENGTH_SYMBOL ? createEntry(MATCH_FLAG, MAX_MATCH_LENGTH) : 0;
  }
  const index = symbol - FIRST_LENGTH_SYMBOL;
  const extraBitCount = Math.max(0, (index >> 2) - 1);
  return createEntry(MATCH_FLAG, 3 + ((index - 4 * extraBitCount) << extraBitCount), extraBitCount);
}

function createDistanceEntry(symbol: number): number {
  const extraBitCount = Math.max(0, (symbol >> 1) - 1);
  const base = 1 + ((symbol - 2 * extraBitCount) << extraBitCount);
  return symbol <= LAST_DISTANCE_SYMBOL ? createEntry(MATCH_FLAG, base, extraBitCount) : 0;
}

const LITERAL_ENTRIES = Int32Array.from({length: 288}, (_, symbol) => createLiteralEntry(symbol));
const DISTANCE_ENTRIES = Int32Array.from({length: 32}, (_, symbol) => createDistanceEntry(symbol));
const FIXED_LITERAL_LENGTHS = new Uint8Array(288).fill(8).fill(9, 144, 256).fill(7, 256, 280);
const FIXED_DISTANCE_LENGTHS = new Uint8Array(32).fill(5);

export function createTables() {
  return {
    literalTable: createTable(LITERAL_ENTRIES.length),
    distanceTable: createTable(DISTANCE_ENTRIES.length),
  };
}

const sharedTables = createTables();

/** Returns at least 25 bits. The checksum after the last block keeps the read within the input. */
function peekBits(input: DataView, bitOffset: number): number {
  return input.getInt32(bitOffset >>> 3, true) >> (bitOffset & 7);
}

export class Inflater {
  /** Exceeds the length of `output` when the stream holds more. */
  outputLength = 0;
  bitOffset = 0;
  private hasHeader = false;
  private isInBlock = false;
  private isFinalBlock = false;
  private readonly inputView: DataView;
  private readonly outputView: DataView;

  /** @param tables In use until the stream has ended. */
  constructor(
    private readonly input: Uint8Array,
    private readonly output: Uint8Array,
    private readonly tables: ReturnType<typeof createTables>,
  ) {
    this.inputView = createDataView(input);
    this.outputView = createDataView(output);
  }

  get hasEnded(): boolean {
    return this.isFinalBlock && !this.isInBlock;
  }

  /** Reads a header or a stored block, or else symbols until `outputLength` exceeds `maxLength`. */
  readStep(maxLength: number): void {
    try {
      if (!this.hasHeader) {
        this.readHeader();
      } else if (this.isInBlock) {
        this.readSymbols(maxLength);
      } else {
        this.startBlock();
      }
    } catch (error) {
      // The views check every offset, so the loop of `readSymbols` does not.
      throw error instanceof RangeError
        ? new Error('a zlib stream is cut off, or refers to data before its start')
        : error;
    }
  }

  private readHeader(): void {
    const header = this.inputView.getUint16(0);
    if (header % 31 !== 0 || ((header >> 8) & 0xf) !== DEFLATE_METHOD || header & DICTIONARY_FLAG) {
      throw new Error(`invalid zlib header: header=${header}`);
    }
    this.bitOffset = 16;
    this.hasHeader = true;
  }

  private readBits(bitCount: number): number {
    const bits = peekBits(this.inputView, this.bitOffset) & ((1 << bitCount) - 1);
    this.bitOffset += bitCount;
    return bits;
  }

  private startBlock(): void {
    this.isFinalBlock = this.readBits(1) === 1;
    const blockType = this.readBits(2);
    this.isInBlock = blockType !== BLOCK_TYPE.stored;
    if (blockType === BLOCK_TYPE.stored) {
      this.readStoredBytes();
    } else if (blockType === BLOCK_TYPE.fixed) {
      fillTable(this.tables.literalTable, FIXED_LITERAL_LENGTHS, LITERAL_ENTRIES);
      fillTable(this.tables.distanceTable, FIXED_DISTANCE_LENGTHS, DISTANCE_ENTRIES);
    } else if (blockType === BLOCK_TYPE.dynamic) {
      this.readTables();
    } else {
      throw new Error(`invalid Deflate block: blockType=${blockType}`);
    }
  }

  private readStoredBytes(): void {
    this.bitOffset = (this.bitOffset + 7) & ~7;
    const length = this.readBits(16);
    if ((length ^ this.readBits(16)) !== 0xffff) {
      throw new Error(`invalid stored Deflate block: length=${length}`);
    }
    const start = this.bitOffset >>> 3;
    const copiedLength = Math.min(length, this.output.length - this.outputLength);
    if (start + copiedLength > this.input.length) {
      throw new Error(`a stored Deflate block is cut off: length=${length}`);
    }
    this.output.set(this.input.subarray(start, start + copiedLength), this.outputLength);
    this.bitOffset += 8 * length;
    this.outputLength += length;
  }

  private readTables(): void {
    const {literalTable, distanceTable} = this.tables;
    const literalCount = FIRST_LENGTH_SYMBOL + this.readBits(5);
    const lengths = new Uint8Array(literalCount + 1 + this.readBits(5));
    const lengthCodeLengths = new Uint8Array(CODE_LENGTH_ORDER.length);
    for (const symbol of CODE_LENGTH_ORDER.slice(0, 4 + this.readBits(4))) {
      lengthCodeLengths[symbol] = this.readBits(3);
    }
    fillTable(literalTable, lengthCodeLengths, LITERAL_ENTRIES);
    for (let index = 0; index < lengths.length; ) {
      const entry = findEntry(literalTable, peekBits(this.inputView, this.bitOffset));
      if (entry === 0) {
        throw new Error(`invalid Deflate code length: index=${index}`);
      }
      this.bitOffset += getTotalBitCount(entry);
      const symbol = entry >>> 16;
      if (symbol <= MAX_CODE_BIT_COUNT) {
        lengths[index++] = symbol;
      } else if (symbol === REPEAT_SYMBOL) {
        const end = index + 3 + this.readBits(2);
        lengths.fill(lengths[index - 1], index, end);
        index = end;
      } else {
        index += symbol === FEW_ZEROS_SYMBOL ? 3 + this.readBits(3) : 11 + this.readBits(7);
      }
    }
    fillTable(literalTable, lengths.subarray(0, literalCount), LITERAL_ENTRIES);
    fillTable(distanceTable, lengths.subarray(literalCount), DISTANCE_ENTRIES);
  }

  private readSymbols(maxLength: number): void {
    const {inputView, output, outputView} = this;
    const {literalTable, distanceTable} = this.tables;
    let bitOffset = this.bitOffset | 0;
    let outputLength = this.outputLength | 0;
    let entry = 0;
    while (outputLength <= maxLength) {
      const bits = peekBits(inputView, bitOffset);
      entry = findEntry(literalTable, bits);
      bitOffset = (bitOffset + getTotalBitCount(entry)) | 0;
      if (entry & LITERAL_FLAG) {
        output[outputLength++] = entry >>> 16;
        continue;
      }
      if (!(entry & MATCH_FLAG)) {
        break;
      }
      const length = getEntryValue(entry, bits >> getCodeBitCount(entry));
      entry = findEntry(distanceTable, peekBits(inputView, bitOffset));
      const extraBits = peekBits(inputView, (bitOffset + getCodeBitCount(entry)) | 0);
      const distance = getEntryValue(entry, extraBits);
      bitOffset = (bitOffset + getTotalBitCount(entry)) | 0;
      let from = (outputLength - distance) | 0;
      let to = outputLength;
      outputLength = (outputLength + length) | 0;
      if (distance >= WORD_BYTES && outputLength <= maxLength - COPY_STEP_BYTES) {
        do {
          outputView.setInt32(to, outputView.getInt32(from, true), true);
          outputView.setInt32((to + 4) | 0, outputView.getInt32((from + 4) | 0, true), true);
          outputView.setInt32((to + 8) | 0, outputView.getInt32((from + 8) | 0, true), true);
          to = (to + COPY_STEP_BYTES) | 0;
          from = (from + COPY_STEP_BYTES) | 0;
        } while (to < outputLength);
      } else if (distance > 0) {
        for (const end = Math.min(outputLength, output.length); to < end; ) {
          outputView.setUint8(to++, outputView.getUint8(from++));
        }
      } else {
        entry = 0;
        break;
      }
    }
    this.bitOffset = bitOffset;
    this.outputLength = outputLength;
    this.isInBlock = !(entry & END_FLAG);
    if (!(entry & (LITERAL_FLAG | MATCH_FLAG | END_FLAG))) {
      throw new Error(`invalid Deflate code: outputLength=${outputLength}`);
    }
  }
}

/** Decodes as much of a zlib stream as fits in `output`, and returns that part of `output`. */
export function inflateZlib(input: Uint8Array, output: Uint8Array): Uint8Array {
  const inflater = new Inflater(input, output, sharedTables);
  while (!inflater.hasEnded && inflater.outputLength <= output.length) {
    inflater.readStep(output.length);
  }
  const bytes = output.subarray(0, inflater.outputLength);
  if (inflater.outputLength <= output.length) {
    const checksum = createDataView(input).getUint32((inflater.bitOffset + 7) >>> 3);
    if (checksum !== computeAdler32(bytes)) {
      throw new Error(`zlib checksum mismatch: checksum=${checksum}`);
    }
  }
  return bytes;
}
