import type {DisplayList} from '../../model/displayList';
import {isCancellation, serializeError, type SerializedError} from '../../model/errors/AppError';
import type {WorkspaceContext} from '../context';
import type {FrameRequest} from '../map/frameSource';

export interface OnlineRequest extends FrameRequest {
  context: WorkspaceContext;
  /** False draws only what is cached. */
  usesNetwork: boolean;
  /** Sends a request even when the cache has everything, to detect that the server has recovered. */
  isProbe: boolean;
  /** What was cached before this time is requested again. */
  reloadTime: number;
}

export interface OnlineFrame {
  displayList: DisplayList;
  /** Why the frame lacks something. */
  problem: SerializedError | null;
}

/** Rethrows a cancellation, which is no problem of the layer. */
export function toProblem(error: unknown): SerializedError {
  if (isCancellation(error)) {
    throw error;
  }
  return serializeError(error);
}

/** True for the coarse picture around the screen, which sends no request and has no labels. */
export function isSurroundings({medium, viewport}: FrameRequest): boolean {
  return medium === 'screen' && viewport.pixelRatio < 1;
}
