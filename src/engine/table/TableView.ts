import {AppError} from '../../model/errors/AppError';
import type {Field} from '../../model/feature';
import type {VectorLayer} from '../../model/layer';
import type {TableQuery, TableRow} from '../../model/protocol/table';
import {readAttribute, type LayerDatabase} from '../database/LayerDatabase';
import {TEXT_COLLATION} from '../sql/functions/collation';
import {createIdCondition, scanRows, type SqlCondition} from './scanRows';
import {createSearchCondition} from './searchCondition';

/** Up to here, skipping rows with OFFSET is faster than listing all the ids. */
const MAX_SKIPPED_ROW_COUNT = 10_000;
/** Rows are read ahead up to both of these counts. */
const MAX_READ_AHEAD_ROW_COUNT = 2000;
const MAX_READ_AHEAD_VALUE_COUNT = 60_000;

export interface TableViewInput {
  database: LayerDatabase;
  layer: VectorLayer;
  query: TableQuery;
  /** Null where the layer has no filter, or the query shows unselected rows too. */
  filteredIds: number[] | null;
  selectedIds: number[] | null;
}

/** Returns the SQL expression that orders the values of `field`. */
export function getSortKey({type, column}: Field): string {
  return type === 'char' ? `${column} COLLATE ${TEXT_COLLATION}` : column;
}

/** The rows of one query on one revision of a layer. Their ids are listed once, when needed. */
export class TableView {
  readonly conditions: SqlCondition[];
  private readonly sortField: Field | undefined;
  private ids: number[] | null = null;
  /** The rows from index `start` up to `end`, or to the end of the table. */
  private window = {start: 0, end: 0, rows: [] as TableRow[]};

  constructor(readonly input: TableViewInput) {
    const {layer, query, filteredIds, selectedIds} = input;
    this.conditions = [filteredIds, selectedIds].filter(ids => ids !== null).map(createIdCondition);
    if (query.searchText !== '') {
      this.conditions.push(createSearchCondition(layer.fields, query.searchText));
    }
    // A sort by a field that has since been deleted falls back to the id order.
    this.sortField = layer.fields.find(({column}) => column === query.sort?.column);
  }

  getField(column: string): Field {
    const {fields, name: layerName} = this.input.layer;
    const field = fields.find(candidate => candidate.column === column);
    if (!field) {
      throw new AppError('fieldNotFound', `no field: layer=${layerName}, column=${column}`, {
        layerName,
        fieldName: column,
      });
    }
    return field;
  }

  countRows(): number {
    return this.isWholeLayer() ? this.input.layer.featureCount : this.listIds().length;
  }

  /** Empty values sort last, and ties keep the id order. */
  listIds(): number[] {
    const direction = this.input.query.sort?.isDescending ? 'DESC' : 'ASC';
    const order = this.sortField
      ? `${getSortKey(this.sortField)} ${direction} NULLS LAST, fid`
      : 'fid';
    this.ids ??= this.scanIds(`ORDER BY ${order}`);
    return this.ids;
  }

  /**
   * The rows of a sorted page are spread over the whole file, so a page costs as much to read as
   * twenty. They are therefore read ahead, in the direction of scrolling.
   */
  readRows(offset: number, limit: number): TableRow[] {
    if (!this.sortField) {
      return this.readRowsById(this.listPageIds(offset, limit));
    }
    if (offset < this.window.start || offset + limit > this.window.end) {
      const aheadCount = Math.min(
        MAX_READ_AHEAD_ROW_COUNT,
        Math.floor(MAX_READ_AHEAD_VALUE_COUNT / this.input.layer.fields.length),
      );
      const start = offset < this.window.start ? Math.max(0, offset - aheadCount) : offset;
      const end = start + aheadCount + limit;
      this.window = {start, end, rows: this.readRowsById(this.listIds().slice(start, end))};
    }
    const index = offset - this.window.start;
    return this.window.rows.slice(index, index + limit);
  }

  private readRowsById(ids: number[]): TableRow[] {
    const {database, layer} = this.input;
    const columns = ['fid', ...layer.fields.map(({column}) => column)].join(', ');
    const rows = scanRows(
      {database, columns, conditions: [createIdCondition(ids)], tail: ''},
      statement => ({
        id: statement.getNumber(0),
        values: layer.fields.map((field, index) => readAttribute(statement, index + 1, field)),
      }),
    );
    const rowsById = new Map(rows.map(row => [row.id, row]));
    return ids.flatMap(id => rowsById.get(id) ?? []);
  }

  private isWholeLayer(): boolean {
    return this.conditions.length === 0 && !this.sortField;
  }

  /** The two fast paths let a million rows open without a scan. */
  private listPageIds(offset: number, limit: number): number[] {
    const {featureCount, lastFeatureId} = this.input.layer;
    if (this.isWholeLayer() && featureCount === lastFeatureId) {
      return Array.from({length: limit}, (_, index) => offset + index + 1);
    }
    if (this.isWholeLayer() && offset <= MAX_SKIPPED_ROW_COUNT) {
      return this.scanIds(`ORDER BY fid LIMIT ${limit} OFFSET ${offset}`);
    }
    return this.listIds().slice(offset, offset + limit);
  }

  private scanIds(tail: string): number[] {
    const scan = {database: this.input.database, columns: 'fid', conditions: this.conditions, tail};
    return scanRows(scan, statement => statement.getNumber(0));
  }
}
