import type {StoreApi} from 'zustand/vanilla';
import type {Engine, EngineClient} from '../../bridge/EngineClient';
import type {AppServices} from '../../services/AppServices';
import type {Catalog} from '../../storage/Catalog';
import type {Documents} from '../../storage/Documents';
import type {WorkspaceRepository} from '../../storage/WorkspaceRepository';
import type {StoreDefinition} from './defineStore';

/** What stores are made from. */
export interface AppContext {
  services: AppServices;
  engine: Engine;
  /** For the engine's host, and for the addresses of engine assets. */
  engineClient: EngineClient;
  catalog: Catalog;
  /** Documents that all workspaces share. */
  appDocuments: Documents;
  /** For a workspace store, that of this context's workspace or else of the open one. */
  getStore<State>(definition: StoreDefinition<State>): StoreApi<State>;
  getState<State>(definition: StoreDefinition<State>): State;
  /** Shows the user the failure of work that no caller awaits. Cancellations are ignored. */
  reportError(error: unknown): void;
}

export interface WorkspaceContext extends AppContext {
  workspaceId: string;
  repository: WorkspaceRepository;
  /** The workspace's documents. One whose id is a layer id is removed with that layer. */
  documents: Documents;
  /** Aborts when the workspace closes; engine calls are cancelled from then on. */
  closeSignal: AbortSignal;
}
