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
}

/** A CRS as a file or service declares it. */
export type CrsDeclaration =
  | {type: 'epsg'; code: number}
  /** WKT (ESRI or OGC), a PROJ string, an OGC URN, or an old-style ArcInfo `.prj`. */
  | {type: 'text'; text: string}
  /** A MapInfo clause that starts with `CoordSys`, with or without `Bounds`. */
  | {type: 'mapInfo'; coordSys: string};
