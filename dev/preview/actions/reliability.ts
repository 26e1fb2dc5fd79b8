import {getWorkspaceDatabasePath} from '../../../src/storage/workspaceDatabase';
import {workspaceListStore} from '../../../src/stores/workspace/workspaceListStore';
import {workspaceStore} from '../../../src/stores/workspace/workspaceStore';
import {defineAction} from '../defineAction';

/** Sets the name of the topmost layer unchecked. React cannot render an object as text. */
export const setUncheckedLayerName = defineAction(
  'setUncheckedLayerName',
  (context, {name}: {name: string | object}) => {
    const {layers, updateLayer} = context.getState(workspaceStore);
    return updateLayer(layers[0].id, {name: name as string});
  },
);

/** Lists a workspace whose database file holds other bytes. */
export const createDamagedWorkspace = defineAction(
  'createDamagedWorkspace',
  async (context, name: string) => {
    const workspaceId = await context.getState(workspaceListStore).create(name);
    await context.services.files.writeText(getWorkspaceDatabasePath(workspaceId), 'not SQLite');
  },
);
