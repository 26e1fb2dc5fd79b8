function listRoundNumbersNear(value: number): number[] {
  const exponent = Math.floor(Math.log10(value));
  // Parsing gives the nearest double, which multiplying by a negative power of ten does not.
  return [1, 2, 5, 10].map(mantissa => Number(`${mantissa}e${exponent}`));
}

/** Returns the least of 1, 2, 5, 10, 20 and so on that is not below the positive `value`. */
export function roundUpToSeries(value: number): number {
  return Math.min(...listRoundNumbersNear(value).filter(candidate => candidate >= value));
}

/** Returns the greatest of 1, 2, 5, 10, 20 and so on that is not above the positive `value`. */
export function roundDownToSeries(value: number): number {
  const [least, ...candidates] = listRoundNumbersNear(value);
  return Math.max(least, ...candidates.filter(candidate => candidate <= value));
}
