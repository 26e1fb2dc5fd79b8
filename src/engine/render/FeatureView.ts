import type {Bounds} from '../../model/geometry';
import {PartKind} from '../../model/geometryParts';
import type {Crs} from '../../model/projections/crs';
import {screenToMap, type Point, type Viewport} from '../../model/viewport';
import type {GeometryStore} from '../store/GeometryStore';
import {getFeatureAnchor} from './featureAnchor';
import type {ShapeSink} from './Painter';
import {ScreenProjector} from './projection/ScreenProjector';
import {getSearchBoxes} from './projection/searchBoxes';
import {ScreenShape} from './shapes/ScreenShape';
import {thinShape} from './shapes/thinShape';

/** How far a vertex may be from its true position. The margin covers the map's distortion. */
const MAX_VERTEX_ERROR_DP = 0.02;

/** The features of a layer that may be drawn. */
export interface FeatureSet {
  store: GeometryStore;
  crs: Crs;
  /** Nonzero at the index of each included feature; null includes all. */
  mask: Uint8Array | null;
}

/** The part of a `FeatureSet` that one viewport shows. Features are named by store index. */
export class FeatureView {
  readonly store: GeometryStore;
  /** In drawing order. */
  readonly indexes: Uint32Array;
  readonly projector: ScreenProjector;
  private readonly shape = new ScreenShape();
  /** In layer units. */
  private readonly maxVertexError: number;

  /** Features within `marginDp` of the viewport are included. */
  constructor(
    private readonly features: FeatureSet,
    readonly viewport: Viewport,
    private readonly marginDp: number,
  ) {
    const {store, crs, mask} = features;
    this.store = store;
    const metersPerDp = viewport.scale * viewport.projection.crs.metersPerUnit;
    this.maxVertexError = (MAX_VERTEX_ERROR_DP * metersPerDp) / crs.metersPerUnit;
    this.projector = new ScreenProjector(crs, viewport, marginDp);
    this.indexes = findFeatures(store, this.projector.searchBoxes, mask);
  }

  /** Returns the features that may reach the rows from `topDp` to `bottomDp`, in drawing order. */
  findFeaturesInRows(topDp: number, bottomDp: number): Uint32Array {
    const {viewport, marginDp} = this;
    const {store, crs, mask} = this.features;
    const [minX, maxY] = screenToMap(viewport, [-marginDp, topDp - marginDp]);
    const [maxX, minY] = screenToMap(viewport, [viewport.width + marginDp, bottomDp + marginDp]);
    const boxes = getSearchBoxes([minX, minY, maxX, maxY], viewport.projection.crs, crs);
    return findFeatures(store, boxes, mask);
  }

  /** Passes each polygon, line and point of a feature to `sink`, in screen coordinates. */
  emitFeature<Context>(
    index: number,
    sink: ShapeSink<Context>,
    context: Context,
    tolerance: number,
  ): void {
    const {projector, shape} = this;
    this.store.loadVertices(index, this.maxVertexError);
    const {coordinates, vertexStarts, partKinds, featureBounds} = this.store;
    const endPart = this.store.partEnds[index];
    projector.beginFeature(featureBounds[index * 4], featureBounds[index * 4 + 2]);
    for (let part = this.store.partStarts[index]; part < endPart; ) {
      const kind = partKinds[part];
      if (kind === PartKind.point) {
        const offset = vertexStarts[part++] * 2;
        projector.projectPoint(coordinates[offset], coordinates[offset + 1]);
        sink.addPoint(projector.point[0], projector.point[1], context);
        continue;
      }
      const isRing = kind !== PartKind.line;
      shape.clear();
      do {
        const start = vertexStarts[part] * 2;
        projector.appendPath(shape, coordinates, start, vertexStarts[++part] * 2, isRing);
      } while (part < endPart && partKinds[part] === PartKind.hole);
      thinShape(shape, tolerance);
      shape.updateBounds();
      if (isRing) {
        sink.addPolygon(shape, context);
      } else {
        sink.addLine(shape, context);
      }
    }
  }

  /** Returns where the label or chart of a feature belongs, in the layer CRS. */
  getAnchor(index: number): Point {
    this.store.loadVertices(index, this.maxVertexError);
    return getFeatureAnchor(this.store, index);
  }

  /** Returns the screen position of a point in the layer CRS; NaN outside the map's domain. */
  projectPoint(x: number, y: number): Point {
    this.projector.beginFeature(x, x);
    this.projector.projectPoint(x, y);
    return [this.projector.point[0], this.projector.point[1]];
  }
}

/**
 * Scans the bounds of all features. That takes a few milliseconds per million, keeps the drawing
 * order, and spares the first frame of a layer the building of its spatial index.
 */
function findFeatures(store: GeometryStore, boxes: Bounds[], mask: Uint8Array | null): Uint32Array {
  const {count, featureBounds} = store;
  const isFound = new Uint8Array(count);
  let foundCount = 0;
  for (const [minX, minY, maxX, maxY] of boxes) {
    for (let index = 0, offset = 0; index < count; index++, offset += 4) {
      if (
        featureBounds[offset + 1] <= maxY &&
        featureBounds[offset + 3] >= minY &&
        featureBounds[offset] <= maxX &&
        featureBounds[offset + 2] >= minX &&
        featureBounds[offset] < Infinity &&
        !isFound[index] &&
        (!mask || mask[index])
      ) {
        isFound[index] = 1;
        foundCount++;
      }
    }
  }
  const indexes = new Uint32Array(foundCount);
  for (let index = 0, position = 0; position < foundCount; index++) {
    if (isFound[index]) {
      indexes[position++] = index;
    }
  }
  return indexes;
}

/** Returns the `FeatureSet.mask` that includes the existing features among `featureIds`. */
export function createFeatureMask(store: GeometryStore, featureIds: ArrayLike<number>): Uint8Array {
  const mask = new Uint8Array(store.count);
  for (let position = 0; position < featureIds.length; position++) {
    const index = store.indexOf(featureIds[position]);
    if (index >= 0) {
      mask[index] = 1;
    }
  }
  return mask;
}
