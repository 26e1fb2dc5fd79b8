/**
 * Finds conditions such as `ST_Contains(d.geom, p.geom)` that the spatial index of one layer can
 * answer, and turns them into searches of that layer.
 */
import {quoteName} from '../../../model/sql/names';
import {isOuterJoin, parseColumnReference, splitConjuncts, splitDisjuncts} from '../syntax/clauses';
import type {Rewriter} from '../syntax/Rewriter';
import {
  getName,
  getParenthesized,
  isOperator,
  isSubquery,
  listTokens,
  splitAtCommas,
  type SyntaxNode,
} from '../syntax/tree';
import type {SqlTable} from '../tables';
import {findColumn, findColumnSource, isStar, type ResolvedBlock, type Source} from './sources';
import {isLayerFilter} from './subqueries';
import {DISTANCE_COLUMN, ID_COLUMN, PROBE_COLUMN, SEARCH_COLUMN, SEARCH_TABLE} from './tableSql';

/** The predicates that hold only between geometries whose bounds meet, or nearly. */
const SEARCH_PREDICATES = [
  'intersects',
  'contains',
  'within',
  'touches',
  'crosses',
  'overlaps',
  'equals',
  'dwithin',
] as const;

export type SearchPredicate = (typeof SEARCH_PREDICATES)[number];

/** "The features of `table` for which `predicate` holds with a given geometry", the probe. */
export interface SpatialSearch {
  table: SqlTable;
  predicate: SearchPredicate;
  /** As typed, for error messages. */
  functionName: string;
  isProbeFirstArgument: boolean;
}

export interface SearchPlan extends SpatialSearch {
  source: Source;
  condition: SyntaxNode[];
  probe: SyntaxNode[];
  distance: SyntaxNode[] | null;
  /**
   * For an outer join, a subquery or an OR, the search is a list of ids instead of a joined table.
   */
  isIdList: boolean;
}

/** Returns for each source of `block` at most one search, or one for each operand of an OR. */
export function planSearches(block: ResolvedBlock): SearchPlan[] {
  const {sources} = block;
  if (!block.hasHiddenColumns) {
    return [];
  }
  const hasJoin = (...words: string[]) =>
    sources.some(({reference}) => reference.joinWords.some(word => words.includes(word)));
  const searchableSources = sources.filter(source => isSearchable(block, source));
  const innerSources = hasJoin('RIGHT', 'FULL')
    ? []
    : searchableSources.filter(source => !isOuterJoin(source.reference));
  // SQLite keeps the written order of outer and cross joins, so there the later table is searched.
  const hasFixedOrder = hasJoin('LEFT', 'CROSS');
  const preferredSources = hasFixedOrder
    ? [...innerSources].reverse()
    : [...innerSources].sort((first, second) => getRowCount(second) - getRowCount(first));

  const plans: SearchPlan[] = [];
  // A list of ids that depends on a later table would be computed again for each pair of rows.
  const isUsable = (plan: SearchPlan) =>
    !plans.some(other => isCircular(plan, other)) &&
    !(
      hasFixedOrder &&
      plan.isIdList &&
      sources.slice(sources.indexOf(plan.source) + 1).some(later => refersTo(plan.probe, later))
    );
  const planConditions = (clause: SyntaxNode[], candidates: Source[]) => {
    for (const condition of splitConjuncts(clause)) {
      const conditionPlans = candidates
        .filter(source => !plans.some(other => other.source === source))
        .map(source => planCondition(block, condition, source))
        .find(candidate => candidate.length > 0 && candidate.every(isUsable));
      plans.push(...(conditionPlans ?? []));
    }
  };
  for (const source of sources) {
    planConditions(
      source.reference.on,
      isOuterJoin(source.reference)
        ? searchableSources.filter(item => item === source)
        : preferredSources,
    );
  }
  planConditions(block.where, preferredSources);
  return plans;
}

/** A list of ids helps only where SQLite merges the source into the query. */
function isSearchable(block: ResolvedBlock, {subquery, reference}: Source): boolean {
  if (block.isDistinct && isOuterJoin(reference)) {
    return false;
  }
  return !subquery || (isLayerFilter(subquery) && planSearches(subquery.block).length === 0);
}

function getRowCount({table}: Source): number {
  return table?.featureIds?.length ?? table?.layer.featureCount ?? 0;
}

function isCircular(first: SearchPlan, second: SearchPlan): boolean {
  return refersTo(first.probe, second.source) && refersTo(second.probe, first.source);
}

/** An OR is searched only when each of its operands requires a match in the index of `source`. */
function planCondition(
  block: ResolvedBlock,
  condition: SyntaxNode[],
  source: Source,
): SearchPlan[] {
  const operands = splitDisjuncts(condition);
  const plans = operands.flatMap(operand =>
    splitConjuncts(operand)
      .flatMap(conjunct => planSearch(block, conjunct, source) ?? [])
      .slice(0, 1),
  );
  if (plans.length < operands.length) {
    return [];
  }
  return operands.length > 1 ? plans.map(plan => ({...plan, isIdList: true})) : plans;
}

function planSearch(block: ResolvedBlock, condition: SyntaxNode[], source: Source) {
  const [functionName, argumentList, ...suffix] = condition;
  const predicate = SEARCH_PREDICATES.find(name => getName(functionName) === `st_${name}`);
  const [first, second, distance = null, extra] = splitAtCommas(
    getParenthesized(argumentList) ?? [],
  );
  const isComparedWithTrue =
    listTokens(suffix)
      .map(token => token.text)
      .join('') === '=1';
  const hasValidArguments = second && !extra && (distance !== null) === (predicate === 'dwithin');
  if (!source.table || !predicate || !hasValidArguments) {
    return null;
  }
  const isSearchedGeometry = (argument: SyntaxNode[]) => {
    const column = parseColumnReference(argument);
    return (
      column !== null &&
      findColumnSource(block.sources, column) === source &&
      findColumn(source, column.name)?.role === 'geometry'
    );
  };
  const isProbeFirstArgument = isSearchedGeometry(second);
  const probe = isProbeFirstArgument ? first : second;
  const isSearch =
    (suffix.length === 0 || isComparedWithTrue) &&
    (isProbeFirstArgument || isSearchedGeometry(first)) &&
    !refersTo(
      [...probe, ...(distance ?? [])].filter(node => !isSubquery(node)),
      source,
    );
  const plan: SearchPlan = {
    table: source.table,
    predicate,
    functionName: listTokens([functionName])[0].text,
    isProbeFirstArgument,
    source,
    condition,
    probe,
    distance,
    isIdList: isOuterJoin(source.reference) || source.subquery !== null,
  };
  return isSearch ? plan : null;
}

/** True when `nodes` may read a column of `source`. */
function refersTo(nodes: SyntaxNode[], source: Source): boolean {
  return listTokens(nodes).some((token, index, tokens) => {
    const name = getName(token);
    if (name === null || isOperator(tokens[index - 1], '.') || isOperator(tokens[index + 1], '(')) {
      return false;
    }
    return isOperator(tokens[index + 1], '.')
      ? name === source.qualifier
      : findColumn(source, name) !== null;
  });
}

/** True when `block` reads the searched layer anywhere but in the search's own condition. */
export function readsSearchedFeatures(block: ResolvedBlock, plan: SearchPlan): boolean {
  const conditionTokens = new Set(listTokens(plan.condition));
  const otherTokens = listTokens(block.nodes).filter(token => !conditionTokens.has(token));
  return (
    block.resultColumns.some(column => column.length === 1 && isStar(column)) ||
    block.sources.some(source => source.reference.hasUsing) ||
    refersTo([...otherTokens, ...plan.probe, ...(plan.distance ?? [])], plan.source)
  );
}

/** Replaces the predicate call with the comparisons that pass its arguments to the search. */
export function rewriteSearchCondition(plan: SearchPlan, searchIndex: number, rewriter: Rewriter) {
  const {condition, probe, distance} = plan;
  const argumentTokens = new Set(listTokens([...probe, ...(distance ?? [])]));
  rewriter.replace(
    listTokens(condition).filter(token => !argumentTokens.has(token)),
    '',
  );
  const qualifier = quoteName(plan.source.qualifier);
  const searchQualifier = plan.isIdList ? SEARCH_TABLE : qualifier;
  const insertComparison = (prefix: string, column: string, argument: SyntaxNode[]) => {
    rewriter.insertBefore(argument[0], `${prefix} ${searchQualifier}.${column} = (`);
    rewriter.insertAfter(argument[argument.length - 1], ')');
  };
  insertComparison('', PROBE_COLUMN, probe);
  if (distance) {
    insertComparison('AND', DISTANCE_COLUMN, distance);
  } else {
    rewriter.insertAfter(probe[probe.length - 1], ` AND ${searchQualifier}.${DISTANCE_COLUMN} = 0`);
  }
  if (plan.isIdList) {
    rewriter.insertBefore(
      condition[0],
      `${qualifier}.${ID_COLUMN} IN (SELECT ${ID_COLUMN} FROM ${SEARCH_TABLE}
        WHERE ${SEARCH_COLUMN} = ${searchIndex} AND `,
    );
    rewriter.insertAfter(condition[condition.length - 1], ')');
  }
}
