import type {Layer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';

/** Undefined once the layer is removed. */
export function useLayer(layerId: string): Layer | undefined {
  return useStore(workspaceStore, state => state.layers.find(layer => layer.id === layerId));
}
