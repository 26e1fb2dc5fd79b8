import type {BuildStep} from './buildStep';

export const buildRasterAssets: BuildStep = async () => {};
