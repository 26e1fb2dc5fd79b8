import type {LayerBase} from './layer';
import type {FileSource} from './source';

export interface RasterLayer extends LayerBase {
  kind: 'raster' | 'grid';
  source: FileSource;
  /** Relative to the data directory. */
  pyramidPath: string | null;
}
