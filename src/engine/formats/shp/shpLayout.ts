/** ESRI Shapefile Technical Description, July 1998. Lengths in the file count 16-bit words. */

export const SHP_FILE_CODE = 9994;
export const BYTES_PER_WORD = 2;

/** The header of both `.shp` and `.shx`. `fileCode` and `fileLength` are big-endian. */
export const SHP_HEADER = {
  size: 100,
  fileCode: 0,
  fileLength: 24,
  version: 28,
  shapeType: 32,
  bounds: 36,
};

/** Both values are big-endian. An `.shx` entry is laid out alike, with the offset first. */
export const SHP_RECORD_HEADER = {size: 8, recordNumber: 0, contentLength: 4};

/** Offsets within the content of a record. */
export const SHP_POINT = {coordinates: 4};
export const SHP_MULTIPOINT = {pointCount: 36, points: 40};
export const SHP_PARTS = {partCount: 36, pointCount: 40, parts: 44};

export const XY_BYTES = 16;
/** The minimum and maximum that precede an array of Z or M values. */
export const RANGE_BYTES = 16;

export const SHAPE_TYPE = {
  null: 0,
  point: 1,
  polyline: 3,
  polygon: 5,
  multipoint: 8,
  multipatch: 31,
};
export const Z_TYPE_OFFSET = 10;
export const M_TYPE_OFFSET = 20;

/** A measure below this value means "no data". */
export const MIN_MEASURE = -1e38;

export const PATCH_TYPE = {
  triangleStrip: 0,
  triangleFan: 1,
  outerRing: 2,
  innerRing: 3,
  firstRing: 4,
  ring: 5,
};
