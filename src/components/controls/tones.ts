import type {ColorName} from '../../theme';

export const TONES = {
  neutral: {fill: 'pressed', content: 'textSecondary'},
  accent: {fill: 'activeFill', content: 'activeText'},
  success: {fill: 'successFill', content: 'success'},
  warning: {fill: 'warningFill', content: 'warning'},
  error: {fill: 'errorFill', content: 'error'},
  info: {fill: 'infoFill', content: 'info'},
} satisfies Record<string, {fill: ColorName; content: ColorName}>;

export type Tone = keyof typeof TONES;
