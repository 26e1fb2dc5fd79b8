import {createSolidStroke} from '../../../model/defaultStyle';
import type {
  FeatureStyle,
  FillStyle,
  FontName,
  StrokeStyle,
  SymbolStyle,
  TextStyle,
} from '../../../model/style';
import {hasFlag} from '../common/binary';

/** The style clauses of the MapInfo Data Interchange Format, mapped onto our styles. */

export type StyleClauses = NonNullable<FeatureStyle['mapInfo']>;

/** MapInfo 3.0 symbols by number. 38 to 43 are hollow, and 44 to 46 have a shadow. */
export const SYMBOL_SIGN_CODES: Record<number, string> = {
  32: 'basic/square',
  33: 'basic/diamond',
  34: 'basic/circle',
  35: 'basic/star',
  36: 'basic/triangle',
  37: 'basic/triangle-down',
  38: 'basic/square',
  39: 'basic/diamond',
  40: 'basic/circle',
  41: 'basic/star',
  42: 'basic/triangle',
  43: 'basic/triangle-down',
  44: 'basic/square',
  45: 'basic/triangle',
  46: 'basic/circle',
  49: 'basic/cross',
  50: 'basic/diagonal-cross',
  51: 'basic/asterisk',
};
const HOLLOW_SHAPES = {first: 38, last: 43};

export const BRUSH_SIGN_CODES: Record<number, string> = {
  3: 'basic/hatch-horizontal',
  4: 'basic/hatch-vertical',
  5: 'basic/hatch-rising',
  6: 'basic/hatch-falling',
  7: 'basic/hatch-grid',
  8: 'basic/hatch-cross',
};
/** Stands for MapInfo's bitmap patterns, from number 12 on. */
const OTHER_BRUSH_SIGN_CODE = 'basic/hatch-dots';

export const PEN_PATTERN = {none: 1, solid: 2, cased: 63};
export const BRUSH_PATTERN = {none: 1, solid: 2};
const SYMBOL_SHAPE = {blank: 31, last: 67};
/** Bits of the style argument in a `Font` clause. */
export const FONT_STYLE = {bold: 1, italic: 2, halo: 256};

/** Pen widths up to this one are pixels; above it, the excess is tenths of a point. */
export const PEN_POINT_WIDTH_BASE = 10;
export const DP_PER_POINT = 4 / 3;

/** Dash and gap lengths by pen pattern, in pen widths. */
export const PEN_DASHES: Record<number, number[]> = {
  3: [1, 1],
  4: [2, 1],
  5: [3, 1],
  6: [6, 1],
  7: [12, 2],
  8: [24, 4],
  9: [4, 3],
  10: [1, 4],
  11: [4, 6],
  12: [6, 4],
  13: [12, 12],
  14: [8, 2, 1, 2],
  15: [12, 1, 1, 1],
  16: [12, 1, 3, 1],
  17: [24, 6, 4, 6],
  18: [24, 3, 3, 3, 3, 3],
  19: [24, 3, 3, 3, 3, 3, 3, 3],
  20: [6, 3, 1, 3, 1, 3],
  21: [12, 2, 1, 2, 1, 2],
  22: [12, 2, 1, 2, 1, 2, 1, 2],
  23: [4, 1, 1, 1],
  24: [4, 1, 1, 1, 1, 1],
  25: [4, 1, 1, 1, 2, 1, 1, 1],
};

/** This font holds the MapInfo 3.0 symbols, each one code higher. */
const STANDARD_SYMBOL_FONT = /^MapInfo Symbols$/i;
const MONOSPACE_FONT = /courier|mono|consol/i;
const DEFAULT_SYMBOL_SIZE = 12;
const DEFAULT_FONT_SIZE = 12;
const BLACK = '#000000';
const WHITE = '#ffffff';

/** Returns the arguments of a clause such as `Font ("Arial",1,0,255)`, numbers as numbers. */
export function parseClauseArguments(clause: string): (number | string)[] {
  const tokens = clause.slice(clause.indexOf('(') + 1).match(/"[^"]*"|[^\s,()]+/g) ?? [];
  return tokens.map(token => (token.startsWith('"') ? token.slice(1, -1) : Number(token) || 0));
}

export function formatClause(keyword: string, values: (number | string)[]): string {
  const texts = values.map(value =>
    typeof value === 'string' ? `"${value.replaceAll('"', '')}"` : value,
  );
  return `${keyword} (${texts.join(',')})`;
}

function formatColor(rgb: number | string | undefined): string {
  const value = Math.trunc(Math.abs(Number(rgb) || 0)) % 0x1000000;
  return `#${(value || 0).toString(16).padStart(6, '0')}`;
}

function parsePen(clause: string): StrokeStyle {
  const [size = 1, pattern, rgb] = parseClauseArguments(clause).map(Number);
  const width =
    size > PEN_POINT_WIDTH_BASE ? ((size - PEN_POINT_WIDTH_BASE) / 10) * DP_PER_POINT : size;
  return {
    ...createSolidStroke(formatColor(rgb), pattern === PEN_PATTERN.none ? 0 : width),
    dash: PEN_DASHES[pattern]?.map(length => length * Math.max(1, width)) ?? null,
    casing: pattern === PEN_PATTERN.cased ? {color: BLACK, width: 1} : null,
  };
}

function parseBrush(clause: string): FillStyle {
  const [pattern, foreground, background] = parseClauseArguments(clause).map(Number);
  const fill = {color: null, opacity: 1, pattern: null, patternColor: formatColor(foreground)};
  if (!(pattern > BRUSH_PATTERN.none)) {
    return fill;
  }
  if (pattern === BRUSH_PATTERN.solid) {
    return {...fill, color: formatColor(foreground)};
  }
  const color = background === undefined ? null : formatColor(background);
  return {...fill, color, pattern: BRUSH_SIGN_CODES[pattern] ?? OTHER_BRUSH_SIGN_CODE};
}

function parseSymbol(clause: string): SymbolStyle {
  const [shape, rgb, size, font, , angle] = parseClauseArguments(clause);
  let standardShape = 0;
  if (typeof shape === 'number' && font === undefined) {
    standardShape = shape;
  } else if (typeof shape === 'number' && STANDARD_SYMBOL_FONT.test(String(font))) {
    standardShape = shape - 1;
  }
  const isHollow = standardShape >= HOLLOW_SHAPES.first && standardShape <= HOLLOW_SHAPES.last;
  return {
    code: SYMBOL_SIGN_CODES[standardShape] ?? null,
    size: standardShape === SYMBOL_SHAPE.blank ? 0 : Number(size) || DEFAULT_SYMBOL_SIZE,
    color: isHollow ? WHITE : formatColor(rgb),
    outlineColor: isHollow ? formatColor(rgb) : BLACK,
    rotation: angle ? -Number(angle) : 0,
  };
}

function getFontName(family: string, styleBits: number): FontName {
  if (MONOSPACE_FONT.test(family)) {
    return 'mono';
  }
  if (hasFlag(styleBits, FONT_STYLE.bold)) {
    return 'sans-bold';
  }
  return hasFlag(styleBits, FONT_STYLE.italic) ? 'sans-italic' : 'sans';
}

function parseFont(clause: string): TextStyle {
  const [family, styleBits, size, foreground, background] = parseClauseArguments(clause);
  return {
    font: getFontName(String(family), Number(styleBits)),
    size: Number(size) || DEFAULT_FONT_SIZE,
    color: formatColor(foreground),
    haloColor: background === undefined ? null : formatColor(background),
  };
}

export function createFeatureStyle(clauses: StyleClauses): FeatureStyle {
  const {pen, brush, symbol, font} = clauses;
  return {
    ...(pen && {line: parsePen(pen), outline: parsePen(pen)}),
    ...(brush && {fill: parseBrush(brush)}),
    ...(symbol && {symbol: parseSymbol(symbol)}),
    ...(font && {text: parseFont(font)}),
    mapInfo: clauses,
  };
}

/** Gives equal clauses one `FeatureStyle` object. */
export class StyleCache {
  private readonly styles = new Map<string, FeatureStyle>();
  private previous: FeatureStyle | undefined;

  getStyle(clauses: StyleClauses): FeatureStyle | undefined {
    const {pen, brush, symbol, font} = clauses;
    if (!pen && !brush && !symbol && !font) {
      return undefined;
    }
    const last = this.previous?.mapInfo;
    if (
      last?.pen !== pen ||
      last?.brush !== brush ||
      last?.symbol !== symbol ||
      last?.font !== font
    ) {
      const key = [pen, brush, symbol, font].join('\n');
      this.previous = this.styles.get(key) ?? createFeatureStyle(clauses);
      this.styles.set(key, this.previous);
    }
    return this.previous;
  }
}
