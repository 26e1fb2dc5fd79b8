import {createId} from '../../model/createId';
import {AppError} from '../../model/errors/AppError';
import {packIds} from '../../model/featureIds';
import * as protocol from '../../model/protocol/sql';
import {writeLayerSnapshot} from '../import/writeLayerSnapshot';
import {getPagesContext} from '../online/pagesLayer';
import {handle} from '../runtime/EngineContext';
import {sendLargeChanges} from '../runtime/sendLargeChanges';
import {loadEnvironment} from './environment';
import {assignExpression, findMatchingIds, sampleExpression} from './expressions';
import {convertResultToLayer, findResultCrs} from './resultLayer';
import {describeColumns, formatResultRow} from './resultValues';
import {runSelect, runStatement, type SelectOutcome} from './runStatement';

const FIRST_PAGE_ROW_COUNT = 100;

/** The rows of the SQL window. They are lost when a cancellation restarts the worker. */
let lastResult: (SelectOutcome & {resultId: string; columns: protocol.ResultColumn[]}) | null =
  null;

function getResult(resultId: string) {
  if (lastResult?.resultId !== resultId) {
    throw new AppError('sqlResultExpired', `Result ${resultId} is no longer kept`);
  }
  return lastResult;
}

export const sqlHandlers = [
  handle(protocol.prepareSql, async ({layerIds, needsSpatialIndex}, context) => {
    const openLayer = async (layerId: string) => {
      await context.workspace.getLayerDatabase(layerId);
      if (needsSpatialIndex) {
        // A store builds its index for its first search.
        (await context.workspace.getGeometryStore(layerId)).search([0, 0, 0, 0]);
      }
    };
    runSelect(await loadEnvironment(context), 'SELECT 1');
    // The statement that reads a removed or damaged layer reports it.
    await Promise.allSettled(layerIds.map(openLayer));
    return null;
  }),

  handle(protocol.runSql, async ({sql}, context) => {
    lastResult = null;
    const outcome = runStatement(await loadEnvironment(context), sql);
    if (outcome.kind === 'update') {
      return sendLargeChanges(context, outcome);
    }
    const {rows, rowFeatures, measureMethods} = outcome;
    const columns = describeColumns(outcome);
    lastResult = {...outcome, columns, resultId: createId()};
    return {
      kind: 'select' as const,
      resultId: lastResult.resultId,
      columns,
      rowCount: rows.length,
      firstRows: rows
        .slice(0, FIRST_PAGE_ROW_COUNT)
        .map(row => formatResultRow(row, columns, 'type')),
      layerId: rowFeatures?.layer.id ?? null,
      crs: findResultCrs(outcome, columns),
      measureMethods,
    };
  }),

  handle(protocol.getResultRows, ({resultId, offset, limit, geometryFormat}) => {
    const {rows, columns} = getResult(resultId);
    return rows
      .slice(offset, offset + limit)
      .map(row => formatResultRow(row, columns, geometryFormat));
  }),

  handle(protocol.getResultFeatureIds, ({resultId}) =>
    packIds([...new Set(getResult(resultId).rowFeatures?.featureIds)].filter(id => id !== null)),
  ),

  handle(protocol.saveResult, async ({resultId, directory}, context) => {
    const layer = convertResultToLayer(await loadEnvironment(context), getResult(resultId));
    return writeLayerSnapshot(context, directory, layer);
  }),

  handle(protocol.selectRows, async ({sql, limit}, context) => {
    const outcome = runSelect(await loadEnvironment(context), sql);
    const columns = describeColumns(outcome);
    const rows = outcome.rows.slice(0, limit).map(row => formatResultRow(row, columns, 'type'));
    return {columns, rows, rowCount: outcome.rows.length};
  }),

  handle(protocol.validateExpression, async (params, context) => ({
    samples: await sampleExpression(
      getPagesContext(context, params),
      params.layerId,
      params.expression,
    ),
  })),

  handle(
    protocol.countMatchingFeatures,
    async ({layerId, expression}, context) =>
      findMatchingIds(await loadEnvironment(context), layerId, expression).length,
  ),

  handle(protocol.buildExpressionChanges, async (parameters, context) =>
    sendLargeChanges(context, await assignExpression(context, parameters)),
  ),
];
