/** SQLite's own LIKE, upper, lower and sorting know only ASCII letters. */
import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {PLUS_FUNCTION} from '../translate/plusOperator';
import {registerFunctions, type FunctionDefinition, type SqlValue} from './callbacks';
import {registerCollations} from './collation';

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const INTEGER_PATTERN = /^[+-]?\d+$/;
/** As many as SQLite prints. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Russians often write е for ё, so a search takes them as one letter. */
const YE_LETTERS = ['е', 'ё', 'Е', 'Ё'];

const decoder = new TextDecoder();
const preparedConnections = new WeakSet<Database>();
let lastLikePattern = {source: '', escape: '', segments: compileLikePattern('', '')};

export function convertToText(value: NonNullable<SqlValue>): string {
  if (typeof value === 'number') {
    return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  }
  return value instanceof Uint8Array ? decoder.decode(value) : String(value);
}

/** Returns null unless `value` is a number, or text that is one and nothing else. */
export function convertToNumber(value: SqlValue): bigint | number | null {
  if (typeof value === 'string') {
    return INTEGER_PATTERN.test(value) ? BigInt(value) : NUMBER_PATTERN.test(value) ? +value : null;
  }
  return value instanceof Uint8Array ? null : value;
}

/** Returns an expression for each part between `%` signs. One expression could take exponential time. */
function compileLikePattern(pattern: string, escape: string): RegExp[] {
  const sources = ['^'];
  let isEscaped = false;
  for (const character of pattern) {
    if (!isEscaped && character === escape) {
      isEscaped = true;
      continue;
    }
    if (!isEscaped && character === '%') {
      sources.push('');
    } else {
      const literal = `\\u{${character.codePointAt(0)?.toString(16)}}`;
      sources[sources.length - 1] += !isEscaped && character === '_' ? '.' : literal;
    }
    isEscaped = false;
  }
  sources[sources.length - 1] += '$';
  return sources.map(source => new RegExp(source, 'gisu'));
}

function testLike(text: string, source: string, escape: string): boolean {
  if (source !== lastLikePattern.source || escape !== lastLikePattern.escape) {
    lastLikePattern = {source, escape, segments: compileLikePattern(source, escape)};
  }
  let offset = 0;
  return lastLikePattern.segments.every(segment => {
    segment.lastIndex = offset;
    const isFound = segment.test(text);
    offset = segment.lastIndex;
    return isFound;
  });
}

/** Adds numbers, also where one is written as text (`code + 0`). Joins anything else. */
function addOrConcatenate([left, right]: SqlValue[]): SqlValue {
  if (left === null || right === null) {
    return null;
  }
  const [first, second] = [convertToNumber(left), convertToNumber(right)];
  if (
    first === null ||
    second === null ||
    (typeof left === 'string' && typeof right === 'string')
  ) {
    return convertToText(left) + convertToText(right);
  }
  if (typeof first === 'bigint' && typeof second === 'bigint') {
    const sum = first + second;
    return BigInt.asIntN(64, sum) === sum ? sum : Number(sum);
  }
  return Number(first) + Number(second);
}

const TEXT_FUNCTIONS: FunctionDefinition[] = [
  {
    name: 'like',
    argumentCounts: [2, 3],
    call: ([pattern, text, escape = '']) =>
      pattern === null || text === null || escape === null
        ? null
        : testLike(convertToText(text), convertToText(pattern), convertToText(escape)),
  },
  {
    name: 'upper',
    argumentCounts: [1],
    call: ([text]) => (text === null ? null : convertToText(text).toUpperCase()),
  },
  {
    name: 'lower',
    argumentCounts: [1],
    call: ([text]) => (text === null ? null : convertToText(text).toLowerCase()),
  },
  {name: PLUS_FUNCTION, argumentCounts: [2], call: addOrConcatenate},
];

/** Makes LIKE, upper, lower and NOCASE right for any alphabet, and adds `TEXT_COLLATION`. */
export function registerTextFunctions(sqlite: Sqlite3Static, connection: Database): void {
  if (!preparedConnections.has(connection)) {
    registerFunctions(sqlite, connection, TEXT_FUNCTIONS);
    registerCollations(sqlite, connection);
    preparedConnections.add(connection);
  }
}

/** Returns a GLOB pattern for "contains `text` in any letter case". GLOB needs no callback. */
export function createSearchPattern(text: string): string {
  const parts = Array.from(text, character => {
    const cases = [character, character.toLowerCase(), character.toUpperCase()];
    const variants = new Set(YE_LETTERS.includes(character) ? YE_LETTERS : cases);
    const singleVariants = [...variants].filter(variant => variant.length === character.length);
    const needsClass = singleVariants.length > 1 || '*?['.includes(character);
    return needsClass ? `[${singleVariants.join('')}]` : character;
  });
  return `*${parts.join('')}*`;
}
