/**
 * A geometry inside SQL is a blob: a header that names its CRS, then WKB. Equal geometries of one
 * CRS are equal blobs, so DISTINCT and GROUP BY work on them.
 */
import type {Geometry} from '../../model/geometry';
import type {Crs} from '../../model/projections/crs';
import {decodeWkb} from '../../model/wkb/decodeWkb';
import {WkbEncoder} from '../../model/wkb/encodeWkb';
import {encodeHex} from '../../model/wkb/hex';

/** Of a geometry made without an EPSG code. It takes the CRS of whatever it is combined with. */
export const UNKNOWN_CRS: Crs = {
  id: 'unknown',
  name: 'Unknown',
  epsg: null,
  kind: 'nonEarth',
  proj4: null,
  metersPerUnit: 1,
};

const MAGIC_BYTES = [0xff, 0x47, 0x4d];
const HEADER_SIZE = MAGIC_BYTES.length + 2;

/** The header holds an index into this list, so a value has a meaning only in this worker. */
const knownSystems: Crs[] = [];
const headersByCrsId = new Map<string, Uint8Array>();
const wkbEncoder = new WkbEncoder();

function getHeader(crs: Crs): Uint8Array {
  let header = headersByCrsId.get(crs.id);
  if (!header) {
    const index = knownSystems.push(crs) - 1;
    header = Uint8Array.of(...MAGIC_BYTES, index >> 8, index & 0xff);
    headersByCrsId.set(crs.id, header);
  }
  return header;
}

/** Returns SQL that turns the WKB of `wkbColumn` into a geometry value. */
export function formatGeometryExpression(wkbColumn: string, crs: Crs): string {
  return `CAST(x'${encodeHex(getHeader(crs))}' || ${wkbColumn} AS BLOB)`;
}

/** The result is valid until the next call. */
export function encodeGeometryValueView(geometry: Geometry, crs: Crs): Uint8Array {
  const value = wkbEncoder.encode(geometry, HEADER_SIZE);
  value.set(getHeader(crs));
  return value;
}

export function encodeGeometryValue(geometry: Geometry, crs: Crs): Uint8Array {
  return encodeGeometryValueView(geometry, crs).slice();
}

export function isGeometryValue(value: unknown): value is Uint8Array {
  return (
    value instanceof Uint8Array &&
    value.length > HEADER_SIZE &&
    MAGIC_BYTES.every((byte, index) => value[index] === byte) &&
    getGeometryCrs(value) !== undefined
  );
}

export function getGeometryCrs(value: Uint8Array): Crs {
  return knownSystems[(value[HEADER_SIZE - 2] << 8) | value[HEADER_SIZE - 1]];
}

export function decodeGeometryValue(value: Uint8Array): Geometry {
  return decodeWkb(value.subarray(HEADER_SIZE));
}
