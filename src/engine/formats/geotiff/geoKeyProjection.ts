/** User-defined projections of GeoTIFF: http://geotiff.maptools.org/proj_list/ */
import {formatProjParameters, formatUtmProjection} from '../rasterCommon/customCrs';

/** Returns the first present value of the keys, named without the `GeoKey` suffix. */
export type GetKey = (...names: string[]) => number | undefined;

/** PROJ names by `ProjCoordTransGeoKey`. */
const PROJECTION_NAMES: Record<number, string | undefined> = {
  1: 'tmerc',
  3: 'omerc',
  7: 'merc',
  8: 'lcc',
  9: 'lcc',
  10: 'laea',
  11: 'aea',
  12: 'aeqd',
  13: 'eqdc',
  14: 'stere',
  15: 'stere',
  16: 'sterea',
  17: 'eqc',
  18: 'cass',
  19: 'gnom',
  20: 'mill',
  21: 'ortho',
  22: 'poly',
  23: 'robin',
  24: 'sinu',
  25: 'vandg',
  26: 'nzmg',
  28: 'cea',
  9815: 'omerc',
};
const METHOD = {obliqueMercatorVariantA: 3, lambertOneParallel: 9, polarStereographic: 15};
const CYLINDRICAL_PROJECTIONS = ['merc', 'eqc', 'cea'];
/** `ProjectionGeoKey` is one of these plus the zone number. */
const ZONE_CODE_BASES = {
  utmNorth: 16000,
  utmSouth: 16100,
  gaussKruger: 16200,
  gaussKrugerUnprefixed: 16300,
};
const ZONE_COUNT = 60;

function formatZoneProjection(code: number): string | null {
  const zone = code % 100;
  const base = code - zone;
  if (zone < 1 || zone > ZONE_COUNT || !Object.values(ZONE_CODE_BASES).includes(base)) {
    return null;
  }
  if (base === ZONE_CODE_BASES.utmNorth || base === ZONE_CODE_BASES.utmSouth) {
    return formatUtmProjection(zone, base === ZONE_CODE_BASES.utmSouth);
  }
  const prefix = base === ZONE_CODE_BASES.gaussKruger ? zone * 1_000_000 : 0;
  return formatProjParameters({
    proj: 'tmerc',
    lat_0: 0,
    lon_0: zone * 6 - 3,
    k: 1,
    x_0: prefix + 500_000,
    y_0: 0,
  });
}

/** Returns the PROJ parameters of the projection, or null when it is absent or unknown. */
export function formatKeyProjection(getKey: GetKey, metersPerUnit: number): string | null {
  const method = getKey('ProjCoordTrans') ?? 0;
  const name = PROJECTION_NAMES[method];
  if (!name) {
    return formatZoneProjection(getKey('Projection') ?? 0);
  }
  const latitude = getKey('ProjNatOriginLat', 'ProjFalseOriginLat', 'ProjCenterLat') ?? 0;
  const longitude =
    getKey(
      'ProjStraightVertPoleLong',
      'ProjNatOriginLong',
      'ProjFalseOriginLong',
      'ProjCenterLong',
    ) ?? 0;
  const parallel = getKey('ProjStdParallel1');
  const common = {
    proj: name,
    lat_0: latitude,
    lon_0: longitude,
    k: getKey('ProjScaleAtNatOrigin', 'ProjScaleAtCenter'),
    x_0:
      (getKey('ProjFalseOriginEasting', 'ProjFalseEasting', 'ProjCenterEasting') ?? 0) *
      metersPerUnit,
    y_0:
      (getKey('ProjFalseOriginNorthing', 'ProjFalseNorthing', 'ProjCenterNorthing') ?? 0) *
      metersPerUnit,
  };
  if (name === 'omerc') {
    const angles = {alpha: getKey('ProjAzimuthAngle'), gamma: getKey('ProjRectifiedGridAngle')};
    const text = formatProjParameters({...common, lon_0: undefined, lonc: longitude, ...angles});
    return method === METHOD.obliqueMercatorVariantA ? `${text} +no_uoff` : text;
  }
  if (method === METHOD.polarStereographic) {
    const trueScaleLatitude = Math.abs(latitude) === 90 ? undefined : latitude;
    return formatProjParameters({
      ...common,
      lat_0: latitude < 0 ? -90 : 90,
      lat_ts: trueScaleLatitude,
    });
  }
  if (CYLINDRICAL_PROJECTIONS.includes(name)) {
    return formatProjParameters({...common, lat_ts: parallel});
  }
  return formatProjParameters({
    ...common,
    lat_1: method === METHOD.lambertOneParallel ? latitude : parallel,
    lat_2: getKey('ProjStdParallel2'),
  });
}
