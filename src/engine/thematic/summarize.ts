import type {AttributeValue} from '../../model/feature';
import type {NumericSummary} from '../../model/protocol/thematic';
import {getClassIndex, type IndividualTheme, type RangesTheme} from '../../model/thematicLayer';
import {toNumber} from '../render/thematic/themeData';

const HISTOGRAM_BIN_COUNT = 24;

/** Leaves out nulls and infinities. */
export function collectNumbers(values: AttributeValue[]): Float64Array {
  const numbers = new Float64Array(values.length);
  let count = 0;
  for (const value of values) {
    const number = toNumber(value);
    if (Number.isFinite(number)) {
      numbers[count++] = number;
    }
  }
  return numbers.subarray(0, count);
}

function findMaxTotal(columns: AttributeValue[][]): number {
  let maxTotal = 0;
  for (let index = 0; index < columns[0].length; index++) {
    let total = 0;
    for (const values of columns) {
      const value = toNumber(values[index]);
      total += value > 0 && value < Infinity ? value : 0;
    }
    maxTotal = Math.max(maxTotal, total);
  }
  return maxTotal;
}

/** The columns have one length, and at least one number among them. */
export function summarizeNumbers(columns: AttributeValue[][]): NumericSummary {
  const allValues = ([] as AttributeValue[]).concat(...columns);
  const numbers = collectNumbers(allValues);
  const min = numbers.reduce((least, value) => Math.min(least, value));
  const max = numbers.reduce((greatest, value) => Math.max(greatest, value));
  const histogram = new Array<number>(HISTOGRAM_BIN_COUNT).fill(0);
  for (const value of numbers) {
    const fraction = max > min ? (value - min) / (max - min) : 0;
    histogram[Math.min(HISTOGRAM_BIN_COUNT - 1, Math.floor(fraction * HISTOGRAM_BIN_COUNT))]++;
  }
  return {
    min,
    max,
    valueCount: numbers.length,
    nullCount: allValues.length - numbers.length,
    positiveSum: numbers.reduce((sum, value) => sum + Math.max(0, value), 0),
    maxTotal: findMaxTotal(columns),
    histogram,
  };
}

function countValues(values: AttributeValue[]): Map<AttributeValue, number> {
  const countsByValue = new Map<AttributeValue, number>();
  for (const value of values) {
    countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  }
  return countsByValue;
}

function compareValues(first: AttributeValue, second: AttributeValue): number {
  if (first === null || second === null) {
    return Number(first === null) - Number(second === null);
  }
  return typeof first === 'number' && typeof second === 'number'
    ? first - second
    : String(first).localeCompare(String(second), undefined, {numeric: true});
}

export function findFrequentValues(values: AttributeValue[], limit: number) {
  const counts = [...countValues(values)].sort((first, second) => second[1] - first[1]);
  const frequentValues = counts.slice(0, limit).map(([value]) => value);
  return {values: frequentValues.sort(compareValues), distinctCount: counts.length};
}

export function countClasses(
  values: AttributeValue[],
  theme: RangesTheme | IndividualTheme,
): number[] {
  if (theme.type === 'individual') {
    const countsByValue = countValues(values);
    const counts = theme.categories.map(({value}) => countsByValue.get(value) ?? 0);
    return [...counts, counts.reduce((rest, count) => rest - count, values.length)];
  }
  const counts = theme.colors.map(() => 0);
  for (const value of collectNumbers(values)) {
    counts[getClassIndex(theme.breaks, value)]++;
  }
  return counts;
}
