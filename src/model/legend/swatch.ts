import {CIRCLE_GRAPHIC} from '../basicSigns';
import type {GeometryKind} from '../geometry';
import type {StrokeStyle, Style} from '../style';
import {getSignScale, resolveSignPaint} from '../symbols';
import type {SignCatalog, SignColors, SignGraphic} from '../symbols';
import {sampleRamp} from '../thematic/palettes';
import {THEME_OUTLINE_COLOR} from '../thematicLayer';
import type {Size} from '../viewport';

/** A sample of how something is drawn on the map. */
export type Swatch =
  | {type: 'style'; geometryKind: GeometryKind; style: Style}
  /** Side by side, from left to right. */
  | {type: 'colors'; colors: string[]}
  | {type: 'gradient'; colors: string[]}
  | {type: 'bars'; colors: string[]}
  | {type: 'pie'; colors: string[]}
  | {type: 'dots'; color: string; size: number};

/** The attributes of an SVG `path` element, in React's spelling. Joins are round. */
export interface SwatchPath {
  d: string;
  fill: string;
  fillOpacity?: number;
  fillRule?: 'nonzero' | 'evenodd';
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'round';
  transform?: string;
}

export type GraphicsByCode = Map<string, SignGraphic | null>;

const GRADIENT_STEP_COUNT = 32;
const BAR_HEIGHT_FRACTIONS = [0.55, 0.9, 0.7];
const MAX_OUTLINE_WIDTH = 3;
const MAX_REPEAT_COUNT = 32;
// prettier-ignore
const DOT_POSITIONS = [[0.2, 0.28], [0.55, 0.2], [0.8, 0.42], [0.42, 0.55], [0.22, 0.78], [0.68, 0.78]];

export function indexGraphics(catalogs: SignCatalog[]): GraphicsByCode {
  return new Map(catalogs.flatMap(({signs}) => signs.map(sign => [sign.code, sign.graphic])));
}

function formatRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function drawGraphic(graphic: SignGraphic, colors: SignColors, transform: string): SwatchPath[] {
  return graphic.shapes.map(shape => ({
    d: shape.path,
    fill: resolveSignPaint(shape.fill, colors) ?? 'none',
    fillRule: shape.fillRule ?? 'nonzero',
    stroke: resolveSignPaint(shape.stroke, colors) ?? 'none',
    strokeWidth: shape.strokeWidth,
    strokeLinecap: 'round',
    transform,
  }));
}

function drawStroke(d: string, {color, width, dash, casing}: StrokeStyle): SwatchPath[] {
  const paths: SwatchPath[] = [];
  if (casing) {
    paths.push({d, fill: 'none', stroke: casing.color, strokeWidth: width + 2 * casing.width});
  }
  if (width > 0) {
    const dashes = dash && {strokeDasharray: dash.join(' ')};
    paths.push({d, fill: 'none', stroke: color, strokeWidth: width, ...dashes});
  }
  return paths;
}

/** Returns the positions `step` apart that cover `length`, starting at 0. */
function listOffsets(length: number, step: number): number[] {
  const count = Math.min(MAX_REPEAT_COUNT, Math.ceil(length / step));
  return Array.from({length: count}, (_, index) => index * step);
}

function drawPoint({symbol}: Style, {width, height}: Size, graphics: GraphicsByCode): SwatchPath[] {
  const graphic = graphics.get(symbol.code ?? '') ?? CIRCLE_GRAPHIC;
  const scale = getSignScale(graphic, Math.min(symbol.size, width - 2, height - 2));
  const transform =
    `translate(${width / 2} ${height / 2}) rotate(${symbol.rotation}) scale(${scale}) ` +
    `translate(${-graphic.width / 2} ${-graphic.height / 2})`;
  return drawGraphic(graphic, symbol, transform);
}

function drawLine({line}: Style, {width, height}: Size, graphics: GraphicsByCode): SwatchPath[] {
  const stroke = {...line, width: Math.min(line.width, height / 2)};
  const paths = drawStroke(`M0 ${height / 2}H${width}`, stroke);
  const graphic = line.marker && graphics.get(line.marker.code);
  if (!line.marker || !graphic) {
    return paths;
  }
  const scale = getSignScale(graphic, Math.min(line.marker.size, height));
  const offsets = listOffsets(width, line.marker.interval);
  const margin = (width - offsets[offsets.length - 1]) / 2;
  const markers = offsets.flatMap(offset =>
    drawGraphic(
      graphic,
      {color: line.color, outlineColor: null},
      `translate(${margin + offset} ${height / 2}) scale(${scale}) ` +
        `translate(${-graphic.anchor[0]} ${-graphic.anchor[1]})`,
    ),
  );
  return [...paths, ...markers];
}

function drawArea(style: Style, {width, height}: Size, graphics: GraphicsByCode): SwatchPath[] {
  const {color, opacity, pattern, patternColor} = style.fill;
  const background = {
    d: formatRectangle(0, 0, width, height),
    fill: color ?? 'none',
    fillOpacity: opacity,
  };
  const tile = graphics.get(pattern ?? '');
  const tiles = tile
    ? listOffsets(height, tile.height).flatMap(y =>
        listOffsets(width, tile.width).flatMap(x =>
          drawGraphic(tile, {color: patternColor, outlineColor: null}, `translate(${x} ${y})`),
        ),
      )
    : [];
  const outline = {...style.outline, width: Math.min(style.outline.width, MAX_OUTLINE_WIDTH)};
  const inset = outline.width / 2;
  const border = formatRectangle(inset, inset, width - 2 * inset, height - 2 * inset);
  return [background, ...tiles, ...drawStroke(border, outline)];
}

/** Each strip reaches the right edge under the next one, so no seam shows between them. */
function drawStrips(colors: string[], {width, height}: Size): SwatchPath[] {
  return colors.map((fill, index) => {
    const x = (width * index) / colors.length;
    return {d: formatRectangle(x, 0, width - x, height), fill};
  });
}

function drawBars(colors: string[], {width, height}: Size): SwatchPath[] {
  const barWidth = width / (colors.length + 1);
  return colors.map((fill, index) => {
    const barHeight = height * BAR_HEIGHT_FRACTIONS[index % BAR_HEIGHT_FRACTIONS.length];
    const x = barWidth * (index + 0.5);
    return {d: formatRectangle(x, height - barHeight, barWidth, barHeight), fill};
  });
}

function drawDisc(x: number, y: number, radius: number, fill: string): SwatchPath {
  const arc = `a${radius} ${radius} 0 1 0`;
  return {d: `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`, fill};
}

function drawPie(colors: string[], {width, height}: Size): SwatchPath[] {
  const [x, y, radius] = [width / 2, height / 2, Math.min(width, height) / 2 - 1];
  if (colors.length === 1) {
    return [drawDisc(x, y, radius, colors[0])];
  }
  const formatRimPoint = (index: number) => {
    const angle = (2 * Math.PI * index) / colors.length;
    return `${x + radius * Math.sin(angle)} ${y - radius * Math.cos(angle)}`;
  };
  return colors.map((fill, index) => ({
    d: `M${x} ${y}L${formatRimPoint(index)}A${radius} ${radius} 0 0 1 ${formatRimPoint(
      index + 1,
    )}z`,
    fill,
    stroke: THEME_OUTLINE_COLOR,
    strokeWidth: 0.75,
  }));
}

const STYLE_DRAWERS = {point: drawPoint, line: drawLine, polygon: drawArea};

/** Returns the paths of `swatch`, bottom first, for an SVG viewport of `size` that clips them. */
export function drawSwatch(swatch: Swatch, size: Size, graphics: GraphicsByCode): SwatchPath[] {
  switch (swatch.type) {
    case 'style':
      return STYLE_DRAWERS[swatch.geometryKind](swatch.style, size, graphics);
    case 'colors':
      return drawStrips(swatch.colors, size);
    case 'gradient':
      return drawStrips(sampleRamp(swatch.colors, GRADIENT_STEP_COUNT), size);
    case 'bars':
      return drawBars(swatch.colors, size);
    case 'pie':
      return drawPie(swatch.colors, size);
    case 'dots':
      return DOT_POSITIONS.map(([x, y]) =>
        drawDisc(x * size.width, y * size.height, swatch.size / 2, swatch.color),
      );
  }
}
