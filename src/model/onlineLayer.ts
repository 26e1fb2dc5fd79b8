import type {GeometryKind} from './geometry';
import type {Layer, LayerBase} from './layer';
import type {LabelRule, Style} from './style';

export interface TileSource {
  type: 'tiles';
  /** Holds `{z}`, `{x}` and either `{y}` or `{-y}`. */
  template: string;
  /** True when `{y}` counts rows from the bottom. */
  isTms: boolean;
  minZoom: number;
  maxZoom: number;
  attribution: string;
}

export type WmsVersion = '1.1.1' | '1.3.0';

export interface WmsSource {
  type: 'wms';
  url: string;
  version: WmsVersion;
  layerName: string;
  /** Empty for the server's default. */
  styleName: string;
  format: string;
  /** The layer CRS as the server spells it. */
  crsCode: string;
  /** Null when the layer is not queryable. */
  infoFormat: string | null;
  attribution: string;
}

export type WfsVersion = '1.0.0' | '1.1.0' | '2.0.0';

export interface WfsSource {
  type: 'wfs';
  url: string;
  version: WfsVersion;
  typeName: string;
  /** The layer CRS as the server spells it. */
  crsCode: string;
  /** Null for the GML of the version. */
  outputFormat: string | null;
  /** The feature cap that the server advertises. */
  featureCap: number | null;
  /** Reverses the axis order of requests and replies. */
  swapAxes: boolean;
}

export interface DatabaseSource {
  type: 'db';
  connectionId: string;
  schema: string | null;
  tableName: string;
  columnNames: string[];
  /** The primary key, which keeps the order of rows stable between pages. */
  keyColumns: string[];
  geometryColumn: string | null;
  /** Set for a PostGIS column, which is filtered by view box on the server. */
  postgisSrid: number | null;
}

export interface TileLayer extends LayerBase {
  kind: 'tiles';
  source: TileSource;
}

export interface WmsLayer extends LayerBase {
  kind: 'wms';
  source: WmsSource;
}

export interface OnlineLabels {
  rule: LabelRule;
  /** The fields that `rule` was validated against. A reply omits a field without values. */
  fieldNames: string[];
}

interface FeatureLayerBase extends LayerBase {
  defaultStyle: Style;
  labels?: OnlineLabels;
  /** Of the first features that were loaded, for the legend. */
  geometryKinds?: GeometryKind[];
}

export interface WfsLayer extends FeatureLayerBase {
  kind: 'wfs';
  source: WfsSource;
}

export interface DatabaseLayer extends FeatureLayerBase {
  kind: 'query';
  source: DatabaseSource;
}

export type OnlineImageLayer = TileLayer | WmsLayer;
export type OnlineFeatureLayer = WfsLayer | DatabaseLayer;

/** Its stored `state` is always `ready`: `onlineStatusStore` knows whether the server answers. */
export type OnlineLayer = OnlineImageLayer | OnlineFeatureLayer;

export function isOnlineImageLayer(layer: Layer): layer is OnlineImageLayer {
  return layer.kind === 'tiles' || layer.kind === 'wms';
}

export function isOnlineFeatureLayer(layer: Layer): layer is OnlineFeatureLayer {
  return layer.kind === 'wfs' || layer.kind === 'query';
}

export function isOnlineLayer(layer: Layer): layer is OnlineLayer {
  return isOnlineImageLayer(layer) || isOnlineFeatureLayer(layer);
}

/** True for a visible layer that can describe what is under a tap. */
export function isQueryableOnlineLayer(layer: Layer): layer is WmsLayer | OnlineFeatureLayer {
  const hasInfo = layer.kind === 'wms' && layer.source.infoFormat !== null;
  return layer.visible && (hasInfo || isOnlineFeatureLayer(layer));
}

export function hasQueryableOnlineLayer(layers: Layer[]): boolean {
  return layers.some(isQueryableOnlineLayer);
}

/** Returns the distinct credits of the visible layers. */
export function listAttributions(layers: Layer[]): string[] {
  const visibleLayers = layers.filter(isOnlineImageLayer).filter(layer => layer.visible);
  return [...new Set(visibleLayers.map(layer => layer.source.attribution))].filter(Boolean);
}
