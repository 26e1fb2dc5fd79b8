import {readFileSync, truncateSync} from 'node:fs';
import {importGeoJson, openHeadlessApp} from '../../dev/headless';
import {assignFeatures} from '../../src/model/changes/buildChanges';
import {getFeatures} from '../../src/model/protocol/features';
import {archiveStore} from '../../src/stores/export/archiveStore';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

let app;
let context;
let layer;

const getList = () => app.context.getState(workspaceListStore);

async function exportArchive() {
  await app.context
    .getState(archiveStore)
    .exportWorkspace({id: context.workspaceId, name: 'Обход'}, 'share');
  return app.services.share.sharedFiles.at(-1).absolutePath;
}

function importArchive(archivePath) {
  app.services.documentPicker.queueFiles([archivePath]);
  return app.context.getState(archiveStore).importWorkspace();
}

/** Imports the archive after its workspace is gone, as on another device. */
async function moveWorkspace() {
  const archivePath = await exportArchive();
  await getList().remove(context.workspaceId);
  const name = await importArchive(archivePath);
  return getList().open(getList().workspaces.find(workspace => workspace.name === name).id);
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

beforeEach(async () => {
  context = await app.createWorkspace();
  layer = await importGeoJson(context, 'wells', [
    {geometry: {type: 'Point', coordinates: [37, 55]}, properties: {name: 'old'}},
  ]);
});

afterAll(() => app.close());

test('an imported workspace has the edited features', async () => {
  await context
    .getState(workspaceStore)
    .applyChanges(assignFeatures(layer, [1], {attributes: {name: 'new'}}));

  const imported = await moveWorkspace();

  expect(
    await imported.engine.call(getFeatures, {layerId: layer.id, featureIds: [1]}),
  ).toMatchObject([{geometry: {coordinates: [37, 55]}, attributes: {name: 'new'}}]);
});

test('an imported workspace has its own copy of each source file', async () => {
  const imported = await moveWorkspace();

  const [file] = imported.getState(workspaceStore).layers[0].source.files;
  expect(await app.services.files.readText(file.path)).toContain('"old"');
});

test('an archive holds no password or key of an address', async () => {
  await context.documents.put('source', 'tiles', {
    url: 'https://anna:hunter2@tiles.example/{z}?style=topo&api_key=hunter3',
  });

  const text = readFileSync(await exportArchive(), 'latin1');

  expect(text).toContain('https://tiles.example/{z}?style=topo&api_key=');
  expect(text).not.toContain('hunter');
});

test('a cut-off archive is refused and adds no workspace', async () => {
  const archivePath = await exportArchive();
  truncateSync(archivePath, 10_000);
  const directories = await app.services.files.listDirectory('workspaces');

  await expect(importArchive(archivePath)).rejects.toMatchObject({code: 'archiveInvalid'});
  expect(await app.services.files.listDirectory('workspaces')).toHaveLength(directories.length);
});

test('an archive whose layer points outside its workspace is refused', async () => {
  await context
    .getState(workspaceStore)
    .updateLayer(layer.id, {source: {...layer.source, directory: 'engine'}});

  await expect(importArchive(await exportArchive())).rejects.toMatchObject({
    code: 'archiveInvalid',
  });
});
