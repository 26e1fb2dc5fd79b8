import Polygonizer from 'jsts/org/locationtech/jts/operation/polygonize/Polygonizer.js';
import UnaryUnionOp from 'jsts/org/locationtech/jts/operation/union/UnaryUnionOp.js';
import type {Geometry, Position} from '../../model/geometry';
import {computePointOnSurface} from './constructions';
import {cutPath} from './cutPath';
import {overlayWithEdgeGraph} from './edgeGraph/EdgeGraph';
import {callJsts, convertFromJsts, convertToJsts, type JstsGeometry} from './jsts';
import {restoreOrdinates} from './ordinates';
import {buildGeometry, collectGeometries, getParts, getPaths, type PolygonRings} from './parts';
import {PointLocator} from './PointLocator';
import {listSegments, SegmentIndex} from './SegmentIndex';
import {UnionBuilder} from './UnionBuilder';
import {makeValid} from './validity';

// These operations edit a user's features, so they avoid Turf, which drops collinear vertices
// such as boundary markers. They also keep Z and M.

/**
 * Returns the pieces into which `cutter` divides a line or a polygon, or `[geometry]` when it
 * divides nothing. Parts that it does not divide stay with the first piece.
 */
export function splitByLine(geometry: Geometry, cutter: Geometry): Geometry[] {
  const cutterPaths = getPaths(getParts(cutter));
  const cutterIndex = new SegmentIndex(listSegments(cutterPaths));
  const {points, lines, polygons} = getParts(makeValid(geometry));
  const piecesByPart: Geometry[][] = [
    ...lines.map(line =>
      cutPath(line, cutterIndex).map(
        (coordinates): Geometry => ({type: 'LineString', coordinates}),
      ),
    ),
    ...polygons.map(rings => splitPolygon(rings, cutterPaths)),
  ];
  const [firstPiece, ...otherPieces] = piecesByPart.filter(pieces => pieces.length > 1).flat();
  if (!firstPiece) {
    return [geometry];
  }
  const undivided = piecesByPart.filter(pieces => pieces.length === 1).flat();
  const first =
    collectGeometries([firstPiece, ...undivided, buildGeometry({points})]) ?? firstPiece;
  return [first, ...otherPieces].map(piece => restoreOrdinates(piece, [geometry]));
}

function splitPolygon(rings: PolygonRings, cutterPaths: Position[][]): Geometry[] {
  const faces: JstsGeometry[] = callJsts(() => {
    const linework = convertToJsts({
      type: 'MultiLineString',
      coordinates: [...rings, ...cutterPaths],
    });
    const polygonizer = new Polygonizer();
    polygonizer.add(UnaryUnionOp.union(linework));
    return polygonizer.getPolygons().toArray();
  });
  const locator = new PointLocator(rings);
  const pieces = faces
    .flatMap(face => convertFromJsts(face) ?? [])
    .filter(face => {
      const point = computePointOnSurface(face)?.coordinates;
      return point && locator.locatePoint(point[0], point[1]) === 'interior';
    });
  return pieces.length > 1 ? pieces : [{type: 'Polygon', coordinates: rings}];
}

/** Removes the area of `hole` from `polygon`. Returns null when nothing is left. */
export function cutHole(polygon: Geometry, hole: Geometry): Geometry | null {
  const parts = getParts(makeValid(polygon));
  const holePolygons = getParts(makeValid(hole)).polygons;
  const {polygons} = overlayWithEdgeGraph('difference', parts.polygons, holePolygons);
  const result = buildGeometry({...parts, polygons});
  return result && restoreOrdinates(result, [polygon]);
}

/** Returns the union of `geometries` with every vertex of its boundary kept. */
export function mergeGeometries(geometries: Geometry[]): Geometry | null {
  const builder = new UnionBuilder();
  geometries.flatMap(geometry => makeValid(geometry) ?? []).forEach(valid => builder.add(valid));
  const result = builder.build();
  return result && restoreOrdinates(result, geometries);
}
