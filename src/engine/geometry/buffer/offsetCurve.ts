import type {Position} from '../../../model/geometry';
import type {Ring} from '../parts';

const QUARTER_TURN = Math.PI / 2;

const unitCirclesBySegments = new Map<number, Position[]>();

/** Returns a counterclockwise circle with `segments` per quarter, starting due east. */
export function createCircle([x, y]: Position, radius: number, segments: number): Ring {
  let unitCircle = unitCirclesBySegments.get(segments);
  if (!unitCircle) {
    unitCircle = Array.from({length: segments * 4 + 1}, (_, index) => {
      const angle = ((index % (segments * 4)) * QUARTER_TURN) / segments;
      return [Math.cos(angle), Math.sin(angle)];
    });
    unitCirclesBySegments.set(segments, unitCircle);
  }
  const circle: Ring = [];
  for (const unit of unitCircle) {
    circle.push([x + radius * unit[0], y + radius * unit[1]]);
  }
  return circle;
}

/**
 * Returns the counterclockwise outline at `distance` around `line`, with round caps and joins.
 * It crosses itself at inside turns; the buffer is where its winding number is positive.
 *
 * @param line At least two positions, without repeats.
 */
export function createOffsetCurve(line: Position[], distance: number, segments: number): Ring {
  const curve: Ring = [];
  const angleStep = QUARTER_TURN / segments;
  // The walk goes to the end of the line and back, so each cap is a join that turns by 180°.
  const walk = line.concat(line.slice(1, -1).reverse());
  for (let index = 0; index < walk.length; index++) {
    const previous = walk[(index + walk.length - 1) % walk.length];
    const next = walk[(index + 1) % walk.length];
    appendJoin(curve, previous, walk[index], next, distance, angleStep);
  }
  curve.push(curve[0]);
  return curve;
}

/** Appends the offset on the right of the turn at `vertex`. */
function appendJoin(
  curve: Ring,
  previous: Position,
  vertex: Position,
  next: Position,
  distance: number,
  angleStep: number,
): void {
  const x = vertex[0];
  const y = vertex[1];
  const inLength = Math.sqrt((x - previous[0]) ** 2 + (y - previous[1]) ** 2);
  const outLength = Math.sqrt((next[0] - x) ** 2 + (next[1] - y) ** 2);
  const inX = ((y - previous[1]) / inLength) * distance;
  const inY = ((previous[0] - x) / inLength) * distance;
  const outX = ((next[1] - y) / outLength) * distance;
  const outY = ((x - next[0]) / outLength) * distance;
  const sine = (inX * outY - inY * outX) / (distance * distance);
  const cosine = (inX * outX + inY * outY) / (distance * distance);

  if (sine <= 0 && cosine > 0 && -sine * distance <= Math.min(inLength, outLength)) {
    // Both neighboring strips cover the loop of this inside turn, so its corner is enough.
    curve.push([x + (inX + outX) / (1 + cosine), y + (inY + outY) / (1 + cosine)]);
    return;
  }
  curve.push([x + inX, y + inY]);
  if (sine < 0) {
    curve.push(vertex);
  } else {
    const angle = Math.atan2(Math.abs(sine), cosine);
    const stepCount = Math.round(angle / angleStep);
    const stepCosine = Math.cos(angle / stepCount);
    const stepSine = Math.sin(angle / stepCount);
    let offsetX = inX;
    let offsetY = inY;
    for (let step = 1; step < stepCount; step++) {
      const rotatedX = offsetX * stepCosine - offsetY * stepSine;
      offsetY = offsetX * stepSine + offsetY * stepCosine;
      offsetX = rotatedX;
      curve.push([x + offsetX, y + offsetY]);
    }
  }
  curve.push([x + outX, y + outY]);
}
