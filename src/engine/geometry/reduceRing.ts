import type {Bounds, Position} from '../../model/geometry';
import type {Ring} from './parts';

const MIN_RING_LENGTH = 4;

/** Returns one bit for each side of `bounds` that `position` is beyond. */
function computeOutcode(position: Position, bounds: Bounds): number {
  return (
    (position[0] < bounds[0] ? 1 : 0) |
    (position[1] < bounds[1] ? 2 : 0) |
    (position[0] > bounds[2] ? 4 : 0) |
    (position[1] > bounds[3] ? 8 : 0)
  );
}

/**
 * Fast path, "clip to the box": replaces each run of vertices beyond one side of `bounds` by its
 * chord, so that overlaying a parcel costs the same against a district as against a parcel.
 *
 * No vertex is computed, so the ring is exactly the same inside `bounds`. Outside, it may cross
 * itself. The result is empty when nothing is left that could enclose a point of `bounds`.
 */
export function reduceRingToBounds(ring: Ring, bounds: Bounds): Ring {
  const reduced: Ring = [ring[0]];
  let previousOutcode = computeOutcode(ring[0], bounds);
  let runOutcode = previousOutcode;
  for (let index = 1; index < ring.length; index++) {
    const outcode = computeOutcode(ring[index], bounds);
    runOutcode &= outcode;
    if (runOutcode === 0) {
      if (reduced[reduced.length - 1] !== ring[index - 1]) {
        reduced.push(ring[index - 1]);
      }
      runOutcode = previousOutcode & outcode;
    }
    previousOutcode = outcode;
  }
  reduced.push(ring[ring.length - 1]);
  return reduced.length < MIN_RING_LENGTH ? [] : reduced;
}
