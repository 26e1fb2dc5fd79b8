import type {LoggedChange} from '../../model/changes/change';
import {getChangeLength} from '../../model/changes/changeSql';
import type {AppError} from '../../model/errors/AppError';
import {isVectorLayer} from '../../model/layer';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {isBulkFieldUpdate} from '../../storage/columnFile';
import {isSnapshotBehind, refreshSnapshot} from '../../storage/snapshots';
import {defineWorkspaceStore} from '../context';
import {ColumnFiles} from './ColumnFiles';

/** A longer change is not sent over the bridge: engine calls wait for a snapshot that has it. */
const MAX_SENT_CHANGE_LENGTH = 8 * BYTES_PER_MEGABYTE;
/** A snapshot occupies the database, so the screens first get this long to show a bulk update. */
const BULK_UPDATE_SNAPSHOT_DELAY_MS = 5000;

interface SnapshotState {
  /** Writes new snapshots, in the background, for the layers whose change log has grown long. */
  refreshStaleSnapshots(): void;
  /** True while the change log holds a change that the engine can be neither sent nor replay. */
  hasUnsendableChange(): boolean;
  /** Resolves when all such changes have a column file or a snapshot, or one could not be written. */
  prepareUnsendableChanges(): Promise<void>;
  /** The same with snapshots alone, for a reader that cannot open a column file. */
  absorbOversizedChanges(): Promise<void>;
  /** The change log for the engine, with its column files. */
  getSendableChangeLog(): LoggedChange[];
  /** Rewrites the snapshot that a `layerDataDamaged` error names, or else rethrows the error. */
  repair(error: AppError): Promise<void>;
}

function isOversized({change}: LoggedChange): boolean {
  return getChangeLength(change) > MAX_SENT_CHANGE_LENGTH;
}

export const snapshotStore = defineWorkspaceStore<SnapshotState>(context => {
  const {repository, closeSignal} = context;
  const columnFiles = new ColumnFiles(repository, closeSignal);
  const refreshes = new Map<string, Promise<void>>();
  /** By layer id: the workspace's revision at its latest repair, which is not tried twice. */
  const repairedRevisions = new Map<string, number>();
  let delayTimer: ReturnType<typeof setTimeout> | undefined;
  closeSignal.addEventListener('abort', () => clearTimeout(delayTimer));

  function refreshOnce(layerId: string): Promise<void> {
    const running =
      refreshes.get(layerId) ??
      refreshSnapshot(repository, layerId).finally(() => refreshes.delete(layerId));
    refreshes.set(layerId, running);
    return running;
  }

  const findOversizedChange = () => repository.state.changeLog.find(isOversized);
  const findUnsendableChange = () =>
    repository.state.changeLog.find(entry => isOversized(entry) && !columnFiles.has(entry));

  /** After a failure the other layers must keep working; the engine reports this one when read. */
  async function tryRefresh({change}: LoggedChange): Promise<boolean> {
    const [{status}] = await Promise.allSettled([refreshOnce(change.layerId)]);
    return status === 'fulfilled';
  }

  async function absorbOversizedChanges(): Promise<void> {
    for (let entry = findOversizedChange(); entry; entry = findOversizedChange()) {
      if (!(await tryRefresh(entry))) {
        return;
      }
    }
  }

  return {
    refreshStaleSnapshots() {
      const {state} = repository;
      const delayedLayerIds = state.changeLog.flatMap(({change}) =>
        isBulkFieldUpdate(change) ? change.layerId : [],
      );
      if (delayedLayerIds.length > 0 && !closeSignal.aborted) {
        delayTimer ??= setTimeout(() => {
          delayTimer = undefined;
          absorbOversizedChanges();
        }, BULK_UPDATE_SNAPSHOT_DELAY_MS);
      }
      const layers = state.layers
        .filter(isVectorLayer)
        .filter(layer => isSnapshotBehind(state, layer) && !delayedLayerIds.includes(layer.id));
      // The log serves until a snapshot succeeds, and the next edit tries again.
      Promise.allSettled(layers.map(layer => refreshOnce(layer.id)));
    },

    hasUnsendableChange: () => findUnsendableChange() !== undefined,

    async prepareUnsendableChanges() {
      for (let entry = findUnsendableChange(); entry; entry = findUnsendableChange()) {
        const hasColumnFile = await columnFiles.tryWrite(entry);
        const needsSnapshot = !hasColumnFile && repository.state.changeLog.includes(entry);
        if (needsSnapshot && !(await tryRefresh(entry))) {
          return;
        }
      }
    },

    absorbOversizedChanges,

    getSendableChangeLog: () => columnFiles.attachFiles(repository.state.changeLog),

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
