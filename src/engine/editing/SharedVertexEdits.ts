import {
  getAdjacentVertex,
  listPaths,
  replacePaths,
  type VertexPath,
} from '../../model/editing/paths';
import {
  traceVertexEdits,
  withOrdinatesBetween,
  withOrdinatesOf,
  type EditedVertex,
  type VertexEdit,
} from '../../model/editing/vertexEdits';
import type {Geometry, Position} from '../../model/geometry';

function getKey(...positions: (Position | null | undefined)[]): string {
  return positions.map(position => (position ? `${position[0]} ${position[1]}` : '')).join();
}

function getCornerKey(path: VertexPath, index: number, direction: 1 | -1): string {
  return getKey(
    getAdjacentVertex(path, index, direction === 1 ? -1 : 1),
    path.vertices[index],
    getAdjacentVertex(path, index, direction),
  );
}

/**
 * Repeats the vertex edits of one feature on its neighbors: a move wherever the vertex is shared,
 * an insertion on a shared edge, and a deletion where both edges of the vertex are shared.
 */
export class SharedVertexEdits {
  /** Original positions of the vertices that an edit concerns, for finding the neighbors. */
  readonly affectedPositions: Position[] = [];
  private readonly targetsByVertex = new Map<string, Position>();
  private readonly insertionsByEdge = new Map<string, Position[]>();
  private readonly deletedCorners = new Set<string>();

  constructor(original: Geometry, edits: VertexEdit[]) {
    const originalPaths = listPaths(original);
    traceVertexEdits(original, edits).forEach((path, pathIndex) => {
      this.collectMoves(path);
      this.collectInsertions(path);
      this.collectDeletions(originalPaths[pathIndex], path);
    });
  }

  /** Returns null when the neighbor shares nothing that was edited. */
  applyTo(neighbor: Geometry): Geometry | null {
    const paths = listPaths(neighbor);
    const editedPaths = paths.map(path => this.editPath(path));
    const isChanged = JSON.stringify(paths) !== JSON.stringify(editedPaths);
    return isChanged ? replacePaths(neighbor, editedPaths) : null;
  }

  private editPath(path: VertexPath): VertexPath {
    const remainingPath: VertexPath = {
      kind: path.kind,
      vertices: path.vertices.filter(
        (_, index) => !this.deletedCorners.has(getCornerKey(path, index, 1)),
      ),
    };
    const vertices = remainingPath.vertices.flatMap((vertex, index) => {
      const target = this.targetsByVertex.get(getKey(vertex));
      const next = getAdjacentVertex(remainingPath, index, 1) ?? vertex;
      const insertions = this.insertionsByEdge.get(getKey(vertex, next)) ?? [];
      return [
        target ? withOrdinatesOf(target, vertex) : vertex,
        ...insertions.map(position => withOrdinatesBetween(position, vertex, next)),
      ];
    });
    return {kind: path.kind, vertices};
  }

  private collectMoves({vertices}: VertexPath<EditedVertex>): void {
    for (const {position, source} of vertices) {
      if (source && position !== source) {
        this.targetsByVertex.set(getKey(source), position);
        this.affectedPositions.push(source);
      }
    }
  }

  private collectInsertions({kind, vertices}: VertexPath<EditedVertex>): void {
    const firstKeptIndex = vertices.findIndex(vertex => vertex.source);
    const sequence = vertices.concat(
      kind === 'polygon' ? vertices.slice(0, firstKeptIndex + 1) : [],
    );
    let from: Position | null = null;
    let insertions: Position[] = [];
    for (const {position, source} of sequence) {
      if (!source) {
        insertions.push(position);
        continue;
      }
      if (from && insertions.length > 0) {
        this.insertionsByEdge.set(getKey(from, source), insertions);
        this.insertionsByEdge.set(getKey(source, from), [...insertions].reverse());
        this.affectedPositions.push(from);
      }
      from = source;
      insertions = [];
    }
  }

  private collectDeletions(original: VertexPath, edited: VertexPath<EditedVertex>): void {
    const keptVertices = new Set(edited.vertices.map(vertex => vertex.source));
    original.vertices.forEach((vertex, index) => {
      if (!keptVertices.has(vertex)) {
        this.deletedCorners.add(getCornerKey(original, index, 1));
        this.deletedCorners.add(getCornerKey(original, index, -1));
        this.affectedPositions.push(vertex);
      }
    });
  }
}
