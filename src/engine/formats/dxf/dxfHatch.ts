import type {Position} from '../../../model/geometry';
import {hasFlag} from '../common/binary';
import {getSweep, toRadians, traceArc} from '../common/curves';
import {assemblePolygons} from '../common/rings';
import {readBulgeVertices, traceBulgePath, traceOrientedEllipse, traceSpline} from './dxfCurves';
import {GROUP, type DxfEntity} from './DxfEntity';

const HATCH_GROUP = {
  pathType: 92,
  edgeType: 72,
  isCounterclockwise: 73,
  style: 75,
  splineDegree: 94,
  knot: 40,
  weight: 42,
};
const POLYLINE_PATH_FLAG = 2;
const EDGE_TYPE = {line: 1, arc: 2, ellipse: 3, spline: 4};

/** Returns the polygons of a `HATCH` in its object coordinate system. */
export function readHatchPolygons(hatch: DxfEntity): Position[][][] {
  const elevation = hatch.getPoint()[2];
  const rings = hatch
    .cutAt(HATCH_GROUP.style)
    .splitAt(HATCH_GROUP.pathType)
    .map(path =>
      hasFlag(path.getNumber(HATCH_GROUP.pathType), POLYLINE_PATH_FLAG)
        ? traceBulgePath(readBulgeVertices(path.splitAt(GROUP.point), 0), true)
        : joinEdges(path.splitAt(HATCH_GROUP.edgeType).map(traceEdge)),
    );
  return assemblePolygons(
    rings.filter(ring => ring.length > 2).map(ring => ring.map(([x, y]) => [x, y, elevation])),
  );
}

function traceEdge(edge: DxfEntity): Position[] {
  // A clockwise arc stores its angles as measured clockwise.
  const direction = edge.getNumber(HATCH_GROUP.isCounterclockwise, 1) ? 1 : -1;
  const [start, end] = [GROUP.angle, GROUP.endAngle].map(code => toRadians(edge.getNumber(code)));
  const size = edge.getNumber(GROUP.size);
  switch (edge.getNumber(HATCH_GROUP.edgeType)) {
    case EDGE_TYPE.line:
      return [edge.getPoint(), edge.getPoint(GROUP.secondPoint)];
    case EDGE_TYPE.arc: {
      const [centerX, centerY] = edge.getPoint();
      return traceArc(
        {centerX, centerY, radiusX: size, radiusY: size},
        direction * start,
        direction * getSweep(start, end),
      );
    }
    case EDGE_TYPE.ellipse: {
      // These are true angles, unlike the parameters of an `ELLIPSE`.
      const [from, to] = [start, end].map(angle =>
        Math.atan2(Math.sin(angle), size * Math.cos(angle)),
      );
      return traceOrientedEllipse(edge, direction * from, direction * getSweep(from, to));
    }
    case EDGE_TYPE.spline:
      return traceSpline(
        edge.getPoints(),
        edge.getNumber(HATCH_GROUP.splineDegree),
        edge.getNumbers(HATCH_GROUP.knot),
        edge.getNumbers(HATCH_GROUP.weight),
      );
    default:
      throw new RangeError(`unknown hatch edge type ${edge.getNumber(HATCH_GROUP.edgeType)}`);
  }
}

function getDistance(first: Position, second: Position): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/** Chains the edges of a boundary, reversing those that are stored against its direction. */
function joinEdges(allEdges: Position[][]): Position[] {
  const edges = allEdges.filter(edge => edge.length > 0);
  const getGap = (point: Position, edge: Position[]) =>
    Math.min(getDistance(point, edge[0]), getDistance(point, edge[edge.length - 1]));
  const ring: Position[] = [];
  for (const edge of edges) {
    const [start, end] = [edge[0], edge[edge.length - 1]];
    const last = ring.at(-1);
    const isReversed = last
      ? getDistance(last, end) < getDistance(last, start)
      : edges.length > 1 && getGap(start, edges[1]) < getGap(end, edges[1]);
    const path = isReversed ? edge.reverse() : edge;
    path
      .slice(last && getDistance(last, path[0]) === 0 ? 1 : 0)
      .forEach(position => ring.push(position));
  }
  return ring;
}
