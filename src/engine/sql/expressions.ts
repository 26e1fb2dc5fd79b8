/** Expressions over the fields of one layer: labels, filters and "Edit selection". */
import {getField} from '../../model/changes/buildChanges';
import {AppError} from '../../model/errors/AppError';
import type {VectorLayer} from '../../model/layer';
import type {UpdateOutcome} from '../../model/protocol/sql';
import {getSqlColumns} from '../../model/sql/columns';
import {quoteName} from '../../model/sql/names';
import {loadEnvironment, type SqlContext, type SqlEnvironment} from './environment';
import {formatResultValue} from './resultValues';
import {runSelect, runStatement} from './runStatement';
import type {SqlParameters} from './StatementConnection';
import {checkExpression} from './syntax/statement';

export type ExpressionValue = string | number | null;

const SAMPLE_COUNT = 3;

/**
 * Calls `run` with `<prefix>(<expression>)<suffix>`, and makes the position of an error relative to
 * the expression.
 */
function embedExpression<Result>(
  [prefix, expression, suffix]: [string, string, string],
  run: (sql: string) => Result,
  {allowsParameters = false} = {},
): Result {
  checkExpression(expression, allowsParameters);
  try {
    // The line break ends a comment at the end of the expression.
    return run(`${prefix}(${expression}\n)${suffix}`);
  } catch (error) {
    if (!(error instanceof AppError) || typeof error.parameters.start !== 'number') {
      throw error;
    }
    const [start, end] = [error.parameters.start, error.parameters.end].map(offset =>
      Math.max(0, Math.min(Number(offset) - prefix.length - 1, expression.length)),
    );
    const code =
      error.code === 'sqlSyntax' && start === expression.length ? 'sqlIncomplete' : error.code;
    throw new AppError(code, error.message, {...error.parameters, start, end});
  }
}

/** Hides other layers and the selection, so that a value depends on the layer's revision alone. */
function restrictToLayer(environment: SqlEnvironment, layer: VectorLayer): SqlEnvironment {
  return {...environment, layers: [layer], getSelectedIds: () => []};
}

function getIdColumn(layer: VectorLayer): string {
  return quoteName(getSqlColumns(layer.fields).find(({role}) => role === 'id')?.name ?? '');
}

/**
 * Returns the ascending ids of the features for which `expression` is true.
 *
 * @param parameters Given by scripts, whose expressions may also name other layers.
 */
export function findMatchingIds(
  environment: SqlEnvironment,
  layerId: string,
  expression: string,
  parameters?: SqlParameters,
): number[] {
  const layer = environment.workspace.getVectorLayer(layerId);
  const prefix = `SELECT ${getIdColumn(layer)} FROM ${quoteName(layer.name)} WHERE `;
  const scope = parameters ? environment : restrictToLayer(environment, layer);
  return embedExpression(
    [prefix, expression, ' ORDER BY 1'],
    sql => runSelect(scope, sql, parameters).rows.map(([id]) => Number(id)),
    {allowsParameters: parameters !== undefined},
  );
}

/** Throws for an invalid expression, and else returns its values for the first few features. */
export async function sampleExpression(
  context: SqlContext,
  layerId: string,
  expression: string,
): Promise<ExpressionValue[]> {
  const layer = context.workspace.getVectorLayer(layerId);
  const environment = restrictToLayer(await loadEnvironment(context), layer);
  const table = quoteName(layer.name);
  const selectRows = (sql: string) => runSelect(environment, sql).rows;
  // SQLite refuses aggregate and window functions in a WHERE clause.
  embedExpression([`SELECT 1 FROM ${table} WHERE `, expression, ' LIMIT 0'], selectRows);
  const rows = embedExpression(
    ['SELECT ', expression, ` FROM ${table} LIMIT ${SAMPLE_COUNT}`],
    selectRows,
  );
  return rows.map(([value]) => formatResultValue(value, 'type'));
}

/** Returns the value of `expression` for each of `featureIds`; null for a missing feature. */
export async function evaluateExpression(
  context: SqlContext,
  layerId: string,
  expression: string,
  featureIds: ArrayLike<number>,
): Promise<ExpressionValue[]> {
  const layer = context.workspace.getVectorLayer(layerId);
  const environment = restrictToLayer(await loadEnvironment(context), layer);
  const ids = Array.from(featureIds);
  const idColumn = getIdColumn(layer);
  const suffix = ` FROM ${quoteName(
    layer.name,
  )} WHERE ${idColumn} IN (SELECT value FROM json_each(?))`;
  const rows = embedExpression(
    [`SELECT ${idColumn}, `, expression, suffix],
    sql => runSelect(environment, sql, [JSON.stringify(ids)]).rows,
  );
  const valuesById = new Map(rows.map(([id, value]) => [id, formatResultValue(value, 'type')]));
  return ids.map(id => valuesById.get(id) ?? null);
}

const filterResults = new Map<string, {key: string; featureIds: number[]}>();

/**
 * Returns the ascending ids of the features that pass the layer's filter, or null without one.
 * The same array is returned until the layer or its filter changes.
 */
export async function getFilteredFeatureIds(
  context: SqlContext,
  layerId: string,
  filter = context.workspace.getVectorLayer(layerId).filter,
): Promise<number[] | null> {
  if (filter === null) {
    filterResults.delete(layerId);
    return null;
  }
  const environment = await loadEnvironment(context);
  const {revision, fields, crs, snapshot} = context.workspace.getVectorLayer(layerId);
  const key = JSON.stringify([filter, revision, fields, crs.id, snapshot?.file.path]);
  let result = filterResults.get(layerId);
  if (result?.key !== key) {
    result = {key, featureIds: findMatchingIds(environment, layerId, filter)};
    filterResults.set(layerId, result);
  }
  return result.featureIds;
}

/** Returns the changes that set `fieldName` to `expression` in the layer's selected features. */
export async function assignExpression(
  context: SqlContext,
  {layerId, fieldName, expression}: {layerId: string; fieldName: string; expression: string},
): Promise<UpdateOutcome> {
  const environment = await loadEnvironment(context);
  const layer = context.workspace.getVectorLayer(layerId);
  const prefix = `UPDATE ${quoteName(layer.name)} SET ${quoteName(
    getField(layer, fieldName).name,
  )} = `;
  const suffix = ` WHERE ${getIdColumn(layer)} IN (SELECT value FROM json_each(?))`;
  const selection = JSON.stringify(environment.getSelectedIds(layerId));
  return embedExpression(
    [prefix, expression, suffix],
    sql => runStatement(environment, sql, [selection]) as UpdateOutcome,
  );
}
