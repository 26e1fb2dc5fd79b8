/** Evenly spaced colours of each ramp, from the lowest value to the highest. */
export const COLOR_RAMPS = {
  terrain: ['#3f8f5f', '#8fbf73', '#e6e0a0', '#d9ac6b', '#a8714a', '#8c7468', '#f7f5f2'],
  viridis: ['#440154', '#443983', '#31688e', '#21918c', '#35b779', '#90d743', '#fde725'],
  spectral: ['#3288bd', '#99d594', '#e6f598', '#ffffbf', '#fee08b', '#fc8d59', '#d53e4f'],
  heat: ['#ffffb2', '#fed976', '#feb24c', '#fd8d3c', '#f03b20', '#bd0026'],
  depth: ['#08306b', '#2171b5', '#6baed6', '#c6dbef', '#f7fbff'],
  gray: ['#000000', '#ffffff'],
};

export type ColorRampName = keyof typeof COLOR_RAMPS;

export const COLOR_RAMP_NAMES = Object.keys(COLOR_RAMPS) as ColorRampName[];
