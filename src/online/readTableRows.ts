import type {Bounds} from '../model/geometry';
import {ROW_COUNT_COLUMN} from '../model/online/connection';
import type {DatabaseSource} from '../model/onlineLayer';
import {quoteName} from '../model/sql/names';
import type {PageReader} from './PageReader';
import type {SqlEndpoint} from './SqlEndpoint';

const PAGE_ROW_COUNT = 5000;

export function formatTableName(schema: string | null, name: string): string {
  return schema === null ? quoteName(name) : `${quoteName(schema)}.${quoteName(name)}`;
}

function formatSelect({
  schema,
  tableName,
  columnNames,
  geometryColumn,
  postgisSrid,
}: DatabaseSource): string {
  const columns = columnNames.map(name =>
    name === geometryColumn && postgisSrid !== null
      ? `encode(ST_AsEWKB(ST_CurveToLine(${quoteName(name)})), 'hex') AS ${quoteName(name)}`
      : quoteName(name),
  );
  return `SELECT ${columns.join(', ')} FROM ${formatTableName(schema, tableName)}`;
}

/** SQLite repeats its order of rows, but PostgreSQL may start each scan of a large table elsewhere. */
function formatOrder({schema, keyColumns, columnNames}: DatabaseSource): string {
  if (keyColumns.length > 0) {
    return ` ORDER BY ${keyColumns.map(quoteName).join(', ')}`;
  }
  return schema === null
    ? ''
    : ` ORDER BY ${columnNames.map(name => `CAST(${quoteName(name)} AS TEXT)`).join(', ')}`;
}

/** Reads up to `limit` rows of a PostGIS table within `box`. Resolves to true when there are no more. */
export async function readRowsInBox(
  reader: PageReader,
  endpoint: SqlEndpoint,
  source: DatabaseSource,
  box: Bounds | null,
  limit: number,
): Promise<boolean> {
  const filter = box
    ? ` WHERE ${quoteName(source.geometryColumn ?? '')} && ST_MakeEnvelope(${box.join(
        ', ',
      )}, ${Number(source.postgisSrid)})`
    : '';
  const sql = `SELECT *, count(*) OVER () AS ${ROW_COUNT_COLUMN}
    FROM (${formatSelect(source)}${filter} LIMIT ${limit + 1}) AS matches LIMIT ${limit}`;
  const {featureCount, matchedCount} = await reader.read(endpoint.createRequest(sql));
  return featureCount === matchedCount;
}

/**
 * Reads up to `limit` rows in pages. Resolves to true when there are no more. Only an empty page
 * ends the table, since an endpoint may cap its replies.
 */
export async function readTableRows(
  reader: PageReader,
  endpoint: SqlEndpoint,
  source: DatabaseSource,
  limit: number,
): Promise<boolean> {
  const order = formatOrder(source);
  const formatPage = (rowCount: number) =>
    `${formatSelect(source)}${order} LIMIT ${rowCount} OFFSET ${reader.featureCount}`;
  while (reader.featureCount < limit) {
    const sql = formatPage(Math.min(PAGE_ROW_COUNT, limit - reader.featureCount));
    if ((await reader.read(endpoint.createRequest(sql))).featureCount === 0) {
      return true;
    }
  }
  return (await endpoint.queryRows(formatPage(1))).length === 0;
}
