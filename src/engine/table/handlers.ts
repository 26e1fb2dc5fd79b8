import {packIds} from '../../model/featureIds';
import {
  countTableRows,
  getFieldStatistics,
  getTableRows,
  listTablePageIds,
  listTableRowIds,
  type TableQuery,
} from '../../model/protocol/table';
import {getPagesContext} from '../online/pagesLayer';
import {handle, type EngineContext, type Handler} from '../runtime/EngineContext';
import {getFilteredFeatureIds} from '../sql/expressions';
import {registerTextFunctions} from '../sql/functions/text';
import {computeStatistics} from './computeStatistics';
import {TableView, type TableViewInput} from './TableView';

/** The table shows one query at a time, and asks for its pages one by one. */
let lastView: TableView | null = null;

function serializeQueryState({query, layer}: TableViewInput): string {
  return JSON.stringify([query, layer.revision, layer.fields]);
}

function isSameInput(first: TableViewInput, second: TableViewInput): boolean {
  return (
    first.database === second.database &&
    first.filteredIds === second.filteredIds &&
    first.selectedIds === second.selectedIds &&
    serializeQueryState(first) === serializeQueryState(second)
  );
}

async function getView(requestContext: EngineContext, query: TableQuery): Promise<TableView> {
  const context = getPagesContext(requestContext, query);
  const {workspace} = context;
  const {layerId, onlySelection} = query;
  const input: TableViewInput = {
    query,
    filteredIds: await getFilteredFeatureIds(context, layerId),
    database: await workspace.getLayerDatabase(layerId),
    layer: workspace.getVectorLayer(layerId),
    selectedIds: onlySelection ? workspace.getSelection(layerId) : null,
  };
  if (!lastView || !isSameInput(lastView.input, input)) {
    registerTextFunctions(input.database.sqlite, input.database.connection);
    lastView = new TableView(input);
  }
  return lastView;
}

export const tableHandlers: Handler[] = [
  handle(countTableRows, async (query, context) => (await getView(context, query)).countRows()),
  handle(getTableRows, async ({query, offset, limit}, context) =>
    (await getView(context, query)).readRows(offset, limit),
  ),
  handle(listTablePageIds, async ({query, offset, limit}, context) =>
    (await getView(context, query)).listPageIds(offset, limit),
  ),
  handle(listTableRowIds, async (query, context) =>
    packIds((await getView(context, query)).listIds()),
  ),
  handle(getFieldStatistics, async ({query, column}, context) =>
    computeStatistics(await getView(context, query), column),
  ),
];
