/**
 * SQLite does not let the ORDER BY of a subquery read the enclosing row, which "the nearest
 * feature" needs: `(SELECT name FROM b ORDER BY ST_Distance(a.geom, b.geom) LIMIT 1)`.
 */
import {findCommonTables, getClause, splitCompound, splitTerms} from '../syntax/clauses';
import type {Rewriter} from '../syntax/Rewriter';
import {
  getName,
  getParenthesized,
  isOperator,
  listSiblingLists,
  listTokens,
  type SyntaxNode,
} from '../syntax/tree';
import {getSortExpression} from './sorting';
import {isStar, type ResolvedBlock} from './sources';

const SORTED_TABLE = '" sorted"';
const VALUE_COLUMN = '" value"';

/** Moves such sort terms into the result columns, and wraps the subquery to hide them. */
export function translateCorrelatedSorting(
  nodes: SyntaxNode[],
  blocks: ResolvedBlock[],
  rewriter: Rewriter,
): void {
  const tableNodes = [
    ...blocks.flatMap(block => block.sources.map(source => source.reference.nodes[0])),
    ...findCommonTables(nodes).map(table => table.body),
  ];
  for (const group of listSiblingLists(nodes).flat()) {
    const body = getParenthesized(group) ?? [];
    const block = blocks.find(candidate => candidate.nodes[0] === body[0]);
    if (!block || !hasOneValue(block) || tableNodes.includes(group) || splitCompound(body)[1]) {
      continue;
    }
    const expressions = splitTerms(getClause(body, 'ORDER'))
      .map(getSortExpression)
      .filter(expression => readsEnclosingRow(expression, block));
    const lastResultNode = block.resultColumns[0].at(-1) as SyntaxNode;
    const keyColumns = expressions.map((expression, index) => {
      const name = `" key${index}"`;
      rewriter.insertAfter(lastResultNode, `, ${rewriter.extract(expression, name)} AS ${name}`);
      return name;
    });
    if (keyColumns.length > 0) {
      const columnList = [VALUE_COLUMN, ...keyColumns].join();
      rewriter.insertBefore(body[0], `WITH ${SORTED_TABLE} (${columnList}) AS (`);
      rewriter.insertAfter(body[body.length - 1], `) SELECT ${VALUE_COLUMN} FROM ${SORTED_TABLE}`);
    }
  }
}

function hasOneValue({resultColumns, isDistinct}: ResolvedBlock): boolean {
  return resultColumns.length === 1 && !isStar(resultColumns[0]) && !isDistinct;
}

function readsEnclosingRow(expression: SyntaxNode[], {sources}: ResolvedBlock): boolean {
  return listTokens(expression).some(
    (token, index, tokens) =>
      isOperator(tokens[index + 1], '.') &&
      !sources.some(source => source.qualifier === getName(token)),
  );
}
