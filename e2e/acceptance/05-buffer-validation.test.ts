import {openAnalysisOfFile} from '../analysis/openAnalysis';
import {openApp} from '../support';

test('a buffer distance of 0 disables Run and shows a message', async () => {
  const app = await openApp();
  await openAnalysisOfFile(app, 'points.geojson');

  await app.type('Distance', '0');

  await app.waitFor('Enter a distance above 0 and at most 1,000 km');
  expect(await app.page.getByRole('button', {name: 'Run'}).isDisabled()).toBe(true);
});
