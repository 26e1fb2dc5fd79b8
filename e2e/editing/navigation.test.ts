import {addEmptyLayer} from '../../dev/preview/actions/editing';
import {getMapView} from '../../dev/preview/actions/map';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil} from '../support';
import {tapMap} from './steps';

const SEARCH_FIELD = 'Search places or coordinates';
/** Gauss-Krüger zone 7 with the datum shift EPSG:5044, as a user's own projection. */
const CUSTOM_CRS = {
  id: 'custom:zone-7',
  name: 'Zone 7',
  epsg: null,
  kind: 'projected',
  metersPerUnit: 1,
  proj4:
    '+proj=tmerc +lon_0=39 +k=1 +x_0=7500000 +ellps=krass +towgs84=23.57,-140.95,-79.8,0,0.35,0.79,-0.22 +units=m',
};

let app;

async function openEmptyMap(options) {
  app = await openApp(options);
  await app.run(openSampleWorkspace, {datasets: []});
  await app.run(addEmptyLayer, CUSTOM_CRS);
  await app.waitFor(/^1:/);
}

async function waitForCenter(x, y, toleranceMeters) {
  await waitUntil(async () => {
    const {centerX, centerY} = await app.run(getMapView);
    return Math.hypot(centerX - x, centerY - y) < toleranceMeters;
  });
}

describe('on a map with a custom datum', () => {
  beforeAll(() => openEmptyMap());

  test('two taps measure the distance between them', async () => {
    await app.tap('Measure');
    await tapMap(app, [-50, -60], [50, -60]);
    // An empty map shows 10 m per dp.
    await app.waitFor('Length: 1,000 m');
    await app.tap('Close');
  });

  test('typed coordinates pan the map', async () => {
    await app.type(SEARCH_FIELD, '7400000 6100000');
    await app.tap(/^Go to coordinates/);
    await waitForCenter(7400000, 6100000, 0.01);
  });

  test('a found place pans the map', async () => {
    await app.type(SEARCH_FIELD, 'Mosc');
    await app.tap('Moscow');
    await waitForCenter(7413310, 6181918, 1000);
  });

  test('an unknown place says so', async () => {
    await app.type(SEARCH_FIELD, 'Atlantis');
    await app.waitFor('Nothing found');
    await app.pressBack();
  });

  test('my location gets the datum shift of the layers', async () => {
    await app.setPosition({longitude: 37.6175, latitude: 55.752, accuracyMeters: 5});
    await app.tap('My location');
    await waitForCenter(7413309.67, 6181917.78, 0.05);
  });
});

test('the location button is hidden when permission is denied', async () => {
  await openEmptyMap({isLocationDenied: true});
  await app.waitFor('Measure');
  await app.waitForAbsence('My location');
});
