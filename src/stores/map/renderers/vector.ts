import {getVectorLayer, type VectorLayer} from '../../../model/layer';
import {APPEARANCE_KEYS, renderVectorLayer, type LayerReference} from '../../../model/protocol/map';
import type {WorkspaceContext} from '../../context';
import type {LayerRenderer} from './LayerRenderer';
import {requestStreamedFrame} from './requestStreamedFrame';

/** The engine has the stored layer, so only what a preview has changed crosses the bridge. */
export function createLayerReference(
  context: WorkspaceContext,
  layer: VectorLayer,
): LayerReference {
  const storedLayer = getVectorLayer(context.repository.state.layers, layer.id);
  const changedKeys = APPEARANCE_KEYS.filter(key => layer[key] !== storedLayer[key]);
  return {
    layerId: layer.id,
    overrides: Object.fromEntries(changedKeys.map(key => [key, layer[key]])),
  };
}

/** What decides where the visible features of a layer are, and their default look. */
export function listFeatureDependencies(layer: VectorLayer): unknown[] {
  return [layer.source, layer.revision, layer.crs, layer.fields, layer.filter, layer.defaultStyle];
}

export const vectorRenderer: LayerRenderer<VectorLayer> = {
  queue: 'view',
  listDependencies: layer => [...listFeatureDependencies(layer), layer.styles],
  render(layer, request) {
    const {context, viewport, medium} = request;
    const params = {viewport, medium, layer: createLayerReference(context, layer)};
    return requestStreamedFrame(request, renderVectorLayer, params);
  },
};
