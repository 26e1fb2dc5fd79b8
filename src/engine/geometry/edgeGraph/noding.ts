import {AppError} from '../../../model/errors/AppError';
import type {SegmentIndex} from '../SegmentIndex';
import {
  classifyContact,
  computeDotProduct,
  findCrossingFraction,
  findNearestFraction,
  interpolateSegment,
} from '../segments';
import {appendEdge, createEdges, type Edges, indexEdges, mergeCoincidentEdges} from './edges';
import type {VertexTable} from './VertexTable';

/** Relative to the largest ordinate: about 50 rounding steps, or 60 nm at a UTM northing. */
const RELATIVE_SNAP_TOLERANCE = 1e-14;
const PASSES_PER_TOLERANCE = 5;
const MAX_PASS_COUNT = 25;

export interface NodedEdges {
  /** Edges that meet only at their ends. */
  edges: Edges;
  index: SegmentIndex;
  /** True when a vertex or an edge was moved onto one that nearly coincided with it. */
  wasSnapped: boolean;
}

/**
 * Splits `input` edges wherever they meet. Rounding a crossing can create another, so passes
 * repeat until one finds nothing, with a tenfold tolerance whenever they fail to converge.
 */
export function nodeEdges(input: Edges, vertices: VertexTable): NodedEdges {
  let edges = input;
  let wasSnapped = false;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    mergeCoincidentEdges(edges, vertices.vertexCount);
    const index = indexEdges(edges, vertices);
    const escalation = 10 ** Math.floor(passIndex / PASSES_PER_TOLERANCE);
    const tolerance = vertices.magnitude * RELATIVE_SNAP_TOLERANCE * escalation;
    const pass = new NodingPass(edges, vertices, index.coordinates, tolerance);
    index.forEachPair(tolerance, (first, second) => pass.intersectEdges(first, second));
    if (!pass.hasChanges) {
      return {edges, index, wasSnapped};
    }
    wasSnapped ||= pass.wasSnapped;
    edges = pass.splitEdges();
  }
  throw new AppError('overlayFailed', `Noding did not converge in ${MAX_PASS_COUNT} passes`);
}

class NodingPass {
  wasSnapped = false;
  /** Vertices to insert, by edge. */
  private readonly nodes = new Map<number, number[]>();
  /** The lower vertex that replaces a vertex. Input vertices precede computed ones, so they stay. */
  private readonly replacements = new Map<number, number>();

  constructor(
    private readonly edges: Edges,
    private readonly vertices: VertexTable,
    private readonly coordinates: number[],
    private readonly tolerance: number,
  ) {}

  get hasChanges(): boolean {
    return this.nodes.size > 0 || this.replacements.size > 0;
  }

  intersectEdges(first: number, second: number): void {
    const {starts, ends} = this.edges;
    if (this.isPlainCorner(first, second)) {
      return;
    }
    const contactCount =
      Number(this.snapVertex(starts[second], first)) +
      Number(this.snapVertex(ends[second], first)) +
      Number(this.snapVertex(starts[first], second)) +
      Number(this.snapVertex(ends[first], second));
    const {coordinates} = this;
    if (
      contactCount === 0 &&
      classifyContact(coordinates, first, coordinates, second) === 'crossing'
    ) {
      const fraction = findCrossingFraction(coordinates, first, coordinates, second);
      const [x, y] = interpolateSegment(coordinates, first, fraction);
      const vertex = this.vertices.addVertex(x, y);
      this.addNode(first, vertex);
      this.addNode(second, vertex);
    }
  }

  splitEdges(): Edges {
    const {starts, ends, weights} = this.edges;
    const result = createEdges();
    for (let edge = 0; edge < starts.length; edge++) {
      let start = this.resolveVertex(starts[edge]);
      const nodes = this.nodes.get(edge);
      if (nodes) {
        for (const node of this.sortAlongEdge(nodes, edge)) {
          const vertex = this.resolveVertex(node);
          appendEdge(result, start, vertex, weights[edge]);
          start = vertex;
        }
      }
      appendEdge(result, start, this.resolveVertex(ends[edge]), weights[edge]);
    }
    return result;
  }

  /** Most pairs are consecutive edges that do not turn back, and so meet only at their corner. */
  private isPlainCorner(first: number, second: number): boolean {
    if (this.edges.ends[first] !== this.edges.starts[second]) {
      return false;
    }
    return computeDotProduct(this.coordinates, first, second) > 0;
  }

  /** Joins `vertex` to `edge` when it is within the tolerance, and returns whether they meet. */
  private snapVertex(vertex: number, edge: number): boolean {
    const start = this.edges.starts[edge];
    const end = this.edges.ends[edge];
    if (vertex === start || vertex === end) {
      return true;
    }
    const {xs, ys} = this.vertices;
    const deltaX = xs[end] - xs[start];
    const deltaY = ys[end] - ys[start];
    const offsetX = xs[vertex] - xs[start];
    const offsetY = ys[vertex] - ys[start];
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const cross = deltaX * offsetY - deltaY * offsetX;
    if (cross * cross > this.tolerance * this.tolerance * squaredLength) {
      return false;
    }
    if (this.areNear(vertex, start) || this.areNear(vertex, end)) {
      this.mergeVertices(vertex, this.areNear(vertex, start) ? start : end);
      return true;
    }
    const projection = deltaX * offsetX + deltaY * offsetY;
    if (projection <= 0 || projection >= squaredLength) {
      return false;
    }
    this.wasSnapped ||= cross !== 0;
    this.addNode(edge, vertex);
    return true;
  }

  private areNear(first: number, second: number): boolean {
    const {xs, ys} = this.vertices;
    return Math.hypot(xs[first] - xs[second], ys[first] - ys[second]) <= this.tolerance;
  }

  private addNode(edge: number, vertex: number): void {
    const nodes = this.nodes.get(edge);
    if (nodes) {
      nodes.push(vertex);
    } else {
      this.nodes.set(edge, [vertex]);
    }
  }

  private mergeVertices(first: number, second: number): void {
    const roots = [this.resolveVertex(first), this.resolveVertex(second)];
    if (roots[0] !== roots[1]) {
      this.replacements.set(Math.max(...roots), Math.min(...roots));
      this.wasSnapped = true;
    }
  }

  private resolveVertex(vertex: number): number {
    const replacement = this.replacements.size > 0 ? this.replacements.get(vertex) : undefined;
    return replacement === undefined ? vertex : this.resolveVertex(replacement);
  }

  private sortAlongEdge(nodes: number[], edge: number): number[] {
    const {xs, ys} = this.vertices;
    const getFraction = (vertex: number) =>
      findNearestFraction(this.coordinates, edge, xs[vertex], ys[vertex]);
    return nodes.length > 1
      ? nodes.sort((first, second) => getFraction(first) - getFraction(second))
      : nodes;
  }
}
