import {useCallback} from 'react';
import type {OnlineFeatureLayer} from '../../model/onlineLayer';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {loadPagesLayer} from '../../stores/online/pagesLayer';
import {useLatestResult} from '../controls';

export function usePagesLayer(layer: OnlineFeatureLayer, loadsWholeLayer = false) {
  const context = useWorkspaceContext();
  return useLatestResult(
    useCallback(
      () => loadPagesLayer(context, layer, {loadsWholeLayer}),
      [context, layer, loadsWholeLayer],
    ),
  );
}
