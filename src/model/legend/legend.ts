import type {AttributeValue} from '../feature';
import type {GeometryKind} from '../geometry';
import {getVectorLayer, type Layer, type VectorLayer} from '../layer';
import {isOnlineFeatureLayer, type OnlineLayer} from '../onlineLayer';
import {getRampColors} from '../raster/rasterStyle';
import type {RasterLayer} from '../rasterLayer';
import type {Style} from '../style';
import {roundDownToSeries} from '../thematic/roundNumbers';
import {getFieldName} from '../thematic/themeFields';
import {createClassStyle, getGraduatedSize} from '../thematicLayer';
import {THEME_OUTLINE_COLOR, type SymbolsTheme, type Theme} from '../thematicLayer';
import type {Swatch} from './swatch';

export interface LegendEntry {
  swatch: Swatch;
  label: string;
  /** The height in dp that the swatch needs to be true to size. Absent where any height will do. */
  swatchSize?: number;
}

export interface Legend {
  layerId: string;
  /** The layer's name. */
  title: string;
  /** The field of a theme, or what the size of a chart stands for. */
  subtitle: string | null;
  /** Stands for the whole layer. Null for a picture, and before an online layer has loaded. */
  swatch: Swatch | null;
  /** Empty where `swatch` and `title` say it all. */
  entries: LegendEntry[];
}

/** The words of a legend in the user's language. */
export interface LegendTexts {
  formatValue(value: AttributeValue): string;
  /** Returns a label for each class of `RangesTheme.breaks`. */
  formatRanges(breaks: number[]): string[];
  getGeometryName(kind: GeometryKind): string;
  describeOtherValues(): string;
  describeNegativeValues(): string;
  describeDotValue(dotValue: number): string;
  describeChartSize(referenceValue: number): string;
}

type LegendContent = Pick<Legend, 'swatch' | 'entries'>;

type StyledLayer = Pick<VectorLayer, 'geometryKinds' | 'defaultStyle' | 'styles'>;

const KINDS_BY_PROMINENCE: GeometryKind[] = ['polygon', 'line', 'point'];
const MAIN_PARTS = {polygon: 'fill', line: 'line', point: 'symbol'} as const;
const SIZE_SAMPLE_FRACTIONS = [1, 0.4, 0.1];
const MAX_SUMMARY_COLOR_COUNT = 5;
const NEGATIVE_SAMPLE_SIZE = 12;

/** Returns the kind that stands for a layer of mixed geometries. */
export function getMainGeometryKind({geometryKinds}: StyledLayer): GeometryKind {
  return KINDS_BY_PROMINENCE.find(kind => geometryKinds.includes(kind)) ?? 'polygon';
}

/**
 * A file with styles (TAB, MIF, KML, DXF) has one for each object, so the first stands for the
 * layer. Imported styles have serial numbers as ids, unlike those that the user makes.
 */
export function getTypicalStyle({defaultStyle, styles}: StyledLayer, kind: GeometryKind): Style {
  const [, firstStyle] =
    Object.entries(styles).find(([id, style]) => /^\d+$/.test(id) && style[MAIN_PARTS[kind]]) ?? [];
  return {...defaultStyle, ...firstStyle};
}

function describeVectorLayer(layer: StyledLayer, texts: LegendTexts): LegendContent {
  const createSwatch = (geometryKind: GeometryKind): Swatch => ({
    type: 'style',
    geometryKind,
    style: getTypicalStyle(layer, geometryKind),
  });
  const entries = layer.geometryKinds.map(kind => ({
    swatch: createSwatch(kind),
    label: texts.getGeometryName(kind),
  }));
  return {
    swatch: createSwatch(getMainGeometryKind(layer)),
    entries: entries.length > 1 ? entries : [],
  };
}

function describeOnlineLayer(layer: OnlineLayer, texts: LegendTexts): LegendContent {
  if (!isOnlineFeatureLayer(layer) || !layer.geometryKinds) {
    return {swatch: null, entries: []};
  }
  const {geometryKinds, defaultStyle} = layer;
  return describeVectorLayer({geometryKinds, defaultStyle, styles: {}}, texts);
}

/** True for a grid, or an image with a color ramp or named classes: a picture needs no legend. */
export function hasRasterLegend({kind, description, style}: RasterLayer): boolean {
  if (description.colorModel === 'scalar') {
    return kind === 'grid' || style.ramp !== 'gray';
  }
  return description.classes.some(({label}) => kind === 'grid' || label !== null);
}

function summarizeColors(items: {color: string}[]): Swatch {
  return {type: 'colors', colors: items.slice(0, MAX_SUMMARY_COLOR_COUNT).map(({color}) => color)};
}

function describeRasterLayer(layer: RasterLayer, texts: LegendTexts): LegendContent {
  const {style, description} = layer;
  if (!hasRasterLegend(layer)) {
    return {swatch: null, entries: []};
  }
  if (description.colorModel === 'scalar') {
    const swatch: Swatch = {type: 'gradient', colors: getRampColors(style)};
    const [label] = texts.formatRanges([style.range.min, style.range.max]);
    return {swatch, entries: [{swatch, label}]};
  }
  return {
    swatch: summarizeColors(description.classes),
    entries: description.classes.map(({value, color, label}) => ({
      swatch: {type: 'colors', colors: [color]},
      label: label ?? texts.formatValue(value),
    })),
  };
}

function describeSymbols(theme: SymbolsTheme, base: VectorLayer, texts: LegendTexts) {
  const {code, color, negativeColor, referenceValue} = theme;
  const createEntry = (label: string, size: number, symbolColor: string): LegendEntry => {
    const symbol = {code, size, color: symbolColor, outlineColor: THEME_OUTLINE_COLOR, rotation: 0};
    const style = {...base.defaultStyle, symbol};
    return {label, swatch: {type: 'style', geometryKind: 'point', style}, swatchSize: size + 2};
  };
  const entries = SIZE_SAMPLE_FRACTIONS.map(fraction => {
    const value = roundDownToSeries(referenceValue * fraction);
    const size = getGraduatedSize(value, referenceValue, theme.size);
    return createEntry(texts.formatValue(value), size, color);
  });
  if (negativeColor !== color) {
    entries.push(createEntry(texts.describeNegativeValues(), NEGATIVE_SAMPLE_SIZE, negativeColor));
  }
  return {swatch: entries[0].swatch, entries};
}

/** The entries of ranges and individual values are in the order of `countThemeClasses`. */
export function describeTheme(theme: Theme, base: VectorLayer, texts: LegendTexts): LegendContent {
  const createClassEntry = (label: string, color: string): LegendEntry => ({
    label,
    swatch: {
      type: 'style',
      geometryKind: getMainGeometryKind(base),
      style: createClassStyle(base.defaultStyle, color),
    },
  });
  switch (theme.type) {
    case 'ranges':
      return {
        swatch: {type: 'colors', colors: theme.colors},
        entries: texts
          .formatRanges(theme.breaks)
          .map((label, index) => createClassEntry(label, theme.colors[index])),
      };
    case 'individual': {
      const entries = theme.categories.map(({value, color}) =>
        createClassEntry(texts.formatValue(value), color),
      );
      if (theme.otherColor) {
        entries.push(createClassEntry(texts.describeOtherValues(), theme.otherColor));
      }
      return {swatch: summarizeColors(theme.categories), entries};
    }
    case 'bars':
    case 'pies':
      return {
        swatch: {
          type: theme.type === 'bars' ? 'bars' : 'pie',
          colors: theme.series.map(({color}) => color),
        },
        entries: theme.series.map(({column, color}) => ({
          swatch: {type: 'colors', colors: [color]},
          label: getFieldName(base, column),
        })),
      };
    case 'symbols':
      return describeSymbols(theme, base, texts);
    case 'dotDensity': {
      const swatch: Swatch = {type: 'dots', color: theme.color, size: theme.size};
      return {swatch, entries: [{swatch, label: texts.describeDotValue(theme.dotValue)}]};
    }
  }
}

function getThemeSubtitle(theme: Theme, base: VectorLayer, texts: LegendTexts): string | null {
  if ('series' in theme) {
    return theme.referenceValue === null ? null : texts.describeChartSize(theme.referenceValue);
  }
  return getFieldName(base, theme.column);
}

/** `layers` must hold the base layer of a thematic `layer`. */
export function createLegend(layer: Layer, layers: Layer[], texts: LegendTexts): Legend {
  const heading = {layerId: layer.id, title: layer.name, subtitle: null};
  switch (layer.kind) {
    case 'vector':
      return {...heading, ...describeVectorLayer(layer, texts)};
    case 'raster':
    case 'grid':
      return {...heading, ...describeRasterLayer(layer, texts)};
    case 'thematic': {
      const base = getVectorLayer(layers, layer.baseLayerId);
      const subtitle = getThemeSubtitle(layer.theme, base, texts);
      return {...heading, subtitle, ...describeTheme(layer.theme, base, texts)};
    }
    default:
      return {...heading, ...describeOnlineLayer(layer, texts)};
  }
}

/** Returns the legends of the visible layers that have one, topmost first. */
export function listLegends(layers: Layer[], texts: LegendTexts): Legend[] {
  return layers
    .filter(layer => layer.visible)
    .map(layer => createLegend(layer, layers, texts))
    .filter(legend => legend.swatch !== null);
}
