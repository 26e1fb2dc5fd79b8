import {formatNumber} from '../../i18n';

/** The precision of a 32-bit float. */
const MAX_SIGNIFICANT_DIGITS = 7;
const MAX_PLAIN_MAGNITUDE = 1e12;

/** Formats a sample. Integers keep every digit; the usual huge no-data values get an exponent. */
export function formatCellValue(value: number, significantDigits = MAX_SIGNIFICANT_DIGITS): string {
  if (Math.abs(value) >= MAX_PLAIN_MAGNITUDE) {
    return value.toExponential(2);
  }
  const isRounded = Number.isInteger(value) || Math.abs(value) >= 10 ** significantDigits;
  return formatNumber(
    value,
    isRounded ? {maximumFractionDigits: 0} : {maximumSignificantDigits: significantDigits},
  );
}
