import type {CallOptions} from '../../bridge/EngineClient';
import {assignFeatures, deleteFeatures} from '../../model/changes/buildChanges';
import type {AttributeValue} from '../../model/feature';
import type {FeatureIds} from '../../model/featureIds';
import {getVectorLayer} from '../../model/layer';
import {buildExpressionChanges} from '../../model/protocol/sql';
import {defineWorkspaceStore} from '../context';
import {callForChanges} from '../workspace/callForChanges';
import {workspaceStore} from '../workspace/workspaceStore';

/** Each action is one transaction and one undo step. */
interface TableEditActions {
  assignValue(
    layerId: string,
    featureIds: FeatureIds,
    fieldName: string,
    value: AttributeValue,
  ): Promise<void>;
  /** Computes `expression` for each selected feature of the layer. */
  assignExpression(
    layerId: string,
    fieldName: string,
    expression: string,
    options?: CallOptions,
  ): Promise<void>;
  deleteRows(layerId: string, featureIds: FeatureIds): Promise<void>;
}

export const tableEditStore = defineWorkspaceStore<TableEditActions>(context => {
  const getWorkspace = () => context.getState(workspaceStore);
  return {
    assignValue: (layerId, featureIds, fieldName, value) =>
      getWorkspace().applyChanges(layers =>
        assignFeatures(getVectorLayer(layers, layerId), featureIds, {
          attributes: {[fieldName]: value},
        }),
      ),

    async assignExpression(layerId, fieldName, expression, options) {
      const {result, applyChanges} = await callForChanges(
        context,
        buildExpressionChanges,
        {layerId, fieldName, expression},
        options,
      );
      await applyChanges(result.changes, {expectedRevisions: {[layerId]: result.revision}});
    },

    deleteRows: (layerId, featureIds) =>
      getWorkspace().applyChanges(layers =>
        deleteFeatures(getVectorLayer(layers, layerId), featureIds),
      ),
  };
});
