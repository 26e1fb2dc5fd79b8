import {getChangeLength} from '../../model/changes/changeSql';
import type {AppError} from '../../model/errors/AppError';
import {isVectorLayer} from '../../model/layer';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {isSnapshotBehind, refreshSnapshot} from '../../storage/snapshots';
import {defineWorkspaceStore} from '../context';

/** A longer change is not sent over the bridge: engine calls wait for a snapshot that has it. */
const MAX_SENT_CHANGE_LENGTH = 8 * BYTES_PER_MEGABYTE;

interface SnapshotState {
  /** Writes new snapshots, in the background, for the layers whose change log has grown long. */
  refreshStaleSnapshots(): void;
  /** True while the change log holds a change that is too large to send or replay. */
  hasOversizedChange(): boolean;
  /** Resolves when snapshots hold all such changes, or could not be written. */
  absorbOversizedChanges(): Promise<void>;
  /** Rewrites the snapshot that a `layerDataDamaged` error names, or else rethrows the error. */
  repair(error: AppError): Promise<void>;
}

export const snapshotStore = defineWorkspaceStore<SnapshotState>(context => {
  const {repository} = context;
  const refreshes = new Map<string, Promise<void>>();
  /** By layer id: the workspace's revision at its latest repair, which is not tried twice. */
  const repairedRevisions = new Map<string, number>();

  function refreshOnce(layerId: string): Promise<void> {
    const running =
      refreshes.get(layerId) ??
      refreshSnapshot(repository, layerId).finally(() => refreshes.delete(layerId));
    refreshes.set(layerId, running);
    return running;
  }

  function findOversizedChange() {
    return repository.state.changeLog.find(
      ({change}) => getChangeLength(change) > MAX_SENT_CHANGE_LENGTH,
    );
  }

  return {
    refreshStaleSnapshots() {
      const {state} = repository;
      const layers = state.layers
        .filter(isVectorLayer)
        .filter(layer => isSnapshotBehind(state, layer));
      // The log serves until a snapshot succeeds, and the next edit tries again.
      Promise.allSettled(layers.map(layer => refreshOnce(layer.id)));
    },

    hasOversizedChange: () => findOversizedChange() !== undefined,

    async absorbOversizedChanges() {
      for (let entry = findOversizedChange(); entry; entry = findOversizedChange()) {
        const [{status}] = await Promise.allSettled([refreshOnce(entry.change.layerId)]);
        if (status === 'rejected') {
          // The other layers must keep working; the engine reports this one when it is read.
          return;
        }
      }
    },

    async repair(error) {
      const layerId = String(error.parameters.layerId);
      const {revision} = repository.state;
      if (repairedRevisions.get(layerId) === revision && !refreshes.has(layerId)) {
        return;
      }
      repairedRevisions.set(layerId, revision);
      await refreshOnce(layerId).catch(() => {
        repairedRevisions.delete(layerId);
        throw error;
      });
    },
  };
});
