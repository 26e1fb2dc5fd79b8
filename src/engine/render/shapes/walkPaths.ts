import type {Bounds} from '../../../model/geometry';
import {DEGREES_PER_RADIAN} from '../../../model/units';
import type {ScreenShape} from './ScreenShape';

/** `distance` is measured from the start of the path; `angle` is its clockwise direction. */
export type StationVisitor = (x: number, y: number, angle: number, distance: number) => void;

/**
 * Visits the points of a path at `offset`, `offset + interval`, and so on, that lie in `box`.
 * Distances count from the start of the unclipped path, so the points stay put while panning.
 */
export function visitStations(
  shape: ScreenShape,
  pathIndex: number,
  offset: number,
  interval: number,
  box: Bounds,
  visit: StationVisitor,
): void {
  const {coordinates} = shape;
  const boxRadius = Math.hypot(box[2] - box[0], box[3] - box[1]) / 2;
  let segmentStart = 0;
  for (
    let index = shape.getPathStart(pathIndex);
    index < shape.pathEnds[pathIndex] - 2;
    index += 2
  ) {
    const fromX = coordinates[index];
    const fromY = coordinates[index + 1];
    const deltaX = coordinates[index + 2] - fromX;
    const deltaY = coordinates[index + 3] - fromY;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    // A segment can be millions of dp long: only the stretch that passes the box is walked.
    const closest =
      (((box[0] + box[2]) / 2 - fromX) * deltaX + ((box[1] + box[3]) / 2 - fromY) * deltaY) /
      length;
    const from = segmentStart + Math.max(0, closest - boxRadius);
    const to = segmentStart + Math.min(length, closest + boxRadius);
    const firstStation = Math.max(0, Math.ceil((from - offset) / interval));
    for (let distance = offset + firstStation * interval; distance < to; distance += interval) {
      const x = fromX + (deltaX * (distance - segmentStart)) / length;
      const y = fromY + (deltaY * (distance - segmentStart)) / length;
      if (containsPoint(box, x, y)) {
        visit(x, y, Math.atan2(deltaY, deltaX) * DEGREES_PER_RADIAN, distance);
      }
    }
    segmentStart += length;
  }
}

export function containsPoint(box: Bounds, x: number, y: number): boolean {
  return x >= box[0] && x <= box[2] && y >= box[1] && y <= box[3];
}
