import {readFileSync} from 'node:fs';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {runLayerAction} from '../projections/steps';
import {showLayers} from '../shell/steps';
import {openApp, waitUntil} from '../support';

test('a layer is shared in the chosen format and projection', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await showLayers(app);

  await runLayerAction(app, 'wells', 'export');
  await app.tap('GeoJSON');
  await app.tap('Projection');
  await app.type('Name or EPSG code', '28407');
  await app.tap('EPSG:28407');
  await app.waitFor('Geometry and attributes are kept');
  await app.tap('Share');

  await waitUntil(() =>
    expect(app.services.share.sharedFiles).toMatchObject([{fileName: 'wells.geojson'}]),
  );
  const {crs} = JSON.parse(readFileSync(app.services.share.sharedFiles[0].absolutePath, 'utf8'));
  expect(crs.properties.name).toBe('urn:ogc:def:crs:EPSG::28407');
});
