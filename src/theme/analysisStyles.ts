import {createSolidStroke} from '../model/defaultStyle';
import type {Style} from '../model/style';
import {colors} from './colors';
import {SELECTION_STYLE} from './mapStyles';

/** How a result is drawn before it is a layer: as a selection, with a finer outline. */
export const ANALYSIS_PREVIEW_STYLE: Style = {
  ...SELECTION_STYLE,
  outline: createSolidStroke(colors.primaryPressed, 1.25),
};
