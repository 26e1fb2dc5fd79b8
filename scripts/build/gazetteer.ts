import type {BuildStep} from './buildStep';

export const buildGazetteerAssets: BuildStep = async () => {};
