import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {AppDriver} from '../support/AppDriver';

export const NON_EARTH_MIF = `Version 300
CoordSys NonEarth Units "m" Bounds (0, 0) (1000, 1000)
Columns 0
Data
Point 10 10
`;

export const TWO_LAYER_GPX = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
<wpt lat="55.1" lon="38.75"/>
<trk><trkseg><trkpt lat="55.1" lon="38.75"/><trkpt lat="55.11" lon="38.76"/></trkseg></trk>
</gpx>`;

/** Creates a workspace from the list and shows its layers. */
export async function createWorkspace(app: AppDriver, name: string): Promise<void> {
  const t = app.getTranslator('shell');
  const common = app.getTranslator('common');
  await app.tap(t('workspaces.create'));
  await app.type(common('name'), name);
  await app.tap(common('create'));
  await showLayers(app);
}

/** A tablet shows the layers all the time. */
export async function showLayers(app: AppDriver): Promise<void> {
  if (app.options.device !== 'tablet') {
    await app.tap(app.getTranslator('shell')('sections.layers'));
  }
}

/** Opens the Open Data sheet from the layer list and picks the files. */
export async function pickFiles(app: AppDriver, absolutePaths: string[]): Promise<void> {
  const t = app.getTranslator('shell');
  await app.tap(t('layers.addData'));
  app.queueFiles(absolutePaths);
  await app.tap(t('openData.chooseFiles'));
}

/** Writes a file that exists while `callback` runs. */
export async function withTemporaryFile(
  fileName: string,
  content: string,
  callback: (absolutePath: string) => Promise<unknown>,
): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'mensula-file-'));
  try {
    writeFileSync(path.join(directory, fileName), content);
    await callback(path.join(directory, fileName));
  } finally {
    rmSync(directory, {recursive: true});
  }
}
