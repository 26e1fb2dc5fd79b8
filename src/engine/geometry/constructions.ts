import Centroid from 'jsts/org/locationtech/jts/algorithm/Centroid.js';
import ConvexHull from 'jsts/org/locationtech/jts/algorithm/ConvexHull.js';
import InteriorPoint from 'jsts/org/locationtech/jts/algorithm/InteriorPoint.js';
import TopologyPreservingSimplifier from 'jsts/org/locationtech/jts/simplify/TopologyPreservingSimplifier.js';
import type {Point} from 'geojson';
import type {Geometry} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import {callJsts, convertFromJsts, convertToJsts, type JstsGeometry} from './jsts';
import {restoreOrdinates} from './ordinates';
import {getDimension} from './parts';

function computePoint(
  geometry: Geometry,
  locate: (input: JstsGeometry) => {x: number; y: number} | null,
): Point | null {
  const point = getDimension(geometry) < 0 ? null : callJsts(() => locate(convertToJsts(geometry)));
  return point && {type: 'Point', coordinates: [point.x, point.y]};
}

/** Returns the planar center of mass of the parts of the highest dimension. */
export function computeCentroid(geometry: Geometry): Point | null {
  return computePoint(geometry, Centroid.getCentroid);
}

/** Returns a point that lies on `geometry`, which its centroid need not. */
export function computePointOnSurface(geometry: Geometry): Point | null {
  return computePoint(geometry, InteriorPoint.getInteriorPoint);
}

/** Returns the bounding rectangle; a point or a line where it has no area. */
export function computeEnvelope(geometry: Geometry): Geometry | null {
  const bounds = getGeometryBounds(geometry);
  if (!bounds) {
    return null;
  }
  const [minX, minY, maxX, maxY] = bounds;
  const [lowerLeft, upperRight] = [bounds.slice(0, 2), bounds.slice(2)];
  if (minX === maxX && minY === maxY) {
    return {type: 'Point', coordinates: lowerLeft};
  }
  if (minX === maxX || minY === maxY) {
    return {type: 'LineString', coordinates: [lowerLeft, upperRight]};
  }
  return {
    type: 'Polygon',
    coordinates: [[lowerLeft, [maxX, minY], upperRight, [minX, maxY], [minX, minY]]],
  };
}

export function computeConvexHull(geometry: Geometry): Geometry | null {
  if (getDimension(geometry) < 0) {
    return null;
  }
  return callJsts(() => convertFromJsts(new ConvexHull(convertToJsts(geometry)).getConvexHull()));
}

/** Removes vertices within `tolerance`, in coordinate units, without making rings cross. */
export function simplifyGeometry(geometry: Geometry, tolerance: number): Geometry | null {
  if (getDimension(geometry) < 0) {
    return null;
  }
  const simplified = callJsts(() =>
    convertFromJsts(
      TopologyPreservingSimplifier.simplify(convertToJsts(geometry), Math.max(0, tolerance)),
    ),
  );
  return simplified && restoreOrdinates(simplified, [geometry]);
}
