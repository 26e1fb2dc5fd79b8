import type {ImageItem} from '../../../model/displayList';
import type {Bounds} from '../../../model/geometry';
import type {StrokeStyle, Style, SymbolStyle} from '../../../model/style';
import type {Viewport} from '../../../model/viewport';
import {encodeBase64} from '../../io/encodeBase64';
import {getOuterStrokeWidth} from '../Painter';
import type {Painter} from '../Painter';
import {clipLines, clipPolygon} from '../shapes/clipShape';
import type {ScreenShape} from '../shapes/ScreenShape';
import {containsPoint} from '../shapes/walkPaths';
import {getAllRows} from './bands';
import {DiscStamp} from './DiscStamp';
import {encodePalettePng} from './encodePalettePng';
import {fillPolygon} from './fillPolygon';
import {AREA_SHIFT, blendInk, FULL_COVERAGE, INK_SHIFT, PixelSurface} from './PixelSurface';
import {strokePaths} from './strokePaths';
import {toPaletteImage, type PixelWindow} from './toPaletteImage';

const TOLERANCE_PIXELS = 0.4;
const MAX_REACH_DP = 32;
/** An outline is thinned to this fraction of a small polygon, so that the fill still shows. */
const MAX_OUTLINE_FRACTION = 1 / 12;
/** A fill is not antialiased: a thin edge softens it, and keeps slivers from vanishing. */
const FILL_EDGE_PIXELS = 0.6;
/** Wider lines get round joins. */
const MAX_UNJOINED_WIDTH_PIXELS = 3;
const MARKER_OUTLINE_FRACTION = 0.1;
/** Of larger discs in one style, one is drawn per cell of `DISC_CELL_FRACTION` of a diameter. */
const MAX_UNTHINNED_DIAMETER_PIXELS = 6;
const DISC_CELL_FRACTION = 1 / 3;

/** An antialiased line or disc. Sizes are in pixels. */
interface Pen {
  inkBits: number;
  width: number;
}

interface Disc extends Pen {
  stamp: DiscStamp;
}

interface PixelStyle {
  style: Style;
  areaBits: number | null;
  /** Bottom first. */
  outlinePens: Pen[];
  linePens: Pen[];
  /** Prepared for the first point. */
  discs: Disc[] | null;
}

/**
 * Paints into pixels and returns palette PNGs. It is for more features than paths can carry;
 * they are then a few pixels wide, so dashes and patterns are left out and signs become discs.
 */
export class DensePainter implements Painter {
  readonly tolerance: number;
  private readonly surface: PixelSurface;
  private readonly pixelRatio: number;
  /** Pixels around the viewport, which spare every drawing loop its bounds checks. */
  private readonly padding: number;
  /** The row of the surface at which the viewport starts. */
  private readonly originY: number;
  private readonly maxPenWidth: number;
  private readonly box: Bounds;
  private readonly paintedBounds = Float64Array.of(Infinity, Infinity, -Infinity, -Infinity);
  private readonly pixelStyles = new Map<Style, PixelStyle>();
  private lastPixelStyle: PixelStyle | null = null;
  private readonly stamps = new Map<number, DiscStamp>();
  /** For each pixel, the disc ink last drawn in the thinning cell that starts there. */
  private discInks: Uint8Array | null = null;

  /** Paints only `rows` of the viewport. */
  constructor(viewport: Viewport, reach: number, rows = getAllRows(viewport)) {
    const {pixelRatio} = viewport;
    const reachPixels = Math.ceil(Math.min(reach, MAX_REACH_DP) * pixelRatio) + 1;
    this.tolerance = TOLERANCE_PIXELS / pixelRatio;
    this.pixelRatio = pixelRatio;
    this.maxPenWidth = 2 * reachPixels;
    this.padding = 3 * reachPixels + 2;
    this.originY = this.padding - rows.top;
    const columnCount = Math.round(viewport.width * pixelRatio);
    this.surface = new PixelSurface(columnCount + 2 * this.padding, rows.height + 2 * this.padding);
    const inset = this.padding - reachPixels;
    this.box = [inset, inset, this.surface.width - inset, this.surface.height - inset];
  }

  addPolygon(screenShape: ScreenShape, style: Style): void {
    const shape = this.toPixels(screenShape, clipPolygon);
    if (!shape) {
      return;
    }
    const {areaBits, outlinePens} = this.getPixelStyle(style);
    if (areaBits !== null) {
      // With the outline's ink already set, drawing the outline only adds coverage.
      fillPolygon(this.surface, shape, areaBits | (outlinePens[0]?.inkBits ?? 0));
    }
    const maxWidth = Math.max(1, screenShape.getExtent() * MAX_OUTLINE_FRACTION);
    for (const {inkBits, width} of outlinePens) {
      this.stroke(shape, true, Math.min(width, maxWidth), inkBits);
    }
  }

  addLine(screenShape: ScreenShape, style: Style): void {
    const shape = this.toPixels(screenShape, clipLines);
    if (!shape) {
      return;
    }
    for (const {inkBits, width} of this.getPixelStyle(style).linePens) {
      this.stroke(shape, false, width, inkBits);
    }
  }

  addPoint(screenX: number, screenY: number, style: Style): void {
    const x = screenX * this.pixelRatio + this.padding;
    const y = screenY * this.pixelRatio + this.originY;
    if (!containsPoint(this.box, x, y)) {
      return;
    }
    const discs = (this.getPixelStyle(style).discs ??= this.createDiscs(style.symbol));
    if (this.claimDiscCell(x, y, discs[discs.length - 1])) {
      this.extendPaintedBounds(x, y, x, y);
      for (let index = 0; index < discs.length; index++) {
        discs[index].stamp.draw(x, y, discs[index].inkBits);
      }
    }
  }

  finish(): ImageItem[] {
    return [...this.encodeImages(Infinity)];
  }

  /** Yields horizontal strips of about `maxPixelCount` pixels, topmost first. */
  *encodeImages(maxPixelCount: number): Generator<ImageItem> {
    const {surface, padding, paintedBounds, maxPenWidth} = this;
    const left = Math.max(padding, Math.floor(paintedBounds[0] - maxPenWidth));
    const top = Math.max(padding, Math.floor(paintedBounds[1] - maxPenWidth));
    const width =
      Math.min(surface.width - padding, Math.ceil(paintedBounds[2] + maxPenWidth)) - left;
    const height =
      Math.min(surface.height - padding, Math.ceil(paintedBounds[3] + maxPenWidth)) - top;
    const stripHeight = Math.min(height, Math.ceil(maxPixelCount / width));
    for (let row = 0; width > 0 && row < height; row += stripHeight) {
      yield this.encodeImage({
        left,
        top: top + row,
        width,
        height: Math.min(stripHeight, height - row),
      });
    }
  }

  private encodeImage(window: PixelWindow): ImageItem {
    const {padding, originY, pixelRatio} = this;
    return {
      type: 'image',
      mimeType: 'image/png',
      base64: encodeBase64(encodePalettePng(toPaletteImage(this.surface, window))),
      x: (window.left - padding) / pixelRatio,
      y: (window.top - originY) / pixelRatio,
      width: window.width / pixelRatio,
      height: window.height / pixelRatio,
    };
  }

  /** Converts `shape` from dp to surface pixels and clips it. Returns null when nothing is left. */
  private toPixels(shape: ScreenShape, clip: typeof clipPolygon): ScreenShape | null {
    const {coordinates, coordinateCount, bounds} = shape;
    this.convertToPixels(coordinates, coordinateCount);
    this.convertToPixels(bounds, bounds.length);
    const clipped = shape.intersects(this.box) ? clip(shape, this.box) : null;
    if (!clipped || clipped.pathCount === 0) {
      return null;
    }
    this.extendPaintedBounds(
      clipped.bounds[0],
      clipped.bounds[1],
      clipped.bounds[2],
      clipped.bounds[3],
    );
    return clipped;
  }

  private convertToPixels(coordinates: Float64Array, count: number): void {
    const {pixelRatio, padding, originY} = this;
    for (let index = 0; index < count; index += 2) {
      coordinates[index] = coordinates[index] * pixelRatio + padding;
      coordinates[index + 1] = coordinates[index + 1] * pixelRatio + originY;
    }
  }

  private stroke(shape: ScreenShape, isClosed: boolean, width: number, inkBits: number): void {
    const {coordinates} = shape;
    if (shape.getExtent() < 1) {
      // The shape may pass no pixel center, and would vanish.
      const index = (coordinates[1] | 0) * this.surface.width + (coordinates[0] | 0);
      blendInk(this.surface.pixels, index, inkBits, (Math.min(1, width) * FULL_COVERAGE) | 0);
    } else {
      strokePaths(this.surface, shape, isClosed, width, inkBits);
    }
    if (!isClosed && width > MAX_UNJOINED_WIDTH_PIXELS) {
      const stamp = this.getStamp(width);
      for (let index = 0; index < shape.coordinateCount; index += 2) {
        stamp.draw(coordinates[index], coordinates[index + 1], inkBits);
      }
    }
  }

  /** Returns false when a large disc of the same ink is already drawn at nearly this point. */
  private claimDiscCell(x: number, y: number, {inkBits, width}: Pen): boolean {
    if (width <= MAX_UNTHINNED_DIAMETER_PIXELS) {
      return true;
    }
    this.discInks ??= new Uint8Array(this.surface.pixels.length);
    const cellSize = Math.round(width * DISC_CELL_FRACTION);
    // Cells count from the top of the viewport, so that neighboring bands keep the same discs.
    const cellTop = Math.floor((y - this.originY) / cellSize) * cellSize + this.originY;
    const index = cellTop * this.surface.width + (x | 0) - ((x | 0) % cellSize);
    const isFree = this.discInks[index] !== inkBits >> INK_SHIFT;
    this.discInks[index] = inkBits >> INK_SHIFT;
    return isFree;
  }

  private extendPaintedBounds(minX: number, minY: number, maxX: number, maxY: number): void {
    const {paintedBounds} = this;
    paintedBounds[0] = Math.min(paintedBounds[0], minX);
    paintedBounds[1] = Math.min(paintedBounds[1], minY);
    paintedBounds[2] = Math.max(paintedBounds[2], maxX);
    paintedBounds[3] = Math.max(paintedBounds[3], maxY);
  }

  private getStamp(diameter: number): DiscStamp {
    let stamp = this.stamps.get(diameter);
    if (!stamp) {
      stamp = new DiscStamp(this.surface, diameter);
      this.stamps.set(diameter, stamp);
    }
    return stamp;
  }

  private getPixelStyle(style: Style): PixelStyle {
    if (this.lastPixelStyle?.style !== style) {
      this.lastPixelStyle = this.pixelStyles.get(style) ?? this.createPixelStyle(style);
      this.pixelStyles.set(style, this.lastPixelStyle);
    }
    return this.lastPixelStyle;
  }

  private createPixelStyle(style: Style): PixelStyle {
    const {fill, outline, line} = style;
    const outlinePens = this.listStrokePens(outline);
    if (outlinePens.length === 0 && fill.color && fill.opacity === 1) {
      outlinePens.push(this.createPen(fill.color, FILL_EDGE_PIXELS / this.pixelRatio));
    }
    return {
      style,
      areaBits: fill.color ? this.surface.getPaint(fill.color, fill.opacity) << AREA_SHIFT : null,
      outlinePens,
      linePens: this.listStrokePens(line),
      discs: null,
    };
  }

  private createDiscs({size, color, outlineColor}: SymbolStyle): Disc[] {
    const pens = outlineColor
      ? [
          this.createPen(outlineColor, size * (1 + MARKER_OUTLINE_FRACTION)),
          this.createPen(color, size * (1 - MARKER_OUTLINE_FRACTION)),
        ]
      : [this.createPen(color, size)];
    return pens.map(({inkBits, width}) => ({inkBits, width, stamp: this.getStamp(width)}));
  }

  private listStrokePens(stroke: StrokeStyle): Pen[] {
    const {color, width, casing, marker} = stroke;
    if (width <= 0) {
      return marker ? [this.createPen(color, 1 / this.pixelRatio)] : [];
    }
    const pen = this.createPen(color, width);
    return casing ? [this.createPen(casing.color, getOuterStrokeWidth(stroke)), pen] : [pen];
  }

  private createPen(color: string, widthDp: number): Pen {
    return {
      inkBits: this.surface.getPaint(color) << INK_SHIFT,
      width: Math.min(this.maxPenWidth, widthDp * this.pixelRatio),
    };
  }
}
