import type {RasterSize} from '../../../model/raster/geoTransform';
import type {RasterReader, Samples} from '../RasterReader';
import {createSamples, getStoredNoData} from '../samples';

export type AveragingRules = Pick<
  RasterReader,
  'bandCount' | 'dataType' | 'colorModel' | 'hasAlpha' | 'noData'
>;

/** Offsets of the pixel on the right and the one below. They are 0 at an odd edge. */
type Reducer = (samples: Samples, from: number, right: number, below: number) => number;

const takeFirst: Reducer = (samples, from) => samples[from];

const averageIntegers: Reducer = (samples, from, right, below) =>
  (samples[from] +
    samples[from + right] +
    samples[from + below] +
    samples[from + below + right] +
    2) >>
  2;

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

function chooseReducer(rules: AveragingRules): Reducer {
  if (rules.colorModel === 'palette') {
    return takeFirst;
  }
  return rules.dataType === 'Byte' && rules.noData === null && !rules.hasAlpha
    ? averageIntegers
    : createValidAverage(rules);
}

/** Reduces rows of samples to half their width and height, rounded up. */
export function halveRows(
  samples: Samples,
  {width, height}: RasterSize,
  rules: AveragingRules,
): Samples {
  const {bandCount} = rules;
  const reduce = chooseReducer(rules);
  const rowLength = width * bandCount;
  const output = createSamples(
    rules.dataType,
    Math.ceil(width / 2) * Math.ceil(height / 2) * bandCount,
  );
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
  return output;
}
