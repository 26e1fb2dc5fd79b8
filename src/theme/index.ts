import {colors} from './colors';
import {fonts, typography} from './typography';

export type {ColorName} from './colors';
export type {TextVariant} from './typography';

export const theme = {
  colors,
  fonts,
  typography,
  spacing: {xs: 4, sm: 8, md: 12, lg: 16, xl: 24},
  radii: {sm: 7, md: 10, lg: 14, sheet: 22, pill: 999},
  sizes: {
    touchTarget: 44,
    mapTouchTarget: 48,
    button: 50,
    header: 60,
    sectionBar: 64,
    /** Forms, lists and sheets stop growing at this width. */
    maxContentWidth: 640,
    /** A sheet beside the map. On a tablet it covers the rail and the layers. */
    sideSheetWidth: 416,
  },
  shadows: {floating: '0 4px 14px rgba(4, 6, 10, 0.35)'},
  durations: {fastMs: 160, normalMs: 240},
  disabledOpacity: 0.45,
  maxFontScale: 1.4,
} as const;
