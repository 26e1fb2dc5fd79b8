import assert from 'node:assert/strict';
import path from 'node:path';
import {assignFeatures} from '../../src/model/changes/buildChanges';
import type {Bounds} from '../../src/model/geometry';
import type {VectorLayer} from '../../src/model/layer';
import {identifyFeatures} from '../../src/model/protocol/editing';
import {readRasterCell} from '../../src/model/protocol/raster';
import type {RasterLayer} from '../../src/model/rasterLayer';
import {getOutputText} from '../../src/model/scripts/consoleLines';
import type {WorkspaceContext} from '../../src/stores/context';
import {archiveStore} from '../../src/stores/export/archiveStore';
import {pyramidStore} from '../../src/stores/raster/pyramidStore';
import {scriptRunStore} from '../../src/stores/scripts/scriptRunStore';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {importFiles, listSiblings} from '../headless';
import {attachPython} from '../headless/attachPython';
import {drawLayer} from '../headless/drawLayer';
import {queryRows} from '../headless/queryRows';
import {runWorkspaces} from './runWorkspaces';
import type {ScenarioRun} from './ScenarioRun';

/** These follow from the constants of `generate.py`. */
const TOP_LEFT_POSITION: [number, number] = [400_001, 6_185_679];
const TOP_LEFT_VALUES = [7, 7, 7];
const [WEST, SOUTH] = [400_000, 6_150_000];
const CLOSE_BOUNDS: Bounds = [420_000, 6_170_000, 420_800, 6_170_800];
const CLOSE_AREA_SQL = `ST_GeomFromText('POLYGON((420000 6170000, 420800 6170000, 420800 6170800, 420000 6170800, 420000 6170000))', 32637)`;
const PARCELS = {table: 'parcels', count: 892 ** 2, closeCount: 20 ** 2, center: 20};
const POINTS = {table: 'points', count: 1000 ** 2, closeCount: 22 ** 2, center: 17.84};

/** `center` is the distance of the first feature from the west and the south edge, in meters. */
type VectorDataset = typeof PARCELS;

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

/** Returns the workspace, reopened in a new engine. */
async function runVectorFile(run: ScenarioRun, dataset: VectorDataset): Promise<WorkspaceContext> {
  const {app, measureStep} = run;
  const {table, count, closeCount, center} = dataset;
  const context = await openLargeFile(run, `${table}.shp`);
  await measureStep('tap and edit', async () => {
    const position: [number, number] = [WEST + center, SOUTH + center];
    const [hit] = await context.engine.call(identifyFeatures, {
      position,
      scale: 0.1,
      layerId: null,
    });
    assert.equal(hit.featureId, 1);
    const layer = context.repository.state.layers[0] as VectorLayer;
    const changes = assignFeatures(layer, [1], {attributes: {number: 0}});
    await context.getState(workspaceStore).applyChanges(changes);
  });
  await measureStep('attribute query', async () => {
    const sql = `SELECT min(number), max(number) FROM ${table}`;
    assert.deepEqual(await queryRows(context, sql), [[0, count]]);
  });
  await measureStep('spatial query', async () => {
    const sql = `SELECT count(*) FROM ${table} WHERE ST_Intersects(obj, ${CLOSE_AREA_SQL})`;
    assert.deepEqual(await queryRows(context, sql), [[closeCount]]);
  });
  const reopened = await app.restart(context.workspaceId);
  await measureDrawing(run, reopened, 'reopen and ');
  return reopened;
}

async function measureScript({app, measureStep}: ScenarioRun, context: WorkspaceContext) {
  const code = `import mensula\nprint(mensula.run_sql('SELECT max(number) FROM parcels')[0][0])`;
  await measureStep('Python script', async () => {
    await attachPython(app.browser, context);
    await context.getState(scriptRunStore).runScript({id: 'size', name: 'Size', code});
    const output = context.getState(scriptRunStore).run?.output;
    assert.equal(output && getOutputText(output).trim(), String(PARCELS.count));
  });
}

/** Exports the workspace, deletes it, and returns the one that its archive gives. */
async function measureArchive({app, measureStep}: ScenarioRun, {workspaceId}: WorkspaceContext) {
  const {exportWorkspace, importWorkspace} = app.context.getState(archiveStore);
  const getList = () => app.context.getState(workspaceListStore);
  await measureStep('export archive', () =>
    exportWorkspace({id: workspaceId, name: 'Archive'}, 'share'),
  );
  await getList().remove(workspaceId);
  app.services.documentPicker.queueFiles([app.services.share.sharedFiles[0].absolutePath]);
  await measureStep('import archive', importWorkspace);
  return getList().open(getList().workspaces?.[0].id ?? '');
}

async function runShapefile(run: ScenarioRun): Promise<void> {
  const context = await measureArchive(run, await runVectorFile(run, PARCELS));
  assert.deepEqual(await queryRows(context, 'SELECT min(number), count(obj) FROM parcels'), [
    [0, PARCELS.count],
  ]);
  await measureScript(run, context);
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
  const reopened = await app.restart(context.workspaceId);
  await measureDrawing(run, reopened, 'reopen and ');
  const imported = await measureArchive(run, reopened);
  assert.ok(await drawLayer(imported, imported.repository.state.layers[0], CLOSE_BOUNDS));
}

export const scenarios: Record<string, (run: ScenarioRun) => Promise<unknown>> = {
  shapefile: runShapefile,
  zip: run => openLargeFile(run, 'zipped.zip'),
  points: run => runVectorFile(run, POINTS),
  geotiff: runGeoTiff,
  workspaces: runWorkspaces,
};
