import {getMapView} from '../../dev/preview/actions/map';
import {openApp, waitUntil} from '../support';
import {CANVAS, METERS_PER_DP, openTown, tapMap} from './steps';

/** A point in the yard of a parcel, in UTM 37N. */
const YARD = [484237.88, 6105949.55];
const TAP_OFFSET_DP = -150;

test('in landscape, a feature tapped where its sheet opens stays in view beside it', async () => {
  const app = await openApp({device: 'landscapePhone'});
  await openTown(app, ['parcels'], [YARD[0] - TAP_OFFSET_DP * METERS_PER_DP, YARD[1]]);

  await tapMap(app, [TAP_OFFSET_DP, 0]);
  await app.waitFor('Edit attributes');

  await waitUntil(async () => {
    const {centerX, scale} = await app.run(getMapView);
    const yardX = (await app.getCenter(CANVAS)).x + (YARD[0] - centerX) / scale;
    const sheet = await app.getBounds(app.page.getByRole('dialog'));
    expect(yardX).toBeGreaterThan(sheet.x + sheet.width);
  });
});
