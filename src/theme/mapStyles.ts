import {createDefaultStyle, createSolidStroke} from '../model/defaultStyle';
import type {Style} from '../model/style';
import {colors} from './colors';

const highlightStroke = {
  ...createSolidStroke(colors.primary, 2),
  casing: {color: colors.paper, width: 1},
};

/** How selected features are drawn over their layers. */
export const SELECTION_STYLE: Style = {
  ...createDefaultStyle(0),
  fill: {color: colors.accent, opacity: 0.35, pattern: null, patternColor: colors.accent},
  outline: highlightStroke,
  line: {...highlightStroke, width: 3.5},
  symbol: {code: null, size: 15, color: colors.primary, outlineColor: colors.paper, rotation: 0},
};
