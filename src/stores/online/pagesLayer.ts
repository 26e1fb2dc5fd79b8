import type {VectorLayer} from '../../model/layer';
import type {OnlineFeatureLayer, OnlineLabels} from '../../model/onlineLayer';
import {
  describePagesLayer,
  getPagesFeatureBounds,
  type FeaturePages,
} from '../../model/protocol/online';
import {validateExpression} from '../../model/protocol/sql';
import type {LabelRule} from '../../model/style';
import type {WorkspaceContext} from '../context';
import {FEATURE_PADDING_DP, mapViewStore} from '../map/mapViewStore';
import {workspaceStore} from '../workspace/workspaceStore';
import {coverageStore} from './coverageStore';
import {getFeatureDecoding} from './readLayerFeatures';

/** The loaded features of an online layer. */
export interface PagesLayer {
  /** Has the id and the name of the online layer. Engine calls on it also need `featurePages`. */
  layer: VectorLayer;
  featurePages: FeaturePages;
  /** `view`: those of a map view. `truncated`: the first of the layer, up to its limit. */
  extent: 'whole' | 'view' | 'truncated';
}

/**
 * Returns the features that were last loaded for the map. It asks the server for the whole layer
 * when there are none, and when `loadsWholeLayer` is set.
 */
export async function loadPagesLayer(
  context: WorkspaceContext,
  layer: OnlineFeatureLayer,
  {loadsWholeLayer = false} = {},
): Promise<PagesLayer> {
  const {listCoverages, loadCoverage} = context.getState(coverageStore);
  const cached = (await listCoverages(layer)).find(
    coverage => coverage.box === null || (!loadsWholeLayer && coverage.featureCount > 0),
  );
  const {pages, box, isComplete} = cached ?? (await loadCoverage(layer, null, context.closeSignal));
  const featurePages = {pages, decoding: getFeatureDecoding(layer)};
  const layerExtent = isComplete ? 'whole' : 'truncated';
  return {
    layer: await context.engine.call(describePagesLayer, {layerId: layer.id, featurePages}),
    featurePages,
    extent: box ? 'view' : layerExtent,
  };
}

export async function zoomToPagesFeature(
  context: WorkspaceContext,
  featurePages: FeaturePages,
  featureId: number,
): Promise<void> {
  const bounds = await context.engine.call(getPagesFeatureBounds, {...featurePages, featureId});
  if (bounds) {
    const {zoomToBounds} = context.getState(mapViewStore);
    zoomToBounds(bounds, featurePages.decoding.crs, FEATURE_PADDING_DP);
  }
}

export function createOnlineLabels(
  {layer}: PagesLayer,
  rule: LabelRule | null,
): OnlineLabels | undefined {
  return rule ? {rule, fieldNames: layer.fields.map(field => field.name)} : undefined;
}

/** Rejects, naming the field or token, unless the expression is valid for the loaded features. */
export async function setOnlineLabelRule(
  context: WorkspaceContext,
  pagesLayer: PagesLayer,
  rule: LabelRule | null,
): Promise<void> {
  const {featurePages} = pagesLayer;
  const layerId = pagesLayer.layer.id;
  if (rule) {
    await context.engine.call(validateExpression, {
      layerId,
      expression: rule.expression,
      featurePages,
    });
  }
  const labels = createOnlineLabels(pagesLayer, rule);
  await context.getState(workspaceStore).updateLayer<OnlineFeatureLayer>(layerId, {labels});
}
