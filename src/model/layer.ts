import {AppError, deserializeError, type SerializedError} from './errors/AppError';
import type {Field} from './feature';
import type {Bounds, GeometryKind} from './geometry';
import type {OnlineLayer} from './onlineLayer';
import type {Crs} from './projections/crs';
import type {RasterLayer} from './rasterLayer';
import type {DerivedSource, FileSource, StoredFile} from './source';
import type {FeatureStyle, LabelRule, Style} from './style';
import type {ThematicLayer} from './thematicLayer';

export type LayerState = 'loading' | 'ready' | 'error' | 'offline';

export interface LayerBase {
  id: string;
  /** Unique in the workspace without regard to letter case: it is also the SQL table name. */
  name: string;
  crs: Crs;
  /** In the layer CRS; null when the layer is empty or its extent is unknown. */
  bounds: Bounds | null;
  visible: boolean;
  opacity: number;
  /** Scale denominators between which the layer is drawn; null is unbounded. */
  scaleRange: {min: number | null; max: number | null};
  state: LayerState;
  error: SerializedError | null;
}

/** A write-once SQLite file with the features of one layer at one revision. */
export interface Snapshot {
  file: StoredFile;
  revision: number;
}

export interface VectorLayer extends LayerBase {
  kind: 'vector';
  source: FileSource | DerivedSource;
  fields: Field[];
  /** Number of attribute columns in the feature table, including those of deleted fields. */
  columnCount: number;
  geometryKinds: GeometryKind[];
  featureCount: number;
  /** The highest feature id ever used. Ids start at 1 and are not reused. */
  lastFeatureId: number;
  /** Revision of the last change to the features; 0 until the layer is edited. */
  revision: number;
  /** Null while a file is being imported, and for a layer that was created empty. */
  snapshot: Snapshot | null;
  defaultStyle: Style;
  /** Styles of single features, by `Feature.styleId`. */
  styles: Record<string, FeatureStyle>;
  labelRule: LabelRule | null;
  /** SQL expression that features must satisfy to appear on the map and in the table. */
  filter: string | null;
}

export type Layer = VectorLayer | RasterLayer | ThematicLayer | OnlineLayer;

export function isVectorLayer(layer: Layer): layer is VectorLayer {
  return layer.kind === 'vector';
}

export function getLayer(layers: Layer[], layerId: string): Layer {
  const layer = layers.find(({id}) => id === layerId);
  if (!layer) {
    throw new AppError('layerNotFound', `no layer: layerId=${layerId}`);
  }
  return layer;
}

export function getVectorLayer(layers: Layer[], layerId: string): VectorLayer {
  return getLayer(layers.filter(isVectorLayer), layerId) as VectorLayer;
}

/** Throws unless the features of the layer are stored: an import has finished without damage. */
export function assertLayerReady(layer: Layer): void {
  if (layer.error) {
    throw deserializeError(layer.error);
  }
  if (layer.state === 'loading') {
    throw new AppError('layerNotEditable', `layer is still loading: name=${layer.name}`, {
      layerName: layer.name,
    });
  }
}
