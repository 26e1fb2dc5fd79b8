import type {AttributeValue} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import {WGS84} from '../../model/projections/crs';
import type {RowsDescription} from '../../model/protocol/online';
import {decodeExtendedWkb} from '../../model/wkb/decodeWkb';
import {decodeHex} from '../../model/wkb/hex';
import {FieldCollector, LargeInteger} from '../formats/common/FieldCollector';
import {makeNamesUnique} from '../formats/common/fields';
import {isRecord, readGeometry} from '../formats/geojson/geoJsonGeometry';
import {parseWkt} from '../geometry/wkt';
import {createUnexpectedError, parseJsonReply, type Reply} from './replies';

/** A byte order mark and a type, then at least a count. PostgreSQL writes `\x` before bytes. */
const HEX_WKB_PATTERN = /^(?:\\x|0x)?(0[01][\da-f]{16,})$/i;
const WKT_PATTERN =
  /^\s*(?:SRID=(\d+);)?\s*((?:MULTI|POINT|LINESTRING|POLYGON|GEOMETRYCOLLECTION).*)$/is;
const DETECTION_SAMPLE_COUNT = 20;

/** The reply of a REST SQL endpoint. */
export interface RowSet {
  /** Made unique. */
  columnNames: string[];
  rows: unknown[][];
}

/** Columns may be names or `{name}` objects, and rows arrays or objects. */
export function parseRowSet(reply: Reply): RowSet {
  const {columns, rows} = parseJsonReply(reply);
  if (!Array.isArray(columns) || !Array.isArray(rows)) {
    throw createUnexpectedError(reply);
  }
  const names = columns.map(column => String(isRecord(column) ? column.name : column));
  return {
    columnNames: makeNamesUnique(names.map(name => ({name}))).map(({name}) => name),
    rows: rows.map(row => (Array.isArray(row) ? row : names.map(name => row?.[name]))),
  };
}

function isBlank(value: unknown): boolean {
  return value === null || value === undefined || value === '';
}

/** Reads WKT, EWKT, hex WKB, hex EWKB or GeoJSON. Throws for anything else. */
export function parseGeometryValue(value: unknown): {
  geometry: Geometry | null;
  srid: number | null;
} {
  if (isBlank(value)) {
    return {geometry: null, srid: null};
  }
  const text = typeof value === 'string' ? value : '';
  const hex = HEX_WKB_PATTERN.exec(text)?.[1];
  if (hex) {
    return decodeExtendedWkb(decodeHex(hex));
  }
  const [, srid, wkt] = WKT_PATTERN.exec(text) ?? [];
  if (wkt) {
    return {geometry: parseWkt(wkt), srid: Number(srid) || null};
  }
  const geoJson: unknown = text.startsWith('{') ? JSON.parse(text) : value;
  if (!isRecord(geoJson) || !geoJson.type) {
    throw new TypeError('the value is not WKT, hex WKB or GeoJSON');
  }
  const crsSrid = /EPSG:+(\d+)/.exec(JSON.stringify(geoJson.crs ?? ''))?.[1];
  return {geometry: readGeometry(geoJson), srid: Number(crsSrid ?? WGS84.epsg)};
}

function isGeometryValue(value: unknown): boolean {
  try {
    parseGeometryValue(value);
    return true;
  } catch {
    // Failing to parse is how a column of other values is recognized.
    return false;
  }
}

function findGeometryIndex({columnNames, rows}: RowSet): number {
  return columnNames.findIndex((_, index) => {
    const samples = rows
      .map(row => row[index])
      .filter(value => !isBlank(value))
      .slice(0, DETECTION_SAMPLE_COUNT);
    return samples.length > 0 && samples.every(isGeometryValue);
  });
}

export function describeRowSet(rowSet: RowSet, host: string): RowsDescription {
  const {columnNames, rows} = rowSet;
  const geometryIndex = findGeometryIndex(rowSet);
  const firstValue = rows.map(row => row[geometryIndex]).find(value => !isBlank(value));
  const {srid} = parseGeometryValue(firstValue);
  const columns = columnNames.map((name, index) => {
    const collector = new FieldCollector(host);
    rows.forEach(row => collector.addRecord({value: row[index]}));
    const type = index === geometryIndex ? 'geometry' : collector.getFields()[0]?.type ?? 'char';
    return {name, type} as const;
  });
  return {
    columns,
    rowCount: rows.length,
    geometryColumn: columnNames[geometryIndex] ?? null,
    srid,
  };
}

export function toAttributeValue(value: unknown): AttributeValue {
  if (value instanceof LargeInteger) {
    return value.digits;
  }
  return typeof value === 'object' && value
    ? JSON.stringify(value)
    : (value as AttributeValue) ?? null;
}

/** Returns the type of a geometry value, such as `POLYGON`, or else the value. */
export function formatGeometryValue(value: unknown): AttributeValue {
  return isGeometryValue(value)
    ? parseGeometryValue(value).geometry?.type.toUpperCase() ?? null
    : toAttributeValue(value);
}
