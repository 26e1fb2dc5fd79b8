import {ENGINE_DIRECTORY, ENGINE_VERSION_FILE} from '../model/paths';
import type {FileSystem} from '../services/fileSystem';

/**
 * Copies the bundled engine into the data directory, once per build, and returns its directory.
 * WKWebView grants a page one readable root, which must also hold the workspaces.
 */
export async function installEngine(files: FileSystem): Promise<string> {
  const directory = `${ENGINE_DIRECTORY}/${await files.readEngineAsset(ENGINE_VERSION_FILE)}`;
  if (!(await files.exists(directory))) {
    const partialDirectory = `${directory}.partial`;
    await files.remove(ENGINE_DIRECTORY);
    await files.makeDirectory(ENGINE_DIRECTORY);
    await files.copyEngineAssets(partialDirectory);
    await files.move(partialDirectory, directory);
  }
  return directory;
}
