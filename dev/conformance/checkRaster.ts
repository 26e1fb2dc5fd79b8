import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';

import {computeBandStatistics, readRasterCell} from '../../src/model/protocol/raster';
import {applyGeoTransform} from '../../src/model/raster/geoTransform';
import {isRasterLayer, type RasterLayer} from '../../src/model/rasterLayer';
import type {HeadlessApp} from '../headless';
import type {DatasetChecker, ExpectedDataset} from './conformanceCase';
import {checkWgs84Position, importDataset} from './crsComparison';
import {TOLERANCES, type ExpectedNumber, type Mismatches, type Tolerance} from './Mismatches';

const LOSSY_PIXEL_SHARE = 0.03;
const LOSSY_MEAN_SHARE = 0.01;
const VERTICAL_MAPPER_SHARE = 1e-4;

type ExpectedBand = Record<'min' | 'max' | 'mean', ExpectedNumber | null>;

interface ExpectedRaster extends ExpectedDataset {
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

/** A table names its image freely and a grid is a directory, so every file of the case is picked. */
function listCaseFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(name => name !== 'expected.json')
    .map(name => path.join(directory, name))
    .filter(filePath => statSync(filePath).isFile());
}

function getTolerances(
  layer: RasterLayer,
  expected: ExpectedRaster,
  band: number,
): {pixel: Tolerance; mean: Tolerance} {
  const range = Number(expected.bands[band].max) - Number(expected.bands[band].min);
  if (expected.isLossy) {
    return {
      pixel: {absolute: LOSSY_PIXEL_SHARE * range},
      mean: {absolute: LOSSY_MEAN_SHARE * range},
    };
  }
  if (layer.source.format === 'Vertical Mapper') {
    const tolerance = {absolute: VERTICAL_MAPPER_SHARE * range};
    return {pixel: tolerance, mean: tolerance};
  }
  return {
    pixel: expected.dataType.startsWith('Float') ? TOLERANCES.measure : {},
    mean: TOLERANCES.measure,
  };
}

function checkDescription(
  layer: RasterLayer,
  expected: ExpectedRaster,
  mismatches: Mismatches,
): void {
  const {description, geoTransform, crs} = layer;
  for (const key of ['width', 'height', 'bandCount'] as const) {
    mismatches.checkEqual(key, description[key], expected[key]);
  }
  // GDAL before 3.7 calls signed bytes Byte.
  const dataType =
    description.dataType === 'Int8' && expected.dataType === 'Byte' ? 'Byte' : description.dataType;
  mismatches.checkEqual('dataType', dataType, expected.dataType);
  mismatches.checkEqual('hasPalette', description.colorModel === 'palette', expected.hasPalette);
  mismatches.checkAllClose(
    'geoTransform',
    geoTransform,
    expected.geoTransform,
    TOLERANCES.coordinate,
  );
  // Non-finite cells are always no-data, so the description keeps only a finite value.
  const expectedNoData = typeof expected.noData === 'number' ? expected.noData : NaN;
  mismatches.checkClose('noData', description.noData ?? NaN, expectedNoData, TOLERANCES.measure);
  if (geoTransform && expected.centerWgs84 && expected.crs.proj4) {
    const position = applyGeoTransform(geoTransform, description.width / 2, description.height / 2);
    checkWgs84Position(
      'center',
      {crs, position},
      {proj4: expected.crs.proj4, position: expected.centerWgs84},
      mismatches,
    );
  }
}

async function checkPixels(
  app: HeadlessApp,
  layer: RasterLayer,
  expected: ExpectedRaster,
  mismatches: Mismatches,
): Promise<void> {
  const {engine} = app.context;
  (await engine.call(computeBandStatistics, {layer})).forEach((statistics, band) => {
    const {pixel, mean} = getTolerances(layer, expected, band);
    for (const [key, tolerance] of [
      ['min', pixel],
      ['max', pixel],
      ['mean', mean],
    ] as const) {
      mismatches.checkClose(
        `band ${band + 1} ${key}`,
        statistics?.[key] ?? NaN,
        expected.bands[band][key] ?? NaN,
        tolerance,
      );
    }
  });
  const geoTransform = layer.geoTransform ?? [0, 1, 0, 0, 0, -1];
  for (const {column, row, values} of expected.samples) {
    const position = applyGeoTransform(geoTransform, column + 0.5, row + 0.5);
    const cell = await engine.call(readRasterCell, {
      layer: {...layer, geoTransform},
      position,
      crs: layer.crs,
    });
    values.forEach((value, band) => {
      const actual = cell ? cell.values[band] ?? layer.description.noData ?? NaN : NaN;
      mismatches.checkClose(
        `band ${band + 1} at ${column}, ${row}`,
        actual,
        value,
        getTolerances(layer, expected, band).pixel,
      );
    });
  }
}

export const checkRaster: DatasetChecker<ExpectedRaster> = async (
  directory,
  expected,
  app,
  mismatches,
) => {
  const layers = await importDataset(
    app,
    directory,
    expected,
    mismatches,
    listCaseFiles(directory),
  );
  const [layer] = layers;
  if (layers.length !== 1 || !isRasterLayer(layer)) {
    mismatches.add(
      'layers',
      layers.map(({kind}) => kind),
      'one raster or grid',
    );
    return;
  }
  checkDescription(layer, expected, mismatches);
  if (layer.description.bandCount === expected.bandCount) {
    await checkPixels(app, layer, expected, mismatches);
  }
};
