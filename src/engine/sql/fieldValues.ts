import {parseAttribute} from '../../model/attributes/parseAttribute';
import {AppError} from '../../model/errors/AppError';
import type {AttributeValue, FieldDefinition} from '../../model/feature';
import {describeValue} from './functions/arguments';
import type {SqlValue} from './functions/callbacks';
import {convertToText} from './functions/text';

/** Applies the rules of typed input to a computed value. A fraction is rounded for an `int`. */
export function convertToFieldValue(value: SqlValue, field: FieldDefinition): AttributeValue {
  if (value === null) {
    return null;
  }
  const text = formatForField(value, field);
  const parsed = text === null ? null : parseAttribute(field, text);
  if (parsed?.value !== undefined) {
    // A form reads blank text as no value; SQL tells the two apart.
    return field.type === 'char' ? text : parsed.value;
  }
  const isTooLong = parsed?.problem === 'tooLong';
  throw new AppError(
    isTooLong ? 'sqlValueTooLong' : 'sqlValueMismatch',
    `Value ${describeValue(value)} does not fit ${field.type} field ${field.name}`,
    {name: field.name, value: describeValue(value), width: field.width ?? 0},
  );
}

function formatForField(value: NonNullable<SqlValue>, {type}: FieldDefinition): string | null {
  if (value instanceof Uint8Array) {
    return null;
  }
  if (typeof value !== 'number' || type === 'char') {
    return convertToText(value);
  }
  return String(type === 'int' ? Math.sign(value) * Math.round(Math.abs(value)) : value);
}
