import type {Change} from '../../model/changes/change';
import type {Selection} from '../../model/feature';
import {combineIds, countIds, type CombineMode, type FeatureIds} from '../../model/featureIds';
import {defineWorkspaceStore} from '../context';

const DOCUMENT_KIND = 'selection';

/** A stable value for selectors: `selection[layerId] ?? NO_SELECTION`. */
export const NO_SELECTION: number[] = [];

interface SelectionState {
  /** Only layers with selected features have an entry. */
  selection: Selection;
  /** Changes the selection of one layer and leaves the other layers' as it is. */
  select(layerId: string, featureIds: FeatureIds, mode?: CombineMode): void;
  /** Replaces the selection of all layers. */
  setSelection(selection: Selection): void;
  clear(): void;
  deselectDeleted(changes: Change[]): void;
  restore(): Promise<void>;
}

export const selectionStore = defineWorkspaceStore<SelectionState>((context, set, get) => {
  const {documents, repository} = context;

  function keepSelectedLayers(selection: Selection): Selection {
    const layerIds = repository.state.layers.map(layer => layer.id);
    return Object.fromEntries(
      Object.entries(selection).filter(
        ([id, featureIds]) => countIds(featureIds) > 0 && layerIds.includes(id),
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
