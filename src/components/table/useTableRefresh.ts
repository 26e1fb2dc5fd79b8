import {useEffect} from 'react';
import type {VectorLayer} from '../../model/layer';
import type {FeaturePages} from '../../model/protocol/online';
import {useStore} from '../../stores/context/useStore';
import {tableStore} from '../../stores/table/tableStore';
import {useSelectedIds} from './useTableLayer';

const SEARCH_DEBOUNCE_MS = 250;

/** While `active`, runs the table's query whenever its options or the layer's rows change. */
export function useTableRefresh(
  layer: VectorLayer,
  active: boolean,
  featurePages?: FeaturePages,
): void {
  const {sort, searchText, onlySelection, showLayer, setRowOptions, refresh} = useStore(
    tableStore,
    state => state,
  );
  const selectedIds = useSelectedIds(layer.id);
  const shownIds = onlySelection ? selectedIds : null;
  const {id, state, revision, filter, fields, snapshot} = layer;

  useEffect(() => {
    if (!active) {
      return undefined;
    }
    showLayer(id);
    setRowOptions({featurePages});
    if (state !== 'ready') {
      return undefined;
    }
    const timer = setTimeout(refresh, searchText === '' ? 0 : SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [
    active,
    showLayer,
    setRowOptions,
    refresh,
    id,
    state,
    revision,
    filter,
    fields,
    snapshot,
    featurePages,
    sort,
    searchText,
    shownIds,
  ]);
}
