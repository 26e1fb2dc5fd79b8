/** Finds the arguments of two-geometry functions whose value recurs from row to row. */
import {quoteName} from '../../../model/sql/names';
import {FIND_SHAPE_FUNCTION, HOLD_SHAPE_FUNCTION} from '../functions/heldShapes';
import {getClause, parseColumnReference, splitCompound} from '../syntax/clauses';
import type {Rewriter} from '../syntax/Rewriter';
import {
  getName,
  getParenthesized,
  isGroup,
  isSubquery,
  splitAtCommas,
  type SyntaxNode,
} from '../syntax/tree';
import {findGroupKey} from './groupKey';
import {listAggregateCalls} from './resultColumns';
import {findColumn, findColumnSource, type ResolvedBlock, type Source} from './sources';
import type {SearchPlan} from './spatialJoins';
import {ID_COLUMN} from './tableSql';

const PAIR_FUNCTIONS =
  `st_intersection st_difference st_distance st_intersects st_contains st_within
  st_dwithin st_touches st_crosses st_overlaps st_disjoint st_equals`.split(/\s+/);
const GEOMETRY_FUNCTION_PATTERN = /^(st_\w+|makepoint)$/;

export interface HeldArgument {
  nodes: SyntaxNode[];
  /** SQL whose value determines that of `nodes`. Null where `nodes` read no column of their row. */
  key: string | null;
}

/** @param nodes The whole statement, of which `blocks` are the query blocks. */
export function findHeldArguments(
  nodes: SyntaxNode[],
  blocks: ResolvedBlock[],
  searches: SearchPlan[],
): HeldArgument[] {
  // The arguments of a search are evaluated once for all the rows that it finds.
  const searchCalls = searches.map(plan => plan.condition[1]);
  return blocks.flatMap(block =>
    listPairArguments(block.nodes, searchCalls).flatMap((argument): HeldArgument[] => {
      if (isRowIndependent(argument)) {
        return [findSelectedGeometry(argument, blocks) ?? {nodes: argument, key: null}];
      }
      const key =
        findJoinedFeatureKey(argument, block, searches) ??
        findEnclosingFeatureKey(argument, block, blocks) ??
        findGroupKey(argument, block, nodes, blocks);
      return key === null ? [] : [{nodes: argument, key}];
    }),
  );
}

/** Passes each argument as the held shape of a slot of its own. */
export function holdArguments(heldArguments: HeldArgument[], rewriter: Rewriter): void {
  heldArguments.forEach(({nodes, key}, slot) => {
    rewriter.insertBefore(
      nodes[0],
      // SQLite evaluates a subquery only once, unless it reads the enclosing row.
      key === null
        ? `(SELECT ${HOLD_SHAPE_FUNCTION}(${slot}, NULL, `
        : `coalesce(${FIND_SHAPE_FUNCTION}(${slot}, ${key}), ${HOLD_SHAPE_FUNCTION}(${slot}, ${key}, `,
    );
    rewriter.insertAfter(nodes[nodes.length - 1], '))');
  });
}

/** Returns the geometry arguments of the calls of `PAIR_FUNCTIONS` outside subqueries. */
function listPairArguments(nodes: SyntaxNode[], excludedCalls: SyntaxNode[]): SyntaxNode[][] {
  return nodes.flatMap((node, index) => {
    if (!isGroup(node) || isSubquery(node)) {
      return [];
    }
    const isPairCall =
      PAIR_FUNCTIONS.includes(getName(nodes[index - 1]) ?? '') && !excludedCalls.includes(node);
    // Inner calls come first, since a later edit encloses an earlier one.
    return [
      ...listPairArguments(node.children, excludedCalls),
      ...(isPairCall ? splitAtCommas(node.children).slice(0, 2) : []),
    ].filter(argument => argument.length > 0);
  });
}

/** True for literals, parameters and subqueries, and for geometry functions of them. */
function isRowIndependent(nodes: SyntaxNode[]): boolean {
  return (
    listAggregateCalls(nodes).length === 0 &&
    nodes.every((node, index) => {
      if (isGroup(node)) {
        return isSubquery(node) || isRowIndependent(node.children);
      }
      const isName = node.kind === 'word' || node.kind === 'quotedName';
      const isCall = getParenthesized(nodes[index + 1]) !== null;
      return !isName || (isCall && GEOMETRY_FUNCTION_PATTERN.test(getName(node) ?? ''));
    })
  );
}

function formatFeatureKey({qualifier}: Source): string {
  return `${quoteName(qualifier)}.${ID_COLUMN}`;
}

/** Returns the source of `block` whose geometry column `nodes` name. */
function findGeometrySource(nodes: SyntaxNode[], block: ResolvedBlock): Source | null {
  const column = parseColumnReference(nodes);
  const source = column && block.hasHiddenColumns && findColumnSource(block.sources, column);
  return source && findColumn(source, column.name)?.role === 'geometry' ? source : null;
}

/** Holding a point that a search has found would cost more than reading it. */
function findJoinedFeatureKey(nodes: SyntaxNode[], block: ResolvedBlock, searches: SearchPlan[]) {
  const source = block.sources.length > 1 ? findGeometrySource(nodes, block) : null;
  const isSearchedPoint = searches.some(
    plan =>
      plan.source === source && plan.table.layer.geometryKinds.every(kind => kind === 'point'),
  );
  return source && !isSearchedPoint ? formatFeatureKey(source) : null;
}

/** For `d.geom` in a subquery, where every `d` of the statement is a source of another block. */
function findEnclosingFeatureKey(
  nodes: SyntaxNode[],
  block: ResolvedBlock,
  blocks: ResolvedBlock[],
): string | null {
  const qualifier = parseColumnReference(nodes)?.qualifier;
  if (!qualifier) {
    return null;
  }
  const sources = blocks
    .filter(other => [...other.sources, other.target].some(item => item?.qualifier === qualifier))
    .map(other => (other === block ? null : findGeometrySource(nodes, other)));
  return sources[0] && !sources.includes(null) ? formatFeatureKey(sources[0]) : null;
}

/** For `(SELECT geom FROM ... WHERE ...)`, which may find the same feature for many rows. */
function findSelectedGeometry(nodes: SyntaxNode[], blocks: ResolvedBlock[]): HeldArgument | null {
  const body = (nodes.length === 1 && getParenthesized(nodes[0])) || [];
  const block = blocks.find(candidate => candidate.nodes[0] === body[0]);
  // Any other subquery computes further rows, and so refills the slot, before it returns its first.
  const returnsAtFirstRow =
    block?.isDistinct === false &&
    splitCompound(body).length === 1 &&
    ['GROUP', 'HAVING', 'ORDER'].every(keyword => getClause(body, keyword).length === 0);
  const source = returnsAtFirstRow && findGeometrySource(block.resultColumns[0], block);
  return source ? {nodes: block.resultColumns[0], key: formatFeatureKey(source)} : null;
}
