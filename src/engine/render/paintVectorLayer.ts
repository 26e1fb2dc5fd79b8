import type {DisplayItem} from '../../model/displayList';
import type {VectorLayer} from '../../model/layer';
import type {Style} from '../../model/style';
import type {FeatureSet} from './FeatureView';
import {paintFeatures} from './paintFeatures';
import type {PaintTarget} from './Painter';
import {paintTextObjects} from './paintTextObjects';

/** Draws each feature in its own style or the layer default, with text objects on top. */
export function paintVectorLayer(
  target: PaintTarget,
  features: FeatureSet,
  {defaultStyle, styles}: Pick<VectorLayer, 'defaultStyle' | 'styles'>,
): DisplayItem[] {
  const {styleIds, textObjects} = features.store;
  const stylesById = new Map<string, Style>(
    Object.entries(styles).map(([styleId, style]) => [styleId, {...defaultStyle, ...style}]),
  );
  function getStyle(index: number): Style {
    const styleId = index < styleIds.length ? styleIds[index] : undefined;
    return (styleId !== undefined && stylesById.get(styleId)) || defaultStyle;
  }
  return [
    ...paintFeatures(target, features, {
      styles: [defaultStyle, ...stylesById.values()],
      getStyle: index => (textObjects.size > 0 && textObjects.has(index) ? null : getStyle(index)),
    }),
    ...paintTextObjects(target, features, index => getStyle(index).text),
  ];
}
