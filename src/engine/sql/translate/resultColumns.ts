import {foldName, quoteName, unquoteToken} from '../../../model/sql/names';
import {parseColumnReference} from '../syntax/clauses';
import {isOperandEnd} from '../syntax/operands';
import type {Rewriter} from '../syntax/Rewriter';
import {getName, getRange, isGroup, isKeyword, isSubquery, type SyntaxNode} from '../syntax/tree';
import {formatIdentifier} from './identifiers';
import {findColumn, findColumnSource, isStar, type ResolvedBlock, type Source} from './sources';

const AGGREGATE_FUNCTIONS = `avg count group_concat json_group_array json_group_object
  jsonb_group_array jsonb_group_object string_agg sum total`.split(/\s+/);
/** These aggregate with one argument, and are ordinary functions with more. */
const UNARY_AGGREGATE_FUNCTIONS = ['min', 'max', 'st_union'];

/** Returns the alias of a result column as typed, or null without one. */
export function getAlias(resultColumn: SyntaxNode[]): string | null {
  const [previous, last] = [resultColumn.at(-2), resultColumn[resultColumn.length - 1]];
  const isAliasToken = getName(last) !== null || last.kind === 'string';
  const isAlias =
    isKeyword(previous, 'AS') ||
    (isAliasToken && isOperandEnd(previous) && !isKeyword(previous, 'OVER'));
  return isAlias && !isGroup(last) ? unquoteToken(last) : null;
}

/** Spells out `*` without the hidden columns, and names expressions after their source text. */
export function translateResultColumns(
  block: ResolvedBlock,
  sql: string,
  rewriter: Rewriter,
): void {
  for (const column of block.resultColumns) {
    if (isStar(column)) {
      const sources = listStarSources(block, column);
      if (block.hasHiddenColumns && sources.some(source => source.table)) {
        rewriter.replace(column, sources.map(formatVisibleColumns).join(', '));
      }
    } else if (getAlias(column) === null && !parseColumnReference(column)) {
      const last = column[column.length - 1];
      const {start, end} = getRange(column);
      if (isOperandEnd(last)) {
        rewriter.insertAfter(last, ` AS ${quoteName(sql.slice(start, end))}`);
      }
    }
  }
}

/** Returns the sources whose columns `*` or `table.*` stands for. */
export function listStarSources({sources}: ResolvedBlock, star: SyntaxNode[]): Source[] {
  const qualifier = getName(star[0]);
  return sources.filter(source => !qualifier || source.qualifier === qualifier);
}

function formatVisibleColumns({table, columns, qualifier}: Source): string {
  const names = columns.filter(column => !column.isHidden).map(column => column.name);
  return (table ? names.map(formatIdentifier) : ['*'])
    .map(name => `${quoteName(qualifier)}.${name}`)
    .join(', ');
}

/**
 * Returns the layer whose features the rows of `block` stand for: the one that gives the result its
 * geometry, else its first column. Rows that merge several features stand for none.
 */
export function findRowSource(block: ResolvedBlock): Source | null {
  const {sources, resultColumns, groupBy} = block;
  if (block.isDistinct || !block.hasHiddenColumns) {
    return null;
  }
  if (groupBy.length > 0 || listAggregateCalls(resultColumns.flat()).length > 0) {
    return groupBy.map(term => findSourceByRole(sources, term, 'id')).find(Boolean) ?? null;
  }
  const expressions = resultColumns.map(removeAlias);
  const candidates = [
    ...expressions.map(expression => findSourceByRole(sources, expression, 'geometry')),
    ...expressions.map(expression => {
      const reference = parseColumnReference(expression);
      return reference
        ? findColumnSource(sources, reference)
        : sources.find(item => item.qualifier === getName(expression[0]));
    }),
    ...sources,
  ];
  return candidates.find(source => source?.table) ?? null;
}

export function removeAlias(resultColumn: SyntaxNode[]): SyntaxNode[] {
  if (getAlias(resultColumn) === null) {
    return resultColumn;
  }
  return resultColumn.slice(0, isKeyword(resultColumn.at(-2), 'AS') ? -2 : -1);
}

function findSourceByRole(sources: Source[], nodes: SyntaxNode[], role: 'id' | 'geometry') {
  const reference = parseColumnReference(nodes);
  const source = reference && findColumnSource(sources, reference);
  return source && findColumn(source, foldName(reference.name))?.role === role ? source : undefined;
}

export interface AggregateCall {
  /** Case-folded. */
  name: string;
  /** The name and its parentheses. */
  nodes: SyntaxNode[];
  argument: SyntaxNode[];
  hasFilter: boolean;
}

/** Returns the calls of aggregate functions outside subqueries, other than window functions. */
export function listAggregateCalls(nodes: SyntaxNode[]): AggregateCall[] {
  return nodes.flatMap((node, index) => {
    if (!isGroup(node) || isSubquery(node)) {
      return [];
    }
    const name = getName(nodes[index - 1]) ?? '';
    const isUnary = !node.children.some(child => child.kind === 'operator' && child.text === ',');
    const isAggregate =
      AGGREGATE_FUNCTIONS.includes(name) || (isUnary && UNARY_AGGREGATE_FUNCTIONS.includes(name));
    const hasFilter = isKeyword(nodes[index + 1], 'FILTER');
    // `FILTER (WHERE ...)` comes between a window function and its OVER.
    const isWindow = isKeyword(nodes[index + (hasFilter ? 3 : 1)], 'OVER');
    if (!isAggregate || isWindow) {
      return listAggregateCalls(node.children);
    }
    return [{name, nodes: [nodes[index - 1], node], argument: node.children, hasFilter}];
  });
}
