import {writeFileSync} from 'node:fs';
import path from 'node:path';
import iconv from 'iconv-lite';
import {createLayer, resolveCrsText} from '../../dev/export/exportSteps';
import {openHeadlessApp} from '../../dev/headless';
import {USER_PROJECTIONS_PATH} from '../../src/storage/userProjectionsFile';
import {layerCrsStore} from '../../src/stores/projections/layerCrsStore';
import {projectionsStore} from '../../src/stores/projections/projectionsStore';

const LOCAL_GRID = '8, 1001, 7, 38.48333333333, 0, 1, 2250000, -5712900.566';

let app;

const getStore = () => app.context.getState(projectionsStore);
const findEntry = name => getStore().userEntries.find(entry => entry.name === name);

function importText(bytes) {
  const filePath = path.join(app.dataDirectory, 'MAPINFOW.PRJ');
  writeFileSync(filePath, bytes);
  app.services.documentPicker.queueFiles([filePath]);
  return getStore().importFile();
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

afterAll(() => app.close());

test("a second projection with a user's name is refused in any letter case", async () => {
  await getStore().add('Quarry', LOCAL_GRID);

  await expect(getStore().add(' QUARRY', LOCAL_GRID)).rejects.toMatchObject({
    code: 'projectionNameTaken',
  });
});

test('a bundled name is refused', async () => {
  await expect(getStore().add('WGS 84 / UTM zone 37N', LOCAL_GRID)).rejects.toMatchObject({
    code: 'projectionNameTaken',
  });
});

test('parameters that make no projection are refused', async () => {
  await expect(getStore().add('Flat cone', '+proj=lcc +lat_1=30 +lat_2=-30')).rejects.toMatchObject(
    {code: 'projectionNotComputable'},
  );
});

test('a projection that a closed workspace uses is not deleted', async () => {
  await getStore().add('Mine', LOCAL_GRID);
  await app.createWorkspace('Survey');
  await createLayer(app, {
    name: 'shafts',
    crs: await getStore().resolveEntry(findEntry('Mine')),
    fields: [],
    features: [],
  });
  await app.createWorkspace('Other');

  await expect(getStore().remove('Mine')).rejects.toMatchObject({
    code: 'projectionInUse',
    parameters: {workspace: 'Survey'},
  });
});

test('an unused projection is deleted from the file', async () => {
  await getStore().add('Unused', LOCAL_GRID);

  await getStore().remove('Unused');

  expect(await app.services.files.readText(USER_PROJECTIONS_PATH)).not.toContain('Unused');
});

test('a save that stopped before its last step loses nothing', async () => {
  await getStore().add('First', LOCAL_GRID);
  await app.services.files.move(USER_PROJECTIONS_PATH, `${USER_PROJECTIONS_PATH}.new`);

  await getStore().add('Second', LOCAL_GRID);

  expect(findEntry('First')).toBeDefined();
});

test('an import adds the good lines of a CP1251 file and reports the others', async () => {
  const lines = [
    '"--- Московская область ---"',
    `"Местная система, зона 2\\p6335002", ${LOCAL_GRID}`,
    '"Галла", 17, 62, 7, 0',
  ];

  const {entries, skippedLines} = await importText(
    iconv.encode(lines.join('\r\n'), 'windows-1251'),
  );

  expect(entries).toMatchObject([{name: 'Местная система, зона 2'}]);
  expect(skippedLines).toMatchObject([
    {line: 3, name: 'Галла', error: {parameters: {token: '17'}}},
  ]);
});

test('a file of another kind is refused', async () => {
  await expect(importText('id;name\n1;a')).rejects.toMatchObject({code: 'projectionFileEmpty'});
});

test('a projection assigned to one NonEarth layer places the whole map', async () => {
  const context = await app.createWorkspace();
  const plan = {
    crs: await resolveCrsText(app, 'CoordSys NonEarth Units "m"'),
    fields: [],
    features: [],
  };
  const layer = await createLayer(app, {...plan, name: 'fences'});
  await createLayer(app, {...plan, name: 'pipes'});

  await context
    .getState(layerCrsStore)
    .assignCrs(layer.id, await resolveCrsText(app, 'EPSG:28407'));

  const {layers, mapProjection} = context.repository.state;
  expect([...layers, mapProjection].map(({crs}) => crs.epsg)).toEqual([28407, 28407, 28407]);
});
