import {AppError, getErrorMessage} from './AppError';

/** Reports a failure of the database or the file system, such as a full disk, to the user. */
export function toStorageError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const detail = getErrorMessage(error);
  return new AppError('storageFailed', `storage operation failed: ${detail}`, {detail});
}

/** True when `error` is SQLITE_CORRUPT or SQLITE_NOTADB. The phone's library passes on only its message. */
export function isDatabaseCorruption(error: unknown): boolean {
  return /database disk image is malformed|malformed database schema|file is not a database/.test(
    getErrorMessage(error),
  );
}
