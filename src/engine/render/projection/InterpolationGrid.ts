import type {Bounds} from '../../../model/geometry';
import type {Point} from '../../../model/viewport';

const CELLS_PER_SIDE = 64;
const COEFFICIENT_COUNT = 8;

const CellState = {unknown: 0, smooth: 1, irregular: 2} as const;

/**
 * Approximates a projection by bilinear interpolation, which is about a hundred times faster.
 * A cell is fitted when it is first used. Where the fit is worse than `tolerance`, as on a seam or
 * at the edge of the domain, and outside `bounds`, the exact function is called.
 */
export class InterpolationGrid {
  private readonly states = new Uint8Array(CELLS_PER_SIDE ** 2);
  private readonly coefficients = new Float64Array(CELLS_PER_SIDE ** 2 * COEFFICIENT_COUNT);
  private readonly minX: number;
  private readonly minY: number;
  private readonly cellsPerUnitX: number;
  private readonly cellsPerUnitY: number;

  constructor(
    [minX, minY, maxX, maxY]: Bounds,
    private readonly projectExactly: (x: number, y: number) => Point,
    private readonly tolerance: number,
  ) {
    this.minX = minX;
    this.minY = minY;
    this.cellsPerUnitX = CELLS_PER_SIDE / (maxX - minX);
    this.cellsPerUnitY = CELLS_PER_SIDE / (maxY - minY);
  }

  /** Writes the projected X and Y to `target`. */
  project(x: number, y: number, target: Float64Array): void {
    target[0] = x;
    target[1] = y;
    if (!this.interpolatePath(target, 0, 2, target, 0)) {
      target.set(this.projectExactly(x, y));
    }
  }

  /**
   * Projects `source[start]` to `source[end - 1]` into `target` from `offset` on. Returns false
   * when a vertex needs the exact function.
   */
  interpolatePath(
    source: Float64Array,
    start: number,
    end: number,
    target: Float64Array,
    offset: number,
  ): boolean {
    for (let index = start; index < end; index += 2) {
      const column = (source[index] - this.minX) * this.cellsPerUnitX;
      const row = (source[index + 1] - this.minY) * this.cellsPerUnitY;
      if (!(column >= 0 && column < CELLS_PER_SIDE && row >= 0 && row < CELLS_PER_SIDE)) {
        return false;
      }
      const cell = (row | 0) * CELLS_PER_SIDE + (column | 0);
      if ((this.states[cell] || this.fitCell(column | 0, row | 0)) !== CellState.smooth) {
        return false;
      }
      this.interpolate(
        cell,
        column - (column | 0),
        row - (row | 0),
        target,
        offset + index - start,
      );
    }
    return true;
  }

  private interpolate(cell: number, u: number, v: number, target: Float64Array, index = 0): void {
    const terms = this.coefficients;
    const offset = cell * COEFFICIENT_COUNT;
    target[index] =
      terms[offset] + terms[offset + 1] * u + (terms[offset + 2] + terms[offset + 3] * u) * v;
    target[index + 1] =
      terms[offset + 4] + terms[offset + 5] * u + (terms[offset + 6] + terms[offset + 7] * u) * v;
  }

  private fitCell(column: number, row: number): number {
    const cell = row * CELLS_PER_SIDE + column;
    const projectAt = (u: number, v: number) =>
      this.projectExactly(
        this.minX + (column + u) / this.cellsPerUnitX,
        this.minY + (row + v) / this.cellsPerUnitY,
      );
    const [origin, right, top, opposite] = [
      projectAt(0, 0),
      projectAt(1, 0),
      projectAt(0, 1),
      projectAt(1, 1),
    ];
    for (let axis = 0; axis < 2; axis++) {
      const twist = opposite[axis] - right[axis] - top[axis] + origin[axis];
      this.coefficients.set(
        [origin[axis], right[axis] - origin[axis], top[axis] - origin[axis], twist],
        cell * COEFFICIENT_COUNT + axis * 4,
      );
    }
    // In a conformal projection the errors along the two axes cancel at the center of a cell.
    const estimate = new Float64Array(2);
    const isAccurateAt = (u: number, v: number) => {
      const [x, y] = projectAt(u, v);
      this.interpolate(cell, u, v, estimate);
      return Math.abs(estimate[0] - x) + Math.abs(estimate[1] - y) <= this.tolerance;
    };
    const isSmooth = isAccurateAt(0.5, 0) && isAccurateAt(1, 0.5);
    this.states[cell] = isSmooth ? CellState.smooth : CellState.irregular;
    return this.states[cell];
  }
}
