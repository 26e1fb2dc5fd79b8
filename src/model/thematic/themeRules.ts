import {AppError} from '../errors/AppError';
import type {AttributeValue} from '../feature';
import type {VectorLayer} from '../layer';
import type {NumericSummary} from '../protocol/thematic';
import {MAX_DOT_COUNT} from '../thematicLayer';
import type {IndividualTheme, RangesTheme, Theme, ThemeType} from '../thematicLayer';
import {findRamp, getCategoryColor, getClassColors, type RampChoice} from './palettes';
import {roundUpToSeries} from './roundNumbers';

export const THEME_TYPES: ThemeType[] = [
  'ranges',
  'individual',
  'symbols',
  'bars',
  'pies',
  'dotDensity',
];

export const DEFAULT_CLASS_COUNT = 5;
export const OTHER_VALUES_COLOR = '#c4c4c4';

const MAX_SERIES_COUNT = 8;
const DEFAULT_RAMP: RampChoice = {name: 'orangeRed', isReversed: false};
const POSITIVE_COLOR = '#0072b2';
const NEGATIVE_COLOR = '#d55e00';
const DOT_COLOR = '#882255';
const DEFAULT_SIZES = {bars: 36, pies: 36, symbols: 28, dotDensity: 2.5};
/** The suggested dot value aims at this many dots for each feature, within the two limits. */
const SUGGESTED_DOTS = {perFeature: 10, min: 2000, max: MAX_DOT_COUNT / 2};
const MIDPOINT_SIGNIFICANT_DIGITS = 12;

export function getFieldCountRange(type: ThemeType): {min: number; max: number} {
  if (type === 'bars' || type === 'pies') {
    return {min: type === 'pies' ? 2 : 1, max: MAX_SERIES_COUNT};
  }
  return {min: 1, max: 1};
}

export function isThemeTypeAvailable(type: ThemeType, layer: VectorLayer): boolean {
  return type !== 'dotDensity' || layer.geometryKinds.includes('polygon');
}

/** Keeps the colors when their count fits, else the ramp that they came from. */
export function setBreaks(theme: RangesTheme, breaks: number[]): RangesTheme {
  const classCount = breaks.length - 1;
  const colors =
    classCount === theme.colors.length
      ? theme.colors
      : getClassColors(findRamp(theme.colors) ?? DEFAULT_RAMP, classCount);
  return {...theme, breaks, colors};
}

export function createRangesTheme(column: string, breaks: number[]): RangesTheme {
  const colors = getClassColors(DEFAULT_RAMP, breaks.length - 1);
  return {type: 'ranges', column, method: 'quantile', breaks, colors};
}

export function createIndividualTheme(column: string, values: AttributeValue[]): IndividualTheme {
  const categories = values.map((value, index) => ({value, color: getCategoryColor(index)}));
  return {type: 'individual', column, categories, otherColor: OTHER_VALUES_COLOR};
}

/** Returns a round dot value that gives a readable map within `MAX_DOT_COUNT`. */
export function suggestDotValue({positiveSum, valueCount}: NumericSummary): number {
  const {perFeature, min, max} = SUGGESTED_DOTS;
  const dotCount = Math.min(max, Math.max(min, valueCount * perFeature));
  if (positiveSum === 0) {
    return 1;
  }
  // A fractional dot value suits only values that are fractions themselves.
  const leastDotValue = positiveSum >= valueCount ? 1 : 0;
  return Math.max(leastDotValue, roundUpToSeries(positiveSum / dotCount));
}

/** Returns a theme whose markers, charts or dots are scaled to the values of `summary`. */
export function createScaledTheme(
  type: keyof typeof DEFAULT_SIZES,
  columns: string[],
  summary: NumericSummary,
): Theme {
  const size = DEFAULT_SIZES[type];
  const [column] = columns;
  const referenceValue = Math.max(summary.max, -summary.min) || 1;
  const series = columns.map((name, index) => ({column: name, color: getCategoryColor(index)}));
  switch (type) {
    case 'bars':
      return {type, series, referenceValue, size};
    case 'pies':
      return {type, series, referenceValue: summary.maxTotal || null, size};
    case 'symbols': {
      const negativeColor = summary.min < 0 ? NEGATIVE_COLOR : POSITIVE_COLOR;
      return {type, column, code: null, color: POSITIVE_COLOR, negativeColor, referenceValue, size};
    }
    case 'dotDensity':
      return {type, column, dotValue: suggestDotValue(summary), color: DOT_COLOR, size};
  }
}

/** Returns the breaks of `innerBounds`, with the ends widened to hold them and all the values. */
export function encloseBounds(innerBounds: number[], {min, max}: NumericSummary): number[] {
  const finiteBounds = innerBounds.filter(Number.isFinite);
  return [Math.min(min, ...finiteBounds), ...innerBounds, Math.max(max, ...finiteBounds)];
}

/** Halves the widest class. */
export function addBreak(breaks: number[]): number[] {
  const widths = breaks.slice(1).map((upper, index) => upper - breaks[index] || 0);
  const index = widths.indexOf(Math.max(...widths));
  const midpoint = breaks[index] + widths[index] / 2;
  const bound = Number(midpoint.toPrecision(MIDPOINT_SIGNIFICANT_DIGITS));
  return [...breaks.slice(0, index + 1), bound, ...breaks.slice(index + 1)];
}

/** Merges the last two classes. */
export function removeBreak(breaks: number[]): number[] {
  return breaks.filter((_bound, index) => index !== breaks.length - 2);
}

/** For an inner bound. The first one may equal the minimum, which then is a class of its own. */
export function isBoundValid(breaks: number[], index: number): boolean {
  return Number.isFinite(breaks[index]) && (index === 1 || !(breaks[index] <= breaks[index - 1]));
}

/** Returns the refusal of a positive `dotValue` that could give more than `MAX_DOT_COUNT` dots. */
export function findDotValueError(dotValue: number, summary: NumericSummary): AppError | null {
  const dotCount = Math.floor(summary.positiveSum / dotValue);
  if (dotCount <= MAX_DOT_COUNT) {
    return null;
  }
  return new AppError(
    'dotValueTooSmall',
    `too many dots: dotValue=${dotValue}, dotCount=${dotCount}, limit=${MAX_DOT_COUNT}`,
    {dotCount, limit: MAX_DOT_COUNT},
  );
}

/** False while a typed bound or dot value is missing (NaN) or unusable. */
export function isThemeValid(theme: Theme, summary: NumericSummary | null): boolean {
  if (theme.type === 'ranges') {
    return theme.breaks
      .slice(1, -1)
      .every((_bound, index) => isBoundValid(theme.breaks, index + 1));
  }
  if (theme.type === 'dotDensity') {
    return theme.dotValue > 0 && summary !== null && !findDotValueError(theme.dotValue, summary);
  }
  return true;
}
