import {TEXT_COLLATION} from '../functions/collation';
import {getClause, parseColumnReference, splitCompound, splitTerms} from '../syntax/clauses';
import type {Rewriter} from '../syntax/Rewriter';
import {getName, isKeyword, listSiblingLists, type SyntaxNode} from '../syntax/tree';

/** Words that end the expression of a sort term: its direction, or a window's frame. */
const TERM_SUFFIXES = ['ASC', 'DESC', 'NULLS', 'ROWS', 'RANGE', 'GROUPS'];

/**
 * Makes ORDER BY, min and max compare text alphabetically. Grouping and equality keep SQLite's
 * byte comparison, which gives the same groups and is several times faster.
 */
export function applyTextCollation(
  nodes: SyntaxNode[],
  numericNames: Set<string>,
  rewriter: Rewriter,
): void {
  for (const siblings of listSiblingLists(nodes)) {
    // The ORDER BY of a recursive UNION sets the order of recursion and accepts no collation.
    const isNestedCompound = siblings !== nodes && splitCompound(siblings).length > 1;
    const expressions = [
      ...(isNestedCompound ? [] : splitTerms(getClause(siblings, 'ORDER')).map(getSortExpression)),
      ...findExtremumArguments(siblings),
    ];
    for (const expression of expressions) {
      const hasCollation = expression.some(node => isKeyword(node, 'COLLATE'));
      const isNumber = numericNames.has(parseColumnReference(expression)?.name ?? '');
      if (expression.length > 0 && !hasCollation && !isNumber) {
        rewriter.insertBefore(expression[0], '(');
        rewriter.insertAfter(expression[expression.length - 1], `) COLLATE ${TEXT_COLLATION}`);
      }
    }
  }
}

export function getSortExpression(term: SyntaxNode[]): SyntaxNode[] {
  const end = term.findIndex(
    (node, index) =>
      index > 0 && isKeyword(node, ...TERM_SUFFIXES) && term[index - 1].kind !== 'operator',
  );
  return end < 0 ? term : term.slice(0, end);
}

function findExtremumArguments(siblings: SyntaxNode[]): SyntaxNode[][] {
  return siblings.flatMap((node, index) => {
    const functionName = getName(siblings[index - 1]);
    if (node.kind !== 'parentheses' || (functionName !== 'min' && functionName !== 'max')) {
      return [];
    }
    const start = isKeyword(node.children[0], 'DISTINCT', 'ALL') ? 1 : 0;
    return splitTerms(node.children.slice(start)).slice(0, 1);
  });
}
