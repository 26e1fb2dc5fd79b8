import type {Geometry, Position} from '../../model/geometry';
import {PartKind} from '../../model/geometryParts';
import type {PackedGeometries} from './PackedGeometries';

export function getPartPositions(packed: PackedGeometries, part: number): Position[] {
  const {coordinates, vertexStarts} = packed;
  const positions: Position[] = [];
  for (let vertex = vertexStarts[part]; vertex < vertexStarts[part + 1]; vertex++) {
    positions.push([coordinates[vertex * 2], coordinates[vertex * 2 + 1]]);
  }
  return positions;
}

/** Builds the simplest GeoJSON geometry that holds the parts of the feature at `index`. */
export function assembleGeometry(packed: PackedGeometries, index: number): Geometry | null {
  packed.loadVertices(index);
  const points: Position[] = [];
  const lines: Position[][] = [];
  const polygons: Position[][][] = [];
  for (let part = packed.partStarts[index]; part < packed.partEnds[index]; part++) {
    const positions = getPartPositions(packed, part);
    const kind = packed.partKinds[part];
    if (kind === PartKind.point) {
      points.push(positions[0]);
    } else if (kind === PartKind.line) {
      lines.push(positions);
    } else if (kind === PartKind.hole && polygons.length > 0) {
      polygons[polygons.length - 1].push(positions);
    } else {
      polygons.push([positions]);
    }
  }
  const members: Geometry[] = [];
  if (points.length > 0) {
    members.push(
      points.length === 1
        ? {type: 'Point', coordinates: points[0]}
        : {type: 'MultiPoint', coordinates: points},
    );
  }
  if (lines.length > 0) {
    members.push(
      lines.length === 1
        ? {type: 'LineString', coordinates: lines[0]}
        : {type: 'MultiLineString', coordinates: lines},
    );
  }
  if (polygons.length > 0) {
    members.push(
      polygons.length === 1
        ? {type: 'Polygon', coordinates: polygons[0]}
        : {type: 'MultiPolygon', coordinates: polygons},
    );
  }
  return members.length > 1
    ? {type: 'GeometryCollection', geometries: members}
    : members[0] ?? null;
}
