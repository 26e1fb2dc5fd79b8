import {AppError} from '../../model/errors/AppError';
import type {Geometry, Position} from '../../model/geometry';
import type {Crs} from '../../model/projections/crs';
import {getGeographicBase} from '../../model/projections/geographicBase';
import {createTransformer} from '../../model/projections/transform';
import {FULL_TURN_DEGREES} from '../../model/units';
import {getParts, getPaths} from './parts';

export const POLE_LATITUDE = 90;

/** Shifts longitudes by whole turns so that each step of `path` goes the short way. */
export function unwrapLongitudes(path: Position[]): Position[] {
  let previous = path[0][0];
  return path.map(([longitude, latitude]) => {
    previous =
      longitude - FULL_TURN_DEGREES * Math.round((longitude - previous) / FULL_TURN_DEGREES);
    return [previous, latitude];
  });
}

/** Transforms `geometry`, and throws `geometryOutsideProjection` when a position has no image. */
export function transformWhole(geometry: Geometry, from: Crs, to: Crs): Geometry {
  const transformer = createTransformer(from, to);
  if (transformer.isIdentity) {
    return geometry;
  }
  const result = transformer.transformGeometry(geometry);
  assertPositions(result, to, position => Number.isFinite(position[0]));
  return result;
}

/** Returns `geometry` in longitude and latitude on the ellipsoid of `crs`. */
export function convertToGeographic(geometry: Geometry, crs: Crs): Geometry {
  const result = transformWhole(geometry, crs, getGeographicBase(crs));
  assertPositions(result, crs, position => Math.abs(position[1]) <= POLE_LATITUDE);
  return result;
}

function assertPositions(geometry: Geometry, crs: Crs, isValid: (position: Position) => boolean) {
  const parts = getParts(geometry);
  if (!parts.points.every(isValid) || !getPaths(parts).every(path => path.every(isValid))) {
    throw new AppError(
      'geometryOutsideProjection',
      `A position is outside the domain of ${crs.id}`,
      {
        projection: crs.name,
      },
    );
  }
}
