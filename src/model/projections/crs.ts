import type {Bounds} from '../geometry';

/** Stored coordinates are `x = a*X + b*Y + c`, `y = d*X + e*Y + f` of the projected `X`, `Y`. */
export type AffineCoefficients = [a: number, b: number, c: number, d: number, e: number, f: number];

/** A resolved coordinate reference system. It is self-contained and stored with its layer. */
export interface Crs {
  /** Equal ids mean equal systems, such as `EPSG:32637`. */
  id: string;
  name: string;
  nameRu?: string;
  epsg: number | null;
  kind: 'geographic' | 'projected' | 'nonEarth';
  /** PROJ string, or null for a NonEarth system. */
  proj4: string | null;
  /** Length of one coordinate unit. For a geographic system, one degree of latitude. */
  metersPerUnit: number;
  /** The named datum. No shift is applied between systems that share its `code`. */
  datum?: NamedDatum;
  /** True when the EPSG axis order is northing, easting. Our own coordinates are always X, Y. */
  isNorthingFirst?: boolean;
  /** WGS 84 degrees. West is greater than east for an area that crosses the antimeridian. */
  areaOfUse?: Bounds;
  /** A MapInfo affine transformation on top of `proj4`. */
  affine?: AffineCoefficients;
  /** The MapInfo clause, without `Bounds`, that the system was read from. */
  coordSys?: string;
}

export interface NamedDatum {
  /** EPSG code of the datum's geographic system, such as 4284 for Pulkovo 1942. */
  code: number;
  name: string;
}

/** A CRS as a file or service declares it. */
export type CrsDeclaration =
  | {type: 'epsg'; code: number}
  /** WKT (ESRI or OGC), a PROJ string, an OGC URN, or an old-style ArcInfo `.prj`. */
  | {type: 'text'; text: string}
  /** A MapInfo clause that starts with `CoordSys`, with or without `Bounds`. */
  | {type: 'mapInfo'; coordSys: string}
  /**
   * The datum of `baseEpsg`. `projection` (PROJ parameters, lengths in meters) and
   * `metersPerUnit` replace those of the base unless they are null.
   */
  | {type: 'derived'; baseEpsg: number; projection: string | null; metersPerUnit: number | null};

/** Mean length of one degree of latitude. */
export const METERS_PER_DEGREE = 111_132;

const WGS84_DATUM: NamedDatum = {code: 4326, name: 'WGS 84'};

export const WGS84: Crs = {
  id: 'EPSG:4326',
  name: 'WGS 84',
  epsg: 4326,
  kind: 'geographic',
  proj4: '+proj=longlat +datum=WGS84',
  metersPerUnit: METERS_PER_DEGREE,
  datum: WGS84_DATUM,
  isNorthingFirst: true,
  areaOfUse: [-180, -90, 180, 90],
};

export const WEB_MERCATOR: Crs = {
  id: 'EPSG:3857',
  name: 'WGS 84 / Pseudo-Mercator',
  epsg: 3857,
  kind: 'projected',
  proj4: '+proj=merc +a=6378137 +b=6378137 +nadgrids=@null +units=m',
  metersPerUnit: 1,
  datum: WGS84_DATUM,
  areaOfUse: [-180, -85.06, 180, 85.06],
};
