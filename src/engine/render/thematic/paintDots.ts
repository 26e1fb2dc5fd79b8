import type {DisplayItem} from '../../../model/displayList';
import {AppError} from '../../../model/errors/AppError';
import type {AttributeValue} from '../../../model/feature';
import type {Style} from '../../../model/style';
import {getDotCount, MAX_DOT_COUNT} from '../../../model/thematicLayer';
import type {DotDensityTheme} from '../../../model/thematicLayer';
import {FeatureView} from '../FeatureView';
import type {FeatureSet} from '../FeatureView';
import {runPainter} from '../paintFeatures';
import type {PaintTarget} from '../Painter';
import {scatterDots} from './scatterDots';
import {toNumber} from './themeData';
import type {ThemeData} from './themeData';

/** Keyed by the array of values, which is replaced by any edit of the layer. */
const dotCaches = new WeakMap<
  AttributeValue[],
  {dotValue: number; dotsByIndex: Map<number, Float64Array>}
>();

export function paintDots(
  target: PaintTarget,
  features: FeatureSet,
  {dotValue, color, size}: DotDensityTheme,
  {baseStyle, columns: [values]}: ThemeData,
): DisplayItem[] {
  const view = new FeatureView(features, target.viewport, size);
  const {store, projector} = view;
  const countDots = (index: number) => getDotCount(toNumber(values[index]), dotValue);
  const dotCount = view.indexes.reduce((sum, index) => sum + countDots(index), 0);
  if (dotCount > MAX_DOT_COUNT) {
    throw new AppError(
      'dotLimitExceeded',
      `too many dots: dotCount=${dotCount}, dotValue=${dotValue}`,
      {
        limit: MAX_DOT_COUNT,
      },
    );
  }

  const cache = dotCaches.get(values);
  const dotsByIndex =
    cache?.dotValue === dotValue ? cache.dotsByIndex : new Map<number, Float64Array>();
  dotCaches.set(values, {dotValue, dotsByIndex});

  const style: Style = {
    ...baseStyle,
    symbol: {code: null, size, color, outlineColor: null, rotation: 0},
  };
  return runPainter(target, dotCount, size, painter => {
    for (const index of view.indexes.filter(countDots)) {
      const dots = dotsByIndex.get(index) ?? scatterDots(store, index, countDots(index));
      dotsByIndex.set(index, dots);
      projector.beginFeature(store.featureBounds[index * 4], store.featureBounds[index * 4 + 2]);
      for (let offset = 0; offset < dots.length; offset += 2) {
        projector.projectPoint(dots[offset], dots[offset + 1]);
        painter.addPoint(projector.point[0], projector.point[1], style);
      }
    }
  });
}
