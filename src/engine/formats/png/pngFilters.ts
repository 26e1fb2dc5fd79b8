/** The row filters of PNG: https://www.w3.org/TR/png-3/#9Filters. Each loop follows one channel. */

type Unfilter = (
  row: Uint8Array,
  previous: Uint8Array,
  channel: number,
  pixelBytes: number,
) => void;

const undoSub: Unfilter = (row, _previous, channel, pixelBytes) => {
  for (let index = channel, left = 0; index < row.length; index += pixelBytes) {
    row[index] = left = (row[index] + left) & 0xff;
  }
};

const undoUp: Unfilter = (row, previous, channel, pixelBytes) => {
  for (let index = channel; index < row.length; index += pixelBytes) {
    row[index] += previous[index];
  }
};

const undoAverage: Unfilter = (row, previous, channel, pixelBytes) => {
  for (let index = channel, left = 0; index < row.length; index += pixelBytes) {
    row[index] = left = (row[index] + ((left + previous[index]) >> 1)) & 0xff;
  }
};

/** Chooses by masks, since branches on noisy pixels cannot be predicted. */
function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const cornerDistance = Math.abs(left + above - 2 * aboveLeft);
  const cornerMask = (cornerDistance - aboveDistance) >> 31;
  const other = above ^ ((above ^ aboveLeft) & cornerMask);
  const otherMask = ((aboveDistance - leftDistance) | (cornerDistance - leftDistance)) >> 31;
  return left ^ ((left ^ other) & otherMask);
}

const undoPaeth: Unfilter = (row, previous, channel, pixelBytes) => {
  for (let index = channel, left = 0, aboveLeft = 0; index < row.length; index += pixelBytes) {
    const above = previous[index];
    row[index] = left = (row[index] + predictPaeth(left, above, aboveLeft)) & 0xff;
    aboveLeft = above;
  }
};

/** By filter type, from 1. Type 0 is no filter. */
const UNFILTERS = [undoSub, undoUp, undoAverage, undoPaeth];

export function undoFilter(
  filter: number,
  row: Uint8Array,
  previous: Uint8Array,
  pixelBytes: number,
): void {
  if (filter > UNFILTERS.length) {
    throw new Error(`unknown PNG filter ${filter}`);
  }
  for (let channel = 0; filter > 0 && channel < pixelBytes; channel++) {
    UNFILTERS[filter - 1](row, previous, channel, pixelBytes);
  }
}
