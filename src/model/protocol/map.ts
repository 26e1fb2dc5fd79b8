import type {DisplayList} from '../displayList';
import type {SerializedError} from '../errors/AppError';
import type {FeatureIds} from '../featureIds';
import type {Bounds, Geometry} from '../geometry';
import type {VectorLayer} from '../layer';
import type {Crs} from '../projections/crs';
import type {Style} from '../style';
import type {Theme} from '../thematicLayer';
import type {Viewport} from '../viewport';
import {defineMethod} from './method';

export interface RenderTarget {
  viewport: Viewport;
  /** Print keeps paths up to a far larger number of features before it falls back to an image. */
  medium: 'screen' | 'print';
}

export const APPEARANCE_KEYS = ['defaultStyle', 'styles', 'labelRule', 'filter'] as const;

/** A vector layer of the workspace, with the unsaved changes of a preview. */
export interface LayerReference {
  layerId: string;
  overrides: Partial<Pick<VectorLayer, (typeof APPEARANCE_KEYS)[number]>>;
}

/** The images of a dense frame arrive as parts, and belong beneath the items of the result. */
export const renderVectorLayer = defineMethod<RenderTarget & {layer: LayerReference}, DisplayList>(
  'renderVectorLayer',
  'view',
);

/** Has an idle worker compile its drawing loops, which speeds up its first dense frame. */
export const prepareRenderer = defineMethod<null, null>('prepareRenderer', 'view');

/** Sends parts as `renderVectorLayer` does. */
export const renderTheme = defineMethod<
  RenderTarget & {layer: LayerReference; theme: Theme},
  DisplayList
>('renderTheme', 'view');

/** Draws the selected features of the layers in `style`. */
export const renderSelection = defineMethod<
  RenderTarget & {layerIds: string[]; style: Style},
  DisplayList
>('renderSelection', 'view');

/** Draws geometries that belong to no layer, such as the preview of a buffer. */
export const renderGeometries = defineMethod<
  RenderTarget & {geometries: Geometry[]; crs: Crs; style: Style},
  DisplayList
>('renderGeometries', 'view');

export interface LabelFrame {
  displayList: DisplayList;
  /** Identifies each placed label. */
  labelKeys: string[];
  errorsByLayerId: Record<string, SerializedError>;
}

/**
 * Places the labels of all `layers` (topmost first) together, so that none collide. The labels of
 * `retainedKeys`, from the previous frame, are placed first and therefore stay while panning.
 */
export const renderLabels = defineMethod<
  {viewport: Viewport; layers: LayerReference[]; retainedKeys: string[]},
  LabelFrame
>('renderLabels', 'view');

/**
 * Returns the bounds of the features (null for all) in the layer CRS, or null without geometry.
 * Features on both sides of the antimeridian get longitudes above 180, not the whole world.
 */
export const getDisplayBounds = defineMethod<
  {layerId: string; featureIds: FeatureIds | null},
  Bounds | null
>('getDisplayBounds', 'view');
