import {EMPTY_DISPLAY_LIST} from '../../model/displayList';
import {
  buildRasterPyramid,
  computeBandStatistics,
  readRasterCell,
  renderRasterLayer,
} from '../../model/protocol/raster';
import {listPyramidLevels} from '../../model/raster/pyramidLevels';
import {handle, type Handler} from '../runtime/EngineContext';
import {drawRaster} from './draw/drawRaster';
import {measureBands} from './measureBands';
import {openRaster, openRasterSource} from './openRaster';
import {generatePyramid} from './pyramid/generatePyramid';
import {readCell} from './readCell';
import {encodeFrame} from './warp/encodeFrame';

export const rasterHandlers: Handler[] = [
  handle(renderRasterLayer, async ({layer, viewport}, context) => {
    const reader = await openRaster(context, layer);
    const frame = await drawRaster(reader, layer, viewport);
    if (!frame) {
      return EMPTY_DISPLAY_LIST;
    }
    const allowsLossy = reader.colorModel !== 'palette';
    return encodeFrame(frame.image, {
      window: frame.window,
      pixelRatio: viewport.pixelRatio,
      allowsLossy,
    });
  }),

  handle(readRasterCell, async ({layer, position, crs}, context) =>
    readCell(await openRaster(context, layer), layer, position, crs),
  ),

  handle(computeBandStatistics, async ({layer}, context) =>
    measureBands(await openRasterSource(context, layer), context.reportProgress),
  ),

  handle(buildRasterPyramid, async ({layer, path}, context) => {
    const reader = await openRasterSource(context, layer);
    const size = await context.writeFile(path, generatePyramid(reader, context.reportProgress));
    return {size, levelCount: listPyramidLevels(reader).length};
  }),
];
