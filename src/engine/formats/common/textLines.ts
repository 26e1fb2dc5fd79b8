import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import type {ByteSource} from '../../io/ByteSource';
import {readTextChunks} from './encoding';
import {assertDocumentSize} from './errors';

/** A line or table row is held whole in memory. */
export const MAX_LINE_BYTES = 20 * BYTES_PER_MEGABYTE;

/** The end-of-file mark that DOS programs append. */
const DOS_END_OF_FILE = '\x1a';

/** Yields the text of a file in pieces, with every kind of line end replaced by a line feed. */
export function* readNormalizedChunks(source: ByteSource, encoding: string): Generator<string> {
  let endedWithReturn = false;
  for (const chunk of readTextChunks(source, encoding)) {
    const text = endedWithReturn && chunk.startsWith('\n') ? chunk.slice(1) : chunk;
    endedWithReturn = chunk.endsWith('\r');
    yield text.replace(/\r\n?/g, '\n').replaceAll(DOS_END_OF_FILE, '');
  }
}

export function* readLines(source: ByteSource, encoding: string): Generator<string> {
  let remainder = '';
  for (const chunk of readNormalizedChunks(source, encoding)) {
    const lines = chunk.split('\n');
    lines[0] = remainder + lines[0];
    remainder = lines.pop() ?? '';
    assertDocumentSize({name: source.name, size: remainder.length}, MAX_LINE_BYTES);
    yield* lines;
  }
  yield remainder;
}
