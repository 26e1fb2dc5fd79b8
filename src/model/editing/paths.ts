import type {Geometry, GeometryKind, Position} from '../geometry';
import {forEachPart, GEOMETRY_KIND_BY_PART} from '../geometryParts';

/** One point, line or ring of a geometry. A ring has no closing vertex. */
export interface VertexPath<Vertex = Position> {
  kind: GeometryKind;
  vertices: Vertex[];
}

function openRing(ring: Position[]): Position[] {
  const last = ring[ring.length - 1];
  const isClosed = ring.length > 1 && last[0] === ring[0][0] && last[1] === ring[0][1];
  return isClosed ? ring.slice(0, -1) : ring;
}

export function listPaths(geometry: Geometry): VertexPath[] {
  const paths: VertexPath[] = [];
  forEachPart(geometry, (positions, partKind) => {
    const kind = GEOMETRY_KIND_BY_PART[partKind];
    paths.push({kind, vertices: kind === 'polygon' ? openRing(positions) : positions});
  });
  return paths;
}

/** Returns `geometry` with the vertices of `paths`, which are in the order of `listPaths`. */
export function replacePaths(geometry: Geometry, paths: VertexPath[]): Geometry {
  let pathIndex = 0;
  const takeLine = () => paths[pathIndex++].vertices;
  const takePoint = (point: Position) => (point.length > 0 ? takeLine()[0] : point);
  const takeRing = (ring: Position[]) => {
    const vertices = takeLine();
    // The closing vertex may have a measure of its own.
    const isStartKept = vertices[0] === ring[0] && openRing(ring) !== ring;
    return isStartKept ? [...vertices, ...ring.slice(-1)] : [...vertices, ...vertices.slice(0, 1)];
  };
  function rebuildPart(part: Geometry): Geometry {
    switch (part.type) {
      case 'Point':
        return {...part, coordinates: takePoint(part.coordinates)};
      case 'MultiPoint':
        return {...part, coordinates: part.coordinates.map(takePoint)};
      case 'LineString':
        return {...part, coordinates: takeLine()};
      case 'MultiLineString':
        return {...part, coordinates: part.coordinates.map(takeLine)};
      case 'Polygon':
        return {...part, coordinates: part.coordinates.map(takeRing)};
      case 'MultiPolygon':
        return {...part, coordinates: part.coordinates.map(rings => rings.map(takeRing))};
      case 'GeometryCollection':
        return {...part, geometries: part.geometries.map(rebuildPart)};
    }
  }
  return rebuildPart(geometry);
}

/** Returns the vertex `offset` steps from `index`; a ring wraps around and a line ends. */
export function getAdjacentVertex<Vertex>(
  {kind, vertices}: VertexPath<Vertex>,
  index: number,
  offset: 1 | -1,
): Vertex | undefined {
  const adjacentIndex = index + offset;
  return vertices[
    kind === 'polygon' ? (adjacentIndex + vertices.length) % vertices.length : adjacentIndex
  ];
}

export function countPathVertices(paths: VertexPath[]): number {
  return paths.reduce((sum, path) => sum + path.vertices.length, 0);
}
