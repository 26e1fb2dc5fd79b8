/** Rays from a point toward negative X. An edge that ends on a ray crosses it only from above. */
import type {SegmentIndex} from '../SegmentIndex';
import {getSide} from '../segments';

const REACH_GROWTH = 4;

export interface RayCrossing {
  edge: number;
  isDownward: boolean;
}

/** Returns the crossings of the edges that have a point at `minX` or beyond. */
export function listCrossings(
  index: SegmentIndex,
  x: number,
  y: number,
  minX = -Infinity,
): RayCrossing[] {
  const {coordinates} = index;
  const crossings: RayCrossing[] = [];
  for (const edge of index.search([minX, y, x, y])) {
    const isDownward = coordinates[edge * 4 + 1] > y;
    const isUpward = coordinates[edge * 4 + 3] > y;
    if (isDownward !== isUpward && getSide(coordinates, edge, x, y) === (isDownward ? 1 : -1)) {
      crossings.push({edge, isDownward});
    }
  }
  return crossings;
}

function computeCrossingX({coordinates}: SegmentIndex, edge: number, y: number): number {
  const [startX, startY, endX, endY] = coordinates.slice(edge * 4, edge * 4 + 4);
  return startX + ((y - startY) / (endY - startY)) * (endX - startX);
}

interface RaySearch {
  /** No edge is left of this. */
  minX: number;
  /** The length of the ray that is searched first; above 0. */
  initialReach: number;
  /** Above the rounding error of a crossing. */
  tolerance: number;
}

/** Returns null where nothing crosses the ray, or the two nearest crossings cannot be told apart. */
export function findNearestCrossing(
  index: SegmentIndex,
  x: number,
  y: number,
  {minX, initialReach, tolerance}: RaySearch,
): RayCrossing | null {
  for (let reach = initialReach; ; reach *= REACH_GROWTH) {
    const [nearest, next] = listCrossings(index, x, y, x - reach)
      .map(crossing => ({crossing, distance: x - computeCrossingX(index, crossing.edge, y)}))
      .sort((first, second) => first.distance - second.distance);
    if (nearest && nearest.distance < reach - tolerance) {
      return next && next.distance - nearest.distance <= tolerance ? null : nearest.crossing;
    }
    if (x - reach < minX) {
      return null;
    }
  }
}
