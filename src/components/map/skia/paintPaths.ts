import type {SkPaint, SkPath} from '@shopify/react-native-skia';

import {PATH_UNITS_PER_DP} from '../../../model/displayList';
import type {DisplayList, PathItem, PathStroke} from '../../../model/displayList';
import {BUTT_CAP, MITER_JOIN} from './PaintContext';
import type {PaintContext} from './PaintContext';
import {createPatternPaint} from './paintSigns';

/** Skia draws a stroke of width 0 one pixel wide, many times faster than any other. */
const HAIRLINE_TOLERANCE_PIXELS = 0.05;
/** Up to this width a mitered join is within about half a pixel of a round one, and cheaper. */
const MAX_MITERED_WIDTH_PIXELS = 2.5;
/** A corner that is sharper than a right angle is beveled. */
const MITER_LIMIT = 1.5;

export async function paintPaths(
  context: PaintContext,
  item: PathItem,
  signs: DisplayList['signs'],
): Promise<void> {
  const {canvas, skia} = context;
  const paths: SkPath[] = [];
  await context.drawEach(item.paths, data => {
    const path = skia.Path.MakeFromSVGString(data);
    if (path) {
      paths.push(context.own(path));
    }
  });
  canvas.save();
  canvas.scale(1 / PATH_UNITS_PER_DP, 1 / PATH_UNITS_PER_DP);
  for (const paint of listPaints(context, item, signs)) {
    await context.drawEach(paths, path => canvas.drawPath(path, paint));
  }
  canvas.restore();
}

function listPaints(
  context: PaintContext,
  {fill, pattern, strokes}: PathItem,
  signs: DisplayList['signs'],
): SkPaint[] {
  const paints: SkPaint[] = [];
  if (fill) {
    const paint = context.createFillPaint(fill.color, fill.opacity);
    // A solid outline hides the steps of an aliased edge, which is three times faster to fill.
    const isEdgeCovered = strokes.some(
      ({width, dash}) => !dash && width * context.pixelRatio >= 1 - HAIRLINE_TOLERANCE_PIXELS,
    );
    paint.setAntiAlias(!isEdgeCovered);
    paints.push(paint);
  }
  const tile = pattern && signs?.[pattern.code];
  if (tile) {
    paints.push(createPatternPaint(context, pattern, tile));
  }
  return [...paints, ...strokes.map(stroke => createLinePaint(context, stroke))];
}

function createLinePaint(context: PaintContext, {color, width, dash}: PathStroke): SkPaint {
  const isHairline = Math.abs(width * context.pixelRatio - 1) < HAIRLINE_TOLERANCE_PIXELS;
  const paint = context.createStrokePaint(color, isHairline ? 0 : width * PATH_UNITS_PER_DP);
  if (width * context.pixelRatio <= MAX_MITERED_WIDTH_PIXELS) {
    paint.setStrokeJoin(MITER_JOIN);
    paint.setStrokeMiter(MITER_LIMIT);
  }
  if (dash) {
    // Skia needs an even number of lengths; SVG repeats an odd list in the same way.
    const lengths = dash.length % 2 === 0 ? dash : [...dash, ...dash];
    const intervals = lengths.map(length => length * PATH_UNITS_PER_DP);
    paint.setPathEffect(context.own(context.skia.PathEffect.MakeDash(intervals, 0)));
    paint.setStrokeCap(BUTT_CAP);
  }
  return paint;
}
