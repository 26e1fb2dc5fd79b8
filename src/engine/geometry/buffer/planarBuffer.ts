import BufferOp from 'jsts/org/locationtech/jts/operation/buffer/BufferOp.js';
import type {Geometry} from '../../../model/geometry';
import {EdgeGraph, isPositiveWinding} from '../edgeGraph/EdgeGraph';
import {callJsts, convertFromJsts, convertToJsts} from '../jsts';
import {getParts, type PolygonRings, removeRepeatedPositions} from '../parts';
import {traceMonotoneOutline} from './monotoneOutline';
import {createCircle, createOffsetCurve} from './offsetCurve';

/** Buffers a valid `geometry` by `distance` in coordinate units, with `segments` per quarter. */
export function bufferInPlane(
  geometry: Geometry,
  distance: number,
  segments: number,
): PolygonRings[] {
  // Fast path, "circle": the buffer of a point needs no topology.
  if (distance > 0 && geometry.type === 'Point') {
    return [[createCircle(geometry.coordinates, distance, segments)]];
  }
  const {points, lines, polygons} = getParts(geometry);
  if (distance <= 0 || polygons.length > 0) {
    return bufferWithJsts(geometry, distance, segments);
  }
  // Fast path, "offset curve": the method of jsts, without an object for every vertex and edge.
  const paths = lines.map(removeRepeatedPositions);
  const curves = paths.map(path => createOffsetCurve(path, distance, segments));
  const outline = geometry.type === 'LineString' && traceMonotoneOutline(paths[0], curves[0]);
  if (outline) {
    return [[outline]];
  }
  const graph = new EdgeGraph();
  points.forEach(point => graph.addRing(createCircle(point, distance, segments), 1));
  curves.forEach(curve => graph.addRing(curve, 1));
  return graph.buildPolygons(isPositiveWinding).polygons;
}

export function bufferWithJsts(geometry: Geometry, distance: number, segments: number) {
  const buffer = callJsts(() => BufferOp.bufferOp(convertToJsts(geometry), distance, segments));
  return getParts(convertFromJsts(buffer)).polygons;
}
