import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {OverlayFile} from './OverlayFile';

export const OVERLAY_VFS_NAME = 'overlay';

const MAX_PATH_LENGTH = 512;
const SECTOR_SIZE = 4096;

/** The files of the VFS by name: registered databases, and SQLite's journals while they exist. */
export const overlayFiles = new Map<string, OverlayFile>();

/**
 * Registers a VFS that serves `overlayFiles`. It takes no locks: a worker runs one statement at a
 * time, and SQLite notices the commits of other connections by the file change counter.
 * See https://www.sqlite.org/c3ref/vfs.html.
 */
export function installOverlayVfs({capi, wasm, vfs: vfsApi}: Sqlite3Static): void {
  const openFiles = new Map<number, OverlayFile>();
  const getFile = (pointer: number) => openFiles.get(pointer) as OverlayFile;
  const getHeapRange = (pointer: number, length: number) =>
    wasm.heap8u().subarray(pointer, pointer + length);
  const returnOk = () => capi.SQLITE_OK;

  const ioMethods = new capi.sqlite3_io_methods();
  Object.assign(ioMethods, {$iVersion: 1});

  const vfs = new capi.sqlite3_vfs();
  const defaultVfs = new capi.sqlite3_vfs(capi.sqlite3_vfs_find(null));
  const fileStruct = new capi.sqlite3_file();
  Object.assign(vfs, {
    $iVersion: 2,
    $szOsFile: fileStruct.structInfo.sizeof,
    $mxPathname: MAX_PATH_LENGTH,
  });
  fileStruct.dispose();
  for (const member of ['$xRandomness', '$xSleep', '$xCurrentTime', '$xCurrentTimeInt64']) {
    Reflect.set(vfs, member, Reflect.get(defaultVfs, member));
  }

  vfsApi.installVfs({
    io: {
      struct: ioMethods,
      methods: {
        xClose(pointer) {
          openFiles.delete(pointer);
          return capi.SQLITE_OK;
        },
        xRead(pointer, buffer, length, offset) {
          const file = getFile(pointer);
          try {
            file.read(getHeapRange(buffer, length), Number(offset));
          } catch (error) {
            // An exception must not unwind through SQLite; the statement fails with the code.
            console.warn(error);
            return capi.SQLITE_IOERR_READ;
          }
          const isShort = Number(offset) + length > file.size;
          return isShort ? capi.SQLITE_IOERR_SHORT_READ : capi.SQLITE_OK;
        },
        xWrite(pointer, buffer, length, offset) {
          getFile(pointer).write(getHeapRange(buffer, length), Number(offset));
          return capi.SQLITE_OK;
        },
        xTruncate(pointer, size) {
          getFile(pointer).size = Number(size);
          return capi.SQLITE_OK;
        },
        xFileSize(pointer, result) {
          wasm.poke64(result, BigInt(getFile(pointer).size));
          return capi.SQLITE_OK;
        },
        xCheckReservedLock(_pointer, result) {
          // A journal never outlives its writer here, so none is ever hot.
          wasm.poke32(result, 1);
          return capi.SQLITE_OK;
        },
        xSync: returnOk,
        xLock: returnOk,
        xUnlock: returnOk,
        xFileControl: () => capi.SQLITE_NOTFOUND,
        xSectorSize: () => SECTOR_SIZE,
        xDeviceCharacteristics: () => 0,
      },
    },
    vfs: {
      struct: vfs,
      name: OVERLAY_VFS_NAME,
      methods: {
        xOpen(_vfs, namePointer, pointer, flags, outputFlags) {
          const name = wasm.cstrToJs(namePointer);
          const file = (name && overlayFiles.get(name)) || new OverlayFile(null);
          if (name) {
            overlayFiles.set(name, file);
          }
          openFiles.set(pointer, file);
          new capi.sqlite3_file(pointer).$pMethods = ioMethods.pointer;
          if (outputFlags) {
            wasm.poke32(outputFlags, flags);
          }
          return capi.SQLITE_OK;
        },
        xDelete(_vfs, namePointer) {
          overlayFiles.delete(wasm.cstrToJs(namePointer) ?? '');
          return capi.SQLITE_OK;
        },
        xAccess(_vfs, namePointer, _flags, result) {
          wasm.poke32(result, Number(overlayFiles.has(wasm.cstrToJs(namePointer) ?? '')));
          return capi.SQLITE_OK;
        },
        xFullPathname(_vfs, namePointer, length, result) {
          wasm.cstrncpy(result, namePointer, length);
          return capi.SQLITE_OK;
        },
      },
    },
  });
}
