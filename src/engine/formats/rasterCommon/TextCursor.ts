import type {ByteSource} from '../../io/ByteSource';
import {createDamagedError, createTruncatedError} from '../common/errors';
import {readAscii} from './rasterDriver';

const CHUNK_BYTES = 256 * 1024;
const END_OF_FILE = -1;
const [SPACE, PLUS, COMMA, MINUS, PERIOD, ZERO, NINE] = [...' +,-.09'].map(character =>
  character.charCodeAt(0),
);
/** Longer digit strings are not exact in a double. */
const MAX_EXACT_DIGIT_COUNT = 15;
const MAX_TOKEN_LENGTH = 400;

/** Reads the numbers of a text grid without creating a string for each. */
export class TextCursor {
  /** True once a number had a fraction or an exponent. */
  hasReadFloat = false;
  private chunk: Uint8Array = new Uint8Array(0);
  private chunkOffset = 0;

  constructor(private readonly source: ByteSource, public offset: number) {}

  /** Reads a number that is delimited by white space. It may have a decimal comma. */
  readNumber(): number {
    const start = this.skipSpaces();
    const sign = this.readSign();
    let mantissa = 0;
    let digitCount = 0;
    let divisor = 0;
    for (let byte = this.peekByte(); byte > SPACE; byte = this.peekByte()) {
      if (byte >= ZERO && byte <= NINE && digitCount < MAX_EXACT_DIGIT_COUNT) {
        mantissa = mantissa * 10 + (byte - ZERO);
        digitCount++;
        divisor *= 10;
      } else if ((byte === PERIOD || byte === COMMA) && divisor === 0) {
        divisor = 1;
        this.hasReadFloat = true;
      } else {
        return this.parseToken(start);
      }
      this.offset++;
    }
    return digitCount === 0 ? this.parseToken(start) : (sign * mantissa) / (divisor || 1);
  }

  /** Reads an integer of a fixed-width record, which the next one's sign may follow directly. */
  readInteger(): number {
    const start = this.skipSpaces();
    const sign = this.readSign();
    const digitsOffset = this.offset;
    let value = 0;
    for (let byte = this.peekByte(); byte >= ZERO && byte <= NINE; byte = this.peekByte()) {
      value = value * 10 + (byte - ZERO);
      this.offset++;
    }
    if (this.offset === digitsOffset) {
      throw createDamagedError(this.source.name, `no integer at byte ${start}`);
    }
    return sign * value;
  }

  private peekByte(): number {
    const index = this.offset - this.chunkOffset;
    if (index >= 0 && index < this.chunk.length) {
      return this.chunk[index];
    }
    if (this.offset >= this.source.size) {
      return END_OF_FILE;
    }
    this.chunkOffset = this.offset;
    this.chunk = this.source.readRange(this.offset, CHUNK_BYTES);
    return this.chunk[0];
  }

  private skipSpaces(): number {
    for (let byte = this.peekByte(); byte <= SPACE; byte = this.peekByte()) {
      if (byte === END_OF_FILE) {
        throw createTruncatedError(this.source.name);
      }
      this.offset++;
    }
    return this.offset;
  }

  private readSign(): number {
    const byte = this.peekByte();
    if (byte === MINUS || byte === PLUS) {
      this.offset++;
    }
    return byte === MINUS ? -1 : 1;
  }

  private parseToken(start: number): number {
    while (this.peekByte() > SPACE && this.offset - start < MAX_TOKEN_LENGTH) {
      this.offset++;
    }
    const token = readAscii(this.source, start, this.offset - start);
    const value = Number(token.replace(',', '.'));
    if (Number.isNaN(value) && !/^[+-]?(nan|null)$/i.test(token)) {
      throw createDamagedError(
        this.source.name,
        `"${token.slice(0, 20)}" at byte ${start} is not a number`,
      );
    }
    this.hasReadFloat = true;
    return value;
  }
}
