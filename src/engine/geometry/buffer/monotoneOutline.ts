import type {Position} from '../../../model/geometry';
import type {Ring} from '../parts';

/** Below a half turn, by a margin for the chords that stand for arcs. */
const MAX_HEADING_RANGE = (170 * Math.PI) / 180;

/**
 * Fast path, "monotone line": a line that always advances along some axis has a buffer without
 * holes whose two sides advance along that axis too. One walk along each side of the offset curve
 * then finds its loops, by looking only at the few segments that overlap on the axis.
 *
 * Returns the outline of the buffer, or null when the line is not monotone.
 */
export function traceMonotoneOutline(line: Position[], offsetCurve: Ring): Ring | null {
  const heading = findMonotoneHeading(line);
  if (heading === null) {
    return null;
  }
  const axisX = Math.cos(heading);
  const axisY = Math.sin(heading);
  let first = 0;
  let last = 0;
  const projectOnAxis = (index: number) =>
    offsetCurve[index][0] * axisX + offsetCurve[index][1] * axisY;
  for (let index = 1; index < offsetCurve.length - 1; index++) {
    const advance = projectOnAxis(index);
    first = advance < projectOnAxis(first) ? index : first;
    last = advance > projectOnAxis(last) ? index : last;
  }
  const outline = [offsetCurve[first]];
  const isTraced =
    appendSide(outline, sliceRing(offsetCurve, first, last), axisX, axisY) &&
    appendSide(outline, sliceRing(offsetCurve, last, first), -axisX, -axisY);
  return isTraced ? outline : null;
}

/** Returns the middle of the range of the line's headings, or null when the range is too wide. */
function findMonotoneHeading(line: Position[]): number | null {
  const getHeading = (end: number) =>
    Math.atan2(line[end][1] - line[end - 1][1], line[end][0] - line[end - 1][0]);
  let heading = getHeading(1);
  let min = heading;
  let max = heading;
  for (let end = 2; end < line.length; end++) {
    const turn = getHeading(end) - heading;
    heading += turn - 2 * Math.PI * Math.round(turn / (2 * Math.PI));
    min = Math.min(min, heading);
    max = Math.max(max, heading);
  }
  return max - min <= MAX_HEADING_RANGE ? (min + max) / 2 : null;
}

function sliceRing(ring: Ring, start: number, end: number): Position[] {
  return start < end
    ? ring.slice(start, end + 1)
    : ring.slice(start, -1).concat(ring.slice(0, end + 1));
}

/** Appends `side` without its loops and its first vertex. Returns false if the walk turns back. */
function appendSide(outline: Ring, side: Position[], axisX: number, axisY: number): boolean {
  const advances = side.map(position => position[0] * axisX + position[1] * axisY);
  const minAdvancesAhead = advances.slice();
  for (let index = side.length - 2; index >= 0; index--) {
    minAdvancesAhead[index] = Math.min(advances[index], minAdvancesAhead[index + 1]);
  }
  for (let segment = 0; segment < side.length - 1; ) {
    const reach = advances[segment + 1];
    if (reach <= advances[segment]) {
      return false;
    }
    const start = outline[outline.length - 1];
    let end = side[segment + 1];
    let nextSegment = segment + 1;
    for (
      let other = segment + 2;
      other < side.length - 1 && minAdvancesAhead[other] <= reach;
      other++
    ) {
      const exit = findExit(start, end, side[other], side[other + 1]);
      if (exit) {
        end = exit;
        nextSegment = other;
      }
    }
    outline.push(end);
    segment = nextSegment;
  }
  return true;
}

/** Returns where the other segment crosses `start`-`end` from its left to its right, the outside. */
function findExit(
  start: Position,
  end: Position,
  otherStart: Position,
  otherEnd: Position,
): Position | null {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const startSide = deltaX * (otherStart[1] - start[1]) - deltaY * (otherStart[0] - start[0]);
  const endSide = deltaX * (otherEnd[1] - start[1]) - deltaY * (otherEnd[0] - start[0]);
  if (startSide < 0 || endSide >= 0) {
    return null;
  }
  const otherFraction = startSide / (startSide - endSide);
  const x = otherStart[0] + otherFraction * (otherEnd[0] - otherStart[0]);
  const y = otherStart[1] + otherFraction * (otherEnd[1] - otherStart[1]);
  const projection = deltaX * (x - start[0]) + deltaY * (y - start[1]);
  return projection > 0 && projection <= deltaX * deltaX + deltaY * deltaY ? [x, y] : null;
}
