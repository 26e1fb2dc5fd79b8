/**
 * Fast path, "hash grouping": SQLite groups by sorting every row, which takes longer than reading
 * them. Here a function in the WHERE clause adds each row to the totals of its group and lets only
 * the group's first row pass. SQLite then groups those few rows, and each aggregate is looked up.
 */
import {foldName, quoteName} from '../../../model/sql/names';
import {
  ADD_ROW_FUNCTION,
  GROUP_TOTAL_FUNCTION,
  TOTAL_FUNCTIONS,
  type GroupColumnCounts,
} from '../functions/GroupTable';
import {parseColumnReference} from '../syntax/clauses';
import type {Rewriter} from '../syntax/Rewriter';
import {isKeyword, isOperator, isSubquery, listSiblingLists, type SyntaxNode} from '../syntax/tree';
import {formatIdentifier} from './identifiers';
import {listAggregateCalls, type AggregateCall} from './resultColumns';
import type {ResolvedBlock, Source} from './sources';
import {ID_COLUMN} from './tableSql';

/** SQLite passes at most 127 arguments to a function. */
const MAX_COLUMN_COUNT = 100;

/** Returns the field that `nodes` name, or null for any other expression. */
function findField({table}: Source, nodes: SyntaxNode[]) {
  const name = parseColumnReference(nodes)?.name;
  const column = table?.columns.find(candidate => foldName(candidate.name) === name);
  return column?.role === 'field' ? column.field : null;
}

function isRowCount({name, argument}: AggregateCall): boolean {
  return name === 'count' && argument.every(node => isOperator(node, '*'));
}

/** Returns the name of the numeric field that `call` adds up, or null. */
function findTotaledName(source: Source, call: AggregateCall): string | null {
  const field = findField(source, call.argument);
  const isNumeric = field?.type === 'int' || field?.type === 'float';
  return isNumeric && TOTAL_FUNCTIONS.includes(call.name) ? field.name : null;
}

/** True for a SELECT of one whole layer, without subqueries. */
function isLayerScan({nodes, sources, hasHiddenColumns}: ResolvedBlock): boolean {
  return (
    isKeyword(nodes[0], 'SELECT') &&
    hasHiddenColumns &&
    sources.length === 1 &&
    sources[0].table?.featureIds === null &&
    !listSiblingLists(nodes).flat().some(isSubquery)
  );
}

/**
 * Rewrites a statement that groups a layer by fields, and only counts, sums or averages numeric
 * fields. Returns null, with nothing rewritten, for any other.
 */
export function applyHashGrouping(
  block: ResolvedBlock,
  rewriter: Rewriter,
): GroupColumnCounts | null {
  const {nodes, sources, groupBy, where} = block;
  const [source] = sources;
  const groupKeyword = nodes.find(node => isKeyword(node, 'GROUP'));
  if (!groupKeyword || !isLayerScan(block)) {
    return null;
  }
  const calls = listAggregateCalls(nodes);
  const keyNames = groupBy.flatMap(term => findField(source, term)?.name ?? []);
  const valueNames = [...new Set(calls.flatMap(call => findTotaledName(source, call) ?? []))];
  if (
    keyNames.length < groupBy.length ||
    keyNames.length + valueNames.length > MAX_COLUMN_COUNT ||
    calls.some(call => call.hasFilter || !(isRowCount(call) || findTotaledName(source, call)))
  ) {
    return null;
  }

  const qualifier = quoteName(source.qualifier);
  const id = `${qualifier}.${ID_COLUMN}`;
  for (const call of calls) {
    const name = findTotaledName(source, call);
    const valueIndex = name === null ? 'NULL' : valueNames.indexOf(name);
    rewriter.replace(call.nodes, `${GROUP_TOTAL_FUNCTION}(${id}, '${call.name}', ${valueIndex})`);
  }
  const columns = [...keyNames, ...valueNames].map(
    name => `${qualifier}.${formatIdentifier(name)}`,
  );
  const addRow = `${ADD_ROW_FUNCTION}(${[id, ...columns].join(', ')})`;
  if (where.length === 0) {
    rewriter.insertBefore(groupKeyword, `WHERE ${addRow} `);
  } else {
    // Unlike AND, CASE evaluates its parts in order.
    rewriter.insertBefore(where[0], 'CASE WHEN (');
    rewriter.insertAfter(where[where.length - 1], `) THEN ${addRow} END`);
  }
  return {keyCount: keyNames.length, valueCount: valueNames.length};
}
