import type {StoreApi} from 'zustand/vanilla';
import {EngineClient} from '../../bridge/EngineClient';
import type {AppServices} from '../../services/AppServices';
import {Catalog} from '../../storage/Catalog';
import {Documents} from '../../storage/Documents';
import {workspaceListStore} from '../workspace/workspaceListStore';
import {backgroundErrorStore} from './backgroundErrorStore';
import type {AppContext} from './contexts';
import {StoreCache, type StoreDefinition} from './defineStore';

export function createAppContext(services: AppServices): AppContext {
  const engineClient = new EngineClient(services.files);
  const catalog = new Catalog(services, notice => context.reportError(notice));
  const stores = new StoreCache<AppContext>();

  function getStore<State>(definition: StoreDefinition<State>): StoreApi<State> {
    if (definition.scope === 'app') {
      return stores.get(definition.initialize, context);
    }
    const {openContext} = context.getState(workspaceListStore);
    if (!openContext) {
      throw new Error('a workspace store was requested while no workspace is open');
    }
    return openContext.getStore(definition);
  }

  const context: AppContext = {
    services,
    engine: engineClient,
    engineClient,
    catalog,
    appDocuments: new Documents(catalog),
    getStore,
    getState: definition => getStore(definition).getState(),
    reportError: error => context.getState(backgroundErrorStore).report(error),
  };
  return context;
}
