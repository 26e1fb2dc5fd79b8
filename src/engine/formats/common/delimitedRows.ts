import Papa from 'papaparse';

import {createLineError} from './errors';
import {MAX_LINE_BYTES} from './textLines';

export interface DelimitedRow {
  cells: string[];
  /** 1-based number of the line on which the row starts. */
  lineNumber: number;
  hasLineEnd: boolean;
}

interface ParsedRow {
  cells: string[];
  /** Index in the text just after the row. */
  end: number;
  hasOpenQuote: boolean;
}

/** Parses text with line feeds. The last row is what follows the last line feed, even if empty. */
function parseDelimitedText(text: string, delimiter: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({data, errors, meta}) => {
      const hasOpenQuote = errors.some(error => error.code === 'MissingQuotes');
      rows.push({cells: data, end: meta.cursor, hasOpenQuote});
    },
  });
  return rows;
}

function countLineFeeds(text: string, start: number, end: number): number {
  let count = 0;
  for (let at = text.indexOf('\n', start); at >= 0 && at < end; at = text.indexOf('\n', at + 1)) {
    count++;
  }
  return count;
}

/** Yields the rows of delimited text, blank lines included, within bounded memory. */
export function* readDelimitedRows(
  chunks: Iterable<string>,
  delimiter: string,
  fileName: string,
): Generator<DelimitedRow> {
  let remainder = '';
  let lineNumber = 1;
  for (const chunk of chunks) {
    const text = remainder + chunk;
    let start = 0;
    // The last row may continue in the next chunk.
    for (const {cells, end} of parseDelimitedText(text, delimiter).slice(0, -1)) {
      yield {cells, lineNumber, hasLineEnd: true};
      lineNumber += countLineFeeds(text, start, end);
      start = end;
    }
    remainder = text.slice(start);
    if (remainder.length > MAX_LINE_BYTES) {
      throw createLineError(
        fileName,
        lineNumber,
        `the row is longer than ${MAX_LINE_BYTES} characters`,
      );
    }
  }
  for (const {cells, hasOpenQuote} of parseDelimitedText(remainder, delimiter)) {
    if (hasOpenQuote) {
      throw createLineError(fileName, lineNumber, 'a quotation mark is not closed');
    }
    yield {cells, lineNumber, hasLineEnd: false};
  }
}
