import {colors} from './colors';

/** What the map tools draw over the layers. */
export const sketchColors = {
  stroke: colors.primary,
  casing: colors.paper,
  fill: 'rgba(139, 108, 255, 0.18)',
  handle: colors.paper,
  snap: colors.success,
  problem: '#e5344a',
  mask: 'rgba(0, 0, 0, 0.6)',
  location: '#1f7bf2',
  accuracy: 'rgba(31, 123, 242, 0.16)',
} as const;
