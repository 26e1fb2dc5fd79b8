import type {Position} from '../../../model/geometry';
import {hasFlag} from '../common/binary';
import {
  FULL_TURN,
  getSweep,
  toRadians,
  traceArc,
  traceArcThrough,
  traceEllipse,
} from '../common/curves';
import {GROUP, type DxfEntity} from './DxfEntity';
import {getCrossProduct, getExtrusion} from './dxfTransform';

const ELLIPSE_GROUP = {ratio: 40, start: 41, end: 42};
const SPLINE_GROUP = {degree: 71, knot: 40, weight: 41};
const CLOSED_FLAG = 1;
const SEGMENTS_PER_SPAN = 16;
const MAX_SPLINE_DEGREE = 25;

export interface BulgeVertex {
  position: Position;
  /** The tangent of a quarter of the arc to the next vertex; positive turns counterclockwise. */
  bulge: number;
}

export function isClosed(entity: DxfEntity): boolean {
  return hasFlag(entity.getNumber(GROUP.flags), CLOSED_FLAG);
}

export function readBulgeVertices(vertices: DxfEntity[], elevation: number | null): BulgeVertex[] {
  return vertices.map(vertex => {
    const [x, y, z] = vertex.getPoint();
    return {position: [x, y, elevation ?? z], bulge: vertex.getNumber(GROUP.bulge)};
  });
}

export function traceBulgePath(vertices: BulgeVertex[], isRing: boolean): Position[] {
  const [first, last] = [vertices[0], vertices.at(-1)];
  const needsClosing =
    isRing &&
    last &&
    (first.position[0] !== last.position[0] || first.position[1] !== last.position[1]);
  const path = needsClosing ? [...vertices, first] : vertices;
  // Most polylines have no arcs, and `flatMap` would allocate an array for each vertex.
  if (!path.some(vertex => vertex.bulge)) {
    return path.map(vertex => vertex.position);
  }
  return path.flatMap(({position: end}, index) => {
    const previous = path[index - 1];
    if (!previous?.bulge) {
      return [end];
    }
    const [x, y, z] = previous.position;
    const [deltaX, deltaY] = [end[0] - x, end[1] - y];
    const middle = [
      x + (deltaX + previous.bulge * deltaY) / 2,
      y + (deltaY - previous.bulge * deltaX) / 2,
      z,
    ];
    return deltaX === 0 && deltaY === 0
      ? [end]
      : traceArcThrough(previous.position, middle, end).slice(1);
  });
}

/** Traces a `CIRCLE`, an `ARC` or an arc of a hatch boundary. */
export function traceCircle(entity: DxfEntity): Position[] {
  const [centerX, centerY, z] = entity.getPoint();
  const radius = entity.getNumber(GROUP.size);
  const circle = {centerX, centerY, radiusX: radius, radiusY: radius};
  const start = toRadians(entity.getNumber(GROUP.angle));
  const path =
    entity.type === 'CIRCLE'
      ? traceEllipse(circle)
      : traceArc(circle, start, getSweep(start, toRadians(entity.getNumber(GROUP.endAngle, 360))));
  return path.map(([x, y]) => [x, y, z]);
}

export function traceEllipseEntity(entity: DxfEntity): Position[] {
  const start = entity.getNumber(ELLIPSE_GROUP.start);
  return traceOrientedEllipse(
    entity,
    start,
    getSweep(start, entity.getNumber(ELLIPSE_GROUP.end, FULL_TURN)),
  );
}

/** Traces an ellipse that is given by its center, major axis and ratio. */
export function traceOrientedEllipse(entity: DxfEntity, start: number, sweep: number): Position[] {
  const center = entity.getPoint();
  const majorAxis = entity.getPoint(GROUP.secondPoint);
  const minorAxis = getCrossProduct(getExtrusion(entity), majorAxis);
  const unitEllipse = {
    centerX: 0,
    centerY: 0,
    radiusX: 1,
    radiusY: entity.getNumber(ELLIPSE_GROUP.ratio, 1),
  };
  return traceArc(unitEllipse, start, sweep).map(([u, v]) =>
    center.map((ordinate, axis) => ordinate + u * majorAxis[axis] + v * minorAxis[axis]),
  );
}

export function traceSplineEntity(entity: DxfEntity): Position[] {
  const controlPoints = entity.getPoints();
  return controlPoints.length === 0
    ? entity.getPoints(GROUP.secondPoint)
    : traceSpline(
        controlPoints,
        entity.getNumber(SPLINE_GROUP.degree, 3),
        entity.getNumbers(SPLINE_GROUP.knot),
        entity.getNumbers(SPLINE_GROUP.weight),
      );
}

/** Evaluates a rational B-spline. One whose knots do not fit gives its control polygon. */
export function traceSpline(
  controlPoints: Position[],
  degree: number,
  knots: number[],
  weights: number[],
): Position[] {
  if (
    degree <= 1 ||
    degree > MAX_SPLINE_DEGREE ||
    controlPoints.length <= degree ||
    knots.length !== controlPoints.length + degree + 1
  ) {
    return controlPoints;
  }
  const weighted = controlPoints.map((point, index) =>
    [...point, 1].map(ordinate => ordinate * (weights[index] || 1)),
  );
  const path: Position[] = [];
  for (let span = degree; span < controlPoints.length; span++) {
    for (
      let step = path.length === 0 ? 0 : 1;
      step <= SEGMENTS_PER_SPAN && knots[span + 1] > knots[span];
      step++
    ) {
      const parameter = knots[span] + ((knots[span + 1] - knots[span]) * step) / SEGMENTS_PER_SPAN;
      path.push(evaluateSpan(weighted.slice(span - degree, span + 1), knots, span, parameter));
    }
  }
  return path;
}

/** De Boor's algorithm, on homogeneous coordinates. */
function evaluateSpan(
  points: number[][],
  knots: number[],
  span: number,
  parameter: number,
): Position {
  const degree = points.length - 1;
  for (let level = 1; level <= degree; level++) {
    for (let index = degree; index >= level; index--) {
      const low = knots[span - degree + index];
      const fraction = (parameter - low) / (knots[span + 1 + index - level] - low);
      const previous = points[index - 1];
      points[index] = points[index].map(
        (ordinate, axis) => previous[axis] + (ordinate - previous[axis]) * fraction,
      );
    }
  }
  const [x, y, z, weight] = points[degree];
  return [x / weight, y / weight, z / weight];
}
