import type {Field} from '../feature';
import {getUniqueName} from '../uniqueName';
import {FEATURE_ID_COLUMN, GEOMETRY_COLUMN, MAPINFO_GEOMETRY_COLUMN} from './names';

/** A column of a layer's SQL table. `SELECT *` leaves hidden columns out. */
export type SqlColumn = {name: string; isHidden: boolean} & (
  | {role: 'field'; field: Field}
  | {role: 'geometry' | 'id'}
);

/** A field keeps its name; a built-in column of the same name gets a suffix. */
export function getSqlColumns(fields: Field[]): SqlColumn[] {
  const fieldNames = fields.map(field => field.name);
  const getFreeName = (name: string) => getUniqueName(name, fieldNames);
  return [
    ...fields.map(
      (field): SqlColumn => ({role: 'field', field, name: field.name, isHidden: false}),
    ),
    {role: 'geometry', name: getFreeName(GEOMETRY_COLUMN), isHidden: false},
    {role: 'geometry', name: getFreeName(MAPINFO_GEOMETRY_COLUMN), isHidden: true},
    {role: 'id', name: getFreeName(FEATURE_ID_COLUMN), isHidden: true},
    {role: 'id', name: getFreeName('rowid'), isHidden: true},
  ];
}
