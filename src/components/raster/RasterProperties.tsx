import type {RasterLayer} from '../../model/rasterLayer';

interface RasterPropertiesProps {
  layer: RasterLayer;
}

/** The sections of layer Properties for a raster or a grid. */
export function RasterProperties(_props: RasterPropertiesProps) {
  return null;
}
