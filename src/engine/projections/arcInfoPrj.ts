/** The projection file of ArcInfo Workstation: `Keyword value` lines, then `Parameters`. */

import {completeParameters, createUtmParameters, GEOGRAPHIC, WGS84_DATUM} from './definition';
import type {ParameterName, ParsedCrs, ProjectionParameters} from './definition';
import {PROJ_ELLIPSOIDS} from './projConstants';
import {
  createTokenError,
  isNumberText,
  parseNumber,
  parsePositiveNumber,
  type Token,
} from './tokens';

const CONIC: ParameterName[] = ['lat_1', 'lat_2', 'lon_0', 'lat_0', 'x_0', 'y_0'];

/** Null stands for a parameter that does not affect coordinates. */
const PROJECTIONS = new Map<string, {method: string; names: (ParameterName | null)[]}>([
  ['GEOGRAPHIC', {method: GEOGRAPHIC, names: []}],
  ['UTM', {method: 'tmerc', names: []}],
  ['ALBERS', {method: 'aea', names: CONIC}],
  ['LAMBERT', {method: 'lcc', names: CONIC}],
  ['LAMBERT_AZIMUTHAL', {method: 'laea', names: [null, 'lon_0', 'lat_0', 'x_0', 'y_0']}],
  ['TRANSVERSE', {method: 'tmerc', names: ['k', 'lon_0', 'lat_0', 'x_0', 'y_0']}],
  ['MERCATOR', {method: 'merc', names: ['lon_0', 'lat_ts', 'x_0', 'y_0']}],
  ['POLYCONIC', {method: 'poly', names: ['lon_0', 'lat_0', 'x_0', 'y_0']}],
  ['POLAR', {method: 'stere', names: ['lon_0', 'lat_ts', 'x_0', 'y_0']}],
]);

/** PROJ ellipsoid and EPSG code of the geographic system. */
const DATUMS = new Map<string, [string, number]>([
  ['WGS84', ['wgs84', 4326]],
  ['WGS72', ['wgs72', 4322]],
  ['NAD27', ['clrk66', 4267]],
  ['NAD83', ['grs80', 4269]],
  ['GDA94', ['grs80', 4283]],
  ['EUR', ['intl', 4230]],
  ['ED50', ['intl', 4230]],
  ['PUK', ['krass', 4284]],
]);

const SPHEROIDS = new Map([
  ['WGS84', 'wgs84'],
  ['WGS72', 'wgs72'],
  ['GRS80', 'grs80'],
  ['GRS1980', 'grs80'],
  ['CLARKE1866', 'clrk66'],
  ['CLARKE1880', 'clrk80'],
  ['INT1909', 'intl'],
  ['INTERNATIONAL1909', 'intl'],
  ['KRASOVSKY', 'krass'],
  ['KRASSOVSKY', 'krass'],
  ['BESSEL', 'bessel'],
  ['AIRY', 'airy'],
  ['SPHERE', 'sphere'],
]);

const METERS_BY_UNIT = new Map([
  ['METERS', 1],
  ['DD', 1],
  ['FEET', 1200 / 3937],
]);

export function isArcInfoPrj(text: string): boolean {
  return /^\s*Projection\s+[a-z]/i.test(text);
}

export function parseArcInfoPrj(text: string): ParsedCrs {
  const {keywords, values} = readLines(text);
  const projectionToken = keywords.get('PROJECTION') ?? {text, line: 1};
  const projection = PROJECTIONS.get(projectionToken.text);
  if (!projection) {
    throw createTokenError('projectionUnsupported', projectionToken);
  }
  if (values.length < projection.names.length) {
    throw createTokenError('projectionIncomplete', projectionToken);
  }
  const parameters: ProjectionParameters =
    projectionToken.text === 'UTM' ? readUtmParameters(keywords, projectionToken) : {};
  projection.names.forEach((name, index) => {
    if (name) {
      parameters[name] = values[index];
    }
  });
  if (projectionToken.text === 'POLAR') {
    parameters.lat_0 = (parameters.lat_ts ?? 0) < 0 ? -90 : 90;
  }
  const metersPerUnit = readMetersPerUnit(keywords.get('UNITS'));
  const readShift = (keyword: string) => Number(keywords.get(keyword)?.text ?? 0) * metersPerUnit;
  parameters.x_0 = (parameters.x_0 ?? 0) + readShift('XSHIFT');
  parameters.y_0 = (parameters.y_0 ?? 0) + readShift('YSHIFT');

  const datumName = keywords.get('DATUM')?.text ?? '';
  const [datumEllipsoid, datumCode] = DATUMS.get(datumName) ?? [];
  const ellipsoidName = datumEllipsoid ?? SPHEROIDS.get(keywords.get('SPHEROID')?.text ?? '');
  const [semiMajorAxis, inverseFlattening] = PROJ_ELLIPSOIDS.get(ellipsoidName ?? '') ?? [];
  if (semiMajorAxis === undefined || inverseFlattening === undefined) {
    throw createTokenError('projectionUnknownDatum', keywords.get('DATUM') ?? projectionToken);
  }
  return {
    datumCode,
    definition: {
      ...WGS84_DATUM,
      method: projection.method,
      parameters: completeParameters(projection.method, parameters),
      flags: [],
      ellipsoid: {semiMajorAxis, inverseFlattening},
      shift: null,
      metersPerUnit,
    },
  };
}

/** A parameter line holds one number, or degrees, minutes and seconds. */
function readLines(text: string): {keywords: Map<string, Token>; values: number[]} {
  const keywords = new Map<string, Token>();
  const values: number[] = [];
  text.split('\n').forEach((lineText, index) => {
    const line = index + 1;
    const words = lineText
      .replace(/\/\*.*/, '')
      .trim()
      .toUpperCase()
      .split(/\s+/);
    if (isNumberText(words[0])) {
      const [degrees, minutes = 0, seconds = 0] = words.map(word =>
        parseNumber({text: word, line}),
      );
      const sign = words[0].startsWith('-') ? -1 : 1;
      values.push(sign * (Math.abs(degrees) + minutes / 60 + seconds / 3600));
    } else if (words.length > 1) {
      keywords.set(words[0], {text: words[1], line});
    }
  });
  return {keywords, values};
}

function readUtmParameters(
  keywords: Map<string, Token>,
  projectionToken: Token,
): ProjectionParameters {
  const token = keywords.get('ZONE');
  if (!token) {
    throw createTokenError('projectionIncomplete', projectionToken);
  }
  const zone = parseNumber(token);
  return createUtmParameters(Math.abs(zone), zone < 0);
}

/** A numeric unit is the number of units in a meter. */
function readMetersPerUnit(token: Token | undefined): number {
  return token ? METERS_BY_UNIT.get(token.text) ?? 1 / parsePositiveNumber(token) : 1;
}
