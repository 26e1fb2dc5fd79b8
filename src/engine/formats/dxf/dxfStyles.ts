import {createSolidStroke} from '../../../model/defaultStyle';
import type {FeatureStyle} from '../../../model/style';
import {GROUP, type DxfEntity} from './DxfEntity';

const COLOR_INDEX = {byBlock: 0, foreground: 7, firstHue: 10, firstGray: 250, byLayer: 256};
const BASIC_COLORS = [
  0, 0xff0000, 0xffff00, 0x00ff00, 0x00ffff, 0x0000ff, 0xff00ff, 0, 0x808080, 0xc0c0c0,
];
const GRAYS = [0x333333, 0x505050, 0x696969, 0x828282, 0xbebebe, 0xffffff];
/** Each hue has five brightness levels, each at full and at half saturation. */
const BRIGHTNESS_LEVELS = [255, 204, 153, 127, 76];
const HUE_COUNT = 24;
const LINE_WIDTH = 1;
const SYMBOL_SIZE = 6;
const TEXT_SIZE = 12;
/** Hatches and faces often cover the lines under them. */
const FILL_OPACITY = 0.5;

/** Returns the RGB value of an AutoCAD color index. The foreground color is black. */
function getIndexedColor(index: number): number {
  if (index < COLOR_INDEX.firstHue || index >= COLOR_INDEX.firstGray) {
    return BASIC_COLORS[index] ?? GRAYS[index - COLOR_INDEX.firstGray] ?? 0;
  }
  const sector = (6 * (Math.floor(index / 10) - 1)) / HUE_COUNT;
  const brightness = BRIGHTNESS_LEVELS[Math.floor((index % 10) / 2)];
  const saturation = index % 2 === 0 ? 1 : 0.5;
  return [5, 3, 1].reduce((rgb, offset) => {
    const phase = (offset + sector) % 6;
    return (
      rgb * 0x100 +
      Math.floor(brightness * (1 - saturation * Math.max(0, Math.min(phase, 4 - phase, 1))))
    );
  }, 0);
}

/** Resolves "by layer" and "by block" to an RGB value. */
export function getEntityColor(
  entity: DxfEntity,
  layerColorIndex: number | undefined,
  blockColor: number,
): number {
  if (entity.hasGroup(GROUP.trueColor)) {
    return Math.abs(entity.getNumber(GROUP.trueColor)) % 0x1000000;
  }
  const index = Math.abs(entity.getNumber(GROUP.color, COLOR_INDEX.byLayer));
  if (index === COLOR_INDEX.byBlock) {
    return blockColor;
  }
  return getIndexedColor(
    index === COLOR_INDEX.byLayer ? layerColorIndex ?? COLOR_INDEX.foreground : index,
  );
}

export class ColorStyles {
  private readonly styles = new Map<number, FeatureStyle>();

  /** Black is the color of "no color chosen", so it takes the style of the map layer. */
  getStyle(rgb: number): FeatureStyle | undefined {
    if (rgb !== 0 && !this.styles.has(rgb)) {
      const color = `#${rgb.toString(16).padStart(6, '0')}`;
      const stroke = createSolidStroke(color, LINE_WIDTH);
      this.styles.set(rgb, {
        line: stroke,
        outline: stroke,
        fill: {color, opacity: FILL_OPACITY, pattern: null, patternColor: color},
        symbol: {code: null, size: SYMBOL_SIZE, color, outlineColor: null, rotation: 0},
        text: {font: 'sans', size: TEXT_SIZE, color, haloColor: null},
      });
    }
    return this.styles.get(rgb);
  }
}
