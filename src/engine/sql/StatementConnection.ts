import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {getActiveTimeMs} from '../../model/activeTime';
import {AppError} from '../../model/errors/AppError';
import type {AttributeValue} from '../../model/feature';
import {
  getAttributeTable,
  getCreateBaseTablesSql,
  getGeometryTable,
  SNAPSHOT_TABLE,
} from '../../model/featureTable';
import type {MeasureMethod} from '../../model/measure/surface';
import {Statement as PreparedStatement} from '../database/Statement';
import type {SqlEnvironment} from './environment';
import {CallArguments} from './functions/arguments';
import {registerFunctions, takeCallbackError, type SqlValue} from './functions/callbacks';
import {createGeometryFunctions} from './functions/geometries';
import {GroupTable, type GroupColumnCounts} from './functions/GroupTable';
import {HELD_SHAPE_FUNCTIONS, releaseHeldShapes} from './functions/heldShapes';
import {createMeasureFunctions} from './functions/measures';
import {registerTextFunctions} from './functions/text';
import {LayerSearcher} from './search/LayerSearcher';
import {registerSearchTable} from './search/searchTable';
import {clearShapeCache} from './Shape';
import {convertSqliteError} from './sqliteErrors';
import type {Statement} from './syntax/statement';
import type {SqlTable} from './tables';
import type {SpatialSearch} from './translate/spatialJoins';
import {getFeatureTableName, getIdTableName, MAX_ATTACHED_LAYER_COUNT} from './translate/tableSql';
import type {Translation} from './translate/translateStatement';

/** Values for `?` in order, or for `:name` by name. */
export type SqlParameters = SqlParameter[] | Record<string, SqlParameter>;
export type SqlParameter = AttributeValue | Uint8Array;

const PROGRESS_INTERVAL_INSTRUCTIONS = 2000;
/** A scan reads each page once, so a cache would only take memory. A search returns to pages. */
const SCAN_CACHE_KILOBYTES = 2048;
const SEARCH_CACHE_KILOBYTES = 131_072;
const MAX_VALUE_BYTES = 200_000_000;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** A connection for one user statement, with the layers that it names attached. */
export class StatementConnection {
  readonly database: Database;
  readonly measureMethods = new Set<MeasureMethod>();
  private readonly sqlite: Sqlite3Static;
  private prepared: PreparedStatement | null = null;

  constructor(private readonly environment: SqlEnvironment, private readonly statement: Statement) {
    this.sqlite = environment.sqlite;
    this.database = new this.sqlite.oo1.DB(':memory:');
  }

  attachTables(tables: SqlTable[]): void {
    const {sqlite, database, environment} = this;
    registerTextFunctions(sqlite, database);
    registerFunctions(sqlite, database, [
      ...createGeometryFunctions(environment),
      ...createMeasureFunctions(this.measureMethods),
    ]);
    tables.forEach(table => this.attachTable(table));
    sqlite.capi.sqlite3_limit(database, sqlite.capi.SQLITE_LIMIT_LENGTH, MAX_VALUE_BYTES);
  }

  /** Throws the user's error when SQLite refuses the statement. */
  prepare(translation: Translation): PreparedStatement {
    try {
      return this.prepareSql(translation.sql);
    } catch (error) {
      const byteOffset = this.sqlite.capi.sqlite3_error_offset(this.database);
      const offset = decoder.decode(encoder.encode(translation.sql).subarray(0, byteOffset)).length;
      const token = byteOffset < 0 ? null : translation.findSourceToken(offset);
      throw convertSqliteError(error, this.statement, token);
    }
  }

  /** Returns null when SQLite finds no join order that gives each search its probe first. */
  prepareWithSearches({sql, searches}: Translation): PreparedStatement | null {
    this.registerSearches(searches);
    try {
      return this.prepareSql(sql);
    } catch (error) {
      if (error instanceof this.sqlite.SQLite3Error) {
        return null;
      }
      throw error;
    }
  }

  /** Returns null when the rows do not suit hash grouping. */
  readWithGroupTable<Rows>(
    sql: string,
    columnCounts: GroupColumnCounts,
    readRows: (prepared: PreparedStatement) => Rows,
  ): Rows | null {
    const table = new GroupTable(this.sqlite, columnCounts);
    table.register(this.database);
    try {
      return readRows(this.prepareSql(sql));
    } catch (error) {
      if (table.isAbandoned) {
        return null;
      }
      throw error;
    }
  }

  /** Runs `prepared` to its end, calling `onRow` for each row. */
  execute(prepared: PreparedStatement, parameters: SqlParameters, onRow: () => void): void {
    const {capi} = this.sqlite;
    const {deadline, timeoutMs} = this.environment;
    const isTimedOut = () => getActiveTimeMs() > deadline;
    this.bindParameters(prepared, parameters);
    capi.sqlite3_progress_handler(
      this.database,
      PROGRESS_INTERVAL_INSTRUCTIONS,
      () => Number(isTimedOut()),
      0,
    );
    takeCallbackError();
    try {
      while (prepared.step()) {
        onRow();
      }
    } catch (error) {
      if (isTimedOut()) {
        throw new AppError('sqlTimeout', `Statement exceeded timeoutMs=${timeoutMs}`, {
          seconds: timeoutMs / 1000,
        });
      }
      const cause = takeCallbackError() ?? error;
      throw cause instanceof AppError ? cause : convertSqliteError(cause, this.statement, null);
    }
  }

  close(): void {
    this.prepared?.finalize();
    this.database.close();
    clearShapeCache();
    releaseHeldShapes();
  }

  private prepareSql(sql: string): PreparedStatement {
    const prepared = new PreparedStatement(this.sqlite, this.database, sql);
    this.prepared?.finalize();
    this.prepared = prepared;
    return prepared;
  }

  private attachTable(table: SqlTable): void {
    const {database, environment, sqlite} = this;
    const {uri} = environment.workspace.getLayerDatabaseSync(table.layer.id, sqlite);
    const schema = `layer${table.index}`;
    database.exec(`ATTACH ? AS ${schema}`, {bind: [uri]});
    database.exec(`PRAGMA ${schema}.cache_size = -${SCAN_CACHE_KILOBYTES}`);
    if (table.index >= MAX_ATTACHED_LAYER_COUNT) {
      const copy = getFeatureTableName(table);
      const source = `${schema}.${SNAPSHOT_TABLE}`;
      const columns = ['fid', ...table.layer.fields.map(field => field.column)].join();
      database.exec(`${getCreateBaseTablesSql(`copy${table.index}`, table.layer, 'temp').join(';')};
        INSERT INTO ${getAttributeTable(copy)} (${columns}) SELECT ${columns} FROM ${source};
        INSERT INTO ${getGeometryTable(copy)} SELECT * FROM ${getGeometryTable(source)};
        DETACH ${schema}`);
    }
    if (table.featureIds) {
      const idTable = getIdTableName(table);
      database.exec(`CREATE TABLE ${idTable} (fid INTEGER PRIMARY KEY)`);
      database.exec(`INSERT OR IGNORE INTO ${idTable} SELECT value FROM json_each(?)`, {
        bind: [JSON.stringify(table.featureIds)],
      });
    }
  }

  private registerSearches(searches: SpatialSearch[]): void {
    const {database, environment, sqlite} = this;
    registerFunctions(sqlite, database, HELD_SHAPE_FUNCTIONS);
    const searchers = searches.map(search => {
      const {index, layer} = search.table;
      if (index < MAX_ATTACHED_LAYER_COUNT) {
        database.exec(`PRAGMA layer${index}.cache_size = -${SEARCH_CACHE_KILOBYTES}`);
      }
      return new LayerSearcher(
        search,
        environment.workspace.getGeometryStoreSync(layer.id, sqlite),
      );
    });
    registerSearchTable(sqlite, database, ([searchIndex, probe, distance]: SqlValue[]) => {
      if (probe === null || distance === null) {
        return new Uint32Array(0);
      }
      const {functionName, isProbeFirstArgument} = searches[Number(searchIndex)];
      const call = new CallArguments(functionName, [probe, probe, distance]);
      const shape = call.getShape(isProbeFirstArgument ? 0 : 1);
      return searchers[Number(searchIndex)].findFeatureIds(shape, call.getNumber(2));
    });
  }

  private bindParameters(statement: PreparedStatement, parameters: SqlParameters): void {
    const {wasm} = this.sqlite;
    const {prepared} = statement;
    for (let index = 1; index <= prepared.parameterCount; index++) {
      const name =
        wasm.cstrToJs(wasm.exports.sqlite3_bind_parameter_name(prepared.pointer, index)) ??
        `?${index}`;
      const value = Array.isArray(parameters) ? parameters[index - 1] : parameters[name.slice(1)];
      if (value === undefined) {
        throw new AppError('sqlParameterMissing', `No value for parameter ${name}`, {name});
      }
      statement.bind(index, value);
    }
  }
}
