/** Running totals over the distinct values; entry `i` covers the values before index `i`. */
interface PrefixSums {
  weights: Float64Array;
  sums: Float64Array;
}

/** Centering keeps the sums accurate for values with a large common offset. */
function computePrefixSums(values: Float64Array, counts: Float64Array): PrefixSums {
  const center = values[values.length >> 1];
  const weights = new Float64Array(values.length + 1);
  const sums = new Float64Array(values.length + 1);
  for (let index = 0; index < values.length; index++) {
    weights[index + 1] = weights[index] + counts[index];
    sums[index + 1] = sums[index] + counts[index] * (values[index] - center);
  }
  return {weights, sums};
}

/**
 * Returns the best score of the first `end` values with one more class than `scores` has, and
 * where that class starts. The start never decreases with `end`, which allows divide and conquer.
 */
function addClass({weights, sums}: PrefixSums, scores: Float64Array, previousClassCount: number) {
  const nextScores = new Float64Array(scores.length);
  const starts = new Uint32Array(scores.length);

  function solveRange(firstEnd: number, lastEnd: number, minStart: number, maxStart: number): void {
    if (firstEnd > lastEnd) {
      return;
    }
    const end = (firstEnd + lastEnd) >> 1;
    let bestScore = -Infinity;
    let bestStart = minStart;
    for (let start = minStart; start <= maxStart && start < end; start++) {
      const sum = sums[end] - sums[start];
      const score = scores[start] + (sum * sum) / (weights[end] - weights[start]);
      if (score > bestScore) {
        bestScore = score;
        bestStart = start;
      }
    }
    nextScores[end] = bestScore;
    starts[end] = bestStart;
    solveRange(firstEnd, end - 1, minStart, bestStart);
    solveRange(end + 1, lastEnd, bestStart, maxStart);
  }

  solveRange(previousClassCount + 1, scores.length - 1, previousClassCount, scores.length - 2);
  return {scores: nextScores, starts};
}

/**
 * Returns the upper bound of each class of the exact Jenks (Fisher) optimum, in O(k n log n).
 * `values` are distinct, ascending and at least `classCount`; `counts` are their frequencies.
 * Minimizing the squared deviations within classes equals maximizing the score: the total of
 * sum² / count over the classes.
 */
export function findNaturalBounds(
  values: Float64Array,
  counts: Float64Array,
  classCount: number,
): number[] {
  const prefixSums = computePrefixSums(values, counts);
  let scores: Float64Array = prefixSums.sums.map((sum, end) =>
    end === 0 ? 0 : (sum * sum) / prefixSums.weights[end],
  );
  const startsByClass: Uint32Array[] = [];
  for (let count = 1; count < classCount; count++) {
    const result = addClass(prefixSums, scores, count);
    scores = result.scores;
    startsByClass.push(result.starts);
  }
  let end = values.length;
  const bounds = [values[end - 1]];
  for (const starts of startsByClass.reverse()) {
    end = starts[end];
    bounds.unshift(values[end - 1]);
  }
  return bounds;
}
