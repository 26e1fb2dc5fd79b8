import type {Geometry} from '../../model/geometry';
import {
  createEmptyExtent,
  extendExtent,
  GEOMETRY_KIND_BY_PART,
  PartKind,
} from '../../model/geometryParts';
import {WkbEncoder} from '../../model/wkb/encodeWkb';
import {
  WKB_COUNT_SIZE,
  WKB_HEADER_SIZE,
  WKB_LITTLE_ENDIAN,
  WKB_ORDINATE_SIZE,
  WKB_TYPE,
} from '../../model/wkb/wkbTypes';
import {BYTES_PER_VERTEX, type PackedPart} from '../store/PackedGeometries';

const MAX_PREFIX_SIZE = WKB_HEADER_SIZE + 2 * WKB_COUNT_SIZE;

/** Encodes the geometries of one layer as WKB, and keeps their extent. */
export class GeometryEncoder {
  readonly extent = createEmptyExtent();
  private readonly encoder = new WkbEncoder();
  private bytes = new Uint8Array(0);
  private view = new DataView(this.bytes.buffer);

  /** The result is valid until the next call. */
  encode(geometry: Geometry | PackedPart): Uint8Array {
    if ('bytes' in geometry) {
      return this.encodePackedPart(geometry);
    }
    extendExtent(this.extent, geometry);
    return this.encoder.encode(geometry);
  }

  /** The vertices of a packed part are already those of WKB. */
  private encodePackedPart({kind, bytes: vertices}: PackedPart): Uint8Array {
    if (MAX_PREFIX_SIZE + vertices.length > this.bytes.length) {
      this.bytes = new Uint8Array(MAX_PREFIX_SIZE + 2 * vertices.length);
      this.view = new DataView(this.bytes.buffer);
    }
    const start = this.writePrefix(kind, vertices.length / BYTES_PER_VERTEX);
    const end = start + vertices.length;
    this.bytes.set(vertices, start);
    this.extendByVertices(kind, start, end);
    return this.bytes.subarray(0, end);
  }

  /** Returns the offset of the first vertex. */
  private writePrefix(kind: PartKind, vertexCount: number): number {
    const {view} = this;
    view.setUint8(0, WKB_LITTLE_ENDIAN);
    if (kind === PartKind.point) {
      view.setUint32(1, WKB_TYPE.Point, true);
      return WKB_HEADER_SIZE;
    }
    let offset = WKB_HEADER_SIZE;
    if (kind === PartKind.line) {
      view.setUint32(1, WKB_TYPE.LineString, true);
    } else {
      const ringCount = 1;
      view.setUint32(1, WKB_TYPE.Polygon, true);
      view.setUint32(offset, ringCount, true);
      offset += WKB_COUNT_SIZE;
    }
    view.setUint32(offset, vertexCount, true);
    return offset + WKB_COUNT_SIZE;
  }

  private extendByVertices(kind: PartKind, start: number, end: number): void {
    const {extent, view} = this;
    if (!extent.geometryKinds.includes(GEOMETRY_KIND_BY_PART[kind])) {
      extent.geometryKinds.push(GEOMETRY_KIND_BY_PART[kind]);
    }
    const bounds = (extent.bounds ??= [Infinity, Infinity, -Infinity, -Infinity]);
    for (let offset = start; offset < end; offset += BYTES_PER_VERTEX) {
      const x = view.getFloat64(offset, true);
      const y = view.getFloat64(offset + WKB_ORDINATE_SIZE, true);
      bounds[0] = Math.min(bounds[0], x);
      bounds[1] = Math.min(bounds[1], y);
      bounds[2] = Math.max(bounds[2], x);
      bounds[3] = Math.max(bounds[3], y);
    }
  }
}
