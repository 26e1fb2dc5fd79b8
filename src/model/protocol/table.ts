import type {AttributeValue} from '../feature';
import type {FeatureIds} from '../featureIds';
import {defineMethod} from './method';
import type {FeaturePages} from './online';

/** Which rows of a layer the table shows, within the layer's filter, and in what order. */
export interface TableQuery {
  layerId: string;
  /** `column` is a `Field.column`. Null keeps the id order. */
  sort: {column: string; isDescending: boolean} | null;
  searchText: string;
  onlySelection: boolean;
  /** For an online layer: the features that have been loaded. */
  featurePages?: FeaturePages;
}

export interface TableRow {
  id: number;
  /** In the order of the layer's fields. */
  values: AttributeValue[];
}

export interface NumericStatistics {
  sum: number;
  mean: number;
  median: number;
  /** Of the population. */
  standardDeviation: number;
}

export interface FieldStatistics {
  valueCount: number;
  emptyCount: number;
  distinctCount: number;
  min: AttributeValue;
  max: AttributeValue;
  /** Null unless the field is numeric and has a value. */
  numeric: NumericStatistics | null;
  /** Values that occur more than once, the most frequent first. */
  frequentValues: {value: AttributeValue; count: number}[];
}

export const countTableRows = defineMethod<TableQuery, number>('countTableRows', 'table');

export interface TablePage {
  query: TableQuery;
  offset: number;
  limit: number;
}

export const getTableRows = defineMethod<TablePage, TableRow[]>('getTableRows', 'table');

/** The ids of the rows that `getTableRows` reads. */
export const listTablePageIds = defineMethod<TablePage, number[]>('listTablePageIds', 'table');

export const listTableRowIds = defineMethod<TableQuery, FeatureIds>('listTableRowIds', 'table');

export const getFieldStatistics = defineMethod<
  {query: TableQuery; column: string},
  FieldStatistics
>('getFieldStatistics', 'table');
