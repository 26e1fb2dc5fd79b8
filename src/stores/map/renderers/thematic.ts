import {EMPTY_DISPLAY_LIST} from '../../../model/displayList';
import {isVectorLayer, type Layer, type VectorLayer} from '../../../model/layer';
import {renderTheme} from '../../../model/protocol/map';
import type {ThematicLayer} from '../../../model/thematicLayer';
import type {LayerRenderer} from './LayerRenderer';
import {requestStreamedFrame} from './requestStreamedFrame';
import {createLayerReference, listFeatureDependencies} from './vector';

function findBaseLayer({baseLayerId}: ThematicLayer, layers: Layer[]): VectorLayer | undefined {
  return layers.filter(isVectorLayer).find(layer => layer.id === baseLayerId);
}

export const thematicRenderer: LayerRenderer<ThematicLayer> = {
  queue: 'view',

  listDependencies(layer, layers) {
    const baseLayer = findBaseLayer(layer, layers);
    return [
      layer.theme,
      baseLayer?.state,
      ...(baseLayer ? listFeatureDependencies(baseLayer) : []),
    ];
  },

  async render(layer, request) {
    const {context, layers, viewport, medium} = request;
    const baseLayer = findBaseLayer(layer, [...layers, ...context.repository.state.layers]);
    if (baseLayer?.state !== 'ready') {
      return EMPTY_DISPLAY_LIST;
    }
    const params = {
      viewport,
      medium,
      layer: createLayerReference(context, baseLayer),
      theme: layer.theme,
    };
    return requestStreamedFrame(request, renderTheme, params);
  },
};
