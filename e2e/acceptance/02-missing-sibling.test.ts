import {createWorkspace, pickFiles} from '../shell/steps';
import {getSampleFiles, openApp} from '../support';

test('a shapefile without its .dbf is refused by name and adds no layer', async () => {
  const app = await openApp();
  await createWorkspace(app, 'Town');

  await pickFiles(
    app,
    getSampleFiles('buildings').filter(filePath => !filePath.endsWith('.dbf')),
  );

  await app.waitFor(/buildings.*\.dbf/);
  await app.tap('Close');
  await app.waitFor('No layers yet');
});
