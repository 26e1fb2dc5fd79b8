import type {AttributeValue} from '../feature';
import {BITS_PER_WORD} from '../featureIds';
import {getAttributeTable, getBaseTables, getGeometryTable} from '../featureTable';
import type {AssignChange, Change, FeatureChange, RestoreChange, RowsChange} from './change';

export interface SqlStatement {
  sql: string;
  parameters: AttributeValue[];
}

/** Where an insert or update takes its rows from. */
interface RowSource {
  from: string;
  parameters: AttributeValue[];
  getValue(column: string): string;
}

const BIT_INDEXES = Array.from({length: BITS_PER_WORD}, (_, index) => index);
const BITSET_IDS_QUERY = `SELECT word.key * ${BITS_PER_WORD} + bit.value
  FROM json_each(?, '$.words') AS word CROSS JOIN json_each('[${BIT_INDEXES.join()}]') AS bit
  WHERE word.value <> 0 AND (word.value >> bit.value) & 1`;
/** Six digits and a comma. */
const LISTED_ID_LENGTH = 7;

/** Returns a query for the ids, which takes `idsJson` as its parameter. */
function getIdsQuery(idsJson: string): string {
  return idsJson.startsWith('{') ? BITSET_IDS_QUERY : 'SELECT value FROM json_each(?)';
}

function decodeValue(column: string, expression: string): string {
  return column === 'geom' ? `unhex(${expression})` : expression;
}

function getRowSource(change: RowsChange | RestoreChange): RowSource {
  if (change.type === 'restore') {
    return {
      from: `${change.backupTable} AS source`,
      parameters: [],
      getValue: column => `source.${column}`,
    };
  }
  const rowColumns = ['fid', ...change.columns];
  return {
    from: 'json_each(?) AS source',
    parameters: [change.rowsJson],
    getValue: column => decodeValue(column, `source.value ->> ${rowColumns.indexOf(column)}`),
  };
}

export function getOperation(change: FeatureChange): 'insert' | 'update' | 'delete' {
  if (change.type === 'restore') {
    return change.operation;
  }
  return change.type === 'assign' ? 'update' : change.type;
}

/** Returns a query for the feature ids that the change names. */
export function getChangedIdsStatement(change: FeatureChange): SqlStatement {
  if ('idsJson' in change) {
    return {sql: getIdsQuery(change.idsJson), parameters: [change.idsJson]};
  }
  const {from, parameters, getValue} = getRowSource(change);
  return {sql: `SELECT ${getValue('fid')} FROM ${from}`, parameters};
}

/** Returns a query for `fid` and the change's columns. */
export function getSelectRowsStatement(change: RowsChange): SqlStatement {
  const {from, parameters, getValue} = getRowSource(change);
  return {
    sql: `SELECT ${['fid', ...change.columns].map(getValue).join()} FROM ${from}`,
    parameters,
  };
}

/** Sorts columns by the base table that holds them. */
function splitColumns(table: string, columns: string[]): {baseTable: string; columns: string[]}[] {
  return [
    {baseTable: getAttributeTable(table), columns: columns.filter(column => column !== 'geom')},
    {baseTable: getGeometryTable(table), columns: columns.filter(column => column === 'geom')},
  ];
}

function getInsertStatements(table: string, change: RowsChange | RestoreChange): SqlStatement[] {
  const {from, parameters, getValue} = getRowSource(change);
  return splitColumns(table, change.columns).map(({baseTable, columns}) => {
    const rowColumns = ['fid', ...columns];
    return {
      sql: `INSERT INTO ${baseTable} (${rowColumns.join()}) SELECT ${rowColumns
        .map(getValue)
        .join()} FROM ${from}`,
      parameters,
    };
  });
}

function getUpdateStatements(table: string, change: RowsChange | RestoreChange): SqlStatement[] {
  const {from, parameters, getValue} = getRowSource(change);
  return splitColumns(table, change.columns)
    .filter(({columns}) => columns.length > 0)
    .map(({baseTable, columns}) => ({
      sql: `UPDATE ${baseTable} AS target SET (${columns.join()}) = (${columns
        .map(getValue)
        .join()})
            FROM ${from} WHERE target.fid = ${getValue('fid')}`,
      parameters,
    }));
}

function getAssignStatements(table: string, {values, idsJson}: AssignChange): SqlStatement[] {
  return splitColumns(table, Object.keys(values))
    .filter(({columns}) => columns.length > 0)
    .map(({baseTable, columns}) => ({
      sql: `UPDATE ${baseTable} SET ${columns
        .map(column => `${column} = ${decodeValue(column, '?')}`)
        .join()}
            WHERE fid IN (${getIdsQuery(idsJson)})`,
      parameters: [...columns.map(column => values[column]), idsJson],
    }));
}

/** Returns the statements that apply the change. The app and the engine both run them. */
export function getChangeStatements(table: string, change: FeatureChange): SqlStatement[] {
  if (change.type === 'delete') {
    return getBaseTables(table).map(baseTable => ({
      sql: `DELETE FROM ${baseTable} WHERE fid IN (${getIdsQuery(change.idsJson)})`,
      parameters: [change.idsJson],
    }));
  }
  if (change.type === 'assign') {
    return getAssignStatements(table, change);
  }
  return getOperation(change) === 'insert'
    ? getInsertStatements(table, change)
    : getUpdateStatements(table, change);
}

/**
 * Returns the length of the change's JSON data, as a measure of the cost of replaying it. A bitset
 * counts as the list that it stands for, and a `restore` as too long to replay.
 */
export function getChangeLength(change: FeatureChange): number {
  if (change.type === 'restore') {
    return Infinity;
  }
  return 'idsJson' in change
    ? Math.max(change.idsJson.length, (change.idCount ?? 0) * LISTED_ID_LENGTH)
    : change.rowsJson.length;
}

/** Returns the total length of the changes' `rowsJson`. */
export function getRowsLength(changes: Change[]): number {
  return changes.reduce(
    (sum, change) => sum + ('rowsJson' in change ? change.rowsJson.length : 0),
    0,
  );
}
