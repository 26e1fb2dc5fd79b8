import {getField} from '../../../src/model/changes/buildChanges';
import {createLayerBase} from '../../../src/model/createLayer';
import {getVectorLayer} from '../../../src/model/layer';
import type {Crs} from '../../../src/model/projections/crs';
import {getFeatures} from '../../../src/model/protocol/features';
import {identifyStore} from '../../../src/stores/editing/identifyStore';
import {layerSchemaStore} from '../../../src/stores/editing/layerSchemaStore';
import {toolStore} from '../../../src/stores/editing/toolStore';
import {selectionStore} from '../../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../../src/stores/workspace/workspaceStore';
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

/** Adds a thematic map that colors the given values of a field and leaves the others undrawn. */
export const addThematicColors = defineAction(
  'addThematicColors',
  (context, params: {layerId: string; fieldName: string; colors: Record<string, string>}) => {
    const {layers, addLayer} = context.getState(workspaceStore);
    const baseLayer = getVectorLayer(layers, params.layerId);
    const {column} = getField(baseLayer, params.fieldName);
    const categories = Object.entries(params.colors).map(([value, color]) => ({value, color}));
    return addLayer({
      ...createLayerBase({name: params.fieldName, crs: baseLayer.crs}, layers),
      kind: 'thematic',
      baseLayerId: baseLayer.id,
      theme: {type: 'individual', column, categories, otherColor: null},
    });
  },
);

/** Adds an empty point layer named Survey. As the first layer, it gives the map its CRS. */
export const addEmptyLayer = defineAction('addEmptyLayer', (context, crs: Crs) =>
  context.getState(layerSchemaStore).createLayer({name: 'Survey', kind: 'point', crs, fields: []}),
);

/** Undoes the last edit, and closes the feature sheet and clears the selection that it left. */
export const revertLastEdit = defineAction('revertLastEdit', context => {
  context.getState(identifyStore).close();
  context.getState(selectionStore).clear();
  return context.getState(workspaceStore).undo();
});
