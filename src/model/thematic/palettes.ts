/** ColorBrewer's and matplotlib's ramps, all readable with a color vision deficiency. */
export const THEME_RAMPS = {
  orangeRed: ['#fef0d9', '#fdcc8a', '#fc8d59', '#e34a33', '#b30000'],
  blue: ['#eff3ff', '#bdd7e7', '#6baed6', '#3182bd', '#08519c'],
  green: ['#edf8e9', '#bae4b3', '#74c476', '#31a354', '#006d2c'],
  viridis: ['#440154', '#3b528b', '#21918c', '#5ec962', '#fde725'],
  purple: ['#f2f0f7', '#cbc9e2', '#9e9ac8', '#756bb1', '#54278f'],
  yellowBlue: ['#ffffcc', '#a1dab4', '#41b6c4', '#2c7fb8', '#253494'],
  blueRed: ['#0571b0', '#92c5de', '#f7f7f7', '#f4a582', '#ca0020'],
  brownTeal: ['#a6611a', '#dfc27d', '#f5f5f5', '#80cdc1', '#018571'],
};

export type ThemeRampName = keyof typeof THEME_RAMPS;

export const THEME_RAMP_NAMES = Object.keys(THEME_RAMPS) as ThemeRampName[];

/** The palette of Okabe and Ito, then colors of Paul Tol's "muted" scheme. */
// prettier-ignore
const CATEGORY_COLORS = [
  '#e69f00', '#56b4e9', '#009e73', '#f0e442', '#0072b2', '#d55e00',
  '#cc79a7', '#332288', '#999933', '#882255', '#44aa99', '#117733',
];
/** Each further pass through `CATEGORY_COLORS` is mixed with one of these. */
const CATEGORY_TINTS = ['#ffffff', '#000000', '#a0a0a0'];
const CATEGORY_TINT_FRACTION = 0.45;

export const MAX_CATEGORY_COUNT = CATEGORY_COLORS.length * (CATEGORY_TINTS.length + 1);

function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map(offset => {
    const [start, end] = [from, to].map(color => parseInt(color.slice(offset, offset + 2), 16));
    return Math.round(start + (end - start) * fraction);
  });
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns `count` evenly spaced colors of a ramp. A single color is the middle one. */
export function sampleRamp(stops: string[], count: number): string[] {
  return Array.from({length: count}, (_, index) => {
    const position = (count === 1 ? 0.5 : index / (count - 1)) * (stops.length - 1);
    const stopIndex = Math.min(Math.floor(position), stops.length - 2);
    return mixColors(stops[stopIndex], stops[stopIndex + 1], position - stopIndex);
  });
}

export interface RampChoice {
  name: ThemeRampName;
  isReversed: boolean;
}

export function getClassColors({name, isReversed}: RampChoice, count: number): string[] {
  const colors = sampleRamp(THEME_RAMPS[name], count);
  return isReversed ? colors.reverse() : colors;
}

/** Returns the ramp that gives exactly `colors`, or null for colors that were set manually. */
export function findRamp(colors: string[]): RampChoice | null {
  const choices = [false, true].flatMap(isReversed =>
    THEME_RAMP_NAMES.map(name => ({name, isReversed})),
  );
  return (
    choices.find(choice => getClassColors(choice, colors.length).join() === colors.join()) ?? null
  );
}

/** Returns a distinct color for each `index` below `MAX_CATEGORY_COUNT`. */
export function getCategoryColor(index: number): string {
  const color = CATEGORY_COLORS[index % CATEGORY_COLORS.length];
  const tint = CATEGORY_TINTS[Math.floor(index / CATEGORY_COLORS.length) - 1];
  return tint ? mixColors(color, tint, CATEGORY_TINT_FRACTION) : color;
}
