import type {ScreenShape} from './ScreenShape';

let keptFlags = new Uint8Array(1024);
const pendingRanges: number[] = [];

/** Removes, in place, the vertices within `tolerance` of the remaining path (Douglas-Peucker). */
export function simplifyShape(shape: ScreenShape, tolerance: number): void {
  const {coordinates} = shape;
  if (keptFlags.length < shape.coordinateCount) {
    keptFlags = new Uint8Array(shape.coordinateCount * 2);
  }
  keptFlags.fill(0, 0, shape.coordinateCount);
  let target = 0;
  for (let pathIndex = 0, start = 0; pathIndex < shape.pathCount; pathIndex++) {
    const end = shape.pathEnds[pathIndex];
    markKeptVertices(coordinates, start, end - 2, tolerance * tolerance);
    for (let index = start; index < end; index += 2) {
      if (keptFlags[index]) {
        coordinates[target++] = coordinates[index];
        coordinates[target++] = coordinates[index + 1];
      }
    }
    shape.pathEnds[pathIndex] = target;
    start = end;
  }
  shape.coordinateCount = target;
}

function markKeptVertices(
  coordinates: Float64Array,
  pathFirst: number,
  pathLast: number,
  squaredTolerance: number,
): void {
  keptFlags[pathFirst] = 1;
  keptFlags[pathLast] = 1;
  pendingRanges[0] = pathFirst;
  pendingRanges[1] = pathLast;
  for (let depth = 2; depth > 0; ) {
    const last = pendingRanges[--depth];
    const first = pendingRanges[--depth];
    const originX = coordinates[first];
    const originY = coordinates[first + 1];
    const deltaX = coordinates[last] - originX;
    const deltaY = coordinates[last + 1] - originY;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const inverseSquaredLength = squaredLength > 0 ? 1 / squaredLength : 0;
    let farthest = -1;
    let farthestSquaredDistance = squaredTolerance;
    for (let index = first + 2; index < last; index += 2) {
      const x = coordinates[index] - originX;
      const y = coordinates[index + 1] - originY;
      const projection = (x * deltaX + y * deltaY) * inverseSquaredLength;
      const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
      const offsetX = x - fraction * deltaX;
      const offsetY = y - fraction * deltaY;
      const squaredDistance = offsetX * offsetX + offsetY * offsetY;
      if (squaredDistance > farthestSquaredDistance) {
        farthest = index;
        farthestSquaredDistance = squaredDistance;
      }
    }
    if (farthest >= 0) {
      keptFlags[farthest] = 1;
      pendingRanges[depth++] = first;
      pendingRanges[depth++] = farthest;
      pendingRanges[depth++] = farthest;
      pendingRanges[depth++] = last;
    }
  }
}
