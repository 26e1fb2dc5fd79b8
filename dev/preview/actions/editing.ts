import {getFeatures} from '../../../src/model/protocol/features';
import {toolStore} from '../../../src/stores/editing/toolStore';
import {selectionStore} from '../../../src/stores/workspace/selectionStore';
import {defineAction} from '../defineAction';

/** Returns the active map tool once its draft is stored. */
export const getActiveTool = defineAction('getActiveTool', async context => {
  await context.getState(toolStore).flush();
  return context.getState(toolStore).tool;
});

export const getMapSelection = defineAction(
  'getMapSelection',
  context => context.getState(selectionStore).selection,
);

export const readLayerFeatures = defineAction(
  'readLayerFeatures',
  (context, params: {layerId: string; featureIds: number[]}) =>
    context.engine.call(getFeatures, params),
);
