import type {AttributeValue} from './feature';
import type {LayerBase} from './layer';
import type {Style} from './style';

/**
 * Themes refer to fields of the base layer by `Field.column`, which survives a rename.
 * Colors are `#rrggbb` and sizes are dp.
 */

export type ClassificationMethod = 'equal' | 'quantile' | 'natural' | 'manual';

/** Colors each feature by the class of its value. Features with a null value are not drawn. */
export interface RangesTheme {
  type: 'ranges';
  column: string;
  method: ClassificationMethod;
  /** Ascending: the minimum, then the inclusive upper bound of each class. */
  breaks: number[];
  /** One per class. */
  colors: string[];
}

/** Colors each feature by its value. */
export interface IndividualTheme {
  type: 'individual';
  column: string;
  categories: {value: AttributeValue; color: string}[];
  /** For values without a category; null leaves them undrawn. */
  otherColor: string | null;
}

export interface ChartSeries {
  column: string;
  color: string;
}

/** A bar per series. Negative values hang below the baseline. */
export interface BarsTheme {
  type: 'bars';
  series: ChartSeries[];
  /** A bar of `referenceValue` is `size` high. */
  referenceValue: number;
  size: number;
}

/** A sector per series. Null and negative values count as zero. */
export interface PiesTheme {
  type: 'pies';
  series: ChartSeries[];
  /** A pie of this total has the diameter `size`, by area. Null gives all pies that diameter. */
  referenceValue: number | null;
  size: number;
}

/** A marker whose area is proportional to the absolute value. */
export interface SymbolsTheme {
  type: 'symbols';
  column: string;
  /** Code of a point sign, or null for a circle. */
  code: string | null;
  color: string;
  negativeColor: string;
  /** A marker of `referenceValue` is `size` wide. */
  referenceValue: number;
  size: number;
}

/** `getDotCount` dots inside each polygon. */
export interface DotDensityTheme {
  type: 'dotDensity';
  column: string;
  dotValue: number;
  color: string;
  size: number;
}

export type Theme =
  | RangesTheme
  | IndividualTheme
  | BarsTheme
  | PiesTheme
  | SymbolsTheme
  | DotDensityTheme;

export type ThemeType = Theme['type'];

/** Draws the features of its base layer, within that layer's filter, as they are now. */
export interface ThematicLayer extends LayerBase {
  kind: 'thematic';
  baseLayerId: string;
  theme: Theme;
}

/** The most dots that one dot density map may have. */
export const MAX_DOT_COUNT = 1_000_000;

/** Smaller markers and pies would not be seen. */
const MIN_GRADUATED_SIZE = 3;
/** An edit can add a value far above `referenceValue`; its marker must not cover the map. */
export const MAX_REFERENCE_SIZE_RATIO = 2;

/** Returns the class of `value`. Values beyond the breaks take the first or the last class. */
export function getClassIndex(breaks: number[], value: number): number {
  let classIndex = 0;
  while (classIndex < breaks.length - 2 && value > breaks[classIndex + 1]) {
    classIndex++;
  }
  return classIndex;
}

/** Returns the width of a marker or pie whose area is proportional to `value`. */
export function getGraduatedSize(value: number, referenceValue: number, size: number): number {
  const ratio = referenceValue > 0 ? Math.sqrt(Math.abs(value) / referenceValue) : 1;
  return Math.max(MIN_GRADUATED_SIZE, size * Math.min(ratio, MAX_REFERENCE_SIZE_RATIO));
}

export function getDotCount(value: number, dotValue: number): number {
  return value > 0 && dotValue > 0 ? Math.floor(value / dotValue) : 0;
}

export function listThemeColumns(theme: Theme): string[] {
  return 'series' in theme ? theme.series.map(series => series.column) : [theme.column];
}

/** Separates the bars, sectors and markers of a theme from each other. */
export const THEME_OUTLINE_COLOR = '#ffffff';

/** A thinner line does not show its color. */
const MIN_CLASS_LINE_WIDTH = 2;

/** Returns the style of one class or category: the base layer's default in `color`. */
export function createClassStyle(baseStyle: Style, color: string): Style {
  const {fill, line, symbol} = baseStyle;
  return {
    ...baseStyle,
    fill: {...fill, color, opacity: 1, pattern: null},
    line: {...line, color, width: Math.max(line.width, MIN_CLASS_LINE_WIDTH)},
    symbol: {...symbol, color},
  };
}
