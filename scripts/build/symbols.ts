import type {BuildStep} from './buildStep';

export const buildSymbolsAssets: BuildStep = async () => {};
