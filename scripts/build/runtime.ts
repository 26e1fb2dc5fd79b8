import path from 'node:path';
import {bundleScript, copyAsset, type BuildStep} from './buildStep';

export const buildRuntimeAssets: BuildStep = async outputDirectory => {
  await Promise.all([
    copyAsset('src/engine/runtime/index.html', outputDirectory),
    copyAsset(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'), outputDirectory),
    bundleScript('src/engine/runtime/page.ts', path.join(outputDirectory, 'page.js')),
    bundleScript('src/engine/runtime/worker.ts', path.join(outputDirectory, 'worker.js')),
  ]);
};
