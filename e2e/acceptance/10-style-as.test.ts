import {openRedPlot} from '../cartography/steps';
import {CANVAS, getMapPoint, startDrawing, tapMap, waitForVertices} from '../editing/steps';
import {openApp, waitUntil} from '../support';

const RED = [255, 0, 0];
const MAP_BACKGROUND = [243, 241, 234];

test('after “Style as…” on a red polygon, a new polygon is red', async () => {
  const app = await openApp();
  await openRedPlot(app);
  // The feature sheet pans the red square up, which leaves room below the center.
  const readInterior = async () =>
    (await app.readPixels()).getPixel(await getMapPoint(app, [-10, 80]));

  await app.tap(CANVAS);
  await app.tap('Style as…');
  await app.waitFor('Style copied to “plots”');
  await waitUntil(async () => expect(await readInterior()).toEqual(MAP_BACKGROUND));
  await startDrawing(app, 'plots');
  await tapMap(app, [-80, 50], [60, 50], [-10, 140]);
  await waitForVertices(app, 3);
  await app.tap('Done');
  await app.tap('Save');
  await app.waitFor('Feature added');

  await waitUntil(async () => expect(await readInterior()).toEqual(RED));
});
