import {Geodesic} from 'geographiclib-geodesic';
import type {Geometry, Position} from '../../model/geometry';
import type {Crs} from '../../model/projections/crs';
import {getEllipsoid} from '../../model/projections/geographicBase';
import {RADIANS_PER_DEGREE} from '../../model/units';
import {buildGeometry, getParts} from './parts';

const geodesicsByCrsId = new Map<string, InstanceType<typeof Geodesic.Geodesic>>();

/**
 * The azimuthal equidistant plane around one position, in meters. Distances from the center are
 * exact on the ellipsoid; 400 km from it, others are 0.07% too long.
 */
export class LocalPlane {
  private readonly geodesic: InstanceType<typeof Geodesic.Geodesic>;

  /** @param center Longitude and latitude on the ellipsoid of `crs`. */
  constructor(crs: Crs, private readonly center: Position) {
    let geodesic = geodesicsByCrsId.get(crs.id);
    if (!geodesic) {
      const {semiMajorAxis, flattening} = getEllipsoid(crs);
      geodesic = new Geodesic.Geodesic(semiMajorAxis, flattening);
      geodesicsByCrsId.set(crs.id, geodesic);
    }
    this.geodesic = geodesic;
  }

  readonly project = ([longitude, latitude]: Position): Position => {
    const {center} = this;
    const {azi1 = NaN, s12 = NaN} = this.geodesic.Inverse(
      center[1],
      center[0],
      latitude,
      longitude,
    );
    return [s12 * Math.sin(azi1 * RADIANS_PER_DEGREE), s12 * Math.cos(azi1 * RADIANS_PER_DEGREE)];
  };

  /** Returns a longitude within 180° of the center's, which may be beyond ±180°. */
  readonly unproject = ([x, y]: Position): Position => {
    const azimuth = Math.atan2(x, y) / RADIANS_PER_DEGREE;
    const {lon2 = NaN, lat2 = NaN} = this.geodesic.Direct(
      this.center[1],
      0,
      azimuth,
      Math.hypot(x, y),
    );
    return [this.center[0] + lon2, lat2];
  };
}

/** Inserts vertices so that no segment exceeds `maxLength`, since straight edges map to curves. */
export function densifyPath(path: Position[], maxLength: number): Position[] {
  const result = path.slice(0, 1);
  for (let index = 1; index < path.length; index++) {
    const [start, end] = [path[index - 1], path[index]];
    const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
    const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / maxLength);
    for (let step = 1; step < stepCount; step++) {
      result.push([start[0] + (deltaX * step) / stepCount, start[1] + (deltaY * step) / stepCount]);
    }
    result.push(end);
  }
  return result;
}

export function densifyGeometry(geometry: Geometry, maxLength: number): Geometry {
  const {points, lines, polygons} = getParts(geometry);
  const densifyLine = (path: Position[]) => densifyPath(path, maxLength);
  return (
    buildGeometry({
      points,
      lines: lines.map(densifyLine),
      polygons: polygons.map(rings => rings.map(densifyLine)),
    }) ?? geometry
  );
}
