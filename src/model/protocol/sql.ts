import type {Change} from '../changes/change';
import type {AttributeValue, FieldType} from '../feature';
import type {FeatureIds} from '../featureIds';
import type {MeasureMethod} from '../measure/surface';
import type {Crs} from '../projections/crs';
import type {LayerContent} from './import';
import {defineMethod} from './method';
import type {FeaturePages} from './online';

export interface ResultColumn {
  name: string;
  type: FieldType | 'geometry';
}

/** Rows that the engine keeps until the next statement. */
export interface QueryResult {
  kind: 'select';
  resultId: string;
  columns: ResultColumn[];
  rowCount: number;
  /** The first page, which saves a request. A geometry is given as its type. */
  firstRows: AttributeValue[][];
  /** The layer whose features the rows stand for; null when rows merge several features. */
  layerId: string | null;
  /** Of the geometry that a layer made of the rows would have; null without one. */
  crs: Crs | null;
  measureMethods: MeasureMethod[];
}

/** What an UPDATE would change in the layer as it is at `revision`. */
export interface UpdateOutcome {
  kind: 'update';
  layerId: string;
  revision: number;
  /** Empty when they were large, and so were sent as parts: call through `callForChanges`. */
  changes: Change[];
  updatedCount: number;
}

/** Starts SQLite and opens the layers, so that a statement does not wait for that. */
export const prepareSql = defineMethod<{layerIds: string[]; needsSpatialIndex: boolean}, null>(
  'prepareSql',
  'query',
);

/** Runs a SELECT or an UPDATE on the layers of the workspace. */
export const runSql = defineMethod<{sql: string}, QueryResult | UpdateOutcome>('runSql', 'query');

export const getResultRows = defineMethod<
  {resultId: string; offset: number; limit: number; geometryFormat: 'type' | 'wkt'},
  AttributeValue[][]
>('getResultRows', 'query');

/** Returns the distinct features of `QueryResult.layerId` that the rows stand for. */
export const getResultFeatureIds = defineMethod<{resultId: string}, FeatureIds>(
  'getResultFeatureIds',
  'query',
);

/** Writes the rows as the snapshot of a new layer. */
export const saveResult = defineMethod<{resultId: string; directory: string}, LayerContent>(
  'saveResult',
  'query',
);

/** Runs a SELECT and returns its first `limit` rows. It leaves the SQL window's result alone. */
export const selectRows = defineMethod<
  {sql: string; limit: number},
  {columns: ResultColumn[]; rows: AttributeValue[][]; rowCount: number}
>('selectRows', 'job');

/** Rejects with an error that names the field or token; else returns the first few values. */
export const validateExpression = defineMethod<
  {layerId: string; expression: string; featurePages?: FeaturePages},
  {samples: AttributeValue[]}
>('validateExpression', 'table');

export const countMatchingFeatures = defineMethod<{layerId: string; expression: string}, number>(
  'countMatchingFeatures',
  'table',
);

/** Computes "set the field to the expression" for the selected features of the layer. */
export const buildExpressionChanges = defineMethod<
  {layerId: string; fieldName: string; expression: string},
  UpdateOutcome
>('buildExpressionChanges', 'job');
