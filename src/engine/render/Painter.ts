import type {DisplayItem, ImageItem} from '../../model/displayList';
import type {Bounds} from '../../model/geometry';
import type {RenderTarget} from '../../model/protocol/map';
import type {Style, StrokeStyle} from '../../model/style';
import type {Size} from '../../model/viewport';
import type {ScreenShape} from './shapes/ScreenShape';

/** Receives the parts of features in screen coordinates. It may overwrite a `shape`. */
export interface ShapeSink<Context> {
  addPolygon(shape: ScreenShape, context: Context): void;
  addLine(shape: ScreenShape, context: Context): void;
  addPoint(x: number, y: number, context: Context): void;
}

/** Turns styled shapes into display items. Shapes with equal styles must share one object. */
export interface Painter extends ShapeSink<Style> {
  /** Vertices within about this many dp of a straight run need not be passed. */
  readonly tolerance: number;
  finish(): DisplayItem[];
}

/** A `RenderTarget` as the painting functions take it. */
export interface PaintTarget extends RenderTarget {
  /** Takes each image of a dense frame as soon as it is done. Such an image is not returned. */
  sendImage?(image: ImageItem): void;
}

/** Returns the viewport rectangle in dp, widened on each side by `margin`. */
export function getScreenBox({width, height}: Size, margin: number): Bounds {
  return [-margin, -margin, width + margin, height + margin];
}

export function getOuterStrokeWidth({width, casing}: StrokeStyle): number {
  return width > 0 ? width + 2 * (casing?.width ?? 0) : 0;
}

/** Returns how many dp beyond its geometry a feature in `style` can paint. */
export function getStyleReach({outline, line, symbol}: Style): number {
  const getStrokeReach = (stroke: StrokeStyle) =>
    Math.max(getOuterStrokeWidth(stroke) / 2, stroke.marker?.size ?? 0);
  // A sign with its anchor on an edge reaches its whole size in that direction.
  const symbolReach = symbol.code === null ? symbol.size * 0.6 : symbol.size * Math.SQRT2;
  return Math.max(getStrokeReach(outline), getStrokeReach(line), symbolReach);
}

/** Rounds a coordinate or angle for a display list, whose size is what the bridge costs. */
export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
