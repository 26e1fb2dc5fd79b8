import {renderRasterLayer} from '../../../model/protocol/raster';
import type {RasterLayer} from '../../../model/rasterLayer';
import type {LayerRenderer} from './LayerRenderer';
import {requestStreamedFrame} from './requestStreamedFrame';

export const rasterRenderer: LayerRenderer<RasterLayer> = {
  queue: 'raster',
  listDependencies: ({source, crs, geoTransform, style, pyramidPath}) => [
    source,
    crs,
    geoTransform,
    style,
    pyramidPath,
  ],
  render(layer, request) {
    const params = {viewport: request.viewport, layer, sendsParts: request.medium === 'screen'};
    return requestStreamedFrame(request, renderRasterLayer, params);
  },
};
