import {getLayer} from '../../model/layer';
import type {Crs} from '../../model/projections/crs';
import {canShareMap, createMapProjection} from '../../model/projections/mapProjection';
import {defineWorkspaceStore} from '../context';
import {workspaceStore} from '../workspace/workspaceStore';

interface LayerCrsState {
  /** True when `crs` must go to every layer, since Earth and NonEarth layers cannot share a map. */
  affectsAllLayers(crs: Crs): boolean;
  /** Changes how the layer's coordinates are read; the coordinates stay. */
  assignCrs(layerId: string, crs: Crs): Promise<void>;
}

export const layerCrsStore = defineWorkspaceStore<LayerCrsState>((context, _set, get) => ({
  affectsAllLayers(crs) {
    const {layers} = context.repository.state;
    return (
      layers.length > 1 && layers[0].crs.kind === 'nonEarth' && !canShareMap(layers[0].crs, crs)
    );
  },

  assignCrs(layerId, crs) {
    if (!get().affectsAllLayers(crs)) {
      return context.getState(workspaceStore).updateLayer(layerId, {crs});
    }
    return context.repository.update(transaction => {
      const layers = transaction.state.layers.map(layer => ({...layer, crs}));
      const mapProjection = createMapProjection(crs, getLayer(layers, layerId).bounds);
      transaction.state = {...transaction.state, layers, mapProjection};
    });
  },
}));
