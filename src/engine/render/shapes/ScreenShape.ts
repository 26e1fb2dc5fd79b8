import type {Bounds} from '../../../model/geometry';

const INITIAL_COORDINATE_CAPACITY = 4096;

/**
 * The paths of one polygon or line in screen coordinates. One instance is refilled for each
 * feature, so that a frame allocates nothing per feature. The first ring is the exterior.
 */
export class ScreenShape {
  /** Interleaved X, Y. The array is replaced when it grows. */
  coordinates = new Float64Array(INITIAL_COORDINATE_CAPACITY);
  coordinateCount = 0;
  /** For each path, the index in `coordinates` after its last value. */
  readonly pathEnds: number[] = [];
  pathCount = 0;
  /** Valid after `updateBounds`. */
  readonly bounds = new Float64Array(4);

  clear(): void {
    this.coordinateCount = 0;
    this.pathCount = 0;
  }

  getPathStart(pathIndex: number): number {
    return pathIndex === 0 ? 0 : this.pathEnds[pathIndex - 1];
  }

  /** Makes room for `count` more values. */
  reserve(count: number): void {
    const requiredCount = this.coordinateCount + count;
    if (requiredCount > this.coordinates.length) {
      const coordinates = new Float64Array(requiredCount * 2);
      coordinates.set(this.coordinates.subarray(0, this.coordinateCount));
      this.coordinates = coordinates;
    }
  }

  addVertex(x: number, y: number): void {
    this.reserve(2);
    this.coordinates[this.coordinateCount++] = x;
    this.coordinates[this.coordinateCount++] = y;
  }

  /** Ends the current path. A path without vertices is not recorded. */
  endPath(): void {
    if (this.coordinateCount > this.getPathStart(this.pathCount)) {
      this.pathEnds[this.pathCount++] = this.coordinateCount;
    }
  }

  /** Moves the vertices of the current path to the front of an earlier one. */
  joinOpenPathTo(pathIndex: number): void {
    const {coordinates, coordinateCount, pathCount, pathEnds} = this;
    const openStart = this.getPathStart(pathCount);
    const targetStart = this.getPathStart(pathIndex);
    const moved = coordinates.slice(openStart, coordinateCount);
    coordinates.copyWithin(targetStart + moved.length, targetStart, openStart);
    coordinates.set(moved, targetStart);
    for (let index = pathIndex; index < pathCount; index++) {
      pathEnds[index] += moved.length;
    }
  }

  updateBounds(): void {
    const {coordinates, coordinateCount, bounds} = this;
    let minX = Infinity;
    let minY = Infinity;
    let maxX = -Infinity;
    let maxY = -Infinity;
    for (let index = 0; index < coordinateCount; index += 2) {
      const x = coordinates[index];
      const y = coordinates[index + 1];
      minX = x < minX ? x : minX;
      maxX = x > maxX ? x : maxX;
      minY = y < minY ? y : minY;
      maxY = y > maxY ? y : maxY;
    }
    bounds[0] = minX;
    bounds[1] = minY;
    bounds[2] = maxX;
    bounds[3] = maxY;
  }

  /** Returns the longer side of `bounds`. */
  getExtent(): number {
    return Math.max(this.bounds[2] - this.bounds[0], this.bounds[3] - this.bounds[1]);
  }

  intersects(box: Bounds): boolean {
    const {bounds} = this;
    return bounds[0] <= box[2] && bounds[2] >= box[0] && bounds[1] <= box[3] && bounds[3] >= box[1];
  }

  isInside(box: Bounds): boolean {
    const {bounds} = this;
    return bounds[0] >= box[0] && bounds[2] <= box[2] && bounds[1] >= box[1] && bounds[3] <= box[3];
  }

  /** Returns the area of a ring, positive when it runs clockwise on the screen. */
  getSignedArea(pathIndex: number): number {
    const {coordinates} = this;
    const start = this.getPathStart(pathIndex);
    const end = this.pathEnds[pathIndex];
    let doubleArea = 0;
    for (let index = start, previous = end - 2; index < end; previous = index, index += 2) {
      doubleArea +=
        (coordinates[previous] - coordinates[index]) *
        (coordinates[previous + 1] + coordinates[index + 1] - 2 * coordinates[start + 1]);
    }
    return doubleArea / 2;
  }
}
