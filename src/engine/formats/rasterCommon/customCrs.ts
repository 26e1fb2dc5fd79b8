import type {CrsDeclaration} from '../../../model/projections/crs';

export const US_SURVEY_FOOT_METERS = 1200 / 3937;

/** EPSG codes of geographic systems, by the datum names of ERDAS and ESRI without separators. */
const DATUM_EPSG_CODES: Record<string, number | undefined> = {
  wgs84: 4326,
  wgs1984: 4326,
  wgs72: 4322,
  nad27: 4267,
  nad83: 4269,
  gda94: 4283,
  etrs89: 4258,
  etrs1989: 4258,
  european1950: 4230,
  rome1940: 4265,
  pulkovo1942: 4284,
  pulkovo1995: 4200,
};

/** A geographic system: its EPSG code, or PROJ parameters of its ellipsoid and shift. */
export type GeodeticBase = number | string;

export function findDatumCode(datumName: string): number | null {
  return DATUM_EPSG_CODES[datumName.toLowerCase().replace(/[^a-z\d]/g, '')] ?? null;
}

/** Formats PROJ parameters, leaving out the undefined ones. */
export function formatProjParameters(
  parameters: Record<string, number | string | undefined>,
): string {
  return Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `+${key}=${value}`)
    .join(' ');
}

export function formatUtmProjection(zone: number, isSouth: boolean): string {
  return `+proj=utm +zone=${zone}${isSouth ? ' +south' : ''}`;
}

/** @param projection PROJ parameters with offsets in metres, or null for a geographic system. */
export function declareCustomCrs(
  base: GeodeticBase,
  projection: string | null,
  metersPerUnit = 1,
): CrsDeclaration {
  if (typeof base === 'string') {
    const text = projection
      ? `${projection} ${base} +to_meter=${metersPerUnit}`
      : `+proj=longlat ${base}`;
    return {type: 'text', text};
  }
  return projection
    ? {type: 'derived', baseEpsg: base, projection, metersPerUnit}
    : {type: 'epsg', code: base};
}
