import type {SkImage, SkSurface} from '@shopify/react-native-skia';

import type {DisplayItem, DisplayList} from '../../../model/displayList';
import type {Viewport} from '../../../model/viewport';
import {createSurface, PaintContext, REPLACE_PIXELS, type Graphics} from './PaintContext';
import {getPixelBounds, paintItem} from './paintDisplayList';

/** The pixels of one viewport while they are painted. Calls must not overlap. */
export class SheetSurface {
  private readonly surface: SkSurface;
  private readonly context: PaintContext;
  /** Nothing has been painted from this pixel row down. */
  private firstEmptyRow = -Infinity;

  constructor(graphics: Graphics, {width, height, pixelRatio}: Viewport) {
    const sliceStart = Date.now();
    this.surface = createSurface(graphics.skia, width * pixelRatio, height * pixelRatio);
    this.context = new PaintContext(graphics, this.surface.getCanvas(), pixelRatio, sliceStart);
    this.context.canvas.scale(pixelRatio, pixelRatio);
  }

  async paintItems(items: DisplayItem[], signs?: DisplayList['signs']): Promise<void> {
    for (const item of items) {
      const [, top, , bottom] =
        item.type === 'image'
          ? getPixelBounds(item, this.context.pixelRatio)
          : [-Infinity, -Infinity, Infinity, Infinity];
      await paintItem(this.context, item, signs, top >= this.firstEmptyRow);
      this.firstEmptyRow = Math.max(this.firstEmptyRow, bottom);
    }
  }

  /** `image` has the size of this surface. */
  async paintImage(image: SkImage, opacity: number): Promise<void> {
    const {context} = this;
    const {canvas, pixelRatio} = context;
    const paint = context.createOpacityPaint(opacity);
    if (this.firstEmptyRow === -Infinity) {
      paint.setBlendMode(REPLACE_PIXELS);
    }
    this.firstEmptyRow = Infinity;
    canvas.save();
    canvas.scale(1 / pixelRatio, 1 / pixelRatio);
    await context.drawInBands(image.width(), image.height(), () =>
      canvas.drawImage(image, 0, 0, paint),
    );
    canvas.restore();
  }

  /** The caller must dispose the image. */
  createImage(): SkImage {
    return this.surface.makeImageSnapshot();
  }

  dispose(): void {
    this.context.release();
    this.surface.dispose();
  }
}
