import type {AttributeValue} from '../feature';
import type {FeatureChange} from './change';

export interface SqlStatement {
  sql: string;
  parameters: AttributeValue[];
}

function decodeValue(column: string, expression: string): string {
  return column === 'geom' ? `unhex(${expression})` : expression;
}

function getRowValues(columns: string[]): string[] {
  return columns.map((column, index) => decodeValue(column, `entry.value ->> ${index + 1}`));
}

/** Returns a query for the feature ids that the change names. */
export function getChangedIdsStatement(change: FeatureChange): SqlStatement {
  return 'idsJson' in change
    ? {sql: 'SELECT value FROM json_each(?)', parameters: [change.idsJson]}
    : {sql: 'SELECT value ->> 0 FROM json_each(?)', parameters: [change.rowsJson]};
}

/** Returns the statement that applies the change. The app and the engine both run it. */
export function getChangeStatement(table: string, change: FeatureChange): SqlStatement {
  switch (change.type) {
    case 'insert':
      return {
        sql: `INSERT INTO ${table} (${['fid', ...change.columns].join(', ')})
              SELECT ${['entry.value ->> 0', ...getRowValues(change.columns)].join(', ')}
              FROM json_each(?) AS entry`,
        parameters: [change.rowsJson],
      };
    case 'update':
      return {
        sql: `UPDATE ${table}
              SET (${change.columns.join(', ')}) = (${getRowValues(change.columns).join(', ')})
              FROM json_each(?) AS entry WHERE fid = entry.value ->> 0`,
        parameters: [change.rowsJson],
      };
    case 'assign': {
      const assignments = Object.keys(change.values).map(
        column => `${column} = ${decodeValue(column, '?')}`,
      );
      return {
        sql: `UPDATE ${table} SET ${assignments.join(', ')}
              WHERE fid IN (SELECT value FROM json_each(?))`,
        parameters: [...Object.values(change.values), change.idsJson],
      };
    }
    case 'delete':
      return {
        sql: `DELETE FROM ${table} WHERE fid IN (SELECT value FROM json_each(?))`,
        parameters: [change.idsJson],
      };
  }
}

/** Returns an aggregate expression that encodes the selected rows as `RowsChange.rowsJson`. */
export function getRowsJsonSql(columns: string[]): string {
  const values = columns.map(column =>
    column === 'geom'
      ? "nullif(hex(geom), '')"
      : // SQLite's JSON functions round a real to 15 digits; quote() keeps its exact value.
        `json(iif(typeof(${column}) = 'real', quote(${column}), json_quote(${column})))`,
  );
  return `json_group_array(json_array(${['fid', ...values].join(', ')}))`;
}
