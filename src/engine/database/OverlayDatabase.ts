import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {ByteSource} from '../io/ByteSource';
import {OverlayFile} from './OverlayFile';
import {OVERLAY_VFS_NAME, overlayFiles} from './overlayVfs';
import {loadSqlite} from './sqlite';
import {Statement} from './Statement';

/** The write and read format versions in the database header: 1 is a journal, 2 is WAL. */
const FORMAT_VERSIONS_OFFSET = 18;
const JOURNAL_FORMAT_VERSIONS = new Uint8Array([1, 1]);
const PAGE_SIZE = 16384;

let databaseCount = 0;

/** A SQLite database over bytes that are read on demand. Writes go to a private copy. */
export class OverlayDatabase {
  readonly connection: Database;
  readonly file: OverlayFile;
  /** For `ATTACH` from another connection of this worker. */
  readonly uri: string;
  private readonly fileName = `database${++databaseCount}`;

  /** A null `source` gives an empty database. */
  constructor(readonly sqlite: Sqlite3Static, source: ByteSource | null) {
    this.file = new OverlayFile(source);
    if (source) {
      // GeoPackages are often left in WAL mode, which needs shared memory that the VFS lacks.
      this.file.write(JOURNAL_FORMAT_VERSIONS, FORMAT_VERSIONS_OFFSET);
    }
    overlayFiles.set(this.fileName, this.file);
    this.uri = `file:${this.fileName}?vfs=${OVERLAY_VFS_NAME}`;
    this.connection = new sqlite.oo1.DB(this.uri, 'c');
    this.connection.exec(`PRAGMA page_size = ${PAGE_SIZE}`);
  }

  /** The caller must `finalize` the statement. */
  prepare(sql: string): Statement {
    return new Statement(this.sqlite, this.connection, sql);
  }

  close(): void {
    this.connection.close();
    this.file.close();
    overlayFiles.delete(this.fileName);
  }
}

/** Opens a SQLite file without loading it, or an empty database for a null `source`. */
export async function openDatabase(source: ByteSource | null): Promise<OverlayDatabase> {
  return new OverlayDatabase(await loadSqlite(), source);
}
