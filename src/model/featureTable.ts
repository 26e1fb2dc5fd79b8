import {AppError} from './errors/AppError';
import type {Field, FieldDefinition, FieldType} from './feature';
import {MAX_FIELD_COUNT} from './limits';
import {getUniqueName} from './uniqueName';

/** The name of the feature table in a snapshot and in the engine's copy of a layer. */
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
export function getColumnDefinitions({fields, columnCount}: TableShape): string[] {
  const types = new Map(fields.map(field => [field.column, SQL_TYPES[field.type]]));
  return getAttributeColumns(columnCount).map(column => `${column} ${types.get(column) ?? ''}`);
}

export function getCreateTableSql(table: string, shape: TableShape): string {
  const columns = [
    'fid INTEGER PRIMARY KEY',
    'geom BLOB',
    'style_id TEXT',
    'label_override TEXT',
    'text_object TEXT',
    ...getColumnDefinitions(shape),
  ];
  return `CREATE TABLE ${table} (${columns.join(', ')})`;
}

/** Returns the statements that widen a table of `columnCount` attribute columns to `shape`. */
export function getAddColumnsSql(table: string, columnCount: number, shape: TableShape): string[] {
  return getColumnDefinitions(shape)
    .slice(columnCount)
    .map(definition => `ALTER TABLE ${table} ADD COLUMN ${definition}`);
}
