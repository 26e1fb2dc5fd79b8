export const colors = {
  background: '#0b0d12',
  surface: '#11141b',
  raised: '#171b24',
  pressed: '#202534',
  border: '#252b37',
  borderStrong: '#343c4b',
  backdrop: 'rgba(4, 6, 10, 0.78)',
  transparent: 'transparent',

  text: '#f5f7fb',
  textSecondary: '#a7afbd',
  textTertiary: '#8791a2',

  accent: '#8b6cff',
  primary: '#7357e8',
  primaryPressed: '#6247d4',
  onPrimary: '#ffffff',
  activeFill: '#211b39',
  activeBorder: '#3b2f6b',
  activeText: '#c8bbff',

  success: '#45d39a',
  successFill: '#10261f',
  warning: '#f4bd50',
  warningFill: '#2b2210',
  error: '#ff6b79',
  errorFill: '#25141a',
  errorBorder: '#5c2730',
  info: '#62a8ff',
  infoFill: '#111f33',

  /** The map is light, since conventional signs are drawn for paper. */
  mapBackground: '#f3f1ea',
  mapText: '#1b1f27',
  mapPlate: 'rgba(255, 255, 255, 0.86)',
  paper: '#ffffff',
} as const;

export type ColorName = keyof typeof colors;
