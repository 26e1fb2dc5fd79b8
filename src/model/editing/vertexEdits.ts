import type {Geometry, Position} from '../geometry';
import {getAdjacentVertex, listPaths, replacePaths, type VertexPath} from './paths';

export interface VertexReference {
  pathIndex: number;
  vertexIndex: number;
}

/** `insert` puts the new vertex at `vertexIndex`. Positions are XY in the layer CRS. */
export type VertexEdit = VertexReference &
  ({type: 'move' | 'insert'; position: Position} | {type: 'delete'});

export interface EditedVertex {
  position: Position;
  /** The position before the edits, or null for an inserted vertex. */
  source: Position | null;
}

const MIN_VERTEX_COUNTS = {point: 1, line: 2, polygon: 3};

/** Returns `position` with the Z and M of `source`. */
export function withOrdinatesOf(position: Position, source: Position): Position {
  return [position[0], position[1], ...source.slice(2)];
}

/** Returns `position` with the mean Z and M of the ends of its segment. */
export function withOrdinatesBetween(position: Position, from: Position, to: Position): Position {
  return withOrdinatesOf(
    position,
    from.map((ordinate, index) => (ordinate + to[index]) / 2),
  );
}

function applyEdit(path: VertexPath<EditedVertex>, edit: VertexEdit): void {
  const {vertices} = path;
  const {vertexIndex} = edit;
  if (edit.type === 'delete') {
    vertices.splice(vertexIndex, 1);
  } else if (edit.type === 'move') {
    const {position, source} = vertices[vertexIndex];
    vertices[vertexIndex] = {position: withOrdinatesOf(edit.position, position), source};
  } else {
    const previous = vertices[vertexIndex - 1] ?? vertices[0];
    const next = getAdjacentVertex(path, vertexIndex - 1, 1) ?? previous;
    const position = withOrdinatesBetween(edit.position, previous.position, next.position);
    vertices.splice(vertexIndex, 0, {position, source: null});
  }
}

export function traceVertexEdits(
  original: Geometry,
  edits: VertexEdit[],
): VertexPath<EditedVertex>[] {
  const paths = listPaths(original).map(({kind, vertices}) => ({
    kind,
    vertices: vertices.map((position): EditedVertex => ({position, source: position})),
  }));
  edits.forEach(edit => applyEdit(paths[edit.pathIndex], edit));
  return paths;
}

/** Vertices that no edit names keep their exact values. */
export function applyVertexEdits(original: Geometry, edits: VertexEdit[]): Geometry {
  const paths = traceVertexEdits(original, edits).map(({kind, vertices}) => ({
    kind,
    vertices: vertices.map(vertex => vertex.position),
  }));
  return replacePaths(original, paths);
}

export function canDeleteVertex({kind, vertices}: VertexPath): boolean {
  return vertices.length > MIN_VERTEX_COUNTS[kind];
}
