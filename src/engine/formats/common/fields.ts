import {AppError} from '../../../model/errors/AppError';
import type {AttributeValue, FieldDefinition} from '../../../model/feature';
import {MAX_FIELD_COUNT} from '../../../model/limits';

const INTEGER_PATTERN = /^[+-]?\d+$/;

export function assertFieldCount(fieldCount: number, fileName: string): void {
  if (fieldCount > MAX_FIELD_COUNT) {
    const message = `${fileName} has more than ${MAX_FIELD_COUNT} fields`;
    throw new AppError('tooManyFields', message, {fileName, limit: MAX_FIELD_COUNT});
  }
}

/** Names the unnamed fields and numbers repeated names, which SQL compares in any letter case. */
export function makeNamesUnique<Field extends {name: string}>(fields: Field[]): Field[] {
  const usedNames = new Set<string>();
  return fields.map((field, index) => {
    const baseName = field.name.trim() || `field_${index + 1}`;
    let name = baseName;
    for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix++) {
      name = `${baseName}_${suffix}`;
    }
    usedNames.add(name.toLowerCase());
    return {...field, name};
  });
}

/** True for the text of an integer that fits 64 bits but not a JavaScript number. */
export function isLargeInteger(text: string): boolean {
  return (
    text.length <= 20 &&
    INTEGER_PATTERN.test(text) &&
    !Number.isSafeInteger(Number(text)) &&
    BigInt.asIntN(64, BigInt(text)) === BigInt(text)
  );
}

/** Parses a number, with a decimal point or comma. Blank and non-numeric text is null. */
export function parseNumericText(text: string, type: FieldDefinition['type']): AttributeValue {
  if (type === 'int' && text.length > 15 && isLargeInteger(text)) {
    return BigInt(text).toString();
  }
  const value = Number.parseFloat(text.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

export function parseLogicalText(text: string): boolean | null {
  if (/^[ty1]/i.test(text)) {
    return true;
  }
  return /^[fn0]/i.test(text) ? false : null;
}
