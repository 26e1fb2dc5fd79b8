import {AppError} from './errors/AppError';
import {BYTES_PER_MEGABYTE, MAX_FILE_SIZE_BYTES} from './limits';

/** Refuses a file or an archive member over the size limit. */
export function assertFileSize(fileName: string, size: number): void {
  if (size > MAX_FILE_SIZE_BYTES) {
    throw new AppError(
      'fileTooLarge',
      `file is too large: name=${fileName}, size=${size}, limit=${MAX_FILE_SIZE_BYTES}`,
      {
        fileName,
        sizeMegabytes: Math.ceil(size / BYTES_PER_MEGABYTE),
        limitMegabytes: MAX_FILE_SIZE_BYTES / BYTES_PER_MEGABYTE,
      },
    );
  }
}
