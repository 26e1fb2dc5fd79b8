import {buildEngine} from '../../scripts/buildEngine';
import {buildPreviewBundle} from './buildPreviewBundle';

let runningBuild: Promise<unknown> | null = null;

/** Builds the engine into `build/engine` and the browser bundle into `build/preview`. */
export async function buildPreview(): Promise<void> {
  // Overlapping page loads share one build, since two would write to the same directories.
  runningBuild ??= Promise.all([buildEngine(), buildPreviewBundle()]).finally(() => {
    runningBuild = null;
  });
  await runningBuild;
}
