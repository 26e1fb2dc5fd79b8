import type {AffineCoefficients} from '../../model/projections/crs';

/** PROJ's names. Angles are in degrees and lengths in meters. */
export type ParameterName =
  | 'lat_0'
  | 'lon_0'
  | 'lonc'
  | 'lat_1'
  | 'lat_2'
  | 'lat_ts'
  | 'alpha'
  | 'gamma'
  | 'k'
  | 'x_0'
  | 'y_0'
  | 'h_0';

export type ProjectionParameters = Partial<Record<ParameterName, number>>;

export interface EllipsoidDefinition {
  semiMajorAxis: number;
  /** Zero for a sphere. */
  inverseFlattening: number;
}

/** To WGS 84, in PROJ's position-vector convention: meters, arc seconds and parts per million. */
export type DatumShift = number[];

export interface DatumDefinition {
  ellipsoid: EllipsoidDefinition;
  /** Seven parameters, or null when no shift is known. */
  shift: DatumShift | null;
  /** Degrees east of Greenwich. */
  primeMeridian: number;
}

/** The form that every syntax is read into and written from. */
export interface CrsDefinition extends DatumDefinition {
  /** A key of `PROJECTION_METHODS`, or `nonEarth`. */
  method: string;
  parameters: ProjectionParameters;
  /** PROJ switches without the plus sign, such as `no_uoff` and `axis=wsu`. */
  flags: string[];
  metersPerUnit: number;
  affine?: AffineCoefficients;
}

/** What a text says: its definition, and the names and codes that help to identify it. */
export interface ParsedCrs {
  definition: CrsDefinition;
  name?: string;
  epsg?: number;
  /** EPSG code of the geographic system. */
  datumCode?: number;
  datumNames?: string[];
  /** The MapInfo clause without `Bounds`, for a text in MapInfo syntax. */
  coordSys?: string;
}

export const NON_EARTH = 'nonEarth';
export const GEOGRAPHIC = 'longlat';
/** Marks spherical formulas that are applied to WGS 84 coordinates. */
export const WEB_MERCATOR_FLAG = 'nadgrids=@null';

export const ZERO_SHIFT: DatumShift = [0, 0, 0, 0, 0, 0, 0];

export const WGS84_DATUM: DatumDefinition = {
  ellipsoid: {semiMajorAxis: 6378137, inverseFlattening: 298.257223563},
  shift: ZERO_SHIFT,
  primeMeridian: 0,
};

const ORIGIN: ParameterName[] = ['lat_0', 'lon_0', 'x_0', 'y_0'];
const SCALED_ORIGIN: ParameterName[] = ['lat_0', 'lon_0', 'k', 'x_0', 'y_0'];
const CONIC: ParameterName[] = ['lat_0', 'lon_0', 'lat_1', 'lat_2', 'x_0', 'y_0'];
const MERIDIAN: ParameterName[] = ['lon_0', 'x_0', 'y_0'];

/** The supported PROJ methods with their parameters. */
export const PROJECTION_METHODS = new Map<string, ParameterName[]>([
  [GEOGRAPHIC, []],
  ['aea', CONIC],
  ['aeqd', ORIGIN],
  ['bonne', ['lat_1', ...MERIDIAN]],
  ['cass', ORIGIN],
  ['cea', ['lat_ts', ...MERIDIAN]],
  ['col_urban', [...ORIGIN, 'h_0']],
  ['eck6', MERIDIAN],
  ['eqc', ['lat_ts', ...ORIGIN]],
  ['eqdc', CONIC],
  ['eqearth', MERIDIAN],
  ['gnom', ORIGIN],
  ['krovak', ['lat_0', 'lon_0', 'alpha', 'k', 'x_0', 'y_0']],
  ['laea', ORIGIN],
  ['lcc', ['lat_0', 'lon_0', 'lat_1', 'lat_2', 'k', 'x_0', 'y_0']],
  ['merc', ['lat_ts', 'lon_0', 'k', 'x_0', 'y_0']],
  ['mill', MERIDIAN],
  ['moll', MERIDIAN],
  ['nzmg', ORIGIN],
  ['omerc', ['lat_0', 'lonc', 'alpha', 'gamma', 'k', 'x_0', 'y_0']],
  ['ortho', ORIGIN],
  ['poly', ORIGIN],
  ['robin', MERIDIAN],
  ['sinu', MERIDIAN],
  ['somerc', SCALED_ORIGIN],
  ['stere', ['lat_ts', ...SCALED_ORIGIN]],
  ['sterea', SCALED_ORIGIN],
  ['tmerc', SCALED_ORIGIN],
  ['vandg', MERIDIAN],
]);

/** Returns exactly the parameters of `method`, in its order, with defaults for absent ones. */
export function completeParameters(
  method: string,
  given: ProjectionParameters,
): ProjectionParameters {
  const defaults: ProjectionParameters = {
    k: 1,
    lat_1: given.lat_0,
    lat_2: given.lat_1 ?? given.lat_0,
    lonc: given.lon_0,
    gamma: given.alpha,
  };
  const parameters: ProjectionParameters = {};
  for (const name of PROJECTION_METHODS.get(method) ?? []) {
    const value = given[name] ?? defaults[name] ?? 0;
    // A latitude of true scale overrides `k`, so it must stay absent where it is not in use.
    if (name !== 'lat_ts' || value !== 0) {
      parameters[name] = value;
    }
  }
  return parameters;
}

export function createUtmParameters(zone: number, isSouth: boolean): ProjectionParameters {
  return {lat_0: 0, lon_0: zone * 6 - 183, k: 0.9996, x_0: 500_000, y_0: isSouth ? 10_000_000 : 0};
}

export function createNonEarthDefinition(metersPerUnit: number): CrsDefinition {
  return {...WGS84_DATUM, method: NON_EARTH, parameters: {}, flags: [], metersPerUnit};
}

export function createWebMercatorDefinition(parameters: ProjectionParameters): CrsDefinition {
  return {
    method: 'merc',
    parameters: completeParameters('merc', parameters),
    flags: [WEB_MERCATOR_FLAG],
    ellipsoid: {semiMajorAxis: WGS84_DATUM.ellipsoid.semiMajorAxis, inverseFlattening: 0},
    shift: null,
    primeMeridian: 0,
    metersPerUnit: 1,
  };
}

/** Converts between the position-vector and coordinate-frame conventions, in either direction. */
export function negateRotations(shift: DatumShift): DatumShift {
  return shift.map((value, index) => (index >= 3 && index <= 5 ? 0 - value : value));
}

export function padShift(values: number[]): DatumShift {
  return ZERO_SHIFT.map((_, index) => values[index] ?? 0);
}

/** Formats a parameter without the noise of unit conversions. */
export function formatNumber(value: number): string {
  return String(Number(value.toPrecision(15)));
}
