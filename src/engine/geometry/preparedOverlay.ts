import type {Geometry, Position} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import {computePathBounds} from './bounds';
import {cutPath} from './cutPath';
import {EdgeGraph} from './edgeGraph/EdgeGraph';
import {computeDifference, computeIntersection, overlayMembers} from './overlay';
import {buildGeometry, extractDimension, getDimension, getParts, type PolygonRings} from './parts';
import type {PointLocator} from './PointLocator';
import type {Placement, PreparedGeometry} from './PreparedGeometry';

export type ClipOperation = 'intersection' | 'difference';

/** The weight of the subject in the edge graph, above any winding number of a reduced mask. */
const SUBJECT_WEIGHT = 2 ** 20;

/**
 * Overlays one of many valid subjects with one valid `mask`. The result has only the dimension
 * that the operation is expected to give: neighbors do not yield their common border.
 */
export function overlayPrepared(
  operation: ClipOperation,
  subject: Geometry,
  mask: PreparedGeometry,
): Geometry | null {
  const placement = mask.findPlacement(subject);
  // Fast path, "disjoint or contained": the result is the subject or nothing.
  if (placement === 'outside' || placement === 'inside') {
    return (placement === 'inside') === (operation === 'intersection') ? subject : null;
  }
  if (mask.locator && subject.type !== 'GeometryCollection') {
    return clipByPolygon(operation, subject, mask, mask.locator, placement);
  }
  if (operation === 'difference') {
    return computeDifference(subject, mask.geometry);
  }
  const result = computeIntersection(subject, mask.geometry);
  const dimension = Math.min(getDimension(subject), getDimension(mask.geometry));
  const areBothLines = getDimension(subject) === 1 && getDimension(mask.geometry) === 1;
  // Two lines meet in points as well as in lines, and a collection has several dimensions.
  return areBothLines || subject.type === 'GeometryCollection'
    ? result
    : extractDimension(result, dimension);
}

function clipByPolygon(
  operation: ClipOperation,
  subject: Geometry,
  mask: PreparedGeometry,
  locator: PointLocator,
  placement: Placement,
): Geometry | null {
  const {points, lines, polygons} = getParts(subject);
  const isKept = (x: number, y: number) =>
    (locator.locatePoint(x, y) === 'exterior') === (operation === 'difference');
  if (points.length > 0) {
    return buildGeometry({points: points.filter(([x, y]) => isKept(x, y))});
  }
  if (lines.length > 0 && placement === 'partial') {
    // Fast path, "crossing lines": between two crossings, a line stays on one side.
    const pieces = lines.flatMap(line => cutPath(line, locator.segments));
    return buildGeometry({lines: pieces.filter(piece => isKept(...findInnerPosition(piece)))});
  }
  if (polygons.length > 0) {
    const result = clipWithEdgeGraph(operation, polygons, mask);
    if (!result.wasSnapped) {
      return buildGeometry({polygons: result.polygons});
    }
  }
  const nearMask = mask.omitFarRings(getGeometryBounds(subject));
  return extractDimension(overlayMembers(operation, subject, nearMask), getDimension(subject));
}

/** Returns the middle of the longest segment, which rounding of the cuts cannot move across. */
function findInnerPosition(path: Position[]): [x: number, y: number] {
  const getLength = (end: number) =>
    Math.hypot(path[end][0] - path[end - 1][0], path[end][1] - path[end - 1][1]);
  let longest = 1;
  for (let end = 2; end < path.length; end++) {
    longest = getLength(end) > getLength(longest) ? end : longest;
  }
  const [start, end] = [path[longest - 1], path[longest]];
  return [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
}

/**
 * Fast path, "clean crossings": where edges plainly cross or are exactly shared, doubles give the
 * same result as Turf's decimal arithmetic, a hundred times sooner. Near-coincident edges go to Turf.
 */
export function clipWithEdgeGraph(
  operation: ClipOperation,
  subject: PolygonRings[],
  mask: PreparedGeometry,
) {
  const graph = new EdgeGraph();
  graph.addPolygons(subject, SUBJECT_WEIGHT);
  const bounds = computePathBounds(subject.map(([shell]) => shell));
  for (const {ring, weight} of mask.getRingIndex().reduceRings(bounds)) {
    graph.addRing(ring, weight);
  }
  const keptWinding = operation === 'intersection' ? SUBJECT_WEIGHT + 1 : SUBJECT_WEIGHT;
  return graph.buildPolygons(winding => winding === keptWinding);
}
