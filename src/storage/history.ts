/** A history step holds the changes that revert it: first to undo it, then to redo it. */
import type {Change} from '../model/changes/change';
import {applyChange} from './applyChange';
import {executeAll, type SqlExecutor} from './Database';
import {BACKUP_TABLE_PREFIX} from './inverseChange';
import type {WorkspaceState, WorkspaceTransaction} from './WorkspaceTransaction';

export const MAX_UNDO_STEPS = 200;

export async function readHistoryFlags(
  sql: SqlExecutor,
): Promise<Pick<WorkspaceState, 'canUndo' | 'canRedo'>> {
  const rows = await sql.execute<{is_undone: number}>('SELECT DISTINCT is_undone FROM history');
  return {canUndo: rows.some(row => !row.is_undone), canRedo: rows.some(row => row.is_undone)};
}

/** Drops the backup tables of deleted steps and updates the undo and redo flags. */
async function finishHistoryChange(transaction: WorkspaceTransaction): Promise<void> {
  const unusedTables = await transaction.sql.execute<{name: string}>(
    `SELECT name FROM sqlite_master WHERE name GLOB '${BACKUP_TABLE_PREFIX}*'
     EXCEPT SELECT backup_table FROM history`,
  );
  await executeAll(
    transaction.sql,
    unusedTables.map(({name}) => `DROP TABLE ${name}`),
  );
  const flags = await readHistoryFlags(transaction.sql);
  transaction.state = {...transaction.state, ...flags};
}

async function applyStep(
  transaction: WorkspaceTransaction,
  changes: Change[],
  step: number,
  isUndone: boolean,
): Promise<void> {
  for (const change of changes) {
    const inverse = await applyChange(transaction, change);
    await transaction.sql.execute('INSERT INTO history VALUES (?, ?, ?, ?, ?)', [
      step,
      Number(isUndone),
      change.layerId,
      inverse.type === 'restore' ? inverse.backupTable : null,
      JSON.stringify(inverse),
    ]);
  }
  await finishHistoryChange(transaction);
}

/** Applies the changes as one new undo step. */
export async function applyChangeSet(
  transaction: WorkspaceTransaction,
  changes: Change[],
): Promise<void> {
  const {sql} = transaction;
  const [{step}] = await sql.execute<{step: number}>(
    'SELECT ifnull(max(step), 0) + 1 AS step FROM history WHERE NOT is_undone',
  );
  await sql.execute('DELETE FROM history WHERE is_undone OR step <= ?', [step - MAX_UNDO_STEPS]);
  await applyStep(transaction, changes, step, false);
}

/** Undoes the latest step or redoes the earliest undone one. Returns the changes it applied. */
export async function revertStep(
  transaction: WorkspaceTransaction,
  direction: 'undo' | 'redo',
): Promise<Change[]> {
  const isUndo = direction === 'undo';
  const stepQuery = isUndo
    ? 'SELECT max(step) FROM history WHERE NOT is_undone'
    : 'SELECT min(step) FROM history WHERE is_undone';
  const rows = await transaction.sql.execute<{step: number; json: string}>(
    `SELECT step, json FROM history WHERE step = (${stepQuery}) ORDER BY rowid DESC`,
  );
  const changes: Change[] = rows.map(row => JSON.parse(row.json));
  if (rows.length > 0) {
    await transaction.sql.execute('DELETE FROM history WHERE step = ?', [rows[0].step]);
    await applyStep(transaction, changes, rows[0].step, isUndo);
  }
  return changes;
}

/** Removes the layer's changes from every step. */
export async function deleteLayerHistory(
  transaction: WorkspaceTransaction,
  layerId: string,
): Promise<void> {
  await transaction.sql.execute('DELETE FROM history WHERE layer_id = ?', [layerId]);
  await finishHistoryChange(transaction);
}
