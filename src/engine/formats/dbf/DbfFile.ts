import type {ByteSource} from '../../io/ByteSource';
import {createDataView, readExactly} from '../common/binary';
import {createDamagedError, createTruncatedError} from '../common/errors';
import {assertFieldCount} from '../common/fields';
import {DBF_FIELD, DBF_HEADER, DBF_HEADER_TERMINATOR, LANGUAGE_DRIVER_IDS} from './dbfLayout';

const BATCH_BYTES = 256 * 1024;
const SPACE = 0x20;

export interface DbfColumn {
  nameBytes: Uint8Array;
  /** The dBASE type letter. */
  type: string;
  /** Byte offset within a record, whose first byte is the deletion flag. */
  offset: number;
  length: number;
  decimalCount: number;
}

/** One record, as a position in a batch of records. */
export interface DbfRecord {
  bytes: Uint8Array;
  view: DataView;
  start: number;
}

/** Returns a field's bytes up to its first NUL, without trailing spaces. */
export function trimFieldBytes(bytes: Uint8Array, start: number, length: number): Uint8Array {
  let end = start;
  while (end < start + length && bytes[end] !== 0) {
    end++;
  }
  while (end > start && bytes[end - 1] === SPACE) {
    end--;
  }
  return bytes.subarray(start, end);
}

/** The fixed-length records of a dBASE file, without interpretation of their values. */
export class DbfFile {
  readonly name: string;
  readonly recordCount: number;
  readonly columns: DbfColumn[];
  /** The encoding that the header's language driver id stands for. */
  readonly declaredEncoding: string | null;
  private readonly source: ByteSource;
  private readonly headerLength: number;
  private readonly recordLength: number;

  constructor(source: ByteSource) {
    const header = createDataView(readExactly(source, 0, DBF_HEADER.size));
    this.source = source;
    this.name = source.name;
    this.recordCount = header.getUint32(DBF_HEADER.recordCount, true);
    this.headerLength = header.getUint16(DBF_HEADER.headerLength, true);
    this.recordLength = header.getUint16(DBF_HEADER.recordLength, true);
    if (this.headerLength < DBF_HEADER.size || this.recordLength === 0) {
      throw createDamagedError(this.name, 'not a dBASE header');
    }
    if (this.headerLength + this.recordCount * this.recordLength > source.size) {
      throw createTruncatedError(this.name);
    }
    const languageDriverId = header.getUint8(DBF_HEADER.languageDriver);
    const entry = Object.entries(LANGUAGE_DRIVER_IDS).find(([, ids]) =>
      ids.includes(languageDriverId),
    );
    this.declaredEncoding = entry?.[0] ?? null;
    this.columns = this.readColumns();
  }

  private readColumns(): DbfColumn[] {
    const bytes = this.source.readRange(0, this.headerLength);
    const columns: DbfColumn[] = [];
    let offset = 1;
    for (
      let start = DBF_HEADER.size;
      start + DBF_FIELD.size <= bytes.length && bytes[start] !== DBF_HEADER_TERMINATOR;
      start += DBF_FIELD.size
    ) {
      const length = bytes[start + DBF_FIELD.length];
      columns.push({
        nameBytes: trimFieldBytes(bytes, start, DBF_FIELD.nameLength),
        type: String.fromCharCode(bytes[start + DBF_FIELD.type]).toUpperCase(),
        offset,
        length,
        decimalCount: bytes[start + DBF_FIELD.decimalCount],
      });
      offset += length;
    }
    if (offset > this.recordLength) {
      throw createDamagedError(this.name, `fields take ${offset} bytes of ${this.recordLength}`);
    }
    assertFieldCount(columns.length, this.name);
    return columns;
  }

  /**
   * Returns a function that gives the record at an index; ascending indexes are fast.
   * The result is one object that each call overwrites.
   */
  createRecordReader(): (index: number) => DbfRecord {
    const batchCapacity = Math.ceil(BATCH_BYTES / this.recordLength);
    const empty = new Uint8Array(0);
    const record: DbfRecord = {bytes: empty, view: createDataView(empty), start: 0};
    let firstIndex = -batchCapacity;
    return index => {
      if (index < firstIndex || index >= firstIndex + batchCapacity) {
        firstIndex = index;
        const length = Math.min(batchCapacity, this.recordCount - index) * this.recordLength;
        record.bytes = readExactly(
          this.source,
          this.headerLength + index * this.recordLength,
          length,
        );
        record.view = createDataView(record.bytes);
      }
      record.start = (index - firstIndex) * this.recordLength;
      return record;
    };
  }

  /** Yields the bytes of `columns` in every record, each followed by a space. */
  *readColumnBytes(columns: DbfColumn[]): Generator<Uint8Array> {
    const readRecord = this.createRecordReader();
    const buffer = new Uint8Array(this.recordLength + columns.length);
    for (let index = 0; index < this.recordCount && columns.length > 0; index++) {
      const {bytes, start} = readRecord(index);
      let length = 0;
      for (const column of columns) {
        const end = start + column.offset + column.length;
        for (let position = start + column.offset; position < end && bytes[position]; position++) {
          buffer[length++] = bytes[position];
        }
        buffer[length++] = SPACE;
      }
      yield buffer.subarray(0, length);
    }
  }
}
