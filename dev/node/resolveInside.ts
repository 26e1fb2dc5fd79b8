import path from 'node:path';

/** Resolves `relativePath` against `directory`; throws when the result is outside it. */
export function resolveInside(directory: string, relativePath: string): string {
  const root = path.resolve(directory);
  const absolutePath = path.resolve(root, relativePath);
  const isInside = absolutePath === root || absolutePath.startsWith(root + path.sep);
  if (path.isAbsolute(relativePath) || !isInside) {
    throw new Error(`Path "${relativePath}" must be relative and inside ${root}`);
  }
  return absolutePath;
}
