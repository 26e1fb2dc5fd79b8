import type {LabelRule, StrokeStyle, Style, TextStyle} from './style';

/** A pale tint for areas, a middle one for their outlines and a strong one for lines and points. */
const LAYER_COLORS = [
  {fill: '#cfe3bd', outline: '#7d9a68', strong: '#3f7d3a'},
  {fill: '#f6d3b0', outline: '#bf8a58', strong: '#d9622b'},
  {fill: '#bcd9ee', outline: '#6794b8', strong: '#2470b3'},
  {fill: '#dcccea', outline: '#977cb2', strong: '#7a4bb0'},
  {fill: '#f5e6a8', outline: '#b39d47', strong: '#a87900'},
  {fill: '#f2c4c8', outline: '#bb767e', strong: '#c2344d'},
  {fill: '#b8e2da', outline: '#5c9f94', strong: '#0f857a'},
  {fill: '#dfd2bf', outline: '#9c876b', strong: '#7c5a35'},
  {fill: '#f0c9e4', outline: '#b576a2', strong: '#b83a8f'},
  {fill: '#cdd3e0', outline: '#7f8aa3', strong: '#46557a'},
];

const DEFAULT_TEXT_STYLE: TextStyle = {
  font: 'sans',
  size: 12,
  color: '#23272f',
  haloColor: '#ffffff',
};

export function createSolidStroke(color: string, width: number): StrokeStyle {
  return {color, width, dash: null, casing: null, marker: null};
}

/** Returns the style of a new layer. Consecutive values of `layerIndex` give distinct hues. */
export function createDefaultStyle(layerIndex: number): Style {
  const {fill, outline, strong} = LAYER_COLORS[layerIndex % LAYER_COLORS.length];
  return {
    fill: {color: fill, opacity: 1, pattern: null, patternColor: outline},
    outline: createSolidStroke(outline, 0.7),
    line: createSolidStroke(strong, 1.5),
    symbol: {code: null, size: 9, color: strong, outlineColor: '#ffffff', rotation: 0},
    text: DEFAULT_TEXT_STYLE,
  };
}

export function createDefaultLabelRule(
  expression: string,
  placement: LabelRule['placement'],
): LabelRule {
  return {...DEFAULT_TEXT_STYLE, expression, placement};
}
