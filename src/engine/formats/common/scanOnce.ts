import type {FileSet} from '../driver';

/**
 * Returns the result of `scanFile`, which reads a whole file, and runs it only once for a pick.
 * The result passes through JSON on every call, so that it is the same in every worker.
 * @param key The file name, the name of the scan, and each option that the result depends on.
 */
export function scanOnce<Result>(files: FileSet, key: unknown[], scanFile: () => Result): Result {
  const keyText = JSON.stringify(key);
  files.scanResults[keyText] ??= JSON.stringify(scanFile());
  return JSON.parse(files.scanResults[keyText]);
}

/** Detection reads all of an ASCII file, so it counts as a scan. */
export function scanEncodingOnce(
  files: FileSet,
  name: string,
  detectEncoding: () => string,
): string {
  return scanOnce(files, [name, 'encoding'], detectEncoding);
}
