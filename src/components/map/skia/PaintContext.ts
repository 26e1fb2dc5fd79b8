import type {
  BlendMode,
  ClipOp,
  FillType,
  FilterMode,
  FontHinting,
  MipmapMode,
  PaintStyle,
  SkCanvas,
  Skia,
  SkPaint,
  SkSurface,
  SkTypeface,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';
import {
  unstable_LowPriority as LOW_PRIORITY,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

import type {FontName} from '../../../model/style';

/**
 * The painters are handed Skia and import only its types, so that the render tests and the
 * benchmark run them without React Native. The compiler checks these values against its enums.
 */
const STROKE_STYLE: PaintStyle.Stroke = 1;
export const BUTT_CAP: StrokeCap.Butt = 0;
const ROUND_CAP: StrokeCap.Round = 1;
export const MITER_JOIN: StrokeJoin.Miter = 0;
const ROUND_JOIN: StrokeJoin.Round = 1;
export const EVEN_ODD_FILL: FillType.EvenOdd = 1;
export const NEAREST_FILTER: FilterMode.Nearest = 0;
export const LINEAR_FILTER: FilterMode.Linear = 1;
export const NO_MIPMAPS: MipmapMode.None = 0;
export const REPEAT_TILES: TileMode.Repeat = 1;
export const CLIP_OUTSIDE: ClipOp.Difference = 0;
export const CLIP_INSIDE: ClipOp.Intersect = 1;
export const REPLACE_PIXELS: BlendMode.Src = 1;
export const NO_HINTING: FontHinting.None = 0;

export type SkiaApi = typeof Skia;

export interface Graphics {
  skia: SkiaApi;
  loadTypeface(font: FontName): Promise<SkTypeface>;
}

interface Disposable {
  dispose(): void;
}

/** A long task on the app thread would delay taps, so painting pauses after this long. */
const MAX_SLICE_MS = 12;
/** A drawing call cannot pause, so one that covers a whole surface is split into bands. */
const MAX_BAND_PIXEL_COUNT = 30_000;

/** Returns a transparent surface, with its sides rounded to whole pixels. */
export function createSurface(skia: SkiaApi, width: number, height: number): SkSurface {
  const surface = skia.Surface.Make(
    Math.max(1, Math.round(width)),
    Math.max(1, Math.round(height)),
  );
  if (!surface) {
    throw new Error(`cannot create surface: width=${width}, height=${height}`);
  }
  return surface;
}

/** A canvas whose units are dp, and the Skia objects that were created to draw on it. */
export class PaintContext {
  readonly skia: SkiaApi;
  private readonly ownedObjects: Disposable[] = [];

  constructor(
    readonly graphics: Graphics,
    readonly canvas: SkCanvas,
    readonly pixelRatio: number,
    private sliceStart = Date.now(),
  ) {
    this.skia = graphics.skia;
  }

  /** Frees `object` in `release`. Skia's memory is not the garbage collector's to see. */
  own<Owned extends Disposable>(object: Owned): Owned {
    this.ownedObjects.push(object);
    return object;
  }

  release(): void {
    this.ownedObjects.splice(0).forEach(object => object.dispose());
  }

  isSliceOver(): boolean {
    return Date.now() - this.sliceStart > MAX_SLICE_MS;
  }

  /** Resumes after waiting events and React's renders. A timer would wait for the next frame. */
  async startNextSlice(): Promise<void> {
    await new Promise<void>(resolve => scheduleCallback(LOW_PRIORITY, () => resolve()));
    this.sliceStart = Date.now();
  }

  /** Calls `draw` for each value, letting other tasks run in between. */
  async drawEach<Value>(values: Value[], draw: (value: Value) => void): Promise<void> {
    for (const value of values) {
      if (this.isSliceOver()) {
        await this.startNextSlice();
      }
      draw(value);
    }
  }

  /** Calls `draw` once for each horizontal band of an area of pixels, clipped to that band. */
  drawInBands(width: number, height: number, draw: () => void): Promise<void> {
    const {canvas, skia} = this;
    const bandHeight = Math.ceil(MAX_BAND_PIXEL_COUNT / width);
    const tops = Array.from(
      {length: Math.ceil(height / bandHeight)},
      (_, index) => index * bandHeight,
    );
    return this.drawEach(tops, top => {
      canvas.save();
      canvas.clipRect(skia.XYWHRect(0, top, width, bandHeight), CLIP_INSIDE, false);
      draw();
      canvas.restore();
    });
  }

  /** Returns the paint of an image or a saved layer. */
  createOpacityPaint(opacity: number): SkPaint {
    const paint = this.own(this.skia.Paint());
    paint.setAlphaf(opacity);
    return paint;
  }

  createFillPaint(color: string, opacity = 1): SkPaint {
    const paint = this.own(this.skia.Paint());
    paint.setAntiAlias(true);
    paint.setColor(this.skia.Color(color));
    paint.setAlphaf(opacity);
    return paint;
  }

  createStrokePaint(color: string, width: number): SkPaint {
    const paint = this.createFillPaint(color);
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(ROUND_CAP);
    paint.setStrokeJoin(ROUND_JOIN);
    return paint;
  }
}
