import {getLayer, isVectorLayer, type Layer} from '../../model/layer';
import {
  getResultFeatureIds,
  getResultRows,
  runSql,
  saveResult,
  type QueryResult,
  type UpdateOutcome,
} from '../../model/protocol/sql';
import {getTableSchema} from '../../model/sql/completion';
import type {WorkspaceContext} from '../context';
import {callForChanges, type ChangeCall} from '../workspace/callForChanges';
import {workspaceStore} from '../workspace/workspaceStore';
import type {QueryRows, QueryTarget, QueryUpdate} from './queryTarget';

export const LOCAL_TARGET_ID = 'local';

function wrapResult({engine}: WorkspaceContext, result: QueryResult): QueryRows {
  const {resultId, columns, rowCount, firstRows, layerId, crs, measureMethods} = result;
  return {
    kind: 'rows',
    columns,
    rowCount,
    crs,
    measureMethods,
    loadRows: async (offset, limit) =>
      Math.min(offset + limit, rowCount) <= firstRows.length
        ? firstRows.slice(offset, offset + limit)
        : engine.call(getResultRows, {resultId, offset, limit, geometryFormat: 'type'}),
    findFeatures:
      layerId === null
        ? null
        : async () => ({layerId, featureIds: await engine.call(getResultFeatureIds, {resultId})}),
    buildLayer: (directory, options) => engine.call(saveResult, {resultId, directory}, options),
  };
}

function wrapUpdate(
  context: WorkspaceContext,
  {result, applyChanges}: ChangeCall<UpdateOutcome>,
): QueryUpdate {
  const {layerId, revision, changes, updatedCount} = result;
  const {layers} = context.getState(workspaceStore);
  return {
    kind: 'update',
    tableName: getLayer(layers, layerId).name,
    updatedCount,
    apply: () => applyChanges(changes, {expectedRevisions: {[layerId]: revision}}),
  };
}

export function createLocalTarget(context: WorkspaceContext, layers: Layer[]): QueryTarget {
  return {
    id: LOCAL_TARGET_ID,
    name: null,
    tables: layers.filter(isVectorLayer).map(getTableSchema),
    async run(sql, signal) {
      const {result, applyChanges} = await callForChanges(context, runSql, {sql}, {signal});
      return result.kind === 'select'
        ? wrapResult(context, result)
        : wrapUpdate(context, {result, applyChanges});
    },
  };
}
