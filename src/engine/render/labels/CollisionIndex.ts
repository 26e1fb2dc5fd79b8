import type {Bounds} from '../../../model/geometry';

const CELL_SIZE_DP = 48;
const CELL_KEY_STRIDE = 2 ** 12;

/** The screen boxes that placed labels occupy. */
export class CollisionIndex {
  private readonly boxesByCell = new Map<number, Bounds[]>();

  collides(box: Bounds): boolean {
    return listCellKeys(box).some(key =>
      this.boxesByCell
        .get(key)
        ?.some(
          other => box[0] < other[2] && box[2] > other[0] && box[1] < other[3] && box[3] > other[1],
        ),
    );
  }

  add(box: Bounds): void {
    for (const key of listCellKeys(box)) {
      const boxes = this.boxesByCell.get(key) ?? [];
      boxes.push(box);
      this.boxesByCell.set(key, boxes);
    }
  }
}

function listCellKeys([minX, minY, maxX, maxY]: Bounds): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(minY / CELL_SIZE_DP); row * CELL_SIZE_DP <= maxY; row++) {
    for (let column = Math.floor(minX / CELL_SIZE_DP); column * CELL_SIZE_DP <= maxX; column++) {
      keys.push(row * CELL_KEY_STRIDE + column);
    }
  }
  return keys;
}
