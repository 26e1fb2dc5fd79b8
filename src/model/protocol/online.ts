import type {DisplayList} from '../displayList';
import type {SerializedError} from '../errors/AppError';
import type {AttributeValue} from '../feature';
import type {Bounds, GeometryKind} from '../geometry';
import type {VectorLayer} from '../layer';
import type {Capabilities, ServiceType} from '../online/capabilities';
import type {TileAddress, TileGrid} from '../online/tileGrid';
import type {OnlineLabels} from '../onlineLayer';
import type {Crs} from '../projections/crs';
import type {Style} from '../style';
import type {Point, Viewport} from '../viewport';
import type {LayerContent} from './import';
import type {RenderTarget} from './map';
import {defineMethod} from './method';
import type {ResultColumn} from './sql';

/** The body of a reply, in a file that never changes. */
export interface ReplyFile {
  path: string;
  /** Names the server in errors. */
  host: string;
}

/** How replies become features in `crs`. */
export type FeatureDecoding = {crs: Crs} & (
  | {
      type: 'wfs';
      swapAxes: boolean;
      /** True when the CRS was requested as a URN. */
      expectsRegistryOrder: boolean;
      /** Where the server says that the layer is. */
      bounds: Bounds | null;
    }
  | {type: 'rows'; geometryColumn: string | null}
);

export interface FeaturePages {
  pages: ReplyFile[];
  decoding: FeatureDecoding;
}

export interface PageSummary {
  featureCount: number;
  /** How many features the server says that it has for the request. */
  matchedCount: number | null;
  /** Features that an earlier page has too. A next page has some when the server does not page. */
  repeatCount: number;
}

export interface FeatureInfo {
  records: Record<string, string>[];
  /** A reply that is free text. */
  text: string;
}

export interface RowsDescription {
  columns: ResultColumn[];
  rowCount: number;
  /** The first column that holds geometry. */
  geometryColumn: string | null;
  /** As the geometry values declare it. */
  srid: number | null;
}

interface GridView {
  viewport: Viewport;
  crs: Crs;
  grid: TileGrid;
}

// What a map draws is on the raster lane, so that it never delays a local vector layer.

/** Returns the failure that a reply describes, or null. */
export const explainReply = defineMethod<{base64: string; host: string}, SerializedError | null>(
  'explainReply',
  'raster',
);

/** Returns the tiles that a viewport shows, the central ones first. */
export const listViewTiles = defineMethod<GridView, TileAddress[]>('listViewTiles', 'raster');

export const renderTiles = defineMethod<
  GridView & Pick<RenderTarget, 'medium'> & {tiles: (TileAddress & {path: string})[]},
  {displayList: DisplayList; unreadablePaths: string[]}
>('renderTiles', 'raster');

/** Returns a box in `crs` that holds the viewport; null when only the whole world does. */
export const getViewBox = defineMethod<
  {viewport: Viewport; crs: Crs; marginDp: number},
  Bounds | null
>('getViewBox', 'raster');

/** Decodes the last of the pages. */
export const summarizePage = defineMethod<FeaturePages, PageSummary>('summarizePage', 'raster');

export const getPagesBounds = defineMethod<FeaturePages, Bounds | null>('getPagesBounds', 'raster');

export const listPagesGeometryKinds = defineMethod<FeaturePages, GeometryKind[]>(
  'listPagesGeometryKinds',
  'raster',
);

export const renderPages = defineMethod<
  FeaturePages & RenderTarget & {layerId: string; style: Style; labels?: OnlineLabels},
  DisplayList
>('renderPages', 'raster');

/**
 * Returns the vector layer that the table and `validateExpression` read when they are given these
 * pages of the online layer.
 */
export const describePagesLayer = defineMethod<
  {layerId: string; featurePages: FeaturePages},
  VectorLayer
>('describePagesLayer', 'table');

/** Returns the bounds, in the layer CRS, of a feature of the layer of `describePagesLayer`. */
export const getPagesFeatureBounds = defineMethod<
  FeaturePages & {featureId: number},
  Bounds | null
>('getPagesFeatureBounds', 'raster');

/** Describes the features within `toleranceMeters` of `point`, which is in the layer CRS. */
export const identifyInPages = defineMethod<
  FeaturePages & {point: Point; toleranceMeters: number},
  FeatureInfo
>('identifyInPages', 'raster');

export const readFeatureInfo = defineMethod<ReplyFile, FeatureInfo>('readFeatureInfo', 'raster');

export const readCapabilities = defineMethod<ReplyFile & {type: ServiceType}, Capabilities>(
  'readCapabilities',
  'table',
);

export const describeRows = defineMethod<ReplyFile, RowsDescription>('describeRows', 'table');

/** Returns rows of a SQL reply. A value of `geometryColumn` is given as its type. */
export const readRows = defineMethod<
  ReplyFile & {offset?: number; limit?: number; geometryColumn?: string | null},
  AttributeValue[][]
>('readRows', 'table');

export const savePages = defineMethod<FeaturePages & {directory: string}, LayerContent>(
  'savePages',
  'job',
);
