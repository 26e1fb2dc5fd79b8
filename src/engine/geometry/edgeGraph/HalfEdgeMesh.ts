import type {Ring} from '../parts';
import {getSide} from '../segments';
import {NO_INDEX} from './edges';
import {findNearestCrossing, listCrossings} from './leftwardRay';
import type {NodedEdges} from './noding';
import type {VertexTable} from './VertexTable';

/** Edge `n` has the half-edges `2n`, in its own direction, and `2n + 1`. */
const getTwin = (halfEdge: number) => halfEdge ^ 1;
const getEdge = (halfEdge: number) => halfEdge >> 1;
const isForward = (halfEdge: number) => (halfEdge & 1) === 0;

/** With more components, rays across the whole graph would take most of the time. */
const MAX_FULL_RAY_COMPONENT_COUNT = 32;
/** Relative to the largest ordinate. */
const RELATIVE_CROSSING_TOLERANCE = 1e-13;

/** A connected part of the graph. */
interface Component {
  halfEdges: number[];
  leftmost: number;
}

/** The faces of noded edges, each with its winding number. A half-edge has its face on the left. */
export class HalfEdgeMesh {
  private readonly halfEdgeCount: number;
  /** The half-edge that follows each half-edge around its face. */
  private readonly successors: number[];
  /** The most counterclockwise half-edge that leaves each vertex. */
  private readonly lastOutgoing: number[];
  private readonly windings: number[];

  constructor(private readonly noded: NodedEdges, private readonly vertices: VertexTable) {
    this.halfEdgeCount = noded.edges.starts.length * 2;
    this.successors = new Array<number>(this.halfEdgeCount).fill(NO_INDEX);
    this.lastOutgoing = new Array<number>(vertices.vertexCount).fill(NO_INDEX);
    this.windings = new Array<number>(this.halfEdgeCount).fill(0);
    this.linkHalfEdges();
    const isLabeled = new Array<boolean>(this.halfEdgeCount).fill(false);
    const components: Component[] = [];
    for (let halfEdge = 0; halfEdge < this.halfEdgeCount; halfEdge += 2) {
      if (!isLabeled[halfEdge]) {
        components.push(this.labelComponent(halfEdge, isLabeled));
      }
    }
    this.correctWindings(components);
  }

  /** Returns simple rings around the selected faces: shells counterclockwise, holes clockwise. */
  traceRings(isSelected: (winding: number) => boolean): Ring[] {
    const {successors, windings} = this;
    const isBoundary = (halfEdge: number) =>
      isSelected(windings[halfEdge]) && !isSelected(windings[getTwin(halfEdge)]);
    const isTraced = new Array<boolean>(this.halfEdgeCount).fill(false);
    const pathIndices = new Array<number>(this.vertices.vertexCount).fill(NO_INDEX);
    const rings: Ring[] = [];
    for (let first = 0; first < this.halfEdgeCount; first++) {
      if (isTraced[first] || !isBoundary(first)) {
        continue;
      }
      const path: number[] = [];
      let halfEdge = first;
      while (!isTraced[halfEdge]) {
        isTraced[halfEdge] = true;
        const origin = this.getOrigin(halfEdge);
        pathIndices[origin] = path.length;
        path.push(origin);
        // A walk returns to a vertex at its end, and earlier where a hole touches another ring.
        const loopStart = pathIndices[this.getOrigin(getTwin(halfEdge))];
        if (loopStart !== NO_INDEX) {
          rings.push(this.closeRing(path.splice(loopStart), pathIndices));
        }
        halfEdge = successors[halfEdge];
        while (!isBoundary(halfEdge)) {
          halfEdge = successors[getTwin(halfEdge)];
        }
      }
    }
    return rings;
  }

  private closeRing(loop: number[], pathIndices: number[]): Ring {
    const {xs, ys} = this.vertices;
    loop.push(loop[0]);
    return loop.map(vertex => {
      pathIndices[vertex] = NO_INDEX;
      return [xs[vertex], ys[vertex]];
    });
  }

  private getOrigin(halfEdge: number): number {
    const {starts, ends} = this.noded.edges;
    return (isForward(halfEdge) ? starts : ends)[getEdge(halfEdge)];
  }

  /** Whether `first` has the greater angle in (-180°, 180°] of two half-edges with one origin. */
  private hasGreaterAngle(first: number, second: number): boolean {
    const {xs, ys} = this.vertices;
    const origin = this.getOrigin(first);
    const firstEnd = this.getOrigin(getTwin(first));
    const secondEnd = this.getOrigin(getTwin(second));
    const isUpper = (end: number) =>
      ys[end] > ys[origin] || (ys[end] === ys[origin] && xs[end] < xs[origin]);
    if (isUpper(firstEnd) !== isUpper(secondEnd)) {
      return isUpper(firstEnd);
    }
    const side = getSide(this.noded.index.coordinates, getEdge(second), xs[firstEnd], ys[firstEnd]);
    return side === (isForward(second) ? 1 : -1);
  }

  private linkHalfEdges(): void {
    const {lastOutgoing, successors} = this;
    // The half-edges that leave a vertex form a linked list in clockwise order.
    const clockwiseLinks = new Array<number>(this.halfEdgeCount).fill(NO_INDEX);
    for (let halfEdge = 0; halfEdge < this.halfEdgeCount; halfEdge++) {
      const origin = this.getOrigin(halfEdge);
      let previous = NO_INDEX;
      let next = lastOutgoing[origin];
      while (next !== NO_INDEX && this.hasGreaterAngle(next, halfEdge)) {
        previous = next;
        next = clockwiseLinks[next];
      }
      clockwiseLinks[halfEdge] = next;
      if (previous === NO_INDEX) {
        lastOutgoing[origin] = halfEdge;
      } else {
        clockwiseLinks[previous] = halfEdge;
      }
    }
    for (let halfEdge = 0; halfEdge < this.halfEdgeCount; halfEdge++) {
      const next = clockwiseLinks[halfEdge];
      successors[getTwin(halfEdge)] =
        next === NO_INDEX ? lastOutgoing[this.getOrigin(halfEdge)] : next;
    }
  }

  /** Propagates winding numbers, relative to that of `seed`, through its connected component. */
  private labelComponent(seed: number, isLabeled: boolean[]): Component {
    const {successors, windings} = this;
    const {weights} = this.noded.edges;
    const {xs} = this.vertices;
    const component = [seed];
    isLabeled[seed] = true;
    let leftmost = this.getOrigin(seed);
    for (let index = 0; index < component.length; index++) {
      const halfEdge = component[index];
      const origin = this.getOrigin(halfEdge);
      leftmost = xs[origin] < xs[leftmost] ? origin : leftmost;
      const successor = successors[halfEdge];
      if (!isLabeled[successor]) {
        isLabeled[successor] = true;
        windings[successor] = windings[halfEdge];
        component.push(successor);
      }
      const twin = getTwin(halfEdge);
      if (!isLabeled[twin]) {
        const weight = weights[getEdge(halfEdge)];
        isLabeled[twin] = true;
        windings[twin] = windings[halfEdge] + (isForward(halfEdge) ? -weight : weight);
        component.push(twin);
      }
    }
    return {halfEdges: component, leftmost};
  }

  /**
   * Makes the winding numbers absolute, from that of the face around each component.
   *
   * Fast path, "nearest crossing": from left to right, that face is already labeled at the nearest
   * edge on the left.
   */
  private correctWindings(components: Component[]): void {
    const {windings} = this;
    const {xs, ys, magnitude} = this.vertices;
    components.sort((first, second) => xs[first.leftmost] - xs[second.leftmost]);
    const search = components.length > MAX_FULL_RAY_COMPONENT_COUNT && {
      minX: xs[components[0].leftmost],
      initialReach: this.computeMeanEdgeWidth(),
      tolerance: magnitude * RELATIVE_CROSSING_TOLERANCE,
    };
    for (const {halfEdges, leftmost} of components) {
      const nearest =
        search && findNearestCrossing(this.noded.index, xs[leftmost], ys[leftmost], search);
      const outerWinding = nearest
        ? windings[nearest.edge * 2 + (nearest.isDownward ? 0 : 1)]
        : this.computeWindingLeftOf(leftmost);
      const correction = outerWinding - windings[this.lastOutgoing[leftmost]];
      for (const halfEdge of halfEdges) {
        windings[halfEdge] += correction;
      }
    }
  }

  /** It is above 0, since edges that are all vertical cancel. */
  private computeMeanEdgeWidth(): number {
    const {starts, ends} = this.noded.edges;
    const {xs} = this.vertices;
    return (
      starts.reduce((sum, start, edge) => sum + Math.abs(xs[ends[edge]] - xs[start]), 0) /
      starts.length
    );
  }

  private computeWindingLeftOf(vertex: number): number {
    const {edges, index} = this.noded;
    return listCrossings(index, this.vertices.xs[vertex], this.vertices.ys[vertex]).reduce(
      (winding, {edge, isDownward}) => winding + (isDownward ? 1 : -1) * edges.weights[edge],
      0,
    );
  }
}
