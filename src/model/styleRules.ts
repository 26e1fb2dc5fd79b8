import type {GeometryKind} from './geometry';
import type {VectorLayer} from './layer';
import type {FeatureStyle, LabelRule, Style} from './style';
import type {Sign, SignCatalog, SignKind} from './symbols';
import {getScaleDenominator, isInScaleRange, type Viewport} from './viewport';

export type StylePart = keyof Style;

const PARTS_BY_KIND: Record<GeometryKind, StylePart[]> = {
  polygon: ['fill', 'outline'],
  line: ['line'],
  point: ['symbol'],
};
const ALL_KINDS = Object.keys(PARTS_BY_KIND) as GeometryKind[];

/** Returns the parts of a style that features of the layer can show. */
export function listStyleParts({geometryKinds, styles}: VectorLayer): StylePart[] {
  const kinds = ALL_KINDS.filter(
    kind => geometryKinds.length === 0 || geometryKinds.includes(kind),
  );
  const parts = kinds.flatMap(kind => PARTS_BY_KIND[kind]);
  return Object.values(styles).some(style => style.text) ? [...parts, 'text'] : parts;
}

export function pickStyleParts(style: Style, parts: StylePart[]): FeatureStyle {
  return Object.fromEntries(parts.map(part => [part, style[part]]));
}

/** Returns the style that a feature is drawn in. */
export function resolveStyle({defaultStyle, styles}: VectorLayer, styleId: string | null): Style {
  const {fill, outline, line, symbol, text} = {...defaultStyle, ...styles[styleId ?? '']};
  return {fill, outline, line, symbol, text};
}

/** Gives the parts that a geometry of `kind` does not show the look of those that it does. */
function spreadVisibleParts(style: Style, kind: GeometryKind): Style {
  const {fill, outline, line, symbol} = style;
  switch (kind) {
    case 'polygon': {
      const color = fill.color ?? outline.color;
      return {
        ...style,
        line: outline.width > 0 ? outline : {...line, color},
        symbol: {...symbol, color, outlineColor: outline.width > 0 ? outline.color : null},
      };
    }
    case 'line':
      return {
        ...style,
        fill: {...fill, color: line.color},
        outline: line,
        symbol: {...symbol, color: line.color},
      };
    case 'point':
      return {
        ...style,
        fill: {...fill, color: symbol.color},
        outline: {...outline, color: symbol.outlineColor ?? symbol.color},
        line: {...line, color: symbol.color},
      };
  }
}

/**
 * "Style as…": returns every property of `source`, except that `target` keeps its symbol size when
 * the geometry types differ.
 */
export function copyStyle(
  source: {style: Style; geometryKind: GeometryKind},
  target: {style: Style; geometryKinds: GeometryKind[]},
): Style {
  if (target.geometryKinds.every(kind => kind === source.geometryKind)) {
    return source.style;
  }
  const style = spreadVisibleParts(source.style, source.geometryKind);
  const copiesSize = source.geometryKind === 'point' && target.geometryKinds.includes('point');
  return copiesSize ? style : {...style, symbol: {...style.symbol, size: target.style.symbol.size}};
}

/** Sets the style parts of `sign`. A basic sign has none, and keeps the colors of `style`. */
export function applySign(style: Style, sign: Sign): Style {
  if (sign.style) {
    return {...style, ...sign.style};
  }
  return sign.kind === 'area'
    ? {...style, fill: {...style.fill, pattern: sign.code}}
    : {...style, symbol: {...style.symbol, code: sign.code}};
}

export function findSign(catalogs: SignCatalog[], code: string | null): Sign | undefined {
  const catalog = catalogs.find(({id}) => code?.startsWith(`${id}/`));
  return catalog?.signs.find(sign => sign.code === code);
}

function foldText(text: string): string {
  return text.toLowerCase().replaceAll('ё', 'е');
}

/** Returns the signs of `kind` whose English or Russian name holds every word of `query`. */
export function searchSigns(catalogs: SignCatalog[], kind: SignKind, query: string): Sign[] {
  const words = foldText(query).split(/\s+/);
  return catalogs
    .flatMap(catalog => catalog.signs)
    .filter(sign => {
      const names = foldText(`${sign.name.en} ${sign.name.ru}`);
      return sign.kind === kind && words.every(word => names.includes(word));
    });
}

/** False without a rule, and in a view that is zoomed out beyond the rule's `maxScale`. */
export function isLabeledAt(rule: LabelRule | null | undefined, viewport: Viewport): boolean {
  const denominator = getScaleDenominator(viewport.scale, viewport.projection);
  return !!rule && isInScaleRange({min: null, max: rule.maxScale ?? null}, denominator);
}
