import type {Crs} from '../../model/projections/crs';
import {createTransformer} from '../../model/projections/transform';
import type {RasterCell} from '../../model/protocol/raster';
import type {RasterLayer} from '../../model/rasterLayer';
import type {Point} from '../../model/viewport';
import {createPixelSource} from './draw/pixelSource';
import type {RasterReader} from './RasterReader';
import {readWindow} from './readWindow';
import {getStoredNoData} from './samples';

/** Returns the cell at `position`, given in `crs`, or null outside the raster. */
export async function readCell(
  reader: RasterReader,
  layer: RasterLayer,
  position: Point,
  crs: Crs,
): Promise<RasterCell | null> {
  if (!layer.geoTransform) {
    return null;
  }
  const source = createPixelSource(layer.crs, layer.geoTransform, reader, crs);
  const [column, row] = source
    .toSource(...createTransformer(crs, layer.crs).transformPoint(...position))
    .map(Math.floor);
  if (!(column >= 0 && column < reader.width && row >= 0 && row < reader.height)) {
    return null;
  }
  const samples = await readWindow(reader.levels[0], reader, {
    left: column,
    top: row,
    width: 1,
    height: 1,
  });
  const noData = getStoredNoData(reader);
  return {
    layerId: layer.id,
    layerName: layer.name,
    column,
    row,
    values: Array.from(samples, value =>
      value === noData || !Number.isFinite(value) ? null : value,
    ),
    label: reader.palette?.find(({value}) => value === samples[0])?.label ?? null,
  };
}
