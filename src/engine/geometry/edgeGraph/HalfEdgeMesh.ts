import type {Ring} from '../parts';
import {getSide} from '../segments';
import {NO_INDEX} from './edges';
import type {NodedEdges} from './noding';
import type {VertexTable} from './VertexTable';

/** Edge `n` has the half-edges `2n`, in its own direction, and `2n + 1`. */
const getTwin = (halfEdge: number) => halfEdge ^ 1;
const getEdge = (halfEdge: number) => halfEdge >> 1;
const isForward = (halfEdge: number) => (halfEdge & 1) === 0;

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
    for (let halfEdge = 0; halfEdge < this.halfEdgeCount; halfEdge += 2) {
      if (!isLabeled[halfEdge]) {
        this.labelComponent(halfEdge, isLabeled);
      }
    }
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

  /** Propagates winding numbers through the connected component of `seed`. */
  private labelComponent(seed: number, isLabeled: boolean[]): void {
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
    // The numbers so far are relative to the seed. The outer face fixes them.
    const correction = this.computeWindingLeftOf(leftmost) - windings[this.lastOutgoing[leftmost]];
    for (const halfEdge of component) {
      windings[halfEdge] += correction;
    }
  }

  private computeWindingLeftOf(vertex: number): number {
    const {edges, index} = this.noded;
    const x = this.vertices.xs[vertex];
    const y = this.vertices.ys[vertex];
    let winding = 0;
    for (const edge of index.search([-Infinity, y, x, y])) {
      const isStartAbove = index.coordinates[edge * 4 + 1] > y;
      const isEndAbove = index.coordinates[edge * 4 + 3] > y;
      const direction = isStartAbove ? 1 : -1;
      if (isStartAbove !== isEndAbove && getSide(index.coordinates, edge, x, y) === direction) {
        winding += direction * edges.weights[edge];
      }
    }
    return winding;
  }
}
