import type {ByteSource} from '../../io/ByteSource';
import {readDelimitedRows, type DelimitedRow} from '../common/delimitedRows';
import {createLineError, createNoFeaturesError, createTruncatedError} from '../common/errors';
import {assertFieldCount, makeNamesUnique} from '../common/fields';
import {readNormalizedChunks} from '../common/textLines';
import {findCoordinateColumns, isWkt} from './geometryColumns';
import {parseSpelledNumber} from './spelledNumbers';

/** Where the table lies within a text file. */
export interface CsvLayout {
  source: ByteSource;
  encoding: string;
  delimiter: string;
  /** Unique and not empty. */
  columnNames: string[];
  /** True for the columns that the header does not name. */
  isUnnamed: boolean[];
  firstDataLine: number;
  /** The first data rows. */
  sampleRows: string[][];
}

/** Of those that split the rows equally well, the first wins: a comma may also be decimal. */
const DELIMITERS = ['\t', ';', '|', ','];
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?\n/i;
const SAMPLE_ROW_COUNT = 50;
const UNIT_PATTERN = /^(?:[-–—%°]?|[([].*[)\]]|k?m[2²]?|к?м[2²]?|ha|га|deg|град\.?|шт\.?)$/i;
const TOTAL_ROW_PATTERN = /^(?:(?:grand )?totals?|итого|всего|общий итог):?$/i;

function countMostFrequent(values: number[]): number {
  return Math.max(0, ...values.map(value => values.filter(other => other === value).length));
}

function detectDelimiter(head: string): string {
  // Delimiters inside quotes do not count.
  const lines = head.replace(/"[^"]*(?:"|$)/g, '_').split('\n', SAMPLE_ROW_COUNT);
  const rowCounts = DELIMITERS.map(delimiter => {
    return countMostFrequent(
      lines.map(line => line.split(delimiter).length).filter(width => width > 1),
    );
  });
  const bestCount = Math.max(...rowCounts);
  return bestCount === 0 ? ',' : DELIMITERS[rowCounts.indexOf(bestCount)];
}

/** Appends a space where one precedes the quotes, since a quote counts only at a cell's start. */
function extendDelimiter(delimiter: string, head: string): string {
  const isSpaced = head.includes(`${delimiter} "`) && !head.includes(`${delimiter}"`);
  const [firstLine] = head.split('\n', 1);
  return isSpaced && firstLine.includes(`${delimiter} `) ? `${delimiter} ` : delimiter;
}

function* readFilledRows(
  source: ByteSource,
  encoding: string,
  delimiter: string,
): Generator<DelimitedRow> {
  for (const row of readDelimitedRows(
    readNormalizedChunks(source, encoding),
    delimiter,
    source.name,
  )) {
    const cells = row.cells.map(cell => cell.trim());
    if (cells.some(Boolean)) {
      yield {cells, lineNumber: row.lineNumber, hasLineEnd: row.hasLineEnd};
    }
  }
}

function countFilledCells({cells}: DelimitedRow): number {
  return cells.filter(Boolean).length;
}

function isDataRow({cells}: DelimitedRow): boolean {
  return cells.some(isWkt) || cells.filter(cell => parseSpelledNumber(cell)).length >= 2;
}

function isUnitsRow({cells}: DelimitedRow): boolean {
  return cells.every(cell => UNIT_PATTERN.test(cell));
}

/** Returns the index of the row of column names among title rows, or -1 when there is none. */
function findHeaderIndex(rows: DelimitedRow[]): number {
  const namedIndex = rows.findIndex(row => findCoordinateColumns(row.cells));
  const dataIndex = rows.findIndex(isDataRow);
  if (namedIndex >= 0 && (dataIndex < 0 || namedIndex <= dataIndex)) {
    return namedIndex;
  }
  const counts = rows.slice(0, dataIndex < 0 ? undefined : dataIndex).map(countFilledCells);
  const maxCount = Math.max(...counts);
  const isOnlyTitles = dataIndex >= 0 && maxCount < countFilledCells(rows[dataIndex]) / 2;
  return isOnlyTitles ? -1 : counts.indexOf(maxCount);
}

export function detectCsvLayout(source: ByteSource, encoding: string): CsvLayout {
  const [head] = readNormalizedChunks(source, encoding);
  const declaredDelimiter = SEPARATOR_LINE_PATTERN.exec(head)?.[1];
  const delimiter = declaredDelimiter ?? extendDelimiter(detectDelimiter(head), head);
  const rows: DelimitedRow[] = [];
  for (const row of readFilledRows(source, encoding, delimiter)) {
    if ((!declaredDelimiter || row.lineNumber > 1) && rows.push(row) >= SAMPLE_ROW_COUNT) {
      break;
    }
  }
  const headerIndex = findHeaderIndex(rows);
  const dataRows = rows.slice(headerIndex < 0 ? rows.findIndex(isDataRow) : headerIndex + 1);
  if (dataRows.length > 1 && isUnitsRow(dataRows[0]) && isDataRow(dataRows[1])) {
    dataRows.shift();
  }
  if (dataRows.length === 0) {
    throw createNoFeaturesError(source.name);
  }
  const names = rows[headerIndex]?.cells ?? dataRows[0].cells.map(() => '');
  assertFieldCount(names.length, source.name);
  return {
    source,
    encoding,
    delimiter,
    columnNames: makeNamesUnique(
      names.map(name => ({name: name.normalize('NFC').replace(/\s+/g, ' ')})),
    ).map(({name}) => name),
    isUnnamed: names.map(name => name === ''),
    firstDataLine: dataRows[0].lineNumber,
    sampleRows: dataRows.map(row => row.cells),
  };
}

/** Yields the rows under the header with trimmed cells, without blank rows and a final total. */
export function* readDataRows(layout: CsvLayout): Generator<DelimitedRow> {
  const {source, encoding, delimiter, columnNames} = layout;
  let previous: DelimitedRow | undefined;
  for (const row of readFilledRows(source, encoding, delimiter)) {
    if (row.lineNumber < layout.firstDataLine) {
      continue;
    }
    if (
      row.cells.length > columnNames.length &&
      row.cells.slice(columnNames.length).some(Boolean)
    ) {
      throw createLineError(
        source.name,
        row.lineNumber,
        `${row.cells.length} values for ${columnNames.length} columns`,
      );
    }
    if (previous) {
      if (!row.hasLineEnd && row.cells.length < previous.cells.length) {
        throw createTruncatedError(source.name);
      }
      yield previous;
    }
    previous = row;
  }
  if (previous && !TOTAL_ROW_PATTERN.test(previous.cells.find(Boolean) ?? '')) {
    yield previous;
  }
}
