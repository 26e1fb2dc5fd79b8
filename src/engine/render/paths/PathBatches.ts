import type {Size} from '../../../model/viewport';

const CELL_SIZE_DP = 8;
/** Skia fills many short paths faster than one long one, but each costs calls on the app thread. */
const MAX_PATH_CHARACTERS = 2000;

export interface PathBatch<Key> {
  key: Key;
  paths: string[];
}

/**
 * Groups path data by key, such as a style, while keeping the order of overlapping shapes: a shape
 * joins the lowest batch of its key that is not below any earlier shape that it may overlap.
 */
export class PathBatches<Key> {
  readonly batches: PathBatch<Key>[] = [];
  private readonly batchIndexesByKey = new Map<Key, number[]>();
  /** For each cell of the screen, the highest batch that paints it. */
  private readonly topBatchIndexes: Int32Array;
  private readonly columnCount: number;
  private readonly rowCount: number;

  constructor({width, height}: Size) {
    this.columnCount = Math.ceil(width / CELL_SIZE_DP);
    this.rowCount = Math.ceil(height / CELL_SIZE_DP);
    this.topBatchIndexes = new Int32Array(this.columnCount * this.rowCount);
  }

  /** `bounds` is null where order does not matter. `isSeparate` keeps `data` in its own path. */
  add(key: Key, data: string, bounds: ArrayLike<number> | null, isSeparate = false): void {
    const batchIndex = bounds ? this.placeAbove(key, bounds) : this.findBatch(key, 0);
    const {paths} = this.batches[batchIndex];
    const lastIndex = paths.length - 1;
    if (isSeparate || lastIndex < 0 || paths[lastIndex].length > MAX_PATH_CHARACTERS) {
      paths.push(data);
    } else {
      paths[lastIndex] += data;
    }
  }

  private placeAbove(key: Key, bounds: ArrayLike<number>): number {
    const {topBatchIndexes, columnCount, rowCount} = this;
    const left = getCell(bounds[0], columnCount);
    const right = getCell(bounds[2], columnCount);
    const top = getCell(bounds[1], rowCount);
    const bottom = getCell(bounds[3], rowCount);
    let lowestIndex = 0;
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        lowestIndex = Math.max(lowestIndex, topBatchIndexes[row * columnCount + column]);
      }
    }
    const batchIndex = this.findBatch(key, lowestIndex);
    for (let row = top; batchIndex > 0 && row <= bottom; row++) {
      topBatchIndexes.fill(batchIndex, row * columnCount + left, row * columnCount + right + 1);
    }
    return batchIndex;
  }

  private findBatch(key: Key, lowestIndex: number): number {
    const batchIndexes = this.batchIndexesByKey.get(key) ?? [];
    let batchIndex = batchIndexes.find(index => index >= lowestIndex);
    if (batchIndex === undefined) {
      batchIndex = this.batches.push({key, paths: []}) - 1;
      batchIndexes.push(batchIndex);
      this.batchIndexesByKey.set(key, batchIndexes);
    }
    return batchIndex;
  }
}

function getCell(coordinate: number, cellCount: number): number {
  return Math.max(0, Math.min(cellCount - 1, Math.floor(coordinate / CELL_SIZE_DP)));
}
