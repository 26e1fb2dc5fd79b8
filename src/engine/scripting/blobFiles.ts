import {AppError} from '../../model/errors/AppError';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {createBlockSource} from '../io/blockSource';
import type {ByteSource} from '../io/ByteSource';
import type {FileAccess} from '../runtime/EngineContext';

declare const FileReaderSync: new () => {readAsArrayBuffer(blob: Blob): ArrayBuffer};

const BLOCK_SIZE = BYTES_PER_MEGABYTE;
const CACHED_BLOCK_COUNT = 32;

function openBlob(name: string, blob: Blob | undefined): ByteSource {
  if (!blob) {
    throw new AppError('fileUnreadable', `The sandbox was not given ${name}`, {fileName: name});
  }
  return createBlockSource({
    name,
    size: blob.size,
    blockSize: BLOCK_SIZE,
    cachedBlockCount: CACHED_BLOCK_COUNT,
    releasesBlocks: true,
    readBlock: index =>
      new Uint8Array(
        new FileReaderSync().readAsArrayBuffer(
          blob.slice(index * BLOCK_SIZE, (index + 1) * BLOCK_SIZE),
        ),
      ),
  });
}

/** Serves the engine's code from what the sandbox was handed: assets by name, snapshots by path. */
export function createBlobFileAccess(
  assets: Map<string, Blob>,
  snapshots: Map<string, Blob>,
): FileAccess {
  return {
    openAsset: name => openBlob(name, assets.get(name)),
    openFile: file => openBlob(file.name, snapshots.get(file.path)),
    loadFile: path => openBlob(path, snapshots.get(path)),
  };
}
