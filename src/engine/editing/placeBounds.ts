export type BoundsPlacement = 'inside' | 'outside' | 'onBoundary';

/**
 * Tells where the box at `bounds[offset]` to `bounds[offset + 3]` lies relative to a polygon,
 * without allocating.
 *
 * @param segments x0, y0, x1, y1 of each segment of the polygon's rings.
 */
export function placeBounds(
  segments: number[],
  bounds: Float64Array,
  offset: number,
): BoundsPlacement {
  const halfWidth = (bounds[offset + 2] - bounds[offset]) / 2;
  const halfHeight = (bounds[offset + 3] - bounds[offset + 1]) / 2;
  const centerX = bounds[offset] + halfWidth;
  const centerY = bounds[offset + 1] + halfHeight;
  let isInside = false;
  for (let start = 0; start < segments.length; start += 4) {
    // Relative to the center of the box.
    const y0 = segments[start + 1] - centerY;
    const y1 = segments[start + 3] - centerY;
    if (Math.min(y0, y1) > halfHeight || Math.max(y0, y1) < -halfHeight) {
      continue;
    }
    const x0 = segments[start] - centerX;
    const x1 = segments[start + 2] - centerX;
    const crossProduct = x0 * y1 - x1 * y0;
    // The separating axis test: the X axis and the segment's normal remain.
    if (
      Math.min(x0, x1) <= halfWidth &&
      Math.max(x0, x1) >= -halfWidth &&
      Math.abs(crossProduct) <= halfWidth * Math.abs(y1 - y0) + halfHeight * Math.abs(x1 - x0)
    ) {
      return 'onBoundary';
    }
    // The even-odd rule, with a ray from the center to the right.
    if (y0 > 0 !== y1 > 0 && crossProduct > 0 === y1 > y0) {
      isInside = !isInside;
    }
  }
  return isInside ? 'inside' : 'outside';
}
