import {isOnlineFeatureLayer, type OnlineLayer} from '../../../model/onlineLayer';
import {loadOnlineFrame} from '../../online/loadOnlineFrame';
import {onlineStatusStore} from '../../online/onlineStatusStore';
import type {LayerRenderer} from './LayerRenderer';

export const onlineRenderer: LayerRenderer<OnlineLayer> = {
  queue: null,
  listDependencies: (layer, _layers, context) => [
    layer.source,
    isOnlineFeatureLayer(layer) && layer.defaultStyle,
    isOnlineFeatureLayer(layer) && layer.labels,
    context.getState(onlineStatusStore).attemptsByLayerId[layer.id],
  ],
  render: async (layer, request) =>
    (await loadOnlineFrame(request.context, layer, request)).displayList,
};
