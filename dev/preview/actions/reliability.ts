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
