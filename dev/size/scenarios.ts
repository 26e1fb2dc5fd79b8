import assert from 'node:assert/strict';
import path from 'node:path';
import type {Bounds} from '../../src/model/geometry';
import {readRasterCell} from '../../src/model/protocol/raster';
import type {RasterLayer} from '../../src/model/rasterLayer';
import type {WorkspaceContext} from '../../src/stores/context';
import {pyramidStore} from '../../src/stores/raster/pyramidStore';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {importFiles, listSiblings, type HeadlessApp} from '../headless';
import {drawLayer} from '../headless/drawLayer';
import {queryRows} from '../headless/queryRows';
import type {WebViewBrowser} from '../headless/WebViewBrowser';

/** These follow from the constants of `generate.py`. */
const PARCEL_COUNT = 892 ** 2;
const TOP_LEFT_POSITION: [number, number] = [400_001, 6_185_679];
const TOP_LEFT_VALUES = [7, 7, 7];
/** Holds 20 by 20 parcels. */
const CLOSE_BOUNDS: Bounds = [420_000, 6_170_000, 420_800, 6_170_800];
const CLOSE_AREA_SQL = `ST_GeomFromText('POLYGON((420000 6170000, 420800 6170000, 420800 6170800, 420000 6170800, 420000 6170000))', 32637)`;
const CLOSE_PARCEL_COUNT = 400;

const SAMPLE_DIRECTORY = path.join(__dirname, '../sample-data');
const WORKSPACE_COUNT = 50;
const WORKSPACES_PER_STEP = 10;

export interface ScenarioRun {
  app: HeadlessApp<WebViewBrowser>;
  /** Holds the files of `generate.py`. */
  dataDirectory: string;
  /** Reports the time and the peak memory of `run`. */
  measureStep(name: string, run: () => Promise<unknown>): Promise<void>;
}

async function openLargeFile(run: ScenarioRun, fileName: string): Promise<WorkspaceContext> {
  const {app, dataDirectory, measureStep} = run;
  const context = await app.createWorkspace();
  await measureStep('open', () =>
    importFiles(context, listSiblings(path.join(dataDirectory, fileName))),
  );
  await measureDrawing(run, context);
  return context;
}

async function measureDrawing(
  {measureStep}: ScenarioRun,
  context: WorkspaceContext,
  stepPrefix = '',
): Promise<void> {
  const [layer] = context.repository.state.layers;
  await measureStep(`${stepPrefix}draw all`, async () =>
    assert.ok(await drawLayer(context, layer)),
  );
  await measureStep('draw close', async () =>
    assert.ok(await drawLayer(context, layer, CLOSE_BOUNDS)),
  );
}

async function runShapefile(run: ScenarioRun): Promise<void> {
  const {app, measureStep} = run;
  const context = await openLargeFile(run, 'parcels.shp');
  await measureStep('attribute query', async () =>
    assert.deepEqual(await queryRows(context, 'SELECT max(number) FROM parcels'), [[PARCEL_COUNT]]),
  );
  await measureStep('spatial query', async () => {
    const sql = `SELECT count(*) FROM parcels WHERE ST_Intersects(obj, ${CLOSE_AREA_SQL})`;
    assert.deepEqual(await queryRows(context, sql), [[CLOSE_PARCEL_COUNT]]);
  });
  await measureDrawing(run, await app.restart(context.repository.workspaceId), 'reopen and ');
}

async function runGeoTiff(run: ScenarioRun): Promise<void> {
  const {app, measureStep} = run;
  const context = await openLargeFile(run, 'imagery.tif');
  const layer = context.repository.state.layers[0] as RasterLayer;
  await measureStep('read a cell', async () => {
    const parameters = {layer, position: TOP_LEFT_POSITION, crs: layer.crs};
    const cell = await context.engine.call(readRasterCell, parameters);
    assert.deepEqual(cell?.values, TOP_LEFT_VALUES);
  });
  await measureStep('build pyramid', async () => {
    await context.getState(pyramidStore).buildPyramid(layer.id);
    assert.ok((context.repository.state.layers[0] as RasterLayer).pyramid);
  });
  await measureDrawing(run, await app.restart(context.repository.workspaceId), 'reopen and ');
}

async function runWorkspaces({app, measureStep}: ScenarioRun): Promise<void> {
  const filePaths = ['parcels.shp', 'relief.tif'].flatMap(fileName =>
    listSiblings(path.join(SAMPLE_DIRECTORY, fileName)),
  );
  async function openAndCloseWorkspace(name: string): Promise<void> {
    const context = await app.createWorkspace(name);
    for (const layer of await importFiles(context, filePaths)) {
      await drawLayer(context, layer);
    }
    await queryRows(context, 'SELECT count(*) FROM parcels');
    await app.context.getState(workspaceListStore).close();
  }
  for (let first = 1; first <= WORKSPACE_COUNT; first += WORKSPACES_PER_STEP) {
    await measureStep(`${first} to ${first + WORKSPACES_PER_STEP - 1}`, async () => {
      for (let number = first; number < first + WORKSPACES_PER_STEP; number++) {
        await openAndCloseWorkspace(`Workspace ${number}`);
      }
    });
  }
}

export const scenarios: Record<string, (run: ScenarioRun) => Promise<void>> = {
  shapefile: runShapefile,
  geotiff: runGeoTiff,
  workspaces: runWorkspaces,
};
