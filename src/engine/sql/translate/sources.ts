import type {SqlColumn} from '../../../model/sql/columns';
import {unquoteToken} from '../../../model/sql/names';
import {
  getQualifier,
  isNestedJoin,
  parseFromClause,
  type CommonTable,
  type QueryBlock,
  type TableReference,
} from '../syntax/clauses';
import {createSqlError, getName, getParenthesized, getRange, listTokens} from '../syntax/tree';
import type {SqlTable, TableResolver} from '../tables';

export type SourceColumn = Pick<SqlColumn, 'name' | 'role' | 'isHidden'>;

/** A subquery or WITH table, each row of which stands for a feature of `rowSource`. */
export interface Subquery {
  block: ResolvedBlock;
  rowSource: Source;
  commonTable: CommonTable | null;
  columns: SourceColumn[];
}

export interface Source {
  reference: TableReference;
  /** The layer that `reference` names, or that the rows of `subquery` stand for. */
  table: SqlTable | null;
  subquery: Subquery | null;
  /** Empty without `table`. */
  columns: SourceColumn[];
  /** Case-folded name that qualifies the source's columns; generated for a bare subquery. */
  qualifier: string;
}

export interface ResolvedBlock extends QueryBlock {
  sources: Source[];
  target: Source | null;
  /**
   * False where `*` cannot be spelled out, or a join compares all common columns. The sources of
   * such a block have no hidden columns.
   */
  hasHiddenColumns: boolean;
}

const TABLE_FUNCTIONS = ['json_each', 'json_tree'];

export function resolveBlock(
  block: QueryBlock,
  resolver: TableResolver,
  commonTableNames: Set<string>,
): ResolvedBlock {
  const references = block.from.flatMap(flattenNestedJoin);
  const hasStar = block.resultColumns.some(column => column.length === 1 && isStar(column));
  const resolveSource = (reference: TableReference, localNames: Set<string>): Source => {
    const table = resolveReference(reference, resolver, localNames);
    const qualifier = getQualifier(reference) ?? ` subquery${reference.nodes[0].start}`;
    return {reference, table, subquery: null, columns: table?.columns ?? [], qualifier};
  };
  return {
    ...block,
    sources: references.map(reference => resolveSource(reference, commonTableNames)),
    target: block.updateTarget && resolveSource(block.updateTarget, new Set()),
    hasHiddenColumns:
      !block.from.some(isNestedJoin) &&
      !references.some(item => item.joinWords.includes('NATURAL') || (item.hasUsing && hasStar)),
  };
}

/** True for `*` and `table.*`. */
export function isStar(resultColumn: QueryBlock['resultColumns'][number]): boolean {
  const last = resultColumn[resultColumn.length - 1];
  return (
    last.kind === 'operator' &&
    last.text === '*' &&
    (resultColumn.length === 1 || resultColumn.length === 3)
  );
}

function flattenNestedJoin(reference: TableReference): TableReference[] {
  return isNestedJoin(reference)
    ? parseFromClause(getParenthesized(reference.nodes[0]) ?? []).flatMap(flattenNestedJoin)
    : [reference];
}

/** Any name but a layer, a WITH name or a JSON function is refused, SQLite's own tables included. */
function resolveReference(
  {nodes, tableName}: TableReference,
  resolver: TableResolver,
  commonTableNames: Set<string>,
): SqlTable | null {
  const [first] = nodes;
  const range = getRange(nodes);
  if (first.kind === 'parentheses' || first.kind === 'case' || first.kind === 'operator') {
    return null;
  }
  const tokens = listTokens(nodes);
  if (nodes.length === 1) {
    const isLocal = tableName !== null && commonTableNames.has(tableName);
    return isLocal ? null : resolver.resolveTable(unquoteToken(tokens[0]), range);
  }
  if (nodes.length === 2 && TABLE_FUNCTIONS.includes(getName(first) ?? '')) {
    return null;
  }
  const name = tokens.map(token => token.text).join('');
  throw createSqlError('sqlUnknownTable', `No table named ${name}`, range, {name});
}

/** Returns the source whose column `qualifier.name` is, if it is certainly a layer's. */
export function findColumnSource(
  sources: Source[],
  {qualifier, name}: {qualifier: string | null; name: string},
): Source | undefined {
  const matches = sources.filter(
    source =>
      (qualifier === null || source.qualifier === qualifier) && findColumn(source, name) !== null,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

export function findColumn({columns}: Source, name: string): SourceColumn | null {
  return columns.find(column => column.name.toLowerCase() === name) ?? null;
}
