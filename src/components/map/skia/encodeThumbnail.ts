import type {ImageFormat} from '@shopify/react-native-skia';

import {recordScene} from './drawSheets';
import type {ScenePicture} from './MapScene';
import {createSurface, PaintContext, type Graphics} from './PaintContext';

/** A workspace's card, at two pixels per dp. */
const THUMBNAIL_SIZE = {width: 720, height: 256};
const THUMBNAIL_QUALITY = 80;
const JPEG_FORMAT: ImageFormat.JPEG = 3;

/** Resolves to the middle of the map as a base64 JPEG. The sheets may be disposed at once. */
export async function encodeThumbnail(
  graphics: Graphics,
  {viewport, sheets}: Pick<ScenePicture, 'viewport' | 'sheets'>,
  backgroundColor: string,
): Promise<string> {
  const {skia} = graphics;
  const {width, height} = THUMBNAIL_SIZE;
  const scale = viewport.scale * Math.min(viewport.width / width, viewport.height / height);
  const surface = createSurface(skia, width, height);
  const canvas = surface.getCanvas();
  const context = new PaintContext(graphics, canvas, 1);
  try {
    const picture = context.own(
      recordScene(skia, {viewport: {...viewport, width, height, scale}, sheets, surroundings: []}),
    );
    canvas.clear(skia.Color(backgroundColor));
    await context.drawInBands(width, height, () => canvas.drawPicture(picture));
    return context.own(surface.makeImageSnapshot()).encodeToBase64(JPEG_FORMAT, THUMBNAIL_QUALITY);
  } finally {
    context.release();
    surface.dispose();
  }
}
