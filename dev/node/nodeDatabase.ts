import {relative} from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {types} from 'node:util';
import Database from 'better-sqlite3';
import {getErrorMessage} from '../../src/model/errors/AppError';
import type {DatabaseService, SqlRow, SqlValue} from '../../src/services/database';
import {resolveInside} from './resolveInside';

export interface NodeDatabaseService extends DatabaseService {
  /** Closes every connection, as the end of the app's process would. */
  closeAll(): void;
}

// better-sqlite3 is compiled with these; nitro-sqlite is not.
const MISSING_FUNCTIONS = `acos acosh asin asinh atan atan2 atanh ceil ceiling cos cosh degrees exp
  floor ln log log10 log2 mod pi pow power radians sin sinh sqrt tan tanh trunc soundex median
  percentile`.split(/\s+/);
const MISSING_MODULE_PATTERN = /^\s*CREATE\s+VIRTUAL\s+TABLE\b.*?\bUSING\s+(\w+)/is;
const MISSING_FUNCTION_PATTERN = new RegExp(`\\b(${MISSING_FUNCTIONS.join('|')})\\(`, 'i');
const QUOTED_TEXT_PATTERN = /'[^']*'|"[^"]*"/g;
const FILE_STATEMENT_PATTERN =
  /^\s*(?:ATTACH(?:\s+DATABASE)?|VACUUM\b.*?\bINTO)\s*(?:'((?:[^']|'')*)')?/is;
const INT64_LIMIT = 2 ** 63;

function assertPhoneSupport(sql: string): void {
  const code = sql.replace(QUOTED_TEXT_PATTERN, "''");
  const moduleName = MISSING_MODULE_PATTERN.exec(code)?.[1];
  if (moduleName) {
    throw new Error(`no such module: ${moduleName}`);
  }
  const functionName = MISSING_FUNCTION_PATTERN.exec(code)?.[1];
  if (functionName) {
    throw new Error(`no such function: ${functionName}`);
  }
}

/** A phone's sandbox confines the file of ATTACH and VACUUM INTO; here this check does. */
function assertFileIsInside(dataDirectory: string, sql: string, parameters: SqlValue[]): void {
  const match = FILE_STATEMENT_PATTERN.exec(sql);
  const filePath = match && String(match[1]?.replaceAll("''", "'") ?? parameters[0]);
  if (filePath && filePath !== ':memory:') {
    resolveInside(dataDirectory, relative(dataDirectory, filePath));
  }
}

function convertParameter(value: SqlValue, index: number): unknown {
  if (value === null || typeof value === 'string') {
    return value;
  }
  if (typeof value === 'boolean') {
    return BigInt(value);
  }
  if (typeof value === 'number') {
    // nitro-sqlite binds whole numbers as INTEGER; better-sqlite3 does so only for a bigint.
    const isInt64 = Number.isInteger(value) && value >= -INT64_LIMIT && value < INT64_LIMIT;
    return isInt64 ? BigInt(value) : value;
  }
  if (types.isArrayBuffer(value)) {
    return Buffer.from(value);
  }
  throw new Error(
    `SQL parameter ${index + 1} must be a string, number, boolean, ArrayBuffer or null`,
  );
}

function convertColumnValue(value: unknown): SqlValue {
  if (typeof value === 'string') {
    const nulIndex = value.indexOf('\0');
    return nulIndex === -1 ? value : value.slice(0, nulIndex);
  }
  return types.isUint8Array(value) ? new Uint8Array(value).buffer : (value as number | null);
}

function executeStatement(database: Database.Database, sql: string, values: SqlValue[]): SqlRow[] {
  assertPhoneSupport(sql);
  const statement = database.prepare<unknown[], unknown[]>(sql);
  const parameters = values.map(convertParameter);
  if (!statement.reader) {
    statement.run(parameters);
    return [];
  }
  // The key order of nitro-sqlite's rows is arbitrary, and the last of two equal names wins.
  const indexByName = new Map(statement.columns().map(({name}, index) => [name, index]));
  const reversedColumns = [...indexByName].reverse();
  return statement
    .raw()
    .all(parameters)
    .map(columnValues =>
      Object.fromEntries(
        reversedColumns.map(([name, index]) => [name, convertColumnValue(columnValues[index])]),
      ),
    );
}

/** better-sqlite3 with the defaults and restrictions of react-native-nitro-sqlite. */
export function createNodeDatabase(dataDirectory: string): NodeDatabaseService {
  const openDatabases = new Map<string, Database.Database>();

  return {
    async open(path) {
      if (openDatabases.has(path)) {
        throw new Error(`Database ${path} is already open`);
      }
      const database = new Database(resolveInside(dataDirectory, path), {timeout: 0});
      database.pragma('foreign_keys = OFF');
      openDatabases.set(path, database);

      return {
        async execute(sql, parameters = []) {
          // On the phone other JavaScript runs between a call and its result.
          await setImmediate();
          try {
            assertFileIsInside(dataDirectory, sql, parameters);
            return executeStatement(database, sql, parameters);
          } catch (error) {
            // SqliteError belongs to another realm under Jest, where it is no instance of Error.
            const message = types.isNativeError(error) ? error.message : getErrorMessage(error);
            throw new Error(message, {cause: error});
          }
        },
        async close() {
          await setImmediate();
          if (openDatabases.get(path) !== database) {
            throw new Error(`Database ${path} is not open`);
          }
          openDatabases.delete(path);
          database.close();
        },
      };
    },
    closeAll() {
      openDatabases.forEach(database => database.close());
      openDatabases.clear();
    },
  };
}
