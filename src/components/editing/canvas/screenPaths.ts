import type {VertexPath} from '../../../model/editing/paths';
import type {Position} from '../../../model/geometry';
import {mapToScreen, type ScreenGeometry} from '../../../model/viewport';

/** Skia refuses an empty SVG path. */
const EMPTY_PATH = 'M0 0';
const MIN_STEP_DP = 0.75;

/** Returns SVG path data in screen dp for paths of the map CRS. A point is a segment of no length. */
export function toPathData(geometry: ScreenGeometry, paths: VertexPath[]): string {
  'worklet';
  let data = EMPTY_PATH;
  for (const {kind, vertices} of paths) {
    let last: Position | null = null;
    for (const vertex of vertices) {
      const [x, y] = mapToScreen(geometry, vertex);
      const step: number = last ? Math.abs(x - last[0]) + Math.abs(y - last[1]) : Infinity;
      if (Number.isFinite(x + y) && step >= MIN_STEP_DP) {
        data += `${last ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
        last = [x, y];
      }
    }
    if (last && kind !== 'line') {
      data += kind === 'polygon' ? 'Z' : 'l0.01 0';
    }
  }
  return data;
}

export function toPointPaths(positions: Position[]): VertexPath[] {
  'worklet';
  return positions.map(position => ({kind: 'point', vertices: [position]}));
}
