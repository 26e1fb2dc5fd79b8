import {getErrorMessage} from '../../../model/errors/AppError';
import type {FieldDefinition} from '../../../model/feature';
import type {CrsDeclaration} from '../../../model/projections/crs';
import {quoteName} from '../../../model/sql/names';
import {openDatabase, OverlayDatabase} from '../../database/OverlayDatabase';
import type {Statement} from '../../database/Statement';
import type {ByteSource} from '../../io/ByteSource';
import {createDataView, readExactly} from '../common/binary';
import {decodeAscii} from '../common/encoding';
import {
  createDamagedError,
  createNoFeaturesError,
  createRecordError,
  createTruncatedError,
  createUnsupportedError,
} from '../common/errors';
import {assertFieldCount, makeNamesUnique} from '../common/fields';
import {getExtension, openEntry} from '../common/siblings';
import {WGS84_DECLARATION} from '../common/wgs84';
import type {FormatDriver, SourceFeature, VectorReader} from '../driver';
import {createGpkgField, decodeGeometryBlob, toAttributeValue} from './gpkgValues';

/** https://www.sqlite.org/fileformat.html#the_database_header */
const SQLITE_HEADER = {size: 100, magic: 'SQLite format 3', pageSize: 16, pageCount: 28};
const UNDEFINED_GEOGRAPHIC_SRS_ID = 0;

type Row = Record<string, unknown>;

interface GpkgTable {
  name: string;
  geometryColumn: string | null;
  keyColumn: string | null;
  columnNames: string[];
  fields: FieldDefinition[];
}

export const gpkgDriver: FormatDriver = {
  format: 'GeoPackage',

  identify: name => getExtension(name) === '.gpkg',

  async open(name, files) {
    const source = openEntry(name, files);
    assertComplete(source);
    const database = await openDatabase(source);
    try {
      return readLayers(database, source);
    } finally {
      database.close();
    }
  },
};

function assertComplete(source: ByteSource): void {
  const bytes = readExactly(source, 0, SQLITE_HEADER.size);
  if (!decodeAscii(bytes).startsWith(SQLITE_HEADER.magic)) {
    throw createDamagedError(source.name, 'not a SQLite database');
  }
  const header = createDataView(bytes);
  if (
    header.getUint16(SQLITE_HEADER.pageSize) * header.getUint32(SQLITE_HEADER.pageCount) >
    source.size
  ) {
    throw createTruncatedError(source.name);
  }
}

function readLayers(database: OverlayDatabase, source: ByteSource): VectorReader[] {
  const {connection, sqlite} = database;
  const contents = connection.selectObjects(
    'SELECT table_name, lower(data_type) AS data_type FROM gpkg_contents',
  );
  const hasFeatures = contents.some(row => row.data_type === 'features');
  if (!hasFeatures) {
    const isRaster = contents.some(row => row.data_type !== 'attributes');
    throw isRaster
      ? createUnsupportedError(source.name, 'GeoPackage raster')
      : createNoFeaturesError(source.name);
  }
  const geometryColumns = connection.selectObjects(
    'SELECT * FROM gpkg_geometry_columns LEFT JOIN gpkg_spatial_ref_sys USING (srs_id)',
  );
  return contents
    .filter(row => row.data_type === 'features' || row.data_type === 'attributes')
    .flatMap(row => {
      const name = String(row.table_name);
      const geometryRow = geometryColumns.find(
        other => String(other.table_name).toLowerCase() === name.toLowerCase(),
      );
      const columns = connection.selectObjects('SELECT name, type, pk FROM pragma_table_info(?)', [
        name,
      ]);
      if (columns.length === 0) {
        // Some tools leave a dropped table in `gpkg_contents`.
        return [];
      }
      const table = describeTable(
        name,
        columns,
        geometryRow ? String(geometryRow.column_name) : null,
      );
      assertFieldCount(table.fields.length, source.name);
      return {
        kind: 'vector',
        name,
        // A table without geometry takes the CRS of the first one with it.
        crs: readCrs(geometryRow ?? geometryColumns[0] ?? {}),
        fields: table.fields,
        encoding: null,
        estimatedCount: Number(connection.selectValue(`SELECT count(*) FROM ${quoteName(name)}`)),
        *readFeatures({withAttributes}) {
          const ownDatabase = new OverlayDatabase(sqlite, source);
          try {
            yield* readRows(ownDatabase, table, withAttributes, source.name);
          } finally {
            ownDatabase.close();
          }
        },
      };
    });
}

function describeTable(name: string, columns: Row[], geometryColumn: string | null): GpkgTable {
  const keys = columns.filter(column => Number(column.pk) > 0);
  const key = keys.length === 1 && /^integer$/i.test(String(keys[0].type)) ? keys[0] : null;
  const attributes = columns.filter(
    column => column !== key && String(column.name).toLowerCase() !== geometryColumn?.toLowerCase(),
  );
  return {
    name,
    geometryColumn,
    keyColumn: key && String(key.name),
    columnNames: attributes.map(column => String(column.name)),
    fields: makeNamesUnique(
      attributes.map(column => createGpkgField(String(column.name), String(column.type))),
    ),
  };
}

function readCrs(row: Row): CrsDeclaration | null {
  const code = Number(row.organization_coordsys_id);
  if (String(row.organization).toUpperCase() === 'EPSG' && code > 0) {
    return {type: 'epsg', code};
  }
  const text = [row.definition, row.definition_12_063].find(
    value => typeof value === 'string' && value.includes('['),
  );
  if (typeof text === 'string') {
    return {type: 'text', text};
  }
  return row.srs_id === UNDEFINED_GEOGRAPHIC_SRS_ID ? WGS84_DECLARATION : null;
}

function* readRows(
  database: OverlayDatabase,
  table: GpkgTable,
  withAttributes: boolean,
  fileName: string,
): Generator<SourceFeature> {
  const fields = withAttributes ? table.fields : [];
  const columns = [
    table.geometryColumn ? quoteName(table.geometryColumn) : 'NULL',
    ...fields.map((_, index) => quoteName(table.columnNames[index])),
  ];
  const order = table.keyColumn ? `ORDER BY ${quoteName(table.keyColumn)}` : '';
  const statement = database.prepare(
    `SELECT ${columns.join()} FROM ${quoteName(table.name)} ${order}`,
  );
  try {
    for (let recordNumber = 1; statement.step(); recordNumber++) {
      yield readRow(statement, fields, fileName, recordNumber);
    }
  } finally {
    statement.finalize();
  }
}

function readRow(
  statement: Statement,
  fields: FieldDefinition[],
  fileName: string,
  recordNumber: number,
): SourceFeature {
  try {
    return {
      geometry: decodeGeometryBlob(statement.getBlobView(0)),
      values: fields.map((field, index) => toAttributeValue(statement.getValue(index + 1), field)),
    };
  } catch (error) {
    throw createRecordError(fileName, recordNumber, getErrorMessage(error));
  }
}
