import iconv from 'iconv-lite';
import {detect} from 'jschardet';

import {AppError} from '../../../model/errors/AppError';
import type {ByteSource} from '../../io/ByteSource';

export const UTF_8 = 'utf-8';

const CHUNK_BYTES = 256 * 1024;
const SAMPLE_BYTES = 4096;
const FIRST_NON_ASCII_BYTE = 0x80;
const SPACE = 0x20;
const REPLACEMENT_CHARACTER = '\ufffd';
/** ASCII bytes below this one are digits, spaces and punctuation. */
const FIRST_LETTER_BYTE = 0x41;
const MAX_CONTEXT_BYTES = 16;

/** A few names are too little text to tell all encodings apart, so the choice is narrowed. */
const DETECTED_ENCODINGS = [UTF_8, 'windows-1251', 'IBM866', 'windows-1252'];

const BYTE_ORDER_MARKS: [encoding: string, bytes: number[]][] = [
  [UTF_8, [0xef, 0xbb, 0xbf]],
  ['utf-16le', [0xff, 0xfe]],
  ['utf-16be', [0xfe, 0xff]],
];

export function findBomEncoding(bytes: Uint8Array): string | null {
  const match = BYTE_ORDER_MARKS.find(([, mark]) => mark.every((byte, at) => bytes[at] === byte));
  return match?.[0] ?? null;
}

/**
 * Returns the canonical name for a label such as `ANSI 1251`, `OEM 866`, `88595` or `UTF8`,
 * or null when the label names no supported encoding.
 */
export function findEncoding(label: string): string | null {
  const name = label
    .trim()
    .toLowerCase()
    .replace(/^(?:ansi|oem|cp|ibm|dos|windows|win)?[ _-]?(\d{3,5})$/, 'cp$1')
    .replace(/^(?:cp|iso[ _-]?)?8859[ _-]?(\d+)$/, 'iso-8859-$1')
    .replace(/^cp(125\d|874)$/, 'windows-$1')
    .replace(/^(?:cp65001|utf[ _]?8)$/, UTF_8);
  return iconv.encodingExists(name) ? name : null;
}

function openDecoder(encoding: string) {
  const name = findEncoding(encoding);
  if (!name) {
    throw new AppError('unsupportedEncoding', `Unknown encoding "${encoding}"`, {encoding});
  }
  return iconv.getDecoder(name);
}

/** Returns a function that decodes many short, independent values of one encoding. */
export function createTextDecoder(encoding: string): (bytes: Uint8Array) => string {
  if (encoding === UTF_8) {
    const nativeDecoder = new TextDecoder();
    return bytes => nativeDecoder.decode(bytes);
  }
  const decoder = openDecoder(encoding);
  return bytes => decoder.write(bytes) + (decoder.end() ?? '');
}

/** Decodes a whole text and drops its byte order mark. */
export function decodeText(bytes: Uint8Array, encoding = detectEncoding([bytes])): string {
  return createTextDecoder(encoding)(bytes);
}

const latin1Decoder = new TextDecoder('latin1');

/** Decodes keywords and numbers, one character for each byte. */
export function decodeAscii(bytes: Uint8Array): string {
  return latin1Decoder.decode(bytes);
}

export function* readByteChunks(source: ByteSource): Generator<Uint8Array> {
  for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
    yield source.readRange(offset, CHUNK_BYTES);
  }
}

/** Yields the text of a file in pieces, without the byte order mark. */
export function* readTextChunks(source: ByteSource, encoding: string): Generator<string> {
  const decoder = openDecoder(encoding);
  for (const chunk of readByteChunks(source)) {
    yield decoder.write(chunk);
  }
  yield decoder.end() ?? '';
}

/** Returns the encoding of the byte order mark, or else the detected one. */
export function detectFileEncoding(source: ByteSource): string {
  return findBomEncoding(source.readRange(0, 3)) ?? detectEncoding(readByteChunks(source));
}

/** Detects the encoding of text that declares none. Plain ASCII is reported as UTF-8. */
export function detectEncoding(chunks: Iterable<Uint8Array>): string {
  const sample = sampleNonAsciiWords(chunks);
  if (sample.length === 0 || isMultibyteUtf8(sample)) {
    return UTF_8;
  }
  const {encoding} = detect(sample, {detectEncodings: DETECTED_ENCODINGS});
  return findEncoding(encoding ?? UTF_8) ?? UTF_8;
}

/**
 * A fast path: jschardet gives the same answer, but only after it has unpacked its language models,
 * which takes a quarter of a second. The last character of `sample` may be cut off.
 */
function isMultibyteUtf8(sample: Uint8Array): boolean {
  const text = new TextDecoder().decode(sample, {stream: true});
  return !text.includes(REPLACEMENT_CHARACTER) && /[^\0-\x7f]/.test(text);
}

/** Collects the words with non-ASCII bytes: numbers and keywords would dominate the statistics. */
function sampleNonAsciiWords(chunks: Iterable<Uint8Array>): Uint8Array {
  const sample: number[] = [];
  let isInWord = false;
  for (const chunk of chunks) {
    for (let index = 0; index < chunk.length; index++) {
      const byte = chunk[index];
      if (isInWord) {
        isInWord = byte >= FIRST_LETTER_BYTE;
        sample.push(isInWord ? byte : SPACE);
        if (sample.length >= SAMPLE_BYTES && (!isInWord || sample.length >= 2 * SAMPLE_BYTES)) {
          return Uint8Array.from(sample);
        }
      } else if (byte >= FIRST_NON_ASCII_BYTE) {
        sample.push(...chunk.subarray(findWordStart(chunk, index), index + 1));
        isInWord = true;
      }
    }
  }
  return Uint8Array.from(sample);
}

function findWordStart(chunk: Uint8Array, index: number): number {
  let start = index;
  while (index - start < MAX_CONTEXT_BYTES && chunk[start - 1] >= FIRST_LETTER_BYTE) {
    start--;
  }
  return start;
}
