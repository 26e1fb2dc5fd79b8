/**
 * A subquery or WITH table whose rows stand for the features of one layer exposes their ids, so
 * that the enclosing query can search the layer's index and select the features on the map.
 */
import {foldName, quoteName, unquoteToken} from '../../../model/sql/names';
import {
  findCommonTables,
  getClause,
  parseColumnReference,
  splitCompound,
  type CommonTable,
} from '../syntax/clauses';
import type {Rewriter} from '../syntax/Rewriter';
import {getName, getParenthesized, isKeyword, listTokens, type SyntaxNode} from '../syntax/tree';
import {formatIdentifier} from './identifiers';
import {findRowSource, getAlias, listStarSources, removeAlias} from './resultColumns';
import {
  findColumn,
  findColumnSource,
  isStar,
  type ResolvedBlock,
  type Source,
  type SourceColumn,
  type Subquery,
} from './sources';
import {ID_COLUMN} from './tableSql';

/** Fills in the sources of `blocks`, given innermost first, that name such a subquery. */
export function resolveSubqueries(nodes: SyntaxNode[], blocks: ResolvedBlock[]): Subquery[] {
  const commonTables = listTransparentCommonTables(nodes, blocks);
  const namesInUse = new Set(listTokens(nodes).map(getName));
  const subqueries = new Map<SyntaxNode[], Subquery>();
  for (const block of blocks.filter(({hasHiddenColumns}) => hasHiddenColumns)) {
    for (const source of block.sources.filter(({table}) => !table)) {
      const {tableName, nodes: referenceNodes} = source.reference;
      const commonTable = commonTables.find(({name}) => name === tableName) ?? null;
      const body = getParenthesized(commonTable?.body ?? referenceNodes[0]) ?? [];
      const bodyBlock = blocks
        .slice(0, blocks.indexOf(block))
        .find(item => item.nodes[0] === body[0]);
      const subquery =
        bodyBlock && splitCompound(body).length === 1
          ? subqueries.get(body) ?? describeSubquery(bodyBlock, commonTable, namesInUse)
          : null;
      if (subquery) {
        subqueries.set(body, subquery);
        Object.assign(source, {
          subquery,
          table: subquery.rowSource.table,
          columns: subquery.columns,
        });
      }
    }
  }
  return [...subqueries.values()];
}

/** Leaves out the WITH tables with a use in which a further column would show. */
function listTransparentCommonTables(nodes: SyntaxNode[], blocks: ResolvedBlock[]): CommonTable[] {
  const commonTables = findCommonTables(nodes);
  const opaqueNames = new Set([
    ...blocks.flatMap(block =>
      block.hasHiddenColumns ? [] : block.sources.map(source => source.reference.tableName),
    ),
    ...listTokens(nodes).map((token, index, tokens) =>
      isKeyword(tokens[index - 1], 'IN') ? getName(token) : null,
    ),
  ]);
  return commonTables.filter(
    ({name, hasColumnList}) =>
      !hasColumnList &&
      !opaqueNames.has(name) &&
      commonTables.filter(other => other.name === name).length === 1,
  );
}

function describeSubquery(
  block: ResolvedBlock,
  commonTable: CommonTable | null,
  namesInUse: Set<string | null>,
): Subquery | null {
  const rowSource = findRowSource(block);
  const described = rowSource
    ? block.resultColumns.flatMap(column => describeResultColumn(block, column, rowSource))
    : [];
  const columns = described.filter(column => column !== null);
  const names = new Set(columns.map(({name}) => foldName(name)));
  if (!rowSource || names.size < described.length) {
    return null;
  }
  const keepsAllColumns = block.resultColumns.some(
    column => isStar(column) && listStarSources(block, column).includes(rowSource),
  );
  const hiddenColumns = rowSource.columns.filter(
    ({name, isHidden}) =>
      isHidden && keepsAllColumns && namesInUse.has(foldName(name)) && !names.has(foldName(name)),
  );
  return {block, rowSource, commonTable, columns: [...columns, ...hiddenColumns]};
}

/** A null item is a column whose name only SQLite knows. */
function describeResultColumn(
  block: ResolvedBlock,
  resultColumn: SyntaxNode[],
  rowSource: Source,
): Array<SourceColumn | null> {
  if (isStar(resultColumn)) {
    return listStarSources(block, resultColumn).flatMap(source =>
      source.table
        ? source.columns
            .filter(column => !column.isHidden)
            .map(column => ({...column, role: source === rowSource ? column.role : 'field'}))
        : [null],
    );
  }
  const reference = parseColumnReference(removeAlias(resultColumn));
  const lastToken = listTokens(resultColumn).at(-1);
  if (!lastToken || getName(lastToken) === null || (!reference && !getAlias(resultColumn))) {
    return [null];
  }
  const isOfRowSource = reference && findColumnSource(block.sources, reference) === rowSource;
  const role = (isOfRowSource && findColumn(rowSource, reference.name)?.role) || 'field';
  return [{name: unquoteToken(lastToken), role, isHidden: false}];
}

/**
 * True when SQLite merges `subquery` into the enclosing query, and so can look its rows up by id.
 */
export function isLayerFilter({block, rowSource, commonTable}: Subquery): boolean {
  const hasWindowOrRandom = listTokens(block.nodes).some(token =>
    isKeyword(token, 'OVER', 'RANDOM'),
  );
  return (
    block.sources.length === 1 &&
    rowSource.subquery === null &&
    !commonTable?.hasMaterializationHint &&
    !hasWindowOrRandom &&
    ['GROUP', 'ORDER', 'LIMIT'].every(keyword => getClause(block.nodes, keyword).length === 0)
  );
}

/** Appends the hidden columns and the feature id to the result columns of `subquery`. */
export function exposeFeatureIds(
  {block, rowSource, columns, commonTable}: Subquery,
  isSearched: boolean,
  rewriter: Rewriter,
): void {
  const names = columns.filter(({isHidden}) => isHidden).map(({name}) => formatIdentifier(name));
  const lastNode = block.resultColumns.flat().at(-1) as SyntaxNode;
  for (const name of [...names, ID_COLUMN]) {
    rewriter.insertAfter(lastNode, `, ${quoteName(rowSource.qualifier)}.${name} AS ${name}`);
  }
  if (isSearched && commonTable) {
    // SQLite would copy a WITH table that is used twice, and the copy has no index.
    rewriter.insertBefore(commonTable.body, 'NOT MATERIALIZED ');
  }
}
