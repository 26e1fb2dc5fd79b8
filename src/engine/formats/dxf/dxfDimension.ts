import type {Geometry, Position} from '../../../model/geometry';
import {GROUP, type DxfEntity} from './DxfEntity';
import {createTextFrame, decodeDxfText, type TextFrame} from './dxfText';

const DIMENSION_GROUP = {firstOrigin: 13, secondOrigin: 14};
/** AutoCAD's metric defaults, in drawing units. */
const STYLE = {
  arrowSize: 2.5,
  textHeight: 2.5,
  extensionOffset: 0.625,
  extensionOvershoot: 1.25,
  decimalCount: 2,
};
const ARROW_HALF_WIDTH_RATIO = 1 / 6;
const MEASUREMENT_PLACEHOLDER = '<>';

function movePosition(
  [x, y, z]: Position,
  [directionX, directionY]: Position,
  distance: number,
): Position {
  return [x + directionX * distance, y + directionY * distance, z];
}

function getDirection(from: Position, to: Position): Position {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]) || 1;
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

function createArrowhead(tip: Position, towards: Position): Geometry {
  const [x, y] = getDirection(tip, towards);
  const base = movePosition(tip, [x, y], STYLE.arrowSize);
  const [left, right] = [1, -1].map(side =>
    movePosition(base, [-y, x], side * STYLE.arrowSize * ARROW_HALF_WIDTH_RATIO),
  );
  return {type: 'Polygon', coordinates: [[left, tip, right, left]]};
}

/** Draws a linear dimension that lacks the block with its picture, as simple exporters leave it. */
export function drawDimension(entity: DxfEntity): (Geometry | TextFrame)[] {
  const end = entity.getPoint();
  const origins = [DIMENSION_GROUP.secondOrigin, DIMENSION_GROUP.firstOrigin].map(code =>
    entity.getPoint(code),
  );
  const normal = getDirection(origins[0], end);
  const start = movePosition(
    origins[1],
    normal,
    (end[0] - origins[1][0]) * normal[0] + (end[1] - origins[1][1]) * normal[1],
  );
  const extensionLines = [end, start].map((point, index) => [
    movePosition(origins[index], normal, STYLE.extensionOffset),
    movePosition(point, normal, STYLE.extensionOvershoot),
  ]);
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const template = decodeDxfText(entity.getText(GROUP.text)) || MEASUREMENT_PLACEHOLDER;
  const text = template.replace(
    MEASUREMENT_PLACEHOLDER,
    Math.hypot(deltaX, deltaY).toFixed(STYLE.decimalCount),
  );
  return [
    {type: 'MultiLineString', coordinates: [[end, start], ...extensionLines]},
    createArrowhead(end, start),
    createArrowhead(start, end),
    createTextFrame(
      text,
      entity.getPoint(GROUP.secondPoint),
      Math.atan(deltaY / deltaX) || 0,
      STYLE.textHeight,
    ),
  ];
}
