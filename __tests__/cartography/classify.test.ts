import {computeBreaks} from '../../src/engine/thematic/classify';
import {
  countClasses,
  findFrequentValues,
  summarizeNumbers,
} from '../../src/engine/thematic/summarize';
import {createRandom} from '../../src/model/createRandom';
import {createRangesTheme} from '../../src/model/thematic/themeRules';
import {getClassIndex} from '../../src/model/thematicLayer';

const METHODS = ['equal', 'quantile', 'natural'] as const;

function classifyValues(values: number[], method: (typeof METHODS)[number], classCount: number) {
  return computeBreaks(Float64Array.from(values), method, classCount);
}

function sumSquaredDeviations(values: number[]): number {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
}

/** Tries every partition of the ascending `values`. */
function findLeastDeviation(values: number[], classCount: number): number {
  if (classCount === 1) {
    return sumSquaredDeviations(values);
  }
  let least = Infinity;
  for (let end = 1; end <= values.length - classCount + 1; end++) {
    const rest = findLeastDeviation(values.slice(end), classCount - 1);
    least = Math.min(least, sumSquaredDeviations(values.slice(0, end)) + rest);
  }
  return least;
}

test('equal intervals span negative and positive values', () => {
  expect(classifyValues([-10, -3, 0, 7, 30], 'equal', 4)).toEqual([-10, 0, 10, 20, 30]);
});

test('equal intervals of decimal values have no binary rounding error', () => {
  expect(classifyValues([0.1, 0.2, 0.3, 0.4], 'equal', 3)).toEqual([0.1, 0.2, 0.3, 0.4]);
});

test('quantiles give each class the same count', () => {
  const squares = Array.from({length: 100}, (_, index) => (index + 1) ** 2);
  expect(classifyValues(squares, 'quantile', 5)).toEqual([1, 400, 1600, 3600, 6400, 10_000]);
});

test('a very frequent value leaves no quantile class empty', () => {
  const values = [...new Array(94).fill(0), 1, 2, 3, 4, 5, 6];
  const theme = createRangesTheme('c1', classifyValues(values, 'quantile', 4));
  expect(countClasses(values, theme)).toEqual([94, 2, 2, 2]);
});

test('natural breaks fall in the gaps between clusters', () => {
  expect(classifyValues([50, 1, 2, 3, 20, 21, 22, 51], 'natural', 3)).toEqual([1, 3, 22, 51]);
});

test('natural breaks are not affected by a large common offset', () => {
  const values = [1, 2, 3, 20, 21, 22, 50, 51].map(value => value + 1e12);
  expect(classifyValues(values, 'natural', 3).map(bound => bound - 1e12)).toEqual([1, 3, 22, 51]);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'natural breaks equal the exhaustive optimum, seed %i',
  seed => {
    const random = createRandom(seed);
    const values = Array.from({length: 22}, () => Math.round(random() ** 2 * 60) - 10);
    values.sort((first, second) => first - second);
    const breaks = classifyValues(values, 'natural', 5);

    const deviation = [0, 1, 2, 3, 4]
      .map(index => values.filter(value => getClassIndex(breaks, value) === index))
      .reduce((sum, members) => sum + sumSquaredDeviations(members), 0);

    expect(deviation).toBeCloseTo(findLeastDeviation(values, 5), 6);
  },
);

test.each(METHODS)('%s gives no more classes than distinct values', method => {
  expect(classifyValues([5, 5, 9, 9, 9], method, 6)).toHaveLength(3);
});

test.each(METHODS)('%s gives one class for one value', method => {
  expect(classifyValues([7, 7], method, 5)).toEqual([7, 7]);
});

test('a summary counts nulls apart from the values', () => {
  expect(summarizeNumbers([[4, null, -2, 10]])).toMatchObject({
    min: -2,
    max: 10,
    valueCount: 3,
    nullCount: 1,
    positiveSum: 14,
  });
});

test('the greatest total of a feature leaves out negative values', () => {
  expect(
    summarizeNumbers([
      [4, 9],
      [3, -5],
    ]).maxTotal,
  ).toBe(9);
});

test('the most frequent values are listed in ascending order, with null last', () => {
  expect(findFrequentValues([null, null, 10, 10, 10, 9, 9, 1], 3)).toEqual({
    values: [9, 10, null],
    distinctCount: 4,
  });
});

test('a far outlier counts in the last bin and does not stretch the histogram', () => {
  const {max, counts} = summarizeNumbers([[1, 2, 3, 4, 1_000_000]]).histogram;
  expect([max, counts.at(-1)]).toEqual([10, 1]);
});
