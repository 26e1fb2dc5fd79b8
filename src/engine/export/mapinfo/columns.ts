import type {FieldDefinition} from '../../../model/feature';
import type {MapInfoFieldType} from '../../formats/mapinfo/fieldTypes';
import {MAX_DBF_TEXT_BYTES} from '../dbfFile';
import {getMaxByteCount} from '../encodings';
import type {FieldSummary} from '../summarize';

const MAX_SMALL_INT = 2 ** 15 - 1;
const MAX_INTEGER = 2 ** 31 - 1;
const MAX_DECIMAL = {width: 20, precision: 16};
const DATE_TYPES = {date: 'Date', time: 'Time', dateTime: 'DateTime'} as const;

export interface MapInfoColumn {
  name: string;
  type: MapInfoFieldType;
  /** Zero for a type that is declared without one. */
  width: number;
  precision: number;
}

/** Replaces what MapInfo does not allow in a column name. */
export function cleanColumnName(name: string): string {
  return name.replace(/[^\p{L}\p{N}_#№]/gu, '_').replace(/^(?=\d)/, '_');
}

/** Keeps the type and width that the field had in MapInfo for as long as its values fit them. */
export function createColumn(
  name: string,
  field: FieldDefinition,
  summary: FieldSummary,
  encoding: string,
): MapInfoColumn {
  // Some tools declare a display width for MapInfo's integers.
  const integerWidth = field.type === 'int' && field.sourceType ? field.width : null;
  const column = {name, width: integerWidth ?? 0, precision: 0};
  switch (field.type) {
    case 'char': {
      const width = Math.max(
        1,
        field.width ?? MAX_DBF_TEXT_BYTES,
        getMaxByteCount(summary, encoding),
      );
      return {...column, type: 'Char', width: Math.min(width, MAX_DBF_TEXT_BYTES)};
    }
    case 'logical':
      return {...column, type: 'Logical'};
    case 'date':
      return {...column, type: DATE_TYPES[field.dateKind ?? 'date']};
    case 'int':
      if (field.sourceType === 'LargeInt' || summary.maxMagnitude > MAX_INTEGER) {
        return {...column, type: 'LargeInt'};
      }
      return {
        ...column,
        type:
          field.sourceType === 'SmallInt' && summary.maxMagnitude <= MAX_SMALL_INT
            ? 'SmallInt'
            : 'Integer',
      };
    case 'float': {
      const precision = Math.max(field.precision ?? 0, summary.maxDecimals);
      const width = Math.max(
        field.width ?? 0,
        summary.maxIntegerDigits + (precision > 0 ? precision + 1 : 0),
      );
      const isDecimal =
        field.sourceType === 'Decimal' &&
        width <= MAX_DECIMAL.width &&
        precision <= MAX_DECIMAL.precision;
      return isDecimal ? {name, type: 'Decimal', width, precision} : {...column, type: 'Float'};
    }
  }
}

export function formatColumnType({type, width, precision}: MapInfoColumn): string {
  if (type === 'Decimal') {
    return `Decimal (${width}, ${precision})`;
  }
  return width > 0 ? `${type} (${width})` : type;
}

/** Returns the oldest file version that has the column's type. */
export function getColumnVersion({type}: MapInfoColumn): number {
  if (type === 'LargeInt') {
    return 1520;
  }
  return type === 'Time' || type === 'DateTime' ? 900 : 300;
}

/** Splits an ISO 8601 date, time or both into numbers; absent parts are zero. */
export function splitDateTime(text: string): {date: number[]; milliseconds: number} {
  const [, ...date] = /^(\d{4})-(\d\d)-(\d\d)/.exec(text) ?? ['', 0, 0, 0];
  const [, hours = 0, minutes = 0, seconds = 0] = /(\d\d):(\d\d)(?::([\d.]+))?/.exec(text) ?? [];
  const milliseconds = Math.round(
    ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000,
  );
  return {date: date.map(Number), milliseconds};
}
