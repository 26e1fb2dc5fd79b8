import type {Crs} from '../../../model/projections/crs';
import {getCatalog, type AssetReader} from '../catalog';
import {isSameShift, isSameUnit} from '../compareDefinitions';
import {formatNumber, GEOGRAPHIC, NON_EARTH, WEB_MERCATOR_FLAG, WGS84_DATUM} from '../definition';
import type {CrsDefinition} from '../definition';
import {getDefinition} from '../getDefinition';
import {PROJ_PRIME_MERIDIANS} from '../projConstants';
import {getWktProjection, LENGTH_PARAMETER_NAMES, type WktDialect} from './wktMethods';

const DEGREE_UNIT = 'UNIT["Degree",0.0174532925199433]';

const UNIT_NAMES: [meters: number, ogc: string, esri: string][] = [
  [1, 'metre', 'Meter'],
  [0.3048, 'foot', 'Foot'],
  [1200 / 3937, 'US survey foot', 'Foot_US'],
];

/** Formats WKT 1 in the dialect of `.prj` files or of GeoPackage. It has no place for `affine`. */
export function formatWkt(crs: Crs, dialect: WktDialect, assets: AssetReader): string {
  const definition = getDefinition(crs);
  const name = quoteText(dialect === 'esri' ? crs.name.replace(/[^\p{L}\d]+/gu, '_') : crs.name);
  const unit = formatUnit(definition.metersPerUnit, dialect);
  if (definition.method === NON_EARTH) {
    return formatNode('LOCAL_CS', [name, unit]);
  }
  const base = formatGeographic(crs, definition, dialect, assets);
  if (definition.method === GEOGRAPHIC) {
    return base;
  }
  const projection = getWktProjection(definition, dialect);
  const parameters = projection.parameters.map(([parameterName, value]) =>
    formatNode('PARAMETER', [
      quoteText(dialect === 'esri' ? parameterName : parameterName.toLowerCase()),
      LENGTH_PARAMETER_NAMES.includes(parameterName) ? value / definition.metersPerUnit : value,
    ]),
  );
  const method = formatNode('PROJECTION', [quoteText(projection.name)]);
  const suffix = dialect === 'ogc' ? listOgcSuffix(crs, definition) : [];
  return formatNode('PROJCS', [name, base, method, ...parameters, unit, ...suffix]);
}

function listOgcSuffix(crs: Crs, {flags}: CrsDefinition): string[] {
  return [
    ...(flags.includes('axis=swu') ? ['AXIS["Southing",SOUTH]', 'AXIS["Westing",WEST]'] : []),
    ...(flags.includes('axis=wsu') ? ['AXIS["Westing",WEST]', 'AXIS["Southing",SOUTH]'] : []),
    ...(flags.includes(WEB_MERCATOR_FLAG)
      ? [`EXTENSION["PROJ4",${quoteText(crs.proj4 ?? '')}]`]
      : []),
    ...listAuthority(crs.id === `EPSG:${crs.epsg}` ? crs.epsg : null),
  ];
}

function formatGeographic(
  crs: Crs,
  definition: CrsDefinition,
  dialect: WktDialect,
  assets: AssetReader,
): string {
  const {ellipsoid, shift, primeMeridian} = definition.flags.includes(WEB_MERCATOR_FLAG)
    ? WGS84_DATUM
    : definition;
  const datum = crs.datum && getCatalog(assets).findByCode(crs.datum.code);
  const [systemName, datumName, ellipsoidName] = datum?.wktNames[dialect] ??
    datum?.wktNames.ogc ?? ['GCS_Unknown', 'D_Unknown', 'Unknown'];
  // ESRI WKT has no shift, but without one a custom datum would be off by up to hundreds of meters.
  const isShiftImplied =
    crs.id === `EPSG:${crs.epsg}` || (datum && isSameShift(shift, datum.definition.shift));
  const [meridianName = 'custom'] =
    [...PROJ_PRIME_MERIDIANS].find(([, degrees]) => Math.abs(degrees - primeMeridian) < 1e-7) ?? [];
  return formatNode('GEOGCS', [
    quoteText(systemName),
    formatNode('DATUM', [
      quoteText(datumName),
      formatNode('SPHEROID', [
        quoteText(ellipsoidName),
        ellipsoid.semiMajorAxis,
        ellipsoid.inverseFlattening,
      ]),
      ...(shift && !isShiftImplied ? [formatNode('TOWGS84', shift)] : []),
    ]),
    formatNode('PRIMEM', [
      quoteText(meridianName[0].toUpperCase() + meridianName.slice(1)),
      primeMeridian,
    ]),
    DEGREE_UNIT,
    ...listAuthority(dialect === 'ogc' && datum && isShiftImplied ? datum.epsg : null),
  ]);
}

function formatUnit(metersPerUnit: number, dialect: WktDialect): string {
  const names = UNIT_NAMES.find(([meters]) => isSameUnit(meters, metersPerUnit));
  return formatNode('UNIT', [
    quoteText(names?.[dialect === 'ogc' ? 1 : 2] ?? 'unknown'),
    metersPerUnit,
  ]);
}

function listAuthority(code: number | null): string[] {
  return code === null ? [] : [`AUTHORITY["EPSG","${code}"]`];
}

function formatNode(keyword: string, items: (string | number)[]): string {
  return `${keyword}[${items.map(item => (typeof item === 'number' ? formatNumber(item) : item))}]`;
}

function quoteText(text: string): string {
  return `"${text.replaceAll('"', "'")}"`;
}
