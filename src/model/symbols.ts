import type {Style} from './style';

/**
 * Signs are authored and imported as SVG, and compiled to a flat list of paths. Skia, the picker
 * and a report then draw the same paths, and no markup of a user's file reaches any of them.
 */

/** Takes the color of the style: `SymbolStyle.color`, `patternColor` or the line's color. */
export const SIGN_COLOR = 'currentColor';
/** Takes `SymbolStyle.outlineColor`, and paints nothing when that is null. */
export const SIGN_OUTLINE_COLOR = 'outlineColor';

/** `SIGN_COLOR`, `SIGN_OUTLINE_COLOR`, a fixed `#rrggbb`, or null for no paint. */
export type SignPaint = string | null;

/** Strokes have round joins and caps. */
export interface SignShape {
  /** SVG path data in the coordinates of the sign, with every transform applied. */
  path: string;
  fill: SignPaint;
  /** Default: `nonzero`. */
  fillRule?: 'nonzero' | 'evenodd';
  stroke: SignPaint;
  strokeWidth: number;
}

/** A drawing in the box from (0, 0) to (`width`, `height`), with Y downward. */
export interface SignGraphic {
  /** For an area sign, the size of one pattern tile in dp. */
  width: number;
  height: number;
  /** The point that lies on the feature. A line runs through it toward positive X. */
  anchor: [x: number, y: number];
  /** Bottom first. */
  shapes: SignShape[];
}

export type SignKind = 'point' | 'line' | 'area';

export interface LocalizedName {
  en: string;
  ru: string;
}

export interface Sign {
  /** `<catalog id>/<name>`. Styles store it, so it never changes. */
  code: string;
  kind: SignKind;
  name: LocalizedName;
  /** The marker of a point or line sign, or the tile of an area sign. Null where `style` is all. */
  graphic: SignGraphic | null;
  /** The style parts that choosing the sign sets, such as the dashes and marker of a line. */
  style?: Partial<Style>;
}

export interface SignCatalog {
  id: string;
  name: LocalizedName;
  bundled: boolean;
  signs: Sign[];
}

export interface SignColors {
  color: string;
  outlineColor: string | null;
}

/** Returns the color that `paint` stands for, or null for no paint. */
export function resolveSignPaint(paint: SignPaint, colors: SignColors): string | null {
  if (paint === SIGN_COLOR) {
    return colors.color;
  }
  return paint === SIGN_OUTLINE_COLOR ? colors.outlineColor : paint;
}

/** Returns the factor that gives the longer side of `graphic` the length `size`. */
export function getSignScale(graphic: SignGraphic, size: number): number {
  return size / Math.max(graphic.width, graphic.height);
}
