/** In MapInfo, `+` also joins text. SQLite would convert the text to 0 without a word. */
import {parseColumnReference} from '../syntax/clauses';
import {skipProduct} from '../syntax/operands';
import type {Rewriter} from '../syntax/Rewriter';
import {isOperator, listSiblingLists, type SyntaxNode} from '../syntax/tree';

export const PLUS_FUNCTION = 'add_or_concatenate';

/** Turns `a + b` into a call of `PLUS_FUNCTION`, unless both sides are known to be numbers. */
export function translatePlusOperators(
  nodes: SyntaxNode[],
  numericNames: Set<string>,
  rewriter: Rewriter,
): void {
  for (const siblings of listSiblingLists(nodes)) {
    for (let start = 0; start < siblings.length; ) {
      start = Math.max(start + 1, translateSum(siblings, start, numericNames, rewriter));
    }
  }
}

/** Translates the chain of `+` and `-` that begins at `start`, and returns the index after it. */
function translateSum(
  nodes: SyntaxNode[],
  start: number,
  numericNames: Set<string>,
  rewriter: Rewriter,
): number {
  let end = skipProduct(nodes, start);
  let isSumNumeric = isNumeric(nodes.slice(start, end), numericNames);
  while (end > start && isOperator(nodes[end], '+', '-')) {
    const operator = nodes[end];
    const right = nodes.slice(end + 1, skipProduct(nodes, end + 1));
    if (right.length === 0) {
      break;
    }
    // `house + 0` is SQLite's way to take the number at the start of a text.
    const isConversion = right.length === 1 && right[0].kind === 'number' && right[0].text === '0';
    isSumNumeric =
      isOperator(operator, '-') || isConversion || (isSumNumeric && isNumeric(right, numericNames));
    if (!isSumNumeric) {
      rewriter.insertBefore(nodes[start], `${PLUS_FUNCTION}(`);
      rewriter.replace([operator], ',');
      rewriter.insertAfter(right[right.length - 1], ')');
    }
    end += 1 + right.length;
  }
  return end;
}

export function isNumeric(operand: SyntaxNode[], numericNames: Set<string>): boolean {
  return (
    (operand.length === 1 && operand[0].kind === 'number') ||
    operand.some(node => isOperator(node, '*', '/', '%')) ||
    numericNames.has(parseColumnReference(operand)?.name ?? '')
  );
}
