import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {Feature as GeoJsonFeature} from 'geojson';
import type {Layer, VectorLayer} from '../../src/model/layer';
import type {AppContext} from '../../src/stores/context';
import {importPickedFiles, type ImportOptions} from '../importPickedFiles';
import {createPickedFile} from '../node/nodeDocumentPicker';

/** Returns the file and the files beside it that share its base name. */
export function listSiblings(filePath: string): string[] {
  const {dir, name} = path.parse(path.resolve(filePath));
  return readdirSync(dir, {withFileTypes: true})
    .filter(
      entry => entry.isFile() && entry.name.toLowerCase().startsWith(`${name.toLowerCase()}.`),
    )
    .map(entry => path.join(dir, entry.name));
}

/** Opens exactly these files as one pick; see `importPickedFiles`. */
export function importFiles(
  context: AppContext,
  filePaths: string[],
  options?: ImportOptions,
): Promise<Layer[]> {
  return importPickedFiles(
    context,
    filePaths.map(filePath => createPickedFile(filePath)),
    options,
  );
}

/** Opens the features as a GeoJSON file `<name>.geojson`, in WGS 84 unless `epsg` is given. */
export async function importGeoJson(
  context: AppContext,
  name: string,
  features: Omit<GeoJsonFeature, 'type'>[],
  epsg?: number,
): Promise<VectorLayer> {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'mensula-geojson-'));
  const filePath = path.join(directory, `${name}.geojson`);
  const collection = {
    type: 'FeatureCollection',
    crs: epsg && {type: 'name', properties: {name: `EPSG:${epsg}`}},
    features: features.map(feature => ({type: 'Feature', ...feature})),
  };
  try {
    writeFileSync(filePath, JSON.stringify(collection));
    const [layer] = await importFiles(context, [filePath]);
    return layer as VectorLayer;
  } finally {
    rmSync(directory, {recursive: true});
  }
}
