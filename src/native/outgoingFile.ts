import RNFS from 'react-native-fs';
import {getAbsolutePath, getFileUrl} from './dataDirectory';

/**
 * Copies the app file at `path` to the cache as `fileName` and returns the copy's URL. Android
 * shares only cached files, and both systems show the name that the file has on disk. The copy
 * stays until the next call, since a receiving app may read it after the sheet has closed.
 */
export async function createOutgoingFile(path: string, fileName: string): Promise<string> {
  const directory = `${RNFS.CachesDirectoryPath}/outgoing`;
  if (await RNFS.exists(directory)) {
    await RNFS.unlink(directory);
  }
  await RNFS.mkdir(directory);
  const copyPath = `${directory}/${fileName.replace(/\//g, '_')}`;
  await RNFS.copyFile(getAbsolutePath(path), copyPath);
  return getFileUrl(copyPath);
}
