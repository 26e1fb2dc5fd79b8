import Flatbush from 'flatbush';
import type {Bounds, Position} from '../../model/geometry';

/** Consecutive segments lie close together, so one box for a run of them makes a small index. */
const MAX_CHAIN_LENGTH = 8;
/** Up to this many chains, scanning their boxes is cheaper than building a tree. */
const MAX_SCANNED_CHAIN_COUNT = 48;

/** Returns the segments of `paths` as x0, y0, x1, y1 each, without those of zero length. */
export function listSegments(paths: Position[][]): number[] {
  const coordinates: number[] = [];
  for (const path of paths) {
    for (let index = 1; index < path.length; index++) {
      const start = path[index - 1];
      const end = path[index];
      if (start[0] !== end[0] || start[1] !== end[1]) {
        coordinates.push(start[0], start[1], end[0], end[1]);
      }
    }
  }
  return coordinates;
}

/** A static spatial index of line segments. Callbacks receive segment indices. */
export class SegmentIndex {
  readonly segmentCount: number;
  /** The first segment of each chain, followed by `segmentCount`. */
  private readonly chainStarts: number[] = [];
  private readonly chainBoxes: number[] = [];
  private readonly tree: Flatbush | null = null;

  /** @param coordinates x0, y0, x1, y1 of each segment. */
  constructor(readonly coordinates: number[]) {
    this.segmentCount = coordinates.length / 4;
    for (let start = 0; start < this.segmentCount; ) {
      start = this.addChain(start);
    }
    const chainCount = this.chainStarts.length;
    this.chainStarts.push(this.segmentCount);
    if (chainCount > MAX_SCANNED_CHAIN_COUNT) {
      const boxes = this.chainBoxes;
      this.tree = new Flatbush(chainCount);
      for (let offset = 0; offset < boxes.length; offset += 4) {
        this.tree.add(boxes[offset], boxes[offset + 1], boxes[offset + 2], boxes[offset + 3]);
      }
      this.tree.finish();
    }
  }

  /** Returns the segments whose boxes intersect `bounds`. */
  search([minX, minY, maxX, maxY]: Bounds): number[] {
    const segments: number[] = [];
    for (const chain of this.searchChains(minX, minY, maxX, maxY)) {
      for (
        let segment = this.chainStarts[chain];
        segment < this.chainStarts[chain + 1];
        segment++
      ) {
        if (this.doesBoxIntersect(segment, minX, minY, maxX, maxY)) {
          segments.push(segment);
        }
      }
    }
    return segments;
  }

  /** Visits once each pair of segments whose boxes are within `margin`, lower index first. */
  forEachPair(margin: number, visit: (first: number, second: number) => void): void {
    const boxes = this.chainBoxes;
    for (let chain = 0; chain < this.chainStarts.length - 1; chain++) {
      const offset = chain * 4;
      const neighbors = this.searchChains(
        boxes[offset] - margin,
        boxes[offset + 1] - margin,
        boxes[offset + 2] + margin,
        boxes[offset + 3] + margin,
      );
      for (const neighbor of neighbors) {
        if (neighbor >= chain) {
          this.visitChainPair(chain, neighbor, margin, visit);
        }
      }
    }
  }

  private visitChainPair(
    firstChain: number,
    secondChain: number,
    margin: number,
    visit: (first: number, second: number) => void,
  ): void {
    const {coordinates, chainStarts} = this;
    const secondEnd = chainStarts[secondChain + 1];
    for (let first = chainStarts[firstChain]; first < chainStarts[firstChain + 1]; first++) {
      const x0 = coordinates[first * 4];
      const y0 = coordinates[first * 4 + 1];
      const x1 = coordinates[first * 4 + 2];
      const y1 = coordinates[first * 4 + 3];
      const minX = (x0 < x1 ? x0 : x1) - margin;
      const minY = (y0 < y1 ? y0 : y1) - margin;
      const maxX = (x0 < x1 ? x1 : x0) + margin;
      const maxY = (y0 < y1 ? y1 : y0) + margin;
      if (!this.doesChainIntersect(secondChain, minX, minY, maxX, maxY)) {
        continue;
      }
      const secondStart = firstChain === secondChain ? first + 1 : chainStarts[secondChain];
      for (let second = secondStart; second < secondEnd; second++) {
        if (this.doesBoxIntersect(second, minX, minY, maxX, maxY)) {
          visit(first, second);
        }
      }
    }
  }

  /** Adds the connected run of segments that begins at `start` and returns the index after it. */
  private addChain(start: number): number {
    const {coordinates} = this;
    const limit = Math.min(start + MAX_CHAIN_LENGTH, this.segmentCount);
    let x = coordinates[start * 4];
    let y = coordinates[start * 4 + 1];
    let minX = x;
    let minY = y;
    let maxX = x;
    let maxY = y;
    let segment = start;
    do {
      x = coordinates[segment * 4 + 2];
      y = coordinates[segment * 4 + 3];
      minX = x < minX ? x : minX;
      minY = y < minY ? y : minY;
      maxX = x > maxX ? x : maxX;
      maxY = y > maxY ? y : maxY;
      segment++;
    } while (
      segment < limit &&
      coordinates[segment * 4] === x &&
      coordinates[segment * 4 + 1] === y
    );
    this.chainStarts.push(start);
    this.chainBoxes.push(minX, minY, maxX, maxY);
    return segment;
  }

  private searchChains(minX: number, minY: number, maxX: number, maxY: number): number[] {
    if (this.tree) {
      return this.tree.search(minX, minY, maxX, maxY);
    }
    const chains: number[] = [];
    for (let chain = 0; chain < this.chainStarts.length - 1; chain++) {
      if (this.doesChainIntersect(chain, minX, minY, maxX, maxY)) {
        chains.push(chain);
      }
    }
    return chains;
  }

  private doesChainIntersect(
    chain: number,
    minX: number,
    minY: number,
    maxX: number,
    maxY: number,
  ) {
    const boxes = this.chainBoxes;
    const offset = chain * 4;
    return (
      boxes[offset] <= maxX &&
      boxes[offset + 2] >= minX &&
      boxes[offset + 1] <= maxY &&
      boxes[offset + 3] >= minY
    );
  }

  private doesBoxIntersect(
    segment: number,
    minX: number,
    minY: number,
    maxX: number,
    maxY: number,
  ) {
    const {coordinates} = this;
    const offset = segment * 4;
    return (
      (coordinates[offset] <= maxX || coordinates[offset + 2] <= maxX) &&
      (coordinates[offset] >= minX || coordinates[offset + 2] >= minX) &&
      (coordinates[offset + 1] <= maxY || coordinates[offset + 3] <= maxY) &&
      (coordinates[offset + 1] >= minY || coordinates[offset + 3] >= minY)
    );
  }
}
