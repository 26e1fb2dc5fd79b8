import type {
  FeatureStyle,
  FillStyle,
  StrokeStyle,
  Style,
  SymbolStyle,
  TextStyle,
} from '../../../model/style';
import {
  BRUSH_CODE_PREFIX,
  BRUSH_PATTERN,
  createFeatureStyle,
  DP_PER_POINT,
  FONT_STYLE,
  formatClause,
  PEN_DASHES,
  PEN_PATTERN,
  PEN_POINT_WIDTH_BASE,
  SYMBOL_CODE_PREFIX,
} from '../../formats/mapinfo/styleClauses';
import {MAX_PEN_PIXEL_WIDTH} from '../../formats/tab/mapLayout';

/** One MapInfo clause for each part of a style. */
export type PartClauses = Record<keyof Style, string>;

const DASHED_PATTERN = 5;
const CIRCLE_SHAPE = 34;
const MAX_SYMBOL_SIZE = 48;
const WHITE = 0xffffff;

/** The MapInfo numbers that are closest to our basic signs. */
const BASIC_SIGNS: Record<string, number> = {
  'basic/square': 32,
  'basic/diamond': 33,
  'basic/star': 35,
  'basic/triangle': 36,
  'basic/triangle-down': 37,
  'basic/cross': 49,
  'basic/diagonal-cross': 50,
  'basic/asterisk': 51,
  'basic/hatch-horizontal': 3,
  'basic/hatch-vertical': 4,
  'basic/hatch-rising': 5,
  'basic/hatch-falling': 6,
  'basic/hatch-grid': 7,
  'basic/hatch-cross': 8,
};

function parseColor(color: string): number {
  return Number.parseInt(color.slice(1), 16);
}

function findSignNumber(code: string | null, prefix: string): number | undefined {
  return code?.startsWith(prefix) ? Number(code.slice(prefix.length)) : BASIC_SIGNS[code ?? ''];
}

function formatPen({color, width, dash}: StrokeStyle): string {
  if (width === 0) {
    return formatClause('Pen', [1, PEN_PATTERN.none, parseColor(color)]);
  }
  const isPixels = Number.isInteger(width) && width <= MAX_PEN_PIXEL_WIDTH;
  const size = isPixels
    ? width
    : PEN_POINT_WIDTH_BASE + Math.max(1, Math.round((width / DP_PER_POINT) * 10));
  const dashInWidths = String(dash?.map(length => length / Math.max(1, width)));
  const dashPattern = Object.keys(PEN_DASHES).find(
    key => String(PEN_DASHES[Number(key)]) === dashInWidths,
  );
  return formatClause('Pen', [
    size,
    dash ? Number(dashPattern ?? DASHED_PATTERN) : PEN_PATTERN.solid,
    parseColor(color),
  ]);
}

function formatBrush({color, opacity, pattern, patternColor}: FillStyle): string {
  const background = color === null || opacity === 0 ? [] : [parseColor(color)];
  const hatch = findSignNumber(pattern, BRUSH_CODE_PREFIX);
  if (hatch) {
    return formatClause('Brush', [hatch, parseColor(patternColor), ...background]);
  }
  return formatClause(
    'Brush',
    background.length > 0
      ? [BRUSH_PATTERN.solid, background[0], WHITE]
      : [BRUSH_PATTERN.none, 0, WHITE],
  );
}

function formatSymbol({code, color, size}: SymbolStyle): string {
  const points = Math.min(MAX_SYMBOL_SIZE, Math.max(1, Math.round(size)));
  return formatClause('Symbol', [
    findSignNumber(code, SYMBOL_CODE_PREFIX) ?? CIRCLE_SHAPE,
    parseColor(color),
    points,
  ]);
}

function formatFont({font, color, haloColor}: TextStyle): string {
  const weight = {sans: 0, mono: 0, 'sans-bold': FONT_STYLE.bold, 'sans-italic': FONT_STYLE.italic}[
    font
  ];
  const family = font === 'mono' ? 'Courier New' : 'Arial';
  return formatClause(
    'Font',
    haloColor
      ? [family, weight + FONT_STYLE.halo, 0, parseColor(color), parseColor(haloColor)]
      : [family, weight, 0, parseColor(color)],
  );
}

function createClauses(style: FeatureStyle, defaultStyle: Style): PartClauses {
  const {line, outline, fill, symbol, text} = {...defaultStyle, ...style};
  const original = style.mapInfo ?? {};
  const originalStyle = createFeatureStyle(original);
  // A clause says more than our style can, so it is kept unless that part has been edited.
  const keepUnedited = (part: keyof Style, clause: string | undefined) =>
    JSON.stringify(originalStyle[part]) === JSON.stringify(style[part]) ? clause : undefined;
  return {
    line: keepUnedited('line', original.pen) ?? formatPen(line),
    outline: keepUnedited('outline', original.pen) ?? formatPen(outline),
    fill: keepUnedited('fill', original.brush) ?? formatBrush(fill),
    symbol: keepUnedited('symbol', original.symbol) ?? formatSymbol(symbol),
    text: keepUnedited('text', original.font) ?? formatFont(text),
  };
}

/** Returns a function that gives the clauses of a feature's style, or of the layer default. */
export function createClauseLookup(
  defaultStyle: Style,
): (style: FeatureStyle | undefined) => PartClauses {
  const cache = new Map<FeatureStyle | undefined, PartClauses>();
  return style => {
    const clauses = cache.get(style) ?? createClauses(style ?? {}, defaultStyle);
    cache.set(style, clauses);
    return clauses;
  };
}
