import DistanceOp from 'jsts/org/locationtech/jts/operation/distance/DistanceOp.js';
import {type Bounds, type Geometry, mergeBounds, type Position} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import {getMeasurer} from '../../model/measure/measurer';
import type {Crs} from '../../model/projections/crs';
import {mapPositions} from '../../model/projections/transform';
import {FULL_TURN_DEGREES} from '../../model/units';
import {padBounds} from './bounds';
import {callJsts, convertToJsts} from './jsts';
import {densifyGeometry, LocalPlane} from './LocalPlane';
import {convertToGeographic} from './longitudes';
import {getParts, getPaths} from './parts';
import {testPredicate} from './predicates';

/** Each step centers the plane on the nearest point so far, from which distances are exact. */
const NEAREST_POINT_STEP_COUNT = 3;
const MIN_DENSIFIED_LENGTH_METERS = 500;
const DENSIFIED_STEPS_PER_EXTENT = 64;
/** Covers the scale error of a plane, and the shear of a projection measured on the ellipsoid. */
const PADDING_FACTORS = {plane: 1.01, ellipsoid: 1.5};

/**
 * Returns the shortest distance in meters by the measure rule of `crs`; null if either is empty.
 * @param wholeBounds The bounds of the geometry that `first` is a part of, which select the method.
 */
export function measureGeometryDistance(
  first: Geometry,
  second: Geometry,
  crs: Crs,
  wholeBounds: Bounds | null = null,
): number | null {
  const measurer = getMeasurer(crs);
  if (first.type === 'Point' && second.type === 'Point') {
    return measurer.measureDistance(first.coordinates, second.coordinates).value;
  }
  const firstBounds = getGeometryBounds(first);
  const secondBounds = getGeometryBounds(second);
  if (!firstBounds || !secondBounds) {
    return null;
  }
  const bounds = mergeBounds(wholeBounds ?? firstBounds, secondBounds) ?? firstBounds;
  if (measurer.getMethod(bounds) === 'plane') {
    const distance = callJsts(() =>
      DistanceOp.distance(convertToJsts(first), convertToJsts(second)),
    );
    return distance * crs.metersPerUnit;
  }
  if (testPredicate('intersects', first, second)) {
    return 0;
  }
  return measureOnEllipsoid(
    convertToGeographic(densifyByExtent(first, firstBounds, crs), crs),
    convertToGeographic(densifyByExtent(second, secondBounds, crs), crs),
    crs,
  );
}

export function isWithinDistance(first: Geometry, second: Geometry, crs: Crs, meters: number) {
  const distance = measureGeometryDistance(first, second, crs);
  return distance !== null && distance <= meters;
}

/** Returns bounds that contain every point within `meters` of `bounds`, for an index search. */
export function expandBoundsByMeters(bounds: Bounds, crs: Crs, meters: number): Bounds {
  const planePadding = (meters * PADDING_FACTORS.plane) / crs.metersPerUnit;
  const padded = padBounds(bounds, planePadding);
  if (getMeasurer(crs).getMethod(padded) === 'plane') {
    return padded;
  }
  // The scale changes within the padding, so it is taken again at the corners of a first estimate.
  const estimate = padByCornerScale(bounds, padded, crs, meters);
  const [minX, minY, maxX, maxY] = padByCornerScale(bounds, estimate, crs, meters);
  const halfTurn = FULL_TURN_DEGREES / 2;
  const reachesAntimeridian = crs.kind === 'geographic' && (minX < -halfTurn || maxX > halfTurn);
  return reachesAntimeridian ? [-Infinity, minY, Infinity, maxY] : [minX, minY, maxX, maxY];
}

function padByCornerScale(bounds: Bounds, sampled: Bounds, crs: Crs, meters: number): Bounds {
  const scales = [sampled[0], sampled[2]].flatMap(x =>
    [sampled[1], sampled[3]].map(y => getMeasurer(crs).getGroundMetersPerUnit([x, y])),
  );
  // A corner outside the domain has no scale, which leaves that axis unbounded.
  const [paddingX, paddingY] = (['x', 'y'] as const).map(
    axis =>
      (meters * PADDING_FACTORS.ellipsoid) /
      (Math.min(...scales.map(scale => scale[axis])) || Number.MIN_VALUE),
  );
  return [bounds[0] - paddingX, bounds[1] - paddingY, bounds[2] + paddingX, bounds[3] + paddingY];
}

function densifyByExtent(geometry: Geometry, bounds: Bounds, crs: Crs): Geometry {
  const extent = Math.hypot(bounds[2] - bounds[0], bounds[3] - bounds[1]);
  return densifyGeometry(
    geometry,
    Math.max(MIN_DENSIFIED_LENGTH_METERS / crs.metersPerUnit, extent / DENSIFIED_STEPS_PER_EXTENT),
  );
}

/** Measures between two disjoint geometries in longitude and latitude. */
function measureOnEllipsoid(first: Geometry, second: Geometry, crs: Crs): number {
  if (second.type === 'Point' && first.type !== 'Point') {
    return measureOnEllipsoid(second, first, crs);
  }
  const parts = getParts(first);
  let center: Position = parts.points[0] ?? getPaths(parts)[0][0];
  let distance = Infinity;
  const stepCount = first.type === 'Point' ? 1 : NEAREST_POINT_STEP_COUNT;
  for (let step = 0; step < stepCount; step++) {
    const plane = new LocalPlane(crs, center);
    const [from, to]: {x: number; y: number}[] = callJsts(() =>
      DistanceOp.nearestPoints(
        convertToJsts(mapPositions(first, plane.project)),
        convertToJsts(mapPositions(second, plane.project)),
      ),
    );
    center = plane.unproject([from.x, from.y]);
    const [x, y] = new LocalPlane(crs, center).project(plane.unproject([to.x, to.y]));
    distance = Math.min(distance, Math.hypot(x, y));
  }
  return distance;
}
