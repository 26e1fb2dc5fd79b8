import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AppContext, WorkspaceContext} from './contexts';

type Initializer<Context, State> = (
  context: Context,
  set: StoreApi<State>['setState'],
  get: () => State,
) => State;

/** A zustand store that is created on first use, from the context of its scope. */
export type StoreDefinition<State> =
  | {scope: 'app'; initialize: Initializer<AppContext, State>}
  | {scope: 'workspace'; initialize: Initializer<WorkspaceContext, State>};

/** Defines a store that lives as long as the app. */
export function defineAppStore<State>(
  initialize: Initializer<AppContext, State>,
): StoreDefinition<State> {
  return {scope: 'app', initialize};
}

/** Defines a store that is made anew for each opened workspace. */
export function defineWorkspaceStore<State>(
  initialize: Initializer<WorkspaceContext, State>,
): StoreDefinition<State> {
  return {scope: 'workspace', initialize};
}

/** The stores of one scope. */
export class StoreCache<Context> {
  private readonly stores = new Map<unknown, unknown>();

  get<State>(initialize: Initializer<Context, State>, context: Context): StoreApi<State> {
    if (!this.stores.has(initialize)) {
      this.stores.set(
        initialize,
        createStore<State>((set, get) => initialize(context, set, get)),
      );
    }
    return this.stores.get(initialize) as StoreApi<State>;
  }
}
