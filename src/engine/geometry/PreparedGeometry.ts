import {
  doBoundsContain,
  doBoundsIntersect,
  type Bounds,
  type Geometry,
  type Position,
} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import type {Crs} from '../../model/projections/crs';
import {isBeyondAntimeridian} from './antimeridian';
import {expandBoundsByMeters, isWithinDistance, measureGeometryDistance} from './distance';
import {
  buildGeometry,
  computeSignedArea,
  countVertices,
  type GeometryParts,
  getParts,
  getPaths,
  type PolygonRings,
  type Ring,
} from './parts';
import {type PointLocation, PointLocator} from './PointLocator';
import {type SpatialPredicate, testPredicate} from './predicates';
import {RingIndex} from './RingIndex';
import {listSegments, SegmentIndex} from './SegmentIndex';
import {classifyContact, getSegmentBounds, type SegmentContact} from './segments';
import {testLargePolygon} from './testLargePolygon';
import {findValidityProblem} from './validity';

/** From this size on, only the part near the other geometry is given to jsts or Turf. */
export const MIN_LARGE_VERTEX_COUNT = 1000;

/**
 * Where a geometry lies relative to a polygon. `inside` and `outside` exclude any contact with
 * the boundary. `partial` means that it has points on both sides, and `touching` only that it
 * meets the boundary. `undecided` is for a prepared geometry that is not a polygon.
 */
export type Placement = 'inside' | 'outside' | 'partial' | 'touching' | 'undecided';

/**
 * A geometry indexed for tests against many others.
 *
 * Fast path, "placement": for a polygon, most others are wholly inside, wholly outside or cross
 * its boundary, which the index shows without building a topology. `testPredicate` does the rest.
 */
export class PreparedGeometry {
  readonly bounds: Bounds | null;
  readonly parts: GeometryParts;
  readonly vertexCount: number;
  /** Null unless the geometry is a polygon or a multipolygon. */
  readonly locator: PointLocator | null;
  private lineIndex: SegmentIndex | null = null;
  private ringIndex: RingIndex | null = null;
  private cachedValidity: boolean | undefined;

  constructor(readonly geometry: Geometry) {
    this.bounds = getGeometryBounds(geometry);
    this.parts = getParts(geometry);
    this.vertexCount = countVertices(geometry);
    const isPolygonal = geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
    this.locator = isPolygonal ? createLocator(this.parts.polygons) : null;
  }

  getRingIndex(): RingIndex {
    return (this.ringIndex ??= new RingIndex(this.parts.polygons));
  }

  isValid(): boolean {
    return (this.cachedValidity ??= findValidityProblem(this.geometry) === null);
  }

  /** Returns a geometry that equals this one within `bounds`. Only a large polygon loses rings. */
  omitFarRings(bounds: Bounds | null): Geometry {
    const isReduced = bounds && this.locator && this.vertexCount >= MIN_LARGE_VERTEX_COUNT;
    const polygons = isReduced ? this.getRingIndex().findPolygons(bounds) : [];
    return buildGeometry({polygons}) ?? this.geometry;
  }

  /** Returns the segments whose bounds meet `bounds`, as lines. */
  findSegments(bounds: Bounds): Geometry | null {
    const index =
      this.locator?.segments ??
      (this.lineIndex ??= new SegmentIndex(listSegments(getPaths(this.parts))));
    const lines = index.search(bounds).map(segment => {
      const [x0, y0, x1, y1] = index.coordinates.slice(segment * 4, segment * 4 + 4);
      return [
        [x0, y0],
        [x1, y1],
      ];
    });
    return buildGeometry({lines});
  }

  locatePoint(x: number, y: number): PointLocation {
    if (this.locator) {
      return this.locator.locatePoint(x, y);
    }
    const point: Geometry = {type: 'Point', coordinates: [x, y]};
    if (!testPredicate('intersects', this.geometry, point)) {
      return 'exterior';
    }
    return testPredicate('contains', this.geometry, point) ? 'interior' : 'boundary';
  }

  intersects(other: Geometry): boolean {
    return this.test('intersects', other);
  }

  contains(other: Geometry): boolean {
    return this.test('contains', other);
  }

  /** Equals `testPredicate(predicate, this.geometry, other)`. */
  test(predicate: SpatialPredicate, other: Geometry): boolean {
    if (predicate === 'disjoint') {
      return !this.test('intersects', other);
    }
    const placement = this.findPlacement(other);
    if (placement === 'outside') {
      return false;
    }
    if (placement === 'inside') {
      return predicate === 'intersects' || predicate === 'contains';
    }
    if (placement !== 'undecided' && predicate === 'intersects') {
      return true;
    }
    if (placement === 'partial' && predicate === 'contains') {
      return false;
    }
    const isLarge = this.vertexCount >= MIN_LARGE_VERTEX_COUNT;
    if (isLarge && this.locator) {
      return testLargePolygon(predicate, this, other);
    }
    if (isLarge && predicate === 'intersects' && this.geometry.type.endsWith('LineString')) {
      const nearby = this.findSegments(getGeometryBounds(other) as Bounds);
      return nearby !== null && testPredicate(predicate, nearby, other);
    }
    return testPredicate(predicate, this.geometry, other);
  }

  /** Equals `isWithinDistance`, but measures only to the segments that can be near enough. */
  isWithinDistance(other: Geometry, crs: Crs, meters: number): boolean {
    const otherBounds = getGeometryBounds(other);
    if (!otherBounds || this.parts.points.length > 0) {
      return isWithinDistance(this.geometry, other, crs, meters);
    }
    if (this.parts.polygons.length > 0 && this.intersects(other)) {
      return meters >= 0;
    }
    const [minX, minY, maxX, maxY] = expandBoundsByMeters(otherBounds, crs, meters);
    // A segment beyond ±180° may be near `other`, although it is stored a full turn away.
    const wrapsAround = crs.kind === 'geographic' && isBeyondAntimeridian(this.bounds);
    const nearby = this.findSegments(
      wrapsAround ? [-Infinity, minY, Infinity, maxY] : [minX, minY, maxX, maxY],
    );
    const distance = nearby && measureGeometryDistance(nearby, other, crs, this.bounds);
    return distance !== null && distance <= meters;
  }

  findPlacement(other: Geometry): Placement {
    const {locator} = this;
    if (locator && other.type === 'Point') {
      return PLACEMENTS_BY_LOCATION[
        locator.locatePoint(other.coordinates[0], other.coordinates[1])
      ];
    }
    const otherBounds = getGeometryBounds(other);
    if (!this.bounds || !otherBounds || !doBoundsIntersect(this.bounds, otherBounds)) {
      return 'outside';
    }
    if (!locator) {
      return 'undecided';
    }
    const otherParts = getParts(other);
    const otherPaths = getPaths(otherParts);
    const isNearBoundary = locator.segments.search(otherBounds).length > 0;
    const contact = isNearBoundary ? findBoundaryContact(locator, otherPaths) : 'none';
    if (contact !== 'none') {
      return contact === 'crossing' ? 'partial' : 'touching';
    }
    if (isNearBoundary && this.hasRingInside(otherParts, otherBounds)) {
      return 'partial';
    }
    // Without contact, each path lies on one side, so one of its vertices stands for it.
    const samples = otherParts.points.concat(otherPaths.map(path => path[0]));
    const locations = samples.map(([x, y]) => locator.locatePoint(x, y));
    if (locations.includes('boundary')) {
      return 'touching';
    }
    const isUniform = locations.every(location => location === locations[0]);
    return isUniform ? PLACEMENTS_BY_LOCATION[locations[0]] : 'partial';
  }

  /** Whether a ring of this polygon lies in the polygons of `otherParts`, which it does not meet. */
  private hasRingInside(otherParts: GeometryParts, otherBounds: Bounds): boolean {
    const vertices = this.getRingIndex()
      .findRings(otherBounds)
      .map(ring => ring[0])
      .filter(([x, y]) => doBoundsContain(otherBounds, [x, y, x, y]));
    return (
      vertices.length > 0 &&
      otherParts.polygons.some(rings => {
        const otherLocator = new PointLocator(rings);
        return vertices.some(([x, y]) => otherLocator.locatePoint(x, y) === 'interior');
      })
    );
  }
}

/** The parts of an invalid multipolygon may overlap, where the even-odd rule would find a hole. */
function createLocator(polygons: PolygonRings[]): PointLocator {
  if (polygons.length === 1) {
    return new PointLocator(polygons[0]);
  }
  const orientRing = (ring: Ring, index: number) =>
    computeSignedArea(ring) > 0 === (index === 0) ? ring : [...ring].reverse();
  return new PointLocator(
    polygons.flatMap(rings => rings.map(orientRing)),
    'nonzero',
  );
}

const PLACEMENTS_BY_LOCATION: Record<PointLocation, Placement> = {
  interior: 'inside',
  boundary: 'touching',
  exterior: 'outside',
};

/** Returns `touching` when any segments touch: at such a point a crossing may stay inside. */
function findBoundaryContact({segments}: PointLocator, paths: Position[][]): SegmentContact {
  const coordinates = listSegments(paths);
  let result: SegmentContact = 'none';
  for (let segment = 0; segment < coordinates.length / 4; segment++) {
    for (const candidate of segments.search(getSegmentBounds(coordinates, segment))) {
      const contact = classifyContact(coordinates, segment, segments.coordinates, candidate);
      if (contact === 'touching') {
        return contact;
      }
      result = contact === 'crossing' ? contact : result;
    }
  }
  return result;
}
