import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp} from '../support';

test('a workspace opens and is read after Android has recreated the activity', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['parcels']});

  await app.page.evaluate(() => window.preview.remountApp());

  await app.tap('Town');
  await app.tap('Table');
  await app.waitFor('862 rows');
});
