import {getResultRows, runSql} from '../../src/model/protocol/sql';
import type {WorkspaceContext} from '../../src/stores/context';

/** Runs a SELECT as the SQL window does, and returns all its rows. */
export async function queryRows({engine}: WorkspaceContext, sql: string): Promise<unknown[][]> {
  const outcome = await engine.call(runSql, {sql});
  if (outcome.kind === 'update') {
    throw new Error(`expected a SELECT: sql=${sql}`);
  }
  const {resultId, rowCount: limit} = outcome;
  return engine.call(getResultRows, {resultId, offset: 0, limit, geometryFormat: 'wkt'});
}
