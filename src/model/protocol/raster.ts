import type {DisplayList} from '../displayList';
import type {Crs} from '../projections/crs';
import type {RasterLayer} from '../rasterLayer';
import type {Point, Viewport} from '../viewport';
import {defineMethod} from './method';

/**
 * `layer` is passed whole, so a preview may differ from the saved layer. With `sendsParts`, the frame
 * arrives as parts, one `ImageItem` for each band. In a PDF, bands would show seams.
 */
export const renderRasterLayer = defineMethod<
  {viewport: Viewport; layer: RasterLayer; sendsParts?: boolean},
  DisplayList
>('renderRasterLayer', 'raster');

export interface RasterCell {
  layerId: string;
  layerName: string;
  column: number;
  row: number;
  /** One for each band; null is no-data. */
  values: (number | null)[];
  /** Name of the cell's class in a classified grid. */
  label: string | null;
}

/** Reads the full-resolution cell at `position`, given in `crs`. Null outside the raster. */
export const readRasterCell = defineMethod<
  {layer: RasterLayer; position: Point; crs: Crs},
  RasterCell | null
>('readRasterCell', 'raster');

/** Writes the layer's pyramid to `path`, whose directory must exist. */
export const buildRasterPyramid = defineMethod<
  {layer: RasterLayer; path: string},
  {size: number; levelCount: number}
>('buildRasterPyramid', 'job');

export interface BandStatistics {
  min: number;
  max: number;
  mean: number;
}

/** Reads every cell. A band that holds only no-data gives null. */
export const computeBandStatistics = defineMethod<{layer: RasterLayer}, (BandStatistics | null)[]>(
  'computeBandStatistics',
  'job',
);
