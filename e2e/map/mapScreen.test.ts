import {setMapView} from '../../dev/preview/actions/map';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil} from '../support';

const CANVAS = 'Map canvas';
/** The default fill of a first layer. */
const PARCEL_COLOR = '#cfe3bd';
const CLOSE_VIEW = {centerX: 484_000.25, centerY: 6_106_000.75, scale: 1};
const CLOSE_VIEW_TEXT = /^E 484\s000\.25\s+N 6\s106\s000\.75$/;

async function openParcels() {
  const app = await openApp({device: 'phone', language: 'en'});
  await app.run(openSampleWorkspace, {datasets: ['parcels']});
  await app.waitFor(/^1:/);
  return app;
}

const countParcelPixels = async app => (await app.readPixels(CANVAS)).countPixels(PARCEL_COLOR);

test('the view is restored after a restart', async () => {
  const app = await openParcels();
  await app.run(setMapView, CLOSE_VIEW);
  await app.waitFor('Scale bar: 100 m');
  await app.waitForIdle();

  await app.restart();
  await app.tap('Town');

  await app.waitFor(CLOSE_VIEW_TEXT);
  await app.waitFor('Scale bar: 100 m');
});

test('a tap on the coordinates picks another projection for them', async () => {
  const app = await openParcels();
  await app.run(setMapView, CLOSE_VIEW);

  await app.tap(CLOSE_VIEW_TEXT);
  await app.tap('EPSG:4326');

  // From PROJ: 484000.25, 6106000.75 in EPSG:32637.
  await app.waitFor(/55\.1004729.*38\.7492537/);
});

test('the map is drawn again after the engine has been killed', async () => {
  const app = await openParcels();
  await app.waitForIdle();

  await app.terminateWebViews();
  await app.run(setMapView, CLOSE_VIEW);

  await waitUntil(async () => expect(await countParcelPixels(app)).toBeGreaterThan(100_000));
  await app.waitForAbsence(/cannot be drawn/);
});

test('the list of workspaces shows a picture of the map', async () => {
  const app = await openParcels();
  await app.waitForIdle();

  await app.tap('Back');

  await app.waitFor('Map of Town');
});
