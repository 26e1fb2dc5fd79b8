import type {Bounds} from '../../../model/geometry';
import {getGeometryBounds} from '../../../model/geometryParts';
import {createTransformer} from '../../../model/projections/transform';
import {expandBoundsByMeters, type SpatialPredicate} from '../../geometry';
import {isBeyondAntimeridian, LONGITUDE_SHIFTS, shiftBounds} from '../../geometry/antimeridian';
import type {GeometryStore} from '../../store/GeometryStore';
import {UNKNOWN_CRS} from '../geometryValue';
import {areShapesWithinDistance, getConversePredicate, Shape, testShapes} from '../Shape';
import type {SpatialSearch} from '../translate/spatialJoins';

const MAX_CACHED_SHAPE_COUNT = 5000;
/** Straight edges bend in another CRS; over this length by less than `BOUNDS_MARGIN` of it. */
const MAX_SHORT_EDGE_METERS = 10_000;
const BOUNDS_MARGIN = 0.01;

/** For each predicate of a polygon with a point, where the point must lie. */
const POINT_LOCATIONS: Partial<Record<SpatialPredicate, string[]>> = {
  contains: ['interior'],
  intersects: ['interior', 'boundary'],
  touches: ['boundary'],
};

/** Answers one `SpatialSearch` for any number of probes. */
export class LayerSearcher {
  private readonly cachedShapes = new Map<number, Shape>();
  private readonly allowedIds: Set<number> | null;

  constructor(private readonly search: SpatialSearch, private readonly store: GeometryStore) {
    this.allowedIds = search.table.featureIds && new Set(search.table.featureIds);
  }

  /** Returns the ascending ids of the matching features. `meters` is the distance of ST_DWithin. */
  findFeatureIds(probe: Shape, meters: number): Uint32Array {
    const {store, allowedIds} = this;
    const bounds = this.getSearchBounds(probe, meters);
    const {crs, bounds: layerBounds} = this.search.table.layer;
    const wrapsAround =
      crs.kind === 'geographic' && [bounds, layerBounds].some(isBeyondAntimeridian);
    const isMatch =
      (!wrapsAround && this.createPointTest(probe)) ||
      ((index: number) => this.testFeature(index, probe, meters));
    const indexes = !bounds ? [] : wrapsAround ? this.searchAllTurns(bounds) : store.search(bounds);
    const featureIds = new Uint32Array(indexes.length);
    let matchCount = 0;
    for (const index of indexes) {
      if ((!allowedIds || allowedIds.has(store.featureIds[index])) && isMatch(index)) {
        featureIds[matchCount++] = store.featureIds[index];
      }
    }
    return featureIds.subarray(0, matchCount).sort();
  }

  private searchAllTurns(bounds: Bounds): number[] {
    const indexes = LONGITUDE_SHIFTS.flatMap(shift => [
      ...this.store.search(shiftBounds(bounds, shift)),
    ]);
    return [...new Set(indexes)];
  }

  private testFeature(index: number, probe: Shape, meters: number): boolean {
    const {predicate, isProbeFirstArgument} = this.search;
    const feature = this.getShape(index);
    if (!feature) {
      return false;
    }
    const [first, second] = isProbeFirstArgument ? [probe, feature] : [feature, probe];
    return predicate === 'dwithin'
      ? areShapesWithinDistance(first, second, meters)
      : testShapes(predicate, first, second);
  }

  /** Fast path, "points in a polygon": locates the store's coordinates without building shapes. */
  private createPointTest(probe: Shape): ((index: number) => boolean) | null {
    const {predicate, isProbeFirstArgument, table} = this.search;
    if (predicate === 'dwithin' || !probe.geometry.type.endsWith('Polygon')) {
      return null;
    }
    const locations =
      POINT_LOCATIONS[isProbeFirstArgument ? predicate : getConversePredicate(predicate)];
    const {geometryKinds, crs} = table.layer;
    const isSameCrs = probe.crs === UNKNOWN_CRS || createTransformer(crs, probe.crs).isIdentity;
    if (!locations || !isSameCrs || geometryKinds.some(kind => kind !== 'point')) {
      return null;
    }
    const {featureBounds} = this.store;
    const {prepared} = probe;
    return index => {
      const x = featureBounds[index * 4];
      const y = featureBounds[index * 4 + 1];
      const isSinglePoint =
        x === featureBounds[index * 4 + 2] && y === featureBounds[index * 4 + 3];
      return isSinglePoint
        ? locations.includes(prepared.locatePoint(x, y))
        : this.testFeature(index, probe, 0);
    };
  }

  private getShape(index: number): Shape | null {
    let shape = this.cachedShapes.get(index);
    if (!shape) {
      const geometry = this.store.getGeometry(index);
      if (!geometry) {
        return null;
      }
      shape = new Shape(geometry, this.search.table.layer.crs);
      if (this.cachedShapes.size < MAX_CACHED_SHAPE_COUNT) {
        this.cachedShapes.set(index, shape);
      }
    }
    return shape;
  }

  /** Returns bounds in the layer's CRS that every match meets, or null when nothing can match. */
  private getSearchBounds(probe: Shape, meters: number): Bounds | null {
    const {crs} = this.search.table.layer;
    const bounds = this.getProbeBounds(probe);
    if (!bounds || this.search.predicate !== 'dwithin') {
      return bounds;
    }
    const expanded = expandBoundsByMeters(bounds, crs, Math.max(meters, 0) * (1 + BOUNDS_MARGIN));
    const crossesAntimeridian =
      crs.kind === 'geographic' && (expanded[0] < -180 || expanded[2] > 180);
    return crossesAntimeridian ? [-Infinity, expanded[1], Infinity, expanded[3]] : expanded;
  }

  private getProbeBounds(probe: Shape): Bounds | null {
    const {crs} = this.search.table.layer;
    const bounds = getGeometryBounds(probe.geometry);
    if (!bounds || probe.crs.id === crs.id || probe.crs === UNKNOWN_CRS) {
      return bounds;
    }
    const isShort = getSpan(bounds) * probe.crs.metersPerUnit <= MAX_SHORT_EDGE_METERS;
    const transformed = isShort && probe.tryTransform(crs);
    if (transformed) {
      return addMargin(getGeometryBounds(transformed.geometry));
    }
    // Bounds that are partly outside the layer's domain cannot be sampled reliably.
    return probe.tryTransform(crs)
      ? addMargin(createTransformer(probe.crs, crs).transformBounds(bounds))
      : [-Infinity, -Infinity, Infinity, Infinity];
  }
}

function getSpan([minX, minY, maxX, maxY]: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}

function addMargin(bounds: Bounds | null): Bounds | null {
  const margin = bounds ? getSpan(bounds) * BOUNDS_MARGIN : 0;
  return bounds && [bounds[0] - margin, bounds[1] - margin, bounds[2] + margin, bounds[3] + margin];
}
