import type {DisplayItem} from '../../model/displayList';
import type {RenderTarget} from '../../model/protocol/map';
import type {Style} from '../../model/style';
import {DensePainter} from './dense/DensePainter';
import {FeatureView} from './FeatureView';
import type {FeatureSet} from './FeatureView';
import {getStyleReach} from './Painter';
import type {Painter} from './Painter';
import {PathPainter} from './paths/PathPainter';

/** Beyond these, paths cost the bridge and the app more than an image of the viewport. */
export const PATH_LIMITS = {
  screen: {featureCount: 6000, elementCount: 200_000},
  print: {featureCount: 30_000, elementCount: 1_000_000},
};

/** The app decodes an image in one task. A page needs one image, since bands would show seams. */
const MAX_IMAGE_PIXEL_COUNTS = {screen: 500_000, print: Infinity};

/** Runs `paint` on the painter that suits `featureCount` features, and returns its items. */
export function runPainter(
  {viewport, medium}: RenderTarget,
  featureCount: number,
  reach: number,
  paint: (painter: Painter) => void,
): DisplayItem[] {
  const limits = PATH_LIMITS[medium];
  if (featureCount <= limits.featureCount) {
    const pathPainter = new PathPainter(viewport, reach);
    paint(pathPainter);
    if (pathPainter.elementCount <= limits.elementCount) {
      return pathPainter.finish();
    }
  }
  const densePainter = new DensePainter(viewport, reach);
  paint(densePainter);
  return densePainter.finish(MAX_IMAGE_PIXEL_COUNTS[medium]);
}

export interface Styling {
  /** Every style that `getStyle` can return. */
  styles: Style[];
  /** Takes a store index. Null leaves the feature undrawn. */
  getStyle(index: number): Style | null;
}

export function createUniformStyling(style: Style): Styling {
  return {styles: [style], getStyle: () => style};
}

export function paintFeatures(
  target: RenderTarget,
  features: FeatureSet,
  {styles, getStyle}: Styling,
): DisplayItem[] {
  const reach = styles.reduce((maximum, style) => Math.max(maximum, getStyleReach(style)), 0);
  const view = new FeatureView(features, target.viewport, reach);
  const {indexes} = view;
  return runPainter(target, indexes.length, reach, painter => {
    for (let position = 0; position < indexes.length; position++) {
      const style = getStyle(indexes[position]);
      if (style) {
        view.emitFeature(indexes[position], painter, style, painter.tolerance);
      }
    }
  });
}
