import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {openHeadlessApp} from '../../dev/headless';
import {drawLayer} from '../../dev/headless/drawLayer';
import {queryRows} from '../../dev/headless/queryRows';
import {getFeatures} from '../../src/model/protocol/features';
import {signStore} from '../../src/stores/map/signStore';
import {renderMap} from '../../src/stores/map/renderMap';
import {connectionStore} from '../../src/stores/online/connectionStore';
import {projectionsStore} from '../../src/stores/projections/projectionsStore';
import {reportStore} from '../../src/stores/reports/reportStore';
import {scriptListStore} from '../../src/stores/scripts/scriptListStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {createViewport} from '../online/frames';

/** Data as each version stored it. Never regenerate it: a later version adds its own directory. */
const VERSION_NAMES = ['version1', 'version2'];
const THEME_TYPES = ['ranges', 'individual', 'bars', 'pies', 'symbols', 'dotDensity'];

let app;
let context;

const getWorkspace = () => context.getState(workspaceStore);
const findLayer = (name: string) => getWorkspace().layers.find(layer => layer.name === name);
const findLayerOfKind = (kind: string) => getWorkspace().layers.find(layer => layer.kind === kind);

async function readFeature(layerName: string, featureId: number) {
  const params = {layerId: findLayer(layerName).id, featureIds: [featureId]};
  const [feature] = await context.engine.call(getFeatures, params);
  return feature;
}

async function drawTown(layers) {
  const viewport = createViewport(getWorkspace().mapProjection.crs, {metersPerDp: 4, size: 800});
  const frames = await renderMap(context, {layers}, {viewport, medium: 'screen'});
  return frames.flatMap(frame => frame.displayList.items);
}

async function loadStore(store) {
  await context.getState(store).load();
  return context.getState(store);
}

describe.each(VERSION_NAMES)('the data of %s', versionName => {
  beforeAll(async () => {
    const dataDirectory = mkdtempSync(path.join(os.tmpdir(), 'mensula-stored-'));
    cpSync(path.join(__dirname, '../fixtures/storedData', versionName), dataDirectory, {
      recursive: true,
    });
    app = await openHeadlessApp({dataDirectory});
    const {workspaces, open} = app.context.getState(workspaceListStore);
    context = await open(workspaces.find(workspace => workspace.name === 'Обход').id);
  });

  afterAll(async () => {
    await app.close();
    rmSync(app.dataDirectory, {recursive: true});
  });

  test('all 15 layers open without an error', () => {
    expect(getWorkspace().layers.map(layer => layer.error)).toEqual(Array(15).fill(null));
  });

  test.each(['wells', 'objects', 'plots', 'zones', 'relief'])(
    'the layer %s is drawn',
    async name => {
      expect(await drawLayer(context, findLayer(name))).toBeGreaterThan(0);
    },
  );

  test.each(THEME_TYPES)('the thematic map of type %s is drawn', async type => {
    const items = await drawTown([findLayer(type), {...findLayer('plots'), visible: false}]);

    expect(items).not.toEqual([]);
  });

  test('labels follow the filter and the override', async () => {
    const items = await drawTown([findLayer('wells')]);

    const texts = items.flatMap(item => item.runs ?? []).map(run => run.text);
    expect(texts.sort()).toEqual(['W-01', 'W-03', 'Главная']);
  });

  test('a TAB layer has its styles', async () => {
    const {styleId} = await readFeature('objects', 2);

    expect(findLayer('objects').styles[styleId].mapInfo).toEqual({pen: 'Pen (2,5,16711680)'});
  });

  test('a TAB layer has its text object', async () => {
    expect((await readFeature('objects', 4)).textObject).toMatchObject({text: 'ул. Мира'});
  });

  test('the raster has its pyramid', () => {
    expect(findLayer('relief').pyramid).toMatchObject({file: expect.anything()});
  });

  test.each([
    ['tiles', '/tiles/{z}/{x}/{y}.png'],
    ['wms', '/wms'],
    ['wfs', '/wfs'],
  ])('the %s layer has its address', (kind, expectedPath) => {
    const {template, url} = findLayerOfKind(kind).source;

    expect(template ?? url).toContain(expectedPath);
  });

  test('the database layer has its connection', async () => {
    expect((await loadStore(connectionStore)).connections).toMatchObject([
      {id: findLayerOfKind('query').source.connectionId, name: 'Town'},
    ]);
  });

  test('the selection is restored', () => {
    expect(context.getState(selectionStore).selection).toEqual({[findLayer('wells').id]: [2]});
  });

  test('the report has its map frame', async () => {
    const [report] = (await loadStore(reportStore)).reports;

    expect(report).toMatchObject({name: 'Wells', pageSize: 'A4'});
    expect(report.frames.map(frame => frame.type)).toContain('map');
  });

  test('the script has its code', async () => {
    expect((await loadStore(scriptListStore)).scripts).toMatchObject([
      {name: 'Count', code: 'print(1 + 1)'},
    ]);
  });

  test('the user projection is listed', async () => {
    expect((await loadStore(projectionsStore)).userEntries).toMatchObject([{name: 'Quarry'}]);
  });

  test('the sign catalog has the sign of the layer', async () => {
    const {signs} = (await loadStore(signStore)).catalogs.find(catalog => !catalog.bundled);

    expect(signs).toMatchObject([{code: findLayer('wells').defaultStyle.symbol.code}]);
  });

  test('the undone deletion can be redone', async () => {
    await getWorkspace().redo();
    const rows = await queryRows(context, "SELECT fid FROM wells WHERE name = 'W-03'");
    await getWorkspace().undo();

    expect(rows).toEqual([]);
  });

  test('the edit is there and can be undone', async () => {
    expect((await readFeature('wells', 1)).attributes.status).toBe('закрыта');

    await getWorkspace().undo();

    expect((await readFeature('wells', 1)).attributes.status).toBe('active');
  });
});
