import type {BuildStep} from './buildStep';

export const buildPythonAssets: BuildStep = async () => {};
