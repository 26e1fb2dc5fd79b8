import {openApp} from '../support';
import {fillNewProjection, openProjections} from './steps';

test('a parse error names its line and token until the definition is corrected', async () => {
  const app = await openApp();
  await openProjections(app);

  await fillNewProjection(app, 'Zone 7', '8, 1001, 7,\n3g, 0, 1, 7500000, 0');
  await app.waitFor(/Line 2: unexpected “3g”/);
  await app.type('Definition', '8, 1001, 7, 39, 0, 1, 7500000, 0');

  await app.waitFor(/^E 7\s\d{3}\s\d{3}\.\d\d/);
});
