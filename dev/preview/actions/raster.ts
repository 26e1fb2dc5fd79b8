import {workspaceStore} from '../../../src/stores/workspace/workspaceStore';
import {importPickedFiles} from '../../importPickedFiles';
import {defineAction} from '../defineAction';

/** Opens the queued image in the map's projection, and shows the screen that places it. */
export const startImagePlacement = defineAction('startImagePlacement', async context => {
  const files = await context.services.documentPicker.pickFiles({startDirectory: null});
  const crs = context.getState(workspaceStore).mapProjection?.crs;
  const [layer] = await importPickedFiles(context, files, {crs});
  // Tests import this file in Node, where React Navigation cannot load.
  const {navigationRef} = await import('../../../src/navigation/navigationRef');
  navigationRef.navigate('ImagePlacement', {layerId: layer.id});
});
