import type {AppError} from '../../model/errors/AppError';
import {isVectorLayer} from '../../model/layer';
import {isSnapshotBehind, refreshSnapshot} from '../../storage/snapshots';
import {defineWorkspaceStore} from '../context';

interface SnapshotState {
  /** Writes new snapshots, in the background, for the layers whose change log has grown long. */
  refreshStaleSnapshots(): void;
  /** Rewrites the snapshot that a `layerDataDamaged` error names, or else rethrows the error. */
  repair(error: AppError): Promise<void>;
}

export const snapshotStore = defineWorkspaceStore<SnapshotState>(context => {
  const {repository} = context;
  const refreshes = new Map<string, Promise<void>>();
  const repairedLayerIds = new Set<string>();

  function refresh(layerId: string): Promise<void> {
    const running =
      refreshes.get(layerId) ??
      refreshSnapshot(repository, layerId).finally(() => refreshes.delete(layerId));
    refreshes.set(layerId, running);
    return running;
  }

  return {
    refreshStaleSnapshots() {
      const {state} = repository;
      const layers = state.layers
        .filter(isVectorLayer)
        .filter(layer => isSnapshotBehind(state, layer));
      // The log serves until a snapshot succeeds, and the next edit tries again.
      Promise.allSettled(layers.map(layer => refresh(layer.id)));
    },

    async repair(error) {
      const layerId = String(error.parameters.layerId);
      if (repairedLayerIds.has(layerId) && !refreshes.has(layerId)) {
        return;
      }
      repairedLayerIds.add(layerId);
      await refresh(layerId).catch(() => {
        repairedLayerIds.delete(layerId);
        throw error;
      });
    },
  };
});
