import type {AttributeValue, FieldDefinition} from '../feature';
import {parseDateText} from './parseDateText';
import {normalizeNumberText, parseDecimal} from './parseDecimal';

export type AttributeProblem =
  | 'tooLong'
  | 'notInteger'
  | 'numberTooLarge'
  | 'notNumber'
  | 'notDate'
  | 'notTime'
  | 'notDateTime'
  | 'notLogical';

export type ParsedAttribute =
  | {value: AttributeValue; problem?: undefined}
  | {value?: undefined; problem: AttributeProblem};

const INTEGER_PATTERN = /^[+-]?\d+$/;
const INTEGER_BIT_COUNT = 64;
const DATE_PROBLEMS = {date: 'notDate', time: 'notTime', dateTime: 'notDateTime'} as const;
const TRUE_TEXTS = ['true', 't', 'yes', '1', 'да'];
const FALSE_TEXTS = ['false', 'f', 'no', '0', 'нет'];

function exceedsWidth({width}: FieldDefinition, text: string): boolean {
  return width !== null && [...text].length > width;
}

function parseInteger(field: FieldDefinition, text: string): ParsedAttribute {
  const normalized = normalizeNumberText(text);
  if (!INTEGER_PATTERN.test(normalized)) {
    return {problem: 'notInteger'};
  }
  const integer = BigInt(normalized);
  if (BigInt.asIntN(INTEGER_BIT_COUNT, integer) !== integer) {
    return {problem: 'numberTooLarge'};
  }
  const digits = integer.toString();
  if (exceedsWidth(field, digits)) {
    return {problem: 'tooLong'};
  }
  return {value: Number.isSafeInteger(Number(digits)) ? Number(digits) : digits};
}

function parseFloatingPoint(field: FieldDefinition, text: string): ParsedAttribute {
  const value = parseDecimal(text);
  if (value === null) {
    return {problem: 'notNumber'};
  }
  // Fraction digits can be rounded on export; integer digits cannot.
  return exceedsWidth(field, String(Math.trunc(value))) ? {problem: 'tooLong'} : {value};
}

function parseLogical(text: string): ParsedAttribute {
  const word = text.trim().toLowerCase();
  if (TRUE_TEXTS.includes(word)) {
    return {value: true};
  }
  return FALSE_TEXTS.includes(word) ? {value: false} : {problem: 'notLogical'};
}

/** Converts typed text to a value of `field`. Empty text is null. */
export function parseAttribute(field: FieldDefinition, text: string): ParsedAttribute {
  if (text.trim() === '') {
    return {value: null};
  }
  switch (field.type) {
    case 'char':
      return exceedsWidth(field, text) ? {problem: 'tooLong'} : {value: text};
    case 'int':
      return parseInteger(field, text);
    case 'float':
      return parseFloatingPoint(field, text);
    case 'date': {
      const value = parseDateText(text, field.dateKind);
      return value === null ? {problem: DATE_PROBLEMS[field.dateKind ?? 'date']} : {value};
    }
    case 'logical':
      return parseLogical(text);
  }
}
