import type {BandStatistics} from '../../model/protocol/raster';
import type {RasterReader} from './RasterReader';
import {getStoredNoData} from './samples';
import {scanRaster} from './scanRaster';

const ROWS_PER_WINDOW = 256;

/** Returns the statistics of each band's finite values other than no-data, or null without any. */
export async function measureBands(
  reader: RasterReader,
  reportProgress: (fraction: number) => void,
): Promise<(BandStatistics | null)[]> {
  const {bandCount} = reader;
  const noData = getStoredNoData(reader);
  const totals = Array.from({length: bandCount}, () => ({
    min: Infinity,
    max: -Infinity,
    sum: 0,
    count: 0,
  }));
  for await (const {samples} of scanRaster(reader, ROWS_PER_WINDOW, reportProgress)) {
    totals.forEach((total, band) => {
      for (let index = band; index < samples.length; index += bandCount) {
        const value = samples[index];
        if (value !== noData && Number.isFinite(value)) {
          total.min = Math.min(total.min, value);
          total.max = Math.max(total.max, value);
          total.sum += value;
          total.count++;
        }
      }
    });
  }
  return totals.map(({min, max, sum, count}) => (count > 0 ? {min, max, mean: sum / count} : null));
}
