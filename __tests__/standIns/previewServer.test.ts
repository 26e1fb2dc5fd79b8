import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createPickedFile} from '../../dev/node/nodeDocumentPicker';
import {type PreviewServer, startPreviewServer} from '../../dev/preview/server/startPreviewServer';

let stateDirectory: string;
let server: PreviewServer;

beforeAll(async () => {
  stateDirectory = mkdtempSync(path.join(tmpdir(), 'mensula-test-'));
  server = await startPreviewServer({stateDirectory});
  await server.services.files.writeText('inside.txt', 'inside');
  writeFileSync(path.join(stateDirectory, 'outside.txt'), 'outside');
});

afterAll(async () => {
  await server.close();
  rmSync(stateDirectory, {recursive: true});
});

function getStatusCode(urlPath: string, headers: Record<string, string> = {}) {
  return new Promise((resolve, reject) => {
    request(server.url + urlPath, {headers}, response => resolve(response.resume().statusCode))
      .on('error', reject)
      .end();
  });
}

test('serves a file of the data directory', async () => {
  expect(await getStatusCode('/data/inside.txt')).toBe(200);
});

test('does not serve a file outside the data directory', async () => {
  expect(await getStatusCode('/data/..%2Foutside.txt')).not.toBe(200);
});

test.each<Record<string, string>>([
  {origin: 'https://example.com'},
  {host: 'example.com'},
  {'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'script'},
])('refuses a request with the headers %j', async headers => {
  expect(await getStatusCode('/data/inside.txt', headers)).toBe(403);
});

test('does not copy a file that the picker has not offered', async () => {
  const file = createPickedFile(path.join(stateDirectory, 'outside.txt'));
  const body = JSON.stringify({method: 'files.copyPickedFile', parameters: [file, 'copy.txt']});
  const response = await fetch(`${server.url}/call`, {method: 'POST', body});
  expect((await response.json()).error).toContain('was not offered by the picker');
});
