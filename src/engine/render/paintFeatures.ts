import type {DisplayItem} from '../../model/displayList';
import type {Style} from '../../model/style';
import {splitIntoBands, type PixelRows} from './dense/bands';
import {DensePainter} from './dense/DensePainter';
import {FeatureView} from './FeatureView';
import type {FeatureSet} from './FeatureView';
import {getStyleReach} from './Painter';
import type {Painter, PaintTarget} from './Painter';
import {PathPainter} from './paths/PathPainter';

/** Beyond these, paths cost the bridge and the app more than an image of the viewport. */
export const PATH_LIMITS = {
  screen: {featureCount: 6000, elementCount: 200_000},
  print: {featureCount: 30_000, elementCount: 1_000_000},
};

/** The app decodes an image in one task. A page needs one image, since bands would show seams. */
const MAX_IMAGE_PIXEL_COUNTS = {screen: 200_000, print: Infinity};
const IMAGES_PER_BAND = 3;

type Paint = (painter: Painter) => void;

/** Returns null when `paint` draws more than paths can carry. */
function paintAsPaths(
  {viewport, medium}: PaintTarget,
  featureCount: number,
  reach: number,
  paint: Paint,
): DisplayItem[] | null {
  const limits = PATH_LIMITS[medium];
  if (featureCount > limits.featureCount) {
    return null;
  }
  const painter = new PathPainter(viewport, reach);
  paint(painter);
  return painter.elementCount <= limits.elementCount ? painter.finish() : null;
}

function paintAsImages(
  {viewport, medium, sendImage}: PaintTarget,
  reach: number,
  paint: Paint,
  rows?: PixelRows,
): DisplayItem[] {
  const painter = new DensePainter(viewport, reach, rows);
  paint(painter);
  const images = painter.encodeImages(MAX_IMAGE_PIXEL_COUNTS[medium]);
  if (!sendImage) {
    return [...images];
  }
  for (const image of images) {
    sendImage(image);
  }
  return [];
}

/** Runs `paint` on the painter that suits `featureCount` features, and returns its items. */
export function runPainter(
  target: PaintTarget,
  featureCount: number,
  reach: number,
  paint: Paint,
): DisplayItem[] {
  return paintAsPaths(target, featureCount, reach, paint) ?? paintAsImages(target, reach, paint);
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
  target: PaintTarget,
  features: FeatureSet,
  {styles, getStyle}: Styling,
): DisplayItem[] {
  const reach = styles.reduce((maximum, style) => Math.max(maximum, getStyleReach(style)), 0);
  const view = new FeatureView(features, target.viewport, reach);
  const createPaint = (indexes: Uint32Array) => (painter: Painter) => {
    for (let position = 0; position < indexes.length; position++) {
      const style = getStyle(indexes[position]);
      if (style) {
        view.emitFeature(indexes[position], painter, style, painter.tolerance);
      }
    }
  };
  return (
    paintAsPaths(target, view.indexes.length, reach, createPaint(view.indexes)) ??
    splitIntoBands(view, IMAGES_PER_BAND * MAX_IMAGE_PIXEL_COUNTS[target.medium]).flatMap(band =>
      paintAsImages(target, reach, createPaint(band.indexes), band),
    )
  );
}
