const [SPACE, MINUS, PERIOD, ZERO, NINE] = [...' -.09'].map(character => character.charCodeAt(0));
/** The largest power of ten that a double holds exactly. */
const MAX_EXACT_DIVISOR = 1e22;

/**
 * A fast path for `Number(text.slice(start, end))`, which needs a string for each number. It reads
 * leading spaces, a minus, digits and a period. The quotient of two exact doubles is rounded
 * correctly, so the results are equal.
 * @returns Null for any other text, and for more digits than a double holds.
 */
export function parsePlainDecimal(text: string, start: number, end: number): number | null {
  let index = start;
  while (index < end && text.charCodeAt(index) === SPACE) {
    index++;
  }
  const isNegative = index < end && text.charCodeAt(index) === MINUS;
  let mantissa = 0;
  let divisor = 0;
  let hasDigit = false;
  for (index += isNegative ? 1 : 0; index < end; index++) {
    const code = text.charCodeAt(index);
    if (code >= ZERO && code <= NINE) {
      mantissa = mantissa * 10 + (code - ZERO);
      divisor *= 10;
      hasDigit = true;
    } else if (code === PERIOD && divisor === 0) {
      divisor = 1;
    } else {
      return null;
    }
  }
  if (!hasDigit || mantissa > Number.MAX_SAFE_INTEGER || divisor > MAX_EXACT_DIVISOR) {
    return null;
  }
  return (isNegative ? -mantissa : mantissa) / (divisor || 1);
}
