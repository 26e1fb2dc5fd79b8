/**
 * A set of feature ids of one layer. A large set is a bitset, so that the app thread combines,
 * stores and sends a million ids as 31,250 numbers.
 */

/** Bit `id % 32` of `words[id / 32]` is set for each id. Words are signed 32-bit integers. */
export interface IdBitset {
  count: number;
  words: number[];
}

/** A list has no duplicates. */
export type FeatureIds = number[] | IdBitset;

export type CombineMode = 'replace' | 'add' | 'remove' | 'toggle';

export const BITS_PER_WORD = 32;
/** A list of up to this length is never packed, and so keeps its order. */
export const MAX_UNPACKED_ID_COUNT = 20_000;

const getWordIndex = (featureId: number) => Math.floor(featureId / BITS_PER_WORD);
const getBitMask = (featureId: number) => 1 << featureId % BITS_PER_WORD;

/** Sums adjacent bits, then pairs, then nibbles: Hacker's Delight, section 5-1. */
function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export function createBitset(words: number[]): IdBitset {
  return {count: words.reduce((sum, word) => sum + countBits(word), 0), words};
}

function countWords(featureIds: number[]): number {
  return getWordIndex(featureIds.reduce((max, id) => Math.max(max, id), 0)) + 1;
}

function getWords(ids: FeatureIds): number[] {
  if (!Array.isArray(ids)) {
    return ids.words;
  }
  const words: number[] = new Array(countWords(ids)).fill(0);
  for (const featureId of ids) {
    words[getWordIndex(featureId)] |= getBitMask(featureId);
  }
  return words;
}

/** Returns a bitset where the list is long and the bitset is shorter, or else the list itself. */
export function packIds(featureIds: number[]): FeatureIds {
  return featureIds.length > MAX_UNPACKED_ID_COUNT && featureIds.length > countWords(featureIds)
    ? createBitset(getWords(featureIds))
    : featureIds;
}

export function countIds(ids: FeatureIds | undefined): number {
  return Array.isArray(ids) ? ids.length : ids?.count ?? 0;
}

/** Returns the first `limit` ids; a bitset's are in ascending order. App code must give a limit. */
export function listIds(ids: FeatureIds, limit = Infinity): number[] {
  if (Array.isArray(ids)) {
    return ids.length > limit ? ids.slice(0, limit) : ids;
  }
  const featureIds: number[] = [];
  const endId = ids.words.length * BITS_PER_WORD;
  for (let featureId = 0; featureId < endId && featureIds.length < limit; featureId++) {
    const word = ids.words[getWordIndex(featureId)];
    if (word === 0) {
      featureId += BITS_PER_WORD - 1;
    } else if (word & getBitMask(featureId)) {
      featureIds.push(featureId);
    }
  }
  return featureIds;
}

/** Returns a function that tells whether an id is in the set. */
export function createIdTest(ids: FeatureIds = []): (featureId: number) => boolean {
  if (Array.isArray(ids)) {
    const idSet = new Set(ids);
    return featureId => idSet.has(featureId);
  }
  return featureId => ((ids.words[getWordIndex(featureId)] ?? 0) & getBitMask(featureId)) !== 0;
}

function subtractList(featureIds: number[], removedIds: number[]): number[] {
  const removed = new Set(removedIds);
  return featureIds.filter(featureId => !removed.has(featureId));
}

const LIST_OPERATIONS = {
  add: (first: number[], second: number[]) => first.concat(subtractList(second, first)),
  remove: subtractList,
  toggle: (first: number[], second: number[]) =>
    subtractList(first, second).concat(subtractList(second, first)),
};

const WORD_OPERATIONS = {
  add: (first: number, second: number) => first | second,
  remove: (first: number, second: number) => first & ~second,
  toggle: (first: number, second: number) => first ^ second,
};

export function combineIds(
  current: FeatureIds,
  operand: FeatureIds,
  mode: CombineMode,
): FeatureIds {
  if (mode === 'replace') {
    return operand;
  }
  if (Array.isArray(current) && Array.isArray(operand)) {
    return packIds(LIST_OPERATIONS[mode](current, operand));
  }
  const currentWords = getWords(current);
  const operandWords = getWords(operand);
  const combineWords = WORD_OPERATIONS[mode];
  const longerWords = currentWords.length > operandWords.length ? currentWords : operandWords;
  return createBitset(
    longerWords.map((_, index) => combineWords(currentWords[index] ?? 0, operandWords[index] ?? 0)),
  );
}
