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

  readRows(offset: number, limit: number): TableRow[] {
    const ids = this.listPageIds(offset, limit);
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

  /** The two fast paths let a million rows open without a scan. */
  listPageIds(offset: number, limit: number): number[] {
    const {featureCount, lastFeatureId} = this.input.layer;
    if (this.isWholeLayer() && featureCount === lastFeatureId) {
      return Array.from({length: limit}, (_, index) => offset + index + 1);
    }
    if (this.isWholeLayer() && offset <= MAX_SKIPPED_ROW_COUNT) {
      return this.scanIds(`ORDER BY fid LIMIT ${limit} OFFSET ${offset}`);
    }
    return this.listIds().slice(offset, offset + limit);
  }

  private isWholeLayer(): boolean {
    return this.conditions.length === 0 && !this.sortField;
  }

  private scanIds(tail: string): number[] {
    const scan = {database: this.input.database, columns: 'fid', conditions: this.conditions, tail};
    return scanRows(scan, statement => statement.getNumber(0));
  }
}
