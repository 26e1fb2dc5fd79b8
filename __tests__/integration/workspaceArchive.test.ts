import {readFileSync, statSync, truncateSync, writeFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {importGeoJson, openHeadlessApp} from '../../dev/headless';
import {assignFeatures} from '../../src/model/changes/buildChanges';
import {getFeatures} from '../../src/model/protocol/features';
import {archiveStore} from '../../src/stores/export/archiveStore';
import {signStore} from '../../src/stores/map/signStore';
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

  const text = gunzipSync(readFileSync(await exportArchive())).toString('latin1');

  expect(text).toContain('https://tiles.example/{z}?style=topo&api_key=');
  expect(text).not.toContain('hunter');
});

test('a cut-off archive is refused and adds no workspace', async () => {
  const archivePath = await exportArchive();
  truncateSync(archivePath, statSync(archivePath).size - 100);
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

test('an archive with one changed byte is refused', async () => {
  const archivePath = await exportArchive();
  const bytes = readFileSync(archivePath);
  const checksumOffset = bytes.length - 8;
  bytes[checksumOffset] = (bytes[checksumOffset] + 1) % 256;
  writeFileSync(archivePath, bytes);

  await expect(importArchive(archivePath)).rejects.toMatchObject({code: 'archiveInvalid'});
});

describe('sign catalogs', () => {
  const getSigns = () => app.context.getState(signStore);
  const listUserCatalogIds = () =>
    getSigns()
      .catalogs.filter(catalog => !catalog.bundled)
      .map(catalog => catalog.id);

  function createCatalog(id, path = 'M0 0L8 8') {
    const name = {en: id, ru: id};
    const shapes = [{path, fill: null, stroke: 'currentColor', strokeWidth: 1}];
    const graphic = {width: 8, height: 8, anchor: [4, 4], shapes};
    return {id, name, bundled: false, signs: [{code: `${id}/pin`, kind: 'point', name, graphic}]};
  }

  /** Archives the workspace with a sign of the first catalog, and removes all from the device. */
  async function exportWithCatalogs(catalogs) {
    await getSigns().addCatalogs(catalogs);
    const symbol = {...layer.defaultStyle.symbol, code: catalogs[0].signs[0].code};
    await context
      .getState(workspaceStore)
      .updateLayer(layer.id, {defaultStyle: {...layer.defaultStyle, symbol}});
    const archivePath = await exportArchive();
    await Promise.all(listUserCatalogIds().map(getSigns().removeCatalog));
    return archivePath;
  }

  test('an archive brings only the catalogs that its styles use', async () => {
    await importArchive(await exportWithCatalogs([createCatalog('used'), createCatalog('unused')]));

    expect(listUserCatalogIds()).toEqual(['used']);
  });

  test('an archive with markup in the path of a sign is refused', async () => {
    const archivePath = await exportWithCatalogs([createCatalog('markup', '"/><image/>')]);

    await expect(importArchive(archivePath)).rejects.toMatchObject({code: 'archiveInvalid'});
  });
});
