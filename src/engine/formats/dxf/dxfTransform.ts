import type {Position} from '../../../model/geometry';
import {toRadians} from '../common/curves';
import {GROUP, type DxfEntity} from './DxfEntity';

export type Transform = (position: Position) => Position;

/** The threshold of the DXF Reference's "arbitrary axis algorithm". */
const NEAR_VERTICAL = 1 / 64;
export const INSERT_GROUP = {
  xScale: 41,
  yScale: 42,
  zScale: 43,
  columnSpacing: 44,
  rowSpacing: 45,
  columnCount: 70,
  rowCount: 71,
};

export function getCrossProduct([ax, ay, az]: Position, [bx, by, bz]: Position): Position {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

function normalizeVector(vector: Position): Position {
  const length = Math.hypot(...vector);
  return length === 0 ? [0, 0, 1] : vector.map(ordinate => ordinate / length);
}

export function getExtrusion(entity: DxfEntity): Position {
  return normalizeVector(entity.getPoint(GROUP.extrusion, 1));
}

/** Returns the conversion from the entity's object coordinate system to that of its container. */
export function getObjectTransform(entity: DxfEntity): Transform {
  const zAxis = getExtrusion(entity);
  if (zAxis[2] === 1) {
    return position => position;
  }
  const isNearVertical = Math.abs(zAxis[0]) < NEAR_VERTICAL && Math.abs(zAxis[1]) < NEAR_VERTICAL;
  const xAxis = normalizeVector(getCrossProduct(isNearVertical ? [0, 1, 0] : [0, 0, 1], zAxis));
  const yAxis = getCrossProduct(zAxis, xAxis);
  return ([x, y, z]) => [0, 1, 2].map(axis => x * xAxis[axis] + y * yAxis[axis] + z * zAxis[axis]);
}

/** Returns the conversion from block coordinates, for one cell of an array of insertions. */
export function getInsertTransform(
  insert: DxfEntity,
  basePoint: Position,
  column: number,
  row: number,
): Transform {
  const toContainer = getObjectTransform(insert);
  const origin = insert.getPoint();
  const scales = [INSERT_GROUP.xScale, INSERT_GROUP.yScale, INSERT_GROUP.zScale].map(code =>
    insert.getNumber(code, 1),
  );
  const offsets = [
    column * insert.getNumber(INSERT_GROUP.columnSpacing),
    row * insert.getNumber(INSERT_GROUP.rowSpacing),
    0,
  ];
  const angle = toRadians(insert.getNumber(GROUP.angle));
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return position => {
    const [x, y, z] = scales.map(
      (scale, axis) => (position[axis] - basePoint[axis]) * scale + offsets[axis],
    );
    return toContainer([
      origin[0] + x * cosine - y * sine,
      origin[1] + x * sine + y * cosine,
      origin[2] + z,
    ]);
  };
}
