import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {ENGINE_VERSION_FILE} from '../src/model/paths';
import {PROJECT_DIRECTORY} from './build/buildStep';
import {buildEditorAssets} from './build/editor';
import {buildFontsAssets} from './build/fonts';
import {buildGazetteerAssets} from './build/gazetteer';
import {buildLicensesAssets} from './build/licenses';
import {buildProjectionsAssets} from './build/projections';
import {buildPythonAssets} from './build/python';
import {buildRasterAssets} from './build/raster';
import {buildRuntimeAssets} from './build/runtime';
import {buildSymbolsAssets} from './build/symbols';
import {ENGINE_BUILD_DIRECTORY} from './engineBuildDirectory';

const BUILD_STEPS = [
  buildEditorAssets,
  buildFontsAssets,
  buildGazetteerAssets,
  buildLicensesAssets,
  buildProjectionsAssets,
  buildPythonAssets,
  buildRasterAssets,
  buildRuntimeAssets,
  buildSymbolsAssets,
];
const VERSION_LENGTH = 16;

async function hashDirectory(directory: string): Promise<string> {
  const hash = createHash('sha1');
  for (const name of (await fs.readdir(directory, {recursive: true})).sort()) {
    const filePath = path.join(directory, name);
    if ((await fs.stat(filePath)).isFile()) {
      hash.update(name).update(await fs.readFile(filePath));
    }
  }
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}

/** Builds the files that the app bundles for its WebViews, and returns their directory. */
export async function buildEngine(): Promise<string> {
  const stagingDirectory = `${ENGINE_BUILD_DIRECTORY}-${process.pid}`;
  await fs.mkdir(stagingDirectory, {recursive: true});
  try {
    await Promise.all(BUILD_STEPS.map(buildAssets => buildAssets(stagingDirectory)));
    const version = await hashDirectory(stagingDirectory);
    await fs.writeFile(path.join(stagingDirectory, ENGINE_VERSION_FILE), version);
    // An unchanged build is left in place, since a running preview or test may be reading it.
    const versionPath = path.join(ENGINE_BUILD_DIRECTORY, ENGINE_VERSION_FILE);
    if (!existsSync(versionPath) || (await fs.readFile(versionPath, 'utf8')) !== version) {
      await fs.rm(ENGINE_BUILD_DIRECTORY, {recursive: true, force: true});
      await fs.rename(stagingDirectory, ENGINE_BUILD_DIRECTORY);
    }
  } finally {
    await fs.rm(stagingDirectory, {recursive: true, force: true});
  }
  return ENGINE_BUILD_DIRECTORY;
}

if (require.main === module) {
  buildEngine().then(directory => console.log(path.relative(PROJECT_DIRECTORY, directory)));
}
