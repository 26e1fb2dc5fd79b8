import {readFileSync} from 'node:fs';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {createScript, runCode, showScripts} from '../scripts/steps';
import {getSampleFiles, openApp} from '../support';

const DBF_RECORD_COUNT_OFFSET = 4;

test('a script prints the number of features in a layer', async () => {
  const dbfPath = getSampleFiles('wells').find(filePath => filePath.endsWith('.dbf'));
  const expectedCount = readFileSync(dbfPath).readUInt32LE(DBF_RECORD_COUNT_OFFSET);
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await showScripts(app);
  await createScript(app, 'Empty script');

  await runCode(app, 'import mensula\nprint("count:", len(mensula.get_layer("wells")))');

  await app.waitFor('Finished');
  expect(await app.find(/^count:/).textContent()).toBe(`count: ${expectedCount}`);
});
