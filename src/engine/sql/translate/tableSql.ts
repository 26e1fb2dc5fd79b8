/** The SQL through which a layer's feature table appears under the user's column names. */
import {getAttributeTable, getGeometryTable, SNAPSHOT_TABLE} from '../../../model/featureTable';
import type {SqlColumn} from '../../../model/sql/columns';
import {formatGeometryExpression} from '../geometryValue';
import type {SqlTable} from '../tables';
import {formatIdentifier} from './identifiers';

/** Internal columns. The space keeps them apart from names that users type. */
export const ID_COLUMN = '" id"';
export const SEARCH_COLUMN = '" search"';
export const PROBE_COLUMN = '" probe"';
export const DISTANCE_COLUMN = '" distance"';

export const SEARCH_TABLE = 'spatial_search';
export const UPDATE_VIEW = 'update_target';

/** SQLite attaches ten databases at most. The last slot serves to copy any further layers. */
export const MAX_ATTACHED_LAYER_COUNT = 9;

export function getFeatureTableName({index}: SqlTable): string {
  return index < MAX_ATTACHED_LAYER_COUNT ? `layer${index}.${SNAPSHOT_TABLE}` : `temp.copy${index}`;
}

export function getIdTableName(table: SqlTable): string {
  return `temp.selection${table.index}`;
}

/** NOT INDEXED has no effect on the view of a feature table, so its base tables are read. */
function formatAttributeSource(table: SqlTable): string {
  return `${getAttributeTable(getFeatureTableName(table))} AS f`;
}

function formatWkbLookup(table: SqlTable): string {
  return `(SELECT geom FROM ${getGeometryTable(
    getFeatureTableName(table),
  )} AS g WHERE g.fid = f.fid)`;
}

function formatColumn(table: SqlTable, column: SqlColumn): string {
  const source =
    column.role === 'field'
      ? `f.${column.field.column}`
      : column.role === 'id'
      ? 'f.fid'
      : formatGeometryExpression(formatWkbLookup(table), table.layer.crs);
  return `${source} AS ${formatIdentifier(column.name)}`;
}

function formatRowFilter(table: SqlTable, idExpression: string): string {
  return table.featureIds ? `${idExpression} IN ${getIdTableName(table)}` : 'true';
}

export interface TableSelectOptions {
  columns: SqlColumn[];
  hasIdColumn: boolean;
  /** Keeps SQLite from preferring a temporary attribute index to a lookup by id. */
  isNotIndexed?: boolean;
}

export function formatTableSelect(table: SqlTable, options: TableSelectOptions): string {
  const columns = options.columns.map(column => formatColumn(table, column));
  if (options.hasIdColumn) {
    columns.push(`f.fid AS ${ID_COLUMN}`);
  }
  const source = `${formatAttributeSource(table)}${options.isNotIndexed ? ' NOT INDEXED' : ''}`;
  return `SELECT ${columns.join(', ')} FROM ${source} WHERE ${formatRowFilter(table, 'f.fid')}`;
}

/**
 * Selects the features that a spatial search finds. The enclosing query supplies the search's
 * arguments by comparing with `PROBE_COLUMN` and `DISTANCE_COLUMN`.
 *
 * @param readsFeatures False when the query only counts, which then reads no feature row.
 */
export function formatSearchSelect(
  table: SqlTable,
  searchIndex: number,
  readsFeatures: boolean,
): string {
  const id = `s.${ID_COLUMN}`;
  const columns = [
    ...(readsFeatures ? table.columns.map(column => formatColumn(table, column)) : []),
    `${id} AS ${ID_COLUMN}`,
    `s.${PROBE_COLUMN} AS ${PROBE_COLUMN}`,
    `s.${DISTANCE_COLUMN} AS ${DISTANCE_COLUMN}`,
  ];
  const join = readsFeatures
    ? `JOIN ${formatAttributeSource(table)} NOT INDEXED ON f.fid = ${id}`
    : '';
  return `SELECT ${columns.join(', ')} FROM ${SEARCH_TABLE} AS s ${join}
    WHERE s.${SEARCH_COLUMN} = ${searchIndex}`;
}
