/** The functions behind `translate/hashGrouping.ts`. */
import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {POINTER_SIZE, registerFunctions, type CallbackExports, type SqlValue} from './callbacks';

/** Takes a row's id, keys and values. Returns 1 for the first row of a group, else NULL. */
export const ADD_ROW_FUNCTION = 'add_to_group';
/** An aggregate of the id of a group's first row, a name of `TOTAL_FUNCTIONS` and a value index. */
export const GROUP_TOTAL_FUNCTION = 'get_group_total';
export const TOTAL_FUNCTIONS = ['count', 'sum', 'total', 'avg'];

/** With more groups, sorting the rows is as fast. */
export const MAX_GROUP_COUNT = 2000;
/** https://www.sqlite.org/c3ref/c_blob.html */
const VALUE_TYPE = {integer: 1, real: 2, text: 3, null: 5};
const FNV_PRIME = 0x01000193;

export interface GroupColumnCounts {
  keyCount: number;
  valueCount: number;
}

/** Adds as SQLite does, by Kahan-Babuška-Neumaier summation. */
class Total {
  count = 0;
  sum = 0;
  private error = 0;
  private hasReal = false;

  add(value: number, isReal: boolean): void {
    const sum = this.sum + value;
    this.error +=
      Math.abs(this.sum) > Math.abs(value) ? this.sum - sum + value : value - sum + this.sum;
    this.sum = sum;
    this.hasReal ||= isReal;
    this.count++;
  }

  getResult(functionName: SqlValue): SqlValue {
    const sum = this.sum + this.error;
    if (functionName === 'count') {
      return BigInt(this.count);
    }
    if (functionName === 'total') {
      return sum;
    }
    if (this.count === 0) {
      return null;
    }
    if (functionName === 'avg') {
      return sum / this.count;
    }
    return this.hasReal ? sum : BigInt(sum);
  }
}

/** The rows that share their first keys. At the depth of the last key, it is a group. */
class KeyNode {
  /** By the next key, or by its hash when that is a text. */
  readonly children = new Map<number | null, KeyNode>();
  rowCount = 0;
  totals: Total[] = [];

  constructor(readonly text: Uint8Array | null) {}
}

let addActiveRow: (context: number, argumentArray: number) => void;
let addRowCallback: number | undefined;

export class GroupTable {
  /** Set when the rows do not suit this table. The statement then fails, and must be run plain. */
  isAbandoned = false;
  private readonly root = new KeyNode(null);
  private readonly groupsByFirstId = new Map<number, KeyNode>();
  private readonly api: CallbackExports;
  private heap: Uint8Array;
  private heapWords: Uint32Array;

  constructor(private readonly sqlite: Sqlite3Static, private readonly counts: GroupColumnCounts) {
    this.api = sqlite.wasm.exports;
    this.heap = sqlite.wasm.heap8u();
    this.heapWords = sqlite.wasm.heap32u();
  }

  /** Only the table that was registered last takes rows. */
  register(connection: Database): void {
    const {capi, wasm} = this.sqlite;
    addActiveRow = this.addRow.bind(this);
    // `registerFunctions` converts every argument, which would take longer than the sort.
    addRowCallback ??= wasm.installFunction(
      'v(pip)',
      (context: number, _count: number, array: number) => addActiveRow(context, array),
    );
    connection.checkRc(
      capi.sqlite3_create_function_v2(
        connection,
        ADD_ROW_FUNCTION,
        -1,
        capi.SQLITE_UTF8,
        0,
        addRowCallback,
        0,
        0,
        0,
      ),
    );
    const createAccumulator = () => {
      let totalArguments: SqlValue[] = [];
      return {
        add: (values: SqlValue[]) => (totalArguments = values),
        getResult: () => this.getTotal(totalArguments),
      };
    };
    registerFunctions(this.sqlite, connection, [
      {name: GROUP_TOTAL_FUNCTION, argumentCounts: [3], createAccumulator},
    ]);
  }

  private getTotal([id, functionName, valueIndex]: SqlValue[]): SqlValue {
    const {rowCount, totals} = this.groupsByFirstId.get(Number(id)) as KeyNode;
    return valueIndex === null
      ? BigInt(rowCount)
      : totals[Number(valueIndex)].getResult(functionName);
  }

  private addRow(context: number, argumentArray: number): void {
    const {api} = this;
    const {keyCount, valueCount} = this.counts;
    // The growth of SQLite's memory empties its views.
    if (this.heap.length === 0) {
      this.heap = this.sqlite.wasm.heap8u();
      this.heapWords = this.sqlite.wasm.heap32u();
    }
    const idIndex = argumentArray / POINTER_SIZE;
    let group = this.root;
    for (let index = 1; index <= keyCount; index++) {
      group = this.findChild(group, this.heapWords[idIndex + index]);
    }
    const isFirstRow = group.rowCount++ === 0;
    if (isFirstRow) {
      group.totals = Array.from({length: valueCount}, () => new Total());
      this.groupsByFirstId.set(api.sqlite3_value_double(this.heapWords[idIndex]), group);
      this.isAbandoned ||= this.groupsByFirstId.size > MAX_GROUP_COUNT;
    }
    for (let index = 0; index < valueCount; index++) {
      this.addValue(group.totals[index], this.heapWords[idIndex + 1 + keyCount + index]);
    }
    if (this.isAbandoned) {
      api.sqlite3_result_error_code(context, this.sqlite.capi.SQLITE_ERROR);
    } else if (isFirstRow) {
      api.sqlite3_result_int(context, 1);
    }
  }

  private findChild({children}: KeyNode, value: number): KeyNode {
    const {api, heap} = this;
    const type = api.sqlite3_value_type(value);
    const isText = type === VALUE_TYPE.text;
    const start = isText ? api.sqlite3_value_blob(value) : 0;
    const end = isText ? start + api.sqlite3_value_bytes(value) : 0;
    const key = isText ? hashBytes(heap, start, end) : this.readNumber(value, type);
    let child = children.get(key);
    if (!child) {
      child = new KeyNode(isText ? heap.slice(start, end) : null);
      children.set(key, child);
    }
    // Two keys with one hash are too rare to be worth keeping apart.
    this.isAbandoned ||= isText ? !hasBytes(child.text, heap, start, end) : child.text !== null;
    return child;
  }

  private addValue(total: Total, value: number): void {
    const type = this.api.sqlite3_value_type(value);
    const number = this.readNumber(value, type);
    if (number !== null) {
      total.add(number, type === VALUE_TYPE.real);
      this.isAbandoned ||= !isExact(total.sum);
    }
  }

  private readNumber(value: number, type: number): number | null {
    if (type === VALUE_TYPE.null) {
      return null;
    }
    const number = this.api.sqlite3_value_double(value);
    this.isAbandoned ||=
      (type !== VALUE_TYPE.integer && type !== VALUE_TYPE.real) || !isExact(number);
    return number;
  }
}

/** Beyond this range, SQLite's 64-bit integers are not JavaScript's numbers. */
function isExact(value: number): boolean {
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER;
}

/** FNV-1a, cut to the integers that a Map takes without allocating. */
function hashBytes(heap: Uint8Array, start: number, end: number): number {
  let hash = 0;
  for (let offset = start; offset < end; offset++) {
    hash = Math.imul(hash ^ heap[offset], FNV_PRIME);
  }
  return hash >> 1;
}

function hasBytes(text: Uint8Array | null, heap: Uint8Array, start: number, end: number): boolean {
  if (text?.length !== end - start) {
    return false;
  }
  for (let index = 0; index < text.length; index++) {
    if (text[index] !== heap[start + index]) {
      return false;
    }
  }
  return true;
}
