import type {Bounds} from '../geometry';
import type {Crs} from '../projections/crs';
import {createEllipsoidSurface} from './ellipsoidSurface';
import {createPlaneSurface} from './planeSurface';
import type {Surface} from './surface';

/** A projection is measured on the ellipsoid where its scale is off by more than this fraction. */
const MAX_PLANE_SCALE_ERROR = 0.005;

/** The scale error is evaluated once for each cell of this size, at the cell's center. */
const CELL_SIZE_METERS = 5000;
const CELL_KEY_STRIDE = 2 ** 20;
const MAX_CACHED_CELLS = 100_000;
const PROBE_LENGTH_METERS = 100;

export type SurfaceSelector = (bounds: Bounds | null) => Surface;

/** Returns the function that decides between plane and ellipsoid for an extent in `crs`. */
export function createSurfaceSelector(crs: Crs): SurfaceSelector {
  const plane = createPlaneSurface(crs.metersPerUnit);
  if (crs.kind === 'nonEarth') {
    return () => plane;
  }
  const ellipsoid = createEllipsoidSurface(crs);
  if (crs.kind === 'geographic') {
    return () => ellipsoid;
  }

  const cellSize = CELL_SIZE_METERS / crs.metersPerUnit;
  const probeLength = PROBE_LENGTH_METERS / crs.metersPerUnit;
  const isDistortedByCell = new Map<number, boolean>();

  function isDistortedAlong(x: number, y: number, deltaX: number, deltaY: number): boolean {
    const path = [
      [x, y],
      [x + deltaX, y + deltaY],
    ];
    // Outside the projection's domain the ratio is NaN, and only the plane gives a number.
    const scale = plane.getPathLength(path) / ellipsoid.getPathLength(path);
    return Math.abs(scale - 1) > MAX_PLANE_SCALE_ERROR;
  }

  function isDistortedAt(x: number, y: number): boolean {
    const column = Math.round(x / cellSize);
    const row = Math.round(y / cellSize);
    const key = row * CELL_KEY_STRIDE + column;
    let isDistorted = isDistortedByCell.get(key);
    if (isDistorted === undefined) {
      const [centerX, centerY] = [column * cellSize, row * cellSize];
      isDistorted =
        isDistortedAlong(centerX, centerY, probeLength, 0) ||
        isDistortedAlong(centerX, centerY, 0, probeLength) ||
        isDistortedAlong(centerX, centerY, probeLength, probeLength);
      if (isDistortedByCell.size >= MAX_CACHED_CELLS) {
        isDistortedByCell.clear();
      }
      isDistortedByCell.set(key, isDistorted);
    }
    return isDistorted;
  }

  return bounds => {
    if (!bounds) {
      return plane;
    }
    const [minX, minY, maxX, maxY] = bounds;
    const spansCells = maxX - minX > cellSize || maxY - minY > cellSize;
    const isDistorted =
      isDistortedAt((minX + maxX) / 2, (minY + maxY) / 2) ||
      (spansCells &&
        (isDistortedAt(minX, minY) ||
          isDistortedAt(minX, maxY) ||
          isDistortedAt(maxX, minY) ||
          isDistortedAt(maxX, maxY)));
    return isDistorted ? ellipsoid : plane;
  };
}
