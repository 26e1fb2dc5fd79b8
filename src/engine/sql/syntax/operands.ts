import {getName, isGroup, isKeyword, isOperator, type SyntaxNode} from './tree';

const LITERAL_KINDS = ['string', 'number', 'blob', 'parameter'];
/** Reserved words that are also function names or take a parenthesized argument. */
const CALLABLE_KEYWORDS = ['CAST', 'EXISTS'];

/**
 * Returns the index after the operand that starts at `start`: a literal, column, call, CASE or
 * parenthesized expression, with its signs and collation. Returns `start` where none starts.
 */
export function skipOperand(nodes: SyntaxNode[], start: number): number {
  let index = start;
  while (isOperator(nodes[index], '+', '-', '~')) {
    index += 1;
  }
  const node = nodes[index];
  const isCall = nodes[index + 1]?.kind === 'parentheses';
  if (isCall && (getName(node) !== null || isKeyword(node, ...CALLABLE_KEYWORDS))) {
    index = skipWindowSuffix(nodes, index + 2);
  } else if (getName(node) !== null) {
    index += 1;
    while (isOperator(nodes[index], '.') && index + 1 < nodes.length) {
      index += 2;
    }
  } else if (isGroup(node) || LITERAL_KINDS.includes(node?.kind) || isKeyword(node, 'NULL')) {
    index += 1;
  } else {
    return start;
  }
  return isKeyword(nodes[index], 'COLLATE') && index + 1 < nodes.length ? index + 2 : index;
}

function skipWindowSuffix(nodes: SyntaxNode[], start: number): number {
  let index = start;
  if (isKeyword(nodes[index], 'FILTER') && isGroup(nodes[index + 1])) {
    index += 2;
  }
  return isKeyword(nodes[index], 'OVER') && index + 1 < nodes.length ? index + 2 : index;
}

/** Like `skipOperand`, and continues over the operators that bind tighter than `+`. */
export function skipProduct(nodes: SyntaxNode[], start: number): number {
  let end = skipOperand(nodes, start);
  while (end > start && isOperator(nodes[end], '*', '/', '%', '||', '->', '->>')) {
    const nextEnd = skipOperand(nodes, end + 1);
    if (nextEnd === end + 1) {
      break;
    }
    end = nextEnd;
  }
  return end;
}

/** True when `node` can be the last of an expression, so that a name after it is an alias. */
export function isOperandEnd(node: SyntaxNode | undefined): boolean {
  return (
    node !== undefined &&
    (isGroup(node) ||
      getName(node) !== null ||
      LITERAL_KINDS.includes(node.kind) ||
      isKeyword(node, 'NULL', 'ISNULL', 'NOTNULL'))
  );
}
