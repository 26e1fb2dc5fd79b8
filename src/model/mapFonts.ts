import type {FontName, TextStyle} from './style';

/** The file in `src/assets/fonts`, without its extension, of each font of the map. */
export const MAP_FONT_FILE_NAMES: Record<FontName, string> = {
  sans: 'Inter-Regular',
  'sans-bold': 'Inter-Bold',
  'sans-italic': 'Inter-Italic',
  mono: 'JetBrainsMono-Regular',
};

export const FONT_METRICS_ASSET_NAME = 'font-metrics.json';
export const FONT_UNITS_PER_EM = 1000;

/** For each font, the advance width of each character that it has, in `FONT_UNITS_PER_EM`. */
export type FontMetrics = Record<FontName, Record<string, number | undefined>>;

/** In em. */
const MISSING_CHARACTER_ADVANCE = 0.6;

/** Returns the advance width of `text` in the units of `size`, without kerning. */
export function measureText(metrics: FontMetrics, {font, size}: TextStyle, text: string): number {
  const advances = metrics[font];
  let width = 0;
  for (const character of text) {
    width += advances[character] ?? MISSING_CHARACTER_ADVANCE * FONT_UNITS_PER_EM;
  }
  return (width * size) / FONT_UNITS_PER_EM;
}
