import {getMeasurer} from '../../../model/measure/measurer';
import {applyGeoTransform, type GeoTransform} from '../../../model/raster/geoTransform';
import {fitsFullScan} from '../../../model/raster/pyramidLevels';
import type {RasterLayer} from '../../../model/rasterLayer';
import type {Viewport} from '../../../model/viewport';
import {releaseBytes} from '../../io/releaseBytes';
import type {RgbaImage} from '../codecs/platformImage';
import type {RasterReader, Samples} from '../RasterReader';
import {readAhead} from '../readAhead';
import {readWindow, type PixelWindow} from '../readWindow';
import {warpImages} from '../warp/warpImage';
import {createWarpMesh} from '../warp/warpMesh';
import {chooseWindow, type LevelWindow} from './chooseWindow';
import {colorizeSamples} from './colorize';
import {applyHillshade} from './hillshade';
import {createPixelSource} from './pixelSource';
import {splitIntoBands, type FrameBand} from './splitIntoBands';

/** Keeps the codec workers busy while this worker reads the file and draws a band. */
const READ_AHEAD_BAND_COUNT = 3;

export interface DrawnBand {
  image: RgbaImage;
  /** The position of `image` in the viewport, in output pixels. */
  window: PixelWindow;
}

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

function drawBand(
  band: FrameBand,
  samples: Samples,
  reader: RasterReader,
  layer: RasterLayer,
  geoTransform: GeoTransform,
): DrawnBand {
  const {mesh, window, bounds} = band;
  const {style} = layer;
  const colors = colorizeSamples(samples, window, reader, layer);
  const isShaded = reader.colorModel === 'scalar' && style.hasHillshade;
  if (isShaded) {
    applyHillshade(colors, samples, {
      bandCount: reader.bandCount,
      groundTransform: getGroundTransform(layer, geoTransform, band),
      exaggeration: style.exaggeration,
    });
  }
  // Shaded relief is a surface. Everywhere else the user sees the cells as they are.
  return {
    image: warpImages(mesh, [{...colors, bounds}], isShaded ? 'bilinear' : 'nearest'),
    window: mesh.window,
  };
}

/** Yields the visible part of a raster from the top, in bands of about `maxPixelCount` pixels. */
export async function* drawRaster(
  reader: RasterReader,
  layer: RasterLayer,
  viewport: Viewport,
  maxPixelCount = Infinity,
): AsyncGenerator<DrawnBand> {
  const {geoTransform} = layer;
  const mesh =
    geoTransform &&
    createWarpMesh(
      viewport,
      createPixelSource(layer.crs, geoTransform, reader, viewport.projection.crs),
    );
  if (!mesh) {
    return;
  }
  const frame = {...chooseWindow(reader.levels, mesh.sourceBounds, mesh.sourceScale), mesh};
  const {level, window, step} = frame;
  // This happens only far above the first zoom level of a sparse tile set.
  if (!fitsFullScan({width: window.width * step, height: window.height * step})) {
    return;
  }
  const bands = splitIntoBands(frame, reader.levels[0], maxPixelCount);
  const readBand = (band: FrameBand) => readWindow(level, reader, band.window, step);
  for await (const [band, samples] of readAhead(bands, readBand, READ_AHEAD_BAND_COUNT)) {
    const drawnBand = drawBand(band, samples, reader, layer, geoTransform);
    releaseBytes(samples);
    yield drawnBand;
  }
}
