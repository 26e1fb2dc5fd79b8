import {toIntegerValue} from '../common/binary';
import {
  formatDate,
  formatDateTime,
  formatTime,
  parseCompactDateTime,
  parseCompactTime,
} from '../common/dates';
import {createTextDecoder} from '../common/encoding';
import {createDamagedError} from '../common/errors';
import {parseNumericText} from '../common/fields';
import type {DbfColumn, DbfFile} from '../dbf/DbfFile';
import {DBF_LIVE_FLAG} from '../dbf/dbfLayout';
import {
  createAttributeTable,
  createDbfColumns,
  readAsciiField,
  type AttributeTable,
  type ValueReader,
} from '../dbf/dbfTable';
import type {MapInfoField, MapInfoFieldType} from '../mapinfo/fieldTypes';
import type {TabHeader} from './tabHeader';

/** Byte lengths of the types that a `.dat` stores in binary form. */
export const BINARY_FIELD_BYTES: Partial<Record<MapInfoFieldType, number>> = {
  SmallInt: 2,
  Integer: 4,
  LargeInt: 8,
  Float: 8,
  Date: 4,
  Time: 4,
  DateTime: 8,
  Logical: 1,
};

/** Opens the attribute file of a table. Names and types come from the `.tab`. */
export function openTabAttributes(
  file: DbfFile,
  fields: MapInfoField[],
  header: TabHeader,
  encoding: string,
): AttributeTable {
  if (fields.length !== file.columns.length) {
    throw createDamagedError(
      file.name,
      `it has ${file.columns.length} fields, its .tab ${fields.length}`,
    );
  }
  return header.tableType === 'dbf'
    ? openDbfAttributes(file, fields, encoding)
    : openDatAttributes(file, fields, encoding);
}

function openDbfAttributes(
  file: DbfFile,
  fields: MapInfoField[],
  encoding: string,
): AttributeTable {
  const columns = createDbfColumns(file, encoding).map(({readValue}, index) => {
    const field = fields[index];
    const readers: Partial<Record<MapInfoFieldType, ValueReader>> = {
      Char: record => String(readValue(record) ?? ''),
      Time: record => parseCompactTime(readAsciiField(record, file.columns[index])),
      DateTime: record => parseCompactDateTime(readAsciiField(record, file.columns[index])),
    };
    return {field, readValue: readers[field.sourceType] ?? readValue};
  });
  return createAttributeTable(file, columns);
}

function openDatAttributes(
  file: DbfFile,
  fields: MapInfoField[],
  encoding: string,
): AttributeTable {
  const decode = createTextDecoder(encoding);
  const columns = fields.map((field, index) => {
    const column = file.columns[index];
    if ((BINARY_FIELD_BYTES[field.sourceType] ?? column.length) !== column.length) {
      throw createDamagedError(
        file.name,
        `the ${field.sourceType} field ${field.name} has ${column.length} bytes`,
      );
    }
    return {field, readValue: createValueReader(field.sourceType, column, decode)};
  });
  return createAttributeTable(file, columns, flag => flag !== DBF_LIVE_FLAG);
}

function readDate(view: DataView, offset: number): string | null {
  return formatDate(
    view.getInt16(offset, true),
    view.getUint8(offset + 2),
    view.getUint8(offset + 3),
  );
}

function readTime(view: DataView, offset: number): string | null {
  return formatTime(view.getInt32(offset, true));
}

function createValueReader(
  type: MapInfoFieldType,
  column: DbfColumn,
  decode: (bytes: Uint8Array) => string,
): ValueReader {
  const {offset, length} = column;
  switch (type) {
    case 'Char':
      return ({bytes, start}) => decode(cutAtNul(bytes, start + offset, length));
    case 'SmallInt':
      return ({view, start}) => view.getInt16(start + offset, true);
    case 'Integer':
      return ({view, start}) => view.getInt32(start + offset, true);
    case 'LargeInt':
      return ({view, start}) => toIntegerValue(view.getBigInt64(start + offset, true));
    case 'Decimal':
      return record => parseNumericText(readAsciiField(record, column), 'float');
    case 'Float':
      return ({view, start}) => {
        const value = view.getFloat64(start + offset, true);
        return Number.isFinite(value) ? value : null;
      };
    case 'Date':
      return ({view, start}) => readDate(view, start + offset);
    case 'Time':
      return ({view, start}) => readTime(view, start + offset);
    case 'DateTime':
      return ({view, start}) =>
        formatDateTime(readDate(view, start + offset), readTime(view, start + offset + 4));
    case 'Logical':
      return ({bytes, start}) => bytes[start + offset] !== 0;
  }
}

/** Trailing spaces are part of a `.dat` value. */
function cutAtNul(bytes: Uint8Array, start: number, length: number): Uint8Array {
  const field = bytes.subarray(start, start + length);
  const end = field.indexOf(0);
  return end < 0 ? field : field.subarray(0, end);
}
