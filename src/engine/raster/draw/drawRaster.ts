import {getMeasurer} from '../../../model/measure/measurer';
import {applyGeoTransform, type GeoTransform} from '../../../model/raster/geoTransform';
import {fitsFullScan} from '../../../model/raster/pyramidLevels';
import type {RasterLayer} from '../../../model/rasterLayer';
import type {Viewport} from '../../../model/viewport';
import type {RgbaImage} from '../codecs/platformImage';
import type {RasterReader} from '../RasterReader';
import {readWindow, type PixelWindow} from '../readWindow';
import {warpImages} from '../warp/warpImage';
import {createWarpMesh} from '../warp/warpMesh';
import {chooseWindow, type LevelWindow} from './chooseWindow';
import {colorizeSamples} from './colorize';
import {applyHillshade} from './hillshade';
import {createPixelSource} from './pixelSource';

/** Returns the transform from the cells of a window to metres on the ground at the raster's centre. */
function getGroundTransform(
  {crs, description}: RasterLayer,
  geoTransform: GeoTransform,
  {window, bounds}: LevelWindow,
): GeoTransform {
  const center = applyGeoTransform(geoTransform, description.width / 2, description.height / 2);
  const meters = getMeasurer(crs).getGroundMetersPerUnit(center);
  const columnFactor = (bounds[2] - bounds[0]) / window.width;
  const rowFactor = (bounds[3] - bounds[1]) / window.height;
  const [, xPerColumn, xPerRow, , yPerColumn, yPerRow] = geoTransform;
  return [
    0,
    xPerColumn * columnFactor * meters.x,
    xPerRow * rowFactor * meters.x,
    0,
    yPerColumn * columnFactor * meters.y,
    yPerRow * rowFactor * meters.y,
  ];
}

/** Draws the visible part of a raster in the output pixels of `window`. Null when none is visible. */
export async function drawRaster(
  reader: RasterReader,
  layer: RasterLayer,
  viewport: Viewport,
): Promise<{image: RgbaImage; window: PixelWindow} | null> {
  const {geoTransform, style} = layer;
  const mesh =
    geoTransform &&
    createWarpMesh(
      viewport,
      createPixelSource(layer.crs, geoTransform, reader, viewport.projection.crs),
    );
  if (!mesh) {
    return null;
  }
  const choice = chooseWindow(reader.levels, mesh.sourceBounds, mesh.sourceScale);
  const {level, window, step, bounds} = choice;
  // This happens only far above the first zoom level of a sparse tile set.
  if (!fitsFullScan({width: window.width * step, height: window.height * step})) {
    return null;
  }
  const samples = await readWindow(level, reader, window, step);
  const colors = colorizeSamples(samples, window, reader, layer);
  const isShaded = reader.colorModel === 'scalar' && style.hasHillshade;
  if (isShaded) {
    const groundTransform = getGroundTransform(layer, geoTransform, choice);
    applyHillshade(colors, samples, {
      bandCount: reader.bandCount,
      groundTransform,
      exaggeration: style.exaggeration,
    });
  }
  // Shaded relief is a surface. Everywhere else the user sees the cells as they are.
  return {
    image: warpImages(mesh, [{...colors, bounds}], isShaded ? 'bilinear' : 'nearest'),
    window: mesh.window,
  };
}
