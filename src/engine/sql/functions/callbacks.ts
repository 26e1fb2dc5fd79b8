/**
 * Connects SQLite's callbacks to TypeScript. The package's own `createFunction` returns the real
 * number 100.0 as an integer, after which `ST_Area(geom) / 1000` would be an integer division.
 */
import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';

/** A `bigint` is an INTEGER and a `number` a REAL. A blob is valid only during the callback. */
export type SqlValue = null | bigint | number | string | Uint8Array;
export type SqlResult = SqlValue | boolean;

export interface Accumulator {
  add(values: SqlValue[]): void;
  getResult(): SqlResult;
}

export type FunctionDefinition = {name: string; argumentCounts: number[]} & (
  | {call(values: SqlValue[]): SqlResult; hasSideEffects?: boolean}
  | {createAccumulator(): Accumulator}
);

export interface CallbackExports {
  sqlite3_user_data(context: number): number;
  sqlite3_aggregate_context(context: number, size: number): number;
  sqlite3_value_type(value: number): number;
  sqlite3_value_int64(value: number): bigint;
  sqlite3_value_double(value: number): number;
  sqlite3_value_blob(value: number): number;
  sqlite3_value_bytes(value: number): number;
  sqlite3_result_null(context: number): void;
  sqlite3_result_int(context: number, value: number): void;
  sqlite3_result_int64(context: number, value: bigint): void;
  sqlite3_result_double(context: number, value: number): void;
  sqlite3_result_text(context: number, pointer: number, length: number, free: number): void;
  sqlite3_result_blob(context: number, pointer: number, length: number, free: number): void;
  sqlite3_result_error_code(context: number, code: number): void;
}

export const POINTER_SIZE = 4;
const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', {ignoreBOM: true});

const definitions = new Map<number, FunctionDefinition>();
const accumulators = new Map<number, Accumulator>();
let lastDefinitionId = 0;
let callbackError: unknown = null;
let dispatchers: ReturnType<typeof installDispatchers> | undefined;

/** An exception must not unwind through SQLite, so it is kept until the statement has failed. */
export function setCallbackError(error: unknown): void {
  callbackError ??= error;
}

export function takeCallbackError(): unknown {
  const error = callbackError;
  callbackError = null;
  return error;
}

export function readValues({capi, wasm}: Sqlite3Static, count: number, array: number): SqlValue[] {
  const api: CallbackExports = wasm.exports;
  const values: SqlValue[] = [];
  for (let index = 0; index < count; index++) {
    const value = wasm.heap32u()[array / POINTER_SIZE + index];
    const type = api.sqlite3_value_type(value);
    if (type === capi.SQLITE_NULL) {
      values.push(null);
    } else if (type === capi.SQLITE_INTEGER) {
      values.push(api.sqlite3_value_int64(value));
    } else if (type === capi.SQLITE_FLOAT) {
      values.push(api.sqlite3_value_double(value));
    } else {
      const start = api.sqlite3_value_blob(value);
      const bytes = wasm.heap8u().subarray(start, start + api.sqlite3_value_bytes(value));
      values.push(type === capi.SQLITE_TEXT ? decoder.decode(bytes) : bytes);
    }
  }
  return values;
}

export function writeResult({capi, wasm}: Sqlite3Static, context: number, result: SqlResult): void {
  const api: CallbackExports = wasm.exports;
  if (result === null) {
    api.sqlite3_result_null(context);
  } else if (typeof result === 'boolean') {
    api.sqlite3_result_int(context, Number(result));
  } else if (typeof result === 'bigint') {
    api.sqlite3_result_int64(context, result);
  } else if (typeof result === 'number') {
    api.sqlite3_result_double(context, result);
  } else {
    const isText = typeof result === 'string';
    // A copy survives the growth of SQLite's memory, which detaches a view of it.
    const isHeapView = !isText && result.buffer === wasm.heap8u().buffer;
    const bytes = isText ? encoder.encode(result) : isHeapView ? result.slice() : result;
    const pointer = wasm.alloc(bytes.length + 1);
    wasm.heap8u().set(bytes, pointer);
    const setResult = isText ? api.sqlite3_result_text : api.sqlite3_result_blob;
    setResult(context, pointer, bytes.length, capi.SQLITE_WASM_DEALLOC);
  }
}

/** Installing a callback compiles a WebAssembly module, so all functions share these. */
function installDispatchers(sqlite: Sqlite3Static) {
  const {capi, wasm} = sqlite;
  const api: CallbackExports = wasm.exports;

  function dispatchCall(context: number, count: number, array: number, isFinal: boolean): void {
    try {
      const definition = definitions.get(api.sqlite3_user_data(context)) as FunctionDefinition;
      const values = readValues(sqlite, count, array);
      if ('call' in definition) {
        writeResult(sqlite, context, definition.call(values));
        return;
      }
      const key = api.sqlite3_aggregate_context(context, 1);
      const accumulator = accumulators.get(key) ?? definition.createAccumulator();
      if (isFinal) {
        accumulators.delete(key);
        writeResult(sqlite, context, accumulator.getResult());
      } else {
        accumulators.set(key, accumulator);
        accumulator.add(values.map(copyBlob));
      }
    } catch (error) {
      setCallbackError(error);
      api.sqlite3_result_error_code(context, capi.SQLITE_ERROR);
    }
  }

  return {
    call: wasm.installFunction('v(pip)', (context: number, count: number, array: number) =>
      dispatchCall(context, count, array, false),
    ),
    final: wasm.installFunction('v(p)', (context: number) => dispatchCall(context, 0, 0, true)),
    destroy: wasm.installFunction('v(p)', (id: number) => definitions.delete(id)),
  };
}

export function copyBlob(value: SqlValue): SqlValue {
  return value instanceof Uint8Array ? value.slice() : value;
}

export function registerFunctions(
  sqlite: Sqlite3Static,
  connection: Database,
  functionDefinitions: FunctionDefinition[],
): void {
  const {capi} = sqlite;
  dispatchers ??= installDispatchers(sqlite);
  const {call, final, destroy} = dispatchers;
  for (const definition of functionDefinitions) {
    const isScalar = 'call' in definition;
    const isDeterministic = !(isScalar && definition.hasSideEffects);
    const flags = capi.SQLITE_UTF8 | (isDeterministic ? capi.SQLITE_DETERMINISTIC : 0);
    const [xFunc, xStep, xFinal] = isScalar ? [call, 0, 0] : [0, call, final];
    for (const argumentCount of definition.argumentCounts) {
      definitions.set(++lastDefinitionId, definition);
      const resultCode = capi.sqlite3_create_function_v2(
        connection,
        definition.name,
        argumentCount,
        flags as typeof capi.SQLITE_UTF8,
        lastDefinitionId,
        xFunc,
        xStep,
        xFinal,
        destroy,
      );
      connection.checkRc(resultCode);
    }
  }
}
