import {foldName, quoteName} from '../../../model/sql/names';
import {
  findCommonTables,
  isOuterJoin,
  parseColumnReference,
  splitCompound,
} from '../syntax/clauses';
import {getParenthesized, type SyntaxNode} from '../syntax/tree';
import {formatIdentifier} from './identifiers';
import {getAlias, listAggregateCalls, removeAlias} from './resultColumns';
import {isStar, type ResolvedBlock, type Source} from './sources';

/**
 * For a column of an aggregating subquery or WITH table, such as one of `ST_Union`, returns SQL
 * that tells its rows apart by their GROUP BY columns. Returns null for any other expression.
 *
 * @param nodes The whole statement, of which `blocks` are the query blocks.
 */
export function findGroupKey(
  expression: SyntaxNode[],
  block: ResolvedBlock,
  nodes: SyntaxNode[],
  blocks: ResolvedBlock[],
): string | null {
  const column = parseColumnReference(expression);
  // In a subquery the groups may depend on the enclosing row, and an outer join adds a row of NULLs.
  const hasFixedGroups =
    nodes.includes(block.nodes[0]) &&
    block.hasHiddenColumns &&
    !block.sources.some(({reference}) => isOuterJoin(reference) || reference.hasUsing);
  if (!column || !hasFixedGroups) {
    return null;
  }
  for (const source of block.sources) {
    const isNamed = column.qualifier === null || column.qualifier === source.qualifier;
    const body = isNamed ? findSourceBlock(source, nodes, blocks) : undefined;
    if (body?.resultColumns.map(getColumnName).includes(column.name)) {
      return formatGroupKey(source, body);
    }
  }
  return null;
}

/** Returns the one block of a subquery or WITH table whose columns have their own names. */
function findSourceBlock({reference}: Source, nodes: SyntaxNode[], blocks: ResolvedBlock[]) {
  const commonTables = findCommonTables(nodes).filter(({name}) => name === reference.tableName);
  const body = getParenthesized(commonTables[0]?.body ?? reference.nodes[0]) ?? [];
  return commonTables.length > 1 || commonTables[0]?.hasColumnList || splitCompound(body).length > 1
    ? undefined
    : blocks.find(block => body.includes(block.nodes[0]));
}

function getColumnName(resultColumn: SyntaxNode[]): string | null {
  const alias = getAlias(resultColumn);
  return alias === null ? parseColumnReference(resultColumn)?.name ?? null : foldName(alias);
}

/** Returns null unless `body` aggregates, and selects each of its GROUP BY columns. */
function formatGroupKey({qualifier}: Source, body: ResolvedBlock): string | null {
  const {resultColumns, groupBy} = body;
  const names = resultColumns.map(getColumnName);
  const references = resultColumns.map(column =>
    JSON.stringify(parseColumnReference(removeAlias(column))),
  );
  const keyNames = groupBy.flatMap(term => {
    const reference = parseColumnReference(term);
    return (reference && names[references.indexOf(JSON.stringify(reference))]) ?? [];
  });
  const isUsable =
    listAggregateCalls(resultColumns.flat()).length > 0 &&
    keyNames.length === groupBy.length &&
    new Set(names).size === names.length &&
    !resultColumns.some(isStar);
  const values = keyNames.map(name => `quote(${quoteName(qualifier)}.${formatIdentifier(name)})`);
  return isUsable ? ["''", ...values].join(" || ',' || ") : null;
}
