import proj4 from 'proj4';

import {METERS_PER_DEGREE, WGS84, type Crs} from './crs';

const DATUM_PARAMETER = /\+(a|b|rf|R|ellps|datum|towgs84|pm)=\S+/g;

export interface Ellipsoid {
  semiMajorAxis: number;
  flattening: number;
}

/** Returns the parameters of a PROJ string that define its ellipsoid, shift and prime meridian. */
export function getDatumParameters(projString: string): string {
  return (projString.match(DATUM_PARAMETER) ?? []).join(' ');
}

/** Returns the longitude and latitude system on the datum of `crs`, which must not be NonEarth. */
export function getGeographicBase(crs: Crs): Crs {
  // Web Mercator applies spherical formulas to WGS 84 coordinates.
  if (crs.proj4 === null || crs.proj4.includes('+nadgrids=@null')) {
    return WGS84;
  }
  const projString = `+proj=longlat ${getDatumParameters(crs.proj4)}`;
  return {
    id: projString,
    name: crs.datum?.name ?? crs.name,
    epsg: null,
    kind: 'geographic',
    proj4: projString,
    metersPerUnit: METERS_PER_DEGREE,
    datum: crs.datum,
  };
}

export function getEllipsoid(crs: Crs): Ellipsoid {
  const {a, b} = new proj4.Proj(getGeographicBase(crs).proj4 ?? '');
  return {semiMajorAxis: a, flattening: (a - b) / a};
}

/**
 * Returns the shift to WGS 84 as MapInfo and GOST 32453 write it: three translations, three
 * rotations in the coordinate-frame convention and the scale. Null when no shift is applied.
 */
export function getDatumShift(crs: Crs): number[] | null {
  const values =
    /\+towgs84=(\S+)/
      .exec(crs.proj4 ?? '')?.[1]
      .split(',')
      .map(Number) ?? [];
  return values.some(value => value !== 0)
    ? values.map((value, index) => (index >= 3 && index <= 5 ? 0 - value : value))
    : null;
}
