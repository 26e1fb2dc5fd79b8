import type {Bounds} from '../../../model/geometry';
import type {AffineCoefficients} from '../../../model/projections/crs';
import {checkParameter, createTokenError, isNumberText, parseNumber} from '../tokens';
import {splitTokens, TokenCursor} from '../tokens';
import {DATUM_VALUE_COUNT, DATUMS, padDatumValues, SEVEN_PARAMETER_DATUM_ID} from './coordSys';
import {THREE_PARAMETER_DATUM_ID, type CoordSys, type MapInfoDatum} from './coordSys';
import {
  DEGREE_UNIT,
  ELLIPSOIDS,
  GEOGRAPHIC_TYPE,
  NON_EARTH_TYPE,
  PROJECTIONS,
  UNITS,
} from './tables';
import type {MapInfoUnit} from './tables';

const COORD_SYS_TOKEN = /"[^"]*"|[^\s,()]+/g;

/** `MAPINFOW.PRJ` adds these to the projection type to announce the numbers that follow. */
const AFFINE_TYPE_OFFSET = 1000;
const BOUNDS_TYPE_OFFSET = 2000;

/** Parses a `CoordSys` clause, or the comma-separated numbers of a `MAPINFOW.PRJ` line. */
export function parseCoordSys(text: string): CoordSys {
  const cursor = new TokenCursor(splitTokens(text, COORD_SYS_TOKEN));
  const coordSys = isNumberText(cursor.peek()?.text ?? '')
    ? parseNumberList(cursor)
    : parseClause(cursor);
  cursor.expectEnd();
  return coordSys;
}

function parseNumberList(cursor: TokenCursor): CoordSys {
  const type = Number(cursor.peek()?.text);
  const coordSys = parseProjection(cursor, false);
  const hasAffine = type % BOUNDS_TYPE_OFFSET >= AFFINE_TYPE_OFFSET;
  return {
    ...coordSys,
    affine: hasAffine ? parseAffine(cursor) : null,
    bounds: type >= BOUNDS_TYPE_OFFSET ? parseBounds(cursor) : null,
  };
}

function parseClause(cursor: TokenCursor): CoordSys {
  cursor.accept('coordsys');
  let coordSys = createBareCoordSys(NON_EARTH_TYPE, DEGREE_UNIT);
  if (!cursor.accept('nonearth')) {
    cursor.expect('earth');
    coordSys = cursor.accept('projection')
      ? parseProjection(cursor, true)
      : createBareCoordSys(GEOGRAPHIC_TYPE, DEGREE_UNIT);
  }
  if (cursor.accept('affine')) {
    cursor.expect('units');
    coordSys.affine = parseAffine(cursor);
  }
  if (cursor.accept('units')) {
    coordSys.unit = parseUnit(cursor);
  }
  if (cursor.accept('bounds')) {
    coordSys.bounds = parseBounds(cursor);
  }
  return coordSys;
}

function createBareCoordSys(projectionType: number, unit: MapInfoUnit): CoordSys {
  return {projectionType, datum: DATUMS[0], unit, parameters: [], affine: null, bounds: null};
}

function parseProjection(cursor: TokenCursor, isClause: boolean): CoordSys {
  const typeToken = cursor.next();
  const projectionType = parseNumber(typeToken) % AFFINE_TYPE_OFFSET;
  if (projectionType === NON_EARTH_TYPE) {
    return createBareCoordSys(NON_EARTH_TYPE, parseUnit(cursor));
  }
  const projection = PROJECTIONS.find(({type}) => type === projectionType);
  if (!projection) {
    throw createTokenError('projectionUnsupported', typeToken);
  }
  const datum = parseDatum(cursor);
  const hasUnit = projectionType !== GEOGRAPHIC_TYPE || (isClause && isValueNext(cursor));
  const unit = hasUnit ? parseUnit(cursor) : DEGREE_UNIT;
  const parameters = projection.parameters.map(name => {
    const token = cursor.next();
    return checkParameter(name ?? '', parseNumber(token), token);
  });
  // A clause made from a `.map` header may list all six parameter slots.
  while (isClause && cursor.peek()?.text === '0') {
    cursor.next();
  }
  return {projectionType, datum, unit, parameters, affine: null, bounds: null};
}

function isValueNext(cursor: TokenCursor): boolean {
  return /^["\d]/.test(cursor.peek()?.text ?? '');
}

function parseDatum(cursor: TokenCursor): MapInfoDatum {
  const idToken = cursor.next();
  const id = parseNumber(idToken);
  if (id !== THREE_PARAMETER_DATUM_ID && id !== SEVEN_PARAMETER_DATUM_ID) {
    const datum = DATUMS.find(candidate => candidate.id === id);
    if (!datum) {
      throw createTokenError('projectionUnknownDatum', idToken);
    }
    return datum;
  }
  const ellipsoidToken = cursor.next();
  const ellipsoidId = parseNumber(ellipsoidToken);
  if (!ELLIPSOIDS[ellipsoidId]) {
    throw createTokenError('projectionUnknownDatum', ellipsoidToken);
  }
  const values = parseNumbers(cursor, id === THREE_PARAMETER_DATUM_ID ? 3 : DATUM_VALUE_COUNT);
  return {id, ellipsoidId, values: padDatumValues(values), geographicEpsg: null};
}

function parseUnit(cursor: TokenCursor): MapInfoUnit {
  const token = cursor.next();
  const text = token.text.replaceAll('"', '').toLowerCase();
  const unit = UNITS.find(({id, name}) => name === text || String(id) === text);
  if (!unit) {
    throw createTokenError('projectionInvalidValue', token);
  }
  return unit;
}

function parseAffine(cursor: TokenCursor): CoordSys['affine'] {
  return {unit: parseUnit(cursor), coefficients: parseNumbers(cursor, 6) as AffineCoefficients};
}

function parseBounds(cursor: TokenCursor): Bounds {
  return parseNumbers(cursor, 4) as Bounds;
}

function parseNumbers(cursor: TokenCursor, count: number): number[] {
  return Array.from({length: count}, () => cursor.nextNumber());
}
