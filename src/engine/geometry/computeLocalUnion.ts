import type {Bounds, Geometry} from '../../model/geometry';
import {padBounds} from './bounds';
import {EdgeGraph, isPositiveWinding} from './edgeGraph/EdgeGraph';
import {buildGeometry} from './parts';
import type {PreparedGeometry} from './PreparedGeometry';

/**
 * Fast path, "local union": returns a polygon that equals the union of `polygons` within `bounds`,
 * from their nearby edges alone. Farther away it is arbitrary.
 */
export function computeLocalUnion(polygons: PreparedGeometry[], bounds: Bounds): Geometry | null {
  // The margin keeps the arbitrary edges away from a geometry that fills `bounds`.
  const window = padBounds(bounds, Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]) / 10);
  const graph = new EdgeGraph();
  for (const polygon of polygons) {
    polygon
      .getRingIndex()
      .reduceRings(window)
      .forEach(({ring, weight}) => graph.addRing(ring, weight));
  }
  return buildGeometry({polygons: graph.buildPolygons(isPositiveWinding).polygons});
}
