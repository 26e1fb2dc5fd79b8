import {AppError} from '../../model/errors/AppError';
import type {Field} from '../../model/feature';
import type {VectorLayer} from '../../model/layer';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import type {MeasureMethod} from '../../model/measure/surface';
import type {UpdateOutcome} from '../../model/protocol/sql';
import {BlobPool} from '../database/BlobPool';
import type {ColumnValue, Statement as PreparedStatement} from '../database/Statement';
import type {SqlEnvironment} from './environment';
import {StatementConnection, type SqlParameters} from './StatementConnection';
import {parseStatement} from './syntax/statement';
import {TableResolver} from './tables';
import {translateStatement, type Translation} from './translate/translateStatement';
import {UpdateRecorder} from './UpdateRecorder';

export interface SelectOutcome {
  kind: 'select';
  columnNames: string[];
  rows: ColumnValue[][];
  /** The fields of the tables that the statement names. */
  sourceFields: Field[];
  /** The feature that each row stands for, or null when rows merge several. */
  rowFeatures: {layer: VectorLayer; featureIds: (number | null)[]} | null;
  measureMethods: MeasureMethod[];
}

const MAX_RESULT_BYTES = 400 * BYTES_PER_MEGABYTE;
/** Approximate memory that JavaScript takes beyond the content. */
const ROW_OVERHEAD_BYTES = 64;
const VALUE_OVERHEAD_BYTES = 16;
const BLOB_OVERHEAD_BYTES = 160;

/** Runs one SELECT or UPDATE. An UPDATE changes nothing itself: it returns its changes. */
export function runStatement(
  environment: SqlEnvironment,
  sql: string,
  parameters: SqlParameters = [],
): SelectOutcome | UpdateOutcome {
  const statement = parseStatement(sql);
  const resolver = new TableResolver(environment);
  const translation = translateStatement(statement, resolver, {usesFastPaths: false});
  const connection = new StatementConnection(environment, statement);
  try {
    connection.attachTables(resolver.tables);
    const {updatedTable} = translation;
    const recorder = updatedTable && new UpdateRecorder(updatedTable, statement);
    recorder?.install(environment.sqlite, connection.database);

    // The plain form comes first, so that an error is reported in the terms of the user's text.
    const plain = connection.prepare(translation);
    const fast = translateStatement(statement, resolver, {usesFastPaths: true});
    const prepared = (fast.hasSpatialFastPaths && connection.prepareWithSearches(fast)) || plain;
    if (recorder) {
      connection.execute(prepared, parameters, () => {});
      return recorder.getOutcome();
    }
    const readStatementRows = (select: PreparedStatement) =>
      readRows(connection, select, translation, parameters);
    return {
      kind: 'select',
      ...(fast.hashGrouping
        ? connection.readWithGroupTable(fast.sql, fast.hashGrouping, readStatementRows) ??
          readStatementRows(connection.prepare(translation))
        : readStatementRows(prepared)),
      sourceFields: resolver.tables.flatMap(table => table.layer.fields),
      measureMethods: [...connection.measureMethods],
    };
  } finally {
    connection.close();
  }
}

/** Runs a statement that must be a SELECT. */
export function runSelect(
  environment: SqlEnvironment,
  sql: string,
  parameters: SqlParameters = [],
): SelectOutcome {
  const outcome = runStatement(environment, sql, parameters);
  if (outcome.kind !== 'select') {
    throw new AppError('sqlStatementRefused', 'UPDATE is not allowed here', {statement: 'UPDATE'});
  }
  return outcome;
}

function readRows(
  connection: StatementConnection,
  statement: PreparedStatement,
  {rowTable, restoreName}: Translation,
  parameters: SqlParameters,
): Pick<SelectOutcome, 'columnNames' | 'rows' | 'rowFeatures'> {
  const columnNames = statement.prepared
    .getColumnNames()
    .slice(0, rowTable ? -1 : undefined)
    .map(restoreName);
  const rows: ColumnValue[][] = [];
  const featureIds: (number | null)[] = [];
  const blobPool = new BlobPool();
  let byteCount = 0;
  connection.execute(statement, parameters, () => {
    const row = columnNames.map((_, column) => statement.getValue(column, blobPool));
    rows.push(row);
    if (rowTable) {
      featureIds.push(statement.getValue(columnNames.length) as number | null);
    }
    byteCount = row.reduce<number>(
      (sum, value) => sum + estimateSize(value),
      byteCount + ROW_OVERHEAD_BYTES,
    );
    if (byteCount > MAX_RESULT_BYTES) {
      throw new AppError('sqlResultTooLarge', `Result exceeds ${MAX_RESULT_BYTES} bytes`, {
        rowCount: rows.length,
      });
    }
  });
  return {columnNames, rows, rowFeatures: rowTable && {layer: rowTable.layer, featureIds}};
}

function estimateSize(value: ColumnValue): number {
  if (typeof value === 'string') {
    return VALUE_OVERHEAD_BYTES + value.length * 2;
  }
  return value instanceof Uint8Array ? BLOB_OVERHEAD_BYTES + value.length : VALUE_OVERHEAD_BYTES;
}
