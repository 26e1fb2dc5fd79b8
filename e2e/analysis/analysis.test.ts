import {openApp} from '../support';
import {openAnalysisOfFile} from './openAnalysis';

test('the preview says how the distance is measured', async () => {
  const app = await openApp();

  await openAnalysisOfFile(app, 'points.geojson');

  await app.waitFor('Measured on the ellipsoid');
});

test('the result names a repaired feature by its id', async () => {
  const app = await openApp();
  await openAnalysisOfFile(app, 'damaged.geojson');

  await app.tap('Run');

  await app.waitFor(/Invalid geometry repaired in “damaged”: 1\s+Feature IDs: 2/);
});
