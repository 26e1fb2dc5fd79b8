import {summarizeNumbers} from '../../src/engine/thematic/summarize';
import {legendTexts} from '../../src/i18n/legendTexts';
import {
  getCategoryColor,
  getClassColors,
  MAX_CATEGORY_COUNT,
} from '../../src/model/thematic/palettes';
import {
  addBreak,
  createRangesTheme,
  encloseBounds,
  findDotValueError,
  isThemeValid,
  setBreaks,
  suggestDotValue,
} from '../../src/model/thematic/themeRules';

const POPULATIONS = summarizeNumbers([[12_000_000, 5_000_000, 1_500_000]]);

test('a dot value that gives millions of dots is refused', () => {
  expect(findDotValueError(1, POPULATIONS)).toMatchObject({
    code: 'dotValueTooSmall',
    parameters: {dotCount: 18_500_000},
  });
});

test('the suggested dot value is round and gives a few thousand dots at most', () => {
  expect(suggestDotValue(POPULATIONS)).toBe(10_000);
});

test('the suggested dot value for small counts is 1', () => {
  expect(suggestDotValue(summarizeNumbers([[3, 8]]))).toBe(1);
});

test('a new class count keeps the reversed ramp', () => {
  const colors = getClassColors({name: 'blue', isReversed: true}, 2);
  const theme = {...createRangesTheme('c1', [0, 1, 2]), colors};
  expect(setBreaks(theme, [0, 1, 2, 3]).colors).toEqual(['#08519c', '#6baed6', '#eff3ff']);
});

test('every category has a color of its own', () => {
  const colors = Array.from({length: MAX_CATEGORY_COUNT}, (_, index) => getCategoryColor(index));
  expect(new Set(colors).size).toBe(MAX_CATEGORY_COUNT);
});

test('an added manual break halves the widest class', () => {
  expect(addBreak([0, 10, 50, 60])).toEqual([0, 10, 30, 50, 60]);
});

test('a manual bound beyond the values widens the range', () => {
  expect(encloseBounds([5, 99], summarizeNumbers([[0, 10]]))).toEqual([0, 5, 99, 99]);
});

test.each([
  ['descending', [0, 6, 3, 10]],
  ['repeated', [0, 3, 3, 10]],
  ['missing', [0, NaN, 3, 10]],
])('%s manual bounds are invalid', (_name, breaks) => {
  expect(isThemeValid(createRangesTheme('c1', breaks), null)).toBe(false);
});

test('class labels have enough digits to tell close bounds apart', () => {
  expect(legendTexts.formatRanges([1.00001, 1.00002, 2])).toEqual([
    '1.00001 – 1.00002',
    '1.00002 – 2',
  ]);
});

test('class labels keep every integer digit', () => {
  expect(legendTexts.formatRanges([0.123456, 184_067.4])).toEqual(['0.1235 – 184,067']);
});
