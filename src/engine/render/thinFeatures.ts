import {mapToScreen} from '../../model/viewport';
import type {FeatureView} from './FeatureView';

/** Cells of a row, for keys. A view with its margin is far narrower. */
const CELL_KEY_STRIDE = 2 ** 16;

/**
 * Returns the features of `view`, or, of more than `maxCount`, the first one in each square cell.
 * The cells are fixed to the map, so panning does not change which feature a cell keeps.
 */
export function thinFeatures(view: FeatureView, maxCount: number, cellSizeDp: number): number[] {
  const {indexes, projector, store} = view;
  if (indexes.length <= maxCount) {
    return Array.from(indexes);
  }
  const {featureBounds} = store;
  const [originX, originY] = mapToScreen(view.viewport, [0, 0]).map(value => value % cellSizeDp);
  const takenCells = new Set<number>();
  const keptIndexes: number[] = [];
  for (const index of indexes) {
    const minX = featureBounds[index * 4];
    const maxX = featureBounds[index * 4 + 2];
    projector.beginFeature(minX, maxX);
    projector.projectPoint(
      (minX + maxX) / 2,
      (featureBounds[index * 4 + 1] + featureBounds[index * 4 + 3]) / 2,
    );
    const column = Math.floor((projector.point[0] - originX) / cellSizeDp);
    const row = Math.floor((projector.point[1] - originY) / cellSizeDp);
    const key = row * CELL_KEY_STRIDE + column;
    if (!takenCells.has(key)) {
      takenCells.add(key);
      keptIndexes.push(index);
    }
  }
  return keptIndexes;
}
