import type {StoreApi} from 'zustand/vanilla';
import type {CallOptions, Engine} from '../../bridge/EngineClient';
import {AppError, createCancellation} from '../../model/errors/AppError';
import type {Method} from '../../model/protocol/method';
import {Documents} from '../../storage/Documents';
import {WorkspaceRepository} from '../../storage/WorkspaceRepository';
import type {AppContext, WorkspaceContext} from '../context';
import {StoreCache, type StoreDefinition} from '../context/defineStore';
import {layerImportStore} from './layerImportStore';
import {selectionStore} from './selectionStore';
import {snapshotStore} from './snapshotStore';

export interface OpenWorkspace {
  context: WorkspaceContext;
  close(): Promise<void>;
}

/** An engine whose calls end with the workspace, and which repairs a damaged snapshot. */
function createWorkspaceEngine(getContext: () => WorkspaceContext): Engine {
  async function callOnce<Params, Result>(
    method: Method<Params, Result>,
    params: Params,
    options?: CallOptions,
  ): Promise<Result> {
    const {closeSignal, engineClient, getState} = getContext();
    if (getState(snapshotStore).hasUnsendableChange()) {
      await getState(snapshotStore).prepareUnsendableChanges();
    }
    if (closeSignal.aborted) {
      throw createCancellation();
    }
    return engineClient.call(method, params, options);
  }

  return {
    async call(method, params, options) {
      try {
        return await callOnce(method, params, options);
      } catch (error) {
        if (!(error instanceof AppError && error.code === 'layerDataDamaged')) {
          throw error;
        }
        await getContext().getState(snapshotStore).repair(error);
        return callOnce(method, params, options);
      }
    },
    subscribeToRestart(listener) {
      const {closeSignal, engineClient} = getContext();
      const unsubscribe = engineClient.subscribeToRestart(listener);
      closeSignal.addEventListener('abort', unsubscribe);
      return unsubscribe;
    },
  };
}

function connectEngine(context: WorkspaceContext): void {
  const {engineClient, repository} = context;
  repository.waitForReaders = () => engineClient.waitForPendingCalls();
  repository.subscribe(({layers}, previousState) => {
    for (const {id} of previousState.layers) {
      if (!layers.some(layer => layer.id === id)) {
        engineClient.invalidateLayer(id);
      }
    }
  });
  engineClient.setWorkspace(() => ({
    ...repository.state,
    changeLog: context.getState(snapshotStore).getSendableChangeLog(),
    selection: context.getState(selectionStore).selection,
  }));
  engineClient.startLane('view');
  if (repository.state.layers.length === 0) {
    // The user's next step is to open a file.
    engineClient.startLane('open');
  }
}

export async function openWorkspaceContext(
  app: AppContext,
  workspaceId: string,
): Promise<OpenWorkspace> {
  const repository = await WorkspaceRepository.open(app.services, workspaceId);
  const stores = new StoreCache<WorkspaceContext>();
  const closeController = new AbortController();

  function getStore<State>(definition: StoreDefinition<State>): StoreApi<State> {
    return definition.scope === 'app'
      ? app.getStore(definition)
      : stores.get(definition.initialize, context);
  }

  const context: WorkspaceContext = {
    ...app,
    workspaceId,
    repository,
    engine: createWorkspaceEngine(() => context),
    documents: new Documents(repository.database),
    closeSignal: closeController.signal,
    getStore,
    getState: definition => getStore(definition).getState(),
    // Work that outlives its workspace fails on the closed database, which is of no interest.
    reportError: error => !closeController.signal.aborted && app.reportError(error),
  };
  connectEngine(context);
  await context.getState(selectionStore).restore().catch(context.reportError);
  context.getState(snapshotStore).refreshStaleSnapshots();
  context.getState(layerImportStore).resumeImports();

  async function closeContext(): Promise<void> {
    closeController.abort();
    app.engineClient.setWorkspace(null);
    await repository.close();
  }

  return {context, close: closeContext};
}
