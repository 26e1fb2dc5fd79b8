import {PartKind} from '../../../model/geometryParts';
import type {PackedPart} from '../../store/PackedGeometries';
import {createDataView} from '../common/binary';
import type {ShapeRecord, ShapeType} from './shapeRecord';
import {SHAPE_TYPE, XY_BYTES} from './shpLayout';

/**
 * Returns the coordinates of each record as they lie in `slice`, or null unless every record is
 * one line or one closed ring. This is the fast path of the first frame: it needs no parsing.
 */
export function packRecords(
  slice: Uint8Array,
  records: (ShapeRecord | null)[],
  {code}: ShapeType,
): PackedPart[] | null {
  if (code !== SHAPE_TYPE.polygon && code !== SHAPE_TYPE.polyline) {
    return null;
  }
  const kind = code === SHAPE_TYPE.polygon ? PartKind.shell : PartKind.line;
  const view = createDataView(slice);
  const parts: PackedPart[] = [];
  for (const record of records) {
    if (record?.partCount !== 1 || record.pointCount === 0) {
      return null;
    }
    const first = record.pointsOffset;
    const last = first + (record.pointCount - 1) * XY_BYTES;
    if (kind === PartKind.shell && !isSamePoint(view, first, last)) {
      return null;
    }
    parts.push({kind, bytes: slice.subarray(first, last + XY_BYTES)});
  }
  return parts;
}

function isSamePoint(view: DataView, firstOffset: number, secondOffset: number): boolean {
  const yOffset = XY_BYTES / 2;
  return (
    view.getFloat64(firstOffset, true) === view.getFloat64(secondOffset, true) &&
    view.getFloat64(firstOffset + yOffset, true) === view.getFloat64(secondOffset + yOffset, true)
  );
}
