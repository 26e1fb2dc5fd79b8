import type {ImageItem} from '../../../model/displayList';
import type {Viewport} from '../../../model/viewport';
import type {Frame} from '../../../stores/map/frameSource';
import type {Graphics} from './PaintContext';
import {SheetSurface} from './SheetSurface';

/** The first images of a frame, painted while the engine is still drawing the rest. */
export class FrameDraft {
  readonly surface: SheetSurface;
  readonly items: ImageItem[] = [];
  /** Resolves to false once an image could not be painted. */
  private painting = Promise.resolve(true);

  constructor(graphics: Graphics, private readonly viewport: Viewport) {
    this.surface = new SheetSurface(graphics, viewport);
  }

  add(item: ImageItem): void {
    this.items.push(item);
    this.painting = this.painting.then(
      isIntact =>
        isIntact &&
        this.surface.paintItems([item]).then(
          () => true,
          // The frame is then painted without its draft, which reports the error.
          () => false,
        ),
    );
  }

  isPrefixOf({viewport, displayList}: Frame): boolean {
    return (
      viewport === this.viewport &&
      this.items.every((item, index) => item === displayList.items[index])
    );
  }

  /** Resolves to true when `surface` holds all of `items`. */
  waitForPainting(): Promise<boolean> {
    return this.painting;
  }

  dispose(): void {
    this.painting.then(() => this.surface.dispose());
  }
}
