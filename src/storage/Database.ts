import {AppError} from '../model/errors/AppError';
import {toStorageError} from '../model/errors/storageError';
import type {DatabaseConnection, DatabaseService, SqlRow, SqlValue} from '../services/database';

export interface SqlExecutor {
  /** Runs one statement. A failure has code `storageFailed`. */
  execute<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Entry N holds the statements that bring `user_version` from N to N + 1. */
export type Migrations = string[][];

export async function executeAll(sql: SqlExecutor, statements: string[]): Promise<void> {
  for (const statement of statements) {
    await sql.execute(statement);
  }
}

/** Returns the column `value` of the query's first row. */
export async function selectValue<Value>(
  sql: SqlExecutor,
  query: string,
  parameters?: SqlValue[],
): Promise<Value> {
  const [{value}] = await sql.execute<{value: Value}>(query, parameters);
  return value;
}

export async function runTransaction<Result>(
  sql: SqlExecutor,
  run: () => Promise<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await run();
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and ROLLBACK fails without effect.
    await Promise.allSettled([sql.execute('ROLLBACK')]);
    throw error;
  }
}

/** A connection whose users take turns, so that no statement lands in another's transaction. */
export class Database implements SqlExecutor {
  private queue: Promise<unknown> = Promise.resolve();
  private readonly executor: SqlExecutor;

  private constructor(private readonly connection: DatabaseConnection) {
    this.executor = {
      execute: <Row>(sql: string, parameters?: SqlValue[]) =>
        connection.execute(sql, parameters).catch(error => {
          throw toStorageError(error);
        }) as Promise<Row[]>,
    };
  }

  /** Opens and migrates the database. One from a newer version is refused untouched. */
  static async open(
    service: DatabaseService,
    path: string,
    migrations: Migrations,
  ): Promise<Database> {
    const database = new Database(await service.open(path));
    try {
      await database.migrate(migrations);
      await database.execute('PRAGMA temp_store = MEMORY');
      return database;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  execute<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.runExclusively(executor => executor.execute<Row>(sql, parameters));
  }

  /** `run` must use only the executor that it is given; this object would wait for it forever. */
  runExclusively<Result>(run: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
    const result = this.queue.then(() => run(this.executor));
    this.queue = Promise.allSettled([result]);
    return result;
  }

  transact<Result>(run: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.runExclusively(sql => runTransaction(sql, () => run(sql)));
  }

  close(): Promise<void> {
    return this.runExclusively(() => this.connection.close());
  }

  private async migrate(migrations: Migrations): Promise<void> {
    const [{user_version: version}] = await this.execute<{user_version: number}>(
      'PRAGMA user_version',
    );
    if (version > migrations.length) {
      throw new AppError(
        'newerStorageVersion',
        `database is newer than the app: version=${version}, supportedVersion=${migrations.length}`,
      );
    }
    if (version < migrations.length) {
      await this.transact(async sql => {
        await executeAll(sql, migrations.slice(version).flat());
        await sql.execute(`PRAGMA user_version = ${migrations.length}`);
      });
    }
  }
}
