/** https://www.geopackage.org/spec120/ */

import type {FieldDefinition} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import {createEmptyExtent, extendExtent, getGeometryBounds} from '../../model/geometryParts';
import {WGS84, type Crs} from '../../model/projections/crs';
import {quoteName} from '../../model/sql/names';
import {getUniqueName} from '../../model/uniqueName';
import {WkbEncoder} from '../../model/wkb/encodeWkb';
import {openDatabase, type OverlayDatabase} from '../database/OverlayDatabase';
import {formatWkt} from '../projections/wkt/formatWkt';
import {ByteWriter, CHUNK_BYTES} from './ByteWriter';
import type {ExportJob, ExportPlan} from './ExportJob';
import {warnAbout} from './warnings';

const APPLICATION_ID = 0x47504b47;
const USER_VERSION = 10200;
const CUSTOM_SRS_ID = 100_000;
/** Flags of the geometry header: little-endian, and with an XY envelope or empty. */
const HEADER_FLAGS = {point: 0x01, withEnvelope: 0x03, empty: 0x11};
/** The `z` and `m` of a geometry column. */
const ORDINATE = {prohibited: 0, optional: 2};

const METADATA_SQL = `
  PRAGMA application_id = ${APPLICATION_ID};
  PRAGMA user_version = ${USER_VERSION};
  PRAGMA journal_mode = OFF;
  BEGIN;
  CREATE TABLE gpkg_spatial_ref_sys (
    srs_name TEXT NOT NULL, srs_id INTEGER NOT NULL PRIMARY KEY, organization TEXT NOT NULL,
    organization_coordsys_id INTEGER NOT NULL, definition TEXT NOT NULL, description TEXT);
  INSERT INTO gpkg_spatial_ref_sys VALUES
    ('Undefined Cartesian SRS', -1, 'NONE', -1, 'undefined', NULL),
    ('Undefined geographic SRS', 0, 'NONE', 0, 'undefined', NULL);
  CREATE TABLE gpkg_contents (
    table_name TEXT NOT NULL PRIMARY KEY, data_type TEXT NOT NULL, identifier TEXT UNIQUE,
    description TEXT DEFAULT '',
    last_change DATETIME NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ','now')),
    min_x DOUBLE, min_y DOUBLE, max_x DOUBLE, max_y DOUBLE, srs_id INTEGER,
    CONSTRAINT fk_gc_r_srs_id FOREIGN KEY (srs_id) REFERENCES gpkg_spatial_ref_sys(srs_id));
  CREATE TABLE gpkg_geometry_columns (
    table_name TEXT NOT NULL, column_name TEXT NOT NULL, geometry_type_name TEXT NOT NULL,
    srs_id INTEGER NOT NULL, z TINYINT NOT NULL, m TINYINT NOT NULL,
    CONSTRAINT pk_geom_cols PRIMARY KEY (table_name, column_name),
    CONSTRAINT uk_gc_table_name UNIQUE (table_name),
    CONSTRAINT fk_gc_tn FOREIGN KEY (table_name) REFERENCES gpkg_contents(table_name),
    CONSTRAINT fk_gc_srs FOREIGN KEY (srs_id) REFERENCES gpkg_spatial_ref_sys (srs_id));`;

export function planGeoPackage(job: ExportJob): ExportPlan {
  const timeFields = job.fields.filter(field => field.type === 'date' && field.dateKind === 'time');
  return {
    warnings: warnAbout(
      'storedAsText',
      timeFields.map(field => field.name),
    ),
    passCount: 1,
    async *write() {
      const database = await openDatabase(null);
      try {
        fillDatabase(database, job);
        yield* database.file.readChunks(CHUNK_BYTES);
      } finally {
        database.close();
      }
    },
  };
}

function getColumnType(
  {type, width, dateKind = 'date'}: FieldDefinition,
  maxCharacterCount: number,
): string {
  const dateType = {date: 'DATE', dateTime: 'DATETIME', time: 'TEXT'}[dateKind];
  const textType = width ? `TEXT(${Math.max(width, maxCharacterCount)})` : 'TEXT';
  return {char: textType, int: 'INTEGER', float: 'REAL', logical: 'BOOLEAN', date: dateType}[type];
}

/** Single and multiple geometries of one kind share the multiple type, which more tools open. */
function getGeometryType(types: Set<Geometry['type']>): string {
  const [first = 'Geometry', ...others] = [...types].sort(
    (one, other) => other.length - one.length,
  );
  return others.every(type => first === `Multi${type}`) ? first : 'Geometry';
}

function promoteGeometry(geometry: Geometry, columnType: string): Geometry {
  return columnType === `Multi${geometry.type}` && geometry.type !== 'GeometryCollection'
    ? ({...geometry, type: columnType, coordinates: [geometry.coordinates]} as Geometry)
    : geometry;
}

/** Returns the `srs_id`. */
function insertCrs({connection}: OverlayDatabase, crs: Crs, job: ExportJob): number {
  const code = crs.id === `EPSG:${crs.epsg}` ? crs.epsg : null;
  const srsId = code ?? CUSTOM_SRS_ID;
  connection.exec('INSERT OR IGNORE INTO gpkg_spatial_ref_sys VALUES (?, ?, ?, ?, ?, NULL)', {
    bind: [crs.name, srsId, code ? 'EPSG' : 'NONE', srsId, formatWkt(crs, 'ogc', job.assets)],
  });
  return srsId;
}

function createBlobEncoder(srsId: number): (geometry: Geometry) => Uint8Array {
  const writer = new ByteWriter();
  const wkbEncoder = new WkbEncoder();
  return geometry => {
    const bounds = getGeometryBounds(geometry);
    const envelope =
      bounds && geometry.type !== 'Point' ? [bounds[0], bounds[2], bounds[1], bounds[3]] : [];
    const flags = envelope.length > 0 ? HEADER_FLAGS.withEnvelope : HEADER_FLAGS.point;
    writer.writeAscii('GP');
    writer.writeBytes([0, bounds ? flags : HEADER_FLAGS.empty]);
    writer.writeInt32(srsId);
    envelope.forEach(value => writer.writeFloat64(value));
    writer.writeBytes(wkbEncoder.encode(geometry));
    return writer.takeBytes();
  };
}

function fillDatabase(database: OverlayDatabase, job: ExportJob): void {
  const {connection} = database;
  const {fields, summary} = job;
  // SQLite and GeoPackage reserve these prefixes.
  const table = job.name.replace(/^(?=gpkg|sqlite_)/i, '_');
  const fieldNames = fields.map(field => field.name);
  const [idColumn, geometryColumn] = ['fid', 'geom'].map(name => getUniqueName(name, fieldNames));
  const geometryType = getGeometryType(summary.geometryTypes);
  const columns = [
    `${idColumn} INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL`,
    `${geometryColumn} ${geometryType.toUpperCase()}`,
    ...fields.map(
      (field, index) =>
        `${quoteName(field.name)} ${getColumnType(field, summary.fields[index].maxCharacterCount)}`,
    ),
  ];
  connection.exec(METADATA_SQL);
  connection.exec(`CREATE TABLE ${quoteName(table)} (${columns.join(', ')})`);
  insertCrs(database, WGS84, job);
  const srsId = insertCrs(database, job.crs, job);

  const encodeBlob = createBlobEncoder(srsId);
  const extent = createEmptyExtent();
  const statement = database.prepare(
    `INSERT INTO ${quoteName(table)} VALUES (${columns.map(() => '?').join()})`,
  );
  try {
    for (const {geometry, values} of job.readFeatures()) {
      statement
        .bindAll([null, geometry && encodeBlob(promoteGeometry(geometry, geometryType)), ...values])
        .step();
      statement.reset();
      if (geometry) {
        extendExtent(extent, geometry);
      }
    }
  } finally {
    statement.finalize();
  }

  connection.exec(
    `INSERT INTO gpkg_contents (table_name, data_type, identifier, min_x, min_y, max_x, max_y, srs_id)
     VALUES (?, 'features', ?, ?, ?, ?, ?, ?)`,
    {bind: [table, table, ...(extent.bounds ?? [null, null, null, null]), srsId]},
  );
  const ordinates = [summary.hasZ, summary.hasM].map(isPresent =>
    isPresent ? ORDINATE.optional : ORDINATE.prohibited,
  );
  connection.exec('INSERT INTO gpkg_geometry_columns VALUES (?, ?, ?, ?, ?, ?)', {
    bind: [table, geometryColumn, geometryType.toUpperCase(), srsId, ...ordinates],
  });
  connection.exec('COMMIT');
}
