import fs from 'node:fs/promises';
import path from 'node:path';
import {zipSync} from 'fflate';
import {PYODIDE_ASSET_NAMES} from '../../src/engine/scripting/sandboxMessages';
import {bundleScript, copyAsset, PROJECT_DIRECTORY, type BuildStep} from './buildStep';

const SOURCE_DIRECTORY = 'src/engine/scripting';
/** A fixed date keeps the archive, and so the engine's version, the same between builds. */
const ARCHIVE_DATE = new Date(2026, 0, 1);

async function archivePackage(outputPath: string): Promise<void> {
  const directory = path.join(PROJECT_DIRECTORY, SOURCE_DIRECTORY, 'python/mensula');
  const names = (await fs.readdir(directory)).filter(name => name.endsWith('.py')).sort();
  const entries = await Promise.all(
    names.map(async name => [`mensula/${name}`, await fs.readFile(path.join(directory, name))]),
  );
  await fs.writeFile(outputPath, zipSync(Object.fromEntries(entries), {mtime: ARCHIVE_DATE}));
}

export const buildPythonAssets: BuildStep = async outputDirectory => {
  await Promise.all([
    ...PYODIDE_ASSET_NAMES.map(name => copyAsset(`node_modules/pyodide/${name}`, outputDirectory)),
    copyAsset(`${SOURCE_DIRECTORY}/python.html`, outputDirectory),
    archivePackage(path.join(outputDirectory, 'mensula.zip')),
    bundleScript(`${SOURCE_DIRECTORY}/page.ts`, path.join(outputDirectory, 'python-page.js')),
    bundleScript(`${SOURCE_DIRECTORY}/worker.ts`, path.join(outputDirectory, 'python-worker.js'), {
      // Pyodide loads these only under Node.
      external: ['fs', 'path', 'ws', 'node:*'],
    }),
  ]);
};
