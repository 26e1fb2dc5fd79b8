import {getAttributeTable, SNAPSHOT_TABLE} from '../../model/featureTable';
import type {LayerDatabase} from '../database/LayerDatabase';
import type {Statement} from '../database/Statement';

export interface SqlCondition {
  sql: string;
  parameters: string[];
}

export interface RowScan {
  database: LayerDatabase;
  columns: string;
  /** Rows must meet all of them. */
  conditions: SqlCondition[];
  /** `GROUP BY`, `ORDER BY` and `LIMIT` clauses. */
  tail: string;
}

export function createIdCondition(ids: number[]): SqlCondition {
  return {sql: 'fid IN (SELECT value FROM json_each(?))', parameters: [JSON.stringify(ids)]};
}

/** Selects from the layer's feature table and maps each result row with `readRow`. */
export function scanRows<Row>(
  {database, columns, conditions, tail}: RowScan,
  readRow: (statement: Statement) => Row,
): Row[] {
  const where = conditions.map(({sql}) => `(${sql})`).join(' AND ') || 'TRUE';
  const statement = database.prepare(
    `SELECT ${columns} FROM ${getAttributeTable(SNAPSHOT_TABLE)} WHERE ${where} ${tail}`,
  );
  try {
    statement.bindAll(conditions.flatMap(({parameters}) => parameters));
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(readRow(statement));
    }
    return rows;
  } finally {
    statement.finalize();
  }
}
