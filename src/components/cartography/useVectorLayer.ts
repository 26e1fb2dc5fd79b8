import {isVectorLayer, type VectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';

/** Undefined once the layer is removed. */
export function useVectorLayer(layerId: string): VectorLayer | undefined {
  return useStore(workspaceStore, state =>
    state.layers.filter(isVectorLayer).find(layer => layer.id === layerId),
  );
}
