import {Geodesic} from 'geographiclib-geodesic';

import type {Position} from '../geometry';
import type {Crs} from '../projections/crs';
import {getEllipsoid, getGeographicBase} from '../projections/geographicBase';
import {createTransformer} from '../projections/transform';
import type {Surface} from './surface';

/** Measures along geodesics on the ellipsoid of `crs`. Azimuths are from true north. */
export function createEllipsoidSurface(crs: Crs): Surface {
  const {semiMajorAxis, flattening} = getEllipsoid(crs);
  const geodesic = new Geodesic.Geodesic(semiMajorAxis, flattening);
  const base = getGeographicBase(crs);
  const toBase = createTransformer(crs, base);
  const fromBase = createTransformer(base, crs);

  function measurePath(positions: Position[], isPolyline: boolean) {
    const accumulator = geodesic.Polygon(isPolyline);
    for (const position of positions) {
      const [longitude, latitude] = toBase.transformPoint(position[0], position[1]);
      accumulator.AddPoint(latitude, longitude);
    }
    return accumulator.Compute(false, true);
  }

  return {
    method: 'ellipsoid',
    getPathLength: path => measurePath(path, true).perimeter,
    getRingArea: ring => Math.abs(measurePath(ring, false).area ?? NaN),
    getAzimuth(from, to) {
      const [fromLongitude, fromLatitude] = toBase.transformPoint(from[0], from[1]);
      const [toLongitude, toLatitude] = toBase.transformPoint(to[0], to[1]);
      return geodesic.Inverse(fromLatitude, fromLongitude, toLatitude, toLongitude).azi1 ?? NaN;
    },
    getDestination(origin, azimuth, distanceMeters) {
      const [longitude, latitude] = toBase.transformPoint(origin[0], origin[1]);
      const {lon2 = NaN, lat2 = NaN} = geodesic.Direct(
        latitude,
        longitude,
        azimuth,
        distanceMeters,
      );
      return fromBase.transformPoint(lon2, lat2);
    },
  };
}
