import {EMPTY_DISPLAY_LIST, type DisplayList} from '../../model/displayList';
import {AppError, serializeError, type SerializedError} from '../../model/errors/AppError';
import {doBoundsContain, type Bounds} from '../../model/geometry';
import {DEVICE_OFFLINE} from '../../model/online/problems';
import {isOnlineFeatureLayer, type OnlineFeatureLayer} from '../../model/onlineLayer';
import {getViewBox, listPagesGeometryKinds, renderPages} from '../../model/protocol/online';
import {isLabeledAt} from '../../model/styleRules';
import type {WorkspaceContext} from '../context';
import {workspaceStore} from '../workspace/workspaceStore';
import {coverageStore, type Coverage} from './coverageStore';
import {isSurroundings, toProblem, type OnlineFrame, type OnlineRequest} from './onlineFrame';
import {getFeatureDecoding, isReadByView} from './readLayerFeatures';

const MAX_AGE_MS = 600_000;
/** Features this far around the view are loaded too, so that a short pan needs no request. */
const LOAD_MARGIN_DP = 80;
/** Longer than the interval between the views of a gesture, none of which is then requested. */
const DEBOUNCE_MS = 250;

export function containsBox(outer: Bounds | null, inner: Bounds | null): boolean {
  if (!outer || !inner) {
    return outer === null;
  }
  return doBoundsContain(outer, inner);
}

function describeTruncation(layer: OnlineFeatureLayer, coverage: Coverage): SerializedError | null {
  const {isComplete, featureCount} = coverage;
  const code = isReadByView(layer) ? 'featuresTruncated' : 'rowsTruncated';
  return isComplete
    ? null
    : serializeError(
        new AppError(code, `only a part was loaded: featureCount=${featureCount}`, {featureCount}),
      );
}

/** Stores the geometry kinds of the first coverage that has features. */
async function recordGeometryKinds(
  context: WorkspaceContext,
  layerId: string,
  {pages, featureCount}: Coverage,
): Promise<void> {
  const {layers, updateLayer} = context.getState(workspaceStore);
  const layer = layers.filter(isOnlineFeatureLayer).find(({id}) => id === layerId);
  if (layer && !layer.geometryKinds && featureCount > 0) {
    const params = {pages, decoding: getFeatureDecoding(layer)};
    const geometryKinds = await context.engine.call(listPagesGeometryKinds, params);
    await updateLayer<OnlineFeatureLayer>(layerId, {geometryKinds});
  }
}

export async function loadFeatureFrame(
  layer: OnlineFeatureLayer,
  request: OnlineRequest,
): Promise<OnlineFrame> {
  const {context, viewport, medium, signal} = request;
  const {listCoverages, loadCoverage} = context.getState(coverageStore);
  const isLabeled = !isSurroundings(request) && isLabeledAt(layer.labels?.rule, viewport);

  async function findBox(marginDp: number): Promise<Bounds | null> {
    const params = {viewport, crs: layer.crs, marginDp};
    return isReadByView(layer) ? context.engine.call(getViewBox, params, {signal}) : null;
  }

  async function drawCoverage(coverage: Coverage | undefined): Promise<DisplayList> {
    if (!coverage) {
      return EMPTY_DISPLAY_LIST;
    }
    const params = {
      viewport,
      medium,
      decoding: getFeatureDecoding(layer),
      layerId: layer.id,
      style: layer.defaultStyle,
      labels: isLabeled ? layer.labels : undefined,
    };
    await recordGeometryKinds(context, layer.id, coverage).catch(context.reportError);
    return context.engine.call(renderPages, {...params, pages: coverage.pages}, {signal});
  }

  const [coverages, viewBox, loadBox] = await Promise.all([
    listCoverages(layer),
    findBox(0),
    findBox(LOAD_MARGIN_DP),
  ]);
  // A truncated coverage answers only for its own box: a smaller one may hold more of its features.
  const cached = coverages.find(({box, isComplete}) =>
    isComplete ? containsBox(box, viewBox) : String(box) === String(loadBox),
  );
  const cachedList = await drawCoverage(cached ?? coverages[0]);
  const isFresh = (cached?.loadedAt ?? 0) > Math.max(request.reloadTime, Date.now() - MAX_AGE_MS);
  if (!request.usesNetwork || (isFresh && !request.isProbe)) {
    return {
      displayList: cachedList,
      problem: cached ? describeTruncation(layer, cached) : DEVICE_OFFLINE,
    };
  }
  request.showPartialFrame(cachedList);
  if (isReadByView(layer) && coverages.length > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, DEBOUNCE_MS));
  }
  try {
    const coverage = await loadCoverage(layer, loadBox, signal);
    return {
      displayList: await drawCoverage(coverage),
      problem: describeTruncation(layer, coverage),
    };
  } catch (error) {
    return {displayList: cachedList, problem: toProblem(error)};
  }
}
