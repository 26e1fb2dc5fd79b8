import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import type {ByteSource} from '../../io/ByteSource';
import {readTextChunks} from './encoding';
import {assertDocumentSize} from './errors';
import {parsePlainDecimal} from './plainDecimal';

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

/** Steps through the lines of a file without creating a string for each. */
export class LineCursor {
  /** The current line is `text.slice(start, end)`. */
  text = '';
  start = 0;
  end = -1;
  /** 1-based. */
  lineNumber = 0;
  private readonly chunks: Iterator<string, undefined>;
  private isLastLine = false;

  constructor(private readonly source: ByteSource, encoding: string) {
    this.chunks = readNormalizedChunks(source, encoding);
  }

  /** Returns false after the last line, which is what follows the last line feed, even if empty. */
  advanceLine(): boolean {
    if (this.isLastLine) {
      return false;
    }
    this.lineNumber++;
    this.start = this.end + 1;
    this.end = this.text.indexOf('\n', this.start);
    if (this.end < 0) {
      this.completeLine();
    }
    return true;
  }

  getLine(): string {
    return this.text.slice(this.start, this.end);
  }

  /** See `parsePlainDecimal`. */
  parsePlainDecimal(): number | null {
    return parsePlainDecimal(this.text, this.start, this.end);
  }

  /** Appends chunks to the start of the current line until it has an end. */
  private completeLine(): void {
    const pieces = [this.text.slice(this.start)];
    let length = pieces[0].length;
    let lineFeedIndex = -1;
    while (lineFeedIndex < 0 && !this.isLastLine) {
      assertDocumentSize({name: this.source.name, size: length}, MAX_LINE_BYTES);
      const {done, value: chunk = ''} = this.chunks.next();
      this.isLastLine = done ?? false;
      lineFeedIndex = chunk.indexOf('\n');
      length += lineFeedIndex < 0 ? chunk.length : lineFeedIndex;
      pieces.push(chunk);
    }
    this.text = pieces.join('');
    this.start = 0;
    this.end = length;
  }
}

export function* readLines(source: ByteSource, encoding: string): Generator<string> {
  const cursor = new LineCursor(source, encoding);
  while (cursor.advanceLine()) {
    yield cursor.getLine();
  }
}
