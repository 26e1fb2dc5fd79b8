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
  SkTypeface,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import type {FontName} from '../../../model/style';

/**
 * The painters are handed Skia and import only its types, so that the render tests and the
 * benchmark run them without React Native. The compiler checks these values against its enums.
 */
export const STROKE_STYLE: PaintStyle.Stroke = 1;
export const BUTT_CAP: StrokeCap.Butt = 0;
export const ROUND_CAP: StrokeCap.Round = 1;
export const ROUND_JOIN: StrokeJoin.Round = 1;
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

/** A canvas whose units are dp, and the Skia objects that were created to draw on it. */
export class PaintContext {
  readonly skia: SkiaApi;
  private readonly ownedObjects: Disposable[] = [];
  private sliceStart = Date.now();

  constructor(readonly graphics: Graphics, readonly canvas: SkCanvas, readonly pixelRatio: number) {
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

  async startNextSlice(): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    this.sliceStart = Date.now();
  }

  /** Calls `draw` for each value, letting other tasks run in between. */
  async drawEach<Value>(values: Value[], draw: (value: Value) => void): Promise<void> {
    for (const value of values) {
      draw(value);
      if (this.isSliceOver()) {
        await this.startNextSlice();
      }
    }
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
