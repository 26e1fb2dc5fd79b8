import {copyAsset, type BuildStep} from './buildStep';

export const buildProjectionsAssets: BuildStep = outputDirectory =>
  copyAsset('src/assets/projections/projections.txt', outputDirectory);
