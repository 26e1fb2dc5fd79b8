import path from 'node:path';
import {CODEC_WORKER_ASSET_NAME} from '../../src/engine/raster/rasterAssets';
import {bundleScript, copyAsset, type BuildStep} from './buildStep';

export const buildRasterAssets: BuildStep = async outputDirectory => {
  await Promise.all([
    copyAsset(require.resolve('@cornerstonejs/codec-openjpeg/decodewasm'), outputDirectory),
    bundleScript(
      'src/engine/raster/pool/codecWorker.ts',
      path.join(outputDirectory, CODEC_WORKER_ASSET_NAME),
    ),
  ]);
};
