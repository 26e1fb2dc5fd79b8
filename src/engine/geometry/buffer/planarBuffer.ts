import BufferOp from 'jsts/org/locationtech/jts/operation/buffer/BufferOp.js';
import type {Geometry} from '../../../model/geometry';
import {EdgeGraph, isPositiveWinding} from '../edgeGraph/EdgeGraph';
import {callJsts, convertFromJsts, convertToJsts} from '../jsts';
import {getParts, type PolygonRings, removeRepeatedPositions} from '../parts';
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
  const graph = new EdgeGraph();
  for (const point of points) {
    graph.addRing(createCircle(point, distance, segments), 1);
  }
  for (const line of lines) {
    graph.addRing(createOffsetCurve(removeRepeatedPositions(line), distance, segments), 1);
  }
  return graph.buildPolygons(isPositiveWinding).polygons;
}

export function bufferWithJsts(geometry: Geometry, distance: number, segments: number) {
  const buffer = callJsts(() => BufferOp.bufferOp(convertToJsts(geometry), distance, segments));
  return getParts(convertFromJsts(buffer)).polygons;
}
