import Flatbush from 'flatbush';
import {doBoundsIntersect, mergeBounds, type Bounds} from '../../model/geometry';
import {computePathBounds} from './bounds';
import {getRingWeight} from './edgeGraph/EdgeGraph';
import type {PolygonRings, Ring} from './parts';
import {reduceRingToBounds} from './reduceRing';

const MAX_LEAF_SEGMENT_COUNT = 64;
/** Up to this many rings, scanning their bounds is cheaper than building a tree. */
const MAX_SCANNED_RING_COUNT = 16;

/** The vertices of a ring from index `start` to index `end`, both included. */
interface Span {
  start: number;
  end: number;
  bounds: Bounds;
  halves: [Span, Span] | null;
}

function buildSpan(ring: Ring, start: number, end: number): Span {
  if (end - start <= MAX_LEAF_SEGMENT_COUNT) {
    return {start, end, bounds: computePathBounds([ring.slice(start, end + 1)]), halves: null};
  }
  const middle = (start + end) >> 1;
  const halves: [Span, Span] = [buildSpan(ring, start, middle), buildSpan(ring, middle, end)];
  return {start, end, bounds: mergeBounds(halves[0].bounds, halves[1].bounds) as Bounds, halves};
}

/** Appends the vertices after the span's start. A span that misses `bounds` becomes its chord. */
function appendSpan(target: Ring, ring: Ring, span: Span, bounds: Bounds): void {
  if (!doBoundsIntersect(span.bounds, bounds)) {
    target.push(ring[span.end]);
  } else if (span.halves) {
    span.halves.forEach(half => appendSpan(target, ring, half, bounds));
  } else {
    target.push(...ring.slice(span.start + 1, span.end + 1));
  }
}

/** Finds the rings of valid polygons near a box, in a time that does not grow with the polygons. */
export class RingIndex {
  private readonly entries: {ring: Ring; shell: Ring; weight: number; span: Span}[];
  private readonly tree: Flatbush | null = null;

  constructor(polygons: PolygonRings[]) {
    this.entries = polygons.flatMap(rings =>
      rings.map((ring, ringIndex) => ({
        ring,
        shell: rings[0],
        weight: getRingWeight(ring, ringIndex === 0),
        span: buildSpan(ring, 0, ring.length - 1),
      })),
    );
    if (this.entries.length > MAX_SCANNED_RING_COUNT) {
      const tree = new Flatbush(this.entries.length);
      this.entries.forEach(({span}) => tree.add(...span.bounds));
      tree.finish();
      this.tree = tree;
    }
  }

  /** Returns the rings whose bounds meet `bounds`. */
  findRings(bounds: Bounds): Ring[] {
    return this.search(bounds).map(({ring}) => ring);
  }

  /** Returns the polygons of those rings, each with its shell and only its holes among them. */
  findPolygons(bounds: Bounds): PolygonRings[] {
    const polygonsByShell = new Map<Ring, PolygonRings>();
    for (const {ring, shell} of this.search(bounds)) {
      const rings = polygonsByShell.get(shell) ?? [shell];
      polygonsByShell.set(shell, rings);
      if (ring !== shell) {
        rings.push(ring);
      }
    }
    return [...polygonsByShell.values()];
  }

  /**
   * Returns the rings of `findRings` as `reduceRingToBounds` reduces them. A reduced ring can
   * have either orientation, so each comes with the `getRingWeight` of the whole ring.
   */
  reduceRings(bounds: Bounds): {ring: Ring; weight: number}[] {
    return this.search(bounds).map(({ring, weight, span}) => {
      const thinned = [ring[0]];
      appendSpan(thinned, ring, span, bounds);
      return {ring: reduceRingToBounds(thinned, bounds), weight};
    });
  }

  private search(bounds: Bounds) {
    return this.tree
      ? this.tree.search(...bounds).map(index => this.entries[index])
      : this.entries.filter(({span}) => doBoundsIntersect(span.bounds, bounds));
  }
}
