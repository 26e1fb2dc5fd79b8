import {getLayers, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil, type AppDriver} from '../support';
import {findEditor, readCode, replaceCode} from '../support/codeEditor';
import {runQuery, showSql} from './steps';

let app: AppDriver;

const waitForCode = (code: string) => waitUntil(async () => expect(await readCode(app)).toBe(code));

beforeAll(async () => {
  app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await showSql(app);
});

test('a completion key finishes the name being typed', async () => {
  await replaceCode(app, 'SELECT ');
  await app.page.keyboard.type('dep');
  await app.tap('depth_m');
  await waitForCode('SELECT depth_m');
});

test('the editing keys cut a selection and paste it elsewhere', async () => {
  await replaceCode(app, 'abc');
  for (const key of [
    'Editing keys',
    'Select with the arrows',
    'Move left',
    'Cut',
    'Move left',
    'Paste',
  ]) {
    await app.tap(key);
  }
  await waitForCode('acb');
  await app.tap('Editing keys');
});

test('an error marks its token in the editor', async () => {
  await runQuery(app, 'SELECT name,\n  dept FROM wells');
  await app.waitFor('There is no field “dept”');
  await app.waitFor('Line 2, column 3');
  await findEditor(app).locator('.error-range').waitFor();
});

test('results are exported as a file', async () => {
  await runQuery(app, 'SELECT name FROM wells LIMIT 2');
  await app.tap('Export results');
  await app.tap('Share');
  await waitUntil(() => app.services.share.sharedFiles.length === 1);
});

test('Cancel ends an endless query', async () => {
  await runQuery(
    app,
    'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT count(*) FROM n',
  );
  await app.tap('Cancel');
  await app.waitFor('The query was cancelled. Nothing was changed.');
});

test('the text is back after the editor’s process was terminated', async () => {
  await runQuery(app, 'SELECT 42');
  await app.waitFor('1 row');
  await app.page.locator('iframe[src$="editor.html"]').dispatchEvent('terminate');
  await waitForCode('SELECT 42');
});

test('a layer filter is applied once it is valid', async () => {
  await app.tap('Layers');
  await app.tap('Actions: wells');
  await app.tap('Filter');
  await app.type('Show features where', 'fid <= 3');
  await app.waitFor(/^Matches: 3 of/);
  await app.tap('Apply');
  await waitUntil(async () => (await app.run(getLayers))[0].filter === 'fid <= 3');
});
