import {toStorageError} from '../model/errors/storageError';
import type {FileSystem} from '../services/fileSystem';

export const USER_PROJECTIONS_PATH = 'user-projections.txt';
const REPLACEMENT_PATH = `${USER_PROJECTIONS_PATH}.new`;

const HEADER =
  '; Your projections, one a line: "Name", then MapInfo numbers, a PROJ string or WKT.\n';

/** Returns the text of the user's projections file, or its header when there is none yet. */
export async function readUserProjections(files: FileSystem): Promise<string> {
  if (!(await files.exists(USER_PROJECTIONS_PATH))) {
    if (!(await files.exists(REPLACEMENT_PATH))) {
      return HEADER;
    }
    // The app stopped between the last two steps of `writeUserProjections`.
    await files.move(REPLACEMENT_PATH, USER_PROJECTIONS_PATH);
  }
  return files.readText(USER_PROJECTIONS_PATH);
}

/** Replaces the file. The old text is removed only once the new one is complete. */
export async function writeUserProjections(files: FileSystem, text: string): Promise<void> {
  try {
    // A replacement without an original is taken to be complete, so there must be an original.
    if (!(await files.exists(USER_PROJECTIONS_PATH))) {
      await files.writeText(USER_PROJECTIONS_PATH, HEADER);
    }
    await files.writeText(REPLACEMENT_PATH, text);
    await files.remove(USER_PROJECTIONS_PATH);
    await files.move(REPLACEMENT_PATH, USER_PROJECTIONS_PATH);
  } catch (error) {
    throw toStorageError(error);
  }
}
