import type {SkImage} from '@shopify/react-native-skia';
import type {FrameDrawing} from '../../model/reports/pageDrawing';
import {CLIP_INSIDE, PaintContext, type Graphics} from '../map/skia/PaintContext';
import {paintDisplayList} from '../map/skia/paintDisplayList';

/** Paints a frame into an image of `pixelRatio` pixels per dp, which the caller must dispose. */
export async function paintFrame(
  graphics: Graphics,
  {box, parts}: FrameDrawing,
  pixelRatio: number,
): Promise<SkImage> {
  const {skia} = graphics;
  const [width, height] = [box.width, box.height].map(side => Math.round(side * pixelRatio));
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`cannot create surface: width=${width}, height=${height}`);
  }
  const canvas = surface.getCanvas();
  const context = new PaintContext(graphics, canvas, pixelRatio);
  try {
    canvas.scale(pixelRatio, pixelRatio);
    for (const part of parts) {
      canvas.save();
      canvas.translate(part.box.x, part.box.y);
      canvas.clipRect(skia.XYWHRect(0, 0, part.box.width, part.box.height), CLIP_INSIDE, true);
      await paintDisplayList(context, part.displayList, part.opacity);
      canvas.restore();
    }
    return surface.makeImageSnapshot();
  } finally {
    context.release();
    surface.dispose();
  }
}
