import type {AttributeValue} from '../../model/feature';
import type {Histogram, NumericSummary} from '../../model/protocol/thematic';
import {getClassIndex, type IndividualTheme, type RangesTheme} from '../../model/thematicLayer';
import {toNumber} from '../render/thematic/themeData';

const HISTOGRAM_BIN_COUNT = 24;
/** Tukey's outer fences, in interquartile ranges beyond the quartiles. */
const OUTLIER_DISTANCE = 3;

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

/** A few far outliers would put all the other values into one bin. */
function computeHistogram(sorted: Float64Array): Histogram {
  const getQuantile = (fraction: number) => sorted[Math.round(fraction * (sorted.length - 1))];
  const margin = OUTLIER_DISTANCE * (getQuantile(0.75) - getQuantile(0.25)) || Infinity;
  const min = Math.max(getQuantile(0), getQuantile(0.25) - margin);
  const max = Math.min(getQuantile(1), getQuantile(0.75) + margin);
  const counts = new Array<number>(HISTOGRAM_BIN_COUNT).fill(0);
  for (const value of sorted) {
    const binIndex = max > min ? Math.floor(((value - min) / (max - min)) * counts.length) : 0;
    counts[Math.max(0, Math.min(counts.length - 1, binIndex))]++;
  }
  return {min, max, counts};
}

/** The columns have one length, and at least one number among them. */
export function summarizeNumbers(columns: AttributeValue[][]): NumericSummary {
  const allValues = ([] as AttributeValue[]).concat(...columns);
  const numbers = collectNumbers(allValues).sort();
  return {
    min: numbers[0],
    max: numbers[numbers.length - 1],
    valueCount: numbers.length,
    nullCount: allValues.length - numbers.length,
    positiveSum: numbers.reduce((sum, value) => sum + Math.max(0, value), 0),
    maxTotal: findMaxTotal(columns),
    histogram: computeHistogram(numbers),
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
