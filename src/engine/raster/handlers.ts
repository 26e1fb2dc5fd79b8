import {EMPTY_DISPLAY_LIST} from '../../model/displayList';
import {
  buildRasterPyramid,
  computeBandStatistics,
  readRasterCell,
  renderRasterLayer,
} from '../../model/protocol/raster';
import {listPyramidLevels} from '../../model/raster/pyramidLevels';
import {releaseBytes} from '../io/releaseBytes';
import {handle, type Handler} from '../runtime/EngineContext';
import {drawRaster} from './draw/drawRaster';
import {measureBands} from './measureBands';
import {openRaster, openRasterSource} from './openRaster';
import {generatePyramid} from './pyramid/generatePyramid';
import {readCell} from './readCell';
import {encodeFrame} from './warp/encodeFrame';
import {SCREEN_BAND_PIXEL_COUNT} from './warp/warpMesh';

export const rasterHandlers: Handler[] = [
  handle(renderRasterLayer, async ({layer, viewport, sendsParts}, context) => {
    const reader = await openRaster(context, layer);
    const options = {pixelRatio: viewport.pixelRatio, allowsLossy: reader.colorModel !== 'palette'};
    const bands = drawRaster(
      reader,
      layer,
      viewport,
      sendsParts ? SCREEN_BAND_PIXEL_COUNT : Infinity,
    );
    for await (const {image, window} of bands) {
      const displayList = await encodeFrame(image, {...options, window});
      releaseBytes(image.pixels);
      if (!sendsParts) {
        return displayList;
      }
      displayList.items.forEach(item => context.sendPart(item));
    }
    return EMPTY_DISPLAY_LIST;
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
