import type {
  FeatureStyle,
  FillStyle,
  StrokeStyle,
  Style,
  SymbolStyle,
  TextStyle,
} from '../../../model/style';
import {
  BRUSH_SIGN_CODES,
  BRUSH_PATTERN,
  createFeatureStyle,
  DP_PER_POINT,
  FONT_STYLE,
  formatClause,
  PEN_DASHES,
  PEN_PATTERN,
  PEN_POINT_WIDTH_BASE,
  SYMBOL_SIGN_CODES,
} from '../../formats/mapinfo/styleClauses';
import {MAX_PEN_PIXEL_WIDTH} from '../../formats/tab/mapLayout';

/** One MapInfo clause for each part of a style. */
export type PartClauses = Record<keyof Style, string>;

const DASHED_PATTERN = 5;
const CIRCLE_SHAPE = 34;
const MAX_SYMBOL_SIZE = 48;
const WHITE = 0xffffff;

function parseColor(color: string): number {
  return Number.parseInt(color.slice(1), 16);
}

/** Returns the lowest MapInfo number that is read as the sign `code`. */
function findSignNumber(
  code: string | null,
  signCodes: Record<number, string>,
): number | undefined {
  return Object.keys(signCodes)
    .map(Number)
    .find(number => signCodes[number] === code);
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
  const hatch = findSignNumber(pattern, BRUSH_SIGN_CODES);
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
    findSignNumber(code, SYMBOL_SIGN_CODES) ?? CIRCLE_SHAPE,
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
