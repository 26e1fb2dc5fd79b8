import type {FeatureChange} from '../model/changes/change';
import {getChangedIdsStatement, getOperation, type SqlStatement} from '../model/changes/changeSql';
import {createId} from '../model/createId';
import {getAttributeColumns, SYSTEM_COLUMNS} from '../model/featureTable';
import type {VectorLayer} from '../model/layer';
import {BYTES_PER_MEGABYTE} from '../model/limits';
import {selectValue, type SqlExecutor} from './Database';
import {getRowsJsonSql} from './rowsJson';
import {selectChangedIds} from './selectChangedIds';
import {getFeatureTable} from './WorkspaceTransaction';

export const BACKUP_TABLE_PREFIX = 'backup_';

/** Larger data is kept in a backup table, so that it never passes through the app thread. */
export const MAX_INVERSE_JSON_BYTES = 2 * BYTES_PER_MEGABYTE;
const JSON_BYTES_PER_VALUE = 8;

function getOverwrittenColumns(layer: VectorLayer, change: FeatureChange): string[] {
  if (change.type === 'delete') {
    return [...SYSTEM_COLUMNS, ...getAttributeColumns(layer.columnCount)];
  }
  return change.type === 'assign' ? Object.keys(change.values) : change.columns;
}

/** `rows` is the FROM and WHERE of the rows to be saved. */
async function fitsInJson(
  sql: SqlExecutor,
  columns: string[],
  rows: SqlStatement,
): Promise<boolean> {
  const sizes = [
    `count(*) * ${(columns.length + 1) * JSON_BYTES_PER_VALUE}`,
    ...columns.map(column => `${column === 'geom' ? 2 : 1} * total(octet_length(${column}))`),
  ];
  const query = `SELECT ${sizes.join(' + ')} AS value ${rows.sql}`;
  return (await selectValue<number>(sql, query, rows.parameters)) <= MAX_INVERSE_JSON_BYTES;
}

/** Saves what `change` is about to overwrite, and returns the change that puts it back. */
export async function createInverseChange(
  sql: SqlExecutor,
  layer: VectorLayer,
  change: FeatureChange,
): Promise<FeatureChange> {
  const layerId = layer.id;
  const ids = getChangedIdsStatement(change);
  if (getOperation(change) === 'insert') {
    return {type: 'delete', layerId, ...(await selectChangedIds(sql, ids))};
  }

  const operation = change.type === 'delete' ? 'insert' : 'update';
  const columns = getOverwrittenColumns(layer, change);
  const rows = `FROM ${getFeatureTable(layerId)} WHERE fid IN (${ids.sql})`;
  if (!(await fitsInJson(sql, columns, {sql: rows, parameters: ids.parameters}))) {
    const backupTable = BACKUP_TABLE_PREFIX + createId();
    await sql.execute(
      `CREATE TABLE ${backupTable} AS SELECT ${['fid', ...columns].join()} ${rows}`,
      ids.parameters,
    );
    return {type: 'restore', layerId, operation, columns, backupTable};
  }
  const query = `SELECT ${getRowsJsonSql(columns)} AS value ${rows}`;
  return {
    type: operation,
    layerId,
    columns,
    rowsJson: await selectValue(sql, query, ids.parameters),
  };
}
