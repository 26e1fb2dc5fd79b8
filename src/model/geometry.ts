import type * as GeoJson from 'geojson';

export type Position = GeoJson.Position;

/**
 * A GeoJSON geometry in the CRS of its layer. X is always easting or longitude.
 * Positions are XY or XYZ. With `hasM`, the last ordinate is a measure: XYM or XYZM.
 */
export type Geometry = GeoJson.Geometry & {hasM?: boolean};

export type Bounds = [minX: number, minY: number, maxX: number, maxY: number];

export type GeometryKind = 'point' | 'line' | 'polygon';

/** Returns the smallest bounds that contain both arguments; null stands for empty bounds. */
export function mergeBounds(first: Bounds | null, second: Bounds | null): Bounds | null {
  if (!first || !second) {
    return first ?? second;
  }
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}

export function doBoundsContain(outer: Bounds, inner: Bounds): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}
