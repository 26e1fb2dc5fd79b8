import type {Bounds} from '../../model/geometry';
import {computePathBounds} from './bounds';
import type {Ring} from './parts';
import {listSegments, SegmentIndex} from './SegmentIndex';
import {getSide} from './segments';

export type PointLocation = 'interior' | 'boundary' | 'exterior';

/** The grid is faster only for a polygon that is queried many times. */
const QUERY_COUNT_BEFORE_GRID = 64;
const MAX_GRID_SIZE = 256;

const CELL_UNKNOWN = 0;
const CELL_INTERIOR = 1;
const CELL_EXTERIOR = 2;
const CELL_BOUNDARY = 3;

/**
 * Exact point-in-polygon tests against one set of rings, by default by the even-odd rule.
 *
 * Fast path, "cell cache": a grid cell that no segment's box reaches lies wholly on one side of
 * the boundary, so one ray cast answers for all its points.
 */
export class PointLocator {
  readonly bounds: Bounds;
  readonly segments: SegmentIndex;
  private readonly gridSize: number;
  private readonly columnsPerUnit: number;
  private readonly rowsPerUnit: number;
  private cells: Uint8Array | null = null;
  private queryCount = 0;

  constructor(rings: Ring[], private readonly fillRule: 'evenOdd' | 'nonzero' = 'evenOdd') {
    this.bounds = computePathBounds(rings);
    this.segments = new SegmentIndex(listSegments(rings));
    this.gridSize = Math.min(MAX_GRID_SIZE, Math.ceil(3 * Math.sqrt(this.segments.segmentCount)));
    this.columnsPerUnit = this.gridSize / (this.bounds[2] - this.bounds[0] || 1);
    this.rowsPerUnit = this.gridSize / (this.bounds[3] - this.bounds[1] || 1);
  }

  locatePoint(x: number, y: number): PointLocation {
    const {bounds} = this;
    if (!(x >= bounds[0] && y >= bounds[1] && x <= bounds[2] && y <= bounds[3])) {
      return 'exterior';
    }
    if (!this.cells) {
      if (++this.queryCount < QUERY_COUNT_BEFORE_GRID) {
        return this.castRay(x, y);
      }
      this.cells = this.markBoundaryCells();
    }
    const cell = this.getRow(y) * this.gridSize + this.getColumn(x);
    const state = this.cells[cell];
    if (state === CELL_INTERIOR) {
      return 'interior';
    }
    if (state === CELL_EXTERIOR) {
      return 'exterior';
    }
    const location = this.castRay(x, y);
    if (state === CELL_UNKNOWN) {
      this.cacheRun(this.cells, cell, location === 'interior' ? CELL_INTERIOR : CELL_EXTERIOR);
    }
    return location;
  }

  /** Gives `state` to the run of unknown cells around `cell` in its row. */
  private cacheRun(cells: Uint8Array, cell: number, state: number): void {
    const rowStart = cell - (cell % this.gridSize);
    let start = cell;
    let end = cell;
    while (start > rowStart && cells[start - 1] === CELL_UNKNOWN) {
      start--;
    }
    while (end < rowStart + this.gridSize && cells[end] === CELL_UNKNOWN) {
      end++;
    }
    cells.fill(state, start, end);
  }

  private castRay(x: number, y: number): PointLocation {
    const {coordinates} = this.segments;
    let winding = 0;
    for (const segment of this.segments.search([x, y, Infinity, y])) {
      const side = getSide(coordinates, segment, x, y);
      if (side === 0 && x >= Math.min(coordinates[segment * 4], coordinates[segment * 4 + 2])) {
        return 'boundary';
      }
      const isStartAbove = coordinates[segment * 4 + 1] > y;
      const isEndAbove = coordinates[segment * 4 + 3] > y;
      if (isStartAbove !== isEndAbove && side === (isEndAbove ? 1 : -1)) {
        winding += side;
      }
    }
    const isInside = (this.fillRule === 'nonzero' ? winding : winding % 2) !== 0;
    return isInside ? 'interior' : 'exterior';
  }

  private markBoundaryCells(): Uint8Array {
    const cells = new Uint8Array(this.gridSize * this.gridSize);
    const {coordinates} = this.segments;
    for (let offset = 0; offset < coordinates.length; offset += 4) {
      const firstColumn = this.getColumn(Math.min(coordinates[offset], coordinates[offset + 2]));
      const lastColumn = this.getColumn(Math.max(coordinates[offset], coordinates[offset + 2]));
      const firstRow = this.getRow(Math.min(coordinates[offset + 1], coordinates[offset + 3]));
      const lastRow = this.getRow(Math.max(coordinates[offset + 1], coordinates[offset + 3]));
      for (let row = firstRow; row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          cells[row * this.gridSize + column] = CELL_BOUNDARY;
        }
      }
    }
    return cells;
  }

  private getColumn(x: number): number {
    return Math.min(this.gridSize - 1, Math.floor((x - this.bounds[0]) * this.columnsPerUnit));
  }

  private getRow(y: number): number {
    return Math.min(this.gridSize - 1, Math.floor((y - this.bounds[1]) * this.rowsPerUnit));
  }
}
