import type {DisplayItem} from '../../model/displayList';
import {serializeError} from '../../model/errors/AppError';
import {listIds} from '../../model/featureIds';
import {
  getDisplayBounds,
  prepareRenderer,
  renderGeometries,
  renderLabels,
  renderSelection,
  renderTheme,
  renderVectorLayer,
} from '../../model/protocol/map';
import type {LabelFrame, LayerReference} from '../../model/protocol/map';
import {listThemeColumns} from '../../model/thematicLayer';
import type {Viewport} from '../../model/viewport';
import {handle} from '../runtime/EngineContext';
import type {EngineContext, Handler} from '../runtime/EngineContext';
import {evaluateExpression} from '../sql/expressions';
import {GeometryStore} from '../store/GeometryStore';
import {computeDisplayBounds} from './displayBounds';
import {createLabelSource} from './labels/createLabelSource';
import {getFontMetrics} from './labels/fontMetrics';
import type {LabelSource} from './labels/labelCandidates';
import {placeLabels} from './labels/placeLabels';
import {getColumnValues, getFeaturesById, getVisibleFeatures, resolveLayer} from './layerData';
import {createUniformStyling, paintFeatures} from './paintFeatures';
import {paintVectorLayer} from './paintVectorLayer';
import {paintTheme} from './thematic/paintTheme';
import {warmUpRenderer} from './warmUpRenderer';

async function loadLabelSources(
  context: EngineContext,
  reference: LayerReference,
  viewport: Viewport,
): Promise<LabelSource[]> {
  const layer = resolveLayer(context, reference);
  const {id: layerId, labelRule: rule, defaultStyle: style} = layer;
  if (!rule) {
    return [];
  }
  const features = await getVisibleFeatures(context, layer);
  const evaluateLabels = (featureIds: number[]) =>
    evaluateExpression(context, layerId, rule.expression, featureIds);
  return [
    await createLabelSource({layerId, features, rule, style, evaluate: evaluateLabels}, viewport),
  ];
}

export const renderHandlers: Handler[] = [
  handle(prepareRenderer, () => {
    warmUpRenderer();
    return null;
  }),

  handle(renderVectorLayer, async (params, context) => {
    const layer = resolveLayer(context, params.layer);
    const features = await getVisibleFeatures(context, layer);
    return {items: paintVectorLayer({...params, sendImage: context.sendPart}, features, layer)};
  }),

  handle(renderTheme, async (params, context) => {
    const layer = resolveLayer(context, params.layer);
    const features = await getVisibleFeatures(context, layer);
    const columns = await Promise.all(
      listThemeColumns(params.theme).map(column =>
        getColumnValues(context, layer, features.store, column),
      ),
    );
    const target = {...params, sendImage: context.sendPart};
    return {
      items: paintTheme(target, features, params.theme, {baseStyle: layer.defaultStyle, columns}),
    };
  }),

  handle(renderSelection, async (params, context) => {
    const items: DisplayItem[] = [];
    for (const layerId of params.layerIds) {
      const features = await getFeaturesById(
        context,
        layerId,
        context.workspace.getSelection(layerId),
      );
      items.push(...paintFeatures(params, features, createUniformStyling(params.style)));
    }
    return {items};
  }),

  handle(renderGeometries, params => {
    const store = new GeometryStore();
    params.geometries.forEach((geometry, index) => store.setFeature(index + 1, {geometry}));
    const features = {store, crs: params.crs, mask: null};
    return {items: paintFeatures(params, features, createUniformStyling(params.style))};
  }),

  handle(renderLabels, async ({viewport, layers, retainedKeys}, context) => {
    const sources: LabelSource[] = [];
    const errorsByLayerId: LabelFrame['errorsByLayerId'] = {};
    for (const reference of layers) {
      try {
        sources.push(...(await loadLabelSources(context, reference, viewport)));
      } catch (error) {
        errorsByLayerId[reference.layerId] = serializeError(error);
      }
    }
    const {items, labelKeys} = placeLabels(sources, getFontMetrics(context), retainedKeys);
    return {displayList: {items}, labelKeys, errorsByLayerId};
  }),

  handle(getDisplayBounds, async ({layerId, featureIds}, context) =>
    computeDisplayBounds(
      await getFeaturesById(context, layerId, featureIds && listIds(featureIds)),
    ),
  ),
];
