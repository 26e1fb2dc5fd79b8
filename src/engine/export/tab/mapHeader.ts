import {MAP_HEADER, MAP_MAGIC, MAX_INTEGER_COORDINATE} from '../../formats/tab/mapLayout';
import type {CoordSys} from '../../projections/mapInfo/coordSys';
import {METER_UNIT} from '../../projections/mapInfo/tables';
import {BLOCK_SIZE} from './blocks';
import {MAP_HEADER_BYTES, type MapContents} from './mapBlocks';
import type {Grid} from './ObjectContext';

const MAP_VERSION = 500;
const COORDINATE_PRECISION = 3;
const NORTH_EAST_QUADRANT = 1;
const WHOLE_GRID = [-1, -1, 1, 1].map(sign => sign * MAX_INTEGER_COORDINATE);

/** Every `.map` starts with the size of each object type; the top bit marks coordinate data. */
// prettier-ignore
const OBJECT_SIZES = [
  0x00, 0x0a, 0x0e, 0x15, 0x0e, 0x16, 0x1b, 0xa2, 0xa6, 0xab, 0x1a, 0x2a, 0x2f, 0xa5, 0xa9,
  0xb5, 0xa7, 0xb5, 0xd9, 0x0f, 0x17, 0x23, 0x13, 0x1f, 0x2b, 0x0f, 0x17, 0x23, 0x4f, 0x57,
  0x63, 0x9c, 0xa4, 0xa9, 0xa0, 0xa8, 0xad, 0xa4, 0xa8, 0xad, 0x16, 0x1a, 0x39, 0x0d, 0x11,
  0x37, 0xa5, 0xa9, 0xb5, 0xa4, 0xa8, 0xad, 0xb2, 0xb6, 0xdc, 0xbd, 0xbd, 0xf4, 0x2b, 0x2f,
  0x55, 0xc8, 0xcc, 0xd8, 0xc7, 0xcb, 0xd0, 0xd3, 0xd7, 0xfd, 0xc2, 0xc2, 0xf9,
];

export function createMapHeader(coordSys: CoordSys, grid: Grid, contents: MapContents): Uint8Array {
  const bytes = new Uint8Array(MAP_HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  const setIntegers = (offset: number, values: number[]) =>
    values.forEach((value, index) => view.setInt32(offset + index * 4, value, true));
  const setDoubles = (offset: number, values: number[]) =>
    values.forEach((value, index) => view.setFloat64(offset + index * 8, value, true));

  bytes.set(OBJECT_SIZES);
  setIntegers(MAP_HEADER.magic, [MAP_MAGIC]);
  view.setInt16(MAP_HEADER.version, MAP_VERSION, true);
  view.setInt16(MAP_HEADER.blockSize, BLOCK_SIZE, true);
  setDoubles(MAP_HEADER.distanceUnitFactor, [1]);
  bytes[MAP_HEADER.distanceUnit] = METER_UNIT.id;
  bytes[MAP_HEADER.coordinatePrecision] = COORDINATE_PRECISION;
  bytes[MAP_HEADER.originQuadrant] = NORTH_EAST_QUADRANT;
  bytes[MAP_HEADER.maxObjectType] = OBJECT_SIZES.length - 1;

  setIntegers(MAP_HEADER.integerBounds, contents.indexRoot?.bounds ?? WHOLE_GRID);
  setIntegers(MAP_HEADER.firstIndexBlock, [contents.indexRoot?.address ?? 0]);
  bytes[MAP_HEADER.indexDepth] = contents.indexDepth;
  setIntegers(MAP_HEADER.objectCounts, contents.objectCounts);
  setIntegers(MAP_HEADER.maxCoordinateBufferSize, [contents.maxCoordinateBytes]);
  setIntegers(MAP_HEADER.firstToolBlock, [contents.toolBlocks.firstAddress]);
  bytes.set(contents.toolCounts, MAP_HEADER.toolCounts);
  bytes[MAP_HEADER.toolBlockCount] = contents.toolBlocks.blockCount;

  const {projectionType, datum, unit, parameters, affine} = coordSys;
  view.setInt16(MAP_HEADER.datum, datum.id, true);
  bytes[MAP_HEADER.projection] = projectionType;
  bytes[MAP_HEADER.ellipsoid] = datum.ellipsoidId;
  bytes[MAP_HEADER.unit] = unit.id;
  setDoubles(MAP_HEADER.scale, grid.scales);
  setDoubles(MAP_HEADER.displacement, grid.displacements);
  setDoubles(MAP_HEADER.projectionParameters, parameters);
  setDoubles(MAP_HEADER.datumShift, datum.values.slice(0, 3));
  setDoubles(MAP_HEADER.datumParameters, datum.values.slice(3));
  if (affine) {
    bytes[MAP_HEADER.hasAffine] = 1;
    bytes[MAP_HEADER.affineUnit] = affine.unit.id;
    setDoubles(MAP_HEADER.affineParameters, affine.coefficients);
  }
  return bytes;
}
