import {getMapView} from '../../dev/preview/actions/map';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil} from '../support';

const CANVAS = 'Map canvas';

async function openMap() {
  const app = await openApp({device: 'phone', language: 'en'});
  await app.run(openSampleWorkspace, {datasets: ['districts']});
  await app.waitFor(CANVAS);
  await app.waitForIdle();
  return {app, center: await app.getCenter(CANVAS), initialView: await app.run(getMapView)};
}

test('a drag pans the map with the finger', async () => {
  const {app, center, initialView} = await openMap();

  await app.touch.drag([center, {x: center.x, y: center.y + 120}]);

  await waitUntil(async () => {
    const view = await app.run(getMapView);
    const distanceDp = (view.centerY - initialView.centerY) / view.scale;
    expect(distanceDp).toBeGreaterThanOrEqual(99);
    expect(distanceDp).toBeLessThanOrEqual(121);
  });
});

test('spreading two fingers zooms in', async () => {
  const {app, center, initialView} = await openMap();

  await app.touch.pinch(center, 60, 300);

  await waitUntil(async () => {
    expect(initialView.scale / (await app.run(getMapView)).scale).toBeGreaterThan(2);
  });
});

test('a double tap zooms in twofold around the finger', async () => {
  const {app, center, initialView} = await openMap();

  await app.touch.doubleTap({x: center.x, y: center.y - 100});

  await waitUntil(async () => {
    const view = await app.run(getMapView);
    expect(initialView.scale / view.scale).toBeCloseTo(2);
    expect((view.centerY - initialView.centerY) / initialView.scale).toBeCloseTo(50, -0.5);
  });
});
