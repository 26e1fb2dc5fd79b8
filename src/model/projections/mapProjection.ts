import type {Bounds} from '../geometry';
import type {MapProjection} from '../workspace';
import type {Crs} from './crs';

/** Beyond this latitude the longitude scale would compress the rest of the map to a strip. */
const MAX_REFERENCE_LATITUDE = 80;

/** Returns the map plane for a first layer in `crs` with `bounds` (null for an empty layer). */
export function createMapProjection(crs: Crs, bounds: Bounds | null): MapProjection {
  if (crs.kind !== 'geographic' || !bounds) {
    return {crs, aspect: 1};
  }
  const latitude = Math.min(Math.abs(bounds[1] + bounds[3]) / 2, MAX_REFERENCE_LATITUDE);
  return {crs, aspect: Math.cos((latitude * Math.PI) / 180)};
}

/** A NonEarth system shares a map only with other NonEarth systems. */
export function canShareMap(first: Crs, second: Crs): boolean {
  return (first.kind === 'nonEarth') === (second.kind === 'nonEarth');
}
