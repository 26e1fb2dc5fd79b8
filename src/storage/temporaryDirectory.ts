import {createId} from '../model/createId';
import {toStorageError} from '../model/errors/storageError';
import {TEMPORARY_DIRECTORY} from '../model/paths';
import type {FileSystem} from '../services/fileSystem';

/** Makes a directory that lasts until the next start-up at the latest. */
export async function createTemporaryDirectory(files: FileSystem): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  await files.makeDirectory(directory).catch(error => {
    throw toStorageError(error);
  });
  return directory;
}

/** Runs `run` with a new directory that is removed afterwards. */
export async function withTemporaryDirectory<Result>(
  files: FileSystem,
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(files);
  try {
    return await run(directory);
  } catch (error) {
    throw toStorageError(error);
  } finally {
    // What cannot be removed now is removed at the next start-up.
    await Promise.allSettled([files.remove(directory)]);
  }
}
