/** Colors are `#rrggbb`. Sizes and widths are in dp. */

export interface FillStyle {
  /** Null leaves the area transparent under the pattern. */
  color: string | null;
  opacity: number;
  /** Code of an area sign that is tiled over the fill. */
  pattern: string | null;
  patternColor: string;
}

export interface StrokeStyle {
  color: string;
  /** Zero draws no line. */
  width: number;
  /** Alternating dash and gap lengths. */
  dash: number[] | null;
  /** A wider line under the stroke; `width` is added on each side. */
  casing: {color: string; width: number} | null;
  /** A sign repeated along the line and rotated with it. */
  marker: {code: string; size: number; interval: number} | null;
}

export interface SymbolStyle {
  /** Code of a point sign, or null for a plain circle. */
  code: string | null;
  size: number;
  color: string;
  outlineColor: string | null;
  /** Clockwise, in degrees. */
  rotation: number;
}

export type FontName = 'sans' | 'sans-bold' | 'sans-italic' | 'mono';

export interface TextStyle {
  font: FontName;
  size: number;
  color: string;
  haloColor: string | null;
}

/** A layer may mix geometry types, so a style has a part for each. */
export interface Style {
  fill: FillStyle;
  outline: StrokeStyle;
  line: StrokeStyle;
  symbol: SymbolStyle;
  text: TextStyle;
}

/** The style of single features. Absent parts come from the layer default. */
export interface FeatureStyle extends Partial<Style> {
  /** The MapInfo clauses that the style was read from, such as `Pen (1,2,0)`, for export. */
  mapInfo?: {pen?: string; brush?: string; symbol?: string; font?: string};
}

export interface LabelRule extends TextStyle {
  /** SQL expression over the fields of the layer. */
  expression: string;
  placement: 'center' | 'above' | 'along';
  /** The largest scale denominator at which the labels are drawn. Absent for no limit. */
  maxScale?: number;
}
