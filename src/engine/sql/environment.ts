import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {getActiveTimeMs} from '../../model/activeTime';
import {isVectorLayer} from '../../model/layer';
import {SQL_TIMEOUT_MS} from '../../model/limits';
import {loadSqlite} from '../database/sqlite';
import type {EngineContext} from '../runtime/EngineContext';
import type {TableCatalog} from './tables';

export type SqlContext = Pick<EngineContext, 'workspace' | 'openAsset'>;

/** All that one statement needs. It is synchronous, so that a Python script can run SQL too. */
export interface SqlEnvironment extends SqlContext, TableCatalog {
  sqlite: Sqlite3Static;
  timeoutMs: number;
  /** On the clock of `getActiveTimeMs`. */
  deadline: number;
}

export function createEnvironment(
  {workspace, openAsset}: SqlContext,
  sqlite: Sqlite3Static,
  timeoutMs = SQL_TIMEOUT_MS,
): SqlEnvironment {
  return {
    workspace,
    openAsset,
    sqlite,
    timeoutMs,
    deadline: getActiveTimeMs() + timeoutMs,
    layers: workspace.layers.filter(isVectorLayer),
    getSelectedIds: layerId => workspace.getSelection(layerId),
  };
}

export async function loadEnvironment(context: SqlContext): Promise<SqlEnvironment> {
  return createEnvironment(context, await loadSqlite());
}
