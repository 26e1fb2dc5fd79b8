import {AppError} from '../../../model/errors/AppError';
import type {ByteSource} from '../../io/ByteSource';
import type {FileSet} from '../driver';

const EXTENSION_PATTERN = /\.[^./]*$/;

/** Returns the lowercase extension with its dot, or an empty string. */
export function getExtension(name: string): string {
  return EXTENSION_PATTERN.exec(name)?.[0].toLowerCase() ?? '';
}

export function replaceExtension(name: string, extension: string): string {
  return name.replace(EXTENSION_PATTERN, '') + extension;
}

/** Returns the name without the archive and directories that contain the file. */
export function getFileName(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1);
}

/** Returns the file name without its extension. */
export function getBaseName(name: string): string {
  return replaceExtension(getFileName(name), '');
}

export function findSibling(name: string, files: FileSet, extension: string): ByteSource | null {
  return files.find(replaceExtension(name, extension));
}

/**
 * Opens the files of a dataset in the order of `extensions`.
 * @throws `missingSibling`, which names every absent file.
 */
export function openSiblings(
  name: string,
  files: FileSet,
  format: string,
  extensions: string[],
): ByteSource[] {
  const sources = extensions.map(extension => findSibling(name, files, extension));
  const missingExtensions = extensions.filter((_, index) => !sources[index]);
  if (missingExtensions.length > 0) {
    throw new AppError('missingSibling', `${name} lacks ${missingExtensions.join(', ')}`, {
      fileName: getFileName(name),
      missingFileNames: missingExtensions.map(extension => getBaseName(name) + extension),
      format,
      presentExtensions: extensions.filter((_, index) => sources[index]),
      missingExtensions,
    });
  }
  return sources.filter(source => source !== null);
}

/** Opens the main file of a single-file dataset. */
export function openEntry(name: string, files: FileSet): ByteSource {
  const source = files.find(name);
  if (!source) {
    throw new AppError('fileUnreadable', `${name} is not in the file set`, {fileName: name});
  }
  return source;
}

/**
 * True when `name` has the first of `extensions` that is present. With the main extension first,
 * an incomplete dataset is identified exactly once, so that opening it can name what is missing.
 */
export function isFirstPresentSibling(name: string, files: FileSet, extensions: string[]): boolean {
  const ownExtension = getExtension(name);
  return (
    extensions.includes(ownExtension) &&
    extensions.find(extension => findSibling(name, files, extension)) === ownExtension
  );
}
