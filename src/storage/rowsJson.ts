/** Returns an aggregate expression that encodes the selected rows as `RowsChange.rowsJson`. */
export function getRowsJsonSql(columns: string[]): string {
  const values = columns.map(column =>
    column === 'geom'
      ? "nullif(hex(geom), '')"
      : // SQLite's JSON functions round a real to 15 digits; quote() keeps its exact value.
        `json(iif(typeof(${column}) = 'real', quote(${column}), json_quote(${column})))`,
  );
  return `json_group_array(json_array(${['fid', ...values].join()}))`;
}
