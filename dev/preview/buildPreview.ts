import {buildEngine} from '../../scripts/buildEngine';
import {buildPreviewBundle} from './buildPreviewBundle';

/** Builds the engine into `build/engine` and the browser bundle into `build/preview`. */
export async function buildPreview(): Promise<void> {
  await Promise.all([buildEngine(), buildPreviewBundle()]);
}
