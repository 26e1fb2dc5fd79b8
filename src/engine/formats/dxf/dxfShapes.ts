import type {Geometry, Position} from '../../../model/geometry';
import {mapPositions} from '../../../model/projections/transform';
import {hasFlag} from '../common/binary';
import {closeRing, createLineGeometry, createPolygonGeometry} from '../common/rings';
import {
  isClosed,
  readBulgeVertices,
  traceBulgePath,
  traceCircle,
  traceEllipseEntity,
  traceSplineEntity,
} from './dxfCurves';
import {GROUP, type DxfEntity} from './DxfEntity';
import {readHatchPolygons} from './dxfHatch';
import {getObjectTransform} from './dxfTransform';

const POLYLINE_FLAG = {threeDimensional: 8, polyfaceMesh: 64};
const VERTEX_FLAG = {splineControlPoint: 16, meshVertex: 64};
const FACE_INDEX_GROUPS = [71, 72, 73, 74];
const MLINE_GROUP = {flags: 71, closedFlag: 2};

/** Returns the geometry of an entity in its container's coordinates, or null if it has none. */
export function readShape(entity: DxfEntity): Geometry | null {
  const planar = readPlanarShape(entity);
  return planar ? mapPositions(planar, getObjectTransform(entity)) : readSpatialShape(entity);
}

function isPlanarPolyline(entity: DxfEntity): boolean {
  return !Object.values(POLYLINE_FLAG).some(flag => hasFlag(entity.getNumber(GROUP.flags), flag));
}

function tracePolyline(entity: DxfEntity, elevation: number | null): Geometry | null {
  const vertices = entity.children.filter(
    vertex => !hasFlag(vertex.getNumber(GROUP.flags), VERTEX_FLAG.splineControlPoint),
  );
  return createLineGeometry([
    traceBulgePath(readBulgeVertices(vertices, elevation), isClosed(entity)),
  ]);
}

/** The entities whose coordinates are in their object coordinate system. */
function readPlanarShape(entity: DxfEntity): Geometry | null {
  switch (entity.type) {
    case 'CIRCLE':
    case 'ARC':
      return createLineGeometry([traceCircle(entity)]);
    case 'LWPOLYLINE': {
      const vertices = readBulgeVertices(
        entity.splitAt(GROUP.point),
        entity.getNumber(GROUP.elevation),
      );
      return createLineGeometry([traceBulgePath(vertices, isClosed(entity))]);
    }
    case 'POLYLINE':
      return isPlanarPolyline(entity) ? tracePolyline(entity, entity.getPoint()[2] || null) : null;
    case 'HATCH':
      return createPolygonGeometry(readHatchPolygons(entity));
    case 'SOLID':
    case 'TRACE':
      // The corners of a solid are stored in zigzag order.
      return createFace(entity, [
        GROUP.point,
        GROUP.secondPoint,
        GROUP.fourthPoint,
        GROUP.thirdPoint,
      ]);
    default:
      return null;
  }
}

function readSpatialShape(entity: DxfEntity): Geometry | null {
  switch (entity.type) {
    case 'POINT':
      return {type: 'Point', coordinates: entity.getPoint()};
    case 'LINE':
      return createLineGeometry([[entity.getPoint(), entity.getPoint(GROUP.secondPoint)]]);
    case 'LEADER':
      return createLineGeometry([entity.getPoints()]);
    case 'MLINE': {
      const axis = entity.getPoints(GROUP.secondPoint);
      return createLineGeometry([
        hasFlag(entity.getNumber(MLINE_GROUP.flags), MLINE_GROUP.closedFlag)
          ? closeRing(axis)
          : axis,
      ]);
    }
    case 'ELLIPSE':
      return createLineGeometry([traceEllipseEntity(entity)]);
    case 'SPLINE':
    case 'HELIX':
      return createLineGeometry([traceSplineEntity(entity)]);
    case '3DFACE':
      return createFace(entity, [
        GROUP.point,
        GROUP.secondPoint,
        GROUP.thirdPoint,
        GROUP.fourthPoint,
      ]);
    case 'POLYLINE':
      return hasFlag(entity.getNumber(GROUP.flags), POLYLINE_FLAG.polyfaceMesh)
        ? readMesh(entity)
        : tracePolyline(entity, null);
    default:
      return null;
  }
}

/** A triangle repeats a corner; a face may even collapse to a line or a point. */
function createFace(entity: DxfEntity, cornerCodes: number[]): Geometry | null {
  const corners = cornerCodes
    .filter(code => entity.hasGroup(code))
    .map(code => entity.getPoint(code));
  const distinct = [...new Map(corners.map(corner => [corner.join(), corner])).values()];
  if (distinct.length === 1) {
    return {type: 'Point', coordinates: distinct[0]};
  }
  return distinct.length > 2
    ? createPolygonGeometry([[[...distinct, distinct[0]]]])
    : createLineGeometry([distinct]);
}

function readMesh(entity: DxfEntity): Geometry | null {
  const isVertex = (child: DxfEntity) =>
    hasFlag(child.getNumber(GROUP.flags), VERTEX_FLAG.meshVertex);
  const positions = entity.children.filter(isVertex).map(vertex => vertex.getPoint());
  // A negative index marks an invisible edge.
  const faces = entity.children
    .filter(child => !isVertex(child))
    .map(face =>
      FACE_INDEX_GROUPS.map(
        (code): Position | undefined => positions[Math.abs(face.getNumber(code)) - 1],
      ).filter(corner => corner !== undefined),
    );
  return createPolygonGeometry(
    faces.filter(face => face.length > 2).map(face => [[...face, face[0]]]),
  );
}
