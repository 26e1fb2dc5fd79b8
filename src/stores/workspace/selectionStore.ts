import type {Change} from '../../model/changes/change';
import type {Selection} from '../../model/feature';
import {defineWorkspaceStore} from '../context';

const DOCUMENT_KIND = 'selection';

/** A stable value for selectors: `selection[layerId] ?? NO_SELECTION`. */
export const NO_SELECTION: number[] = [];

export type SelectionMode = 'replace' | 'add' | 'remove' | 'toggle';

interface SelectionState {
  /** Only layers with selected features have an entry. */
  selection: Selection;
  /** Changes the selection of one layer and leaves the other layers' as it is. */
  select(layerId: string, featureIds: number[], mode?: SelectionMode): void;
  /** Replaces the selection of all layers. */
  setSelection(selection: Selection): void;
  clear(): void;
  deselectDeleted(changes: Change[]): void;
  restore(): Promise<void>;
}

function subtractIds(featureIds: number[], removedIds: number[]): number[] {
  const removed = new Set(removedIds);
  return featureIds.filter(featureId => !removed.has(featureId));
}

function combineIds(selectedIds: number[], featureIds: number[], mode: SelectionMode): number[] {
  switch (mode) {
    case 'replace':
      return featureIds;
    case 'add':
      return selectedIds.concat(subtractIds(featureIds, selectedIds));
    case 'remove':
      return subtractIds(selectedIds, featureIds);
    case 'toggle':
      return subtractIds(selectedIds, featureIds).concat(subtractIds(featureIds, selectedIds));
  }
}

export const selectionStore = defineWorkspaceStore<SelectionState>((context, set, get) => {
  const {documents, repository} = context;

  function keepSelectedLayers(selection: Selection): Selection {
    const layerIds = repository.state.layers.map(layer => layer.id);
    return Object.fromEntries(
      Object.entries(selection).filter(
        ([id, featureIds]) => featureIds.length > 0 && layerIds.includes(id),
      ),
    );
  }

  repository.subscribe(({layers}, previousState) => {
    if (layers.length < previousState.layers.length) {
      set({selection: keepSelectedLayers(get().selection)});
    }
  });

  return {
    selection: {},

    select(layerId, featureIds, mode = 'replace') {
      const {selection, setSelection} = get();
      setSelection({
        ...selection,
        [layerId]: combineIds(selection[layerId] ?? [], featureIds, mode),
      });
    },

    setSelection(selection) {
      set({selection: keepSelectedLayers(selection)});
      documents.put(DOCUMENT_KIND, '', get().selection).catch(context.reportError);
    },

    clear: () => get().setSelection({}),

    deselectDeleted(changes) {
      for (const change of changes) {
        if (change.type === 'delete' && get().selection[change.layerId]) {
          get().select(change.layerId, JSON.parse(change.idsJson), 'remove');
        }
      }
    },

    async restore() {
      set({
        selection: keepSelectedLayers((await documents.get<Selection>(DOCUMENT_KIND, '')) ?? {}),
      });
    },
  };
});
