/** Geometry type codes of OGC Simple Features, part 1, section 8.2. */
export const WKB_TYPE = {
  Point: 1,
  LineString: 2,
  Polygon: 3,
  MultiPoint: 4,
  MultiLineString: 5,
  MultiPolygon: 6,
  GeometryCollection: 7,
} as const;

/** ISO WKB adds these to the type code. */
export const ISO_Z_OFFSET = 1000;
export const ISO_M_OFFSET = 2000;

export const WKB_LITTLE_ENDIAN = 1;
/** The byte order mark and the type code. */
export const WKB_HEADER_SIZE = 5;
export const WKB_COUNT_SIZE = 4;
export const WKB_ORDINATE_SIZE = 8;
