import type {Bounds, Position} from '../../../model/geometry';
import {getPathsBounds} from '../../../model/geometryParts';
import {
  MULTIPOINT_PADDING_BYTES,
  OBJECT_TYPE,
  VERSION_800_PADDING_BYTES,
} from '../../formats/tab/mapLayout';
import {computePointOnSurface} from '../../geometry/constructions';
import type {GeometryParts} from '../../geometry/parts';
import type {ByteWriter} from '../ByteWriter';
import type {BlockChain} from './blocks';
import {writeIntegers, type Grid, type ObjectContext, type WrittenObject} from './ObjectContext';
import {getVectorSymbol} from './pointObjects';

/** The version that introduced an object type decides the width of its counts. */
type SectionVersion = 300 | 450 | 800;

/** The lines, rings or points of an object, in grid units. */
interface Shape {
  sections: {vertices: Position[]; holeCount: number}[];
  vertexCount: number;
  label: Position;
  bounds: Bounds;
}

const MAX_SHORT_COUNT = 2 ** 15 - 1;
const MAX_VERSION_450_VERTICES = 2 ** 20 - 1;
/** Offsets count these header sizes, although a version 450 header takes 26 bytes. */
const SECTION_HEADER_BYTES = {300: 24, 450: 28, 800: 28};
const POSITION_BYTES = 8;
/** A collection declares two bytes more for each section than it stores. */
const COLLECTION_SECTION_EXCESS = 2;
const COLLECTION_800_MARKER = 4;

const REGION_TYPES = {
  300: OBJECT_TYPE.region,
  450: OBJECT_TYPE.region450,
  800: OBJECT_TYPE.region800,
};
const POLYLINE_TYPES = {
  300: OBJECT_TYPE.multiPolyline,
  450: OBJECT_TYPE.multiPolyline450,
  800: OBJECT_TYPE.multiPolyline800,
};

/** Each group is a ring with its holes, or one line. */
function createShape(groups: Position[][][], label: Position, grid: Grid): Shape {
  const sections = groups.flatMap(paths =>
    paths.map((path, index) => ({
      vertices: path.map(grid.convert),
      holeCount: index === 0 ? paths.length - 1 : 0,
    })),
  );
  return {
    sections,
    vertexCount: sections.reduce((count, section) => count + section.vertices.length, 0),
    label: grid.convert(label),
    bounds: getPathsBounds(sections.map(section => section.vertices)) as Bounds,
  };
}

/** MapInfo takes the label point for the centroid, so it must lie inside the region. */
function createRegionShape({polygons}: GeometryParts, grid: Grid): Shape {
  const inside = computePointOnSurface({type: 'MultiPolygon', coordinates: polygons});
  return createShape(polygons, inside?.coordinates ?? polygons[0][0][0], grid);
}

function createPolylineShape({lines}: GeometryParts, grid: Grid): Shape {
  return createShape(
    lines.map(line => [line]),
    lines[0][Math.floor(lines[0].length / 2)],
    grid,
  );
}

function createPointsShape({points}: GeometryParts, grid: Grid): Shape {
  return createShape([[points]], points[0], grid);
}

function getVersion({sections, vertexCount}: Shape): SectionVersion {
  if (sections.length > MAX_SHORT_COUNT || vertexCount > MAX_VERSION_450_VERTICES) {
    return 800;
  }
  return vertexCount > MAX_SHORT_COUNT ? 450 : 300;
}

function writeCount(target: ByteWriter | BlockChain, count: number, isWide: boolean): void {
  if (isWide) {
    target.writeInt32(count);
  } else {
    target.writeInt16(count);
  }
}

function writeVertices(coordinates: BlockChain, {sections}: Shape): void {
  sections.forEach(({vertices}) => vertices.forEach(vertex => writeIntegers(coordinates, vertex)));
}

/** Returns the number of bytes written. */
function writeSections(coordinates: BlockChain, shape: Shape, version: SectionVersion): number {
  const start = coordinates.dataLength;
  let offset = shape.sections.length * SECTION_HEADER_BYTES[version];
  for (const {vertices, holeCount} of shape.sections) {
    writeCount(coordinates, vertices.length, version >= 450);
    writeCount(coordinates, holeCount, version >= 800);
    writeIntegers(coordinates, [...(getPathsBounds([vertices]) ?? shape.bounds), offset]);
    offset += vertices.length * POSITION_BYTES;
  }
  writeVertices(coordinates, shape);
  return coordinates.dataLength - start;
}

function writeSectionedObject({object, coordinates}: ObjectContext, shape: Shape): SectionVersion {
  const version = getVersion(shape);
  object.writeInt32(coordinates.reserve(4));
  object.writeInt32(writeSections(coordinates, shape, version));
  writeCount(object, shape.sections.length, version === 800);
  object.writeFill(version === 800 ? VERSION_800_PADDING_BYTES : 0);
  writeIntegers(object, [...shape.label, ...shape.bounds]);
  return version;
}

export function writeRegion(context: ObjectContext, parts: GeometryParts): WrittenObject {
  const {object, grid, tools, clauses} = context;
  const shape = createRegionShape(parts, grid);
  const version = writeSectionedObject(context, shape);
  object.writeBytes([
    tools.getIndex('pen', clauses.outline),
    tools.getIndex('brush', clauses.fill),
  ]);
  return {type: REGION_TYPES[version], bounds: shape.bounds};
}

export function writePolyline(context: ObjectContext, parts: GeometryParts): WrittenObject {
  const {object, coordinates, grid, tools, clauses} = context;
  const shape = createPolylineShape(parts, grid);
  let type = OBJECT_TYPE.polyline;
  if (shape.sections.length === 1 && getVersion(shape) === 300) {
    writeIntegers(object, [
      coordinates.reserve(4),
      shape.vertexCount * POSITION_BYTES,
      ...shape.label,
      ...shape.bounds,
    ]);
    writeVertices(coordinates, shape);
  } else {
    type = POLYLINE_TYPES[writeSectionedObject(context, shape)];
  }
  object.writeUint8(tools.getIndex('pen', clauses.line));
  return {type, bounds: shape.bounds};
}

export function writeMultipoint(
  {object, coordinates, grid, tools, clauses}: ObjectContext,
  parts: GeometryParts,
): WrittenObject {
  const shape = createPointsShape(parts, grid);
  const isLarge = getVersion(shape) === 800;
  writeIntegers(object, [coordinates.reserve(4), shape.vertexCount]);
  writeVertices(coordinates, shape);
  object.writeFill(MULTIPOINT_PADDING_BYTES + (isLarge ? VERSION_800_PADDING_BYTES : 0));
  object.writeBytes([tools.getIndex('symbol', getVectorSymbol(clauses.symbol)), 0]);
  writeIntegers(object, [...shape.label, ...shape.bounds]);
  return {type: isLarge ? OBJECT_TYPE.multipoint800 : OBJECT_TYPE.multipoint, bounds: shape.bounds};
}

/** A collection holds up to one region, one polyline and one multipoint, in this order. */
export function writeCollection(
  {object, coordinates, grid, tools, clauses}: ObjectContext,
  parts: GeometryParts,
): WrittenObject {
  const region = parts.polygons.length > 0 ? createRegionShape(parts, grid) : null;
  const polyline = parts.lines.length > 0 ? createPolylineShape(parts, grid) : null;
  const points = parts.points.length > 0 ? createPointsShape(parts, grid) : null;
  const shapes = [region, polyline, points].filter(shape => shape !== null);
  const isLarge = shapes.some(shape => getVersion(shape) === 800);
  const bounds = getPathsBounds(
    shapes.map(shape => [shape.bounds.slice(0, 2), shape.bounds.slice(2)]),
  ) as Bounds;

  const address = coordinates.reserve(4);
  const dataSizes = [region, polyline].map(shape => {
    if (!shape) {
      return 0;
    }
    writeIntegers(coordinates, [
      ...(isLarge ? [shape.sections.length] : []),
      ...shape.label,
      ...shape.bounds,
    ]);
    return (
      writeSections(coordinates, shape, isLarge ? 800 : 450) +
      COLLECTION_SECTION_EXCESS * shape.sections.length
    );
  });
  if (points) {
    writeIntegers(coordinates, [...points.label, ...points.bounds]);
    writeVertices(coordinates, points);
  }

  writeIntegers(object, [address, parts.points.length, ...dataSizes]);
  [region, polyline].forEach(shape => writeCount(object, shape?.sections.length ?? 0, isLarge));
  object.writeFill(isLarge ? 1 : 0, COLLECTION_800_MARKER);
  object.writeFill(MULTIPOINT_PADDING_BYTES);
  object.writeBytes([
    points ? tools.getIndex('symbol', getVectorSymbol(clauses.symbol)) : 0,
    0,
    region ? tools.getIndex('pen', clauses.outline) : 0,
    polyline ? tools.getIndex('pen', clauses.line) : 0,
    region ? tools.getIndex('brush', clauses.fill) : 0,
  ]);
  writeIntegers(object, bounds);
  return {type: isLarge ? OBJECT_TYPE.collection800 : OBJECT_TYPE.collection, bounds};
}
