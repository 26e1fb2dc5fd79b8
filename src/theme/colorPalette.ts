/** The colour picker's ready colours: eight hues from light to dark, then greys. */
// prettier-ignore
export const COLOR_PALETTE = [
  ['#fecaca', '#fed7aa', '#fef3b0', '#c9e7b5', '#b2ebe3', '#b5d7f0', '#ddd6fe', '#e8dcc5'],
  ['#f87171', '#fb923c', '#fde047', '#86cf6f', '#4fd1c5', '#60a5fa', '#a78bfa', '#c9a97a'],
  ['#ff0000', '#ea6a0c', '#eab308', '#2f9e44', '#0d9488', '#2563eb', '#7c3aed', '#96693a'],
  ['#991b1b', '#9a3412', '#856404', '#166534', '#115e59', '#1e3a8a', '#4c1d95', '#5c3d1e'],
  ['#ffffff', '#e5e5e5', '#c4c4c4', '#a3a3a3', '#737373', '#525252', '#2b2b2b', '#000000'],
];
