import {measureFeatureAreas} from '../../dev/preview/actions/analysis';
import {getLayers} from '../../dev/preview/actions/workspace';
import {openAnalysisOfFile} from '../analysis/openAnalysis';
import {openApp} from '../support';

const EXPECTED_AREA = 31_400;

test('buffering 3 points by 100 m adds a layer of 3 polygons of 31,400 m² ± 1%', async () => {
  const app = await openApp();
  await openAnalysisOfFile(app, 'points.geojson');

  await app.type('Distance', '100');
  await app.tap('Run');
  await app.waitFor('Layer “points_buffer” added');

  const [layer] = await app.run(getLayers);
  const areas = await app.run(measureFeatureAreas, {layerId: layer.id});
  expect(layer).toMatchObject({geometryKinds: ['polygon'], featureCount: 3});
  expect(areas.map(area => Math.abs(area / EXPECTED_AREA - 1) <= 0.01)).toEqual([true, true, true]);
});
