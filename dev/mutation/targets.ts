/** The undamaged inputs of every format that the engine parses. */
import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {InputKind} from './readInput';

const TEST_DIRECTORY = path.resolve(__dirname, '../../__tests__');

/** The files of one input. */
export interface Sample {
  directory: string;
  fileNames: string[];
}

export interface Target {
  kind: InputKind;
  samples: Sample[];
  /** See `MutationSubject`. */
  hasEndMark: boolean;
  /** True when it needs the image decoder of a web engine, which Node lacks. */
  needsBrowser?: boolean;
}

/** Returns the files of `directory` whose names start with `prefix`. */
function findSample(directory: string, prefix = ''): Sample {
  const fileNames = readdirSync(directory).filter(
    name => name.startsWith(prefix) && name !== 'expected.json',
  );
  return {directory, fileNames};
}

/** Each directory without subdirectories holds one dataset. */
export function findDatasetSamples(directory: string): Sample[] {
  const children = readdirSync(directory, {withFileTypes: true}).filter(entry =>
    entry.isDirectory(),
  );
  return children.length === 0
    ? [findSample(directory)]
    : children.flatMap(({name}) => findDatasetSamples(path.join(directory, name)));
}

function defineDataset(fixturePath: string): Target {
  const samples = findDatasetSamples(path.join(TEST_DIRECTORY, 'fixtures', fixturePath));
  return {kind: 'dataset', samples, hasEndMark: true};
}

/** The raster fixtures share one directory, where the files of a dataset share a base name. */
function defineRaster(...baseNames: string[]): Target {
  const directory = path.join(TEST_DIRECTORY, 'raster/fixtures');
  const samples = baseNames.map(name => findSample(directory, `${name}.`));
  return {kind: 'dataset', samples, hasEndMark: true};
}

/** Each file of the fixture directory named `kind` is one input. */
function defineDocument(kind: InputKind): Target {
  const directory = path.join(TEST_DIRECTORY, 'fixtures/mutation', kind);
  const samples = readdirSync(directory).map(name => ({directory, fileNames: [name]}));
  return {kind, samples, hasEndMark: true};
}

export const TARGETS: Record<string, Target> = {
  shp: defineDataset('formats/shp'),
  tab: defineDataset('formats/tab'),
  mif: defineDataset('formats/mif'),
  geojson: defineDataset('formats/geojson'),
  gpkg: defineDataset('formats/gpkg'),
  kml: defineDataset('formats/kml'),
  gpx: defineDataset('formats/gpx'),
  dxf: defineDataset('formats/dxf'),
  csv: {...defineDataset('formats/csv'), hasEndMark: false},
  zip: defineDataset('mutation/zip'),

  tiff: defineRaster('planar', 'pixelIsPoint', 'rotated', 'customCrs'),
  tiffDeflateLzw: defineRaster('deflate', 'floatPredictor', 'bigEndian', 'noiseLzw'),
  tiffCcitt: defineRaster('bilevelGroup3', 'bilevelGroup4'),
  tiffZstdLerc: defineRaster('zstd', 'lerc', 'lercMask', 'lercAlpha'),
  tiffJpeg: {...defineRaster('jpegTiles', 'jpegRgba', 'webp'), needsBrowser: true},
  jpeg: {...defineRaster('photo'), needsBrowser: true},
  mbtiles: {...defineDataset('mutation/mbtiles'), needsBrowser: true},
  png: defineRaster('sixteenBit'),
  bmp: defineRaster('bitmap'),
  jpeg2000: defineRaster('tiledRgba', 'latitudeFirst'),
  erdas: defineRaster('erdas'),
  asciiGrid: defineRaster('ascii'),
  ehdr: defineRaster('interleaved'),
  surfer: defineRaster('surfer6', 'surfer7', 'surferText'),
  usgsDem: defineRaster('usgs'),
  verticalMapper: defineRaster('verticalMapper'),
  classifiedGrid: defineDataset('mutation/classifiedGrid'),
  arcInfoGrid: defineDataset('mutation/arcInfoGrid'),
  rasterSidecars: defineDataset('mutation/rasterSidecars'),

  wmsCapabilities: defineDocument('wmsCapabilities'),
  wfsCapabilities: defineDocument('wfsCapabilities'),
  wfsFeatures: defineDocument('wfsFeatures'),
  featureInfo: {...defineDocument('featureInfo'), hasEndMark: false},
  sqlRows: defineDocument('sqlRows'),
  crsText: {...defineDocument('crsText'), hasEndMark: false},
  projectionsFile: {...defineDocument('projectionsFile'), hasEndMark: false},
  sign: defineDocument('sign'),
  sourceDefinition: defineDocument('sourceDefinition'),
};

/** The samples take turns, so a seed always means the same input. */
export function getSampleSeeds({samples}: Target, sample: Sample, seeds: number[]): number[] {
  return seeds.filter(seed => samples[seed % samples.length] === sample);
}

export function listSeeds(firstSeed: number, count: number): number[] {
  return Array.from({length: count}, (_, index) => firstSeed + index);
}
