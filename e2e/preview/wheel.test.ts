import {getMapView} from '../../dev/preview/actions/map';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil} from '../support';

test('the mouse wheel zooms the map, in place of a pinch', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  const {x, y} = await app.getCenter(app.getTranslator('map')('canvas'));
  await app.waitForIdle();
  const initialView = await app.run(getMapView);

  await app.page.mouse.move(x, y);
  await app.page.mouse.wheel(0, -240);

  await waitUntil(async () => {
    expect((await app.run(getMapView)).scale).toBeLessThan(initialView.scale / 1.5);
  });
});
