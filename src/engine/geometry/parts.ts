import type {Geometry, Position} from '../../model/geometry';

export type Ring = Position[];
/** A shell followed by its holes. */
export type PolygonRings = Ring[];

/** The non-empty parts of a geometry, by dimension. Positions are shared with the geometry. */
export interface GeometryParts {
  points: Position[];
  lines: Position[][];
  polygons: PolygonRings[];
}

export function getParts(geometry: Geometry | null): GeometryParts {
  const parts: GeometryParts = {points: [], lines: [], polygons: []};
  if (geometry) {
    appendParts(geometry, parts);
  }
  return parts;
}

/** Appends the non-empty parts of `geometry` to `parts`. */
function appendParts(geometry: Geometry, parts: GeometryParts): void {
  switch (geometry.type) {
    case 'Point':
      return appendNonEmpty([geometry.coordinates], parts.points);
    case 'MultiPoint':
      return appendNonEmpty(geometry.coordinates, parts.points);
    case 'LineString':
      return appendNonEmpty([geometry.coordinates], parts.lines);
    case 'MultiLineString':
      return appendNonEmpty(geometry.coordinates, parts.lines);
    case 'Polygon':
      return appendNonEmpty([geometry.coordinates], parts.polygons);
    case 'MultiPolygon':
      return appendNonEmpty(geometry.coordinates, parts.polygons);
    case 'GeometryCollection':
      return geometry.geometries.forEach(member => appendParts(member, parts));
  }
}

function appendNonEmpty<Part extends unknown[]>(source: Part[], target: Part[]): void {
  for (const part of source) {
    if (part.length > 0) {
      target.push(part);
    }
  }
}

/** Returns one geometry for each dimension that has parts, lowest dimension first. */
export function groupByDimension({
  points = [],
  lines = [],
  polygons = [],
}: Partial<GeometryParts>): Geometry[] {
  const members: Geometry[] = [];
  if (points.length === 1) {
    members.push({type: 'Point', coordinates: points[0]});
  } else if (points.length > 1) {
    members.push({type: 'MultiPoint', coordinates: points});
  }
  if (lines.length === 1) {
    members.push({type: 'LineString', coordinates: lines[0]});
  } else if (lines.length > 1) {
    members.push({type: 'MultiLineString', coordinates: lines});
  }
  if (polygons.length === 1) {
    members.push({type: 'Polygon', coordinates: polygons[0]});
  } else if (polygons.length > 1) {
    members.push({type: 'MultiPolygon', coordinates: polygons});
  }
  return members;
}

/** Builds the simplest geometry type that holds `parts`, or null when there are none. */
export function buildGeometry(parts: Partial<GeometryParts>): Geometry | null {
  const members = groupByDimension(parts);
  return members.length > 1
    ? {type: 'GeometryCollection', geometries: members}
    : members[0] ?? null;
}

/** Puts the parts of `geometries` into one geometry without merging them. */
export function collectGeometries(geometries: Iterable<Geometry | null>): Geometry | null {
  const parts = getParts(null);
  for (const geometry of geometries) {
    if (geometry) {
      appendParts(geometry, parts);
    }
  }
  return buildGeometry(parts);
}

/** Returns 2 for polygons, 1 for lines, 0 for points and -1 for an empty geometry. */
export function getDimension(geometry: Geometry): number {
  const {points, lines, polygons} = getParts(geometry);
  if (polygons.length > 0) {
    return 2;
  }
  if (lines.length > 0) {
    return 1;
  }
  return points.length > 0 ? 0 : -1;
}

/** Returns the parts of `geometry` that have exactly `dimension`. */
export function extractDimension(geometry: Geometry | null, dimension: number): Geometry | null {
  const {points, lines, polygons} = getParts(geometry);
  return buildGeometry([{points}, {lines}, {polygons}][dimension] ?? {});
}

/** Returns every line and ring of `parts`. */
export function getPaths({lines, polygons}: GeometryParts): Position[][] {
  const paths = lines.slice();
  for (const rings of polygons) {
    for (const ring of rings) {
      paths.push(ring);
    }
  }
  return paths;
}

export function countVertices(geometry: Geometry): number {
  const parts = getParts(geometry);
  return getPaths(parts).reduce((count, path) => count + path.length, parts.points.length);
}

export function isSamePosition(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function removeRepeatedPositions(path: Position[]): Position[] {
  return path.filter(
    (position, index) => index === 0 || !isSamePosition(position, path[index - 1]),
  );
}

/** Returns the planar area of a closed ring, positive when it runs counterclockwise. */
export function computeSignedArea(ring: Ring): number {
  // Offsets from the first vertex keep the precision that large coordinates would cancel.
  let sum = 0;
  for (let index = 1; index < ring.length - 1; index++) {
    sum +=
      (ring[index][0] - ring[0][0]) * (ring[index + 1][1] - ring[0][1]) -
      (ring[index + 1][0] - ring[0][0]) * (ring[index][1] - ring[0][1]);
  }
  return sum / 2;
}
