/**
 * The virtual table through which SQLite runs spatial searches: https://www.sqlite.org/vtab.html.
 * Given a search, a probe and a distance, its rows are the ids of the matching features.
 */
import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {
  copyBlob,
  readValues,
  setCallbackError,
  writeResult,
  type SqlValue,
} from '../functions/callbacks';
import {
  DISTANCE_COLUMN,
  ID_COLUMN,
  PROBE_COLUMN,
  SEARCH_COLUMN,
  SEARCH_TABLE,
} from '../translate/tableSql';

/** Takes the index of the search, the probe and the distance. */
export type SearchFunction = (values: SqlValue[]) => Uint32Array;

interface Cursor {
  argumentValues: SqlValue[];
  featureIds: Uint32Array;
  position: number;
}

/** The package's types name struct members without the `$` that they have at run time. */
interface IndexInfo {
  $nConstraint: number;
  $estimatedCost: number;
  $estimatedRows: number;
  nthConstraint(index: number): {$iColumn: number; $op: number; $usable: number};
  nthConstraintUsage(index: number): {$argvIndex: number; $omit: number};
}

interface VirtualTableApi {
  xVtab: {create(output: number): {pointer: number}; dispose(pointer: number): void};
  xCursor: {create(output: number): {pointer: number}; dispose(pointer: number): void};
  xIndexInfo(pointer: number): IndexInfo;
  setupModule(options: {methods: object}): {pointer: number};
}

/** A column's index is also its position among the arguments of `xFilter`. */
const ARGUMENT_COLUMNS = [SEARCH_COLUMN, PROBE_COLUMN, DISTANCE_COLUMN];
const TABLE_DEFINITION = `CREATE TABLE x(${ID_COLUMN} INTEGER, ${ARGUMENT_COLUMNS.join(', ')})`;

let modulePointer: number | undefined;
/** A worker runs one statement at a time, so the latest registration is the one in use. */
let runSearch: SearchFunction;

function createModule(sqlite: Sqlite3Static): number {
  const {capi, wasm} = sqlite;
  const api = sqlite.vtab as unknown as VirtualTableApi;
  const setIntegerResult: (context: number, value: number) => void =
    wasm.exports.sqlite3_result_int;
  const cursors = new Map<number, Cursor>();
  const getCursor = (pointer: number) => cursors.get(pointer) as Cursor;

  const methods = {
    xConnect(connection: number, _data: number, _count: number, _values: number, output: number) {
      api.xVtab.create(output);
      return capi.sqlite3_declare_vtab(connection, TABLE_DEFINITION);
    },
    xDisconnect(table: number) {
      api.xVtab.dispose(table);
      return capi.SQLITE_OK;
    },
    xBestIndex(_table: number, infoPointer: number) {
      const info = api.xIndexInfo(infoPointer);
      const boundColumns = new Set<number>();
      for (let index = 0; index < info.$nConstraint; index++) {
        const {$iColumn: column, $op: operator, $usable: isUsable} = info.nthConstraint(index);
        const isArgument = column > 0 && operator === capi.SQLITE_INDEX_CONSTRAINT_EQ;
        if (isArgument && isUsable && !boundColumns.has(column)) {
          boundColumns.add(column);
          Object.assign(info.nthConstraintUsage(index), {$argvIndex: column, $omit: 1});
        }
      }
      // The lowest cost makes SQLite search right after it has the probe, and then look rows up.
      info.$estimatedCost = 1;
      info.$estimatedRows = 1;
      return boundColumns.size < ARGUMENT_COLUMNS.length ? capi.SQLITE_CONSTRAINT : capi.SQLITE_OK;
    },
    xOpen(_table: number, output: number) {
      api.xCursor.create(output);
      return capi.SQLITE_OK;
    },
    xClose(cursor: number) {
      cursors.delete(cursor);
      api.xCursor.dispose(cursor);
      return capi.SQLITE_OK;
    },
    xFilter(cursor: number, _planIndex: number, _planName: number, count: number, values: number) {
      try {
        const argumentValues = readValues(sqlite, count, values).map(copyBlob);
        cursors.set(cursor, {argumentValues, featureIds: runSearch(argumentValues), position: 0});
        return capi.SQLITE_OK;
      } catch (error) {
        setCallbackError(error);
        return capi.SQLITE_ERROR;
      }
    },
    xNext(cursor: number) {
      getCursor(cursor).position++;
      return capi.SQLITE_OK;
    },
    xEof(cursor: number) {
      const {featureIds, position} = getCursor(cursor);
      return Number(position >= featureIds.length);
    },
    xColumn(cursor: number, context: number, column: number) {
      const {argumentValues, featureIds, position} = getCursor(cursor);
      if (column === 0) {
        setIntegerResult(context, featureIds[position]);
      } else {
        writeResult(sqlite, context, argumentValues[column - 1]);
      }
      return capi.SQLITE_OK;
    },
    xRowid(cursor: number, output: number) {
      wasm.poke64(output, BigInt(getCursor(cursor).position));
      return capi.SQLITE_OK;
    },
  };
  return api.setupModule({methods}).pointer;
}

export function registerSearchTable(
  sqlite: Sqlite3Static,
  connection: Database,
  searchFunction: SearchFunction,
): void {
  modulePointer ??= createModule(sqlite);
  runSearch = searchFunction;
  connection.checkRc(sqlite.capi.sqlite3_create_module(connection, SEARCH_TABLE, modulePointer, 0));
}
