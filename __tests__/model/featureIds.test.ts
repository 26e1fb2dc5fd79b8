import {
  combineIds,
  countIds,
  createBitset,
  createIdTest,
  listIds,
  packIds,
} from '../../src/model/featureIds';

/** Ids 1, 31 and 96: the sign bit of the first word, and two empty words. */
const BITSET = createBitset([2 | (1 << 31), 0, 0, 1]);

function createRange(count: number, step = 1): number[] {
  return Array.from({length: count}, (_, index) => (index + 1) * step);
}

test('a bitset counts its ids', () => {
  expect(countIds(BITSET)).toBe(3);
});

test('a bitset lists its ids in ascending order', () => {
  expect(listIds(BITSET)).toEqual([1, 31, 96]);
});

test('listIds stops at the limit', () => {
  expect(listIds(BITSET, 2)).toEqual([1, 31]);
});

test('a bitset contains its ids and no other', () => {
  expect(createRange(200).filter(createIdTest(BITSET))).toEqual([1, 31, 96]);
});

test.each([
  ['add', [1, 31, 96, 200]],
  ['remove', [1, 96]],
  ['toggle', [1, 96, 200]],
] as const)('%s combines a bitset with a list', (mode, expectedIds) => {
  expect(listIds(combineIds(BITSET, [200, 31], mode))).toEqual(expectedIds);
});

test('a long dense list becomes one word for each 32 ids', () => {
  expect(packIds(createRange(31_999))).toEqual({
    count: 31_999,
    words: [~1, ...new Array(999).fill(-1)],
  });
});

test('a long list that is shorter than its bitset stays a list', () => {
  const sparseIds = createRange(30_000, 100);

  expect(packIds(sparseIds)).toBe(sparseIds);
});

test('a short list keeps its order', () => {
  expect(packIds([3, 1, 2])).toEqual([3, 1, 2]);
});
