import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';

/** Alphabetical order. Only identical texts are equal under it. */
export const TEXT_COLLATION = 'alphabetical';

/** Latin, Greek and Cyrillic. Other characters sort after them, by code point. */
const RANKED_CHARACTER_COUNT = 0x530;

const decoder = new TextDecoder();
const collator = new Intl.Collator('ru');
let characterRanks: Uint16Array | undefined;
let comparators: Record<string, number> | undefined;

/** Characters that differ only in case or accent share a rank. */
function rankCharacters(): Uint16Array {
  const {compare} = new Intl.Collator('ru', {sensitivity: 'base'});
  const characters = Array.from({length: RANKED_CHARACTER_COUNT}, (_, code) =>
    String.fromCharCode(code),
  ).sort(compare);
  const ranks = new Uint16Array(RANKED_CHARACTER_COUNT);
  let rank = 0;
  characters.forEach((character, index) => {
    rank += Number(index > 0 && compare(characters[index - 1], character) !== 0);
    ranks[character.charCodeAt(0)] = rank;
  });
  return ranks;
}

/** Returns the rank of the UTF-8 sequence at `offset`; a longer one is ranked byte by byte. */
function getRank(ranks: Uint16Array, heap: Uint8Array, offset: number): number {
  const byte = heap[offset];
  const code = isTwoByteLead(byte) ? ((byte & 0x1f) << 6) | (heap[offset + 1] & 0x3f) : byte;
  const isRanked = byte < 0x80 || (isTwoByteLead(byte) && code < RANKED_CHARACTER_COUNT);
  return isRanked ? ranks[code] : RANKED_CHARACTER_COUNT + code;
}

function isTwoByteLead(byte: number): boolean {
  return (byte & 0xe0) === 0xc0;
}

/**
 * Fast path, "ranks": sorting 100,000 names takes two million comparisons, so they run on the
 * UTF-8 bytes, and `Intl.Collator` only orders texts that differ in case or accents alone.
 */
function compareUtf8(
  heap: Uint8Array,
  firstStart: number,
  firstEnd: number,
  secondStart: number,
  secondEnd: number,
): number {
  const ranks = (characterRanks ??= rankCharacters());
  let first = firstStart;
  let second = secondStart;
  let byteDifference = 0;
  while (first < firstEnd && second < secondEnd) {
    const rankDifference = getRank(ranks, heap, first) - getRank(ranks, heap, second);
    if (rankDifference !== 0) {
      return rankDifference;
    }
    const firstLength = isTwoByteLead(heap[first]) ? 2 : 1;
    byteDifference ||= heap[first] - heap[second];
    byteDifference ||= firstLength === 2 ? heap[first + 1] - heap[second + 1] : 0;
    first += firstLength;
    second += isTwoByteLead(heap[second]) ? 2 : 1;
  }
  const lengthDifference = Number(first < firstEnd) - Number(second < secondEnd);
  if (lengthDifference !== 0 || byteDifference === 0) {
    return lengthDifference;
  }
  const firstText = decoder.decode(heap.subarray(firstStart, firstEnd));
  const secondText = decoder.decode(heap.subarray(secondStart, secondEnd));
  return collator.compare(firstText, secondText) || byteDifference;
}

function compareIgnoringCase(
  heap: Uint8Array,
  firstStart: number,
  firstEnd: number,
  secondStart: number,
  secondEnd: number,
): number {
  const first = decoder.decode(heap.subarray(firstStart, firstEnd)).toLowerCase();
  const second = decoder.decode(heap.subarray(secondStart, secondEnd)).toLowerCase();
  return first === second ? 0 : collator.compare(first, second) || (first < second ? -1 : 1);
}

export function registerCollations({capi, wasm}: Sqlite3Static, connection: Database): void {
  const installComparator = (compare: typeof compareUtf8) =>
    wasm.installFunction(
      'i(pipip)',
      (_data: number, firstLength: number, first: number, secondLength: number, second: number) =>
        compare(wasm.heap8u(), first, first + firstLength, second, second + secondLength),
    );
  comparators ??= {
    [TEXT_COLLATION]: installComparator(compareUtf8),
    NOCASE: installComparator(compareIgnoringCase),
  };
  for (const [name, comparator] of Object.entries(comparators)) {
    connection.checkRc(
      capi.sqlite3_create_collation_v2(connection, name, capi.SQLITE_UTF8, 0, comparator, 0),
    );
  }
}
