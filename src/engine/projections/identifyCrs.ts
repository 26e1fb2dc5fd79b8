import {METERS_PER_DEGREE, WEB_MERCATOR, WGS84} from '../../model/projections/crs';
import type {Crs} from '../../model/projections/crs';
import type {Catalog, CatalogEntry} from './catalog';
import {
  isSameDatumDefinition,
  isSameProjection,
  isSameShift,
  isSameUnit,
} from './compareDefinitions';
import {formatNumber, GEOGRAPHIC, NON_EARTH, WEB_MERCATOR_FLAG, WGS84_DATUM} from './definition';
import type {CrsDefinition, ParsedCrs} from './definition';
import {PROJ_UNITS} from './projConstants';
import {formatProjString} from './projString';

const WGS84_CODE = 4326;
/** A file may round its ellipsoid, but beyond this the datum's name is not to be trusted. */
const MAX_AXIS_DIFFERENCE_METERS = 1;
const MAX_MERIDIAN_DIFFERENCE_DEGREES = 1e-5;
const PLACEHOLDER_NAME = /^(|unnamed|unknown|custom|user.?defined)$/i;

export function createCatalogCrs(entry: CatalogEntry, catalog: Catalog): Crs {
  const builtIn = [WGS84, WEB_MERCATOR].find(crs => crs.epsg === entry.epsg);
  if (builtIn) {
    return builtIn;
  }
  const crs = createCustomCrs(entry.definition, entry.name, catalog.findByCode(entry.datumCode));
  return {
    ...crs,
    id: entry.epsg === null ? crs.id : `EPSG:${entry.epsg}`,
    nameRu: entry.nameRu,
    epsg: entry.epsg,
    isNorthingFirst: entry.isNorthingFirst,
    areaOfUse: entry.areaOfUse,
  };
}

/**
 * Turns a parsed text into a system. A named datum without a shift gets the published one, and a
 * definition that is in the projections file gets its code and name.
 */
export function identifyCrs(parsed: ParsedCrs, catalog: Catalog): Crs {
  const crs =
    parsed.definition.method === NON_EARTH
      ? createNonEarthCrs(parsed.definition.metersPerUnit)
      : identifyEarthCrs(parsed, catalog);
  return parsed.coordSys ? {...crs, coordSys: parsed.coordSys} : crs;
}

function identifyEarthCrs(parsed: ParsedCrs, catalog: Catalog): Crs {
  const {definition} = parsed;
  const datum = findDatum(parsed, catalog);
  const match = datum && findEntry(parsed, datum, catalog);
  if (match && (!definition.shift || isSameShift(definition.shift, match.definition.shift))) {
    return createCatalogCrs(match, catalog);
  }
  const shift = definition.shift ?? datum?.definition.shift ?? null;
  const name = PLACEHOLDER_NAME.test(parsed.name ?? '') ? undefined : parsed.name;
  const crs = createCustomCrs(
    {...definition, shift},
    name ?? describeDefinition(definition, datum),
    datum,
  );
  // The file's own shift makes it a system of its own that keeps the name and code.
  return match ? {...createCatalogCrs(match, catalog), id: crs.id, proj4: crs.proj4} : crs;
}

function findDatum(
  {definition, datumCode, datumNames = []}: ParsedCrs,
  catalog: Catalog,
): CatalogEntry | undefined {
  if (definition.flags.includes(WEB_MERCATOR_FLAG)) {
    return catalog.findByCode(WGS84_CODE);
  }
  const isPlausible = (entry: CatalogEntry | undefined) =>
    entry?.definition.method === GEOGRAPHIC && hasSimilarEllipsoid(entry.definition, definition);
  const byCode = datumCode === undefined ? undefined : catalog.findByCode(datumCode);
  if (isPlausible(byCode)) {
    return byCode;
  }
  const byName = datumNames.map(name => catalog.findDatumByName(name)).find(isPlausible);
  if (byName) {
    return byName;
  }
  if (isSameDatumDefinition(definition, WGS84_DATUM)) {
    return catalog.findByCode(WGS84_CODE);
  }
  if (!definition.shift) {
    return undefined;
  }
  // Many datums share an ellipsoid and a zero shift.
  const matches = catalog
    .listGeographic()
    .filter(entry => isSameDatumDefinition(entry.definition, definition));
  return matches.length === 1 ? matches[0] : undefined;
}

function hasSimilarEllipsoid(first: CrsDefinition, second: CrsDefinition): boolean {
  return (
    Math.abs(first.ellipsoid.semiMajorAxis - second.ellipsoid.semiMajorAxis) <=
      MAX_AXIS_DIFFERENCE_METERS &&
    Math.abs(first.primeMeridian - second.primeMeridian) <= MAX_MERIDIAN_DIFFERENCE_DEGREES
  );
}

function findEntry(
  {definition, epsg}: ParsedCrs,
  datum: CatalogEntry,
  catalog: Catalog,
): CatalogEntry | undefined {
  const isMatch = (entry: CatalogEntry) =>
    entry.datumCode === datum.datumCode && isSameProjection(entry.definition, definition);
  const declared = epsg === undefined ? undefined : catalog.findByCode(epsg);
  return (
    [...(declared ? [declared] : []), datum].find(isMatch) ??
    catalog.listByDatum(datum.datumCode, definition.method).find(isMatch)
  );
}

function createCustomCrs(
  definition: CrsDefinition,
  name: string,
  datum: CatalogEntry | undefined,
): Crs {
  const {method, metersPerUnit, affine} = definition;
  const proj4 = formatProjString(definition);
  const affineScale = affine
    ? Math.sqrt(Math.abs(affine[0] * affine[4] - affine[1] * affine[3]))
    : 1;
  return {
    id: [proj4, datum && `datum ${datum.datumCode}`, affine && `affine ${affine}`]
      .filter(Boolean)
      .join('; '),
    name,
    epsg: null,
    kind: method === GEOGRAPHIC ? 'geographic' : 'projected',
    proj4,
    metersPerUnit: (method === GEOGRAPHIC ? METERS_PER_DEGREE : metersPerUnit) / affineScale,
    datum: datum && {code: datum.datumCode, name: datum.name},
    affine,
  };
}

function createNonEarthCrs(metersPerUnit: number): Crs {
  const [unit = `${formatNumber(metersPerUnit)} m`] =
    [...PROJ_UNITS].find(([, meters]) => isSameUnit(meters, metersPerUnit)) ?? [];
  return {
    id: `NonEarth:${unit}`,
    name: `NonEarth (${unit})`,
    nameRu: `План-схема (${unit === 'm' ? 'м' : unit})`,
    epsg: null,
    kind: 'nonEarth',
    proj4: null,
    metersPerUnit,
  };
}

/** Names a system that has no name, such as `Pulkovo 1942 / TM 38.483°E`. */
function describeDefinition(
  {method, parameters}: CrsDefinition,
  datum: CatalogEntry | undefined,
): string {
  if (method === GEOGRAPHIC) {
    return datum?.name ?? 'Longitude / Latitude';
  }
  const meridian = parameters.lon_0 ?? parameters.lonc ?? 0;
  const methodLabel = method === 'tmerc' ? 'TM' : method.toUpperCase();
  const label = `${methodLabel} ${Number(Math.abs(meridian).toFixed(3))}°${
    meridian < 0 ? 'W' : 'E'
  }`;
  return datum ? `${datum.name} / ${label}` : label;
}
