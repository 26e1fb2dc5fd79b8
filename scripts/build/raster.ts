import {copyAsset, type BuildStep} from './buildStep';

export const buildRasterAssets: BuildStep = outputDirectory =>
  copyAsset(require.resolve('@cornerstonejs/codec-openjpeg/decodewasm'), outputDirectory);
