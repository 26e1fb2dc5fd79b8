import {deserializeError} from '../../model/errors/AppError';
import type {RenderTarget} from '../../model/protocol/map';
import type {WorkspaceContext} from '../context';
import {createFrameSources, createLabelMemory, type MapContent} from './createFrameSources';
import type {Frame} from './frameSource';

/** Draws a whole map once, as for a report. Frames are bottom first. Rejects if any layer fails. */
export async function renderMap(
  context: WorkspaceContext,
  content: MapContent,
  target: RenderTarget,
  signal: AbortSignal = context.closeSignal,
): Promise<Frame[]> {
  const labelMemory = createLabelMemory();
  const frames = await Promise.all(
    createFrameSources(context, content, labelMemory).map(async ({render, opacity, group}) => ({
      viewport: target.viewport,
      displayList: await render({...target, signal, showPartialFrame() {}}),
      opacity,
      group,
    })),
  );
  const [labelError] = Object.values(labelMemory.errorsByLayerId);
  if (labelError) {
    throw deserializeError(labelError);
  }
  return frames;
}
