import type {ScreenShape} from './ScreenShape';

/**
 * Removes, in place, the vertices of nearly straight runs. A run ends where the area between it
 * and its chord shows that it deviates by more than about `tolerance`, or where it turns back.
 * One pass does this, so it suits millions of vertices; `simplifyShape` keeps fewer of them.
 */
export function thinShape(shape: ScreenShape, tolerance: number): void {
  const {coordinates, pathEnds} = shape;
  let count = 0;
  for (let pathIndex = 0, start = 0; pathIndex < shape.pathCount; pathIndex++) {
    const end = pathEnds[pathIndex];
    let anchorX = (coordinates[count++] = coordinates[start]);
    let anchorY = (coordinates[count++] = coordinates[start + 1]);
    // The previous vertex, relative to the anchor, which is the last vertex that was kept.
    let previousX = 0;
    let previousY = 0;
    let doubleArea = 0;
    let maxLength = 0;
    for (let index = start + 2; index < end; index += 2) {
      let x = coordinates[index] - anchorX;
      let y = coordinates[index + 1] - anchorY;
      let length = Math.abs(x) + Math.abs(y);
      doubleArea += previousX * y - previousY * x;
      if (Math.abs(doubleArea) > tolerance * length || length < maxLength - tolerance) {
        anchorX = coordinates[count++] = coordinates[index - 2];
        anchorY = coordinates[count++] = coordinates[index - 1];
        x -= previousX;
        y -= previousY;
        length = Math.abs(x) + Math.abs(y);
        doubleArea = maxLength = 0;
      }
      previousX = x;
      previousY = y;
      maxLength = length > maxLength ? length : maxLength;
    }
    if (end - start > 2) {
      coordinates[count++] = coordinates[end - 2];
      coordinates[count++] = coordinates[end - 1];
    }
    pathEnds[pathIndex] = count;
    start = end;
  }
  shape.coordinateCount = count;
}
