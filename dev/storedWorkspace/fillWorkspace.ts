import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {deleteFeatures, getField, updateFeatures} from '../../src/model/changes/buildChanges';
import {createDefaultLabelRule} from '../../src/model/defaultStyle';
import {getVectorLayer, type VectorLayer} from '../../src/model/layer';
import {analysisStore} from '../../src/stores/analysis/analysisStore';
import {styleStore} from '../../src/stores/cartography/styleStore';
import {thematicStore} from '../../src/stores/cartography/thematicStore';
import type {WorkspaceContext} from '../../src/stores/context';
import {signStore} from '../../src/stores/map/signStore';
import {addTileLayer} from '../../src/stores/online/addOnlineLayers';
import {connectionStore} from '../../src/stores/online/connectionStore';
import {EMPTY_TILE_DEFINITION} from '../../src/stores/online/sourceStore';
import {projectionsStore} from '../../src/stores/projections/projectionsStore';
import {pyramidStore} from '../../src/stores/raster/pyramidStore';
import {reportStore} from '../../src/stores/reports/reportStore';
import {scriptListStore} from '../../src/stores/scripts/scriptListStore';
import {sqlStore} from '../../src/stores/sql/sqlStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {createLayer} from '../export/exportSteps';
import {importFiles, listSiblings, type HeadlessApp} from '../headless';
import {createPickedFile} from '../node/nodeDocumentPicker';
import {addNamedServiceLayer, addNamedTable} from '../onlineLayers';
import {PROJECT_DIRECTORY} from '../projectPaths';
import {A4_PORTRAIT} from '../reports/reportSteps';
import {startLoopbackServer} from '../servers/loopbackServer';
import {serveTown} from '../servers/townServer';
import {startSqlServer, TEST_LOGIN} from '../sqlserver';

const MAST_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 20"><rect width="20" height="20"/></svg>';
const THEME_FIELD_NAMES = [
  ['ranges', ['pop']],
  ['individual', ['pop']],
  ['bars', ['pop', 'houses']],
  ['pies', ['pop', 'houses']],
  ['symbols', ['pop']],
  ['dotDensity', ['pop']],
] as const;

async function importDataset(context: WorkspaceContext, projectPath: string) {
  const [layer] = await importFiles(
    context,
    listSiblings(path.join(PROJECT_DIRECTORY, projectPath)),
  );
  return layer;
}

async function importSignCatalog(context: WorkspaceContext) {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'mensula-sign-'));
  const filePath = path.join(directory, 'mast.svg');
  writeFileSync(filePath, MAST_SVG);
  return context
    .getState(signStore)
    .importCatalog('Masts', [createPickedFile(filePath)])
    .finally(() => rmSync(directory, {recursive: true}));
}

async function addWells(context: WorkspaceContext): Promise<VectorLayer> {
  const wells = (await importDataset(context, 'dev/sample-data/wells.shp')) as VectorLayer;
  const styles = context.getState(styleStore);
  const {signs} = await importSignCatalog(context);
  const symbol = {...wells.defaultStyle.symbol, code: signs[0].code};
  await styles.setDefaultStyle(wells.id, {...wells.defaultStyle, symbol});
  await styles.setLabelRule(wells.id, createDefaultLabelRule('name', 'above'));
  await styles.setLabelOverride({layerId: wells.id, featureId: 2}, {text: 'Главная'});
  await context
    .getState(workspaceStore)
    .updateLayer<VectorLayer>(wells.id, {filter: "name <= 'W-03'"});
  return wells;
}

function createPlot(west: number, attributes: Record<string, number>) {
  const [east, south, north] = [west + 400, 6_105_500, 6_105_900];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {geometry: {type: 'Polygon' as const, coordinates: [ring]}, attributes};
}

async function addThemes(context: WorkspaceContext, baseLayer: VectorLayer): Promise<void> {
  const {createTheme, saveTheme} = context.getState(thematicStore);
  for (const [type, fieldNames] of THEME_FIELD_NAMES) {
    const columns = fieldNames.map(name => getField(baseLayer, name).column);
    const theme = await createTheme(baseLayer.id, type, columns);
    await saveTheme({layerId: null, baseLayerId: baseLayer.id, name: type, theme});
  }
}

async function addOnlineLayers(context: WorkspaceContext): Promise<void> {
  const [mapServer, sqlServer] = await Promise.all([
    startLoopbackServer(serveTown),
    startSqlServer(),
  ]);
  const template = `${mapServer.url}/tiles/{z}/{x}/{y}.png`;
  await addTileLayer(context, {...EMPTY_TILE_DEFINITION, name: 'tiles', template});
  await addNamedServiceLayer(context, {type: 'wms', url: `${mapServer.url}/wms`, name: 'wells'});
  await addNamedServiceLayer(context, {
    type: 'wfs',
    url: `${mapServer.url}/wfs`,
    name: 'town:wells',
  });
  const connectionId = await context
    .getState(connectionStore)
    .save({name: 'Town', url: sqlServer.url, ...TEST_LOGIN});
  await addNamedTable(context, connectionId, 'wells');
  await Promise.all([mapServer.close(), sqlServer.close()]);
}

/** Leaves an edit to undo and a deletion to redo. */
async function editWells(context: WorkspaceContext, layerId: string): Promise<void> {
  const {applyChanges, undo} = context.getState(workspaceStore);
  const patch = {id: 1, attributes: {status: 'закрыта'}};
  await applyChanges(layers => updateFeatures(getVectorLayer(layers, layerId), [patch]));
  await applyChanges(layers => deleteFeatures(getVectorLayer(layers, layerId), [3]));
  await undo();
}

/** Uses, in the open workspace, every feature of the app that stores something. */
export async function fillWorkspace(app: HeadlessApp, context: WorkspaceContext): Promise<void> {
  const wells = await addWells(context);
  await importDataset(context, '__tests__/fixtures/formats/tab/objects.tab');
  const relief = await importDataset(context, 'dev/sample-data/relief.tif');
  await context.getState(pyramidStore).buildPyramid(relief.id);
  const plots = await createLayer(app, {
    name: 'plots',
    crs: wells.crs,
    fields: ['pop', 'houses'].map(name => ({name, type: 'int', width: null})),
    features: [
      createPlot(483_500, {pop: 10, houses: 4}),
      createPlot(484_000, {pop: 30, houses: 9}),
    ],
  });
  await addThemes(context, plots);
  await context.getState(analysisStore).run(
    {
      operation: {type: 'buffer', distanceMeters: 50, segments: 4, dissolve: false},
      input: {layerId: plots.id, selectedOnly: false},
      other: null,
    },
    'zones',
  );
  await context.getState(reportStore).create('Wells', A4_PORTRAIT);
  await addOnlineLayers(context);
  await editWells(context, wells.id);
  context.getState(selectionStore).select(wells.id, [2]);
  context.getState(sqlStore).setText('SELECT count(*) FROM wells');
  await context.getState(sqlStore).runQuery();
  await context.getState(scriptListStore).create('Count', 'print(1 + 1)');
  await context
    .getState(projectionsStore)
    .add('Quarry', '8, 1001, 7, 38.48333333333, 0, 1, 2250000, -5712900.566');
}
