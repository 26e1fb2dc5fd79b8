import type {Bounds} from '../../../model/geometry';
import type {RasterLevel} from '../RasterReader';
import type {PixelWindow} from '../readWindow';

/** Cells around the visible ones, for interpolation and slopes. */
const MARGIN_CELLS = 2;
/** A cell may be this much larger than an output pixel before a finer level is read. */
const MAX_CELL_ENLARGEMENT = 1.01;
/** Bounds the memory of a view whose scale varies widely, such as a pole. */
const MAX_WINDOW_CELL_COUNT = 16_000_000;

export interface LevelWindow {
  level: RasterLevel;
  /** See `readWindow`. */
  step: number;
  window: PixelWindow;
  /** What the window covers, in full-resolution pixels. */
  bounds: Bounds;
}

function getFactor(base: RasterLevel, level: RasterLevel): number {
  return level.alignment?.factor ?? base.width / level.width;
}

/** Returns the window of `level` that covers `visibleBounds`, given in pixels of `base`. */
export function getLevelWindow(
  base: RasterLevel,
  level: RasterLevel,
  step: number,
  [minX, minY, maxX, maxY]: Bounds,
): LevelWindow {
  function getCellRange(min: number, max: number, factor: number, offset: number, length: number) {
    const cellCount = Math.ceil(length / step);
    const toCell = (pixel: number) => (pixel / factor + offset) / step;
    const toPixel = (cell: number) => (cell * step - offset) * factor;
    const first = Math.min(cellCount - 1, Math.max(0, Math.floor(toCell(min)) - MARGIN_CELLS));
    const end = Math.min(cellCount, Math.ceil(toCell(max)) + MARGIN_CELLS);
    return {first, count: end - first, min: toPixel(first), max: toPixel(end)};
  }

  const {alignment} = level;
  const columns = getCellRange(
    minX,
    maxX,
    getFactor(base, level),
    alignment?.columnOffset ?? 0,
    level.width,
  );
  const rows = getCellRange(
    minY,
    maxY,
    alignment?.factor ?? base.height / level.height,
    alignment?.rowOffset ?? 0,
    level.height,
  );
  return {
    level,
    step,
    window: {left: columns.first, top: rows.first, width: columns.count, height: rows.count},
    bounds: [columns.min, rows.min, columns.max, rows.max],
  };
}

/** Chooses the coarsest level, and subsampling of it, that still has a cell for each output pixel. */
export function chooseWindow(
  levels: RasterLevel[],
  visibleBounds: Bounds,
  sourceScale: number,
): LevelWindow {
  const [base] = levels;
  const [minX, minY, maxX, maxY] = visibleBounds;
  const boundedScale = 2 * Math.sqrt(((maxX - minX) * (maxY - minY)) / MAX_WINDOW_CELL_COUNT);
  const scale = Math.max(sourceScale * MAX_CELL_ENLARGEMENT, boundedScale);
  const level = levels.reduce((best, candidate) =>
    getFactor(base, candidate) <= scale && getFactor(base, candidate) >= getFactor(base, best)
      ? candidate
      : best,
  );
  const step = 2 ** Math.max(0, Math.floor(Math.log2(scale / getFactor(base, level))));
  return getLevelWindow(base, level, step, visibleBounds);
}
