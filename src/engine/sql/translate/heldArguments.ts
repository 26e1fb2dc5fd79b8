import {quoteName} from '../../../model/sql/names';
import {FIND_SHAPE_FUNCTION, HOLD_SHAPE_FUNCTION} from '../functions/heldShapes';
import {parseColumnReference} from '../syntax/clauses';
import type {Rewriter} from '../syntax/Rewriter';
import {getName, isGroup, isSubquery, splitAtCommas, type SyntaxNode} from '../syntax/tree';
import {findColumn, findColumnSource, type ResolvedBlock, type Source} from './sources';
import {ID_COLUMN} from './tableSql';

const PAIR_FUNCTIONS = ['st_intersection', 'st_difference', 'st_distance'];

/**
 * Passes the geometry of the sources that are not searched as held shapes, each in the slot after
 * `lastSlot`. Returns the last slot that it used.
 */
export function holdProbeArguments(
  block: ResolvedBlock,
  searchedSources: Source[],
  lastSlot: number,
  rewriter: Rewriter,
): number {
  let slot = lastSlot;
  for (const argument of listPairArguments(block.nodes)) {
    const column = parseColumnReference(argument);
    const source = column && findColumnSource(block.sources, column);
    const isGeometry = source && findColumn(source, column.name)?.role === 'geometry';
    if (isGeometry && !searchedSources.includes(source)) {
      const key = `${++slot}, ${quoteName(source.qualifier)}.${ID_COLUMN}`;
      rewriter.insertBefore(
        argument[0],
        `coalesce(${FIND_SHAPE_FUNCTION}(${key}), ${HOLD_SHAPE_FUNCTION}(${key}, `,
      );
      rewriter.insertAfter(argument[argument.length - 1], '))');
    }
  }
  return slot;
}

/** Returns the arguments of the calls of `PAIR_FUNCTIONS` outside subqueries. */
function listPairArguments(nodes: SyntaxNode[]): SyntaxNode[][] {
  return nodes.flatMap((node, index) => {
    if (!isGroup(node) || isSubquery(node)) {
      return [];
    }
    const isPairCall = PAIR_FUNCTIONS.includes(getName(nodes[index - 1]) ?? '');
    return [
      ...(isPairCall ? splitAtCommas(node.children) : []),
      ...listPairArguments(node.children),
    ];
  });
}
