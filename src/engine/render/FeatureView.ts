import {PartKind} from '../../model/geometryParts';
import type {Crs} from '../../model/projections/crs';
import {screenToMap, type Point, type Viewport} from '../../model/viewport';
import type {GeometryStore} from '../store/GeometryStore';
import {getFeatureAnchor} from './featureAnchor';
import {filterFeaturesByBounds} from './filterFeaturesByBounds';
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
    this.indexes = filterFeaturesByBounds(
      store,
      listIndexes(store.count, mask),
      this.projector.searchBoxes,
    );
  }

  /** Returns the features that may reach the rows from `topDp` to `bottomDp`, in drawing order. */
  findFeaturesInRows(topDp: number, bottomDp: number): Uint32Array {
    const {viewport, marginDp} = this;
    const {crs} = this.features;
    const [minX, maxY] = screenToMap(viewport, [-marginDp, topDp - marginDp]);
    const [maxX, minY] = screenToMap(viewport, [viewport.width + marginDp, bottomDp + marginDp]);
    const boxes = getSearchBoxes([minX, minY, maxX, maxY], viewport.projection.crs, crs);
    return filterFeaturesByBounds(this.store, this.indexes, boxes);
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

function listIndexes(count: number, mask: Uint8Array | null): Uint32Array {
  const indexes = new Uint32Array(count);
  let length = 0;
  for (let index = 0; index < count; index++) {
    if (!mask || mask[index]) {
      indexes[length++] = index;
    }
  }
  return indexes.subarray(0, length);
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
