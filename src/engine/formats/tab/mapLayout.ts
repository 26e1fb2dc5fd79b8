/**
 * The `.map` file of a MapInfo table, which has no official description. The facts come from
 * MITAB: https://github.com/OSGeo/gdal/tree/master/ogr/ogrsf_frmts/mitab. All is little-endian.
 */

export const MAP_MAGIC = 42424242;
export const MIN_BLOCK_SIZE = 512;
/** Coordinates are integers up to this magnitude, spread over the table's `Bounds`. */
export const MAX_INTEGER_COORDINATE = 1_000_000_000;

export const MAP_HEADER = {
  magic: 0x100,
  version: 0x104,
  blockSize: 0x106,
  distanceUnitFactor: 0x108,
  integerBounds: 0x110,
  firstIndexBlock: 0x130,
  firstGarbageBlock: 0x134,
  firstToolBlock: 0x138,
  objectCounts: 0x13c,
  maxCoordinateBufferSize: 0x14c,
  distanceUnit: 0x15e,
  indexDepth: 0x15f,
  coordinatePrecision: 0x160,
  originQuadrant: 0x161,
  reflectXAxis: 0x162,
  maxObjectType: 0x163,
  toolCounts: 0x164,
  toolBlockCount: 0x168,
  datum: 0x16a,
  projection: 0x16d,
  ellipsoid: 0x16e,
  unit: 0x16f,
  scale: 0x170,
  displacement: 0x180,
  projectionParameters: 0x190,
  datumShift: 0x1c0,
  datumParameters: 0x1d8,
  hasAffine: 0x200,
  affineUnit: 0x201,
  affineParameters: 0x208,
};

export const BLOCK_TYPE = {index: 1, object: 2, coordinate: 3, garbage: 4, tool: 5};

/** Coordinate and tool blocks form chains. */
export const CHAINED_BLOCK = {size: 8, type: 0, dataLength: 2, nextBlock: 4};
export const OBJECT_BLOCK = {
  size: 20,
  type: 0,
  dataLength: 2,
  center: 4,
  firstCoordinateBlock: 12,
  lastCoordinateBlock: 16,
};

export const TOOL_TYPE = {pen: 1, brush: 2, font: 3, symbol: 4};
export const FONT_NAME_BYTES = 32;
/** A larger pixel width of a pen holds the high bits of its width in points. */
export const MAX_PEN_PIXEL_WIDTH = 7;

/** Each code minus one is the same object with 16-bit coordinates relative to an origin. */
export const OBJECT_TYPE = {
  symbol: 0x02,
  line: 0x05,
  polyline: 0x08,
  arc: 0x0b,
  region: 0x0e,
  text: 0x11,
  rectangle: 0x14,
  roundedRectangle: 0x17,
  ellipse: 0x1a,
  multiPolyline: 0x26,
  fontSymbol: 0x29,
  customSymbol: 0x2c,
  region450: 0x2f,
  multiPolyline450: 0x32,
  multipoint: 0x35,
  collection: 0x38,
  region800: 0x3e,
  multiPolyline800: 0x41,
  multipoint800: 0x44,
  collection800: 0x47,
};

/** Set in the id of a deleted object. */
export const DELETED_OBJECT_FLAG = 0x40000000;
export const VERSION_800_PADDING_BYTES = 33;
export const MULTIPOINT_PADDING_BYTES = 15;

export const TEXT_FLAG = {
  center: 0x200,
  right: 0x400,
  spacingOneAndHalf: 0x800,
  spacingDouble: 0x1000,
  simpleLine: 0x2000,
  arrowLine: 0x4000,
};
/** A `Font` clause has no box bit, so its higher style bits are half of these. */
export const FONT_FLAG = {box: 0x100, halo: 0x200};

export const ID_ENTRY_BYTES = 4;

export const UNCOMPRESSED_POSITION_BYTES = 8;
