import type {SkCanvas, SkPaint, SkPath} from '@shopify/react-native-skia';

import {CIRCLE_GRAPHIC} from '../../../model/basicSigns';
import {MARKER_STRIDE, PATH_UNITS_PER_DP} from '../../../model/displayList';
import type {MarkerItem, PathPattern} from '../../../model/displayList';
import {getSignScale, resolveSignPaint} from '../../../model/symbols';
import type {SignColors, SignGraphic, SignShape} from '../../../model/symbols';
import {EVEN_ODD_FILL, LINEAR_FILTER, REPEAT_TILES} from './PaintContext';
import type {PaintContext} from './PaintContext';

type SignStep = [path: SkPath, paint: SkPaint];

function parseShape(context: PaintContext, shape: SignShape): SkPath | null {
  const {skia} = context;
  const path = skia.Path.MakeFromSVGString(shape.path);
  if (!path || shape.fillRule !== 'evenodd') {
    return path && context.own(path);
  }
  const builder = context.own(skia.PathBuilder.MakeFromPath(context.own(path)));
  return context.own(builder.setFillType(EVEN_ODD_FILL).build());
}

function prepareSign(context: PaintContext, graphic: SignGraphic, colors: SignColors): SignStep[] {
  const steps: SignStep[] = [];
  for (const shape of graphic.shapes) {
    const path = parseShape(context, shape);
    if (!path) {
      continue;
    }
    const fillColor = resolveSignPaint(shape.fill, colors);
    const strokeColor = resolveSignPaint(shape.stroke, colors);
    if (fillColor) {
      steps.push([path, context.createFillPaint(fillColor)]);
    }
    if (strokeColor && shape.strokeWidth > 0) {
      steps.push([path, context.createStrokePaint(strokeColor, shape.strokeWidth)]);
    }
  }
  return steps;
}

function drawSign(canvas: SkCanvas, steps: SignStep[]): void {
  for (const [path, paint] of steps) {
    canvas.drawPath(path, paint);
  }
}

export async function paintMarkers(
  context: PaintContext,
  item: MarkerItem,
  graphic: SignGraphic = CIRCLE_GRAPHIC,
): Promise<void> {
  const {canvas} = context;
  const {placements} = item;
  const steps = prepareSign(context, graphic, item);
  const scale = getSignScale(graphic, item.size);
  const [anchorX, anchorY] = graphic.anchor;
  for (let offset = 0; offset < placements.length; offset += MARKER_STRIDE) {
    const [x, y, angle] = [placements[offset], placements[offset + 1], placements[offset + 2]];
    canvas.save();
    if (angle !== 0) {
      canvas.rotate(angle, x, y);
    }
    canvas.translate(x - anchorX * scale, y - anchorY * scale);
    canvas.scale(scale, scale);
    drawSign(canvas, steps);
    canvas.restore();
    if (context.isSliceOver()) {
      await context.startNextSlice();
    }
  }
}

/** Returns the paint that tiles `graphic` over paths, which are in `PATH_UNITS_PER_DP`. */
export function createPatternPaint(
  context: PaintContext,
  {color, originX, originY}: PathPattern,
  graphic: SignGraphic,
): SkPaint {
  const {skia} = context;
  const tile = skia.XYWHRect(0, 0, graphic.width, graphic.height);
  const recorder = context.own(skia.PictureRecorder());
  drawSign(
    recorder.beginRecording(tile),
    prepareSign(context, graphic, {color, outlineColor: null}),
  );
  const picture = context.own(recorder.finishRecordingAsPicture());
  const matrix = skia.Matrix();
  matrix.scale(PATH_UNITS_PER_DP, PATH_UNITS_PER_DP);
  matrix.translate(originX % graphic.width, originY % graphic.height);
  const paint = context.createFillPaint(color);
  paint.setShader(
    context.own(picture.makeShader(REPEAT_TILES, REPEAT_TILES, LINEAR_FILTER, matrix, tile)),
  );
  return paint;
}
