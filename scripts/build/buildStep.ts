import {copyFile} from 'node:fs/promises';
import path from 'node:path';
import {build, type BuildOptions} from 'esbuild';

/** Writes one feature's files into the engine directory. */
export type BuildStep = (outputDirectory: string) => Promise<void>;

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Bundles a classic script for the oldest supported WebViews. Paths are from the project root. */
export async function bundleScript(
  entryPath: string,
  outputPath: string,
  options: BuildOptions = {},
): Promise<void> {
  await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    minifyWhitespace: true,
    minifySyntax: true,
    define: {'import.meta.url': 'self.location.href'},
    // Emscripten modules require these only when they run under Node.
    external: ['fs', 'path', 'node:*'],
    logLevel: 'error',
    ...options,
  });
}

/** Copies a file, given from the project root, into the directory under its own name. */
export function copyAsset(sourcePath: string, outputDirectory: string): Promise<void> {
  return copyFile(
    path.resolve(PROJECT_DIRECTORY, sourcePath),
    path.join(outputDirectory, path.basename(sourcePath)),
  );
}
