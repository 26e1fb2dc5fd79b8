/** Turns the user's statement into one that SQLite runs on the attached feature tables. */
import {foldName, quoteName} from '../../../model/sql/names';
import type {GroupColumnCounts} from '../functions/GroupTable';
import {
  findCommonTables,
  findQueryBlocks,
  parseColumnReference,
  splitCompound,
} from '../syntax/clauses';
import {Rewriter, type RewrittenSql} from '../syntax/Rewriter';
import type {Statement} from '../syntax/statement';
import type {SqlTable, TableResolver} from '../tables';
import {translateCorrelatedSorting} from './correlatedSorting';
import {applyHashGrouping} from './hashGrouping';
import {findHeldArguments, holdArguments} from './heldArguments';
import {formatIdentifier, normalizeIdentifiers, normalizeName} from './identifiers';
import {translatePlusOperators} from './plusOperator';
import {convertQuotedStrings} from './quotedStrings';
import {findRowSource, getAlias, translateResultColumns} from './resultColumns';
import {applyTextCollation} from './sorting';
import {findColumnSource, resolveBlock, type ResolvedBlock, type Source} from './sources';
import {
  planSearches,
  readsSearchedFeatures,
  rewriteSearchCondition,
  type SearchPlan,
  type SpatialSearch,
} from './spatialJoins';
import {exposeFeatureIds, resolveSubqueries} from './subqueries';
import {formatSearchSelect, formatTableSelect, ID_COLUMN, UPDATE_VIEW} from './tableSql';

export interface Translation extends RewrittenSql {
  /** By the value of the search table's `SEARCH_COLUMN`. */
  searches: SpatialSearch[];
  /** True when the statement has searches or held shapes. */
  hasSpatialFastPaths: boolean;
  /** Set when the statement needs a `GroupTable`. */
  hashGrouping: GroupColumnCounts | null;
  updatedTable: SqlTable | null;
  /** When set, an extra last result column holds the row's feature id in this table. */
  rowTable: SqlTable | null;
  /** Returns the user's spelling of a result column name that SQLite reports. */
  restoreName(name: string): string;
}

export function translateStatement(
  {sql, nodes}: Statement,
  resolver: TableResolver,
  {usesFastPaths}: {usesFastPaths: boolean},
): Translation {
  const commonTableNames = new Set(findCommonTables(nodes).map(table => table.name));
  const blocks = findQueryBlocks(nodes).map(block =>
    resolveBlock(block, resolver, commonTableNames),
  );
  const subqueries = resolveSubqueries(nodes, blocks);
  const searches = usesFastPaths ? blocks.flatMap(planSearches) : [];
  const heldArguments = usesFastPaths ? findHeldArguments(nodes, blocks, searches) : [];
  const columnNames = resolver.tables.flatMap(table => table.columns.map(column => column.name));
  const aliases = blocks.flatMap(block =>
    block.resultColumns.flatMap(column => getAlias(column) ?? []),
  );
  const numericNames = findNumericNames(resolver.tables, aliases);

  // An edit encloses the earlier edits of the same tokens, so expressions come before clauses.
  const rewriter = new Rewriter(nodes);
  normalizeIdentifiers(nodes, rewriter);
  convertQuotedStrings(nodes, new Set(columnNames.map(foldName)), rewriter);
  translatePlusOperators(nodes, numericNames, rewriter);
  applyTextCollation(nodes, numericNames, rewriter);
  holdArguments(heldArguments, rewriter);
  const hasSpatialFastPaths = searches.length > 0 || heldArguments.length > 0;
  const mayHashGroups = usesFastPaths && blocks.length === 1 && !hasSpatialFastPaths;
  const hashGrouping = mayHashGroups ? applyHashGrouping(blocks[0], rewriter) : null;
  for (const block of blocks) {
    translateResultColumns(block, sql, rewriter);
    const plans = searches.filter(plan => block.sources.includes(plan.source));
    for (const plan of plans) {
      rewriteSearchCondition(plan, searches.indexOf(plan), rewriter);
    }
    for (const source of block.sources) {
      replaceSource(source, formatSource(block, source, plans, searches), rewriter);
    }
    if (block.target) {
      replaceSource(block.target, `temp.${UPDATE_VIEW}`, rewriter);
    }
  }
  for (const subquery of subqueries) {
    const isSearched = searches.some(plan => plan.source.subquery === subquery);
    exposeFeatureIds(subquery, isSearched, rewriter);
  }
  translateCorrelatedSorting(nodes, blocks, rewriter);

  const mainBlock = blocks.find(block => block.nodes[0] === nodes[0]);
  const isSimpleSelect = mainBlock?.resultColumns.length && splitCompound(nodes).length === 1;
  const rowSource = isSimpleSelect ? findRowSource(mainBlock) : null;
  const lastResultNode = mainBlock?.resultColumns.flat().at(-1);
  if (rowSource && lastResultNode) {
    rewriter.insertAfter(lastResultNode, `, ${quoteName(rowSource.qualifier)}.${ID_COLUMN}`);
  }
  const spellings = new Map([...columnNames, ...aliases].map(name => [normalizeName(name), name]));
  return {
    ...rewriter.render(),
    searches,
    hasSpatialFastPaths,
    hashGrouping,
    updatedTable: mainBlock?.target?.table ?? null,
    rowTable: rowSource?.table ?? null,
    restoreName: name => spellings.get(name) ?? name,
  };
}

/** Returns the column names that can only mean a number in this statement. */
function findNumericNames(tables: SqlTable[], aliases: string[]): Set<string> {
  const columns = tables.flatMap(table => table.columns);
  const otherColumns = columns.filter(column =>
    column.role === 'field' ? !['int', 'float'].includes(column.field.type) : column.role !== 'id',
  );
  const otherNames = new Set([...aliases, ...otherColumns.map(({name}) => name)].map(foldName));
  return new Set(columns.map(({name}) => foldName(name)).filter(name => !otherNames.has(name)));
}

/** @param text Null keeps a subquery or WITH name, and only gives it an alias where it has no name. */
function replaceSource({reference, qualifier}: Source, text: string | null, rewriter: Rewriter) {
  const {nodes, alias} = reference;
  if (text !== null) {
    rewriter.replace(nodes, text);
  }
  if (alias === null && (text !== null || nodes[0].kind === 'parentheses')) {
    rewriter.insertAfter(nodes[nodes.length - 1], ` AS ${quoteName(qualifier)}`);
  }
}

function formatSource(
  block: ResolvedBlock,
  source: Source,
  plans: SearchPlan[],
  searches: SearchPlan[],
): string | null {
  const {table} = source;
  const plan = plans.find(candidate => candidate.source === source);
  if (!table || source.subquery) {
    return null;
  }
  if (plan && !plan.isIdList) {
    const readsFeatures = readsSearchedFeatures(block, plan);
    return `(${formatSearchSelect(table, searches.indexOf(plan), readsFeatures)})`;
  }
  const select = formatTableSelect(table, {
    columns: table.columns.filter(column => block.hasHiddenColumns || !column.isHidden),
    hasIdColumn: block.hasHiddenColumns,
    isNotIndexed: searches.some(
      item => (item.source.subquery?.rowSource ?? item.source) === source,
    ),
  });
  return `(${select}${plans.length > 0 && !plan ? formatGroupOrder(block, source) : ''})`;
}

/**
 * Sorts the probing table of a spatial join by the GROUP BY columns, so that SQLite forms the groups
 * as rows arrive. Otherwise it sorts every joined pair, which takes longer than the join itself.
 * The LIMIT keeps it from dropping the ORDER BY of a subquery.
 */
function formatGroupOrder({sources, groupBy}: ResolvedBlock, source: Source): string {
  const names = groupBy
    .map(parseColumnReference)
    .flatMap(column => (column && findColumnSource(sources, column) === source ? column.name : []));
  return sources.length === 2 && names.length > 0 && names.length === groupBy.length
    ? ` ORDER BY ${names.map(formatIdentifier).join(', ')} LIMIT -1`
    : '';
}
