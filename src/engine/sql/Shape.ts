import {AppError} from '../../model/errors/AppError';
import {doBoundsIntersect, type Bounds, type Geometry} from '../../model/geometry';
import {forEachPart, getGeometryBounds} from '../../model/geometryParts';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import type {Crs} from '../../model/projections/crs';
import {createTransformer} from '../../model/projections/transform';
import {
  isWithinDistance,
  makeValid,
  PreparedGeometry,
  testPredicate,
  type SpatialPredicate,
} from '../geometry';
import {doBoundsMeetAcrossAntimeridian, wrapLongitudes} from '../geometry/antimeridian';
import {countVertices} from '../geometry/parts';
import {MIN_LARGE_VERTEX_COUNT} from '../geometry/PreparedGeometry';
import {decodeGeometryValue, getGeometryCrs, UNKNOWN_CRS} from './geometryValue';

/** Smaller values are decoded faster than they are looked up. */
const MIN_CACHED_VALUE_BYTES = 256;
/** From this size on, a value is cached at once: a second shape would be indexed and checked anew. */
const MIN_EAGERLY_CACHED_BYTES = BYTES_PER_MEGABYTE;
const MAX_CACHED_BYTES = 8 * BYTES_PER_MEGABYTE;
const MAX_SEEN_HASH_COUNT = 100_000;
/** From this size on, even one pass through jsts or Turf takes longer than building the index. */
export const MIN_EAGERLY_INDEXED_VERTEX_COUNT = 20_000;
const HASH_SAMPLE_COUNT = 64;
const WORD_BYTES = 4;

/** A geometry with its CRS. It keeps its index and its reprojection for the next row of a join. */
export class Shape {
  testCount = 0;
  overlayCount = 0;
  private cachedBounds: Bounds | null | undefined;
  private cachedVertexCount: number | undefined;
  private validShape: Shape | null | undefined;
  private wrappedShape: Shape | undefined;
  private preparedGeometry: PreparedGeometry | undefined;
  private reprojection: {crs: Crs; shape: Shape | null} | undefined;

  constructor(readonly geometry: Geometry, readonly crs: Crs) {}

  get prepared(): PreparedGeometry {
    return (this.preparedGeometry ??= new PreparedGeometry(this.geometry));
  }

  get bounds(): Bounds | null {
    return (this.cachedBounds ??= getGeometryBounds(this.geometry));
  }

  get vertexCount(): number {
    return (this.cachedVertexCount ??= countVertices(this.geometry));
  }

  /** The repaired shape; null when nothing is left of it. */
  get valid(): Shape | null {
    if (this.validShape === undefined) {
      // A prepared geometry may have checked its validity already.
      const geometry = this.preparedGeometry?.isValid() ? this.geometry : makeValid(this.geometry);
      this.validShape = geometry && this.derive(geometry);
    }
    return this.validShape;
  }

  /** The same shape within ±180°. */
  get wrapped(): Shape {
    return (this.wrappedShape ??= this.derive(wrapLongitudes(this.geometry)));
  }

  /** Returns null when a position is outside the domain of `crs`. */
  tryTransform(crs: Crs): Shape | null {
    if (crs.id === this.crs.id) {
      return this;
    }
    if (this.reprojection?.crs.id !== crs.id) {
      const geometry =
        this.crs === UNKNOWN_CRS
          ? this.geometry
          : createTransformer(this.crs, crs).transformGeometry(this.geometry);
      this.reprojection = {crs, shape: hasNaN(geometry) ? null : new Shape(geometry, crs)};
    }
    return this.reprojection.shape;
  }

  transform(crs: Crs): Shape {
    const shape = this.tryTransform(crs);
    if (!shape) {
      throw new AppError('sqlOutsideProjection', `Geometry is outside the domain of ${crs.id}`, {
        name: crs.name,
      });
    }
    return shape;
  }

  private derive(geometry: Geometry): Shape {
    return geometry === this.geometry ? this : new Shape(geometry, this.crs);
  }
}

function hasNaN(geometry: Geometry): boolean {
  let result = false;
  forEachPart(geometry, positions => {
    result ||= positions.some(position => Number.isNaN(position[0]));
  });
  return result;
}

const cachedShapes = new Map<number, {value: Uint8Array; shape: Shape}>();
/** Most values come once, and keeping their shapes would only add garbage collection work. */
const seenHashes = new Set<number>();
let cachedByteCount = 0;

/** Decodes a geometry value, or returns the shape of an equal value that was read recently. */
export function readShape(value: Uint8Array): Shape {
  const decodeShape = () => new Shape(decodeGeometryValue(value), getGeometryCrs(value));
  if (value.length < MIN_CACHED_VALUE_BYTES) {
    return decodeShape();
  }
  const hash = value
    .subarray(-HASH_SAMPLE_COUNT)
    .reduce((sum, byte) => (sum * 31 + byte) | 0, value.length);
  if (value.length < MIN_EAGERLY_CACHED_BYTES && !seenHashes.has(hash)) {
    if (seenHashes.size >= MAX_SEEN_HASH_COUNT) {
      clearShapeCache();
    }
    seenHashes.add(hash);
    return decodeShape();
  }
  let entry = cachedShapes.get(hash);
  if (!entry || !areBytesEqual(entry.value, value)) {
    if (cachedByteCount > MAX_CACHED_BYTES) {
      cachedShapes.clear();
      cachedByteCount = 0;
    }
    entry = {value: value.slice(), shape: decodeShape()};
    cachedShapes.set(hash, entry);
    cachedByteCount += value.length;
  }
  return entry.shape;
}

export function clearShapeCache(): void {
  cachedShapes.clear();
  seenHashes.clear();
  cachedByteCount = 0;
}

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) {
    return false;
  }
  // A join passes its large polygon again with each row, so four bytes are compared at a time.
  const firstView = new DataView(first.buffer, first.byteOffset, first.length);
  const secondView = new DataView(second.buffer, second.byteOffset, second.length);
  const lastOffset = first.length - WORD_BYTES;
  for (let offset = 0; offset < lastOffset; offset += WORD_BYTES) {
    if (firstView.getInt32(offset, true) !== secondView.getInt32(offset, true)) {
      return false;
    }
  }
  return firstView.getInt32(lastOffset) === secondView.getInt32(lastOffset);
}

/** Returns the CRS in which two shapes are combined: a geographic one can hold the other. */
export function getCommonCrs(first: Shape, second: Shape): Crs {
  const prefersSecond =
    first.crs === UNKNOWN_CRS ||
    (second.crs.kind === 'geographic' && first.crs.kind === 'projected');
  return prefersSecond ? second.crs : first.crs;
}

/** Brings two shapes into one CRS. A point moves to the other shape, since that bends no edge. */
export function alignShapes(first: Shape, second: Shape): [Shape, Shape] {
  const isMovable = (point: Shape, other: Shape) =>
    point.geometry.type === 'Point' && other.crs !== UNKNOWN_CRS && point.tryTransform(other.crs);
  const crs = isMovable(second, first)
    ? first.crs
    : isMovable(first, second)
    ? second.crs
    : getCommonCrs(first, second);
  return transformPair(first, second, crs);
}

/** Transforms both shapes to `crs`, and wraps them where they meet across the antimeridian. */
export function transformPair(first: Shape, second: Shape, crs: Crs): [Shape, Shape] {
  const [left, right] = [first.transform(crs), second.transform(crs)];
  const needsWrapping =
    crs.kind === 'geographic' &&
    left.bounds &&
    right.bounds &&
    doBoundsMeetAcrossAntimeridian(left.bounds, right.bounds);
  return needsWrapping ? [left.wrapped, right.wrapped] : [left, right];
}

const CONVERSE_PREDICATES: Partial<Record<SpatialPredicate, SpatialPredicate>> = {
  contains: 'within',
  within: 'contains',
};

/** Returns the predicate that holds for swapped arguments. */
export function getConversePredicate(predicate: SpatialPredicate): SpatialPredicate {
  return CONVERSE_PREDICATES[predicate] ?? predicate;
}

/** True when `shape` is worth indexing for this one use. A point needs neither jsts nor Turf. */
export function isIndexedAtFirstUse(shape: Shape, other: Shape): boolean {
  return (
    shape.vertexCount >= Math.max(MIN_EAGERLY_INDEXED_VERTEX_COUNT, other.vertexCount) &&
    other.geometry.type !== 'Point' &&
    shape.bounds !== null &&
    other.bounds !== null &&
    doBoundsIntersect(shape.bounds, other.bounds)
  );
}

/** Returns the one of two shapes with more vertices, if it is large and worth indexing. */
function findLargeShape(first: Shape, second: Shape): Shape | null {
  const [larger, smaller] =
    first.vertexCount >= second.vertexCount ? [first, second] : [second, first];
  const isRecurring = larger.vertexCount >= MIN_LARGE_VERTEX_COUNT && larger.testCount > 1;
  return isRecurring || isIndexedAtFirstUse(larger, smaller) ? larger : null;
}

/** Indexes a large shape, or else the one tested more often, once it comes a second time. */
export function testShapes(predicate: SpatialPredicate, ...shapes: [Shape, Shape]): boolean {
  const [first, second] = alignShapes(...shapes);
  const [firstWeight, secondWeight] = [first, second].map(shape =>
    shape.geometry.type === 'Point' ? 0 : shape.testCount++,
  );
  const largeShape = findLargeShape(first, second);
  if (!largeShape && firstWeight === 0 && secondWeight === 0) {
    return testPredicate(predicate, first.geometry, second.geometry);
  }
  const preparesFirst = largeShape
    ? largeShape === first
    : predicate === 'contains' || (predicate !== 'within' && firstWeight >= secondWeight);
  return preparesFirst
    ? first.prepared.test(predicate, second.geometry)
    : second.prepared.test(getConversePredicate(predicate), first.geometry);
}

export function areShapesWithinDistance(
  firstShape: Shape,
  secondShape: Shape,
  meters: number,
): boolean {
  const [first, second] = alignShapes(firstShape, secondShape);
  if (meters < 0) {
    return false;
  }
  first.testCount++;
  second.testCount++;
  const largeShape = findLargeShape(first, second);
  const {geometry} = largeShape === first ? second : first;
  return largeShape
    ? largeShape.prepared.isWithinDistance(geometry, first.crs, meters)
    : isWithinDistance(first.geometry, second.geometry, first.crs, meters);
}
