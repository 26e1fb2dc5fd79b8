import type {AttributeValue, FieldDefinition} from '../../../model/feature';
import type {Geometry} from '../../../model/geometry';
import {forEachPart} from '../../../model/geometryParts';
import {decodeWkb} from '../../../model/wkb/decodeWkb';
import {encodeHex} from '../../../model/wkb/hex';
import type {ColumnValue} from '../../database/Statement';
import {hasFlag} from '../common/binary';
import {decodeCurveWkb, mayHoldCurves} from './curveWkb';

/** https://www.geopackage.org/spec/#gpb_format */
const BLOB_HEADER = {size: 8, magic: [0x47, 0x50], flags: 3, emptyFlag: 0x10};
/** By bits 1 to 3 of the flags. */
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];

/** @throws RangeError or Error for a damaged blob. */
export function decodeGeometryBlob(blob: Uint8Array | null): Geometry | null {
  if (!blob) {
    return null;
  }
  const flags = blob[BLOB_HEADER.flags];
  const envelopeBytes = ENVELOPE_BYTES[Math.floor(flags / 2) % 8];
  if (
    !BLOB_HEADER.magic.every((byte, index) => blob[index] === byte) ||
    envelopeBytes === undefined
  ) {
    throw new RangeError('not a GeoPackage geometry');
  }
  if (hasFlag(flags, BLOB_HEADER.emptyFlag)) {
    return null;
  }
  const wkb = blob.subarray(BLOB_HEADER.size + envelopeBytes);
  const geometry = mayHoldCurves(wkb) ? decodeCurveWkb(wkb) : decodeWkb(wkb);
  forEachPart(geometry, positions => {
    if (!positions.every(([x, y]) => Number.isFinite(x) && Number.isFinite(y))) {
      throw new RangeError('a coordinate is not a finite number');
    }
  });
  const parts = geometry.type === 'GeometryCollection' ? geometry.geometries : geometry.coordinates;
  return parts.length === 0 ? null : geometry;
}

export function createGpkgField(name: string, declaredType: string): FieldDefinition {
  const sourceType = declaredType.toUpperCase();
  const field = {name, width: null, sourceType};
  if (sourceType === 'BOOLEAN') {
    return {...field, type: 'logical'};
  }
  if (sourceType === 'DATE' || sourceType === 'DATETIME') {
    return {...field, type: 'date', ...(sourceType === 'DATETIME' && {dateKind: 'dateTime'})};
  }
  if (/^(?:TINY|SMALL|MEDIUM|BIG)?INT/.test(sourceType)) {
    return {...field, type: 'int'};
  }
  if (/^(?:FLOAT|DOUBLE|REAL|NUMERIC|DECIMAL)/.test(sourceType)) {
    return {...field, type: 'float'};
  }
  return {...field, type: 'char', width: Number(/^TEXT\s*\((\d+)\)/.exec(sourceType)?.[1]) || null};
}

/** SQLite lets a column hold any type, so a value that does not fit its field is kept as it is. */
export function toAttributeValue(value: ColumnValue, field: FieldDefinition): AttributeValue {
  if (value instanceof Uint8Array) {
    return encodeHex(value);
  }
  if (typeof value === 'number') {
    if (field.type === 'logical' || field.type === 'char') {
      return field.type === 'char' ? String(value) : value !== 0;
    }
    return Number.isFinite(value) ? value : null;
  }
  return value && field.type === 'date' ? value.replace(' ', 'T').replace('.000', '') : value;
}
