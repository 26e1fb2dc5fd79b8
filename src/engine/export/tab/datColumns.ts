import type {AttributeValue} from '../../../model/feature';
import {BINARY_FIELD_BYTES} from '../../formats/tab/datTable';
import type {ByteWriter} from '../ByteWriter';
import {MAX_DBF_NAME_BYTES, type DbfColumnWriter} from '../dbfFile';
import {encodeWithin, type TextEncoderFunction} from '../encodings';
import {splitDateTime, type MapInfoColumn} from '../mapinfo/columns';

const NO_TIME = -1;

function writeDate(writer: ByteWriter, value: AttributeValue): void {
  const [year, month, day] = splitDateTime(String(value)).date;
  writer.writeInt16(year);
  writer.writeUint8(month);
  writer.writeUint8(day);
}

function createValueWriter(
  {type, width, precision}: MapInfoColumn,
  encode: TextEncoderFunction,
): DbfColumnWriter['writeValue'] {
  switch (type) {
    case 'Char':
      return (writer, value) => {
        const bytes = encodeWithin(String(value ?? ''), width, encode);
        writer.writeBytes(bytes);
        writer.writeFill(width - bytes.length);
      };
    case 'Decimal':
      return (writer, value) => writer.writeAscii(Number(value).toFixed(precision).padStart(width));
    case 'SmallInt':
      return (writer, value) => writer.writeInt16(Number(value));
    case 'Integer':
      return (writer, value) => writer.writeInt32(Number(value));
    case 'LargeInt':
      return (writer, value) => writer.writeInt64(BigInt(value ?? 0));
    case 'Float':
      return (writer, value) => writer.writeFloat64(Number(value));
    case 'Logical':
      return (writer, value) => writer.writeUint8(Number(value));
    case 'Date':
      return writeDate;
    case 'Time':
      return (writer, value) =>
        writer.writeInt32(value === null ? NO_TIME : splitDateTime(String(value)).milliseconds);
    case 'DateTime':
      return (writer, value) => {
        writeDate(writer, value);
        writer.writeInt32(splitDateTime(String(value)).milliseconds);
      };
  }
}

/** A `.dat` declares binary values as text; their real types are in the `.tab`. */
export function createDatColumn(
  column: MapInfoColumn,
  encode: TextEncoderFunction,
): DbfColumnWriter {
  const declaredTypes: Record<string, DbfColumnWriter['type']> = {Decimal: 'N', Logical: 'L'};
  return {
    nameBytes: encodeWithin(column.name, MAX_DBF_NAME_BYTES, encode),
    type: declaredTypes[column.type] ?? 'C',
    length: BINARY_FIELD_BYTES[column.type] ?? column.width,
    decimalCount: column.precision,
    writeValue: createValueWriter(column, encode),
  };
}
