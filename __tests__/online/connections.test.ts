import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {openHeadlessApp} from '../../dev/headless';
import {addNamedTable} from '../../dev/onlineLayers';
import {startLoopbackServer} from '../../dev/servers/loopbackServer';
import {startSqlServer, TEST_LOGIN} from '../../dev/sqlserver';
import {getLayer} from '../../src/model/layer';
import {WGS84} from '../../src/model/projections/crs';
import {archiveStore} from '../../src/stores/export/archiveStore';
import {connectionStore} from '../../src/stores/online/connectionStore';
import {copyOnlineLayer} from '../../src/stores/online/copyOnlineLayer';
import {onlineStatusStore} from '../../src/stores/online/onlineStatusStore';
import {sourceStore} from '../../src/stores/online/sourceStore';
import {settingsStore} from '../../src/stores/shell/settingsStore';
import {sqlStore} from '../../src/stores/sql/sqlStore';
import {createViewport, listMarkers, loadFrame} from './frames';

const WELL_COUNT = 24;
const SECRET_FORMS = [TEST_LOGIN.secret, btoa(`${TEST_LOGIN.user}:${TEST_LOGIN.secret}`)];

let app;
let context;
let server;
let serveSql;
let otherServer;
let form;
let connectionId;

const getConnections = () => context.getState(connectionStore);
const findConnection = id => getConnections().connections.find(connection => connection.id === id);
const holdsSecret = filePath =>
  SECRET_FORMS.some(secret => readFileSync(filePath).includes(secret));

async function runSql(sql) {
  const {refreshTargets, setTarget, setText, runQuery} = context.getState(sqlStore);
  await refreshTargets();
  setTarget(connectionId);
  setText(sql);
  await runQuery();
  return context.getState(sqlStore).run;
}

beforeAll(async () => {
  [app, server, otherServer] = await Promise.all([
    openHeadlessApp(),
    startSqlServer(),
    startLoopbackServer(() => ({status: 401})),
  ]);
  serveSql = server.handler;
  context = await app.createWorkspace();
  form = {name: 'Town', url: server.url, ...TEST_LOGIN};
  connectionId = await getConnections().save(form);
});

beforeEach(() => {
  server.handler = serveSql;
  server.requests = [];
  otherServer.requests = [];
});

afterAll(() => Promise.all([app.close(), server.close(), otherServer.close()]));

describe('the protocol', () => {
  test('Test posts SELECT 1 to /query', async () => {
    await getConnections().testForm(form);
    expect(server.requests.map(({url, body}) => [url.pathname, body])).toEqual([
      ['/query', '{"sql":"SELECT 1"}'],
    ]);
  });

  test('a Cyrillic user name is sent as UTF-8', async () => {
    await getConnections()
      .testForm({...form, user: 'Иван', secret: 'я'})
      .catch(error => error);
    expect(server.requests[0].headers.authorization).toBe('Basic 0JjQstCw0L060Y8=');
  });

  test('a wrong password is refused and the connection is kept', async () => {
    const id = await getConnections().save({...form, secret: 'wrong'});
    await expect(getConnections().listTables(id)).rejects.toMatchObject({code: 'accessRefused'});
    expect(findConnection(id).lastTestOk).toBe(false);
  });

  test('a dropped connection makes a layer unreachable', async () => {
    const layer = await addNamedTable(context, connectionId, 'wells');
    server.handler = (_request, response) => new Promise(() => response.destroy());
    context.getState(onlineStatusStore).reload(layer.id);
    expect((await loadFrame(context, layer, createViewport(layer.crs))).problem.code).toBe(
      'serverUnreachable',
    );
  });
});

describe('tables', () => {
  test('SQLite tables are listed without the catalog', async () => {
    const tables = await getConnections().listTables(connectionId);
    expect(tables.map(({name}) => name)).toEqual([
      'buildings',
      'parcels',
      'parks',
      'river',
      'streets',
      'wells',
    ]);
  });

  test('a table is drawn whole when the endpoint caps its replies', async () => {
    server.handler = request =>
      serveSql({...request, body: request.body.replace(/LIMIT \d+/, 'LIMIT 10')});
    const layer = await addNamedTable(context, connectionId, 'wells');
    expect(
      listMarkers((await loadFrame(context, layer, createViewport(layer.crs))).displayList),
    ).toHaveLength(WELL_COUNT);
  });

  test('a table with quotes in its name and no SRID takes the chosen projection', async () => {
    await runSql(`CREATE TABLE "a""; --" AS SELECT 'POINT (38.75 55.1)' AS shape`);
    await expect(addNamedTable(context, connectionId, 'a"; --')).rejects.toMatchObject({
      code: 'tableCrsUnknown',
    });
    const layerId = await copyOnlineLayer(
      context,
      await addNamedTable(context, connectionId, 'a"; --', WGS84),
    );
    expect(getLayer(context.repository.state.layers, layerId).bounds).toEqual([
      38.75, 55.1, 38.75, 55.1,
    ]);
  });

  test('a table without geometry becomes a local table', async () => {
    await runSql("CREATE TABLE owners AS SELECT 'Ivanov' AS name");
    expect(await addNamedTable(context, connectionId, 'owners')).toMatchObject({
      kind: 'vector',
      featureCount: 1,
    });
  });
});

describe('the SQL window', () => {
  test('a result is saved as a layer', async () => {
    const {outcome} = await runSql('SELECT name, geom FROM streets LIMIT 3');
    await context.getState(sqlStore).saveAsLayer(outcome, 'Result');
    expect(context.repository.state.layers[0]).toMatchObject({
      featureCount: 3,
      geometryKinds: ['line'],
      crs: {epsg: 4326},
    });
  });

  test('the error of the database is shown', async () => {
    const {error} = await runSql('SELECT * FROM absent');
    expect(error).toMatchObject({
      code: 'queryRejected',
      parameters: {detail: 'no such table: absent'},
    });
  });
});

describe('the secret', () => {
  test('is in no file of the app and in no export', async () => {
    const layer = await addNamedTable(context, connectionId, 'wells');
    await loadFrame(context, layer, createViewport(layer.crs));
    await context
      .getState(archiveStore)
      .exportWorkspace({id: context.workspaceId, name: 'Town'}, 'save');
    await context.getState(sourceStore).saveDefinitionFile({type: 'database', ...form});
    const appFiles = readdirSync(app.dataDirectory, {recursive: true, withFileTypes: true})
      .filter(entry => entry.isFile())
      .map(entry => path.join(entry.parentPath, entry.name));
    const exports = app.services.documentPicker.savedFiles.map(file => file.absolutePath);
    expect(exports).toHaveLength(2);
    expect([...appFiles, ...exports].filter(holdsSecret)).toEqual([]);
  });

  test('is not sent after the address is changed to another origin', async () => {
    await getConnections()
      .testForm({...form, url: otherServer.url, user: '', secret: ''}, connectionId)
      .catch(error => error);
    expect(otherServer.requests.map(({headers}) => headers.authorization)).toEqual([undefined]);
  });

  test('does not follow a redirect to another origin', async () => {
    server.handler = () => ({status: 307, headers: {Location: `${otherServer.url}/query`}});
    await getConnections()
      .testForm(form)
      .catch(error => error);
    expect(otherServer.requests.map(({headers}) => headers.authorization)).toEqual([undefined]);
  });

  test('is erased with its connection', async () => {
    const id = await getConnections().save(form);
    const {secretRef} = findConnection(id);
    await getConnections().remove(id);
    expect(await app.services.secrets.get(secretRef)).toBeNull();
  });
});

test('a definition file is saved and opened in the default directory of its tab', async () => {
  const {documentPicker} = app.services;
  const directory = {uri: 'file:///sources', name: 'sources'};
  const definition = {type: 'wms', name: 'Plan', url: `${server.url}/wms`};
  await context.getState(settingsStore).update({defaultDirectories: {wms: directory}});
  await context.getState(sourceStore).saveDefinitionFile(definition);
  documentPicker.queueFiles([documentPicker.savedFiles.at(-1).absolutePath]);
  expect(await context.getState(sourceStore).openDefinitionFile('wms')).toEqual(definition);
  expect(documentPicker.startDirectories.slice(-2)).toEqual([directory, directory]);
});
