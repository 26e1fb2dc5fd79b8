import type {TextObject} from '../../../model/feature';
import type {Bounds, Geometry, Position} from '../../../model/geometry';
import {getInscribedEllipse, getSweep, toRadians, traceArc, traceEllipse} from '../common/curves';
import {closeRing} from '../common/rings';
import type {StyleClauses} from './styleClauses';

/** An object of a `.map` or `.mif` file. */
export interface MapInfoObject<Shape = Geometry | null> {
  geometry: Shape;
  clauses: StyleClauses;
  textObject?: TextObject;
}

const QUARTER_TURN = Math.PI / 2;

export function createBox([x1, y1]: Position, [x2, y2]: Position): Bounds {
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

/** @param cornerSize Width and height of the ellipse that rounds the corners. */
export function createRectangle([minX, minY, maxX, maxY]: Bounds, cornerSize = [0, 0]): Geometry {
  const radiusX = Math.min(Math.abs(cornerSize[0]), maxX - minX) / 2;
  const radiusY = Math.min(Math.abs(cornerSize[1]), maxY - minY) / 2;
  if (radiusX === 0 || radiusY === 0) {
    const ring = [
      [minX, minY],
      [maxX, minY],
      [maxX, maxY],
      [minX, maxY],
      [minX, minY],
    ];
    return {type: 'Polygon', coordinates: [ring]};
  }
  const centers = [
    [minX + radiusX, minY + radiusY],
    [maxX - radiusX, minY + radiusY],
    [maxX - radiusX, maxY - radiusY],
    [minX + radiusX, maxY - radiusY],
  ];
  const ring = centers.flatMap(([centerX, centerY], corner) =>
    traceArc({centerX, centerY, radiusX, radiusY}, Math.PI + corner * QUARTER_TURN, QUARTER_TURN),
  );
  return {type: 'Polygon', coordinates: [closeRing(ring)]};
}

export function createEllipse(box: Bounds): Geometry {
  return {type: 'Polygon', coordinates: [traceEllipse(getInscribedEllipse(box))]};
}

/** The arc runs counterclockwise on the ellipse inscribed in `box`. */
export function createArc(box: Bounds, startDegrees: number, endDegrees: number): Geometry {
  const start = toRadians(startDegrees);
  const sweep = startDegrees === endDegrees ? 0 : getSweep(start, toRadians(endDegrees));
  return {type: 'LineString', coordinates: traceArc(getInscribedEllipse(box), start, sweep)};
}

/** Returns the lower left corner of a text whose rotated frame has the bounds `box`. */
export function getTextAnchor(
  [minX, minY, maxX, maxY]: Bounds,
  height: number,
  angle: number,
): Position {
  const sine = Math.sin(toRadians(angle));
  const cosine = Math.cos(toRadians(angle));
  if (sine > 0) {
    return cosine > 0 ? [minX + height * sine, minY] : [maxX, minY - height * cosine];
  }
  return cosine < 0 ? [maxX + height * sine, maxY] : [minX, maxY - height * cosine];
}

/** Returns the width of a text whose rotated frame has the bounds `box`. */
export function getTextWidth(
  [minX, minY, maxX, maxY]: Bounds,
  height: number,
  angle: number,
): number {
  const sine = Math.abs(Math.sin(toRadians(angle)));
  const cosine = Math.abs(Math.cos(toRadians(angle)));
  return Math.abs(
    cosine > sine ? (maxX - minX - height * sine) / cosine : (maxY - minY - height * cosine) / sine,
  );
}
