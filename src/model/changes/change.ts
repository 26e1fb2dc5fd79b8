import type {AttributeValue} from '../feature';
import type {GeometryExtent} from '../geometryParts';
import type {Layer, VectorLayer} from '../layer';
import type {StoredFile} from '../source';

/**
 * Rows of a feature table. `rowsJson` is an array of `[fid, ...values]` in the order of `columns`,
 * with `geom` as hexadecimal WKB. It stays text so that only SQLite loops over it.
 */
export interface RowsChange {
  type: 'insert' | 'update';
  layerId: string;
  columns: string[];
  rowsJson: string;
  /** Of the new geometries; the layer's extent grows to include it. */
  extent?: GeometryExtent;
}

export interface ChangedIds {
  /** The JSON of a `FeatureIds`: a list or a bitset. */
  idsJson: string;
  /** May be absent for a list. */
  idCount?: number;
}

/** Gives the features the same values, by column. */
export interface AssignChange extends ChangedIds {
  type: 'assign';
  layerId: string;
  values: Record<string, AttributeValue>;
}

export interface DeleteChange extends ChangedIds {
  type: 'delete';
  layerId: string;
}

/**
 * A change too large for JSON, mostly an inverse: inserts or updates rows from a table of the app's
 * database. The engine cannot read that table, and needs a new snapshot or a column file instead.
 */
export interface RestoreChange {
  type: 'restore';
  layerId: string;
  operation: RowsChange['type'];
  columns: string[];
  backupTable: string;
  extent?: GeometryExtent;
}

export type FeatureChange = RowsChange | AssignChange | DeleteChange | RestoreChange;

export type UndoableProperties = Partial<
  Pick<VectorLayer, 'fields' | 'columnCount' | 'styles' | 'defaultStyle' | 'labelRule' | 'filter'>
>;

export type Change =
  | FeatureChange
  | {type: 'setProperties'; layerId: string; properties: UndoableProperties}
  /** Adds an empty layer on top. A redo also brings back its thematic maps, bottom first. */
  | {type: 'addLayer'; layerId: string; layer: VectorLayer; thematicLayers?: Layer[]}
  /** The inverse of `addLayer`; the layer is empty again by then. */
  | {type: 'removeLayer'; layerId: string};

/** The one table of a column file: `fid` and the columns of its change. */
export const COLUMN_FILE_TABLE = 'changed_columns';

/** An entry of the log that the engine replays on a snapshot. */
export interface LoggedChange {
  revision: number;
  change: FeatureChange;
  /** For a `RestoreChange`, a SQLite file from which the engine replays it. It is never stored. */
  columnFile?: StoredFile;
}
