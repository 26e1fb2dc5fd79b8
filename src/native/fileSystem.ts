import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {ENGINE_DIRECTORY, TEMPORARY_DIRECTORY, TILE_CACHE_DIRECTORY} from '../model/paths';
import type {FileSystem} from '../services/fileSystem';
import {getAbsolutePath, getFileUrl} from './dataDirectory';

/** Its name in Android's assets and in the iOS bundle. */
const ENGINE_ASSET_DIRECTORY = 'engine';
/** iOS backs up the data directory, and Apple requires that what can be made again is left out. */
const UNBACKED_DIRECTORIES = [ENGINE_DIRECTORY, TEMPORARY_DIRECTORY, TILE_CACHE_DIRECTORY];

/** Android would overwrite the destination, whereas iOS fails. */
async function getVacantPath(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  if (await RNFS.exists(absolutePath)) {
    throw new Error(`Destination ${path} already exists`);
  }
  return absolutePath;
}

async function getSize(path: string): Promise<number> {
  return Number((await RNFS.stat(getAbsolutePath(path))).size);
}

async function readRange(path: string, offset: number, length: number): Promise<string> {
  // A read past the end rejects on Android, and length 0 reads the rest of the file on iOS.
  const byteCount = Math.min(length, (await getSize(path)) - offset);
  return byteCount > 0 ? RNFS.read(getAbsolutePath(path), byteCount, offset, 'base64') : '';
}

async function copyAndroidAssets(assetDirectory: string, destinationDirectory: string) {
  await RNFS.mkdir(destinationDirectory);
  for (const asset of await RNFS.readDirAssets(assetDirectory)) {
    const destinationPath = `${destinationDirectory}/${asset.name}`;
    if (asset.isDirectory()) {
      await copyAndroidAssets(asset.path, destinationPath);
    } else {
      await RNFS.copyFileAssets(asset.path, destinationPath);
    }
  }
}

export const fileSystem: FileSystem = {
  isLoadedByWebKit: Platform.OS === 'ios',
  getAbsolutePath,
  getUrl: path => getFileUrl(getAbsolutePath(path)),
  exists: path => RNFS.exists(getAbsolutePath(path)),
  getSize,
  async listDirectory(path) {
    const entries = await RNFS.readDir(getAbsolutePath(path));
    return entries.map(entry => ({
      name: entry.name,
      size: Number(entry.size),
      isDirectory: entry.isDirectory(),
      modifiedAt: entry.mtime?.getTime() ?? 0,
    }));
  },
  makeDirectory: path =>
    RNFS.mkdir(getAbsolutePath(path), {
      NSURLIsExcludedFromBackupKey: UNBACKED_DIRECTORIES.includes(path),
    }),
  readText: path => RNFS.readFile(getAbsolutePath(path), 'utf8'),
  writeText: (path, text) => RNFS.writeFile(getAbsolutePath(path), text, 'utf8'),
  readBase64: (path, range) =>
    range
      ? readRange(path, range.offset, range.length)
      : RNFS.readFile(getAbsolutePath(path), 'base64'),
  writeBase64: (path, base64) => RNFS.writeFile(getAbsolutePath(path), base64, 'base64'),
  appendBase64: (path, base64) => RNFS.appendFile(getAbsolutePath(path), base64, 'base64'),
  move: async (path, destinationPath) =>
    RNFS.moveFile(getAbsolutePath(path), await getVacantPath(destinationPath)),
  copy: async (path, destinationPath) =>
    RNFS.copyFile(getAbsolutePath(path), await getVacantPath(destinationPath)),
  async remove(path) {
    if (await RNFS.exists(getAbsolutePath(path))) {
      await RNFS.unlink(getAbsolutePath(path));
    }
  },
  async copyPickedFile({uri}, destinationPath) {
    // The picker's own `keepLocalCopy` would move the user's original on iOS.
    const source = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
    await RNFS.copyFile(source, await getVacantPath(destinationPath));
  },
  readEngineAsset: name =>
    Platform.OS === 'android'
      ? RNFS.readFileAssets(`${ENGINE_ASSET_DIRECTORY}/${name}`, 'utf8')
      : RNFS.readFile(`${RNFS.MainBundlePath}/${ENGINE_ASSET_DIRECTORY}/${name}`, 'utf8'),
  async copyEngineAssets(destinationPath) {
    const destinationDirectory = await getVacantPath(destinationPath);
    if (Platform.OS === 'android') {
      await copyAndroidAssets(ENGINE_ASSET_DIRECTORY, destinationDirectory);
    } else {
      await RNFS.copyFile(`${RNFS.MainBundlePath}/${ENGINE_ASSET_DIRECTORY}`, destinationDirectory);
    }
  },
};
