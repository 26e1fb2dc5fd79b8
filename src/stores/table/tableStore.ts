import type {CallOptions} from '../../bridge/EngineClient';
import {serializeError, type SerializedError} from '../../model/errors/AppError';
import type {CombineMode} from '../../model/featureIds';
import {isVectorLayer, type Layer, type VectorLayer} from '../../model/layer';
import {isOnlineFeatureLayer, type OnlineFeatureLayer} from '../../model/onlineLayer';
import {
  countTableRows,
  getFieldStatistics,
  getTableRows,
  listTablePageIds,
  listTableRowIds,
  type FieldStatistics,
  type TableQuery,
  type TableRow,
} from '../../model/protocol/table';
import {readTableRows} from '../../storage/readTableRows';
import {defineWorkspaceStore} from '../context';
import {selectionStore} from '../workspace/selectionStore';

type RowOptions = Omit<TableQuery, 'layerId'>;

/** The outcome of a query. Each refresh makes a new one. */
export interface TableResult {
  query: TableQuery;
  rowCount: number;
}

interface TableState extends RowOptions {
  /** Null until a layer has been shown; see `findTableLayer`. */
  layerId: string | null;
  result: TableResult | null;
  /** The row that the user asked to go to. Each request is a new object. */
  scrollRequest: {rowIndex: number} | null;
  isSearchOpen: boolean;
  isRefreshing: boolean;
  error: SerializedError | null;
  /** Starts the table's worker ahead of time, since that takes longer than opening any table. */
  startWorker(): void;
  showLayer(layerId: string): void;
  /** Switches to a layer with selected features, unless the shown one has some. */
  showSelectedLayer(): void;
  setRowOptions(options: Partial<RowOptions>): void;
  toggleSearch(): void;
  goToRow(rowIndex: number): void;
  /** Runs the query again. Calls made while it runs are served by one further run. */
  refresh(): Promise<void>;
  /** Stops a slow search or sort and goes back to the plain table. */
  cancelRefresh(): void;
  loadRows(query: TableQuery, offset: number, limit: number): Promise<TableRow[]>;
  loadStatistics(query: TableQuery, column: string, options: CallOptions): Promise<FieldStatistics>;
  selectRows(query: TableQuery, mode: CombineMode): Promise<void>;
}

const DEFAULT_ROW_OPTIONS: RowOptions = {
  sort: null,
  searchText: '',
  onlySelection: false,
  featurePages: undefined,
};

export type TableLayer = VectorLayer | OnlineFeatureLayer;

export function isTableLayer(layer: Layer): layer is TableLayer {
  return isVectorLayer(layer) || isOnlineFeatureLayer(layer);
}

/** Returns the chosen layer; failing that one with a selection, or the topmost, local ones first. */
export function findTableLayer(
  layers: Layer[],
  layerId: string | null,
  selectedLayerIds: string[],
): TableLayer | undefined {
  const tableLayers = layers.filter(isTableLayer);
  return (
    tableLayers.find(({id}) => id === layerId) ??
    tableLayers.find(({id}) => selectedLayerIds.includes(id)) ??
    tableLayers.find(isVectorLayer) ??
    tableLayers[0]
  );
}

/**
 * Fast path, "scattered rows": the rows of such a page lie all over the snapshot, which the engine
 * loads megabytes at a time. The workspace database reads only the rows themselves.
 */
function hasScatteredRows({sort, searchText, onlySelection, featurePages}: TableQuery): boolean {
  return !featurePages && (sort !== null || searchText !== '' || onlySelection);
}

export const tableStore = defineWorkspaceStore<TableState>((context, set, get) => {
  const {engine} = context;
  let controller = new AbortController();
  let isStale = false;

  async function runQuery(): Promise<void> {
    const {layerId, sort, searchText, onlySelection, featurePages} = get();
    if (layerId === null) {
      return;
    }
    const query = {layerId, sort, searchText: searchText.trim(), onlySelection, featurePages};
    controller = new AbortController();
    try {
      const rowCount = await engine.call(countTableRows, query, {signal: controller.signal});
      if (get().layerId === layerId) {
        set({result: {query, rowCount}, error: null});
      }
    } catch (error) {
      if (!isStale && get().layerId === layerId) {
        set({error: serializeError(error)});
      }
    }
  }

  return {
    ...DEFAULT_ROW_OPTIONS,
    layerId: null,
    result: null,
    scrollRequest: null,
    isSearchOpen: false,
    isRefreshing: false,
    error: null,

    startWorker: () => context.engineClient.startLane('table'),

    showLayer(layerId) {
      if (layerId !== get().layerId) {
        set({...DEFAULT_ROW_OPTIONS, layerId, result: null, error: null});
      }
    },

    showSelectedLayer() {
      const selectedLayerIds = Object.keys(context.getState(selectionStore).selection);
      if (selectedLayerIds.length > 0 && !selectedLayerIds.includes(get().layerId ?? '')) {
        get().showLayer(selectedLayerIds[0]);
      }
    },

    setRowOptions: options => set(options),

    goToRow: rowIndex => set({scrollRequest: {rowIndex}}),

    toggleSearch: () => set({isSearchOpen: !get().isSearchOpen, searchText: ''}),

    async refresh() {
      isStale = true;
      if (get().isRefreshing) {
        return;
      }
      set({isRefreshing: true});
      while (isStale) {
        isStale = false;
        await runQuery();
      }
      set({isRefreshing: false});
    },

    cancelRefresh() {
      // With neither to drop, the same query would only start again.
      isStale = get().sort !== null || get().searchText !== '';
      set({sort: null, searchText: ''});
      controller.abort();
    },

    async loadRows(query, offset, limit) {
      const page = {query, offset, limit};
      if (!hasScatteredRows(query)) {
        return engine.call(getTableRows, page);
      }
      const featureIds = await engine.call(listTablePageIds, page);
      return readTableRows(context.repository, query.layerId, featureIds);
    },

    loadStatistics: (query, column, options) =>
      engine.call(getFieldStatistics, {query, column}, options),

    async selectRows(query, mode) {
      const featureIds = await engine.call(listTableRowIds, query);
      context.getState(selectionStore).select(query.layerId, featureIds, mode);
    },
  };
});
