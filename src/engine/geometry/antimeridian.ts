/** A geometry in degrees may continue beyond ±180°, where others are stored a full turn away. */
import {doBoundsIntersect, type Bounds, type Geometry} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import {mapPositions} from '../../model/projections/transform';
import {FULL_TURN_DEGREES, HALF_TURN_DEGREES} from '../../model/units';
import {POLE_LATITUDE} from './longitudes';
import {computeIntersection, computeUnion} from './overlay';
import {extractDimension, getDimension} from './parts';

export const LONGITUDE_SHIFTS = [0, FULL_TURN_DEGREES, -FULL_TURN_DEGREES];

/** World datasets overshoot 180° by rounding. */
const LONGITUDE_TOLERANCE_DEGREES = 1e-6;

export function isBeyondAntimeridian(bounds: Bounds | null): boolean {
  return (
    bounds !== null &&
    Math.max(-bounds[0], bounds[2]) > HALF_TURN_DEGREES + LONGITUDE_TOLERANCE_DEGREES
  );
}

export function shiftBounds([minX, minY, maxX, maxY]: Bounds, degrees: number): Bounds {
  return [minX + degrees, minY, maxX + degrees, maxY];
}

/** True when one of the bounds goes beyond ±180° and meets the other a full turn away. */
export function doBoundsMeetAcrossAntimeridian(first: Bounds, second: Bounds): boolean {
  return (
    (isBeyondAntimeridian(first) || isBeyondAntimeridian(second)) &&
    LONGITUDE_SHIFTS.some(
      shift => shift !== 0 && doBoundsIntersect(shiftBounds(first, shift), second),
    )
  );
}

/** Cuts `geometry` at ±180° and moves the outer parts by a full turn. */
export function wrapLongitudes(geometry: Geometry): Geometry {
  if (!isBeyondAntimeridian(getGeometryBounds(geometry))) {
    return geometry;
  }
  const parts = LONGITUDE_SHIFTS.map(shift => {
    const shifted = mapPositions(geometry, ([x, ...rest]) => [x + shift, ...rest]);
    const part = computeIntersection(shifted, createWorldPolygon());
    return geometry.type === 'GeometryCollection'
      ? part
      : extractDimension(part, getDimension(geometry));
  });
  return computeUnion(parts) ?? geometry;
}

function createWorldPolygon(): Geometry {
  const [x, y] = [HALF_TURN_DEGREES, POLE_LATITUDE];
  const ring = [
    [-x, -y],
    [x, -y],
    [x, y],
    [-x, y],
    [-x, -y],
  ];
  return {type: 'Polygon', coordinates: [ring]};
}
