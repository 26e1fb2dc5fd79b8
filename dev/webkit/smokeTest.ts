/** Runs the built engine and Python pages in WebKitGTK, which stands in for the WebView of iOS. */
import assert from 'node:assert/strict';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {buildEngine} from '../../scripts/buildEngine';
import type {Layer} from '../../src/model/layer';
import type {RasterLayer} from '../../src/model/rasterLayer';
import {getOutputText} from '../../src/model/scripts/consoleLines';
import type {WorkspaceContext} from '../../src/stores/context';
import {getRasterLayer} from '../../src/stores/raster/getRasterLayer';
import {pyramidStore} from '../../src/stores/raster/pyramidStore';
import {scriptRunStore, type ScriptRun} from '../../src/stores/scripts/scriptRunStore';
import {importFiles, listSiblings, waitForState} from '../headless';
import {attachPython} from '../headless/attachPython';
import {drawLayer} from '../headless/drawLayer';
import {HeadlessApp} from '../headless/openHeadlessApp';
import {queryRows} from '../headless/queryRows';
import {WebKitBrowser} from '../headless/WebKitBrowser';

const SAMPLE_DIRECTORY = path.join(__dirname, '../sample-data');
const ENDLESS_SCRIPT = 'while True:\n    pass';
const SHORT_TIMEOUT_MS = 500;
const TEST_OPTIONS = {timeout: 90_000};
/** From `ogrinfo` on the sample data. */
const WELL_COUNT = 24;
const WELLS_IN_DISTRICTS_COUNT = 24;

let app: HeadlessApp<WebKitBrowser>;
let context: WorkspaceContext;
const layers: Record<string, Layer> = {};

async function runScript(code: string, timeoutMs?: number): Promise<ScriptRun> {
  await context.getState(scriptRunStore).runScript({id: 'smoke', name: 'Smoke', code}, timeoutMs);
  return context.getState(scriptRunStore).run as ScriptRun;
}

before(async () => {
  await buildEngine();
  app = new HeadlessApp(await WebKitBrowser.launch(), {});
  await app.start();
  await attachPython(app.browser, app.context);
  context = await app.createWorkspace();
}, TEST_OPTIONS);

after(() => app.close());

for (const fileName of ['wells.shp', 'districts.tab', 'relief.tif']) {
  test(`opens and draws ${fileName}`, TEST_OPTIONS, async () => {
    const filePaths = listSiblings(path.join(SAMPLE_DIRECTORY, fileName));
    [layers[fileName]] = await importFiles(context, filePaths);

    assert.notEqual(await drawLayer(context, layers[fileName]), 0);
  });
}

test('draws a raster from its pyramid, which nested workers build', TEST_OPTIONS, async () => {
  const {id} = layers['relief.tif'];
  await context.getState(pyramidStore).buildPyramid(id);
  const layer: RasterLayer = getRasterLayer(context.repository.state.layers, id);

  assert.ok(layer.pyramid);
  assert.notEqual(await drawLayer(context, layer), 0);
});

test('runs a spatial join', TEST_OPTIONS, async () => {
  const sql = 'SELECT count(*) FROM wells, districts WHERE ST_Within(wells.obj, districts.obj)';

  assert.deepEqual(await queryRows(context, sql), [[WELLS_IN_DISTRICTS_COUNT]]);
});

test('runs a Python script that reads a layer', TEST_OPTIONS, async () => {
  const {output, error} = await runScript('import mensula\nprint(len(mensula.get_layer("wells")))');

  assert.equal(error, null);
  assert.equal(getOutputText(output).trim(), String(WELL_COUNT));
});

test('interrupts an endless script at its timeout, with the line', TEST_OPTIONS, async () => {
  const {error} = await runScript(ENDLESS_SCRIPT, SHORT_TIMEOUT_MS);

  assert.equal(error?.cause?.code, 'scriptTimeout');
  assert.notEqual(error.line, null);
});

test('stops an endless script and runs the next one', TEST_OPTIONS, async () => {
  const endlessRun = runScript(ENDLESS_SCRIPT);
  await waitForState(context.getStore(scriptRunStore), ({run}) => run?.status === 'running');
  context.getState(scriptRunStore).stop();

  assert.equal((await endlessRun).status, 'stopped');
  assert.equal((await runScript('print(1)')).status, 'ok');
});
