import type {ClassificationMethod} from '../../model/thematicLayer';
import {findNaturalBounds} from './jenks';

/** Removes the binary rounding error of a computed bound, so that a value on it keeps its class. */
const BOUND_SIGNIFICANT_DIGITS = 15;

function countDistinctValues(numbers: Float64Array) {
  const sorted = numbers.slice().sort();
  const counts = new Float64Array(sorted.length);
  let lastIndex = -1;
  for (const value of sorted) {
    if (lastIndex < 0 || value !== sorted[lastIndex]) {
      sorted[++lastIndex] = value;
    }
    counts[lastIndex]++;
  }
  return {values: sorted.subarray(0, lastIndex + 1), counts: counts.subarray(0, lastIndex + 1)};
}

function findEqualBounds(min: number, max: number, classCount: number): number[] {
  const innerBounds = Array.from({length: classCount - 1}, (_, index) =>
    Number((min + ((max - min) * (index + 1)) / classCount).toPrecision(BOUND_SIGNIFICANT_DIGITS)),
  );
  return [...innerBounds, max];
}

/**
 * Equal values share a class. Each class takes the count nearest to an equal share of what is
 * left, so one very frequent value does not leave other classes empty.
 */
function findQuantileBounds(values: Float64Array, counts: Float64Array, classCount: number) {
  const bounds: number[] = [];
  let remainingCount = counts.reduce((total, count) => total + count, 0);
  let end = 0;
  for (let classesLeft = classCount; classesLeft > 0; classesLeft--) {
    const share = remainingCount / classesLeft;
    const maxEnd = values.length - (classesLeft - 1);
    let takenCount = counts[end++];
    while (end < maxEnd && takenCount + counts[end] / 2 <= share) {
      takenCount += counts[end++];
    }
    remainingCount -= takenCount;
    bounds.push(values[end - 1]);
  }
  return bounds;
}

/** Returns `RangesTheme.breaks` for at least one finite number, with a class per value at most. */
export function computeBreaks(
  numbers: Float64Array,
  method: Exclude<ClassificationMethod, 'manual'>,
  requestedClassCount: number,
): number[] {
  const {values, counts} = countDistinctValues(numbers);
  const classCount = Math.min(requestedClassCount, values.length);
  const min = values[0];
  switch (method) {
    case 'equal':
      return [min, ...findEqualBounds(min, values[values.length - 1], classCount)];
    case 'quantile':
      return [min, ...findQuantileBounds(values, counts, classCount)];
    case 'natural':
      return [min, ...findNaturalBounds(values, counts, classCount)];
  }
}
