import {createVectorLayer} from '../../../src/model/createLayer';
import type {VectorLayer} from '../../../src/model/layer';
import {workspaceListStore} from '../../../src/stores/workspace/workspaceListStore';
import {workspaceStore} from '../../../src/stores/workspace/workspaceStore';
import {defineAction} from '../defineAction';

export const createEmptyWorkspaces = defineAction(
  'createEmptyWorkspaces',
  async (context, names: string[]) => {
    for (const name of names) {
      await context.getState(workspaceListStore).create(name);
    }
  },
);

/** Draws all the features of a layer in one colour, so that a test can find them by pixel. */
export const paintLayer = defineAction(
  'paintLayer',
  (context, {layerId, color}: {layerId: string; color: string}) =>
    context.getState(workspaceStore).updateLayer<VectorLayer>(layerId, ({defaultStyle}) => ({
      styles: {},
      defaultStyle: {
        ...defaultStyle,
        fill: {...defaultStyle.fill, color, opacity: 1},
        outline: {...defaultStyle.outline, color, width: 0.5},
        line: {...defaultStyle.line, color, width: 2},
      },
    })),
);

/** Adds empty layers named `Layer 1` (lowest) to `Layer <count>` to a workspace that has a map. */
export const addEmptyLayers = defineAction('addEmptyLayers', (context, count: number) => {
  const {layers, applyChanges} = context.getState(workspaceStore);
  const source = {type: 'derived', origin: 'drawing'} as const;
  return applyChanges(
    Array.from({length: count}, (_, index) => {
      const options = {name: `Layer ${index + 1}`, crs: layers[0].crs, source};
      const layer = createVectorLayer({...options, fields: [], geometryKinds: ['point']}, layers);
      return {type: 'addLayer', layerId: layer.id, layer};
    }),
  );
});
