import {assignFeatures} from '../../model/changes/buildChanges';
import type {Change, UndoableProperties} from '../../model/changes/change';
import {createId} from '../../model/createId';
import type {LabelOverride} from '../../model/feature';
import type {FeatureIds} from '../../model/featureIds';
import type {GeometryKind} from '../../model/geometry';
import {getVectorLayer, type VectorLayer} from '../../model/layer';
import {getFeatureDetails, type FeatureReference} from '../../model/protocol/editing';
import {validateExpression} from '../../model/protocol/sql';
import type {FeatureStyle, LabelRule, Style} from '../../model/style';
import {copyStyle, resolveStyle} from '../../model/styleRules';
import {defineWorkspaceStore} from '../context';
import {workspaceStore} from '../workspace/workspaceStore';

export interface StyleSource {
  style: Style;
  geometryKind: GeometryKind;
}

/** Each change is one undo step. */
interface StyleActions {
  /** Resolves to null for a feature that is gone or has no geometry. */
  readFeatureStyle(feature: FeatureReference): Promise<StyleSource | null>;
  /** Features with their own style keep it, unless `replacesFeatureStyles` is set. */
  setDefaultStyle(layerId: string, style: Style, replacesFeatureStyles?: boolean): Promise<void>;
  /** Null returns the features to the layer default. */
  setFeatureStyle(
    layerId: string,
    featureIds: FeatureIds,
    style: FeatureStyle | null,
  ): Promise<void>;
  /** "Style as…": makes `source` the default style of the layer. */
  copyToDefaultStyle(source: StyleSource, layerId: string): Promise<void>;
  /** Rejects, naming the field or token, unless the expression is valid for the layer. */
  setLabelRule(layerId: string, rule: LabelRule | null): Promise<void>;
  setLabelOverride(feature: FeatureReference, override: LabelOverride): Promise<void>;
}

function setProperties(layer: VectorLayer, properties: UndoableProperties): Change {
  return {type: 'setProperties', layerId: layer.id, properties};
}

function assignStyle(layer: VectorLayer, featureIds: FeatureIds, style: FeatureStyle): Change[] {
  const json = JSON.stringify(style);
  const styleId =
    Object.keys(layer.styles).find(id => JSON.stringify(layer.styles[id]) === json) ?? createId();
  return [
    setProperties(layer, {styles: {...layer.styles, [styleId]: style}}),
    ...assignFeatures(layer, featureIds, {styleId}),
  ];
}

export const styleStore = defineWorkspaceStore<StyleActions>(context => {
  const {engine} = context;

  function editLayer(layerId: string, build: (layer: VectorLayer) => Change[]): Promise<void> {
    const {applyChanges} = context.getState(workspaceStore);
    return applyChanges(layers => build(getVectorLayer(layers, layerId)));
  }

  return {
    async readFeatureStyle({layerId, featureId}) {
      const details = await engine.call(getFeatureDetails, {layerId, featureId});
      const layer = getVectorLayer(context.getState(workspaceStore).layers, layerId);
      const geometryKind = details?.geometryKinds[0];
      return geometryKind ? {style: resolveStyle(layer, details.styleId), geometryKind} : null;
    },

    setDefaultStyle: (layerId, defaultStyle, replacesFeatureStyles) =>
      editLayer(layerId, layer => [
        setProperties(layer, replacesFeatureStyles ? {defaultStyle, styles: {}} : {defaultStyle}),
      ]),

    setFeatureStyle: (layerId, featureIds, style) =>
      editLayer(layerId, layer =>
        style
          ? assignStyle(layer, featureIds, style)
          : assignFeatures(layer, featureIds, {styleId: null}),
      ),

    copyToDefaultStyle: (source, layerId) =>
      editLayer(layerId, layer => {
        const target = {style: layer.defaultStyle, geometryKinds: layer.geometryKinds};
        return [setProperties(layer, {defaultStyle: copyStyle(source, target)})];
      }),

    async setLabelRule(layerId, labelRule) {
      if (labelRule) {
        await engine.call(validateExpression, {layerId, expression: labelRule.expression});
      }
      await editLayer(layerId, layer => [setProperties(layer, {labelRule})]);
    },

    setLabelOverride({layerId, featureId}, override) {
      const isEmpty = override.text === undefined && !override.position && !override.hidden;
      const labelOverride = isEmpty ? null : override;
      return editLayer(layerId, layer => assignFeatures(layer, [featureId], {labelOverride}));
    },
  };
});
