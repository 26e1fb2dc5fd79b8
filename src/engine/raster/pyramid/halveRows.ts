import type {RasterSize} from '../../../model/raster/geoTransform';
import type {AveragingRules, Samples} from '../RasterReader';
import {createSamples, getStoredNoData} from '../samples';

/** Offsets of the pixel on the right and the one below. They are 0 at an odd edge. */
type Reducer = (samples: Samples, from: number, right: number, below: number) => number;

const takeFirst: Reducer = (samples, from) => samples[from];

/** Averages the cells that have data, so that no-data neither spreads nor tints its neighbours. */
function createValidAverage(rules: AveragingRules): Reducer {
  const {bandCount, hasAlpha, dataType} = rules;
  const noData = getStoredNoData(rules);
  const isInteger = !dataType.startsWith('Float');
  return (samples, from, right, below) => {
    const alphaOffset = hasAlpha ? bandCount - 1 - (from % bandCount) : 0;
    let sum = 0;
    let count = 0;
    for (let corner = 0; corner < 4; corner++) {
      const index = from + (corner & 1) * right + (corner >> 1) * below;
      const value = samples[index];
      if (
        value !== noData &&
        !Number.isNaN(value) &&
        (alphaOffset === 0 || samples[index + alphaOffset] !== 0)
      ) {
        sum += value;
        count++;
      }
    }
    if (count === 0) {
      return samples[from];
    }
    return isInteger ? Math.round(sum / count) : sum / count;
  };
}

/** The fast path for plain imagery, whose every byte is data. */
function halveBytes(
  bytes: Samples,
  {width, height}: RasterSize,
  bandCount: number,
  output: Samples,
): void {
  const rowLength = width * bandCount;
  const pairedLength = (width - (width % 2)) * bandCount;
  const outputRowLength = Math.ceil(width / 2) * bandCount;
  for (let row = 0; row < height; row += 2) {
    const below = row + 1 < height ? rowLength : 0;
    const pairedEnd = row * rowLength + pairedLength;
    for (let band = 0; band < bandCount; band++) {
      let from = row * rowLength + band;
      let to = (row >> 1) * outputRowLength + band;
      for (; from < pairedEnd; from += 2 * bandCount, to += bandCount) {
        const sum =
          bytes[from] +
          bytes[from + bandCount] +
          bytes[from + below] +
          bytes[from + below + bandCount];
        output[to] = (sum + 2) >> 2;
      }
      if (pairedLength < rowLength) {
        output[to] = (bytes[from] + bytes[from + below] + 1) >> 1;
      }
    }
  }
}

/** Reduces rows of samples to half their width and height, rounded up, at the start of `output`. */
export function halveRows(
  samples: Samples,
  size: RasterSize,
  rules: AveragingRules,
  output: Samples,
): void {
  const {width, height} = size;
  const {bandCount} = rules;
  const isPalette = rules.colorModel === 'palette';
  if (!isPalette && rules.dataType === 'Byte' && rules.noData === null && !rules.hasAlpha) {
    halveBytes(samples, size, bandCount, output);
    return;
  }
  const reduce = isPalette ? takeFirst : createValidAverage(rules);
  const rowLength = width * bandCount;
  let to = 0;
  for (let row = 0; row < height; row += 2) {
    const below = row + 1 < height ? rowLength : 0;
    for (let column = 0; column < width; column += 2) {
      const right = column + 1 < width ? bandCount : 0;
      const from = row * rowLength + column * bandCount;
      for (let band = 0; band < bandCount; band++) {
        output[to++] = reduce(samples, from + band, right, below);
      }
    }
  }
}

/**
 * Halves a block of an even `blockWidth`, and overwrites it.
 * @param size The part of the block that is inside the raster.
 */
export function halveBlock(
  block: Samples,
  blockWidth: number,
  {width, height}: RasterSize,
  rules: AveragingRules,
): Samples {
  const {bandCount, dataType} = rules;
  if (width % 2 === 1) {
    // The last column is averaged with itself, not with the padding beside it.
    for (let row = 0; row < height; row++) {
      const end = (row * blockWidth + width) * bandCount;
      block.copyWithin(end, end - bandCount, end);
    }
  }
  const output = createSamples(dataType, (blockWidth / 2) * Math.ceil(height / 2) * bandCount);
  halveRows(block, {width: blockWidth, height}, rules, output);
  return output;
}
