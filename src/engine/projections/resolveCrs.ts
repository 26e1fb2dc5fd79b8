import proj4 from 'proj4';

import {AppError, getErrorMessage} from '../../model/errors/AppError';
import {WEB_MERCATOR, WGS84, type Crs, type CrsDeclaration} from '../../model/projections/crs';
import {isArcInfoPrj, parseArcInfoPrj} from './arcInfoPrj';
import {getCatalog, type AssetReader} from './catalog';
import type {ParsedCrs} from './definition';
import {createCatalogCrs, identifyCrs} from './identifyCrs';
import {parseCoordSys} from './mapInfo/parseCoordSys';
import {readCoordSys} from './mapInfo/readCoordSys';
import {parseProjString} from './projString';
import {parseWkt} from './wkt/parseWkt';

/** Codes that Web Mercator had before it got its present one. */
const WEB_MERCATOR_CODES = [3857, 3785, 900913, 102100, 102113];

/** `EPSG:4326`, `+init=epsg:4326`, and OGC's URN and URL forms, which may hold a version. */
const EPSG_REFERENCE = /^(?:[\w:/.+=-]*[:/=])?epsg(?:\.xml#|[:/]+(?:[\d.]+[:/])?)(\d+)$/i;
const CRS84_REFERENCE = /^(?:[\w:/.-]*[:/])?CRS:?84$/i;

/** Returns the system that a file or service declares, or null when it is unknown. */
export function resolveCrs(declaration: CrsDeclaration, assets: AssetReader): Crs | null {
  switch (declaration.type) {
    case 'epsg':
      return resolveCode(declaration.code, assets);
    case 'derived':
      return ignoreParseError(() => resolveDerived(declaration, assets));
    case 'mapInfo':
      return ignoreParseError(() => resolveText(declaration.coordSys, assets));
    case 'text':
      return ignoreParseError(() => resolveText(declaration.text, assets));
  }
}

/** Parses any supported syntax. Throws an `AppError` with the line and the token. */
export function parseDefinition(text: string): ParsedCrs {
  if (/^\s*\+/.test(text)) {
    return parseProjString(text);
  }
  if (/^\s*(\d|(coordsys|earth|nonearth)\b)/i.test(text)) {
    return readCoordSys(parseCoordSys(text));
  }
  return isArcInfoPrj(text) ? parseArcInfoPrj(text) : parseWkt(text);
}

function resolveCode(code: number, assets: AssetReader): Crs | null {
  if (code === WGS84.epsg) {
    return WGS84;
  }
  if (WEB_MERCATOR_CODES.includes(code)) {
    return WEB_MERCATOR;
  }
  const catalog = getCatalog(assets);
  const entry = catalog.findByCode(code);
  return entry ? createCatalogCrs(entry, catalog) : null;
}

function resolveText(text: string, assets: AssetReader): Crs | null {
  const trimmed = text.replaceAll('\0', '').trim();
  if (CRS84_REFERENCE.test(trimmed)) {
    return {...WGS84, isNorthingFirst: false};
  }
  const reference = EPSG_REFERENCE.exec(trimmed);
  return reference
    ? resolveCode(Number(reference[1]), assets)
    : identifyCrs(parseDefinition(trimmed), getCatalog(assets));
}

function resolveDerived(
  {baseEpsg, projection, metersPerUnit}: Extract<CrsDeclaration, {type: 'derived'}>,
  assets: AssetReader,
): Crs | null {
  const catalog = getCatalog(assets);
  const base = catalog.findByCode(baseEpsg);
  if (!base) {
    return null;
  }
  const {ellipsoid, primeMeridian} = base.definition;
  const plane = projection === null ? base.definition : parseProjString(projection).definition;
  const isGeographic = plane.method === 'longlat';
  const definition = {
    ...plane,
    ellipsoid,
    primeMeridian,
    shift: null,
    metersPerUnit: isGeographic ? 1 : metersPerUnit ?? plane.metersPerUnit,
  };
  return identifyCrs({definition, epsg: baseEpsg, datumCode: base.datumCode}, catalog);
}

/** proj4 throws for some parameters, such as the ellipsoid of a damaged file. */
function assertComputable({proj4: projString}: Crs): void {
  try {
    if (projString !== null) {
      proj4(projString);
    }
  } catch (error) {
    const message = `The projection cannot be computed: ${getErrorMessage(error)}`;
    throw new AppError('projectionNotComputable', message);
  }
}

/** A declaration that cannot be read is an unknown system, for which the user picks one. */
function ignoreParseError(resolve: () => Crs | null): Crs | null {
  try {
    const crs = resolve();
    if (crs) {
      assertComputable(crs);
    }
    return crs;
  } catch (error) {
    if (error instanceof AppError && error.code.startsWith('projection')) {
      return null;
    }
    throw error;
  }
}
