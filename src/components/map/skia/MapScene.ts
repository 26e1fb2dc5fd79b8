import {getScreenTransform, type Viewport} from '../../../model/viewport';
import {FrameScheduler, type FrameSet} from '../../../stores/map/FrameScheduler';
import type {FrameSource} from '../../../stores/map/frameSource';
import type {Graphics} from './PaintContext';
import {SheetPainter, type Sheet} from './SheetPainter';

/** The surroundings reach one screen in each direction, at a resolution that is cheap to draw. */
const SURROUNDINGS_SIZE_RATIO = 3;
const SURROUNDINGS_PIXEL_RATIO = 0.75;
/** They wait for the map to rest, so that they do not hold up the next gesture's frames. */
const SURROUNDINGS_DELAY_MS = 250;
/** A view that has moved by this fraction of its size, or zoomed by this factor, has drifted. */
const MAX_DRIFT_FRACTION = 0.4;
const MAX_DRIFT_ZOOM = 1.6;

export interface ScenePicture extends Omit<FrameSet, 'frames'> {
  /** The viewport that was last requested. */
  viewport: Viewport;
  /** Both are bottom first, and valid until the next picture. */
  sheets: Sheet[];
  surroundings: Sheet[];
}

interface SceneListener {
  onPicture(picture: ScenePicture): void;
  onError(error: unknown): void;
}

/** Schedules the frames of some sources and paints them, skipping those that are overtaken. */
class SheetPipeline {
  readonly scheduler = new FrameScheduler(
    frameSet => this.enqueue(frameSet),
    image => this.painter.paintAhead(image),
  );
  readonly painter: SheetPainter;
  private waitingFrameSet: FrameSet | null = null;
  isPainting = false;
  private isDisposed = false;

  constructor(
    graphics: Graphics,
    private readonly onPainted: (frameSet: FrameSet) => void,
    private readonly onError: (error: unknown) => void,
  ) {
    this.painter = new SheetPainter(graphics);
  }

  dispose(): void {
    this.isDisposed = true;
    this.waitingFrameSet = null;
    this.scheduler.dispose();
    if (!this.isPainting) {
      this.painter.dispose();
    }
  }

  private async enqueue(frameSet: FrameSet): Promise<void> {
    this.waitingFrameSet = frameSet;
    if (this.isPainting) {
      return;
    }
    this.isPainting = true;
    while (this.waitingFrameSet) {
      const current: FrameSet = this.waitingFrameSet;
      this.waitingFrameSet = null;
      await this.painter.paint(current.frames).catch(this.onError);
      if (this.isDisposed) {
        this.painter.dispose();
      } else {
        this.onPainted({
          ...current,
          isComplete: current.isComplete && !this.waitingFrameSet && this.scheduler.isComplete(),
        });
      }
    }
    this.isPainting = false;
    if (this.scheduler.isComplete()) {
      this.painter.discardDrafts();
    }
  }
}

/** Everything that one map draws: its viewport in full detail, and its surroundings coarsely. */
export class MapScene {
  private readonly detail: SheetPipeline;
  private readonly surroundings: SheetPipeline;
  private isDisposed = false;
  private sources: FrameSource[] = [];
  private viewport: Viewport | null = null;
  private surroundingsViewport: Viewport | null = null;
  private surroundingsTimer: ReturnType<typeof setTimeout> | undefined;
  private status: Omit<FrameSet, 'frames'> = {isComplete: false, errorsBySourceId: {}};

  constructor(graphics: Graphics, private readonly listener: SceneListener) {
    this.detail = new SheetPipeline(
      graphics,
      frameSet => this.handleDetail(frameSet),
      listener.onError,
    );
    this.surroundings = new SheetPipeline(graphics, () => this.publish(), listener.onError);
  }

  /** While the view `isMoving`, new frames are requested only once it has drifted. */
  update(sources: FrameSource[], viewport: Viewport, isMoving: boolean): void {
    if (this.isDisposed) {
      return;
    }
    const previous = this.viewport;
    const isKept =
      previous && (isMoving ? !hasDrifted(previous, viewport) : isSameViewport(previous, viewport));
    this.sources = sources;
    this.viewport = isKept ? previous : viewport;
    this.detail.scheduler.update(sources, this.viewport);
    clearTimeout(this.surroundingsTimer);
    this.status = {
      ...this.status,
      isComplete: this.status.isComplete && this.detail.scheduler.isComplete(),
    };
    if (this.status.isComplete && !isMoving) {
      this.scheduleSurroundings();
    }
  }

  isComplete(): boolean {
    return this.status.isComplete;
  }

  /** Requests again the frames that failed, as when the engine has restarted. */
  retry(): void {
    this.detail.scheduler.retry();
    this.surroundings.scheduler.retry();
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.surroundingsTimer);
    this.detail.dispose();
    this.surroundings.dispose();
  }

  private handleDetail({isComplete, errorsBySourceId}: FrameSet): void {
    this.status = {isComplete, errorsBySourceId};
    this.scheduleSurroundings();
    this.publish();
  }

  private scheduleSurroundings(): void {
    clearTimeout(this.surroundingsTimer);
    this.surroundingsTimer = setTimeout(() => this.updateSurroundings(), SURROUNDINGS_DELAY_MS);
  }

  private updateSurroundings(): void {
    const {viewport, surroundingsViewport: previous} = this;
    if (!viewport || this.detail.isPainting || this.detail.scheduler.isWaitingForEngine()) {
      return;
    }
    const widened = {
      ...viewport,
      width: viewport.width * SURROUNDINGS_SIZE_RATIO,
      height: viewport.height * SURROUNDINGS_SIZE_RATIO,
      pixelRatio: SURROUNDINGS_PIXEL_RATIO,
    };
    const isKept =
      previous && !hasDrifted(previous, widened, MAX_DRIFT_FRACTION / SURROUNDINGS_SIZE_RATIO);
    this.surroundingsViewport = isKept ? previous : widened;
    this.surroundings.scheduler.update(
      this.sources.filter(source => source.hasSurroundings),
      this.surroundingsViewport,
    );
  }

  private publish(): void {
    const {viewport} = this;
    if (viewport) {
      const isCurrent = (sheet: Sheet) => sheet.viewport.projection === viewport.projection;
      this.listener.onPicture({
        ...this.status,
        viewport,
        sheets: this.detail.painter.sheets.filter(isCurrent),
        surroundings: this.surroundings.painter.sheets.filter(isCurrent),
      });
    }
  }
}

function isSameViewport(first: Viewport, second: Viewport): boolean {
  return (Object.keys(first) as (keyof Viewport)[]).every(key => first[key] === second[key]);
}

function hasDrifted(from: Viewport, to: Viewport, maxFraction = MAX_DRIFT_FRACTION): boolean {
  const {scale, translateX, translateY} = getScreenTransform(from, to);
  const shiftX = translateX + (from.width * scale - to.width) / 2;
  const shiftY = translateY + (from.height * scale - to.height) / 2;
  return (
    from.projection !== to.projection ||
    Math.max(scale, 1 / scale) > MAX_DRIFT_ZOOM ||
    Math.abs(shiftX) + Math.abs(to.width - from.width) > to.width * maxFraction ||
    Math.abs(shiftY) + Math.abs(to.height - from.height) > to.height * maxFraction
  );
}
