import {AppError} from './errors/AppError';
import type {Field, FieldDefinition, FieldType} from './feature';
import {MAX_FIELD_COUNT} from './limits';
import {getUniqueName} from './uniqueName';

/**
 * The feature table of a snapshot and of the engine's copy of a layer. A feature table is a view
 * of two tables with a row for every feature: attributes and geometries. Kept apart, attributes
 * are scanned and updated without touching the geometry, which is most of a layer's size.
 */
export const SNAPSHOT_TABLE = 'features';

/** The columns between `fid` and the attribute columns. The last two hold JSON. */
export const SYSTEM_COLUMNS = ['geom', 'style_id', 'label_override', 'text_object'];

const SQL_TYPES: Record<FieldType, string> = {
  char: 'TEXT',
  int: 'INTEGER',
  float: 'REAL',
  date: 'TEXT',
  logical: 'INTEGER',
};

/** The physical shape of a feature table. A deleted field keeps its column, for undo. */
export interface TableShape {
  fields: Field[];
  columnCount: number;
}

export function getAttributeColumns(columnCount: number): string[] {
  return Array.from({length: columnCount}, (_, index) => `c${index + 1}`);
}

/** Returns the shape with a new column for each definition. Repeated names get a suffix. */
export function appendFields(shape: TableShape, definitions: FieldDefinition[]): TableShape {
  const columnCount = shape.columnCount + definitions.length;
  if (columnCount > MAX_FIELD_COUNT) {
    throw new AppError(
      'tooManyFields',
      `too many fields: fieldCount=${columnCount}, limit=${MAX_FIELD_COUNT}`,
      {fieldCount: columnCount, limit: MAX_FIELD_COUNT},
    );
  }
  const fields = [...shape.fields];
  definitions.forEach((definition, index) => {
    const column = `c${shape.columnCount + index + 1}`;
    const takenNames = fields.map(field => field.name);
    fields.push({
      ...definition,
      name: getUniqueName(definition.name || column, takenNames),
      column,
    });
  });
  return {fields, columnCount};
}

export function createTableShape(definitions: FieldDefinition[]): TableShape {
  return appendFields({fields: [], columnCount: 0}, definitions);
}

/** Returns the SQL definition of each attribute column. A deleted field's column has no type. */
function getColumnDefinitions({fields, columnCount}: TableShape): string[] {
  const types = new Map(fields.map(field => [field.column, SQL_TYPES[field.type]]));
  return getAttributeColumns(columnCount).map(column => `${column} ${types.get(column) ?? ''}`);
}

export function getAttributeTable(table: string): string {
  return `${table}_attributes`;
}

export function getGeometryTable(table: string): string {
  return `${table}_geometries`;
}

/** Returns the two tables behind the view `table`. */
export function getBaseTables(table: string): string[] {
  return [getAttributeTable(table), getGeometryTable(table)];
}

function getAttributeTableColumns(shape: TableShape): string {
  const textColumns = SYSTEM_COLUMNS.slice(1).map(column => `${column} TEXT`);
  return ['fid INTEGER PRIMARY KEY', ...textColumns, ...getColumnDefinitions(shape)].join(', ');
}

export function getCreateBaseTablesSql(
  table: string,
  shape: TableShape,
  schema = 'main',
): string[] {
  return [
    `CREATE TABLE ${schema}.${getAttributeTable(table)} (${getAttributeTableColumns(shape)})`,
    `CREATE TABLE ${schema}.${getGeometryTable(table)} (fid INTEGER PRIMARY KEY, geom BLOB)`,
  ];
}

/** Unlike a join, the subquery costs nothing in a statement that does not use `geom`. */
export function getCreateViewSql(table: string, schema = 'main'): string {
  return `CREATE VIEW ${schema}.${table} AS
          SELECT a.*, (SELECT geom FROM ${getGeometryTable(table)} AS g WHERE g.fid = a.fid) AS geom
          FROM ${getAttributeTable(table)} AS a`;
}

export function getCreateFeatureTableSql(
  table: string,
  shape: TableShape,
  schema = 'main',
): string[] {
  return [...getCreateBaseTablesSql(table, shape, schema), getCreateViewSql(table, schema)];
}

export function getDropFeatureTableSql(table: string): string[] {
  return [
    `DROP VIEW IF EXISTS ${table}`,
    ...getBaseTables(table).map(name => `DROP TABLE IF EXISTS ${name}`),
  ];
}

/** Copies all rows between feature tables of one shape. Names may have a schema. */
export function getCopyFeaturesSql(sourceTable: string, targetTable: string): string[] {
  return [getAttributeTable, getGeometryTable].map(
    getTable => `INSERT INTO ${getTable(targetTable)} SELECT * FROM ${getTable(sourceTable)}`,
  );
}

/** Returns the statements that widen a table of `columnCount` attribute columns to `shape`. */
export function getAddColumnsSql(table: string, columnCount: number, shape: TableShape): string[] {
  return getColumnDefinitions(shape)
    .slice(columnCount)
    .map(definition => `ALTER TABLE ${getAttributeTable(table)} ADD COLUMN ${definition}`);
}
