import {renderRasterLayer} from '../../../model/protocol/raster';
import type {RasterLayer} from '../../../model/rasterLayer';
import type {LayerRenderer} from './LayerRenderer';

export const rasterRenderer: LayerRenderer<RasterLayer> = {
  queue: 'raster',
  listDependencies: layer => [layer],
  render: (layer, {context, viewport, signal}) =>
    context.engine.call(renderRasterLayer, {viewport, layer}, {signal}),
};
