import type {AttributeValue, FieldDefinition} from '../../../model/feature';
import {MAX_DBF_TEXT_BYTES, type DbfColumnWriter} from '../dbfFile';
import {createTextEncoder, encodeWithin, getMaxByteCount} from '../encodings';
import type {FieldSummary} from '../summarize';

const SPACE = 0x20;
/** Readers take a wider field for real numbers. */
const MAX_INTEGER_WIDTH = 18;
/** The layout that ArcGIS and GDAL give to a double; its shortest text always fits. */
const DOUBLE = {length: 24, decimalCount: 15};

type ColumnLayout = Omit<DbfColumnWriter, 'nameBytes'>;

/** dBASE has dates, but no times. */
export function isStoredAsDbfText({type, dateKind = 'date'}: FieldDefinition): boolean {
  return type === 'char' || (type === 'date' && dateKind !== 'date');
}

export function createDbfColumn(
  field: FieldDefinition,
  summary: FieldSummary,
  encoding: string,
): ColumnLayout {
  if (isStoredAsDbfText(field)) {
    const encode = createTextEncoder(encoding);
    const length = Math.min(
      MAX_DBF_TEXT_BYTES,
      Math.max(1, field.width ?? 0, getMaxByteCount(summary, encoding)),
    );
    return {
      type: 'C',
      length,
      decimalCount: 0,
      writeValue(writer, value) {
        const bytes = encodeWithin(String(value ?? ''), length, encode);
        writer.writeBytes(bytes);
        writer.writeFill(length - bytes.length, SPACE);
      },
    };
  }
  switch (field.type) {
    case 'date':
      return createAsciiColumn('D', 8, 0, value => String(value).replaceAll('-', ''));
    case 'logical':
      return createAsciiColumn('L', 1, 0, value => (value ? 'T' : 'F'));
    case 'int':
      return createAsciiColumn(
        'N',
        Math.max(Math.min(field.width ?? 9, MAX_INTEGER_WIDTH), summary.maxIntegerDigits),
        0,
        String,
      );
    default:
      return createFloatColumn(field, summary);
  }
}

/** Keeps the declared width and decimals where they hold every value exactly. */
function createFloatColumn(field: FieldDefinition, summary: FieldSummary): ColumnLayout {
  const decimalCount = Math.max(field.precision ?? DOUBLE.decimalCount, summary.maxDecimals, 1);
  const length = Math.max(
    field.width ?? DOUBLE.length,
    summary.maxIntegerDigits + 1 + decimalCount,
  );
  return decimalCount < DOUBLE.decimalCount && length <= DOUBLE.length
    ? createAsciiColumn('N', length, decimalCount, value => Number(value).toFixed(decimalCount))
    : createAsciiColumn('N', DOUBLE.length, DOUBLE.decimalCount, formatDouble);
}

function formatDouble(value: AttributeValue): string {
  const text = String(value);
  return text.length <= DOUBLE.length ? text : Number(value).toExponential();
}

function createAsciiColumn(
  type: ColumnLayout['type'],
  length: number,
  decimalCount: number,
  format: (value: AttributeValue) => string,
): ColumnLayout {
  return {
    type,
    length,
    decimalCount,
    writeValue: (writer, value) =>
      writer.writeAscii((value === null ? '' : format(value)).padStart(length)),
  };
}
