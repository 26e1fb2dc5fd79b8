import {RADIANS_PER_DEGREE} from '../../../model/units';
import {
  completeParameters,
  createNonEarthDefinition,
  createWebMercatorDefinition,
  GEOGRAPHIC,
  padShift,
  WEB_MERCATOR_FLAG,
} from '../definition';
import type {CrsDefinition, DatumDefinition, ParsedCrs, ProjectionParameters} from '../definition';
import {PROJ_PRIME_MERIDIANS} from '../projConstants';
import {checkParameter, createTokenError, normalizeName} from '../tokens';
import {parseNumber, parsePositiveNumber} from '../tokens';
import {findMethod, findParameter, IMPLIED_PARAMETER_NAMES} from './wktNames';
import {findChild, getChild, getValue, parseWktTree, type WktNode} from './wktTree';

const PROJECTED = ['PROJCS', 'PROJCRS', 'PROJECTEDCRS'];
const GEODETIC = ['GEOGCS', 'GEOGCRS', 'GEODCRS', 'GEOGRAPHICCRS', 'GEODETICCRS'];
const LOCAL = ['LOCAL_CS', 'ENGCRS', 'ENGINEERINGCRS'];
const UNITS = ['UNIT', 'LENGTHUNIT', 'ANGLEUNIT', 'SCALEUNIT'];

type Projection = Pick<CrsDefinition, 'method' | 'parameters' | 'flags'>;

/** Parses ESRI WKT, OGC WKT 1 and WKT 2. Of a compound system it keeps the horizontal part. */
export function parseWkt(text: string): ParsedCrs {
  const root = findHorizontalCrs(parseWktTree(text));
  const name = getValue(root, 0).text;
  if (LOCAL.includes(root.keyword)) {
    return {name, definition: createNonEarthDefinition(readUnitFactor(root) ?? 1)};
  }
  const isProjected = PROJECTED.includes(root.keyword);
  const base = isProjected ? getChild(root, ...GEODETIC, 'BASEGEOGCRS', 'BASEGEODCRS') : root;
  const datumNode = getChild(base, 'DATUM', 'ENSEMBLE', 'GEODETICDATUM', 'TRF');
  const datum = readDatum(base, datumNode);
  return {
    name,
    epsg: readEpsgCode(root),
    datumCode: readEpsgCode(base),
    datumNames: [getValue(datumNode, 0).text, getValue(base, 0).text],
    definition: isProjected
      ? readProjectedDefinition(root, base, datum)
      : {...datum, method: GEOGRAPHIC, parameters: {}, flags: [], metersPerUnit: 1},
  };
}

function findHorizontalCrs(node: WktNode): WktNode {
  const keywords = [...PROJECTED, ...GEODETIC, ...LOCAL];
  if (keywords.includes(node.keyword)) {
    return node;
  }
  if (!['COMPD_CS', 'COMPOUNDCRS', 'BOUNDCRS', 'SOURCECRS'].includes(node.keyword)) {
    throw createTokenError('projectionUnsupported', node.token);
  }
  return findHorizontalCrs(getChild(node, ...keywords, 'SOURCECRS', 'BOUNDCRS'));
}

function readEpsgCode(node: WktNode): number | undefined {
  const [authority, code] = findChild(node, 'AUTHORITY', 'ID')?.values ?? [];
  return authority?.text.toUpperCase() === 'EPSG' && code ? Number(code.text) : undefined;
}

/** Returns meters or radians per unit. WKT 2 may declare the unit on each axis. */
function readUnitFactor(node: WktNode): number | undefined {
  const unit = findChild(node, ...UNITS) ?? findChild(findChild(node, 'AXIS'), ...UNITS);
  return unit && parsePositiveNumber(getValue(unit, 1));
}

function readDegreesPerUnit(node: WktNode): number | undefined {
  const radians = readUnitFactor(node);
  return radians && Number((radians / RADIANS_PER_DEGREE).toPrecision(9));
}

function readDatum(base: WktNode, datumNode: WktNode): DatumDefinition {
  const ellipsoid = getChild(datumNode, 'SPHEROID', 'ELLIPSOID');
  const shift = findChild(datumNode, 'TOWGS84') ?? findChild(base, 'TOWGS84');
  return {
    ellipsoid: {
      semiMajorAxis: parsePositiveNumber(getValue(ellipsoid, 1)) * (readUnitFactor(ellipsoid) ?? 1),
      inverseFlattening: parseNumber(getValue(ellipsoid, 2)),
    },
    shift: shift ? padShift(shift.values.map(value => parseNumber(value))) : null,
    primeMeridian: readPrimeMeridian(findChild(base, 'PRIMEM', 'PRIMEMERIDIAN')),
  };
}

function readPrimeMeridian(node: WktNode | undefined): number {
  if (!node) {
    return 0;
  }
  const value = parseNumber(getValue(node, 1)) * (readDegreesPerUnit(node) ?? 1);
  // Writers of WKT 1 disagree on whether the Paris meridian is in degrees or in grads.
  const isParis = normalizeName(getValue(node, 0).text) === 'paris';
  return isParis ? PROJ_PRIME_MERIDIANS.get('paris') ?? value : value;
}

function readProjectedDefinition(
  root: WktNode,
  base: WktNode,
  datum: DatumDefinition,
): CrsDefinition {
  const conversion = findChild(root, 'CONVERSION') ?? root;
  const methodToken = getValue(getChild(conversion, 'PROJECTION', 'METHOD'), 0);
  const methodName = normalizeName(methodToken.text);
  const method = findMethod(methodName);
  if (!method) {
    throw createTokenError('projectionUnsupported', methodToken);
  }
  const metersPerUnit = readUnitFactor(root) ?? 1;
  const parameters = readParameters(conversion, metersPerUnit, readDegreesPerUnit(base) ?? 1);
  if (method === 'merc' && isWebMercator(root, methodName)) {
    return {...createWebMercatorDefinition(parameters), metersPerUnit};
  }
  const projection = adaptVariant(method, methodName, parameters);
  // ESRI marks the south-oriented Krovak grid by a zero rotation, OGC by its axes.
  const firstAxis = findChild(root, 'AXIS')?.values[1]?.text.toLowerCase();
  if (method === 'krovak' && (firstAxis === 'south' || parameters.gamma === 0)) {
    projection.flags = ['axis=swu'];
  }
  return {
    ...datum,
    ...projection,
    parameters: completeParameters(projection.method, projection.parameters),
    metersPerUnit,
  };
}

function isWebMercator(root: WktNode, methodName: string): boolean {
  const extension = findChild(root, 'EXTENSION')?.values[1]?.text ?? '';
  const names = `${methodName} ${normalizeName(getValue(root, 0).text)}`;
  return (
    extension.includes(WEB_MERCATOR_FLAG) ||
    /auxiliarysphere|pseudomercator|webmercator/.test(names)
  );
}

function readParameters(
  conversion: WktNode,
  metersPerUnit: number,
  degreesPerUnit: number,
): ProjectionParameters {
  const parameters: ProjectionParameters = {};
  for (const node of conversion.children.filter(child => child.keyword === 'PARAMETER')) {
    const nameToken = getValue(node, 0);
    const name = findParameter(normalizeName(nameToken.text));
    if (!name) {
      if (IMPLIED_PARAMETER_NAMES.includes(normalizeName(nameToken.text))) {
        continue;
      }
      throw createTokenError('projectionUnsupported', nameToken);
    }
    const valueToken = getValue(node, 1);
    let factor = 1;
    if (name === 'x_0' || name === 'y_0' || name === 'h_0') {
      factor = readUnitFactor(node) ?? metersPerUnit;
    } else if (name !== 'k') {
      factor = readDegreesPerUnit(node) ?? degreesPerUnit;
    }
    parameters[name] = checkParameter(name, parseNumber(valueToken) * factor, valueToken);
  }
  return parameters;
}

/** Expresses the variant that `methodName` stands for in PROJ's parameters and flags. */
function adaptVariant(
  method: string,
  methodName: string,
  parameters: ProjectionParameters,
): Projection {
  switch (method) {
    case 'merc':
    case 'eqc':
    case 'cea': {
      const latitude = parameters.lat_1 ?? (methodName === 'behrmann' ? 30 : 0);
      return {method, parameters: {...parameters, lat_ts: latitude}, flags: []};
    }
    case 'stere': {
      const latitude = parameters.lat_1 ?? parameters.lat_0 ?? 90;
      if (methodName === 'stereographic') {
        return {method, parameters, flags: []};
      }
      const trueScale = Math.abs(latitude) === 90 ? 0 : latitude;
      const pole = latitude < 0 ? -90 : 90;
      return {method, parameters: {...parameters, lat_0: pole, lat_ts: trueScale}, flags: []};
    }
    case 'omerc': {
      const isNaturalOrigin = /^hotineobliquemercator$|varianta|naturalorigin/.test(methodName);
      const isSwiss =
        !isNaturalOrigin && parameters.alpha === 90 && (parameters.gamma ?? 90) === 90;
      return {
        method: isSwiss ? 'somerc' : method,
        parameters,
        flags: isNaturalOrigin ? ['no_uoff'] : [],
      };
    }
    case 'mill':
    case 'vandg':
      return {method, parameters, flags: ['R_A']};
    default:
      return {
        method,
        parameters,
        flags: methodName.endsWith('southorientated') ? ['axis=wsu'] : [],
      };
  }
}
