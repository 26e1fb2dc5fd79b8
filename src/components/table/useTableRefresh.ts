import {useEffect} from 'react';
import type {VectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {tableStore} from '../../stores/table/tableStore';
import {useSelectedIds} from './useTableLayer';

const SEARCH_DEBOUNCE_MS = 250;

/** While `active`, runs the table's query whenever its options or the layer's rows change. */
export function useTableRefresh(layer: VectorLayer, active: boolean): void {
  const {sort, searchText, onlySelection, showLayer, refresh} = useStore(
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
    if (state !== 'ready') {
      return undefined;
    }
    const timer = setTimeout(refresh, searchText === '' ? 0 : SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [
    active,
    showLayer,
    refresh,
    id,
    state,
    revision,
    filter,
    fields,
    snapshot,
    sort,
    searchText,
    shownIds,
  ]);
}
