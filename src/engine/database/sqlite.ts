import initializeSqlite, {type Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {installOverlayVfs} from './overlayVfs';

let readBinary: (() => Uint8Array) | undefined;
let loading: Promise<Sqlite3Static> | undefined;

/** Tells a worker where `sqlite3.wasm` is. Under Node the package finds it by itself. */
export function provideSqliteBinary(read: () => Uint8Array): void {
  readBinary = read;
}

/** Resolves to this worker's one SQLite instance, with the overlay VFS installed. */
export function loadSqlite(): Promise<Sqlite3Static> {
  // `wasmBinary` is an Emscripten option that the package's types omit.
  const options = readBinary && !loading && {wasmBinary: readBinary(), locateFile: String};
  loading ??= initializeSqlite(options || undefined).then(sqlite => {
    installOverlayVfs(sqlite);
    return sqlite;
  });
  return loading;
}
