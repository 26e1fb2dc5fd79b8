import type {RasterReader, Samples} from '../../src/engine/raster/RasterReader';
import {readWindow} from '../../src/engine/raster/readWindow';
import {getStoredNoData} from '../../src/engine/raster/samples';
import {TOLERANCES, type ExpectedNumber, type Mismatches, type Tolerance} from './Mismatches';

const LOSSY_PIXEL_SHARE = 0.03;
const LOSSY_MEAN_SHARE = 0.01;
const VERTICAL_MAPPER_SHARE = 1e-4;
const ROWS_PER_WINDOW = 256;

interface ExpectedBand {
  min: ExpectedNumber | null;
  max: ExpectedNumber | null;
  mean: ExpectedNumber | null;
}

export interface ExpectedRaster {
  width: number;
  height: number;
  bandCount: number;
  dataType: string;
  geoTransform: number[] | null;
  noData: ExpectedNumber | null;
  hasPalette: boolean;
  isLossy: boolean;
  bands: ExpectedBand[];
  samples: {column: number; row: number; values: ExpectedNumber[]}[];
  centerWgs84: [number, number] | null;
}

class BandStatistics {
  min = Infinity;
  max = -Infinity;
  sum = 0;
  count = 0;

  addSamples(samples: Samples, band: number, reader: RasterReader): void {
    const noData = getStoredNoData(reader);
    for (let index = band; index < samples.length; index += reader.bandCount) {
      const value = samples[index];
      if (value !== noData && !Number.isNaN(value)) {
        this.min = Math.min(this.min, value);
        this.max = Math.max(this.max, value);
        this.sum += value;
        this.count++;
      }
    }
  }
}

async function measureBands(reader: RasterReader): Promise<BandStatistics[]> {
  const bands = Array.from({length: reader.bandCount}, () => new BandStatistics());
  for (let top = 0; top < reader.height; top += ROWS_PER_WINDOW) {
    const height = Math.min(ROWS_PER_WINDOW, reader.height - top);
    const samples = await readWindow(reader.levels[0], reader, {
      left: 0,
      top,
      width: reader.width,
      height,
    });
    bands.forEach((statistics, band) => statistics.addSamples(samples, band, reader));
  }
  return bands;
}

function getTolerances(
  expected: ExpectedRaster,
  band: ExpectedBand,
  format: string,
): {pixel: Tolerance; mean: Tolerance} {
  const range = Number(band.max) - Number(band.min);
  if (expected.isLossy) {
    return {
      pixel: {absolute: LOSSY_PIXEL_SHARE * range},
      mean: {absolute: LOSSY_MEAN_SHARE * range},
    };
  }
  if (format === 'nwt_grd') {
    const tolerance = {absolute: VERTICAL_MAPPER_SHARE * range};
    return {pixel: tolerance, mean: tolerance};
  }
  return {
    pixel: expected.dataType.startsWith('Float') ? TOLERANCES.measure : {},
    mean: TOLERANCES.measure,
  };
}

/** Compares everything except the CRS. JPEG and MBTiles readers need a browser's decoders. */
export async function compareRaster(
  reader: RasterReader,
  expected: ExpectedRaster,
  format: string,
  mismatches: Mismatches,
): Promise<void> {
  for (const key of ['width', 'height', 'bandCount'] as const) {
    mismatches.checkEqual(key, reader[key], expected[key]);
  }
  if (mismatches.messages.length > 0) {
    return;
  }
  mismatches.checkEqual('dataType', reader.dataType, expected.dataType);
  mismatches.checkEqual('hasPalette', reader.palette !== null, expected.hasPalette);
  mismatches.checkAllClose(
    'geoTransform',
    reader.geoTransform,
    expected.geoTransform,
    TOLERANCES.coordinate,
  );
  mismatches.checkAllClose(
    'noData',
    reader.noData === null ? null : [reader.noData],
    expected.noData === null ? null : [expected.noData],
    TOLERANCES.measure,
  );
  const tolerances = expected.bands.map(band => getTolerances(expected, band, format));
  (await measureBands(reader)).forEach(({min, max, sum, count}, index) => {
    const band = expected.bands[index];
    mismatches.checkClose(
      `band ${index + 1} min`,
      min,
      band.min ?? Infinity,
      tolerances[index].pixel,
    );
    mismatches.checkClose(
      `band ${index + 1} max`,
      max,
      band.max ?? -Infinity,
      tolerances[index].pixel,
    );
    mismatches.checkClose(
      `band ${index + 1} mean`,
      sum / count,
      band.mean ?? NaN,
      tolerances[index].mean,
    );
  });
  for (const {column, row, values} of expected.samples) {
    const actual = await readWindow(reader.levels[0], reader, {
      left: column,
      top: row,
      width: 1,
      height: 1,
    });
    values.forEach((value, band) =>
      mismatches.checkClose(
        `band ${band + 1} at ${column}, ${row}`,
        actual[band],
        value,
        tolerances[band].pixel,
      ),
    );
  }
}
