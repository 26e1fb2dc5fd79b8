/** Numbers as spreadsheets and people write them. */

export type Separator = '.' | ',';

export interface SpelledNumber {
  /** In JavaScript's syntax. For an ambiguous number, with its separator as the decimal one. */
  text: string;
  decimalSeparator?: Separator;
  groupSeparator?: Separator;
  /** The separator of a number such as `1,234`, which may mark a fraction or thousands. */
  ambiguousSeparator?: Separator;
}

const MAX_NUMBER_LENGTH = 48;
const INTEGER_PATTERN = /^[+-]?\d+$/;
const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:([.,])\d*)?|([.,])\d+)(?:e[+-]?\d+)?$/i;
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d+))?$/;
/** Postal codes, cadastral blocks and phone numbers look like numbers but must keep every digit. */
const CODE_PATTERN = /^(?:0\d|\+\d{10})/;
const MISSING_VALUE_PATTERN =
  /^(?:nan|n\/a|na|null|н\/д|[+-]?inf(?:inity)?|[-–—]|#[\p{L}/0]+[!?]?)$/iu;
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.+)\)$|^(.+)-$/;

export function isCode(cell: string): boolean {
  return CODE_PATTERN.test(cell);
}

/** True for a placeholder such as `n/a`, or a spreadsheet error such as `#ДЕЛ/0!`. */
export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE_PATTERN.test(cell);
}

export function parseSpelledNumber(cell: string): SpelledNumber | null {
  if (cell.length > MAX_NUMBER_LENGTH) {
    return null;
  }
  if (INTEGER_PATTERN.test(cell)) {
    return {text: cell};
  }
  // NFKC turns no-break spaces and full-width digits into their ASCII forms.
  const text = DECIMAL_PATTERN.test(cell) ? cell : cell.normalize('NFKC').replace(/^[−–]/, '-');
  const decimal = DECIMAL_PATTERN.exec(text);
  if (decimal) {
    const separator = (decimal[1] ?? decimal[2]) as Separator | undefined;
    const plainText = text.replace(',', '.');
    if (!Number.isFinite(Number(plainText))) {
      return null;
    }
    return AMBIGUOUS_PATTERN.test(text)
      ? {text: plainText, ambiguousSeparator: separator}
      : {text: plainText, decimalSeparator: separator};
  }
  const [, whole, group, separator, fraction] = GROUPED_PATTERN.exec(text) ?? [];
  if (!whole) {
    return null;
  }
  return {
    text: whole.replaceAll(group, '') + (fraction ? `.${fraction}` : ''),
    decimalSeparator: separator as Separator | undefined,
    groupSeparator: group === '.' || group === ',' ? group : undefined,
  };
}

/** Parses `(120)` or `120-`. */
export function parseAccountingNegative(cell: string): SpelledNumber | null {
  const match = ACCOUNTING_NEGATIVE_PATTERN.exec(cell);
  return match && parseSpelledNumber(`-${match[1] ?? match[2]}`);
}
