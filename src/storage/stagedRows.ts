/** Rows of a large edit wait in a table, so that the app never holds them all as text. */
import type {RowsChange} from '../model/changes/change';
import {getSelectRowsStatement} from '../model/changes/changeSql';
import type {SqlExecutor} from './Database';

/** Creates `table` if need be. A row replaces an earlier one with its id. */
export async function stageRows(
  sql: SqlExecutor,
  table: string,
  change: RowsChange,
): Promise<void> {
  const columnDefinitions = ['fid INTEGER PRIMARY KEY', ...change.columns];
  await sql.execute(`CREATE TABLE IF NOT EXISTS ${table} (${columnDefinitions.join()})`);
  const rows = getSelectRowsStatement(change);
  await sql.execute(`INSERT OR REPLACE INTO ${table} ${rows.sql}`, rows.parameters);
}
