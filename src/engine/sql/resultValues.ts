/** Gives the untyped values of a SELECT the types of fields. */
import type {AttributeValue, FieldDefinition} from '../../model/feature';
import type {ResultColumn} from '../../model/protocol/sql';
import {isSameName} from '../../model/uniqueName';
import {encodeHex} from '../../model/wkb/hex';
import type {ColumnValue} from '../database/Statement';
import {formatWkt} from '../geometry';
import {decodeGeometryValue, isGeometryValue} from './geometryValue';
import type {SelectOutcome} from './runStatement';
import {parseAttribute} from '../../model/attributes/parseAttribute';
import {GEOMETRY_COLUMN, MAPINFO_GEOMETRY_COLUMN} from '../../model/sql/names';

export type GeometryFormat = 'type' | 'wkt';

/** An integer outside the safe range is read as its decimal text. */
const LARGE_INTEGER_PATTERN = /^-?\d{16,19}$/;

export function formatResultValue(
  value: ColumnValue,
  geometryFormat: GeometryFormat,
): string | number | null {
  if (isGeometryValue(value)) {
    const geometry = decodeGeometryValue(value);
    return geometryFormat === 'wkt' ? formatWkt(geometry) : geometry.type.toUpperCase();
  }
  if (typeof value === 'number') {
    // JSON has no infinity.
    return Number.isFinite(value) ? value : String(value);
  }
  return typeof value === 'string' || value === null ? value : encodeHex(value);
}

export function formatResultRow(
  row: ColumnValue[],
  columns: ResultColumn[],
  geometryFormat: GeometryFormat,
): AttributeValue[] {
  return row.map((value, index) =>
    columns[index].type === 'logical' && value !== null
      ? value !== 0
      : formatResultValue(value, geometryFormat),
  );
}

export function isGeometryColumnName(name: string): boolean {
  return isSameName(name, GEOMETRY_COLUMN) || isSameName(name, MAPINFO_GEOMETRY_COLUMN);
}

function isValueOfField(value: NonNullable<ColumnValue>, field: FieldDefinition): boolean {
  switch (field.type) {
    case 'char':
      return typeof value === 'string' && value.length <= (field.width ?? Infinity);
    case 'date':
      return typeof value === 'string' && parseAttribute(field, value).problem === undefined;
    case 'int':
      return typeof value === 'string'
        ? LARGE_INTEGER_PATTERN.test(value)
        : Number.isSafeInteger(value);
    case 'float':
      return typeof value === 'number';
    case 'logical':
      return value === 0 || value === 1;
  }
}

/**
 * Returns the field that holds result column `index`, or null for a geometry column. A column that
 * is named like a source field and fits it keeps its type.
 */
export function inferField(
  {columnNames, rows, sourceFields}: SelectOutcome,
  index: number,
): FieldDefinition | null {
  const name = columnNames[index];
  const isEveryValue = (test: (value: NonNullable<ColumnValue>) => boolean) =>
    rows.every(row => {
      const value = row[index];
      return value === null || test(value);
    });
  const sameNameFields = sourceFields.filter(field => isSameName(field.name, name));
  const hasValue = rows.some(row => row[index] !== null);
  const isNamedLikeGeometry = sameNameFields.length === 0 && isGeometryColumnName(name);
  if (hasValue ? isEveryValue(isGeometryValue) : isNamedLikeGeometry) {
    return null;
  }
  const candidates: FieldDefinition[] = [
    // A computed number may outgrow the width of its namesake.
    ...sameNameFields.map(({type, width, dateKind}) => ({
      name,
      type,
      dateKind,
      width: type === 'char' ? width : null,
    })),
    ...(hasValue && isEveryValue(Number.isSafeInteger)
      ? [{name, type: 'int', width: null} as const]
      : []),
    ...(hasValue ? [{name, type: 'float', width: null} as const] : []),
  ];
  const field = candidates.find(candidate =>
    isEveryValue(value => isValueOfField(value, candidate)),
  );
  return field ?? {name, type: 'char', width: null};
}

export function describeColumns(outcome: SelectOutcome): ResultColumn[] {
  return outcome.columnNames.map((name, index) => ({
    name,
    type: inferField(outcome, index)?.type ?? 'geometry',
  }));
}
