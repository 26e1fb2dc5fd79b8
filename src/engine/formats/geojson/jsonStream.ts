import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import {
  assertDocumentSize,
  createDamagedError,
  createNestingError,
  createTruncatedError,
  MAX_NESTING_DEPTH,
  toFileError,
} from '../common/errors';
import {LargeInteger} from '../common/FieldCollector';
import {isLargeInteger} from '../common/fields';

/** One feature is parsed whole, and takes several times its text in memory. */
const MAX_VALUE_BYTES = 100 * BYTES_PER_MEGABYTE;

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] = [
  ...'"\\,{}[]',
].map(character => character.charCodeAt(0));
const FEATURES_KEY_PATTERN = /"features"\s*:\s*$/;
const KEY_LOOKBACK_LENGTH = 256;

export type JsonPiece =
  /** Consecutive elements of a `features` array, or of an array at the top level. */
  | {type: 'features'; values: unknown[]}
  /** A top-level value, after its features and with their array left empty. */
  | {type: 'root'; value: unknown};

/**
 * Splits JSON text into pieces that `JSON.parse` can take one at a time, so that memory does not
 * grow with the file. Several top-level values may follow each other, as in GeoJSON sequences.
 */
export class JsonStream {
  private readonly fileName: string;
  private depth = 0;
  private isInString = false;
  private isEscaped = false;
  /** The depth inside the array being split, or 0 outside of it. */
  private featuresDepth = 0;
  private rootText = '';
  private featuresText = '';

  constructor(fileName: string) {
    this.fileName = fileName;
  }

  *readPieces(chunks: Iterable<string>): Generator<JsonPiece> {
    for (const chunk of chunks) {
      yield* this.splitChunk(chunk);
      const size = Math.max(this.rootText.length, this.featuresText.length);
      assertDocumentSize({name: this.fileName, size}, MAX_VALUE_BYTES);
    }
    if (this.depth > 0 || this.isInString) {
      throw createTruncatedError(this.fileName);
    }
  }

  private splitChunk(chunk: string): JsonPiece[] {
    const pieces: JsonPiece[] = [];
    let start = 0;
    let lastSeparator = -1;
    for (
      let index = this.findToken(chunk, 0);
      index >= 0;
      index = this.findToken(chunk, index + 1)
    ) {
      const code = chunk.charCodeAt(index);
      if (code === COMMA) {
        lastSeparator = index;
      } else if (code === OPEN_BRACE || code === OPEN_BRACKET) {
        start = this.depth === 0 ? index : start;
        if (++this.depth > MAX_NESTING_DEPTH) {
          throw createNestingError(this.fileName);
        }
        if (code === OPEN_BRACKET && this.featuresDepth === 0 && this.depth <= 2) {
          this.rootText += chunk.slice(start, index);
          const isFeatures =
            this.depth === 1 ||
            FEATURES_KEY_PATTERN.test(this.rootText.slice(-KEY_LOOKBACK_LENGTH));
          this.featuresDepth = isFeatures ? this.depth : 0;
          this.rootText += '[';
          start = index + 1;
        }
      } else {
        if (this.depth === 0) {
          throw createDamagedError(this.fileName, 'unbalanced brackets');
        }
        if (this.depth === this.featuresDepth) {
          pieces.push(this.takeFeatures(chunk.slice(start, index)));
          this.featuresDepth = 0;
          start = index;
        }
        if (--this.depth === 0) {
          pieces.push({
            type: 'root',
            value: this.parse(this.rootText + chunk.slice(start, index + 1)),
          });
          this.rootText = '';
        }
      }
    }
    if (this.featuresDepth > 0 && lastSeparator >= start) {
      pieces.push(this.takeFeatures(chunk.slice(start, lastSeparator)));
      start = lastSeparator + 1;
    }
    if (this.featuresDepth > 0) {
      this.featuresText += chunk.slice(start);
    } else if (this.depth > 0) {
      this.rootText += chunk.slice(start);
    }
    return pieces;
  }

  /** Returns the index of the next bracket, or comma between features, outside strings, or -1. */
  private findToken(chunk: string, from: number): number {
    const isBetweenFeatures = this.depth === this.featuresDepth && this.depth > 0;
    for (let index = from; index < chunk.length; index++) {
      const code = chunk.charCodeAt(index);
      if (this.isInString) {
        this.isInString = this.isEscaped || code !== QUOTE;
        this.isEscaped = !this.isEscaped && code === BACKSLASH;
      } else if (code >= OPEN_BRACKET) {
        if (
          code === OPEN_BRACKET ||
          code === CLOSE_BRACKET ||
          code === OPEN_BRACE ||
          code === CLOSE_BRACE
        ) {
          return index;
        }
      } else if (code === QUOTE) {
        this.isInString = true;
      } else if (code === COMMA && isBetweenFeatures) {
        return index;
      }
    }
    return -1;
  }

  private takeFeatures(tail: string): JsonPiece {
    const values = this.parse(`[${this.featuresText}${tail}]`) as unknown[];
    this.featuresText = '';
    return {type: 'features', values};
  }

  private parse(text: string): unknown {
    try {
      return SPECIAL_NUMBER_HINT.test(text) ? parseWithSpecialNumbers(text) : JSON.parse(text);
    } catch (error) {
      throw toFileError(error, this.fileName);
    }
  }
}

const SPECIAL_NUMBER_HINT = /:\s*-?(?:\d{16}|NaN|Infinity)/;
const STRING_OR_SPECIAL_NUMBER =
  /"[^"\\]*(?:\\.[^"\\]*)*"|:\s*(-?(?:\d{16,19}|NaN|Infinity))(?=\s*[,}])/g;
const LARGE_INTEGER_PREFIX = '\0integer:';

/** Keeps all digits of 64-bit integers, and reads the `NaN` that Python writes as null. */
function parseWithSpecialNumbers(text: string): unknown {
  const marked = text.replace(STRING_OR_SPECIAL_NUMBER, (match, number: string | undefined) => {
    if (number === undefined) {
      return match;
    }
    if (isLargeInteger(number)) {
      return `:${JSON.stringify(LARGE_INTEGER_PREFIX + number)}`;
    }
    return Number.isFinite(Number(number)) ? match : ':null';
  });
  return JSON.parse(marked, (_key, value: unknown) =>
    typeof value === 'string' && value.startsWith(LARGE_INTEGER_PREFIX)
      ? new LargeInteger(value.slice(LARGE_INTEGER_PREFIX.length))
      : value,
  );
}
