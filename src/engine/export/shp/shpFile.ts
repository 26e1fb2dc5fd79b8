import type {GeometryKind, Position} from '../../../model/geometry';
import {closeRing} from '../../formats/common/rings';
import {
  BYTES_PER_WORD,
  M_TYPE_OFFSET,
  SHAPE_TYPE,
  SHP_FILE_CODE,
  SHP_HEADER,
  SHP_RECORD_HEADER,
  Z_TYPE_OFFSET,
} from '../../formats/shp/shpLayout';
import {getParts} from '../../geometry/parts';
import {ByteWriter, CHUNK_BYTES} from '../ByteWriter';
import type {ExportFeature} from '../ExportJob';
import {orientRings} from '../orientRings';

const SHP_VERSION = 1000;
const NO_MEASURE = -1e39;

export interface ShapeLayout {
  kind: GeometryKind;
  isMultipoint: boolean;
  hasZ: boolean;
  hasM: boolean;
}

/** What the headers need, known only after the last record. */
export interface ShpIndex {
  /** The `.shx` entries. */
  entries: Uint8Array;
  recordCount: number;
  shpSize: number;
  ranges: Ranges;
}

/** Minimum and maximum of X, Y, Z and M. */
type Ranges = [min: number, max: number][];

function getShapeType({kind, isMultipoint, hasZ, hasM}: ShapeLayout): number {
  const pointType = isMultipoint ? SHAPE_TYPE.multipoint : SHAPE_TYPE.point;
  const baseType = {point: pointType, line: SHAPE_TYPE.polyline, polygon: SHAPE_TYPE.polygon}[kind];
  if (hasZ) {
    return baseType + Z_TYPE_OFFSET;
  }
  return hasM ? baseType + M_TYPE_OFFSET : baseType;
}

function createRanges(): Ranges {
  return [
    [Infinity, -Infinity],
    [Infinity, -Infinity],
    [Infinity, -Infinity],
    [Infinity, -Infinity],
  ];
}

function extendRange(range: Ranges[number], min: number, max: number): void {
  range[0] = Math.min(range[0], min);
  range[1] = Math.max(range[1], max);
}

function measureRanges(vertices: Position[]): Ranges {
  const ranges = createRanges();
  for (const vertex of vertices) {
    for (let axis = 0; axis < vertex.length; axis++) {
      if (vertex[axis] !== NO_MEASURE) {
        extendRange(ranges[axis], vertex[axis], vertex[axis]);
      }
    }
  }
  return ranges;
}

function writeLimits(writer: ByteWriter, limits: number[]): void {
  limits.forEach(limit => writer.writeFloat64(Number.isFinite(limit) ? limit : 0));
}

function writeBox(writer: ByteWriter, [x, y]: Ranges): void {
  writeLimits(writer, [x[0], y[0], x[1], y[1]]);
}

/** Returns the parts of `kind`, each vertex as X, Y, Z, M if the layout has Z or M. */
function getPaths({geometry}: ExportFeature, layout: ShapeLayout): Position[][] {
  const {kind} = layout;
  const {points, lines, polygons} = getParts(geometry);
  const rings =
    kind === 'polygon'
      ? polygons.flatMap(polygon =>
          orientRings(
            polygon.map(ring => closeRing([...ring])),
            'clockwise',
          ),
        )
      : [];
  const paths = {point: points.length > 0 ? [points] : [], line: lines, polygon: rings}[kind];
  if (!layout.hasZ && !layout.hasM) {
    return paths;
  }
  const hasM = geometry?.hasM === true;
  const expandPosition = (position: Position) => {
    const measure = hasM ? position[position.length - 1] : NaN;
    const z = position.length > (hasM ? 3 : 2) ? position[2] : 0;
    return [position[0], position[1], z, Number.isFinite(measure) ? measure : NO_MEASURE];
  };
  return paths.map(path => path.map(expandPosition));
}

function writeShape(
  writer: ByteWriter,
  paths: Position[][],
  vertices: Position[],
  ranges: Ranges,
  layout: ShapeLayout,
): void {
  if (vertices.length === 0) {
    writer.writeInt32(SHAPE_TYPE.null);
    return;
  }
  const isSinglePoint = layout.kind === 'point' && !layout.isMultipoint;
  writer.writeInt32(getShapeType(layout));
  if (!isSinglePoint) {
    writeBox(writer, ranges);
  }
  if (layout.kind !== 'point') {
    writer.writeInt32(paths.length);
    writer.writeInt32(vertices.length);
    let firstVertex = 0;
    for (const path of paths) {
      writer.writeInt32(firstVertex);
      firstVertex += path.length;
    }
  } else if (layout.isMultipoint) {
    writer.writeInt32(vertices.length);
  }
  for (const vertex of vertices) {
    writer.writeFloat64(vertex[0]);
    writer.writeFloat64(vertex[1]);
  }
  for (const axis of [...(layout.hasZ ? [2] : []), ...(layout.hasM ? [3] : [])]) {
    writeLimits(writer, isSinglePoint ? [] : ranges[axis]);
    vertices.forEach(vertex => writer.writeFloat64(vertex[axis]));
  }
}

/** Yields the records of a `.shp`, without its header. */
export function* writeShpRecords(
  features: Iterable<ExportFeature>,
  layout: ShapeLayout,
): Generator<Uint8Array, ShpIndex> {
  const [output, content, entries] = [new ByteWriter(), new ByteWriter(), new ByteWriter()];
  const ranges = createRanges();
  let recordCount = 0;
  let shpSize = SHP_HEADER.size;
  for (const feature of features) {
    const paths = getPaths(feature, layout);
    const vertices = paths.length === 1 ? paths[0] : paths.flat();
    const shapeRanges = measureRanges(vertices);
    writeShape(content, paths, vertices, shapeRanges, layout);
    shapeRanges.forEach(([min, max], axis) => extendRange(ranges[axis], min, max));
    entries.writeInt32BigEndian(shpSize / BYTES_PER_WORD);
    entries.writeInt32BigEndian(content.length / BYTES_PER_WORD);
    output.writeInt32BigEndian(++recordCount);
    output.writeInt32BigEndian(content.length / BYTES_PER_WORD);
    shpSize += SHP_RECORD_HEADER.size + content.length;
    content.moveBytesTo(output);
    if (output.length >= CHUNK_BYTES) {
      yield output.takeBytes();
    }
  }
  yield output.takeBytes();
  return {entries: entries.takeBytes(), recordCount, shpSize, ranges};
}

/** Returns the header of a `.shp` or `.shx` of `fileSize` bytes. */
export function createShpHeader(fileSize: number, layout: ShapeLayout, ranges: Ranges): Uint8Array {
  const writer = new ByteWriter();
  writer.writeInt32BigEndian(SHP_FILE_CODE);
  writer.writeFill(SHP_HEADER.fileLength - writer.length);
  writer.writeInt32BigEndian(fileSize / BYTES_PER_WORD);
  writer.writeInt32(SHP_VERSION);
  writer.writeInt32(getShapeType(layout));
  writeBox(writer, ranges);
  writeLimits(writer, [...ranges[2], ...ranges[3]]);
  return writer.takeBytes();
}
