import type {TextRange} from '../sql/tokenize';

/** Returns the line and column of `offset`, both counted from 1. */
export function getTextPosition(text: string, offset: number): {line: number; column: number} {
  const lines = text.slice(0, offset).split('\n');
  return {line: lines.length, column: lines[lines.length - 1].length + 1};
}

/** Returns the range of line `line`, counted from 1, without its indentation. */
export function getLineRange(text: string, line: number): TextRange {
  const lines = text.split('\n').slice(0, Math.max(line, 1));
  const end = lines.join('\n').length;
  return {start: end - lines[lines.length - 1].trimStart().length, end};
}
