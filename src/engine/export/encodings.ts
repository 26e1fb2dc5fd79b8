import iconv from 'iconv-lite';
import {UTF_8} from '../formats/common/encoding';
import type {ExportJob} from './ExportJob';
import type {FieldSummary} from './summarize';

export type TextEncoderFunction = (text: string) => Uint8Array;

const CODE_PAGE_FORMATS = ['SHP', 'TAB', 'MIF'];
/** Every version of MapInfo and ArcGIS reads these, and a letter takes one byte of a name. */
const PREFERRED_ENCODINGS = ['windows-1252', 'windows-1251'];
const DOUBLE_BYTE_ENCODING = /^(cp9(32|36|49|50)|euc|shift|gb|big5)/;

export function createTextEncoder(encoding: string): TextEncoderFunction {
  if (encoding === UTF_8) {
    const encoder = new TextEncoder();
    return text => encoder.encode(text);
  }
  return text => iconv.encode(text, encoding);
}

/** Returns the encoding of the file that the features came from, if its format has a choice. */
export function getOriginalEncoding({origin}: ExportJob): string | null {
  return origin && CODE_PAGE_FORMATS.includes(origin.format) ? origin.encoding : null;
}

/** Selects the first encoding that holds all text: `original`, a common code page, or UTF-8. */
export function selectEncoding(job: ExportJob, original: string | null): string {
  const text = [...job.summary.characters].join('');
  const candidates = original ? [original, ...PREFERRED_ENCODINGS] : PREFERRED_ENCODINGS;
  return (
    candidates.find(encoding => iconv.decode(iconv.encode(text, encoding), encoding) === text) ??
    UTF_8
  );
}

/** Returns a byte count that no value of the field exceeds. */
export function getMaxByteCount(
  {maxCharacterCount, maxUtf8Bytes}: FieldSummary,
  encoding: string,
): number {
  if (encoding === UTF_8) {
    return maxUtf8Bytes;
  }
  return DOUBLE_BYTE_ENCODING.test(encoding)
    ? Math.min(maxUtf8Bytes, 2 * maxCharacterCount)
    : maxCharacterCount;
}

/** Returns the longest start of `text` that takes at most `maxBytes`, cut between characters. */
export function cutToBytes(text: string, maxBytes: number, encode: TextEncoderFunction): string {
  if (encode(text).length <= maxBytes) {
    return text;
  }
  const characters = Array.from(text).slice(0, maxBytes);
  let excess = encode(characters.join('')).length - maxBytes;
  while (excess > 0) {
    excess -= encode(characters.pop() ?? '').length;
  }
  return characters.join('');
}

export function encodeWithin(
  text: string,
  maxBytes: number,
  encode: TextEncoderFunction,
): Uint8Array {
  const bytes = encode(text);
  return bytes.length <= maxBytes ? bytes : encode(cutToBytes(text, maxBytes, encode));
}
