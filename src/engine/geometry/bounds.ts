import type {Bounds, Position} from '../../model/geometry';

export function computePathBounds(paths: Position[][]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const path of paths) {
    for (const position of path) {
      minX = position[0] < minX ? position[0] : minX;
      minY = position[1] < minY ? position[1] : minY;
      maxX = position[0] > maxX ? position[0] : maxX;
      maxY = position[1] > maxY ? position[1] : maxY;
    }
  }
  return [minX, minY, maxX, maxY];
}

export function padBounds([minX, minY, maxX, maxY]: Bounds, padding: number): Bounds {
  return [minX - padding, minY - padding, maxX + padding, maxY + padding];
}
