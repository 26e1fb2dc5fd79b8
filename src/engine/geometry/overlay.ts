import {difference} from '@turf/difference';
import {featureCollection, multiPolygon} from '@turf/helpers';
import {intersect} from '@turf/intersect';
import {union} from '@turf/union';
import SnapIfNeededOverlayOp from 'jsts/org/locationtech/jts/operation/overlay/snap/SnapIfNeededOverlayOp.js';
import {doBoundsIntersect, type Geometry} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import {computePathBounds} from './bounds';
import {overlayWithEdgeGraph, type PolygonOperation} from './edgeGraph/EdgeGraph';
import {callJsts, convertFromJsts, convertToJsts} from './jsts';
import {restoreOrdinates} from './ordinates';
import {
  buildGeometry,
  collectGeometries,
  getDimension,
  getParts,
  groupByDimension,
  type PolygonRings,
} from './parts';
import {reduceRingToBounds} from './reduceRing';
import {UnionBuilder} from './UnionBuilder';
import {makeValid} from './validity';

const TURF_OPERATIONS = {intersection: intersect, difference, union};

/** Returns the points that `first` and `second` share. Invalid arguments are repaired first. */
export function computeIntersection(first: Geometry, second: Geometry): Geometry | null {
  if (!haveIntersectingBounds(first, second)) {
    return null;
  }
  const secondMembers = getValidMembers(second);
  const results = getValidMembers(first).flatMap(member =>
    // Polygons that only touch share a line or a point, which Turf does not return.
    secondMembers.map(
      other =>
        overlayMembers('intersection', member, other) ??
        (arePolygonal(member, other) ? overlayWithJsts('intersection', member, other) : null),
    ),
  );
  const result = results.length === 1 ? results[0] : computeUnion(results);
  return result && restoreOrdinates(result, [first]);
}

/** Returns the points of `first` that are not in `second`. Invalid arguments are repaired first. */
export function computeDifference(first: Geometry, second: Geometry): Geometry | null {
  const subtrahends = haveIntersectingBounds(first, second) ? getValidMembers(second) : [];
  const result = collectGeometries(
    getValidMembers(first).map(member =>
      subtrahends.reduce<Geometry | null>(
        (rest, subtrahend) => rest && overlayMembers('difference', rest, subtrahend),
        member,
      ),
    ),
  );
  return result && restoreOrdinates(result, [first]);
}

/** Returns the points that are in any of `geometries`. Invalid ones are repaired first. */
export function computeUnion(geometries: (Geometry | null)[]): Geometry | null {
  const members = geometries.flatMap(geometry => (geometry && makeValid(geometry)) ?? []);
  if (members.length === 2 && arePolygonal(members[0], members[1])) {
    return overlayMembers('union', members[0], members[1]);
  }
  const builder = new UnionBuilder();
  members.forEach(member => builder.add(member));
  return builder.build();
}

/** Returns `geometry` as one valid geometry for each of its dimensions. */
export function getValidMembers(geometry: Geometry): Geometry[] {
  // The members of a valid collection may overlap, which those of a multipolygon may not.
  const valid =
    geometry.type === 'GeometryCollection' ? computeUnion([geometry]) : makeValid(geometry);
  return groupByDimension(getParts(valid));
}

/** Overlays two valid geometries that are not collections: polygons by Turf, the rest by jsts. */
export function overlayMembers(
  operation: PolygonOperation,
  first: Geometry,
  second: Geometry,
): Geometry | null {
  if (arePolygonal(first, second)) {
    const polygons = overlayPolygons(
      operation,
      getParts(first).polygons,
      getParts(second).polygons,
    );
    return buildGeometry({polygons});
  }
  if (operation === 'difference' && getDimension(first) > getDimension(second)) {
    return first;
  }
  return overlayWithJsts(operation, first, second);
}

function overlayPolygons(
  operation: PolygonOperation,
  first: PolygonRings[],
  second: PolygonRings[],
): PolygonRings[] {
  const relevant = operation === 'union' ? second : reducePolygons(second, first);
  if (relevant.length === 0) {
    return operation === 'intersection' ? [] : first;
  }
  try {
    const operands = featureCollection([multiPolygon(first), multiPolygon(relevant)]);
    const result = TURF_OPERATIONS[operation](operands);
    // Turf computes in decimals; rounding a sliver to doubles can make its ring cross itself.
    return getParts(result && makeValid(result.geometry)).polygons;
  } catch {
    // Turf throws "Unable to complete output ring" for some nearly coincident edges.
    return overlayWithEdgeGraph(operation, first, second).polygons;
  }
}

/** Drops the vertices of `polygons` that do not affect the bounds of `subject`. */
function reducePolygons(polygons: PolygonRings[], subject: PolygonRings[]): PolygonRings[] {
  const bounds = computePathBounds(subject.map(([shell]) => shell));
  return polygons
    .map(rings => rings.map(ring => reduceRingToBounds(ring, bounds)))
    .filter(([shell]) => shell.length > 0)
    .map(rings => rings.filter(ring => ring.length > 0));
}

function overlayWithJsts(operation: PolygonOperation, first: Geometry, second: Geometry) {
  return callJsts(() =>
    convertFromJsts(SnapIfNeededOverlayOp[operation](convertToJsts(first), convertToJsts(second))),
  );
}

function arePolygonal(...geometries: Geometry[]): boolean {
  return geometries.every(
    geometry =>
      (geometry.type === 'Polygon' || geometry.type === 'MultiPolygon') &&
      getDimension(geometry) === 2,
  );
}

function haveIntersectingBounds(first: Geometry, second: Geometry): boolean {
  const firstBounds = getGeometryBounds(first);
  const secondBounds = getGeometryBounds(second);
  return !!firstBounds && !!secondBounds && doBoundsIntersect(firstBounds, secondBounds);
}
