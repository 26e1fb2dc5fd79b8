import type {Change} from '../changes/change';
import type {ShapeMeasures} from '../editing/measureShape';
import type {VertexPath} from '../editing/paths';
import type {VertexEdit} from '../editing/vertexEdits';
import type {Feature, Selection} from '../feature';
import type {FeatureIds} from '../featureIds';
import type {Geometry, GeometryKind, Position} from '../geometry';
import type {Crs} from '../projections/crs';
import type {Point} from '../viewport';
import {defineMethod} from './method';

/** A position in the map CRS, with the map units per dp that its tolerance is measured in. */
export interface MapProbe {
  position: Point;
  scale: number;
}

export interface FeatureReference {
  layerId: string;
  featureId: number;
}

export interface FeatureHit extends FeatureReference {
  /** The value that best names the feature, or null when it has none. */
  title: string | null;
}

/** Returns the visible features under a tap: topmost layer first, and nearest first within it. */
export const identifyFeatures = defineMethod<MapProbe & {layerId: string | null}, FeatureHit[]>(
  'identifyFeatures',
  'view',
);

/** Indexes the topmost visible layers and opens their tables, so that the first tap is fast too. */
export const prepareIdentify = defineMethod<{scale: number}, void>('prepareIdentify', 'view');

export const getFeatureTitles = defineMethod<{layerId: string; featureIds: number[]}, FeatureHit[]>(
  'getFeatureTitles',
  'view',
);

/** A feature without its geometry, which may be too large to cross the bridge on every tap. */
export interface FeatureDetails extends Omit<Feature, 'geometry'> {
  title: string | null;
  geometryKinds: GeometryKind[];
  vertexCount: number;
  /** In the layer CRS, for a feature that is one point. */
  position: Position | null;
  measures: ShapeMeasures;
}

/** Returns null when the feature does not exist. */
export const getFeatureDetails = defineMethod<FeatureReference, FeatureDetails | null>(
  'getFeatureDetails',
  'view',
);

/** Returns the visible features that meet a polygon of the map CRS, given without closing vertex. */
export const findFeaturesInPolygon = defineMethod<
  {vertices: Position[]; scale: number; layerId: string | null},
  Selection
>('findFeaturesInPolygon', 'view');

/** Returns the features of the layers that pass their filters and are not selected. */
export const findUnselectedFeatures = defineMethod<{layerIds: string[]}, Selection>(
  'findUnselectedFeatures',
  'view',
);

export const SNAP_RADIUS_DP = 14;

export interface SnapPoint {
  kind: 'vertex' | 'edge';
  /** In the requested CRS. A vertex of a layer in that CRS has its exact values. */
  position: Point;
  mapPosition: Point;
}

/** Returns the nearest vertex of the visible layers in reach, or else the nearest edge point. */
export const findSnapPoint = defineMethod<
  MapProbe & {crs: Crs; excluded: Selection},
  SnapPoint | null
>('findSnapPoint', 'view');

/** Returns the paths of the features, by layer, in the map CRS. Too many vertices become a box. */
export const getOutlines = defineMethod<{features: Selection}, VertexPath[][]>(
  'getOutlines',
  'view',
);

/** Returns the vertex of the features that is nearest to `position`; both are in the layer CRS. */
export const findNearestVertex = defineMethod<
  {layerId: string; featureIds: FeatureIds; position: Position},
  Position | null
>('findNearestVertex', 'view');

export interface ShapeProblem {
  reason: 'selfIntersection' | 'tooFewPoints' | 'misplacedRing' | 'invalidCoordinate';
  location: Position | null;
}

export const findShapeProblem = defineMethod<{geometry: Geometry}, ShapeProblem | null>(
  'findShapeProblem',
  'view',
);

/** Geometries and offsets are in the layer CRS. */
export type Reshape =
  | {type: 'hole' | 'split'; featureIds: FeatureIds; cutter: Geometry}
  | {type: 'move' | 'duplicate'; featureIds: FeatureIds; from: Position; to: Position}
  | {type: 'merge'; featureIds: FeatureIds; keptFeatureId: number}
  | {
      type: 'vertices';
      featureId: number;
      original: Geometry;
      edits: VertexEdit[];
      movesSharedVertices: boolean;
    };

export interface ReshapeResult {
  /** Empty when they were large, and so were sent as parts: call through `callForChanges`. */
  changes: Change[];
  /** `VectorLayer.revision` that the changes were computed from. */
  revision: number;
}

/** It runs beside the map, since a selection may be a whole layer. */
export const buildReshapeChanges = defineMethod<{layerId: string; reshape: Reshape}, ReshapeResult>(
  'buildReshapeChanges',
  'table',
);

export interface VertexRow {
  /** Each point, line and ring is a part. Both numbers start at 1. */
  partNumber: number;
  vertexNumber: number;
  /** In the layer CRS. */
  position: Position;
  /** To the next vertex, in degrees and meters; null at the end of a line. */
  side: {azimuth: number; length: number} | null;
}

export const listVertices = defineMethod<FeatureReference & {limit: number}, VertexRow[]>(
  'listVertices',
  'view',
);
