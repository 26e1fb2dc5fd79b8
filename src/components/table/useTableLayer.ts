import type {FeatureIds} from '../../model/featureIds';
import {useStore} from '../../stores/context/useStore';
import {findTableLayer, tableStore, type TableLayer} from '../../stores/table/tableStore';
import {NO_SELECTION, selectionStore} from '../../stores/workspace/selectionStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';

export function useTableLayer(): TableLayer | undefined {
  const layers = useStore(workspaceStore, state => state.layers);
  const layerId = useStore(tableStore, state => state.layerId);
  const selection = useStore(selectionStore, state => state.selection);
  return findTableLayer(layers, layerId, Object.keys(selection));
}

export function useSelectedIds(layerId: string | undefined): FeatureIds {
  return useStore(selectionStore, state => state.selection[layerId ?? ''] ?? NO_SELECTION);
}
