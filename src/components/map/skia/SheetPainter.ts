import type {SkImage} from '@shopify/react-native-skia';

import type {Viewport} from '../../../model/viewport';
import type {EarlyImage, Frame} from '../../../stores/map/frameSource';
import {FrameDraft} from './FrameDraft';
import type {Graphics} from './PaintContext';
import {SheetSurface} from './SheetSurface';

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
  private readonly draftsBySourceId = new Map<string, FrameDraft>();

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

  /** Starts on a frame that a later call of `paint` will get. It may be called at any time. */
  paintAhead({sourceId, viewport, item, index}: EarlyImage): void {
    if (index === 0) {
      this.draftsBySourceId.get(sourceId)?.dispose();
      this.draftsBySourceId.set(sourceId, new FrameDraft(this.graphics, viewport));
    }
    this.draftsBySourceId.get(sourceId)?.add(item);
  }

  discardDrafts(): void {
    this.draftsBySourceId.forEach(draft => draft.dispose());
    this.draftsBySourceId.clear();
  }

  dispose(): void {
    this.discardDrafts();
    this.replaceSheets([]);
  }

  private replaceSheets(sheets: Sheet[]): void {
    this.sheets.filter(sheet => !sheets.includes(sheet)).forEach(sheet => sheet.image.dispose());
    this.sheets = sheets;
  }

  /** `base` already holds the first of `frames`. */
  private async paintSheet(frames: Frame[], base: Sheet | undefined): Promise<Sheet> {
    const [firstFrame] = frames;
    const {viewport} = firstFrame;
    const isStartedByFrame = !base && firstFrame.opacity === 1;
    const surface = isStartedByFrame
      ? await this.paintAlone(firstFrame)
      : new SheetSurface(this.graphics, viewport);
    try {
      if (base) {
        await surface.paintImage(base.image, 1);
      }
      for (const frame of frames.slice(isStartedByFrame ? 1 : base?.frames.length)) {
        await this.paintOver(surface, frame);
      }
      return {viewport, frames, image: surface.createImage()};
    } finally {
      surface.dispose();
    }
  }

  /** A translucent frame is blended as a whole, so that its items do not show through each other. */
  private async paintOver(surface: SheetSurface, frame: Frame): Promise<void> {
    if (frame.opacity === 1 && !this.findDraft(frame)) {
      await surface.paintItems(frame.displayList.items, frame.displayList.signs);
      return;
    }
    const frameSurface = await this.paintAlone(frame);
    const image = frameSurface.createImage();
    frameSurface.dispose();
    await surface.paintImage(image, frame.opacity).finally(() => image.dispose());
  }

  /** Returns a surface with the items of `frame`, at full opacity. The caller must dispose it. */
  private async paintAlone(frame: Frame): Promise<SheetSurface> {
    const {items, signs} = frame.displayList;
    const draft = await this.takeDraft(frame);
    const surface = draft?.surface ?? new SheetSurface(this.graphics, frame.viewport);
    try {
      await surface.paintItems(items.slice(draft?.items.length), signs);
      return surface;
    } catch (error) {
      surface.dispose();
      throw error;
    }
  }

  private findDraft(frame: Frame): [sourceId: string, draft: FrameDraft] | undefined {
    return [...this.draftsBySourceId].find(([, draft]) => draft.isPrefixOf(frame));
  }

  private async takeDraft(frame: Frame): Promise<FrameDraft | null> {
    const entry = this.findDraft(frame);
    if (!entry) {
      return null;
    }
    const [sourceId, draft] = entry;
    this.draftsBySourceId.delete(sourceId);
    if (await draft.waitForPainting()) {
      return draft;
    }
    draft.dispose();
    return null;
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
