import type {Position} from '../geometry';
import {mapToScreen, type Point, type ScreenGeometry} from '../viewport';
import {getAdjacentVertex, type VertexPath} from './paths';
import type {VertexReference} from './vertexEdits';

const GRAB_RADIUS_DP = 22;
/** A shorter side has no room for a handle between its ends. */
const MIN_MIDPOINT_SIDE_DP = 56;
/** Those nearest to the center are kept. */
const MAX_HANDLE_COUNT = 300;

/** A vertex to move, or the middle of a side, where a vertex is inserted. */
export interface VertexHandle extends VertexReference {
  type: 'move' | 'insert';
  /** In the CRS of the paths. */
  position: Position;
  /** The vertices that it is joined to. */
  neighbors: Position[];
}

export function getVertexHandle(paths: VertexPath[], vertex: VertexReference): VertexHandle {
  const {pathIndex, vertexIndex} = vertex;
  const path = paths[pathIndex];
  const neighbors = [
    getAdjacentVertex(path, vertexIndex, -1),
    getAdjacentVertex(path, vertexIndex, 1),
  ].filter(neighbor => neighbor !== undefined);
  return {pathIndex, vertexIndex, type: 'move', position: path.vertices[vertexIndex], neighbors};
}

/** `vertex` is the one to be inserted, so the side starts at the index before it. */
export function getMidpointHandle(paths: VertexPath[], vertex: VertexReference): VertexHandle {
  const {pathIndex, vertexIndex} = vertex;
  const from = paths[pathIndex].vertices[vertexIndex - 1];
  const to = getAdjacentVertex(paths[pathIndex], vertexIndex - 1, 1) ?? from;
  const position = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  return {pathIndex, vertexIndex, type: 'insert', position, neighbors: [from, to]};
}

function measureScreenDistance(
  geometry: ScreenGeometry,
  position: Position,
  [x, y]: Point,
): number {
  'worklet';
  const [screenX, screenY] = mapToScreen(geometry, position);
  return Math.hypot(screenX - x, screenY - y);
}

/** Returns the handles of `paths` (in the map CRS) that are on or near the screen. */
export function listVertexHandles(paths: VertexPath[], geometry: ScreenGeometry): VertexHandle[] {
  const center: Point = [geometry.width / 2, geometry.height / 2];
  const reach = Math.max(geometry.width, geometry.height);
  const hasMinLength = ({neighbors: [from, to]}: VertexHandle) =>
    measureScreenDistance(geometry, from, mapToScreen(geometry, to)) >= MIN_MIDPOINT_SIDE_DP;
  return paths
    .flatMap((path, pathIndex) =>
      path.vertices.flatMap((_, vertexIndex) => {
        const vertex = getVertexHandle(paths, {pathIndex, vertexIndex});
        const midpoint = getMidpointHandle(paths, {pathIndex, vertexIndex: vertexIndex + 1});
        return hasMinLength(midpoint) ? [vertex, midpoint] : [vertex];
      }),
    )
    .map(handle => ({handle, distance: measureScreenDistance(geometry, handle.position, center)}))
    .filter(({distance}) => distance <= reach)
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_HANDLE_COUNT)
    .map(({handle}) => handle);
}

/** Returns the nearest handle within a finger's reach of `screenPoint`. */
export function findHandle(
  handles: VertexHandle[],
  geometry: ScreenGeometry,
  screenPoint: Point,
): VertexHandle | null {
  'worklet';
  let nearest: VertexHandle | null = null;
  let nearestDistance = GRAB_RADIUS_DP;
  for (const handle of handles) {
    const distance = measureScreenDistance(geometry, handle.position, screenPoint);
    if (distance <= nearestDistance) {
      nearest = handle;
      nearestDistance = distance;
    }
  }
  return nearest;
}
