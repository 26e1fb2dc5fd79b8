import {invertGeoTransform, type GeoTransform} from '../../../model/raster/geoTransform';
import {RGBA_BAND_COUNT, type RgbaImage} from '../codecs/platformImage';
import type {Samples} from '../RasterReader';

/** The unit vector towards a sun in the north-west, 45 degrees above the horizon. */
const SUN = {east: -0.5, north: 0.5, up: Math.SQRT1_2};
/** Brightness of a slope in full shadow. Level ground keeps its colour. */
const AMBIENT_LIGHT = 0.35;

interface HillshadeOptions {
  bandCount: number;
  /** From the cells of the image to metres east and north. Its origin is not used. */
  groundTransform: GeoTransform;
  exaggeration: number;
}

/** Darkens and lightens the opaque pixels of `image` by the slopes of the first band. */
export function applyHillshade(
  image: RgbaImage,
  elevations: Samples,
  {bandCount, groundTransform, exaggeration}: HillshadeOptions,
): void {
  const {width, height, pixels} = image;
  const [, columnsPerEast, columnsPerNorth, , rowsPerEast, rowsPerNorth] =
    invertGeoTransform(groundTransform);

  /** The central difference, or a one-sided one at an edge of the image or of no-data. */
  function getDifference(
    index: number,
    stride: number,
    hasPrevious: boolean,
    hasNext: boolean,
  ): number {
    const previous =
      hasPrevious && pixels[(index - stride) * RGBA_BAND_COUNT + 3] !== 0 ? index - stride : index;
    const next =
      hasNext && pixels[(index + stride) * RGBA_BAND_COUNT + 3] !== 0 ? index + stride : index;
    const difference =
      (elevations[next * bandCount] - elevations[previous * bandCount]) * exaggeration;
    return next - previous > stride ? difference / 2 : difference;
  }

  for (let row = 0, index = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index++) {
      const offset = index * RGBA_BAND_COUNT;
      if (pixels[offset + 3] === 0) {
        continue;
      }
      const perColumn = getDifference(index, 1, column > 0, column < width - 1);
      const perRow = getDifference(index, width, row > 0, row < height - 1);
      const eastSlope = perColumn * columnsPerEast + perRow * rowsPerEast;
      const northSlope = perColumn * columnsPerNorth + perRow * rowsPerNorth;
      const light =
        (SUN.up - SUN.east * eastSlope - SUN.north * northSlope) /
        Math.sqrt(1 + eastSlope * eastSlope + northSlope * northSlope);
      const brightness = AMBIENT_LIGHT + ((1 - AMBIENT_LIGHT) * Math.max(0, light)) / SUN.up;
      pixels[offset] *= brightness;
      pixels[offset + 1] *= brightness;
      pixels[offset + 2] *= brightness;
    }
  }
}
