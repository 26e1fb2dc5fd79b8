import {PartKind} from '../../model/geometryParts';
import type {PackedGeometries} from '../store/PackedGeometries';
import {placeBounds} from './placeBounds';

const pointBounds = new Float64Array(4);

function containsPoint(segments: number[], x: number, y: number): boolean {
  pointBounds[0] = pointBounds[2] = x;
  pointBounds[1] = pointBounds[3] = y;
  return placeBounds(segments, pointBounds, 0) !== 'outside';
}

/** Whether a segment touches or crosses the edge that starts at `coordinates[offset]`. */
function meetsEdge(segments: number[], coordinates: Float64Array, offset: number): boolean {
  const fromX = coordinates[offset];
  const fromY = coordinates[offset + 1];
  const edgeX = coordinates[offset + 2] - fromX;
  const edgeY = coordinates[offset + 3] - fromY;
  for (let start = 0; start < segments.length; start += 4) {
    const gapX = segments[start] - fromX;
    const gapY = segments[start + 1] - fromY;
    const segmentX = segments[start + 2] - segments[start];
    const segmentY = segments[start + 3] - segments[start + 1];
    // Zero for parallel lines, whose fractions then fail the comparisons.
    const determinant = edgeX * segmentY - edgeY * segmentX;
    const edgeFraction = (gapX * segmentY - gapY * segmentX) / determinant;
    const segmentFraction = (gapX * edgeY - gapY * edgeX) / determinant;
    if (edgeFraction >= 0 && edgeFraction <= 1 && segmentFraction >= 0 && segmentFraction <= 1) {
      return true;
    }
  }
  return false;
}

/** Whether the edge at `offset` crosses a ray from (`x`, `y`) to the right. */
function crossesRay(coordinates: Float64Array, offset: number, x: number, y: number): boolean {
  const fromY = coordinates[offset + 1] - y;
  const toY = coordinates[offset + 3] - y;
  const crossProduct = (coordinates[offset] - x) * toY - (coordinates[offset + 2] - x) * fromY;
  return fromY > 0 !== toY > 0 && crossProduct > 0 === toY > fromY;
}

/**
 * Whether a feature has a point in common with the area of one ring, by the even-odd rule. It reads
 * the store's arrays, which is several times faster than building the feature's geometry.
 *
 * @param segments x0, y0, x1, y1 of each segment of the ring.
 */
export function meetsFeature(segments: number[], store: PackedGeometries, index: number): boolean {
  store.loadVertices(index);
  const {coordinates, vertexStarts, partKinds} = store;
  let isRingInFeature = false;
  for (let part = store.partStarts[index]; part < store.partEnds[index]; part++) {
    const start = vertexStarts[part] * 2;
    const end = vertexStarts[part + 1] * 2;
    if (containsPoint(segments, coordinates[start], coordinates[start + 1])) {
      return true;
    }
    const isRing = partKinds[part] >= PartKind.shell;
    for (let offset = start; offset + 2 < end; offset += 2) {
      if (meetsEdge(segments, coordinates, offset)) {
        return true;
      }
      if (isRing && crossesRay(coordinates, offset, segments[0], segments[1])) {
        isRingInFeature = !isRingInFeature;
      }
    }
  }
  return isRingInFeature;
}
