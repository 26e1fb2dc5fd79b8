/**
 * Exports seeded random layers in every format, and the MapInfo and shape files of the given
 * directories back to their formats, then has `compare.py` read all of them with GDAL.
 */

import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {buildEngine} from '../../scripts/buildEngine';
import type {VectorLayer} from '../../src/model/layer';
import {EXPORT_FORMATS, type ExportFormat} from '../../src/model/protocol/export';
import {importFiles, listSiblings, openHeadlessApp, type HeadlessApp} from '../headless';
import {createLayer, createRequest, resolveCrsText, shareExport} from './exportSteps';
import {
  createRandomFeatures,
  GEOMETRY_FAMILIES,
  RANDOM_FIELDS,
  type RandomFeature,
} from './randomFeatures';

type GdalCase = {name: string; format: ExportFormat; path: string} & (
  | {features: RandomFeature[]; declaredCrs: string | null}
  | {originalPath: string}
);

const FEATURE_COUNT = 250;
/** More than a 16-bit count of the oldest MapInfo objects can hold. */
const LONG_LINE_VERTEX_COUNT = 40_000;
const LOCAL_GRID =
  '8, 9999, 3, 23.57, -140.95, -79.8, 0, -0.35, -0.79, -0.22, 0, 7, 38.48333333333, 0, 1, 2250000, -5712900.566';
const TARGETS = ['EPSG:32637', 'EPSG:4326', 'EPSG:28407', 'EPSG:3857', LOCAL_GRID];
const FORMATS_BY_EXTENSION: Record<string, ExportFormat[]> = {
  '.tab': ['TAB', 'MIF'],
  '.mif': ['MIF'],
  '.shp': ['SHP', 'GPKG'],
};
/** Arcs and multipatches become lines and polygons when they are opened, so their vertices differ. */
const CONVERTED_ON_IMPORT = /-curves\/|multipatch/;

async function* exportRandomLayers(app: HeadlessApp): AsyncGenerator<GdalCase> {
  await app.createWorkspace();
  const [utm, ...otherSystems] = await Promise.all(TARGETS.map(text => resolveCrsText(app, text)));
  for (const [index, family] of GEOMETRY_FAMILIES.entries()) {
    const features = createRandomFeatures(family, FEATURE_COUNT, index + 1);
    if (family === 'lines') {
      const coordinates = Array.from({length: LONG_LINE_VERTEX_COUNT}, (_, step) => [
        400_000 + step,
        6_170_000 + (step % 7),
      ]);
      features[0].geometry = {type: 'LineString', coordinates};
    }
    const layer = await createLayer(app, {name: family, crs: utm, fields: RANDOM_FIELDS, features});
    for (const crs of family === 'polygons' ? [utm, ...otherSystems] : [utm]) {
      for (const format of Object.keys(EXPORT_FORMATS) as ExportFormat[]) {
        const isCrsStored = format !== 'CSV' && (format !== 'GeoJSON' || crs.epsg !== null);
        const filePath = await shareExport(app, createRequest(layer, format, {crs}));
        yield {
          name: `${family} as ${format} in ${crs.name}`,
          format,
          path: filePath,
          features,
          declaredCrs: isCrsStored ? null : crs.proj4,
        };
      }
    }
  }
}

async function* exportFiles(app: HeadlessApp, directory: string): AsyncGenerator<GdalCase> {
  for (const name of readdirSync(directory, {recursive: true, encoding: 'utf8'}).sort()) {
    const originalPath = path.resolve(directory, name);
    const formats = FORMATS_BY_EXTENSION[path.extname(name).toLowerCase()] ?? [];
    if (formats.length > 0 && !CONVERTED_ON_IMPORT.test(name)) {
      await app.createWorkspace();
      const [layer] = await importFiles(app.context, listSiblings(originalPath), {
        crs: await resolveCrsText(app, 'EPSG:4326'),
      });
      for (const format of formats) {
        yield {
          name: `${name} as ${format}`,
          format,
          originalPath,
          path: await shareExport(app, createRequest(layer as VectorLayer, format)),
        };
      }
    }
  }
}

async function checkExports(directories: string[]): Promise<number> {
  await buildEngine();
  const app = await openHeadlessApp();
  try {
    const cases: GdalCase[] = [];
    for (const exports of [
      exportRandomLayers(app),
      ...directories.map(directory => exportFiles(app, directory)),
    ]) {
      for await (const gdalCase of exports) {
        cases.push(gdalCase);
      }
    }
    const {status} = spawnSync('/usr/bin/python3', ['-B', path.join(__dirname, 'compare.py')], {
      input: JSON.stringify(cases),
      stdio: ['pipe', 'inherit', 'inherit'],
    });
    return status ?? 1;
  } finally {
    await app.close();
  }
}

checkExports(process.argv.slice(2)).then(status => {
  process.exitCode = status;
});
