import {AppError} from '../../model/errors/AppError';
import type {AttributeValue} from '../../model/feature';
import {
  DBF_FIELD,
  DBF_HEADER,
  DBF_HEADER_TERMINATOR,
  DBF_LIVE_FLAG,
  DBF_VERSION,
} from '../formats/dbf/dbfLayout';
import {ByteWriter, CHUNK_BYTES} from './ByteWriter';
import type {ExportFeature, ExportJob} from './ExportJob';
import {summarizeDataset} from './summarize';

export const MAX_DBF_NAME_BYTES = DBF_FIELD.nameLength - 1;
export const MAX_DBF_TEXT_BYTES = 254;
const MAX_RECORD_BYTES = 0xffff;
const END_OF_FILE = 0x1a;
const DATE_OFFSET = 1;

/** A column of a `.dbf` or of MapInfo's `.dat`. */
export interface DbfColumnWriter {
  nameBytes: Uint8Array;
  type: 'C' | 'N' | 'D' | 'L';
  length: number;
  decimalCount: number;
  /** Must write exactly `length` bytes. */
  writeValue(writer: ByteWriter, value: AttributeValue): void;
}

function getRecordLength(columns: DbfColumnWriter[]): number {
  return columns.reduce((sum, column) => sum + column.length, 1);
}

export function assertRecordFits(columns: DbfColumnWriter[]): void {
  const recordLength = getRecordLength(columns);
  if (recordLength > MAX_RECORD_BYTES) {
    throw new AppError(
      'exportRecordTooLong',
      `record is too long: length=${recordLength}, limit=${MAX_RECORD_BYTES}`,
    );
  }
}

/** SHP and TAB need a field, so a layer without any gets its feature ids. */
export function ensureField(job: ExportJob): ExportJob {
  if (job.fields.length > 0) {
    return job;
  }
  const idField = {name: 'id', type: 'int', width: null} as const;
  const withIds: ExportJob = {
    ...job,
    fields: [idField],
    *readFeatures(content) {
      for (const feature of job.readFeatures(content)) {
        yield {...feature, values: [feature.id]};
      }
    },
  };
  return {...withIds, summary: {...job.summary, fields: summarizeDataset(withIds).fields}};
}

function createHeader(
  columns: DbfColumnWriter[],
  recordCount: number,
  languageDriver: number,
): Uint8Array {
  const bytes = new Uint8Array(DBF_HEADER.size + columns.length * DBF_FIELD.size + 1);
  const view = new DataView(bytes.buffer);
  const today = new Date();
  bytes[DBF_HEADER.version] = DBF_VERSION;
  bytes.set([today.getFullYear() - 1900, today.getMonth() + 1, today.getDate()], DATE_OFFSET);
  view.setUint32(DBF_HEADER.recordCount, recordCount, true);
  view.setUint16(DBF_HEADER.headerLength, bytes.length, true);
  view.setUint16(DBF_HEADER.recordLength, getRecordLength(columns), true);
  bytes[DBF_HEADER.languageDriver] = languageDriver;
  columns.forEach((column, index) => {
    const offset = DBF_HEADER.size + index * DBF_FIELD.size;
    bytes.set(column.nameBytes, offset);
    bytes[offset + DBF_FIELD.type] = column.type.charCodeAt(0);
    bytes[offset + DBF_FIELD.length] = column.length;
    bytes[offset + DBF_FIELD.decimalCount] = column.decimalCount;
  });
  bytes[bytes.length - 1] = DBF_HEADER_TERMINATOR;
  return bytes;
}

export function* writeDbf(
  columns: DbfColumnWriter[],
  features: Iterable<ExportFeature>,
  {recordCount, languageDriver}: {recordCount: number; languageDriver: number},
): Generator<Uint8Array> {
  const writer = new ByteWriter();
  writer.writeBytes(createHeader(columns, recordCount, languageDriver));
  for (const {values} of features) {
    writer.writeUint8(DBF_LIVE_FLAG);
    columns.forEach((column, index) => column.writeValue(writer, values[index]));
    if (writer.length >= CHUNK_BYTES) {
      yield writer.takeBytes();
    }
  }
  writer.writeUint8(END_OF_FILE);
  yield writer.takeBytes();
}
