import type {Geometry, Position} from '../../model/geometry';
import {buildGeometry, getParts, getPaths} from './parts';

/**
 * Gives the planar `result` the Z and M of `sources`. A source vertex keeps its own values, and a
 * new vertex takes those of the nearest point on the sources. Without Z or M, returns `result`.
 */
export function restoreOrdinates(result: Geometry, sources: Geometry[]): Geometry {
  const ordinateCount = sources.map(findFirstPosition).find(Boolean)?.length ?? 2;
  if (ordinateCount === 2) {
    return result;
  }
  const allPaths = sources
    .map(getParts)
    .flatMap(parts => getPaths(parts).concat(parts.points.map(point => [point])));
  const paths = allPaths.filter(path => path[0].length === ordinateCount);
  const vertices = new Map(paths.flat().map(vertex => [`${vertex[0]} ${vertex[1]}`, vertex]));
  const restorePosition = ([x, y]: Position) =>
    vertices.get(`${x} ${y}`) ?? interpolateNearest(x, y, paths);
  const {points, lines, polygons} = getParts(result);
  const restored = buildGeometry({
    points: points.map(restorePosition),
    lines: lines.map(line => line.map(restorePosition)),
    polygons: polygons.map(rings => rings.map(ring => ring.map(restorePosition))),
  });
  return {...(restored ?? result), ...(sources[0].hasM ? {hasM: true} : {})};
}

/** Takes constant time for a polygon, which may have many parts and be the source of many pieces. */
function findFirstPosition(geometry: Geometry): Position | undefined {
  const firstPolygon = geometry.type === 'MultiPolygon' ? geometry.coordinates[0] : undefined;
  if (firstPolygon?.[0]?.[0]) {
    return firstPolygon[0][0];
  }
  const {points, lines, polygons} = getParts(geometry);
  return lines[0]?.[0] ?? polygons[0]?.[0][0] ?? points[0];
}

function interpolateNearest(x: number, y: number, paths: Position[][]): Position {
  let nearest = paths[0][0];
  let nearestDistance = Infinity;
  for (const path of paths) {
    for (let index = 1; index < path.length; index++) {
      const [start, end] = [path[index - 1], path[index]];
      const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
      const projection = (x - start[0]) * deltaX + (y - start[1]) * deltaY;
      const fraction = Math.min(1, Math.max(0, projection / (deltaX ** 2 + deltaY ** 2) || 0));
      const distance = Math.hypot(
        start[0] + fraction * deltaX - x,
        start[1] + fraction * deltaY - y,
      );
      if (distance < nearestDistance) {
        nearestDistance = distance;
        nearest = start.map((ordinate, axis) => ordinate + fraction * (end[axis] - ordinate));
      }
    }
  }
  return [x, y, ...nearest.slice(2)];
}
