import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import TopologyValidationError from 'jsts/org/locationtech/jts/operation/valid/TopologyValidationError.js';
import type {Geometry, Position} from '../../model/geometry';
import {EdgeGraph, isPositiveWinding, overlayWithEdgeGraph} from './edgeGraph/EdgeGraph';
import {isOwnUnion} from './isOwnUnion';
import {callJsts, convertToJsts} from './jsts';
import {restoreOrdinates} from './ordinates';
import {
  buildGeometry,
  getParts,
  getPaths,
  isSamePosition,
  type PolygonRings,
  removeRepeatedPositions,
  type Ring,
} from './parts';
import {isSimpleRing} from './simpleRing';

export type ValidityReason =
  | 'invalidCoordinate'
  | 'tooFewPoints'
  | 'ringNotClosed'
  | 'selfIntersection'
  | 'holeOutsideShell'
  | 'nestedHoles'
  | 'nestedShells'
  | 'disconnectedInterior'
  | 'duplicateRings';

export interface ValidityProblem {
  reason: ValidityReason;
  /** Where the problem is, or null when it has no finite position. */
  location: Position | null;
}

const REASONS_BY_JSTS_TYPE: Record<number, ValidityReason> = {
  [TopologyValidationError.HOLE_OUTSIDE_SHELL]: 'holeOutsideShell',
  [TopologyValidationError.NESTED_HOLES]: 'nestedHoles',
  [TopologyValidationError.DISCONNECTED_INTERIOR]: 'disconnectedInterior',
  [TopologyValidationError.SELF_INTERSECTION]: 'selfIntersection',
  [TopologyValidationError.RING_SELF_INTERSECTION]: 'selfIntersection',
  [TopologyValidationError.NESTED_SHELLS]: 'nestedShells',
  [TopologyValidationError.DUPLICATE_RINGS]: 'duplicateRings',
  [TopologyValidationError.TOO_FEW_POINTS]: 'tooFewPoints',
};

const MIN_RING_LENGTH = 4;
/** Up to this many rings go straight to jsts. */
const MAX_JSTS_RING_COUNT = 32;

const isFinitePosition = (position: Position) =>
  Number.isFinite(position[0]) && Number.isFinite(position[1]);
const hasLength = (path: Position[]) => path.some(position => !isSamePosition(position, path[0]));

/** Returns the first violation of the OGC validity rules, or null for a valid geometry. */
export function findValidityProblem(geometry: Geometry): ValidityProblem | null {
  const parts = getParts(geometry);
  const paths = getPaths(parts);
  if (!parts.points.every(isFinitePosition) || !paths.every(path => path.every(isFinitePosition))) {
    return {reason: 'invalidCoordinate', location: null};
  }
  const collapsedPath = paths.find(path => !hasLength(path));
  if (collapsedPath) {
    return {reason: 'tooFewPoints', location: collapsedPath[0] ?? null};
  }
  if (geometry.type === 'GeometryCollection') {
    return geometry.geometries.map(findValidityProblem).find(problem => problem !== null) ?? null;
  }
  return parts.polygons.length > 0 ? findPolygonProblem(parts.polygons) : null;
}

function findPolygonProblem(polygons: PolygonRings[]): ValidityProblem | null {
  for (const rings of polygons) {
    for (const ring of rings) {
      if (!isSamePosition(ring[0], ring[ring.length - 1])) {
        return {reason: 'ringNotClosed', location: ring[0]};
      }
      if (ring.length < MIN_RING_LENGTH) {
        return {reason: 'tooFewPoints', location: ring[0]};
      }
    }
  }
  if (polygons.length === 1 && polygons[0].length === 1 && isSimpleRing(polygons[0][0])) {
    return null;
  }
  if (polygons.flat().length > MAX_JSTS_RING_COUNT && isOwnUnion(polygons)) {
    return null;
  }
  return callJsts(() => {
    const operation = new IsValidOp(convertToJsts({type: 'MultiPolygon', coordinates: polygons}));
    const error = operation.getValidationError();
    if (!error) {
      return null;
    }
    const {x, y} = error.getCoordinate();
    return {reason: REASONS_BY_JSTS_TYPE[error.getErrorType()], location: [x, y]};
  });
}

/**
 * Returns `geometry` itself when it is valid, or else a valid one that covers the same ground:
 * both lobes of a bow tie, the union of overlapping parts. Collapsed parts are dropped.
 */
export function makeValid(geometry: Geometry): Geometry | null {
  if (!findValidityProblem(geometry)) {
    return geometry;
  }
  const {points, lines, polygons} = getParts(geometry);
  const graph = new EdgeGraph();
  polygons.forEach(rings => graph.addPolygons(repairPolygon(rings), 1));
  const repaired = buildGeometry({
    points: points.filter(isFinitePosition),
    lines: lines
      .map(line => removeRepeatedPositions(line.filter(isFinitePosition)))
      .filter(hasLength),
    polygons: graph.buildPolygons(isPositiveWinding).polygons,
  });
  return repaired && restoreOrdinates(repaired, [geometry]);
}

function repairPolygon(rings: PolygonRings): PolygonRings[] {
  const [shell, ...holes] = rings.map(fillRing);
  const innerHoles: PolygonRings[][] = [];
  const outerHoles: PolygonRings[][] = [];
  for (const hole of holes) {
    const isInner = overlayWithEdgeGraph('intersection', shell, hole).polygons.length > 0;
    (isInner ? innerHoles : outerHoles).push(hole);
  }
  // A hole wholly outside its shell is a part that its file stored with the wrong orientation.
  return overlayWithEdgeGraph('difference', shell, innerHoles.flat()).polygons.concat(
    outerHoles.flat(),
  );
}

function fillRing(ring: Ring): PolygonRings[] {
  const graph = new EdgeGraph();
  graph.addRing(ring.filter(isFinitePosition), 1);
  return graph.buildPolygons(winding => winding !== 0).polygons;
}
