import {getLayer, type Layer} from '../../model/layer';
import {isRasterLayer, type RasterLayer} from '../../model/rasterLayer';

export function getRasterLayer(layers: Layer[], layerId: string): RasterLayer {
  const layer = getLayer(layers, layerId);
  if (!isRasterLayer(layer)) {
    throw new Error(`expected a raster layer: layerId=${layerId}, kind=${layer.kind}`);
  }
  return layer;
}
