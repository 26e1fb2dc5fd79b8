import type {AttributeValue} from '../model/feature';
import type {Bounds} from '../model/geometry';
import type {DatabaseTable} from '../model/online/connection';
import {hasErrorCode} from '../model/online/problems';
import type {DatabaseSource} from '../model/onlineLayer';
import {quoteName, quoteString} from '../model/sql/names';
import {formatTableName} from './readTableRows';
import type {SqlEndpoint} from './SqlEndpoint';

const SAMPLE_ROW_COUNT = 100;
const CATALOG_TABLES =
  /^(geometry_columns|geography_columns|spatial_ref_sys|raster_columns|raster_overviews)$/;

const STANDARD_TABLES_SQL = `SELECT table_schema, table_name FROM information_schema.tables
  WHERE table_schema NOT IN ('information_schema', 'pg_catalog', 'topology') ORDER BY 1, 2`;
const SQLITE_TABLES_SQL = `SELECT NULL, name FROM sqlite_master
  WHERE type IN ('table', 'view') AND substr(name, 1, 7) <> 'sqlite_' ORDER BY 2`;
const POSTGIS_COLUMNS_SQL =
  'SELECT f_table_schema, f_table_name, f_geometry_column, srid FROM geometry_columns';
const SQLITE_COLUMNS_SQL =
  'SELECT NULL, f_table_name, f_geometry_column, srid FROM geometry_columns';

/** Resolves to null when the database rejects the statement, as it does that of another dialect. */
async function queryOptional(
  endpoint: SqlEndpoint,
  sql: string,
  signal?: AbortSignal,
): Promise<AttributeValue[][] | null> {
  try {
    return await endpoint.queryRows(sql, signal);
  } catch (error) {
    if (hasErrorCode(error, 'queryRejected', 'serverError')) {
      return null;
    }
    throw error;
  }
}

/** A table with several registered geometry columns is listed once for each. */
export async function listDatabaseTables(
  endpoint: SqlEndpoint,
  signal?: AbortSignal,
): Promise<DatabaseTable[]> {
  const standardRows = await queryOptional(endpoint, STANDARD_TABLES_SQL, signal);
  const tableRows = standardRows ?? (await endpoint.queryRows(SQLITE_TABLES_SQL, signal));
  const isPostgis = standardRows !== null;
  const columnRows = await queryOptional(
    endpoint,
    isPostgis ? POSTGIS_COLUMNS_SQL : SQLITE_COLUMNS_SQL,
    signal,
  );
  return tableRows
    .filter(([, name]) => !CATALOG_TABLES.test(String(name)))
    .flatMap(([schema, name]): DatabaseTable[] => {
      const table = {schema: schema === null ? null : String(schema), name: String(name)};
      const geometries = (columnRows ?? [])
        .filter(row => row[0] === schema && row[1] === name)
        .map(([, , column, srid]) => ({column: String(column), srid: Number(srid), isPostgis}));
      return geometries.length > 0
        ? geometries.map(geometry => ({...table, geometry}))
        : [{...table, geometry: null}];
    });
}

async function listKeyColumns(
  endpoint: SqlEndpoint,
  {schema, name}: DatabaseTable,
  signal?: AbortSignal,
): Promise<string[]> {
  const sql =
    schema === null
      ? `SELECT name FROM pragma_table_info(${quoteString(name)}) WHERE pk > 0 ORDER BY pk`
      : `SELECT column_name FROM information_schema.key_column_usage
         JOIN information_schema.table_constraints USING (constraint_name, table_schema, table_name)
         WHERE constraint_type = 'PRIMARY KEY' AND table_schema = ${quoteString(schema)}
         AND table_name = ${quoteString(name)} ORDER BY ordinal_position`;
  return ((await queryOptional(endpoint, sql, signal)) ?? []).map(([column]) => String(column));
}

/** Uses the planner's statistics where there are some, which spares a scan of the table. */
async function findPostgisExtent(
  endpoint: SqlEndpoint,
  {schema, name}: DatabaseTable,
  column: string,
  signal?: AbortSignal,
): Promise<Bounds | null> {
  const boxQueries = [
    `SELECT ST_EstimatedExtent(${[schema ?? '', name, column].map(quoteString).join(', ')}) AS box`,
    `SELECT ST_Extent(${quoteName(column)}) AS box FROM ${formatTableName(schema, name)}`,
  ];
  for (const boxQuery of boxQueries) {
    const sql = `SELECT ST_XMin(box), ST_YMin(box), ST_XMax(box), ST_YMax(box) FROM (${boxQuery}) AS extent`;
    const [row] = (await queryOptional(endpoint, sql, signal)) ?? [];
    if (row && !row.includes(null)) {
      return row.map(Number) as Bounds;
    }
  }
  return null;
}

export interface TableDescription {
  source: Omit<DatabaseSource, 'connectionId'>;
  /** Null when neither the catalog nor the values declare one. */
  srid: number | null;
  /** Known only for PostGIS. */
  bounds: Bounds | null;
}

/** Finds a table's columns, key and geometry from the catalog and from its first rows. */
export async function describeTable(
  endpoint: SqlEndpoint,
  table: DatabaseTable,
  signal?: AbortSignal,
): Promise<TableDescription> {
  const {schema, name, geometry} = table;
  const sampleSql = `SELECT * FROM ${formatTableName(schema, name)} LIMIT ${SAMPLE_ROW_COUNT}`;
  const sample = await endpoint.describeQuery(sampleSql, signal);
  const geometryColumn = geometry?.column ?? sample.geometryColumn;
  const sampleSrid = geometryColumn === sample.geometryColumn ? sample.srid : null;
  const srid = geometry && geometry.srid > 0 ? geometry.srid : sampleSrid;
  return {
    source: {
      type: 'db',
      schema,
      tableName: name,
      columnNames: sample.columns.map(column => column.name),
      keyColumns: await listKeyColumns(endpoint, table, signal),
      geometryColumn,
      postgisSrid: geometry?.isPostgis ? srid ?? 0 : null,
    },
    srid,
    bounds: geometry?.isPostgis
      ? await findPostgisExtent(endpoint, table, geometry.column, signal)
      : null,
  };
}
