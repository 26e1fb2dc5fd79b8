import type {Bounds} from '../geometry';
import {WGS84, type Crs} from './crs';
import {createTransformer} from './transform';

/** Data commonly extends a zone or two beyond the area of its projection. */
const FAR_OUTSIDE_DEGREES = 12;

/** Returns the width in degrees of an area, which may cross the antimeridian. */
export function getAreaWidth([west, , east]: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

export function getAreaCenter(area: Bounds): [longitude: number, latitude: number] {
  const longitude = area[0] + getAreaWidth(area) / 2;
  return [longitude > 180 ? longitude - 360 : longitude, (area[1] + area[3]) / 2];
}

export function isInsideArea(
  [longitude, latitude]: number[],
  area: Bounds,
  marginDegrees = 0,
): boolean {
  const offset = Math.abs(((longitude - getAreaCenter(area)[0] + 540) % 360) - 180);
  return (
    offset <= getAreaWidth(area) / 2 + marginDegrees &&
    latitude >= area[1] - marginDegrees &&
    latitude <= area[3] + marginDegrees
  );
}

/** True when the center of `bounds` suggests swapped axes or the wrong projection. */
export function isFarOutsideAreaOfUse(crs: Crs, bounds: Bounds): boolean {
  if (crs.kind === 'nonEarth') {
    return false;
  }
  const [x, y] = [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
  if (crs.kind === 'geographic' && (Math.abs(x) > 360 || Math.abs(y) > 90)) {
    return true;
  }
  const center = createTransformer(crs, WGS84).transformPoint(x, y);
  return !isInsideArea(center, crs.areaOfUse ?? [-180, -90, 180, 90], FAR_OUTSIDE_DEGREES);
}
