import {renderRasterLayer} from '../../../model/protocol/raster';
import type {RasterLayer} from '../../../model/rasterLayer';
import type {LayerRenderer} from './LayerRenderer';

export const rasterRenderer: LayerRenderer<RasterLayer> = {
  queue: 'raster',
  listDependencies: ({source, crs, geoTransform, style, pyramidPath}) => [
    source,
    crs,
    geoTransform,
    style,
    pyramidPath,
  ],
  render: (layer, {context, viewport, signal}) =>
    context.engine.call(renderRasterLayer, {viewport, layer}, {signal}),
};
