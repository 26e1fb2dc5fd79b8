import {AppError} from '../errors/AppError';
import type {Field} from '../feature';
import type {VectorLayer} from '../layer';

/** Returns the column's own name where its field has been deleted. */
export function getFieldName(layer: VectorLayer, column: string): string {
  return layer.fields.find(field => field.column === column)?.name ?? column;
}

export function isNumericField({type}: Field): boolean {
  return type === 'int' || type === 'float';
}

export function createNotNumericError({name, type}: Field): AppError {
  return new AppError('themeFieldNotNumeric', `field is not numeric: name=${name}, type=${type}`, {
    fieldName: name,
  });
}

export function assertNumericField(layer: VectorLayer, column: string): void {
  const field = layer.fields.find(candidate => candidate.column === column);
  if (field && !isNumericField(field)) {
    throw createNotNumericError(field);
  }
}
