import {readdirSync, readFileSync, truncateSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {zipSync} from 'fflate';
import {importFiles, openHeadlessApp, waitForImports} from '../../dev/headless';
import {waitForState} from '../../dev/importPickedFiles';
import {createPickedFile} from '../../dev/node/nodeDocumentPicker';
import {getSampleFiles} from '../../e2e/support/sampleData';
import {addFields, deleteFeatures} from '../../src/model/changes/buildChanges';
import {MAX_FILE_SIZE_BYTES} from '../../src/model/limits';
import {getWorkspaceDirectory, WORKSPACE_DATABASE_NAME} from '../../src/model/paths';
import {WGS84} from '../../src/model/projections/crs';
import {getFeatures} from '../../src/model/protocol/features';
import {importStore} from '../../src/stores/workspace/importStore';
import {layerImportStore} from '../../src/stores/workspace/layerImportStore';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

let app;
let context;

const getStore = () => context.getState(workspaceStore);
const getWorkspacePath = () =>
  path.join(app.dataDirectory, getWorkspaceDirectory(context.workspaceId));
const readFirstFeature = async layerId =>
  (await context.engine.call(getFeatures, {layerId, featureIds: [1]}))[0];
const listWorkspaceFiles = () =>
  readdirSync(getWorkspacePath(), {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => entry.name);

/** Resolves while the layer is still loading. */
async function startImport(datasetName) {
  const [layerId] = await context
    .getState(importStore)
    .openFiles(getSampleFiles(datasetName).map(createPickedFile));
  return layerId;
}

function writeInput(name, bytes) {
  const filePath = path.join(app.dataDirectory, '..', name);
  writeFileSync(filePath, bytes);
  return filePath;
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

beforeEach(async () => {
  context = await app.createWorkspace();
});

afterAll(() => app.close());

describe('the map projection', () => {
  beforeEach(async () => {
    await importFiles(context, getSampleFiles('wells'));
    await importFiles(context, getSampleFiles('river'));
  });

  test('stays that of the first layer after it is removed', async () => {
    await getStore().removeLayer(getStore().layers.find(layer => layer.name === 'wells').id);

    expect(getStore().mapProjection.crs.epsg).toBe(32637);
  });

  test('is cleared with the last layer', async () => {
    await Promise.all(getStore().layers.map(layer => getStore().removeLayer(layer.id)));

    expect(getStore().mapProjection).toBeNull();
  });
});

test('a ZIP of two datasets gives two layers', async () => {
  const members = getSampleFiles('wells', 'river').map(file => [
    `town/${path.basename(file)}`,
    readFileSync(file),
  ]);

  const layers = await importFiles(context, [
    writeInput('town.zip', zipSync(Object.fromEntries(members))),
  ]);

  expect(layers.map(layer => layer.name)).toEqual(['wells', 'river']);
});

test('a file over the limit is refused before it is copied', async () => {
  const pickedFile = {uri: 'file:///absent.shp', name: 'huge.shp', size: MAX_FILE_SIZE_BYTES + 1};

  await context.getState(importStore).openFiles([pickedFile]);

  expect(context.getState(importStore).failures).toMatchObject([{code: 'fileTooLarge'}]);
});

test('a cut-off attribute file adds no layer and leaves no file', async () => {
  const files = getSampleFiles('wells').map(file =>
    file.endsWith('.dbf') ? writeInput('wells.dbf', readFileSync(file).subarray(0, -200)) : file,
  );

  await expect(importFiles(context, files)).rejects.toMatchObject({
    parameters: {fileName: 'wells.dbf'},
  });
  await app.context.getState(workspaceListStore).close();

  expect([getStore().layers, listWorkspaceFiles()]).toEqual([[], [WORKSPACE_DATABASE_NAME]]);
});

test('a layer that is still loading refuses edits', async () => {
  await startImport('parcels');

  const edit = getStore().applyChanges(deleteFeatures(getStore().layers[0], [1]));

  await expect(edit).rejects.toMatchObject({code: 'layerNotEditable'});
});

test('removing a layer that is still loading leaves no file', async () => {
  await getStore().removeLayer(await startImport('parcels'));
  await waitForImports(context);
  await app.context.getState(workspaceListStore).close();

  expect(listWorkspaceFiles()).toEqual([WORKSPACE_DATABASE_NAME]);
});

test('an import that a workspace switch interrupted finishes on reopening', async () => {
  await startImport('parcels');
  await app.createWorkspace('Other');

  context = await app.context.getState(workspaceListStore).open(context.workspaceId);
  await waitForImports(context);

  expect(getStore().layers).toMatchObject([{name: 'parcels', state: 'ready'}]);
});

test('a damaged snapshot is rebuilt from the database', async () => {
  const [layer] = await importFiles(context, getSampleFiles('wells'));
  const expectedFeature = await readFirstFeature(layer.id);
  truncateSync(path.join(app.dataDirectory, layer.snapshot.file.path), 100);

  context = await app.restart(context.workspaceId);

  expect(await readFirstFeature(layer.id)).toEqual(expectedFeature);
});

test('a workspace of a newer version is refused untouched', async () => {
  const list = app.context.getState(workspaceListStore);
  const databasePath = path.join(getWorkspacePath(), WORKSPACE_DATABASE_NAME);
  await list.close();
  new Database(databasePath).exec('PRAGMA user_version = 999').close();
  const expectedBytes = readFileSync(databasePath);

  await expect(list.open(context.workspaceId)).rejects.toMatchObject({code: 'newerStorageVersion'});

  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});

test('removing the first layer of a pick leaves the files of the dataset that is next', async () => {
  const store = context.getStore(importStore);
  const filePaths = [...getSampleFiles('wells'), ...getSampleFiles('schools')];
  const opening = store.getState().openFiles(filePaths.map(createPickedFile));
  const {question} = await waitForState(store, state => state.question !== null);
  await waitForImports(context);
  await getStore().removeLayer(getStore().layers[0].id);
  await context.engineClient.waitForPendingCalls();

  store.getState().answerQuestion([{...question.candidate, crs: WGS84}]);
  await opening;
  await waitForImports(context);

  expect(await app.services.files.exists(question.candidate.source.directory)).toBe(true);
});

test('a KMZ whose main document only links to a layer opens without a failure', async () => {
  const documents = {
    'doc.kml': '<NetworkLink><Link><href>layers/wells.kml</href></Link></NetworkLink>',
    'layers/wells.kml': '<Placemark><Point><coordinates>37,55</coordinates></Point></Placemark>',
  };
  const members = Object.entries(documents).map(([name, content]) => [
    name,
    Buffer.from(
      `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`,
    ),
  ]);

  const layers = await importFiles(context, [
    writeInput('a.kmz', zipSync(Object.fromEntries(members))),
  ]);

  expect(layers).toMatchObject([{name: 'wells', featureCount: 1}]);
});

test('a layer with an added field is not reopened with another encoding', async () => {
  const [layer] = await importFiles(context, getSampleFiles('parks'));
  await getStore().applyChanges(addFields(layer, [{name: 'note', type: 'char', width: null}]));

  const reopening = context.getState(layerImportStore).reopenWithEncoding(layer.id, 'ibm866');

  await expect(reopening).rejects.toMatchObject({code: 'layerAlreadyEdited'});
});

test('the import worker is given the scan of the open worker', async () => {
  const postMessage = jest.spyOn(app.enginePage, 'postMessage');
  const text =
    '{"geometry": {"type": "Point", "coordinates": [37, 55]}, "properties": {"lanes": 2}}';

  await importFiles(context, [writeInput('road.geojson', text)]);

  const messages = postMessage.mock.calls.map(([message]) => String(message));
  postMessage.mockRestore();
  expect(messages.find(message => message.includes('buildSnapshot'))).toMatch(
    /scanResults.*kinds.*lanes/,
  );
});
