import proj4 from 'proj4';

/** The members of a proj4 projection that the formulas read. Angles are in radians. */
interface Parameters {
  a: number;
  lat0: number;
  long0: number;
  lat_ts?: number;
  x0: number;
  y0: number;
}

interface Point {
  x: number;
  y: number;
}

function wrapLongitude(radians: number): number {
  return Math.abs(radians) > Math.PI + 1e-12
    ? Math.atan2(Math.sin(radians), Math.cos(radians))
    : radians;
}

function getParallelRadius({a, lat_ts: trueScaleLatitude = 0}: Parameters): number {
  return a * Math.cos(trueScaleLatitude);
}

const sphericalEqc = {
  names: ['eqc'],
  forward(this: Parameters, {x, y}: Point): Point {
    return {
      x: this.x0 + getParallelRadius(this) * wrapLongitude(x - this.long0),
      y: this.y0 + this.a * (y - this.lat0),
    };
  },
  inverse(this: Parameters, {x, y}: Point): Point {
    return {
      x: wrapLongitude(this.long0 + (x - this.x0) / getParallelRadius(this)),
      y: this.lat0 + (y - this.y0) / this.a,
    };
  },
};

/**
 * Replaces proj4's Equidistant Cylindrical, which follows the ellipsoid. Files from ArcGIS and
 * GDAL 3.6 use the spherical formulas on any ellipsoid, and the two differ by kilometers.
 */
export function registerSphericalEqc(): void {
  // The package's types ask for a whole projection, although it registers only these members.
  proj4.Proj.projections.add(sphericalEqc as unknown as InstanceType<typeof proj4.Proj>, 0);
}
