/**
 * MapInfo writes text in double quotes, which in SQL enclose a name. A double-quoted token is read
 * as text where it stands as a value and names nothing, so that a mistyped field is still reported.
 */
import {quoteString, unquoteToken} from '../../../model/sql/names';
import type {Rewriter} from '../syntax/Rewriter';
import {
  getName,
  isKeyword,
  isOperator,
  isSubquery,
  listSiblingLists,
  type SyntaxNode,
} from '../syntax/tree';

const UNIT_FUNCTION_PATTERN = /^(cartesian|spherical)?(area|perimeter|objectlen)$/;

export function convertQuotedStrings(
  nodes: SyntaxNode[],
  columnNames: Set<string>,
  rewriter: Rewriter,
): void {
  const siblingLists = listSiblingLists(nodes);
  const units = new Set(siblingLists.flatMap(findUnitArguments));
  const values = new Set([...units, ...siblingLists.flatMap(findValuePositions)]);
  const namesInUse = new Set(
    siblingLists
      .flat()
      .filter(node => !values.has(node))
      .map(getName),
  );
  for (const node of values) {
    const name = getName(node) ?? '';
    const isKnownName = !units.has(node) && (columnNames.has(name) || namesInUse.has(name));
    if (node.kind === 'quotedName' && node.text.startsWith('"') && !isKnownName) {
      rewriter.replace([node], quoteString(unquoteToken(node)));
    }
  }
}

function findUnitArguments(siblings: SyntaxNode[]): SyntaxNode[] {
  return siblings.flatMap((node, index) =>
    node.kind === 'parentheses' &&
    UNIT_FUNCTION_PATTERN.test(getName(siblings[index - 1]) ?? '') &&
    isOperator(node.children.at(-2), ',')
      ? node.children.slice(-1)
      : [],
  );
}

function findValuePositions(siblings: SyntaxNode[]): SyntaxNode[] {
  return siblings.flatMap((node, index) => {
    const [previous, next] = [siblings[index - 1], siblings[index + 1]];
    if (node.kind === 'parentheses') {
      return isKeyword(previous, 'IN') && !isSubquery(node) ? node.children : [];
    }
    const isValue =
      getName(node) === '' ||
      isOperator(previous, '=', '==', '<>', '!=') ||
      isKeyword(previous, 'LIKE', 'THEN', 'ELSE') ||
      // Beside + and ||, text such as ", " or "No. " is told from a name by its outer characters.
      ((isOperator(previous, '+', '||') || isOperator(next, '+', '||')) &&
        !/^[\p{L}_](.*[\p{L}\p{N}_])?$/u.test(getName(node) ?? ''));
    return isValue && !isOperator(next, '.') && !isOperator(previous, '.') ? [node] : [];
  });
}
