import type {ServiceType} from '../../../src/model/online/capabilities';
import type {ConnectionForm} from '../../../src/model/online/connection';
import {connectionStore} from '../../../src/stores/online/connectionStore';
import {onlineStatusStore} from '../../../src/stores/online/onlineStatusStore';
import {workspaceListStore} from '../../../src/stores/workspace/workspaceListStore';
import {workspaceStore} from '../../../src/stores/workspace/workspaceStore';
import {addNamedServiceLayer} from '../../onlineLayers';
import {defineAction} from '../defineAction';

/** Adds a WMS or WFS layer to the open workspace, with the default options. */
export const addOnlineLayer = defineAction(
  'addOnlineLayer',
  (context, options: {type: ServiceType; url: string; name: string}) =>
    addNamedServiceLayer(context.getState(workspaceListStore).openContext!, options),
);

export const reloadOnlineLayers = defineAction('reloadOnlineLayers', context =>
  context
    .getState(workspaceStore)
    .layers.forEach(({id}) => context.getState(onlineStatusStore).reload(id)),
);

export const saveConnection = defineAction('saveConnection', (context, form: ConnectionForm) =>
  context.getState(connectionStore).save(form),
);
