import type {Change, FeatureChange, UndoableProperties} from '../model/changes/change';
import {getChangeStatements, getOperation} from '../model/changes/changeSql';
import {getAddColumnsSql, getCreateFeatureTableSql} from '../model/featureTable';
import {mergeExtents} from '../model/geometryParts';
import {assertLayerReady} from '../model/layer';
import {getUniqueName} from '../model/uniqueName';
import {executeAll, selectValue} from './Database';
import {createInverseChange} from './inverseChange';
import {getFeatureTable, type WorkspaceTransaction} from './WorkspaceTransaction';

async function applyFeatureChange(
  transaction: WorkspaceTransaction,
  change: FeatureChange,
): Promise<Change> {
  const {sql} = transaction;
  const layer = {...transaction.getVectorLayer(change.layerId)};
  assertLayerReady(layer);
  const table = getFeatureTable(layer.id);
  const inverse = await createInverseChange(sql, layer, change);
  for (const statement of getChangeStatements(table, change)) {
    await sql.execute(statement.sql, statement.parameters);
  }

  const operation = getOperation(change);
  if (operation !== 'update') {
    const rowCount = await selectValue<number>(sql, 'SELECT changes() AS value');
    const lastId = await selectValue<number | null>(sql, `SELECT max(fid) AS value FROM ${table}`);
    layer.featureCount += operation === 'insert' ? rowCount : -rowCount;
    layer.lastFeatureId = Math.max(layer.lastFeatureId, lastId ?? 0);
  }
  if ('extent' in change && change.extent) {
    Object.assign(layer, mergeExtents(layer, change.extent));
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
  await executeAll(
    transaction.sql,
    getAddColumnsSql(getFeatureTable(layerId), previous.columnCount, layer),
  );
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
      for (const layer of [change.layer, ...(change.thematicLayers ?? [])]) {
        const takenNames = transaction.state.layers.map(({name}) => name);
        await transaction.addLayer({...layer, name: getUniqueName(layer.name, takenNames)});
      }
      await executeAll(
        transaction.sql,
        getCreateFeatureTableSql(getFeatureTable(layerId), change.layer),
      );
      return {type: 'removeLayer', layerId};
    }
    case 'removeLayer': {
      const layer = {...transaction.getVectorLayer(layerId), snapshot: null};
      const thematicLayers = transaction.state.layers
        .filter(other => other.kind === 'thematic' && other.baseLayerId === layerId)
        .reverse();
      await transaction.removeLayer(layerId);
      return {type: 'addLayer', layerId, layer, thematicLayers};
    }
    default:
      return applyFeatureChange(transaction, change);
  }
}
