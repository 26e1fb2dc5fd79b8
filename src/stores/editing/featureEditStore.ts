import type {Change} from '../../model/changes/change';
import type {AttributeTexts, Draft, DrawDraft, MoveDraft} from '../../model/editing/tool';
import {AppError} from '../../model/errors/AppError';
import type {Selection} from '../../model/feature';
import {combineIds, type FeatureIds} from '../../model/featureIds';
import type {Position} from '../../model/geometry';
import {getVectorLayer, type Layer} from '../../model/layer';
import {
  buildReshapeChanges,
  findShapeProblem,
  getFeatureDetails,
  type Reshape,
  type ShapeProblem,
} from '../../model/protocol/editing';
import type {Documents} from '../../storage/Documents';
import {defineWorkspaceStore} from '../context';
import {callForChanges} from '../workspace/callForChanges';
import {workspaceStore} from '../workspace/workspaceStore';
import {
  buildAttributeChanges,
  buildDrawChanges,
  getDraftGeometry,
  getLayerGeometry,
} from './draftChanges';
import {removeStoredDraft, toolStore} from './toolStore';

const LAST_VALUES_KIND = 'lastAttributeTexts';

/** Each edit is one undo step. A draft that fails to save stays as it is. */
interface FeatureEditState {
  /** The features drawn since the workspace was opened, which the contrast mask leaves bright. */
  drawnFeatures: Selection;
  /** Returns what makes the shape of a draft invalid, or null. */
  findProblem(draft: Draft): Promise<ShapeProblem | null>;
  /** Saves the active draft and closes its tool. */
  saveDraft(draft: Exclude<Draft, MoveDraft>): Promise<void>;
  /** `target` is the new position of the anchor, in the draft's CRS. */
  saveMove(draft: MoveDraft, target: Position): Promise<void>;
  merge(layerId: string, featureIds: FeatureIds, keptFeatureId: number): Promise<void>;
  /** Returns the attributes of the feature that was last drawn in the layer. */
  loadLastTexts(layerId: string): Promise<AttributeTexts | null>;
}

export const featureEditStore = defineWorkspaceStore<FeatureEditState>((context, set, get) => {
  const {engine, repository} = context;
  const getWorkspace = () => context.getState(workspaceStore);
  const getTools = () => context.getState(toolStore);

  async function applyReshape(
    layerId: string,
    reshape: Reshape,
    updateDocuments?: (documents: Documents) => Promise<void>,
  ): Promise<void> {
    const {result, applyChanges} = await callForChanges(context, buildReshapeChanges, {
      layerId,
      reshape,
    });
    const expectedRevisions = {[layerId]: result.revision};
    await applyChanges(result.changes, {expectedRevisions, updateDocuments});
  }

  async function saveDrawing(draft: DrawDraft): Promise<void> {
    const {layerId, texts} = draft;
    const buildChanges = (layers: Layer[]): Change[] =>
      buildDrawChanges(draft, getVectorLayer(layers, layerId));
    await getWorkspace().applyChanges(buildChanges, {
      async updateDocuments(documents) {
        await removeStoredDraft(documents);
        if (Object.values(texts).some(Boolean)) {
          await documents.put(LAST_VALUES_KIND, layerId, texts);
        }
      },
    });
    const {drawnFeatures} = get();
    const {lastFeatureId} = getVectorLayer(repository.state.layers, layerId);
    set({
      drawnFeatures: {
        ...drawnFeatures,
        [layerId]: combineIds(drawnFeatures[layerId] ?? [], [lastFeatureId], 'add'),
      },
    });
  }

  async function writeDraft(draft: Exclude<Draft, MoveDraft>): Promise<void> {
    const layer = getVectorLayer(repository.state.layers, draft.layerId);
    switch (draft.type) {
      case 'draw':
        return saveDrawing(draft);
      case 'attributes':
        if (
          !(await engine.call(getFeatureDetails, {layerId: layer.id, featureId: draft.featureId}))
        ) {
          throw new AppError('featureChanged', `no feature: featureId=${draft.featureId}`, {
            layerName: layer.name,
          });
        }
        return getWorkspace().applyChanges(buildAttributeChanges(draft, layer), {
          updateDocuments: removeStoredDraft,
        });
      case 'vertices': {
        const {type, featureId, original, edits} = draft;
        const {movesSharedVertices} = getTools().options;
        const reshape = {type, featureId, original, edits, movesSharedVertices};
        return applyReshape(layer.id, reshape, removeStoredDraft);
      }
      default: {
        const {type, featureIds} = draft;
        const reshape = {type, featureIds, cutter: getLayerGeometry(draft, layer)};
        return applyReshape(layer.id, reshape, removeStoredDraft);
      }
    }
  }

  return {
    drawnFeatures: {},

    async findProblem(draft) {
      const geometry = getDraftGeometry(draft);
      const problem = geometry && (await engine.call(findShapeProblem, {geometry}));
      // A feature that came invalid from its file may be corrected in several steps.
      const wasInvalid =
        problem &&
        draft.type === 'vertices' &&
        (await engine.call(findShapeProblem, {geometry: draft.original}));
      return wasInvalid ? null : problem;
    },

    async saveDraft(draft) {
      const problem = await get().findProblem(draft);
      if (problem) {
        throw new AppError('invalidShape', `draft is invalid: reason=${problem.reason}`);
      }
      await getTools().flush();
      await writeDraft(draft);
      getTools().close();
    },

    async saveMove({type, layerId, featureIds, anchor}, target) {
      await applyReshape(layerId, {type, featureIds, from: anchor, to: target});
      getTools().close();
    },

    merge: (layerId, featureIds, keptFeatureId) =>
      applyReshape(layerId, {type: 'merge', featureIds, keptFeatureId}),

    loadLastTexts: layerId => context.documents.get<AttributeTexts>(LAST_VALUES_KIND, layerId),
  };
});
