import RNFS from 'react-native-fs';

/** The data directory is the one that nitro-sqlite resolves database names against. */
export function getAbsolutePath(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

export function getFileUrl(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}
