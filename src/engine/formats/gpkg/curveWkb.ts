import type {Geometry, Position} from '../../../model/geometry';
import {getLines} from '../../../model/geometryParts';
import {
  ISO_Z_OFFSET,
  WKB_HEADER_SIZE,
  WKB_LITTLE_ENDIAN,
  WKB_TYPE,
} from '../../../model/wkb/wkbTypes';
import {createDataView} from '../common/binary';
import {traceArcThrough} from '../common/curves';
import {MAX_NESTING_DEPTH} from '../common/errors';
import {mergeParts} from '../common/rings';

/** The types of ISO 13249-3 beyond the simple features. */
const CURVE_TYPE = {
  circularString: 8,
  compoundCurve: 9,
  curvePolygon: 10,
  multiCurve: 11,
  multiSurface: 12,
  polyhedralSurface: 15,
  tin: 16,
  triangle: 17,
};

const CONTAINER_TYPES: number[] = [
  WKB_TYPE.MultiPoint,
  WKB_TYPE.MultiLineString,
  WKB_TYPE.MultiPolygon,
  CURVE_TYPE.multiCurve,
  CURVE_TYPE.multiSurface,
  CURVE_TYPE.polyhedralSurface,
  CURVE_TYPE.tin,
];

function readTypeCode(view: DataView, offset: number): number {
  return view.getUint32(offset + 1, view.getUint8(offset) === WKB_LITTLE_ENDIAN);
}

/** True for a curve or surface type, and for a collection, which may hold one. */
export function mayHoldCurves(wkb: Uint8Array): boolean {
  const code = readTypeCode(createDataView(wkb), 0);
  return code < 4 * ISO_Z_OFFSET && code % ISO_Z_OFFSET >= WKB_TYPE.GeometryCollection;
}

/** Decodes ISO WKB of any type, replacing arcs by chords. */
export function decodeCurveWkb(wkb: Uint8Array): Geometry {
  const view = createDataView(wkb);
  const geometry = new CurveDecoder(view).readGeometry(0);
  return readTypeCode(view, 0) >= 2 * ISO_Z_OFFSET ? {...geometry, hasM: true} : geometry;
}

function traceCircularString(controlPoints: Position[]): Position[] {
  const arcs: Position[][] = [];
  for (let index = 2; index < controlPoints.length; index += 2) {
    arcs.push(
      traceArcThrough(controlPoints[index - 2], controlPoints[index - 1], controlPoints[index]),
    );
  }
  return joinLines(arcs);
}

/** Each line starts where the one before it ends. */
function joinLines(lines: Position[][]): Position[] {
  return lines.flatMap((line, index) => (index === 0 ? line : line.slice(1)));
}

class CurveDecoder {
  private offset = 0;
  private isLittleEndian = true;
  private ordinateCount = 2;

  constructor(private readonly view: DataView) {}

  readGeometry(depth: number): Geometry {
    if (depth > MAX_NESTING_DEPTH) {
      throw new RangeError(`the geometry nests deeper than ${MAX_NESTING_DEPTH} levels`);
    }
    const type = this.readHeader();
    const readMembers = () => this.readList(() => this.readGeometry(depth + 1));
    const readPath = () => this.readList(() => this.readPosition());
    switch (type) {
      case WKB_TYPE.Point:
        return {type: 'Point', coordinates: this.readPosition()};
      case WKB_TYPE.LineString:
        return {type: 'LineString', coordinates: readPath()};
      case CURVE_TYPE.circularString:
        return {type: 'LineString', coordinates: traceCircularString(readPath())};
      case CURVE_TYPE.compoundCurve:
        return {type: 'LineString', coordinates: joinLines(readMembers().flatMap(getLines))};
      case WKB_TYPE.Polygon:
      case CURVE_TYPE.triangle:
        return {type: 'Polygon', coordinates: this.readList(readPath)};
      case CURVE_TYPE.curvePolygon:
        return {type: 'Polygon', coordinates: readMembers().flatMap(getLines)};
      case WKB_TYPE.GeometryCollection:
        return {type: 'GeometryCollection', geometries: readMembers()};
      default: {
        if (!CONTAINER_TYPES.includes(type)) {
          throw new RangeError(`unknown WKB type ${type}`);
        }
        const collection: Geometry = {type: 'GeometryCollection', geometries: readMembers()};
        return mergeParts(collection) ?? collection;
      }
    }
  }

  private readHeader(): number {
    const code = readTypeCode(this.view, this.offset);
    this.isLittleEndian = this.view.getUint8(this.offset) === WKB_LITTLE_ENDIAN;
    // The thousands are 1 for Z, 2 for M and 3 for both.
    this.ordinateCount = [2, 3, 3, 4][Math.floor(code / ISO_Z_OFFSET)] ?? 2;
    this.offset += WKB_HEADER_SIZE;
    return code % ISO_Z_OFFSET;
  }

  private readList<Item>(readItem: () => Item): Item[] {
    const count = this.view.getUint32(this.offset, this.isLittleEndian);
    this.offset += 4;
    const items: Item[] = [];
    while (items.length < count) {
      items.push(readItem());
    }
    return items;
  }

  private readPosition(): Position {
    const position: Position = [];
    for (; position.length < this.ordinateCount; this.offset += 8) {
      position.push(this.view.getFloat64(this.offset, this.isLittleEndian));
    }
    return position;
  }
}
