import type {Crs} from '../../../model/projections/crs';
import {
  applyGeoTransform,
  getRasterBounds,
  invertGeoTransform,
} from '../../../model/raster/geoTransform';
import type {GeoTransform, RasterSize} from '../../../model/raster/geoTransform';
import {FULL_TURN_DEGREES} from '../../../model/units';
import type {WarpSource} from '../warp/warpMesh';

/** Describes a raster to the warp, with its full-resolution pixels as the source space. */
export function createPixelSource(
  crs: Crs,
  geoTransform: GeoTransform,
  size: RasterSize,
  mapCrs: Crs,
): WarpSource {
  const inverse = invertGeoTransform(geoTransform);
  const [minX, , maxX] = getRasterBounds(geoTransform, size);
  // Transformed longitudes are within 180 degrees of Greenwich, but a raster may reach past that.
  const wrapsLongitude = crs.kind === 'geographic' && crs.id !== mapCrs.id;
  const centerX = (minX + maxX) / 2;
  return {
    crs,
    bounds: [0, 0, size.width, size.height],
    toSource(x, y) {
      const turnCount = wrapsLongitude ? Math.round((x - centerX) / FULL_TURN_DEGREES) : 0;
      return applyGeoTransform(inverse, x - turnCount * FULL_TURN_DEGREES, y);
    },
  };
}
