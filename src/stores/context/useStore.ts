import {createContext, useContext, useRef} from 'react';
import {useStore as useZustandStore} from 'zustand';
import {workspaceListStore} from '../workspace/workspaceListStore';
import type {AppContext, WorkspaceContext} from './contexts';
import type {StoreDefinition} from './defineStore';

const ReactAppContext = createContext<AppContext | null>(null);

export const AppContextProvider = ReactAppContext.Provider;

export function useAppContext(): AppContext {
  const context = useContext(ReactAppContext);
  if (!context) {
    throw new Error('useAppContext requires an AppContextProvider');
  }
  return context;
}

/** A screen that is still animating out keeps the workspace that has just closed. */
function useLatestWorkspaceContext(): WorkspaceContext | null {
  const listStore = useAppContext().getStore(workspaceListStore);
  const openContext = useZustandStore(listStore, state => state.openContext);
  const latestContext = useRef(openContext);
  latestContext.current = openContext ?? latestContext.current;
  return latestContext.current;
}

export function useWorkspaceContext(): WorkspaceContext {
  const context = useLatestWorkspaceContext();
  if (!context) {
    throw new Error('useWorkspaceContext requires an open workspace');
  }
  return context;
}

/** Subscribes to a part of a store. `selector` must return a stable value; see `useShallow`. */
export function useStore<State, Selected>(
  definition: StoreDefinition<State>,
  selector: (state: State) => Selected,
): Selected {
  const appContext = useAppContext();
  const context = useLatestWorkspaceContext() ?? appContext;
  return useZustandStore(context.getStore(definition), selector);
}
