import {getLayer} from '../src/model/layer';
import type {ServiceType} from '../src/model/online/capabilities';
import type {DatabaseLayer, OnlineLayer} from '../src/model/onlineLayer';
import type {Crs} from '../src/model/projections/crs';
import type {WorkspaceContext} from '../src/stores/context';
import {
  addDatabaseLayer,
  addServiceLayer,
  type ServiceChoice,
} from '../src/stores/online/addOnlineLayers';
import {connectionStore} from '../src/stores/online/connectionStore';
import {sourceStore} from '../src/stores/online/sourceStore';

interface NamedServiceLayer extends Omit<ServiceChoice, 'capabilities' | 'layer'> {
  type: ServiceType;
  /** As the server lists it. */
  name: string;
}

/** Does what the WMS and WFS tabs do. */
export async function addNamedServiceLayer<Kind extends OnlineLayer>(
  context: WorkspaceContext,
  {type, name, ...choice}: NamedServiceLayer,
): Promise<Kind> {
  const capabilities = await context.getState(sourceStore).connect(type, choice.url);
  const layer = capabilities.layers.find(candidate => candidate.name === name);
  if (!layer) {
    throw new Error(`the server has no such layer: name=${name}`);
  }
  const layerId = await addServiceLayer(context, {...choice, capabilities, layer});
  return getLayer(context.repository.state.layers, layerId) as Kind;
}

/** Does what the Database tab does. */
export async function addNamedTable(
  context: WorkspaceContext,
  connectionId: string,
  tableName: string,
  fallbackCrs?: Crs,
): Promise<DatabaseLayer> {
  const tables = await context.getState(connectionStore).listTables(connectionId);
  const table = tables.find(({name}) => name === tableName);
  if (!table) {
    throw new Error(`the database has no such table: name=${tableName}`);
  }
  const layerId = await addDatabaseLayer(context, {connectionId, table, fallbackCrs});
  return getLayer(context.repository.state.layers, layerId) as DatabaseLayer;
}
