import {addEmptyLayers} from '../../dev/preview/actions/shell';
import {getLayers, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil, type AppDriver} from '../support';

const LAYER_COUNT = 50;
/** Far below the first screen. */
const DISTANT_INDEX = 32;

let app: AppDriver;

beforeAll(async () => {
  app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['parks']});
  await app.run(addEmptyLayers, LAYER_COUNT);
  await app.tap('Layers');
  await app.waitFor(`Reorder Layer ${LAYER_COUNT}`);
});

test('only the rows near the screen are rendered', async () => {
  expect(await app.page.getByRole('slider', {name: /^Reorder/}).count()).toBeLessThan(
    DISTANT_INDEX,
  );
});

test('a row that is held at the bottom edge scrolls the list and drops there', async () => {
  const start = await app.getCenter(`Reorder Layer ${LAYER_COUNT}`);
  const {y: bottomY} = await app.getBounds('Add data');
  const distantRow = app.find(`Reorder Layer ${LAYER_COUNT - DISTANT_INDEX}`);

  await app.touch.drag([start, {x: start.x, y: bottomY}], {
    holdUntil: () =>
      waitUntil(async () =>
        expect((await distantRow.boundingBox())?.y).toBeLessThan(bottomY - 100),
      ),
  });

  await waitUntil(async () => {
    const names = (await app.run(getLayers)).map(layer => layer.name);
    expect(names.indexOf(`Layer ${LAYER_COUNT}`)).toBeGreaterThanOrEqual(DISTANT_INDEX);
  });
});
