import {AppError, getErrorMessage} from '../../../model/errors/AppError';
import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import type {ByteSource} from '../../io/ByteSource';

/** JSON and XML documents, geometry collections and DXF blocks may nest this deep. */
export const MAX_NESTING_DEPTH = 100;

export function createTruncatedError(fileName: string): AppError {
  return new AppError('fileTruncated', `${fileName} ends before its data does`, {fileName});
}

export function createDamagedError(fileName: string, detail: string): AppError {
  return new AppError('fileDamaged', `${fileName}: ${detail}`, {fileName, detail});
}

/** @param recordNumber 1-based. */
export function createRecordError(
  fileName: string,
  recordNumber: number,
  detail: string,
): AppError {
  const message = `${fileName}, record ${recordNumber}: ${detail}`;
  return new AppError('recordDamaged', message, {fileName, recordNumber, detail});
}

/** @param lineNumber 1-based. */
export function createLineError(fileName: string, lineNumber: number, detail: string): AppError {
  const message = `${fileName}, line ${lineNumber}: ${detail}`;
  return new AppError('lineDamaged', message, {fileName, lineNumber, detail});
}

/** @param variant A technical name that is shown in every language, such as `binary DXF`. */
export function createUnsupportedError(fileName: string, variant: string): AppError {
  const message = `${fileName}: ${variant} is not supported`;
  return new AppError('unsupportedVariant', message, {fileName, variant});
}

export function createNestingError(fileName: string): AppError {
  const message = `${fileName} nests deeper than ${MAX_NESTING_DEPTH} levels`;
  return new AppError('nestingTooDeep', message, {fileName, maxDepth: MAX_NESTING_DEPTH});
}

export function createNoFeaturesError(fileName: string): AppError {
  return new AppError('noFeatures', `${fileName} has no features`, {fileName});
}

export function createSiblingMismatchError(
  file: {name: string; recordCount: number},
  sibling: {name: string; recordCount: number},
): AppError {
  return new AppError(
    'siblingMismatch',
    `${file.name} has ${file.recordCount} records but ${sibling.name} has ${sibling.recordCount}`,
    {
      fileName: file.name,
      recordCount: file.recordCount,
      siblingName: sibling.name,
      siblingRecordCount: sibling.recordCount,
    },
  );
}

/** Throws `documentTooLarge` for a document that must be parsed whole and exceeds `maxBytes`. */
export function assertDocumentSize(
  document: Pick<ByteSource, 'name' | 'size'>,
  maxBytes: number,
): void {
  if (document.size > maxBytes) {
    const message = `${document.name} has ${document.size} bytes; the limit is ${maxBytes}`;
    const parameters = {fileName: document.name, maxMegabytes: maxBytes / BYTES_PER_MEGABYTE};
    throw new AppError('documentTooLarge', message, parameters);
  }
}

/** Returns an `AppError` unchanged, and turns a parser's own error into `fileDamaged`. */
export function toFileError(error: unknown, fileName: string): AppError {
  return error instanceof AppError ? error : createDamagedError(fileName, getErrorMessage(error));
}
