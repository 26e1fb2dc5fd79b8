import {setUncheckedLayerName} from '../../dev/preview/actions/reliability';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, type AppDriver} from '../support';

let app: AppDriver;

async function causeRenderingError(): Promise<void> {
  await app.run(setUncheckedLayerName, {name: {}});
  await app.waitFor('This screen stopped working');
  await app.waitForIdle();
  app.takeConsoleErrors();
}

beforeAll(async () => {
  app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['parks']});
  await app.tap('Layers');
});

test('Retry shows the screen again once the cause of a rendering error is gone', async () => {
  await causeRenderingError();
  await app.run(setUncheckedLayerName, {name: 'parks'});

  await app.tap('Retry');

  await app.waitFor('Actions: parks');
});

test('Back leads from a section with a rendering error to the map', async () => {
  await causeRenderingError();

  await app.tap('Back');

  await app.waitFor('Map canvas');
});
