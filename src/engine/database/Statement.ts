import type {Database, PreparedStatement, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {AttributeValue} from '../../model/feature';
import type {BlobPool} from './BlobPool';

export type ColumnValue = string | number | Uint8Array | null;

/** The C functions that run once per row or value. Indexes of `bind` start at 1. */
interface RowFunctions {
  sqlite3_step(statement: number): number;
  sqlite3_reset(statement: number): number;
  sqlite3_bind_null(statement: number, index: number): number;
  sqlite3_bind_double(statement: number, index: number, value: number): number;
  sqlite3_bind_int(statement: number, index: number, value: number): number;
  sqlite3_bind_text(statement: number, index: number, ...text: BoundBytes): number;
  sqlite3_bind_blob(statement: number, index: number, ...blob: BoundBytes): number;
  sqlite3_column_type(statement: number, column: number): number;
  sqlite3_column_double(statement: number, column: number): number;
  sqlite3_column_text(statement: number, column: number): number;
  sqlite3_column_blob(statement: number, column: number): number;
  sqlite3_column_bytes(statement: number, column: number): number;
}

type BoundBytes = [pointer: number, length: number, destructor: number];

const SQLITE_TRANSIENT = -1;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const MAX_INT32 = 2 ** 31 - 1;

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', {ignoreBOM: true});

/**
 * A prepared statement for loops over whole layers. It calls the WebAssembly exports directly,
 * because the package's wrappers validate and allocate for every value.
 */
export class Statement {
  readonly prepared: PreparedStatement;
  private readonly pointer: number;
  private readonly functions: RowFunctions;
  private scratchPointer = 0;
  private scratchSize = 0;

  constructor(
    private readonly sqlite: Sqlite3Static,
    private readonly connection: Database,
    sql: string,
  ) {
    this.prepared = connection.prepare(sql);
    this.pointer = this.prepared.pointer as number;
    this.functions = sqlite.wasm.exports;
  }

  /** Binds the parameter at `index`, which starts at 1. */
  bind(index: number, value: AttributeValue | Uint8Array): void {
    const {functions, pointer} = this;
    if (value === null) {
      functions.sqlite3_bind_null(pointer, index);
    } else if (typeof value === 'string') {
      const scratch = this.getScratch(value.length * MAX_UTF8_BYTES_PER_CODE_UNIT);
      const {written} = encoder.encodeInto(value, scratch);
      functions.sqlite3_bind_text(pointer, index, this.scratchPointer, written, SQLITE_TRANSIENT);
    } else if (typeof value === 'object') {
      const {length} = value;
      this.getScratch(length).set(value);
      functions.sqlite3_bind_blob(pointer, index, this.scratchPointer, length, SQLITE_TRANSIENT);
    } else if (Number.isInteger(Number(value)) && Math.abs(Number(value)) <= MAX_INT32) {
      functions.sqlite3_bind_int(pointer, index, Number(value));
    } else {
      functions.sqlite3_bind_double(pointer, index, Number(value));
    }
  }

  bindAll(values: (AttributeValue | Uint8Array)[]): this {
    values.forEach((value, index) => this.bind(index + 1, value));
    return this;
  }

  /** Advances to the next row. Returns false after the last one. */
  step(): boolean {
    const {capi} = this.sqlite;
    const resultCode = this.functions.sqlite3_step(this.pointer);
    if (resultCode !== capi.SQLITE_ROW && resultCode !== capi.SQLITE_DONE) {
      this.connection.checkRc(resultCode);
    }
    return resultCode === capi.SQLITE_ROW;
  }

  reset(): void {
    this.functions.sqlite3_reset(this.pointer);
  }

  getNumber(column: number): number {
    return this.functions.sqlite3_column_double(this.pointer, column);
  }

  getText(column: number): string | null {
    const bytes = this.getHeapBytes(
      this.functions.sqlite3_column_text(this.pointer, column),
      column,
    );
    return bytes && decoder.decode(bytes);
  }

  /** Returns a view of SQLite's memory that is valid until the next call into SQLite. */
  getBlobView(column: number): Uint8Array | null {
    return this.getHeapBytes(this.functions.sqlite3_column_blob(this.pointer, column), column);
  }

  /** Returns where a blob is in the WebAssembly memory, or 0 for null. It allocates nothing. */
  getBlobAddress(column: number): number {
    return this.functions.sqlite3_column_blob(this.pointer, column);
  }

  /** An integer outside the safe range is returned as its decimal text. */
  getValue(column: number, blobPool?: BlobPool): ColumnValue {
    const {capi} = this.sqlite;
    switch (this.functions.sqlite3_column_type(this.pointer, column)) {
      case capi.SQLITE_INTEGER: {
        const value = this.getNumber(column);
        return Number.isSafeInteger(value) ? value : this.getText(column);
      }
      case capi.SQLITE_FLOAT:
        return this.getNumber(column);
      case capi.SQLITE_TEXT:
        return this.getText(column);
      case capi.SQLITE_BLOB: {
        const blob = this.getBlobView(column) ?? new Uint8Array(0);
        return blobPool ? blobPool.copyBlob(blob) : blob.slice();
      }
      default:
        return null;
    }
  }

  finalize(): void {
    this.prepared.finalize();
    this.sqlite.wasm.dealloc(this.scratchPointer);
    this.scratchPointer = this.scratchSize = 0;
  }

  private getHeapBytes(address: number, column: number): Uint8Array | null {
    if (address === 0) {
      return null;
    }
    const length = this.functions.sqlite3_column_bytes(this.pointer, column);
    return this.sqlite.wasm.heap8u().subarray(address, address + length);
  }

  private getScratch(size: number): Uint8Array {
    const {wasm} = this.sqlite;
    if (size >= this.scratchSize) {
      wasm.dealloc(this.scratchPointer);
      this.scratchSize = size * 2 + 1;
      this.scratchPointer = wasm.alloc(this.scratchSize);
    }
    return wasm.heap8u().subarray(this.scratchPointer, this.scratchPointer + size);
  }
}
