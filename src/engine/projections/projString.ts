import {isSameDatumDefinition, isSameUnit} from './compareDefinitions';
import {
  completeParameters,
  createUtmParameters,
  formatNumber,
  GEOGRAPHIC,
  padShift,
  PROJECTION_METHODS,
  WEB_MERCATOR_FLAG,
  WGS84_DATUM,
  ZERO_SHIFT,
} from './definition';
import type {CrsDefinition, DatumShift, EllipsoidDefinition} from './definition';
import type {ParameterName, ParsedCrs, ProjectionParameters} from './definition';
import {PROJ_DATUMS, PROJ_ELLIPSOIDS, PROJ_PRIME_MERIDIANS, PROJ_UNITS} from './projConstants';
import {checkParameter, createTokenError, isNumberText, parseNumber} from './tokens';
import {parsePositiveNumber, splitTokens, type Token} from './tokens';

interface Argument {
  token: Token;
  value: string;
}

/** By name, without the plus sign. */
type Arguments = Map<string, Argument>;

const PARAMETER_NAMES = new Set<string>([...PROJECTION_METHODS.values()].flat());
const FLAG_NAMES = ['no_uoff', 'R_A', 'axis', 'nadgrids'];
const DATUM_NAMES = ['datum', 'ellps', 'a', 'b', 'rf', 'f', 'R', 'towgs84', 'pm'];
const IGNORED_NAMES = ['no_defs', 'type', 'wktext', 'vunits', 'geoidgrids', 'title', 'over'];
const OTHER_NAMES = ['proj', 'zone', 'south', 'units', 'to_meter'];
const KNOWN_NAMES = new Set([
  ...PARAMETER_NAMES,
  ...FLAG_NAMES,
  ...DATUM_NAMES,
  ...IGNORED_NAMES,
  ...OTHER_NAMES,
]);
const SYNONYMS = new Map([
  ['k_0', 'k'],
  ['no_off', 'no_uoff'],
  ['latlong', GEOGRAPHIC],
  ['lonlat', GEOGRAPHIC],
  ['latlon', GEOGRAPHIC],
  ['etmerc', 'tmerc'],
  ['utm', 'tmerc'],
]);
const UTM_ZONE_COUNT = 60;

/** Parses a PROJ string. Unlike PROJ it refuses unknown parameters, which are usually typos. */
export function parseProjString(text: string): ParsedCrs {
  const tokens = splitTokens(text, /\S+/g);
  const args = readArguments(tokens);
  const projection = args.get('proj');
  if (!projection) {
    throw createTokenError('projectionIncomplete', tokens.at(-1) ?? {text, line: 1});
  }
  const method = SYNONYMS.get(projection.value) ?? projection.value;
  if (!PROJECTION_METHODS.has(method)) {
    throw createTokenError('projectionUnsupported', projection.token);
  }
  const datum = lookUp(args.get('datum'), PROJ_DATUMS, 'projectionUnknownDatum');
  const parameters =
    projection.value === 'utm' ? readUtmParameters(args, projection.token) : readParameters(args);
  return {
    datumCode: datum?.code,
    definition: {
      method,
      parameters: completeParameters(method, parameters),
      flags: readFlags(args),
      ellipsoid: readEllipsoid(args, datum?.ellipsoid),
      shift: readShift(args.get('towgs84')) ?? (datum?.code === 4326 ? ZERO_SHIFT : null),
      primeMeridian: readPrimeMeridian(args.get('pm')),
      metersPerUnit: method === GEOGRAPHIC ? 1 : readMetersPerUnit(args),
    },
  };
}

function readArguments(tokens: Token[]): Arguments {
  const args: Arguments = new Map();
  for (const token of tokens) {
    const [, key = '', value = ''] = /^\+(\w+)(?:=(.*))?$/.exec(token.text) ?? [];
    const name = SYNONYMS.get(key) ?? key;
    if (!KNOWN_NAMES.has(name)) {
      throw createTokenError('projectionUnexpectedToken', token);
    }
    args.set(name, {token, value});
  }
  return args;
}

function lookUp<Value>(
  argument: Argument | undefined,
  table: Map<string, Value>,
  errorCode: 'projectionUnknownDatum' | 'projectionInvalidValue',
): Value | undefined {
  const value = argument && table.get(argument.value.toLowerCase());
  if (argument && value === undefined) {
    throw createTokenError(errorCode, argument.token);
  }
  return value;
}

function readParameters(args: Arguments): ProjectionParameters {
  const parameters: ProjectionParameters = {};
  for (const [name, {token, value}] of args) {
    if (PARAMETER_NAMES.has(name)) {
      parameters[name as ParameterName] = checkParameter(name, parseNumber(token, value), token);
    }
  }
  return parameters;
}

function readUtmParameters(args: Arguments, projectionToken: Token): ProjectionParameters {
  const argument = args.get('zone');
  if (!argument) {
    throw createTokenError('projectionIncomplete', projectionToken);
  }
  const zone = parsePositiveNumber(argument.token, argument.value);
  if (!Number.isInteger(zone) || zone > UTM_ZONE_COUNT) {
    throw createTokenError('projectionInvalidValue', argument.token);
  }
  return createUtmParameters(zone, args.has('south'));
}

function readFlags(args: Arguments): string[] {
  const grids = args.get('nadgrids');
  if (grids && grids.value !== '@null') {
    throw createTokenError('projectionUnsupported', grids.token);
  }
  const axis = args.get('axis');
  if (axis && !/^([ew][ns]|[ns][ew])u$/.test(axis.value)) {
    throw createTokenError('projectionInvalidValue', axis.token);
  }
  return FLAG_NAMES.flatMap(name => {
    const value = args.get(name)?.value;
    // Our coordinates are easting first whatever the order of the axes.
    if (value === undefined || value === 'enu' || value === 'neu') {
      return [];
    }
    return value ? `${name}=${value}` : name;
  });
}

function readEllipsoid(args: Arguments, datumEllipsoid = 'wgs84'): EllipsoidDefinition {
  const readNumber = (name: string) => {
    const argument = args.get(name);
    return argument && parsePositiveNumber(argument.token, argument.value);
  };
  const radius = readNumber('R');
  if (radius) {
    return {semiMajorAxis: radius, inverseFlattening: 0};
  }
  const named = lookUp(args.get('ellps'), PROJ_ELLIPSOIDS, 'projectionUnknownDatum');
  const [defaultAxis, defaultInverseFlattening] = named ??
    PROJ_ELLIPSOIDS.get(datumEllipsoid) ?? [0, 0];
  const semiMajorAxis = readNumber('a') ?? defaultAxis;
  const semiMinorAxis = readNumber('b');
  const flattening = semiMinorAxis
    ? (semiMajorAxis - semiMinorAxis) / semiMajorAxis
    : readNumber('f');
  if (flattening !== undefined) {
    return {semiMajorAxis, inverseFlattening: flattening === 0 ? 0 : 1 / flattening};
  }
  const isSphere = args.has('a') && !named && !args.has('datum');
  return {
    semiMajorAxis,
    inverseFlattening: readNumber('rf') ?? (isSphere ? 0 : defaultInverseFlattening),
  };
}

function readShift(argument: Argument | undefined): DatumShift | null {
  if (!argument) {
    return null;
  }
  const values = argument.value.split(',').map(text => parseNumber(argument.token, text));
  if (values.length !== 3 && values.length !== 7) {
    throw createTokenError('projectionInvalidValue', argument.token);
  }
  return padShift(values);
}

function readPrimeMeridian(argument: Argument | undefined): number {
  return argument && isNumberText(argument.value)
    ? Number(argument.value)
    : lookUp(argument, PROJ_PRIME_MERIDIANS, 'projectionInvalidValue') ?? 0;
}

function readMetersPerUnit(args: Arguments): number {
  const factor = args.get('to_meter');
  return factor
    ? parsePositiveNumber(factor.token, factor.value)
    : lookUp(args.get('units'), PROJ_UNITS, 'projectionInvalidValue') ?? 1;
}

/** Formats the canonical PROJ string of an Earth system. It has no place for `affine`. */
export function formatProjString(definition: CrsDefinition): string {
  const {method, parameters, flags, metersPerUnit} = definition;
  const args = [
    `proj=${method}`,
    ...Object.entries(parameters).map(([name, value]) => `${name}=${formatNumber(value)}`),
    ...formatDatum(definition),
    ...flags,
  ];
  if (method !== GEOGRAPHIC) {
    args.push(isSameUnit(metersPerUnit, 1) ? 'units=m' : `to_meter=${formatNumber(metersPerUnit)}`);
  }
  return args.map(argument => `+${argument}`).join(' ');
}

function formatDatum(definition: CrsDefinition): string[] {
  const {ellipsoid, shift, primeMeridian, flags} = definition;
  if (isSameDatumDefinition(definition, WGS84_DATUM)) {
    return ['datum=WGS84'];
  }
  const semiMajorAxis = formatNumber(ellipsoid.semiMajorAxis);
  const args = [
    `a=${semiMajorAxis}`,
    ellipsoid.inverseFlattening === 0
      ? `b=${semiMajorAxis}`
      : `rf=${formatNumber(ellipsoid.inverseFlattening)}`,
  ];
  if (shift && !flags.includes(WEB_MERCATOR_FLAG)) {
    const isTranslation = shift.slice(3).every(value => value === 0);
    args.push(
      `towgs84=${shift
        .slice(0, isTranslation ? 3 : 7)
        .map(formatNumber)
        .join()}`,
    );
  }
  if (primeMeridian !== 0) {
    args.push(`pm=${formatNumber(primeMeridian)}`);
  }
  return args;
}
