import {getExtentMeters, MAX_ZONE_EXTENT_METERS} from '../../model/analysis/workCrs';
import type {AttributeValue} from '../../model/feature';
import {doBoundsIntersect, type Bounds, type Geometry} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import type {Crs} from '../../model/projections/crs';
import {createTransformer, mapPositions} from '../../model/projections/transform';
import {expandBoundsByMeters, PreparedGeometry, UnionBuilder} from '../geometry';
import {isBeyondAntimeridian, LONGITUDE_SHIFTS} from '../geometry/antimeridian';
import {padBounds} from '../geometry/bounds';
import {computeLocalUnion} from '../geometry/computeLocalUnion';
import {GeometryStore} from '../store/GeometryStore';
import type {AnalysisInput, AnalysisRun, ProgressRange} from './AnalysisRun';

/** Prepared geometries take some 150 bytes a vertex; the cache is emptied at this many. */
const MAX_CACHED_VERTEX_COUNT = 600_000;
/** A larger feature meets many others and is slow to prepare, so it is never evicted. */
const MAX_EVICTED_VERTEX_COUNT = 20_000;
/** Transformed bounds are sampled, so they get a margin of this fraction of their size. */
const BOUNDS_MARGIN = 0.05;

interface IndexOptions {
  crs: Crs;
  range: ProgressRange;
  /** Features farther than `marginMeters` from the bounds of this layer are not loaded. */
  near: AnalysisInput;
  marginMeters: number;
}

/** The valid features of the second layer of an analysis, in the CRS of the work. */
export class FeatureIndex {
  private readonly store = new GeometryStore();
  private readonly values: AttributeValue[][] = [];
  private readonly shifts: number[];
  private readonly cache = new Map<number | string, PreparedGeometry>();
  private cachedVertexCount = 0;
  private readonly largeFeatures = new Map<number, PreparedGeometry>();

  constructor(run: AnalysisRun, input: AnalysisInput, options: IndexOptions) {
    this.shifts = options.crs.kind === 'geographic' ? LONGITUDE_SHIFTS : [0];
    const window = findSearchWindow(input, options);
    for (const feature of run.readFeatures(input, options.range)) {
      const bounds = window && getGeometryBounds(feature.geometry);
      const isFar = window && bounds && !doBoundsIntersect(window, bounds);
      const geometry = isFar ? null : run.prepareGeometry(input, feature, options.crs);
      if (geometry) {
        this.store.setFeature(this.values.push(feature.values), {geometry});
      }
    }
  }

  /** Returns, in layer order, a key for each feature whose bounds meet `bounds`. */
  search([minX, minY, maxX, maxY]: Bounds): number[] {
    const keys: number[] = [];
    this.shifts.forEach((shift, shiftIndex) => {
      for (const index of this.store.search([minX - shift, minY, maxX - shift, maxY])) {
        keys.push(index * this.shifts.length + shiftIndex);
      }
    });
    return keys.length > 1 ? keys.sort((first, second) => first - second) : keys;
  }

  getValues(key: number): AttributeValue[] {
    return this.values[this.getStoreIndex(key)];
  }

  getVertexCount(key: number): number {
    return this.store.countVertices(this.getStoreIndex(key));
  }

  getGeometry(key: number): Geometry {
    const geometry = this.store.getGeometry(this.getStoreIndex(key)) as Geometry;
    const shift = this.shifts[key % this.shifts.length];
    return shift === 0 ? geometry : mapPositions(geometry, ([x, y]) => [x + shift, y]);
  }

  getPrepared(key: number): PreparedGeometry {
    if (!this.isLarge(key)) {
      return this.cache.get(key) ?? this.addToCache(key, this.getGeometry(key));
    }
    const prepared = this.largeFeatures.get(key) ?? new PreparedGeometry(this.getGeometry(key));
    this.largeFeatures.set(key, prepared);
    return prepared;
  }

  /**
   * Returns what equals the union of the features within `bounds`, or null for nothing. Neighbors
   * of one input often recur for the next.
   */
  getPreparedUnion(keys: number[], bounds: Bounds): PreparedGeometry | null {
    if (keys.length === 1) {
      return this.getPrepared(keys[0]);
    }
    if (keys.some(key => this.isLarge(key)) && keys.every(key => this.getPrepared(key).locator)) {
      const localUnion = computeLocalUnion(
        keys.map(key => this.getPrepared(key)),
        bounds,
      );
      return localUnion && new PreparedGeometry(localUnion);
    }
    const cacheKey = keys.join();
    const cached = this.cache.get(cacheKey);
    if (cached) {
      return cached;
    }
    const builder = new UnionBuilder();
    keys.forEach(key => builder.add(this.getGeometry(key)));
    return this.addToCache(cacheKey, builder.build() ?? this.getGeometry(keys[0]));
  }

  private isLarge(key: number): boolean {
    return this.getVertexCount(key) > MAX_EVICTED_VERTEX_COUNT;
  }

  private getStoreIndex(key: number): number {
    return Math.floor(key / this.shifts.length);
  }

  private addToCache(key: number | string, geometry: Geometry): PreparedGeometry {
    if (this.cachedVertexCount > MAX_CACHED_VERTEX_COUNT) {
      this.cache.clear();
      this.cachedVertexCount = 0;
    }
    const prepared = new PreparedGeometry(geometry);
    this.cache.set(key, prepared);
    this.cachedVertexCount += prepared.vertexCount;
    return prepared;
  }
}

/**
 * Returns the part of `input`, in its own CRS, that can affect the result, or null for all of it.
 */
function findSearchWindow(input: AnalysisInput, {near, marginMeters}: IndexOptions): Bounds | null {
  if (!near.bounds) {
    return null;
  }
  const expanded = expandBoundsByMeters(near.bounds, near.crs, marginMeters);
  const transformer = createTransformer(near.crs, input.crs);
  const extent = getExtentMeters({crs: near.crs, bounds: expanded});
  // Sampling wider bounds can miss the whole domain of a zone.
  const isReliable = transformer.isIdentity
    ? Number.isFinite(extent)
    : extent <= MAX_ZONE_EXTENT_METERS;
  const bounds = isReliable ? transformer.transformBounds(expanded) : null;
  if (!bounds) {
    return null;
  }
  const size = Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1], 1 / input.crs.metersPerUnit);
  const window = padBounds(bounds, size * BOUNDS_MARGIN);
  const mayWrap = !input.bounds || [window, input.bounds].some(isBeyondAntimeridian);
  return input.crs.kind === 'geographic' && mayWrap
    ? [-Infinity, window[1], Infinity, window[3]]
    : window;
}
