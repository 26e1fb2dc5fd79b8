import {getHaloStrokeWidth} from '../../../model/displayList';
import type {DisplayItem, DisplayList, ImageItem, TextItem} from '../../../model/displayList';
import {
  LINEAR_FILTER,
  NEAREST_FILTER,
  NO_HINTING,
  NO_MIPMAPS,
  REPLACE_PIXELS,
} from './PaintContext';
import type {PaintContext} from './PaintContext';
import {paintPaths} from './paintPaths';
import {paintMarkers} from './paintSigns';

/** Draws the items as one group, so that overlapping ones do not show through each other. */
export async function paintDisplayList(
  context: PaintContext,
  {items, signs}: DisplayList,
  opacity: number,
): Promise<void> {
  const {canvas} = context;
  if (opacity < 1) {
    canvas.saveLayer(context.createOpacityPaint(opacity));
  } else {
    canvas.save();
  }
  for (const item of items) {
    await paintItem(context, item, signs, false);
  }
  canvas.restore();
}

/** `isAreaEmpty` is true when nothing has been drawn where the item lies. */
export async function paintItem(
  context: PaintContext,
  item: DisplayItem,
  signs: DisplayList['signs'],
  isAreaEmpty: boolean,
): Promise<void> {
  switch (item.type) {
    case 'path':
      await paintPaths(context, item, signs);
      break;
    case 'markers':
      await paintMarkers(context, item, signs?.[item.code]);
      break;
    case 'text':
      await paintText(context, item);
      break;
    case 'image':
      await context.drawEach([item], () => drawImage(context, item, isAreaEmpty));
      break;
  }
  context.release();
}

async function paintText(context: PaintContext, {style, runs}: TextItem): Promise<void> {
  const {canvas, skia} = context;
  const font = context.own(skia.Font(await context.graphics.loadTypeface(style.font), style.size));
  // The engine measured the text with unhinted advances.
  font.setHinting(NO_HINTING);
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  const paints = [context.createFillPaint(style.color)];
  if (style.haloColor) {
    paints.unshift(context.createStrokePaint(style.haloColor, getHaloStrokeWidth(style.size)));
  }
  for (const paint of paints) {
    await context.drawEach(runs, ({text, x, y, angle}) => {
      canvas.save();
      canvas.rotate(angle, x, y);
      canvas.drawText(text, x, y, paint, font);
      canvas.restore();
    });
  }
}

/** On whole pixels, an image of the canvas's resolution is copied instead of resampled. */
export function getPixelBounds({x, y, width, height}: ImageItem, pixelRatio: number): number[] {
  return [x, y, x + width, y + height].map(coordinate => Math.round(coordinate * pixelRatio));
}

function drawImage(context: PaintContext, item: ImageItem, isAreaEmpty: boolean): void {
  const {canvas, skia, pixelRatio} = context;
  const image = skia.Image.MakeImageFromEncoded(context.own(skia.Data.fromBase64(item.base64)));
  if (!image) {
    throw new Error(`cannot decode image: mimeType=${item.mimeType}, length=${item.base64.length}`);
  }
  context.own(image);
  const [left, top, right, bottom] = getPixelBounds(item, pixelRatio);
  const paint = context.own(skia.Paint());
  if (isAreaEmpty) {
    // The same pixels as blending gives, several times faster.
    paint.setBlendMode(REPLACE_PIXELS);
  }
  canvas.save();
  canvas.scale(1 / pixelRatio, 1 / pixelRatio);
  canvas.drawImageRectOptions(
    image,
    skia.XYWHRect(0, 0, image.width(), image.height()),
    skia.XYWHRect(left, top, right - left, bottom - top),
    item.sampling === 'nearest' ? NEAREST_FILTER : LINEAR_FILTER,
    NO_MIPMAPS,
    paint,
  );
  canvas.restore();
}
