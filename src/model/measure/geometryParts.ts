import type {Bounds, Geometry, Position} from '../geometry';

/** Returns the lines of a geometry, without polygon rings. */
export function getLines(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getLines);
    default:
      return [];
  }
}

/** Returns the polygons of a geometry, each as its outer ring followed by its holes. */
export function getPolygons(geometry: Geometry): Position[][][] {
  switch (geometry.type) {
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getPolygons);
    default:
      return [];
  }
}

/** Returns the points of a geometry, without the vertices of its lines and polygons. */
export function getPoints(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getPoints);
    default:
      return [];
  }
}

/** Returns the bounds of all positions, or null when there are none. */
export function getPathsBounds(paths: Position[][]): Bounds | null {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of paths) {
    for (const position of path) {
      bounds[0] = Math.min(bounds[0], position[0]);
      bounds[1] = Math.min(bounds[1], position[1]);
      bounds[2] = Math.max(bounds[2], position[0]);
      bounds[3] = Math.max(bounds[3], position[1]);
    }
  }
  return bounds[0] <= bounds[2] ? bounds : null;
}
