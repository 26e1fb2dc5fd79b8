import {buildEngine} from '../../scripts/buildEngine';
import {buildPreviewBundle, type PreviewMode} from './buildPreviewBundle';

let runningBuild: Promise<unknown> | null = null;

/** Builds the engine into `build/engine` and the browser bundle into `build/preview`. */
export async function buildPreview(mode: PreviewMode = 'development'): Promise<void> {
  // Overlapping page loads share one build, since two would write to the same directories.
  runningBuild ??= Promise.all([buildEngine(), buildPreviewBundle(mode)]).finally(() => {
    runningBuild = null;
  });
  await runningBuild;
}
