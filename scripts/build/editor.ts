import type {BuildStep} from './buildStep';

export const buildEditorAssets: BuildStep = async () => {};
