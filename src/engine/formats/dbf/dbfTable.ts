import type {AttributeValue, FieldDefinition} from '../../../model/feature';
import {MILLISECONDS_PER_DAY} from '../../../model/units';
import {formatDateTime, formatTime, parseCompactDate} from '../common/dates';
import {createTextDecoder, decodeAscii, detectEncoding} from '../common/encoding';
import {
  isLargeInteger,
  makeNamesUnique,
  parseLogicalText,
  parseNumericText,
} from '../common/fields';
import {trimFieldBytes, type DbfColumn, type DbfFile, type DbfRecord} from './DbfFile';
import {DBF_DELETED_FLAG, MEMO_TYPE} from './dbfLayout';
import type {MemoReader} from './memoFile';

/** Wider `N` fields without decimals are how many tools store real numbers. */
const MAX_INTEGER_WIDTH = 18;
const UNIX_EPOCH_JULIAN_DAY = 2_440_588;
const MAX_SHORT_TEXT_BYTES = 12;
const CURRENCY_SCALE = 10_000;

export type ValueReader = (record: DbfRecord) => AttributeValue;

export interface TableColumn {
  field: FieldDefinition;
  readValue: ValueReader;
}

/** The typed rows of a dBASE-like file. */
export interface AttributeTable {
  fields: FieldDefinition[];
  recordCount: number;
  /** Returns a function that gives the values of a record, or null for a deleted one. */
  createRowReader(withAttributes: boolean): (index: number) => AttributeValue[] | null;
}

export function createAttributeTable(
  file: DbfFile,
  columns: TableColumn[],
  isDeleted: (flag: number) => boolean = flag => flag === DBF_DELETED_FLAG,
): AttributeTable {
  return {
    fields: makeNamesUnique(columns.map(column => column.field)),
    recordCount: file.recordCount,
    createRowReader(withAttributes) {
      const readRecord = file.createRecordReader();
      const noValues: AttributeValue[] = [];
      return index => {
        const record = readRecord(index);
        if (isDeleted(record.bytes[record.start])) {
          return null;
        }
        return withAttributes ? columns.map(column => column.readValue(record)) : noValues;
      };
    },
  };
}

export function detectDbfEncoding(
  file: DbfFile,
  textColumns: DbfColumn[],
  header: Uint8Array[],
): string {
  function* readChunks() {
    for (const bytes of header) {
      yield bytes;
      yield Uint8Array.of(0);
    }
    yield* file.readColumnBytes(textColumns);
  }
  return detectEncoding(readChunks());
}

export function openDbfTable(
  file: DbfFile,
  encoding: string,
  readMemo: MemoReader | null,
): AttributeTable {
  return createAttributeTable(file, createDbfColumns(file, encoding, readMemo));
}

/** Without `readMemo`, memo fields have no values. */
export function createDbfColumns(
  file: DbfFile,
  encoding: string,
  readMemo: MemoReader | null = null,
): TableColumn[] {
  const decode = createTextDecoder(encoding);
  return file.columns.map(column => createColumn(file, column, decode, readMemo));
}

/** Reads a number or date. Joining a few characters is faster than a call to the decoder. */
export function readAsciiField({bytes, start}: DbfRecord, {offset, length}: DbfColumn): string {
  let first = start + offset;
  const end = first + length;
  while (first < end && bytes[first] <= 0x20) {
    first++;
  }
  if (end - first > MAX_SHORT_TEXT_BYTES) {
    return decodeAscii(trimFieldBytes(bytes, first, end - first));
  }
  let text = '';
  for (let position = first; position < end && bytes[position] > 0x20; position++) {
    text += String.fromCharCode(bytes[position]);
  }
  return text;
}

function createColumn(
  file: DbfFile,
  column: DbfColumn,
  decode: (bytes: Uint8Array) => string,
  readMemo: MemoReader | null,
): TableColumn {
  const {offset, length} = column;
  const name = decode(column.nameBytes);
  const defineColumn = (type: FieldDefinition['type'], readValue: ValueReader, extra = {}) => ({
    field: {name, type, width: null, ...extra},
    readValue,
  });
  if (column.type === 'N' || column.type === 'F') {
    const type = isIntegerColumn(file, column) ? 'int' : 'float';
    const precision = type === 'float' ? {precision: column.decimalCount} : {};
    const readValue: ValueReader = record => parseNumericText(readAsciiField(record, column), type);
    return defineColumn(type, readValue, {width: length, ...precision});
  }
  if (column.type === 'D') {
    return defineColumn('date', record => parseCompactDate(readAsciiField(record, column)));
  }
  if (column.type === 'L') {
    return defineColumn('logical', record => parseLogicalText(readAsciiField(record, column)));
  }
  if (column.type === MEMO_TYPE) {
    return defineColumn('char', record => {
      // Visual FoxPro stores the block index as a binary integer.
      const blockIndex =
        length === 4
          ? record.view.getUint32(record.start + offset, true)
          : Number(readAsciiField(record, column));
      return readMemo && blockIndex > 0 ? decode(readMemo(blockIndex)) || null : null;
    });
  }
  // Visual FoxPro's binary types.
  if (column.type === 'Y' && length === 8) {
    return defineColumn(
      'float',
      ({view, start}) => Number(view.getBigInt64(start + offset, true)) / CURRENCY_SCALE,
    );
  }
  if (column.type === 'I' && length === 4) {
    return defineColumn('int', ({view, start}) => view.getInt32(start + offset, true));
  }
  if (column.type === 'B' && length === 8) {
    return defineColumn('float', ({view, start}) => view.getFloat64(start + offset, true));
  }
  if (column.type === 'T' && length === 8) {
    return defineColumn('date', record => readJulianDateTime(record, offset), {
      dateKind: 'dateTime',
    });
  }
  const readText: ValueReader = ({bytes, start}) =>
    decode(trimFieldBytes(bytes, start + offset, length)).trimStart() || null;
  return defineColumn('char', readText, {width: length});
}

function isIntegerColumn(file: DbfFile, column: DbfColumn): boolean {
  if (column.decimalCount > 0 || column.length <= MAX_INTEGER_WIDTH) {
    return column.decimalCount === 0;
  }
  // A wide field is an integer field only where reading it as real numbers would round a value.
  const readRecord = file.createRecordReader();
  let hasLargeInteger = false;
  for (let index = 0; index < file.recordCount; index++) {
    const text = readAsciiField(readRecord(index), column);
    if (isLargeInteger(text)) {
      hasLargeInteger = true;
    } else if (!Number.isSafeInteger(parseNumericText(text, 'float') ?? 0)) {
      return false;
    }
  }
  return hasLargeInteger;
}

function readJulianDateTime({view, start}: DbfRecord, offset: number): string | null {
  const dayCount = view.getInt32(start + offset, true) - UNIX_EPOCH_JULIAN_DAY;
  const isoText = new Date(dayCount * MILLISECONDS_PER_DAY).toJSON() ?? '';
  const time = formatTime(view.getInt32(start + offset + 4, true));
  return formatDateTime(parseCompactDate(isoText), time);
}
