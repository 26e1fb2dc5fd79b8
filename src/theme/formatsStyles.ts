import {createDefaultStyle, createSolidStroke} from '../model/defaultStyle';
import type {Style} from '../model/style';
import {theme} from '.';

const {primary, paper} = theme.colors;

/** The features of a file that is about to be added. */
export const IMPORT_PREVIEW_STYLE: Style = {
  ...createDefaultStyle(0),
  fill: {color: primary, opacity: 0.3, pattern: null, patternColor: primary},
  outline: createSolidStroke(primary, 1.5),
  line: createSolidStroke(primary, 1.5),
  symbol: {code: null, size: 10, color: primary, outlineColor: paper, rotation: 0},
};
