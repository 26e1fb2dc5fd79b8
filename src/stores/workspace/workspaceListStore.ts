import {serializeError, type SerializedError} from '../../model/errors/AppError';
import type {WorkspaceSummary} from '../../model/workspace';
import {WorkspaceRepository} from '../../storage/WorkspaceRepository';
import {defineAppStore, type WorkspaceContext} from '../context';
import {openWorkspaceContext, type OpenWorkspace} from './openWorkspaceContext';

interface WorkspaceListState {
  /** Most recently changed first; null until `load` has succeeded. */
  workspaces: WorkspaceSummary[] | null;
  loadError: SerializedError | null;
  /** A workspace stays open, and its imports go on, until another opens or it is deleted. */
  openContext: WorkspaceContext | null;
  load(): Promise<void>;
  /** Resolves to the new workspace's id. */
  create(name: string): Promise<string>;
  rename(workspaceId: string, name: string): Promise<void>;
  remove(workspaceId: string): Promise<void>;
  open(workspaceId: string): Promise<WorkspaceContext>;
  close(): Promise<void>;
}

export const workspaceListStore = defineAppStore<WorkspaceListState>((context, set, get) => {
  const {catalog, services} = context;
  let openWorkspace: OpenWorkspace | null = null;
  let transition: Promise<unknown> = Promise.resolve();

  /** Opening, closing and deleting take turns. */
  function enqueueTransition<Result>(run: () => Promise<Result>): Promise<Result> {
    const result = transition.then(run);
    transition = Promise.allSettled([result]);
    return result;
  }

  async function closeWorkspace(): Promise<void> {
    const closing = openWorkspace;
    openWorkspace = null;
    set({openContext: null});
    await closing?.close();
  }

  async function recordChange(workspaceId: string, layerCount: number): Promise<void> {
    await catalog.recordChange(workspaceId, Date.now(), layerCount);
    await get().load();
  }

  async function switchWorkspace(workspaceId: string): Promise<WorkspaceContext> {
    if (openWorkspace?.context.workspaceId !== workspaceId) {
      await closeWorkspace();
      openWorkspace = await openWorkspaceContext(context, workspaceId);
      const {repository, reportError} = openWorkspace.context;
      repository.subscribe(({layers}) =>
        recordChange(workspaceId, layers.length).catch(reportError),
      );
      set({openContext: openWorkspace.context});
    }
    return openWorkspace.context;
  }

  return {
    workspaces: null,
    loadError: null,
    openContext: null,

    async load() {
      try {
        set({workspaces: await catalog.listWorkspaces(), loadError: null});
      } catch (error) {
        set({loadError: serializeError(error)});
      }
    },

    async create(name) {
      const workspaceId = await catalog.createWorkspace(name, async id => {
        await WorkspaceRepository.create(services, id);
        return 0;
      });
      await get().load();
      return workspaceId;
    },

    async rename(workspaceId, name) {
      await catalog.renameWorkspace(workspaceId, name);
      await get().load();
    },

    remove: workspaceId =>
      enqueueTransition(async () => {
        if (openWorkspace?.context.workspaceId === workspaceId) {
          await closeWorkspace();
        }
        await catalog.deleteWorkspace(workspaceId);
        await get().load();
      }),

    open: workspaceId => enqueueTransition(() => switchWorkspace(workspaceId)),
    close: () => enqueueTransition(closeWorkspace),
  };
});
