import type {SerializedError} from '../../model/errors/AppError';
import type {Layer} from '../../model/layer';
import {getProblemKind} from '../../model/online/problems';
import {isOnlineImageLayer, isOnlineLayer, type OnlineLayer} from '../../model/onlineLayer';
import {getScaleDenominator, isInScaleRange, type Viewport} from '../../model/viewport';
import type {WorkspaceContext} from '../context';
import type {FrameRequest} from '../map/frameSource';
import {loadFeatureFrame} from './loadFeatureFrame';
import {loadTileFrame} from './loadTileFrame';
import {isSurroundings, type OnlineFrame} from './onlineFrame';
import {onlineStatusStore} from './onlineStatusStore';

/** Never rejects for a failure of the server: the frame then holds what is cached. */
export async function loadOnlineFrame(
  context: WorkspaceContext,
  layer: OnlineLayer,
  frameRequest: FrameRequest,
): Promise<OnlineFrame> {
  const status = context.getState(onlineStatusStore);
  const usesNetwork = status.isOnline && !isSurroundings(frameRequest);
  const isReported = usesNetwork && frameRequest.medium === 'screen';
  const previousProblem = status.problemsByLayerId[layer.id];
  const request = {
    ...frameRequest,
    context,
    usesNetwork,
    isProbe:
      isReported && previousProblem !== undefined && getProblemKind(previousProblem) !== 'partial',
    reloadTime: status.reloadTimesByLayerId[layer.id] ?? 0,
  };
  const frame = await (isOnlineImageLayer(layer)
    ? loadTileFrame(layer, request)
    : loadFeatureFrame(layer, request));
  if (isReported && !request.signal.aborted) {
    status.reportProblem(layer.id, frame.problem);
  }
  return frame;
}

export interface IncompleteLayer {
  layer: OnlineLayer;
  problem: SerializedError;
}

/**
 * Loads the online layers of a printed map into the cache, and returns those that would be missing
 * from it in whole or in part.
 */
export async function findIncompleteOnlineLayers(
  context: WorkspaceContext,
  layers: Layer[],
  viewport: Viewport,
  signal: AbortSignal = context.closeSignal,
): Promise<IncompleteLayer[]> {
  const denominator = getScaleDenominator(viewport.scale, viewport.projection);
  const request = {viewport, medium: 'print', signal, showPartialFrame() {}} as const;
  const results = await Promise.all(
    layers
      .filter(isOnlineLayer)
      .filter(layer => layer.visible && isInScaleRange(layer.scaleRange, denominator))
      .map(async layer => {
        const {problem} = await loadOnlineFrame(context, layer, request);
        return problem ? [{layer, problem}] : [];
      }),
  );
  return results.flat();
}
