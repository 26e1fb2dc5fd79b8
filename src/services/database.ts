export type SqlValue = string | number | boolean | ArrayBuffer | null;

export type SqlRow = Record<string, SqlValue>;

export interface DatabaseConnection {
  /** Runs one statement with positional parameters. The key order of a row is arbitrary. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Opens the file at `path`, relative to the data directory, and creates it when absent. */
  open(path: string): Promise<DatabaseConnection>;
}
