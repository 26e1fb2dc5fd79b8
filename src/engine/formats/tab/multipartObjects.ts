import type {Geometry, Position} from '../../../model/geometry';
import {
  closeRing,
  createCollection,
  createLineGeometry,
  createPointGeometry,
  createPolygonGeometry,
} from '../common/rings';
import type {MapInfoObject} from '../mapinfo/shapes';
import type {BlockCursor} from './BlockCursor';
import {
  MULTIPOINT_PADDING_BYTES,
  OBJECT_TYPE,
  UNCOMPRESSED_POSITION_BYTES,
  VERSION_800_PADDING_BYTES,
} from './mapLayout';
import type {ObjectContext} from './simpleObjects';

/** The version that introduced an object type decides the width of its counts. */
type SectionVersion = 300 | 450 | 800;

interface SectionHeader {
  /** The index of the section's first vertex among those of the object. */
  first: number;
  vertexCount: number;
  holeCount: number;
}

interface SectionedObject {
  isRegion: boolean;
  headers: SectionHeader[];
  clauses: MapInfoObject['clauses'];
}

interface Section {
  holeCount: number;
  positions: Position[];
}

/** Section offsets are stored as if headers and positions were not compressed. */
const UNCOMPRESSED_SECTION_BYTES = {300: 24, 450: 28, 800: 28};
const MIN_SECTION_BYTES = 16;
/** The top bit of a polyline's data size marks it as smoothed. */
const SMOOTH_FLAG = 2 ** 31;
const REGION_TYPES = [OBJECT_TYPE.region, OBJECT_TYPE.region450, OBJECT_TYPE.region800];

function getSectionVersion(type: number): SectionVersion {
  if (type >= OBJECT_TYPE.region800) {
    return 800;
  }
  return type >= OBJECT_TYPE.region450 ? 450 : 300;
}

function readCount(cursor: BlockCursor, isWide: boolean): number {
  return isWide ? cursor.readInt32() : cursor.readInt16();
}

/** Reads the origin and bounds that end an object, and moves to the object's coordinates. */
function openCoordinates({object, coordinates}: ObjectContext, address: number): void {
  coordinates.isCompressed = object.isCompressed;
  if (object.isCompressed) {
    coordinates.originX = object.readInt32();
    coordinates.originY = object.readInt32();
  }
  object.skip(2 * object.positionBytes);
  if (address !== 0) {
    coordinates.seek(address);
  } else {
    coordinates.clear();
  }
}

function readSectionHeaders(
  cursor: BlockCursor,
  sectionCount: number,
  version: SectionVersion,
): SectionHeader[] {
  cursor.assertCount(sectionCount, MIN_SECTION_BYTES);
  const headersLength = sectionCount * UNCOMPRESSED_SECTION_BYTES[version];
  const headers: SectionHeader[] = [];
  for (let index = 0; index < sectionCount; index++) {
    const vertexCount = readCount(cursor, version >= 450);
    const holeCount = readCount(cursor, version >= 800);
    cursor.skip(2 * cursor.positionBytes);
    const first = Math.floor((cursor.readInt32() - headersLength) / UNCOMPRESSED_POSITION_BYTES);
    headers.push({first, vertexCount, holeCount});
  }
  return headers;
}

function readSections(cursor: BlockCursor, headers: SectionHeader[]): Section[] {
  const totalCount = headers.reduce((sum, {vertexCount}) => sum + vertexCount, 0);
  const positions = cursor.readPositions(totalCount);
  return headers.map(({first, vertexCount, holeCount}) => {
    if (first < 0 || vertexCount < 0 || holeCount < 0 || first + vertexCount > totalCount) {
      throw new RangeError(
        `a section of ${vertexCount} vertices starts at ${first} of ${totalCount}`,
      );
    }
    return {
      holeCount,
      positions: headers.length === 1 ? positions : positions.slice(first, first + vertexCount),
    };
  });
}

/** Each outer ring says how many of the following sections are its holes. */
function createRegion(sections: Section[]): Geometry | null {
  const polygons: Position[][][] = [];
  let remainingHoleCount = 0;
  for (const {holeCount, positions} of sections) {
    const isHole = remainingHoleCount > 0;
    remainingHoleCount = isHole ? remainingHoleCount - 1 : holeCount;
    if (positions.length === 0) {
      continue;
    }
    if (isHole && polygons.length > 0) {
      polygons[polygons.length - 1].push(closeRing(positions));
    } else {
      polygons.push([closeRing(positions)]);
    }
  }
  return createPolygonGeometry(polygons);
}

function createPolyline(sections: Section[]): Geometry | null {
  return createLineGeometry(
    sections.map(section => section.positions).filter(line => line.length > 0),
  );
}

/** Reads the object record of a polyline or region, and moves to its coordinates. */
export function openSectionedObject(context: ObjectContext, type: number): SectionedObject {
  const {object, coordinates, tools} = context;
  const version = getSectionVersion(type);
  const address = object.readInt32();
  const dataSize = (object.readInt32() + SMOOTH_FLAG) % SMOOTH_FLAG;
  const sectionCount = type === OBJECT_TYPE.polyline ? 1 : readCount(object, version === 800);
  const labelBytes = object.positionBytes;
  object.skip((version === 800 ? VERSION_800_PADDING_BYTES : 0) + labelBytes);
  openCoordinates(context, address);
  const pen = tools.getPen(object.readUint8());
  const isRegion = REGION_TYPES.includes(type);
  const headers =
    type === OBJECT_TYPE.polyline
      ? [{first: 0, vertexCount: Math.floor(dataSize / coordinates.positionBytes), holeCount: 0}]
      : readSectionHeaders(coordinates, sectionCount, version);
  const clauses = isRegion ? {pen, brush: tools.getBrush(object.readUint8())} : {pen};
  return {isRegion, headers, clauses};
}

export function readSectionedGeometry(
  cursor: BlockCursor,
  {isRegion, headers}: SectionedObject,
): Geometry | null {
  const sections = readSections(cursor, headers);
  return isRegion ? createRegion(sections) : createPolyline(sections);
}

/** Reads a polyline or region of any version. */
export function readSectionedObject(context: ObjectContext, type: number): MapInfoObject {
  const object = openSectionedObject(context, type);
  return {geometry: readSectionedGeometry(context.coordinates, object), clauses: object.clauses};
}

export function readMultipoint(context: ObjectContext, type: number): MapInfoObject {
  const {object, coordinates, tools} = context;
  const address = object.readInt32();
  const pointCount = object.readInt32();
  object.skip(
    MULTIPOINT_PADDING_BYTES + (type === OBJECT_TYPE.multipoint800 ? VERSION_800_PADDING_BYTES : 0),
  );
  const symbol = tools.getSymbol(object.readUint8()).clause;
  const labelBytes = object.positionBytes;
  object.skip(1 + labelBytes);
  openCoordinates(context, address);
  return {geometry: createPointGeometry(coordinates.readPositions(pointCount)), clauses: {symbol}};
}

/** A collection holds up to one region, one polyline and one multipoint, in this order. */
export function readCollection(context: ObjectContext, type: number): MapInfoObject {
  const {object, coordinates, tools} = context;
  const version = getSectionVersion(type);
  const address = object.readInt32();
  const pointCount = object.readInt32();
  const dataSizesBytes = 8;
  object.skip(dataSizesBytes);
  const ringCount = readCount(object, version === 800);
  const lineCount = readCount(object, version === 800);
  object.skip(MULTIPOINT_PADDING_BYTES + (version === 800 ? 1 : 0));
  const symbol = tools.getSymbol(object.readUint8()).clause;
  object.skip(1);
  const regionPen = tools.getPen(object.readUint8());
  const linePen = tools.getPen(object.readUint8());
  const brush = tools.getBrush(object.readUint8());
  openCoordinates(context, address);

  const labelAndBoundsBytes = 3 * coordinates.positionBytes;
  const readPart = (sectionCount: number): Section[] => {
    const repeatedCountBytes = version === 800 ? 4 : 0;
    coordinates.skip(sectionCount > 0 ? repeatedCountBytes + labelAndBoundsBytes : 0);
    return readSections(coordinates, readSectionHeaders(coordinates, sectionCount, version));
  };
  const region = createRegion(readPart(ringCount));
  const polyline = createPolyline(readPart(lineCount));
  coordinates.skip(pointCount > 0 ? labelAndBoundsBytes : 0);
  const points = createPointGeometry(coordinates.readPositions(pointCount));
  return {
    geometry: createCollection([region, polyline, points]),
    clauses: {
      ...(polyline && {pen: linePen}),
      ...(region && {pen: regionPen, brush}),
      ...(points && {symbol}),
    },
  };
}
