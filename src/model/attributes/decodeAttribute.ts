import type {AttributeValue, FieldDefinition} from '../feature';

/** Converts the value of a feature table's column, which holds a logical value as 0 or 1. */
export function decodeAttribute(value: AttributeValue, field: FieldDefinition): AttributeValue {
  return field.type === 'logical' && value !== null ? value !== 0 : value;
}
