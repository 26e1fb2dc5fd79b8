import type {Bounds} from '../../../model/geometry';
import {ScreenShape} from './ScreenShape';

const firstBuffer = new ScreenShape();
const secondBuffer = new ScreenShape();

/**
 * Returns the rings of `shape` clipped to `box` (Sutherland-Hodgman). The result is `shape` itself
 * or a shared buffer that the next call overwrites.
 */
export function clipPolygon(shape: ScreenShape, box: Bounds): ScreenShape {
  if (shape.isInside(box)) {
    return shape;
  }
  clipRings(shape, firstBuffer, 0, box[0], 1);
  clipRings(firstBuffer, secondBuffer, 0, box[2], -1);
  clipRings(secondBuffer, firstBuffer, 1, box[1], 1);
  clipRings(firstBuffer, secondBuffer, 1, box[3], -1);
  secondBuffer.updateBounds();
  return secondBuffer;
}

/** Keeps the side of `limit` on `axis` (0 for X) toward which `direction` points. */
function clipRings(
  source: ScreenShape,
  target: ScreenShape,
  axis: 0 | 1,
  limit: number,
  direction: 1 | -1,
): void {
  const {coordinates} = source;
  target.clear();
  for (let pathIndex = 0; pathIndex < source.pathCount; pathIndex++) {
    const start = source.getPathStart(pathIndex);
    const end = source.pathEnds[pathIndex];
    for (let index = start, previous = end - 2; index < end; previous = index, index += 2) {
      const previousDepth = (coordinates[previous + axis] - limit) * direction;
      const depth = (coordinates[index + axis] - limit) * direction;
      if (previousDepth >= 0 !== depth >= 0) {
        addPointOnSegment(
          target,
          coordinates,
          previous,
          index,
          previousDepth / (previousDepth - depth),
        );
      }
      if (depth >= 0) {
        target.addVertex(coordinates[index], coordinates[index + 1]);
      }
    }
    target.endPath();
  }
}

/** Returns the parts of the lines of `shape` inside `box` (Liang-Barsky), like `clipPolygon`. */
export function clipLines(shape: ScreenShape, box: Bounds): ScreenShape {
  if (shape.isInside(box)) {
    return shape;
  }
  const {coordinates} = shape;
  const target = firstBuffer;
  target.clear();
  for (let pathIndex = 0; pathIndex < shape.pathCount; pathIndex++) {
    let isOpen = false;
    const end = shape.pathEnds[pathIndex];
    for (let index = shape.getPathStart(pathIndex); index < end - 2; index += 2) {
      let entry = 0;
      let exit = 1;
      for (let axis = 0; axis < 2; axis++) {
        const origin = coordinates[index + axis];
        const delta = coordinates[index + 2 + axis] - origin;
        if (delta !== 0) {
          const atMinimum = (box[axis] - origin) / delta;
          const atMaximum = (box[axis + 2] - origin) / delta;
          entry = Math.max(entry, Math.min(atMinimum, atMaximum));
          exit = Math.min(exit, Math.max(atMinimum, atMaximum));
        } else if (origin < box[axis] || origin > box[axis + 2]) {
          exit = -1;
        }
      }
      if (entry <= exit) {
        if (!isOpen) {
          target.endPath();
          addPointOnSegment(target, coordinates, index, index + 2, entry);
        }
        addPointOnSegment(target, coordinates, index, index + 2, exit);
      }
      isOpen = entry <= exit && exit === 1;
    }
    target.endPath();
  }
  target.updateBounds();
  return target;
}

function addPointOnSegment(
  target: ScreenShape,
  coordinates: Float64Array,
  from: number,
  to: number,
  fraction: number,
): void {
  target.addVertex(
    coordinates[from] + (coordinates[to] - coordinates[from]) * fraction,
    coordinates[from + 1] + (coordinates[to + 1] - coordinates[from + 1]) * fraction,
  );
}
