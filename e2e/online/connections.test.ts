import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {startLoopbackServer, type LoopbackServer} from '../../dev/servers/loopbackServer';
import {startSqlServer, TEST_LOGIN} from '../../dev/sqlserver';
import {openApp, type AppDriver} from '../support';

let app: AppDriver;
let server: LoopbackServer;

beforeAll(async () => {
  server = await startSqlServer();
  app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await app.tap('Layers');
  await app.tap('Add data');
  await app.tap('Database');
  await app.tap('New connection');
  await app.type('Name', 'Cadastre');
  await app.type('URL', server.url);
  await app.type('User', TEST_LOGIN.user);
});

afterAll(() => server.close());

test('a wrong password shows Refused', async () => {
  await app.type('Password', 'wrong');
  await app.tap('Test');
  await app.waitFor('Refused');
});

test('a redirect to another origin is reported and carries no password', async () => {
  const serveSql = server.handler;
  const otherServer = await startLoopbackServer(() => ({status: 401}));
  otherServer.allowsAnyOrigin = true;
  server.handler = () => ({status: 307, headers: {Location: `${otherServer.url}/query`}});
  await app.tap('Test');
  await app.waitFor(/redirects to another server/).finally(() => {
    server.handler = serveSql;
    return otherServer.close();
  });
  expect(otherServer.requests.map(({headers}) => headers.authorization)).toEqual([undefined]);
});

test('a tested connection lists its tables, and one becomes a layer', async () => {
  await app.type('Password', TEST_LOGIN.secret);
  await app.tap('Test');
  await app.waitFor('The connection works');
  await app.tap('Save');
  await app.tap('Cadastre');
  await app.tap('parks');
  await app.tap('Add layer');
  await app.waitFor('Database · WGS 84');
});
