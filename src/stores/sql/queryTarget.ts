import type {CallOptions} from '../../bridge/EngineClient';
import type {AttributeValue} from '../../model/feature';
import type {FeatureIds} from '../../model/featureIds';
import type {MeasureMethod} from '../../model/measure/surface';
import type {Crs} from '../../model/projections/crs';
import type {LayerContent} from '../../model/protocol/import';
import type {ResultColumn} from '../../model/protocol/sql';
import type {TableSchema} from '../../model/sql/completion';

export interface QueryRows {
  kind: 'rows';
  columns: ResultColumn[];
  rowCount: number;
  /** Of the rows' geometry; null without one. */
  crs: Crs | null;
  measureMethods: MeasureMethod[];
  /** A geometry is given as its type, such as `POLYGON`. */
  loadRows(offset: number, limit: number): Promise<AttributeValue[][]>;
  /** Finds the map features behind the rows; null when there are none. */
  findFeatures: (() => Promise<{layerId: string; featureIds: FeatureIds}>) | null;
  /** Writes the rows as a layer's snapshot, for "Save as layer" and for export. */
  buildLayer(directory: string, options?: CallOptions): Promise<LayerContent>;
  /** Replaces the default of "Save as layer", which adds a layer of `buildLayer`. */
  saveAsLayer?(name: string): Promise<void>;
}

/** An UPDATE that is ready to be saved. */
export interface QueryUpdate {
  kind: 'update';
  tableName: string;
  updatedCount: number;
  apply(): Promise<void>;
}

/** Where the SQL window runs its statement: the workspace's layers, or a database connection. */
export interface QueryTarget {
  id: string;
  /** Null for the local tables, whose name is translated. */
  name: string | null;
  /** For completion and for the lists of tables and fields. */
  tables: TableSchema[];
  /** `signal` aborts on Cancel and after `SQL_TIMEOUT_MS`. */
  run(sql: string, signal: AbortSignal): Promise<QueryRows | QueryUpdate>;
}
