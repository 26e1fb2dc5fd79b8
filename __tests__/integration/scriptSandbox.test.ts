import {writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';
import {importGeoJson, openHeadlessApp, waitForState} from '../../dev/headless';
import {attachPython} from '../../dev/headless/attachPython';
import {MAX_CONSOLE_LINE_COUNT} from '../../src/model/scripts/consoleLines';
import {backgroundErrorStore} from '../../src/stores/context/backgroundErrorStore';
import {scriptRunStore} from '../../src/stores/scripts/scriptRunStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {runPython} from './scriptFixture';

const SHORT_TIMEOUT_MS = 300;
const COMMIT_THEN_LOOP =
  'import mensula\nmensula.create_layer("kept")\nmensula.commit()\nprint("looping")\nwhile True: pass';
const FILE_CONTENT = 'content of a private file';

let app;
let context;
let server;
let serverUrl;
let connectionCount = 0;

const runCode = (code: string, timeoutMs?: number) => runPython(context, code, timeoutMs);
const waitUntilLooping = () =>
  waitForState(
    context.getStore(scriptRunStore),
    state => state.run.output.lines[0].text === 'looping',
  );
const readWithJavaScript = url => `from js import XMLHttpRequest
request = XMLHttpRequest.new()
request.open("GET", "${url}", False)
request.send()
print(request.responseText)`;

beforeAll(async () => {
  server = createServer((_request, response) =>
    response.setHeader('Access-Control-Allow-Origin', '*').end('reached'),
  );
  server.on('connection', () => connectionCount++);
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  serverUrl = `http://127.0.0.1:${server.address().port}/`;

  app = await openHeadlessApp();
  await attachPython(app.browser, app.context);
  context = await app.createWorkspace();
  await importGeoJson(context, 'wells', [
    {geometry: {type: 'Point', coordinates: [37, 55]}, properties: {depth: 1}},
  ]);
  writeFileSync(path.join(app.dataDirectory, 'private.txt'), FILE_CONTENT);
});

afterAll(async () => {
  await app.close();
  server.closeAllConnections();
  server.close();
});

describe('the network', () => {
  test.each([
    ['urllib', () => `import urllib.request\nurllib.request.urlopen("${serverUrl}", timeout=0.1)`],
    ['XMLHttpRequest', () => readWithJavaScript(serverUrl)],
  ])('is not reached by %s', async (_title, getCode) => {
    expect((await runCode(getCode())).status).toBe('error');
    expect(connectionCount).toBe(0);
  });

  test('is not reached by fetch or import', async () => {
    const requests = `Promise.allSettled([fetch('${serverUrl}'), import('${serverUrl}')])`;
    await runCode(
      `import js\njs.eval("${requests}.then(results => globalThis.statuses = results.map(r => r.status).join())")`,
    );
    let text = '';
    while (text === '') {
      ({text} = await runCode('import js\nprint(getattr(js, "statuses", ""))'));
    }

    expect(text).toBe('rejected,rejected');
    expect(connectionCount).toBe(0);
  });

  test('is reached by an ordinary page, so the server works', async () => {
    const page = await app.browser.newPage();
    await page.goto(serverUrl);
    await page.close();
    expect(connectionCount).toBeGreaterThan(0);
  });
});

describe("the app's files", () => {
  test('are not read by open()', async () => {
    const {error} = await runCode(`print(open("${app.dataDirectory}/private.txt").read())`);
    expect(error.message).toMatch(/^FileNotFoundError/);
  });

  test('are not read through JavaScript', async () => {
    expect(
      await runCode(readWithJavaScript(app.services.files.getUrl('private.txt'))),
    ).toMatchObject({
      status: 'error',
      text: '',
    });
  });

  test("are not reached through the app's bridge", async () => {
    expect(
      (await runCode('import js\nprint(hasattr(js, "ReactNativeWebView"), js.origin)')).text,
    ).toBe('False null');
  });
});

describe('limits', () => {
  test('an endless loop stops at the timeout, on its own line', async () => {
    const {error} = await runCode('count = 0\nwhile True: count += 1', SHORT_TIMEOUT_MS);
    expect(error).toMatchObject({line: 2, cause: {code: 'scriptTimeout'}});
  });

  test('endless printing keeps only the last lines', async () => {
    const {output} = await runCode('while True: print("line")', SHORT_TIMEOUT_MS);
    expect(output.isTruncated).toBe(true);
    expect(output.lines.length).toBeLessThanOrEqual(MAX_CONSOLE_LINE_COUNT);
  });

  test('endless allocation ends in a memory error', async () => {
    const {error} = await runCode('blocks = []\nwhile True: blocks.append(bytes(100_000_000))');
    expect(error).toMatchObject({line: 2, cause: {code: 'scriptOutOfMemory'}});
  });

  test('a loop that Python cannot interrupt ends with its page', async () => {
    const {error} = await runCode('import js\njs.eval("for (;;);")', SHORT_TIMEOUT_MS);
    expect(error).toMatchObject({line: null, cause: {code: 'scriptTimeout'}});
  });

  test('Stop ends a script whose output has streamed, and saves what it committed', async () => {
    const running = runCode(COMMIT_THEN_LOOP);
    await waitUntilLooping();
    context.getState(scriptRunStore).stop();

    expect((await running).status).toBe('stopped');
    expect(context.getState(workspaceStore).layers[0].name).toBe('kept');
  });

  test('the next run works', async () => {
    expect((await runCode('print(6 * 7)')).text).toBe('42');
  });

  test('commits that are lost to the closing of the workspace are reported', async () => {
    const running = runCode(COMMIT_THEN_LOOP);
    await waitUntilLooping();
    await app.createWorkspace('Other');
    await running;

    expect(app.context.getState(backgroundErrorStore).error.code).toBe('scriptWorkspaceClosed');
  });
});
