import type {SerializedError} from '../../model/errors/AppError';
import {DEVICE_OFFLINE, isTransientProblem} from '../../model/online/problems';
import {isOnlineLayer} from '../../model/onlineLayer';
import {defineWorkspaceStore} from '../context';
import {networkStore} from './networkStore';

/** The delay doubles for as long as a server keeps failing. */
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 60_000;

/** How the servers of the online layers answer. None of it is stored. */
export interface OnlineStatus {
  isOnline: boolean;
  /** What kept the latest frame of a layer from being complete. */
  problemsByLayerId: Record<string, SerializedError | undefined>;
  /** A layer is drawn again when its number changes. */
  attemptsByLayerId: Record<string, number | undefined>;
  /** What was cached before this time is requested again. */
  reloadTimesByLayerId: Record<string, number | undefined>;
  reportProblem(layerId: string, problem: SerializedError | null): void;
  /** Requests again the layers that have a problem. */
  retry(): void;
  reload(layerId: string): void;
}

export function getLayerProblem(status: OnlineStatus, layerId: string): SerializedError | null {
  return status.isOnline ? status.problemsByLayerId[layerId] ?? null : DEVICE_OFFLINE;
}

export const onlineStatusStore = defineWorkspaceStore<OnlineStatus>((context, set, get) => {
  const network = context.getStore(networkStore);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function listOnlineLayerIds(): string[] {
    return context.repository.state.layers.filter(isOnlineLayer).map(layer => layer.id);
  }

  function listLayerIds(hasProblem: (problem: SerializedError) => boolean): string[] {
    return listOnlineLayerIds().filter(layerId => {
      const problem = get().problemsByLayerId[layerId];
      return problem && hasProblem(problem);
    });
  }

  function redrawLayers(layerIds: string[]): void {
    const attempts = get().attemptsByLayerId;
    const nextAttempts = layerIds.map(layerId => [layerId, (attempts[layerId] ?? 0) + 1]);
    set({attemptsByLayerId: {...attempts, ...Object.fromEntries(nextAttempts)}});
  }

  function scheduleRetry(): void {
    if (!get().isOnline || listLayerIds(isTransientProblem).length === 0) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    retryTimer ??= setTimeout(() => {
      retryTimer = undefined;
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      redrawLayers(listLayerIds(isTransientProblem));
    }, retryDelayMs);
  }

  const unsubscribe = network.subscribe(({isOnline}, previous) => {
    if (isOnline !== previous.isOnline) {
      set({isOnline, problemsByLayerId: {}});
      redrawLayers(listOnlineLayerIds());
    }
  });
  context.closeSignal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(retryTimer);
  });

  return {
    isOnline: network.getState().isOnline,
    problemsByLayerId: {},
    attemptsByLayerId: {},
    reloadTimesByLayerId: {},

    reportProblem(layerId, problem) {
      const {problemsByLayerId} = get();
      if (problemsByLayerId[layerId]?.message !== problem?.message) {
        set({problemsByLayerId: {...problemsByLayerId, [layerId]: problem ?? undefined}});
      }
      scheduleRetry();
    },

    retry() {
      // The system may report no connection where a local server answers, so the servers are asked.
      if (!get().isOnline) {
        const problems = listOnlineLayerIds().map(layerId => [layerId, DEVICE_OFFLINE]);
        set({isOnline: true, problemsByLayerId: Object.fromEntries(problems)});
      }
      redrawLayers(listLayerIds(() => true));
    },

    reload(layerId) {
      set({reloadTimesByLayerId: {...get().reloadTimesByLayerId, [layerId]: Date.now()}});
      redrawLayers([layerId]);
    },
  };
});
