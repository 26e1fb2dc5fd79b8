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

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}

export function doBoundsContain(outer: Bounds, inner: Bounds): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

export function padBounds([minX, minY, maxX, maxY]: Bounds, padding: number): Bounds {
  return [minX - padding, minY - padding, maxX + padding, maxY + padding];
}
