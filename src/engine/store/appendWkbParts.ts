import {PartKind} from '../../model/geometryParts';
import {
  ISO_Z_OFFSET,
  WKB_COUNT_SIZE,
  WKB_HEADER_SIZE,
  WKB_ORDINATE_SIZE,
  WKB_TYPE,
} from '../../model/wkb/wkbTypes';
import type {PackedGeometries} from './PackedGeometries';

/** Where WKB starts. A `Uint8Array` of the WKB is one. */
export type WkbLocation = Pick<Uint8Array, 'buffer' | 'byteOffset'>;

type PartTarget = Pick<PackedGeometries, 'coordinates' | 'appendPart'>;

/** By the thousands of an ISO type code: XY, XYZ, XYM, XYZM. */
const ORDINATE_COUNTS = [2, 3, 3, 4];

let cachedView: DataView = new DataView(new ArrayBuffer(0));

/**
 * Copies the parts of little-endian ISO WKB into the open feature. This is the fast path of
 * loading a snapshot: unlike `decodeWkb`, it creates no array for a vertex.
 */
export function appendWkbParts(target: PartTarget, wkb: WkbLocation): void {
  if (cachedView.buffer !== wkb.buffer) {
    cachedView = new DataView(wkb.buffer);
  }
  appendGeometry(target, cachedView, wkb.byteOffset);
}

/** Returns the offset after the geometry. */
function appendGeometry(target: PartTarget, view: DataView, start: number): number {
  const code = view.getUint32(start + 1, true);
  const type = code % ISO_Z_OFFSET;
  const stride = ORDINATE_COUNTS[Math.floor(code / ISO_Z_OFFSET)] * WKB_ORDINATE_SIZE;
  let offset = start + WKB_HEADER_SIZE;
  if (type === WKB_TYPE.Point) {
    const isEmpty = Number.isNaN(view.getFloat64(offset, true));
    appendVertices(target, view, offset, stride, isEmpty ? 0 : 1, PartKind.point);
    return offset + stride;
  }
  const count = view.getUint32(offset, true);
  offset += WKB_COUNT_SIZE;
  if (type === WKB_TYPE.LineString) {
    return appendVertices(target, view, offset, stride, count, PartKind.line);
  }
  for (let index = 0; index < count; index++) {
    if (type === WKB_TYPE.Polygon) {
      const kind = index === 0 ? PartKind.shell : PartKind.hole;
      const vertexCount = view.getUint32(offset, true);
      offset = appendVertices(target, view, offset + WKB_COUNT_SIZE, stride, vertexCount, kind);
    } else {
      offset = appendGeometry(target, view, offset);
    }
  }
  return offset;
}

function appendVertices(
  target: PartTarget,
  view: DataView,
  start: number,
  stride: number,
  vertexCount: number,
  kind: PartKind,
): number {
  const end = start + vertexCount * stride;
  if (end > view.byteLength) {
    throw new RangeError(`WKB part exceeds its buffer: vertexCount=${vertexCount}`);
  }
  let targetOffset = target.appendPart(kind, vertexCount);
  const {coordinates} = target;
  for (let offset = start; offset < end; offset += stride) {
    coordinates[targetOffset++] = view.getFloat64(offset, true);
    coordinates[targetOffset++] = view.getFloat64(offset + WKB_ORDINATE_SIZE, true);
  }
  return end;
}
