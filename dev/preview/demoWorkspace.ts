import type {Language} from '../../src/i18n/instance';
import {
  createDefaultLabelRule,
  createDefaultStyle,
  createSolidStroke,
} from '../../src/model/defaultStyle';
import type {Bounds} from '../../src/model/geometry';
import type {VectorLayer} from '../../src/model/layer';
import type {LabelRule, Style} from '../../src/model/style';

export const DEMO_WORKSPACE_NAMES = {en: 'Town plan', ru: 'План города'};

/** The English names are those of the datasets. */
const RUSSIAN_LAYER_NAMES: Record<string, string> = {
  relief: 'Рельеф',
  districts: 'Районы',
  parks: 'Парки',
  river: 'Река',
  parcels: 'Участки',
  buildings: 'Здания',
  streets: 'Улицы',
  wells: 'Скважины',
};

export function getDemoLayerName(datasetName: string, language: Language): string {
  return language === 'ru' ? RUSSIAN_LAYER_NAMES[datasetName] : datasetName;
}

export const DEMO_THEME_NAMES = {en: 'Population', ru: 'Население'};

export const DEMO_POPULATION_BREAKS = [0, 5, 15, 100, 400, 2100];

/** The middle of the town, in UTM 37N. */
export const DEMO_VIEW_BOUNDS: Bounds = [483350, 6104850, 484750, 6106850];

/** Inside a parcel and its building, in UTM 37N. */
export const PARCEL_CENTER = {centerX: 484_217, centerY: 6_105_968};

const BASE_STYLE = createDefaultStyle(0);

function createAreaStyle(fillColor: string, outlineColor: string): Style {
  return {
    ...BASE_STYLE,
    fill: {...BASE_STYLE.fill, color: fillColor},
    outline: createSolidStroke(outlineColor, 0.5),
  };
}

function createNameLabels(language: Language, rule: Partial<LabelRule>): LabelRule {
  return {...createDefaultLabelRule(language === 'ru' ? 'name' : 'name_en', 'center'), ...rule};
}

/** The settings of each layer of the demo workspace by dataset name, the lowest layer first. */
export const DEMO_LAYERS: Record<string, (language: Language) => Partial<VectorLayer>> = {
  relief: () => ({opacity: 0.25}),
  districts: language => ({
    labelRule: createNameLabels(language, {font: 'sans-bold', size: 13, color: '#2b2440'}),
  }),
  parks: () => ({}),
  river: language => ({
    labelRule: createNameLabels(language, {font: 'sans-italic', color: '#1f5f99'}),
  }),
  parcels: () => ({defaultStyle: createAreaStyle('#faf3e6', '#ffffff')}),
  buildings: () => ({
    defaultStyle: createAreaStyle('#6b5b52', '#4a3f39'),
    opacity: 0.55,
    scaleRange: {min: null, max: 5000},
  }),
  streets: language => ({
    labelRule: createNameLabels(language, {placement: 'along', size: 11, maxScale: 9000}),
  }),
  wells: () => ({
    defaultStyle: {...BASE_STYLE, symbol: {...BASE_STYLE.symbol, color: '#2470b3', size: 8}},
  }),
};
