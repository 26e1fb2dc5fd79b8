import {EMPTY_DISPLAY_LIST} from '../../model/displayList';
import type {SerializedError} from '../../model/errors/AppError';
import type {Selection} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import {isVectorLayer, type Layer} from '../../model/layer';
import {isOnlineFeatureLayer} from '../../model/onlineLayer';
import type {Crs} from '../../model/projections/crs';
import {renderGeometries, renderLabels, renderSelection} from '../../model/protocol/map';
import type {Style} from '../../model/style';
import {isLabeledAt} from '../../model/styleRules';
import {getScaleDenominator, isInScaleRange, type Viewport} from '../../model/viewport';
import {SELECTION_STYLE} from '../../theme/mapStyles';
import type {WorkspaceContext} from '../context';
import {attachSigns} from './attachSigns';
import type {FrameSource} from './frameSource';
import type {LayerRenderer} from './renderers/LayerRenderer';
import {onlineRenderer} from './renderers/online';
import {rasterRenderer} from './renderers/raster';
import {thematicRenderer} from './renderers/thematic';
import {createLayerReference, listFeatureDependencies, vectorRenderer} from './renderers/vector';
import {signStore} from './signStore';

/** Geometries that belong to no layer, drawn over the layers. */
export interface GeometryOverlay {
  geometries: Geometry[];
  crs: Crs;
  style: Style;
}

export interface MapContent {
  /** Topmost first. */
  layers: Layer[];
  /** The workspace's selection, where the map shows it. */
  selection?: Selection;
  /** Bottom first. */
  overlays?: GeometryOverlay[];
}

/** What one map keeps from each frame of its labels. */
export interface LabelMemory {
  placedKeys: string[];
  errorsByLayerId: Record<string, SerializedError>;
}

export function createLabelMemory(): LabelMemory {
  return {placedKeys: [], errorsByLayerId: {}};
}

/** Returns what a map of `content` draws, bottom first. The id of a layer's source is its own. */
export function createFrameSources(
  context: WorkspaceContext,
  {layers, selection = {}, overlays = []}: MapContent,
  labelMemory: LabelMemory,
): FrameSource[] {
  const shownLayers = layers.filter(layer => layer.visible && layer.state !== 'error');
  return [
    ...shownLayers.map(layer => createLayerSource(context, layer, layers)).reverse(),
    ...overlays.map((overlay, index) => createOverlaySource(context, overlay, index)),
    ...listSelectionSources(context, layers, selection),
    ...listLabelSources(context, shownLayers, labelMemory),
  ];
}

function getRenderer(layer: Layer): LayerRenderer<Layer> {
  switch (layer.kind) {
    case 'vector':
      return vectorRenderer;
    case 'thematic':
      return thematicRenderer;
    case 'raster':
    case 'grid':
      return rasterRenderer;
    default:
      return onlineRenderer;
  }
}

function isShownAt(layer: Layer, {scale, projection}: Viewport): boolean {
  return isInScaleRange(layer.scaleRange, getScaleDenominator(scale, projection));
}

function createLayerSource(context: WorkspaceContext, layer: Layer, layers: Layer[]): FrameSource {
  const renderer = getRenderer(layer);
  const isVector = renderer.queue === 'view';
  const userSigns =
    isVector || isOnlineFeatureLayer(layer)
      ? context.getState(signStore).catalogs.filter(catalog => !catalog.bundled)
      : [];
  return {
    id: layer.id,
    dependencies: [
      layer.scaleRange,
      ...renderer.listDependencies(layer, layers, context),
      ...userSigns,
    ],
    opacity: layer.opacity,
    queue: renderer.queue,
    group: isVector ? 'vectors' : 'images',
    hasSurroundings: true,
    render: async request =>
      isShownAt(layer, request.viewport)
        ? attachSigns(context, await renderer.render(layer, {...request, context, layers}))
        : EMPTY_DISPLAY_LIST,
  };
}

function createOverlaySource(
  context: WorkspaceContext,
  overlay: GeometryOverlay,
  index: number,
): FrameSource {
  return {
    id: `overlay ${index}`,
    dependencies: [overlay.geometries, overlay.crs, overlay.style],
    opacity: 1,
    queue: 'view',
    group: 'annotations',
    hasSurroundings: false,
    render: async ({viewport, medium, signal}) =>
      attachSigns(
        context,
        await context.engine.call(renderGeometries, {viewport, medium, ...overlay}, {signal}),
      ),
  };
}

/** Selected features are highlighted even in a hidden layer, since commands act on them. */
function listSelectionSources(
  context: WorkspaceContext,
  layers: Layer[],
  selection: Selection,
): FrameSource[] {
  const selectedLayers = layers.filter(isVectorLayer).filter(layer => selection[layer.id]);
  const layerIds = selectedLayers.map(layer => layer.id).reverse();
  const source: FrameSource = {
    id: 'selection',
    dependencies: selectedLayers.flatMap(layer => [selection[layer.id], layer.revision, layer.crs]),
    opacity: 1,
    queue: 'view',
    group: 'annotations',
    hasSurroundings: false,
    render: async ({viewport, medium, signal}) =>
      attachSigns(
        context,
        await context.engine.call(
          renderSelection,
          {viewport, medium, layerIds, style: SELECTION_STYLE},
          {signal},
        ),
      ),
  };
  return layerIds.length > 0 ? [source] : [];
}

function listLabelSources(
  context: WorkspaceContext,
  layers: Layer[],
  memory: LabelMemory,
): FrameSource[] {
  const labeledLayers = layers
    .filter(isVectorLayer)
    .filter(layer => layer.labelRule && layer.state === 'ready');
  if (labeledLayers.length === 0) {
    memory.errorsByLayerId = {};
    return [];
  }
  const source: FrameSource = {
    id: 'labels',
    dependencies: labeledLayers.flatMap(layer => [
      layer.labelRule,
      layer.scaleRange,
      ...listFeatureDependencies(layer),
    ]),
    opacity: 1,
    queue: 'view',
    group: 'annotations',
    hasSurroundings: false,
    async render({viewport, signal}) {
      const references = labeledLayers
        .filter(layer => isShownAt(layer, viewport) && isLabeledAt(layer.labelRule, viewport))
        .map(layer => createLayerReference(context, layer));
      const params = {viewport, layers: references, retainedKeys: memory.placedKeys};
      const {displayList, labelKeys, errorsByLayerId} = await context.engine.call(
        renderLabels,
        params,
        {signal},
      );
      memory.placedKeys = labelKeys;
      memory.errorsByLayerId = errorsByLayerId;
      return displayList;
    },
  };
  return [source];
}
