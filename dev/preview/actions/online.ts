import type {ServiceType} from '../../../src/model/online/capabilities';
import type {ConnectionForm} from '../../../src/model/online/connection';
import {connectionStore} from '../../../src/stores/online/connectionStore';
import {workspaceListStore} from '../../../src/stores/workspace/workspaceListStore';
import {addNamedServiceLayer} from '../../onlineLayers';
import {defineAction} from '../defineAction';

/** Adds a WMS or WFS layer to the open workspace, with the default options. */
export const addOnlineLayer = defineAction(
  'addOnlineLayer',
  (context, options: {type: ServiceType; url: string; name: string}) =>
    addNamedServiceLayer(context.getState(workspaceListStore).openContext!, options),
);

export const saveConnection = defineAction('saveConnection', (context, form: ConnectionForm) =>
  context.getState(connectionStore).save(form),
);
