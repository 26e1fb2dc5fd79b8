import type {AttributeValue, FieldType} from '../model/feature';
import {formatEditableNumber} from './format';
import {getLanguage, i18n} from './instance';

/** Enough for any measurement, and few enough to hide binary rounding such as 0.30000000000000004. */
const DISPLAY_DIGIT_COUNT = 12;

function formatIsoDate(isoText: string): string {
  const text = isoText.replace(/^(\d{4}-\d\d-\d\d)T/, '$1 ');
  return getLanguage() === 'ru' ? text.replace(/^(\d{4})-(\d\d)-(\d\d)/, '$3.$2.$1') : text;
}

/** Returns the text that `AttributeInput` starts with; `parseAttribute` gives `value` back. */
export function toAttributeText(type: FieldType | undefined, value: AttributeValue): string {
  if (typeof value === 'number') {
    return formatEditableNumber(value);
  }
  return type === 'date' && typeof value === 'string' ? formatIsoDate(value) : String(value ?? '');
}

/** Returns a value as a table shows it. Digits are not grouped, since many numbers are codes. */
export function formatAttribute(type: FieldType | undefined, value: AttributeValue): string {
  if (value === null) {
    return i18n.t('emptyValue', {ns: 'table'});
  }
  if (typeof value === 'boolean') {
    return i18n.t(value ? 'yes' : 'no');
  }
  const isFraction = typeof value === 'number' && !Number.isInteger(value);
  return toAttributeText(type, isFraction ? Number(value.toPrecision(DISPLAY_DIGIT_COUNT)) : value);
}
