import {AppError, createCancellation} from '../model/errors/AppError';
import {assertFileSize} from '../model/fileSize';
import type {StoredFile} from '../model/source';
import {isSameName} from '../model/uniqueName';
import type {PickedFile} from '../services/documentPicker';
import type {FileSystem} from '../services/fileSystem';
import {splitLargeFile} from './segmentedFiles';

/** Refuses a pick before anything is copied. */
export function assertPickAcceptable(pickedFiles: PickedFile[]): void {
  pickedFiles.forEach(({name, size}, index) => {
    assertFileSize(name, size ?? 0);
    if (pickedFiles.slice(0, index).some(other => isSameName(other.name, name))) {
      throw new AppError('duplicateFileName', `two picked files have one name: ${name}`, {
        fileName: name,
      });
    }
  });
}

/** Copies the files into `directory` under numbers, so that a user's name is never a path. */
export async function copyPickedFiles(
  files: FileSystem,
  pickedFiles: PickedFile[],
  directory: string,
  {signal, onProgress}: {signal?: AbortSignal; onProgress?: (fraction: number) => void} = {},
): Promise<StoredFile[]> {
  const totalSize = pickedFiles.reduce((sum, file) => sum + (file.size ?? 0), 1);
  const storedFiles: StoredFile[] = [];
  let copiedSize = 0;
  for (const [index, pickedFile] of pickedFiles.entries()) {
    const reportProgress = (fileFraction: number) => {
      if (signal?.aborted) {
        throw createCancellation();
      }
      onProgress?.((copiedSize + (pickedFile.size ?? 0) * fileFraction) / totalSize);
    };
    const file = {name: pickedFile.name, path: `${directory}/${index}`};
    reportProgress(0);
    await (pickedFile.storedPath
      ? files.copy(pickedFile.storedPath, file.path)
      : files.copyPickedFile(pickedFile, file.path));
    // Some document providers report no size.
    const size = await files.getSize(file.path);
    assertFileSize(file.name, size);
    storedFiles.push(await splitLargeFile(files, {...file, size}, reportProgress));
    copiedSize += pickedFile.size ?? 0;
  }
  return storedFiles;
}
