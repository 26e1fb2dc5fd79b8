import type {Change} from '../../model/changes/change';
import {createId} from '../../model/createId';
import {createVectorLayer} from '../../model/createLayer';
import {AppError} from '../../model/errors/AppError';
import {isDatabaseCorruption} from '../../model/errors/storageError';
import {getLayer, type Layer} from '../../model/layer';
import type {Crs} from '../../model/projections/crs';
import type {LayerContent} from '../../model/protocol/import';
import type {DerivedSource} from '../../model/source';
import {Documents} from '../../storage/Documents';
import {applyChangeSet, deleteLayerHistory, revertStep} from '../../storage/history';
import {storeLayerContent, type ContentBuilder} from '../../storage/layerContent';
import type {WorkspaceState, WorkspaceTransaction} from '../../storage/WorkspaceTransaction';
import {defineWorkspaceStore} from '../context';
import {selectionStore} from './selectionStore';
import {snapshotStore} from './snapshotStore';

export interface ApplyOptions {
  /**
   * `VectorLayer.revision` by layer id, as it was when the changes were computed.
   * If one differs, nothing is applied and the call rejects with `layerChanged`.
   */
  expectedRevisions?: Record<string, number>;
  /** Runs in the same transaction, for example to remove the draft that was just saved. */
  updateDocuments?: (documents: Documents) => Promise<void>;
}

interface DerivedLayerOptions<Content extends LayerContent> {
  /** It gets a suffix when taken. */
  name: string;
  crs: Crs;
  origin: DerivedSource['origin'];
  build: ContentBuilder<Content>;
}

/** Every action resolves after its transaction has committed, and changes nothing when it fails. */
interface WorkspaceActions {
  /** Adds a layer without stored features. An empty vector layer is an `addLayer` change instead. */
  addLayer(layer: Layer, index?: number): Promise<void>;
  /** Adds a layer of the features that the engine writes. */
  addDerivedLayer<Content extends LayerContent>(
    options: DerivedLayerOptions<Content>,
  ): Promise<{layerId: string; content: Content}>;
  /** Changes name, visibility, CRS, style and the like, without an undo step. */
  updateLayer<Kind extends Layer = Layer>(
    layerId: string,
    patch: Partial<Kind> | ((layer: Kind) => Partial<Kind>),
  ): Promise<void>;
  /** `index` counts from the top. */
  moveLayer(layerId: string, index: number): Promise<void>;
  /** Also removes the thematic maps of the layer. It cannot be undone. */
  removeLayer(layerId: string): Promise<void>;
  /** Applies the changes as one undo step. A function gets the layers as they are by its turn. */
  applyChanges(
    changes: Change[] | ((layers: Layer[]) => Change[]),
    options?: ApplyOptions,
  ): Promise<void>;
  undo(): Promise<void>;
  redo(): Promise<void>;
}

function assertRevisions(
  transaction: WorkspaceTransaction,
  expectedRevisions: Record<string, number>,
): void {
  for (const [layerId, expectedRevision] of Object.entries(expectedRevisions)) {
    const {name, revision} = transaction.getVectorLayer(layerId);
    if (revision !== expectedRevision) {
      throw new AppError(
        'layerChanged',
        `layer was edited meanwhile: name=${name}, revision=${revision}, expectedRevision=${expectedRevision}`,
        {layerName: name},
      );
    }
  }
}

export const workspaceStore = defineWorkspaceStore<WorkspaceState & WorkspaceActions>(
  (context, set) => {
    const {repository} = context;
    repository.subscribe(state => set(state));

    async function commitEdit(
      apply: (transaction: WorkspaceTransaction) => Promise<Change[]>,
    ): Promise<void> {
      const changes = await repository.update(apply);
      context.getState(selectionStore).deselectDeleted(changes);
      context.getState(snapshotStore).refreshStaleSnapshots();
    }

    function commitRemoval(layerId: string, options: {keepsTables: boolean}): Promise<void> {
      return repository.update(async transaction => {
        await transaction.removeLayer(layerId, options);
        await deleteLayerHistory(transaction, layerId);
      });
    }

    return {
      ...repository.state,

      addLayer: (layer, index) =>
        repository.update(transaction => transaction.addLayer(layer, index)),

      async addDerivedLayer({name, crs, origin, build}) {
        const id = createId();
        const source: DerivedSource = {type: 'derived', origin};
        const content = await storeLayerContent(
          repository,
          id,
          build,
          (transaction, properties) => {
            const options = {id, name, crs, source, fields: [], geometryKinds: []};
            return transaction.addLayer({
              ...createVectorLayer(options, transaction.state.layers),
              ...properties,
            });
          },
        );
        return {layerId: id, content};
      },

      updateLayer: <Kind extends Layer>(
        layerId: string,
        patch: Partial<Kind> | ((layer: Kind) => Partial<Kind>),
      ) =>
        repository.update(transaction => {
          const layer = getLayer(transaction.state.layers, layerId) as Kind;
          transaction.replaceLayer({
            ...layer,
            ...(typeof patch === 'function' ? patch(layer) : patch),
          });
        }),

      moveLayer: (layerId, index) =>
        repository.update(transaction => {
          const layers = transaction.state.layers.filter(layer => layer.id !== layerId);
          layers.splice(index, 0, getLayer(transaction.state.layers, layerId));
          transaction.state = {...transaction.state, layers};
        }),

      async removeLayer(layerId) {
        try {
          await commitRemoval(layerId, {keepsTables: false});
        } catch (error) {
          if (!isDatabaseCorruption(error)) {
            throw error;
          }
          // SQLite cannot drop a table whose pages are damaged.
          await commitRemoval(layerId, {keepsTables: true});
        }
      },

      applyChanges: (changesOrBuilder, {expectedRevisions = {}, updateDocuments} = {}) =>
        commitEdit(async transaction => {
          assertRevisions(transaction, expectedRevisions);
          const changes =
            typeof changesOrBuilder === 'function'
              ? changesOrBuilder(transaction.state.layers)
              : changesOrBuilder;
          if (changes.length > 0) {
            await applyChangeSet(transaction, changes);
          }
          await updateDocuments?.(new Documents(transaction.sql));
          return changes;
        }),

      undo: () => commitEdit(transaction => revertStep(transaction, 'undo')),
      redo: () => commitEdit(transaction => revertStep(transaction, 'redo')),
    };
  },
);
