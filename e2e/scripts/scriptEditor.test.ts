import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil, type AppDriver} from '../support';
import {readCode, replaceCode} from '../support/codeEditor';
import {createScript, runCode, showScripts} from './steps';

let app: AppDriver;

const waitForCode = (code: string) => waitUntil(async () => expect(await readCode(app)).toBe(code));

beforeAll(async () => {
  app = await openApp();
  await app.run(openSampleWorkspace, {datasets: []});
  await showScripts(app);
  await createScript(app, 'Empty script');
});

test('Stop ends an endless loop', async () => {
  await runCode(app, 'print("looping")\nwhile True:\n    pass');
  await app.waitFor('looping');
  await app.tap('Stop');
  await app.waitFor('Stopped');
});

test('a tap on an error’s line moves the cursor there', async () => {
  await runCode(app, 'a = 1\nb = c\nd = 3');
  await app.tap('Line 2');
  await app.tap('#');
  await waitForCode('a = 1\n#b = c\nd = 3');
});

test('pasted code keeps its indentation and is there after a restart', async () => {
  const code = 'if True:\n    a = 1\nb = 2';
  await replaceCode(app, code);
  await app.tap('Back');
  await app.waitFor(/^3 lines/);

  await app.restart();
  await app.tap('Town');
  await showScripts(app);
  await app.tap('Script');

  await waitForCode(code);
});
