import {PartKind} from '../../../model/geometryParts';
import type {PackedPart} from '../../store/PackedGeometries';
import {createDataView} from '../common/binary';
import {isEmptyOrdinate, type ShapeRecord, type ShapeType} from './shapeRecord';
import {RANGE_BYTES, SHAPE_TYPE, XY_BYTES} from './shpLayout';

const ORDINATE_BYTES = XY_BYTES / 2;

/**
 * Returns the coordinates of each record as they lie in `slice`, or null for a record that is not
 * one point, line or closed ring. This is the fast path of the first frame: it needs no parsing.
 */
export function packRecords(
  slice: Uint8Array,
  records: (ShapeRecord | null)[],
  type: ShapeType,
): (PackedPart | null)[] {
  const view = createDataView(slice);
  return records.map(record => {
    const kind = record && hasAllOrdinates(record, type) ? findPartKind(view, record, type) : null;
    if (!record || kind === null) {
      return null;
    }
    const {pointsOffset, pointCount} = record;
    return {kind, bytes: slice.subarray(pointsOffset, pointsOffset + pointCount * XY_BYTES)};
  });
}

/** A record without its Z values is left to the parser, which reports it. */
function hasAllOrdinates(record: ShapeRecord, {baseType, hasZ}: ShapeType): boolean {
  const rangeBytes = baseType === SHAPE_TYPE.point ? 0 : RANGE_BYTES;
  const zEnd = record.pointsOffset + record.pointCount * (XY_BYTES + ORDINATE_BYTES) + rangeBytes;
  return !hasZ || zEnd <= record.end;
}

function findPartKind(view: DataView, record: ShapeRecord, {baseType}: ShapeType): PartKind | null {
  const {partCount, pointCount, pointsOffset} = record;
  if (baseType === SHAPE_TYPE.point) {
    return isEmptyPoint(view, pointsOffset) ? null : PartKind.point;
  }
  if (partCount !== 1 || pointCount === 0) {
    return null;
  }
  if (baseType === SHAPE_TYPE.polyline) {
    return PartKind.line;
  }
  const isClosed = isSamePoint(view, pointsOffset, pointsOffset + (pointCount - 1) * XY_BYTES);
  return baseType === SHAPE_TYPE.polygon && isClosed ? PartKind.shell : null;
}

function isEmptyPoint(view: DataView, offset: number): boolean {
  return (
    isEmptyOrdinate(view.getFloat64(offset, true)) ||
    isEmptyOrdinate(view.getFloat64(offset + ORDINATE_BYTES, true))
  );
}

function isSamePoint(view: DataView, firstOffset: number, secondOffset: number): boolean {
  return (
    view.getFloat64(firstOffset, true) === view.getFloat64(secondOffset, true) &&
    view.getFloat64(firstOffset + ORDINATE_BYTES, true) ===
      view.getFloat64(secondOffset + ORDINATE_BYTES, true)
  );
}
