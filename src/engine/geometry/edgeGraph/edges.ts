import {SegmentIndex} from '../SegmentIndex';
import type {VertexTable} from './VertexTable';

/** Directed edges between vertices of a `VertexTable`, as parallel arrays. */
export interface Edges {
  starts: number[];
  ends: number[];
  /** The winding number on the edge's left minus that on its right. */
  weights: number[];
}

export const NO_INDEX = -1;

export function createEdges(): Edges {
  return {starts: [], ends: [], weights: []};
}

export function appendEdge(edges: Edges, start: number, end: number, weight: number): void {
  if (start !== end) {
    edges.starts.push(start);
    edges.ends.push(end);
    edges.weights.push(weight);
  }
}

/**
 * Sums, in place, the weights of edges that join the same two vertices, and removes those whose
 * sum is zero. This cancels the boundary that two adjacent polygons share.
 */
export function mergeCoincidentEdges({starts, ends, weights}: Edges, vertexCount: number): void {
  // Each edge is in a linked list at the lower of its two vertices.
  const listHeads = new Array<number>(vertexCount).fill(NO_INDEX);
  const listLinks = new Array<number>(starts.length).fill(NO_INDEX);
  for (let edge = 0; edge < starts.length; edge++) {
    const lowerVertex = Math.min(starts[edge], ends[edge]);
    const vertexSum = starts[edge] + ends[edge];
    let match = listHeads[lowerVertex];
    while (match !== NO_INDEX && starts[match] + ends[match] !== vertexSum) {
      match = listLinks[match];
    }
    if (match === NO_INDEX) {
      listLinks[edge] = listHeads[lowerVertex];
      listHeads[lowerVertex] = edge;
    } else {
      weights[match] += starts[match] === starts[edge] ? weights[edge] : -weights[edge];
      weights[edge] = 0;
    }
  }
  let keptCount = 0;
  for (let edge = 0; edge < starts.length; edge++) {
    if (weights[edge] !== 0) {
      starts[keptCount] = starts[edge];
      ends[keptCount] = ends[edge];
      weights[keptCount++] = weights[edge];
    }
  }
  starts.length = keptCount;
  ends.length = keptCount;
  weights.length = keptCount;
}

/** Builds an index whose segment indices are the edge indices. */
export function indexEdges({starts, ends}: Edges, {xs, ys}: VertexTable): SegmentIndex {
  const coordinates = new Array<number>(starts.length * 4);
  for (let edge = 0; edge < starts.length; edge++) {
    coordinates[edge * 4] = xs[starts[edge]];
    coordinates[edge * 4 + 1] = ys[starts[edge]];
    coordinates[edge * 4 + 2] = xs[ends[edge]];
    coordinates[edge * 4 + 3] = ys[ends[edge]];
  }
  return new SegmentIndex(coordinates);
}
