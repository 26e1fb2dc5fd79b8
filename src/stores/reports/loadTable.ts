import {formatAttribute} from '../../i18n/attributes';
import type {AttributeValue} from '../../model/feature';
import {assertLayerReady, getVectorLayer} from '../../model/layer';
import {selectRows, type ResultColumn} from '../../model/protocol/sql';
import {countTableRows, getTableRows} from '../../model/protocol/table';
import type {TableProps} from '../../model/reports/report';
import type {WorkspaceContext} from '../context';
import type {TableContent} from './drawing/drawTable';

/** More than fits across any page; it bounds the work of measuring a cell. */
const MAX_CELL_LENGTH = 400;

interface TableValues {
  columns: ResultColumn[];
  rows: AttributeValue[][];
  rowCount: number;
}

async function readLayerRows(
  {engine, repository}: WorkspaceContext,
  {source, layerId, columns}: TableProps,
  limit: number,
  signal: AbortSignal,
): Promise<TableValues> {
  const layer = getVectorLayer(repository.state.layers, layerId ?? '');
  assertLayerReady(layer);
  const query = {
    layerId: layer.id,
    sort: null,
    searchText: '',
    onlySelection: source === 'selection',
  };
  const rowCount = await engine.call(countTableRows, query, {signal});
  const rows = await engine.call(getTableRows, {query, offset: 0, limit}, {signal});
  const isShown = (_: unknown, index: number) => columns.includes(layer.fields[index].column);
  return {
    columns: layer.fields.filter(isShown),
    rows: rows.map(row => row.values.filter(isShown)),
    rowCount,
  };
}

export function hasTableSource({source, sql, layerId, columns}: TableProps): boolean {
  return source === 'query' ? sql.trim() !== '' : layerId !== null && columns.length > 0;
}

/** Returns the first `limit` rows of a table frame as text, and the count of all its rows. */
export async function loadTable(
  context: WorkspaceContext,
  props: TableProps,
  limit: number,
  signal: AbortSignal,
): Promise<TableContent> {
  const {columns, rows, rowCount}: TableValues =
    props.source === 'query'
      ? await context.engine.call(selectRows, {sql: props.sql, limit}, {signal})
      : await readLayerRows(context, props, limit, signal);
  function formatCell(value: AttributeValue, index: number): string {
    const {type} = columns[index];
    return value === null
      ? ''
      : formatAttribute(type === 'geometry' ? undefined : type, value).slice(0, MAX_CELL_LENGTH);
  }
  return {
    columns: columns.map(({name, type}) => ({name, isNumeric: type === 'int' || type === 'float'})),
    rows: rows.map(row => row.map(formatCell)),
    rowCount,
  };
}
