import {
  mergeBounds,
  type Bounds,
  type Geometry,
  type GeometryKind,
  type Position,
} from './geometry';

/** What a run of positions is. A hole belongs to the closest shell before it. */
export const PartKind = {point: 0, line: 1, shell: 2, hole: 3} as const;
export type PartKind = (typeof PartKind)[keyof typeof PartKind];

export const GEOMETRY_KIND_BY_PART: GeometryKind[] = ['point', 'line', 'polygon', 'polygon'];

/** Visits every point, line and ring of the geometry. A point is a part of one position. */
export function forEachPart(
  geometry: Geometry,
  visit: (positions: Position[], kind: PartKind) => void,
): void {
  switch (geometry.type) {
    case 'Point':
      return visitPoint(geometry.coordinates, visit);
    case 'MultiPoint':
      return geometry.coordinates.forEach(position => visitPoint(position, visit));
    case 'LineString':
      return visit(geometry.coordinates, PartKind.line);
    case 'MultiLineString':
      return geometry.coordinates.forEach(line => visit(line, PartKind.line));
    case 'Polygon':
      return visitRings(geometry.coordinates, visit);
    case 'MultiPolygon':
      return geometry.coordinates.forEach(rings => visitRings(rings, visit));
    case 'GeometryCollection':
      return geometry.geometries.forEach(member => forEachPart(member, visit));
  }
}

type PartVisitor = Parameters<typeof forEachPart>[1];

function visitPoint(position: Position, visit: PartVisitor): void {
  if (position.length > 0) {
    visit([position], PartKind.point);
  }
}

function visitRings(rings: Position[][], visit: PartVisitor): void {
  rings.forEach((ring, index) => visit(ring, index === 0 ? PartKind.shell : PartKind.hole));
}

/** The bounds and kinds of a set of geometries. */
export interface GeometryExtent {
  bounds: Bounds | null;
  geometryKinds: GeometryKind[];
}

/** Grows `extent` in place to include the geometry. */
export function extendExtent(extent: GeometryExtent, geometry: Geometry): void {
  forEachPart(geometry, (positions, kind) => {
    if (positions.length === 0) {
      return;
    }
    if (!extent.geometryKinds.includes(GEOMETRY_KIND_BY_PART[kind])) {
      extent.geometryKinds.push(GEOMETRY_KIND_BY_PART[kind]);
    }
    extent.bounds ??= [Infinity, Infinity, -Infinity, -Infinity];
    const {bounds} = extent;
    for (const position of positions) {
      bounds[0] = Math.min(bounds[0], position[0]);
      bounds[1] = Math.min(bounds[1], position[1]);
      bounds[2] = Math.max(bounds[2], position[0]);
      bounds[3] = Math.max(bounds[3], position[1]);
    }
  });
}

export function createEmptyExtent(): GeometryExtent {
  return {bounds: null, geometryKinds: []};
}

export function mergeExtents(first: GeometryExtent, second = createEmptyExtent()): GeometryExtent {
  return {
    bounds: mergeBounds(first.bounds, second.bounds),
    geometryKinds: [...new Set([...first.geometryKinds, ...second.geometryKinds])],
  };
}

/** Returns null for an empty geometry. */
export function getGeometryBounds(geometry: Geometry): Bounds | null {
  const extent = createEmptyExtent();
  extendExtent(extent, geometry);
  return extent.bounds;
}

/** Returns the lines of a geometry, without polygon rings. */
export function getLines(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getLines);
    default:
      return [];
  }
}

/** Returns the polygons of a geometry, each as its outer ring followed by its holes. */
export function getPolygons(geometry: Geometry): Position[][][] {
  switch (geometry.type) {
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getPolygons);
    default:
      return [];
  }
}

/** Returns the points of a geometry, without the vertices of its lines and polygons. */
export function getPoints(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getPoints);
    default:
      return [];
  }
}

/** Returns the bounds of all positions, or null when there are none. */
export function getPathsBounds(paths: Position[][]): Bounds | null {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of paths) {
    for (const position of path) {
      bounds[0] = Math.min(bounds[0], position[0]);
      bounds[1] = Math.min(bounds[1], position[1]);
      bounds[2] = Math.max(bounds[2], position[0]);
      bounds[3] = Math.max(bounds[3], position[1]);
    }
  }
  return bounds[0] <= bounds[2] ? bounds : null;
}
