import type {SkImage} from '@shopify/react-native-skia';

import type {Viewport} from '../../../model/viewport';
import type {Frame} from '../../../stores/map/frameSource';
import {PaintContext} from './PaintContext';
import type {Graphics} from './PaintContext';
import {paintDisplayList} from './paintDisplayList';

/** Beyond this many sheets, frames of different groups share one, to bound memory. */
const MAX_GROUPED_SHEET_COUNT = 6;

/** Consecutive frames of one viewport, flattened into pixels that a gesture moves at no cost. */
export interface Sheet {
  viewport: Viewport;
  frames: Frame[];
  image: SkImage;
}

/** Paints frames into sheets, and keeps those whose frames have not changed. */
export class SheetPainter {
  /** Bottom first. */
  sheets: Sheet[] = [];

  constructor(private readonly graphics: Graphics) {}

  /** Replaces `sheets` once all are painted. Calls must not overlap. */
  async paint(frames: Frame[]): Promise<void> {
    const visibleFrames = frames.filter(frame => frame.displayList.items.length > 0);
    const runs = splitFrames(visibleFrames, true);
    const sheets: Sheet[] = [];
    for (const run of runs.length > MAX_GROUPED_SHEET_COUNT
      ? splitFrames(visibleFrames, false)
      : runs) {
      const base = this.sheets.find(sheet => startsWithFrames(run, sheet.frames));
      sheets.push(base?.frames.length === run.length ? base : await this.paintSheet(run, base));
    }
    this.replaceSheets(sheets);
  }

  dispose(): void {
    this.replaceSheets([]);
  }

  private replaceSheets(sheets: Sheet[]): void {
    this.sheets.filter(sheet => !sheets.includes(sheet)).forEach(sheet => sheet.image.dispose());
    this.sheets = sheets;
  }

  /** `base` already holds the first of `frames`. */
  private async paintSheet(frames: Frame[], base: Sheet | undefined): Promise<Sheet> {
    const {viewport} = frames[0];
    const {pixelRatio} = viewport;
    const [width, height] = [viewport.width, viewport.height].map(side =>
      Math.max(1, Math.round(side * pixelRatio)),
    );
    const surface = this.graphics.skia.Surface.Make(width, height);
    if (!surface) {
      throw new Error(`cannot create surface: width=${width}, height=${height}`);
    }
    const context = new PaintContext(this.graphics, surface.getCanvas(), pixelRatio);
    try {
      if (base) {
        context.canvas.drawImage(base.image, 0, 0);
      }
      context.canvas.scale(pixelRatio, pixelRatio);
      for (const frame of frames.slice(base?.frames.length)) {
        await paintDisplayList(context, frame.displayList, frame.opacity, frame === frames[0]);
      }
      return {viewport, frames, image: surface.makeImageSnapshot()};
    } finally {
      context.release();
      surface.dispose();
    }
  }
}

function splitFrames(frames: Frame[], isSplitByGroup: boolean): Frame[][] {
  const runs: Frame[][] = [];
  frames.forEach((frame, index) => {
    const previous = frames[index - 1];
    if (
      previous?.viewport === frame.viewport &&
      (!isSplitByGroup || previous.group === frame.group)
    ) {
      runs[runs.length - 1].push(frame);
    } else {
      runs.push([frame]);
    }
  });
  return runs;
}

function startsWithFrames(frames: Frame[], firstFrames: Frame[]): boolean {
  return firstFrames.every(
    ({viewport, displayList, opacity}, index) =>
      viewport === frames[index]?.viewport &&
      displayList === frames[index].displayList &&
      opacity === frames[index].opacity,
  );
}
