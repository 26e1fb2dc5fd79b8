import type {Change, FeatureChange, UndoableProperties} from '../model/changes/change';
import {
  getChangedIdsStatement,
  getChangeStatement,
  getRowsJsonSql,
} from '../model/changes/changeSql';
import {
  getAddColumnsSql,
  getAttributeColumns,
  getCreateTableSql,
  SYSTEM_COLUMNS,
} from '../model/featureTable';
import {mergeBounds} from '../model/geometry';
import {assertLayerReady, type VectorLayer} from '../model/layer';
import {getUniqueName} from '../model/uniqueName';
import type {SqlValue} from '../services/database';
import type {SqlExecutor} from './Database';
import {getFeatureTable, type WorkspaceTransaction} from './WorkspaceTransaction';

async function selectValue<Value>(
  sql: SqlExecutor,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Value> {
  const [{value}] = await sql.execute<{value: Value}>(query, parameters);
  return value;
}

/** Reads what `change` is about to overwrite. SQLite encodes it, so no row passes through here. */
async function readInverse(
  sql: SqlExecutor,
  layer: VectorLayer,
  change: FeatureChange,
): Promise<FeatureChange> {
  const layerId = layer.id;
  const ids = getChangedIdsStatement(change);
  if (change.type === 'insert') {
    const query = `WITH changed(id) AS (${ids.sql}) SELECT json_group_array(id) AS value FROM changed`;
    return {type: 'delete', layerId, idsJson: await selectValue(sql, query, ids.parameters)};
  }
  const columns =
    change.type === 'delete'
      ? [...SYSTEM_COLUMNS, ...getAttributeColumns(layer.columnCount)]
      : change.type === 'assign'
      ? Object.keys(change.values)
      : change.columns;
  const query = `SELECT ${getRowsJsonSql(columns)} AS value
                 FROM ${getFeatureTable(layerId)} WHERE fid IN (${ids.sql})`;
  const rowsJson = await selectValue<string>(sql, query, ids.parameters);
  return {type: change.type === 'delete' ? 'insert' : 'update', layerId, columns, rowsJson};
}

async function applyFeatureChange(
  transaction: WorkspaceTransaction,
  change: FeatureChange,
): Promise<Change> {
  const {sql} = transaction;
  const layer = {...transaction.getVectorLayer(change.layerId)};
  assertLayerReady(layer);
  const table = getFeatureTable(layer.id);
  const inverse = await readInverse(sql, layer, change);
  const statement = getChangeStatement(table, change);
  await sql.execute(statement.sql, statement.parameters);

  if (change.type === 'insert' || change.type === 'delete') {
    const rowCount = await selectValue<number>(sql, 'SELECT changes() AS value');
    const lastId = await selectValue<number | null>(sql, `SELECT max(fid) AS value FROM ${table}`);
    layer.featureCount += change.type === 'insert' ? rowCount : -rowCount;
    layer.lastFeatureId = Math.max(layer.lastFeatureId, lastId ?? 0);
  }
  if ('extent' in change && change.extent) {
    layer.bounds = mergeBounds(layer.bounds, change.extent.bounds);
    layer.geometryKinds = [...new Set([...layer.geometryKinds, ...change.extent.geometryKinds])];
  }

  const revision = transaction.state.revision + 1;
  await sql.execute('INSERT INTO change_log VALUES (?, ?, ?)', [
    revision,
    layer.id,
    JSON.stringify(change),
  ]);
  const changeLog = [...transaction.state.changeLog, {revision, change}];
  transaction.state = {...transaction.state, revision, changeLog};
  transaction.replaceLayer({...layer, revision});
  return inverse;
}

async function setProperties(
  transaction: WorkspaceTransaction,
  layerId: string,
  {columnCount = 0, ...properties}: UndoableProperties,
): Promise<Change> {
  const previous = transaction.getVectorLayer(layerId);
  assertLayerReady(previous);
  // Columns are never dropped, so undoing a new field leaves `columnCount` as it is.
  const layer = {
    ...previous,
    ...properties,
    columnCount: Math.max(columnCount, previous.columnCount),
  };
  for (const statement of getAddColumnsSql(getFeatureTable(layerId), previous.columnCount, layer)) {
    await transaction.sql.execute(statement);
  }
  transaction.replaceLayer(layer);
  const keys = Object.keys(properties) as (keyof UndoableProperties)[];
  return {
    type: 'setProperties',
    layerId,
    properties: Object.fromEntries(keys.map(key => [key, previous[key]])),
  };
}

/** Applies one change within the transaction and returns the change that reverts it. */
export async function applyChange(
  transaction: WorkspaceTransaction,
  change: Change,
): Promise<Change> {
  const {layerId} = change;
  switch (change.type) {
    case 'setProperties':
      return setProperties(transaction, layerId, change.properties);
    case 'addLayer': {
      const takenNames = transaction.state.layers.map(layer => layer.name);
      await transaction.addLayer({
        ...change.layer,
        name: getUniqueName(change.layer.name, takenNames),
      });
      await transaction.sql.execute(getCreateTableSql(getFeatureTable(layerId), change.layer));
      return {type: 'removeLayer', layerId};
    }
    case 'removeLayer': {
      const layer = {...transaction.getVectorLayer(layerId), snapshot: null};
      await transaction.removeLayer(layerId);
      return {type: 'addLayer', layerId, layer};
    }
    default:
      return applyFeatureChange(transaction, change);
  }
}
