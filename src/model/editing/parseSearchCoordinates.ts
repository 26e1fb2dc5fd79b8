import {parseCoordinates} from '../projections/coordinateText';
import {WGS84, type Crs} from '../projections/crs';
import type {Point} from '../viewport';

export interface TypedCoordinates {
  position: Point;
  crs: Crs;
}

/**
 * Returns the readings of a searched text as coordinates, the likeliest first. A pair that fits
 * latitude and longitude is degrees, but may also be map units near the origin of a local grid.
 */
export function parseSearchCoordinates(text: string, readoutCrs: Crs): TypedCoordinates[] {
  const systems = readoutCrs.kind === 'projected' ? [WGS84, readoutCrs] : [readoutCrs];
  return systems.flatMap(crs => {
    const position = parseCoordinates(text, crs);
    return position ? [{position, crs}] : [];
  });
}
