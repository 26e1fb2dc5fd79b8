import path from 'node:path';
import {startImagePlacement} from '../../dev/preview/actions/raster';
import {getLayers, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil} from '../support';

const UNPLACED_IMAGE = path.join(__dirname, '../../__tests__/raster/fixtures/bitmap.bmp');

const isViolet = ([red, green, blue]) => blue > green + 40 && red > green + 20;

async function openReliefProperties() {
  const app = await openApp({device: 'phone', language: 'en'});
  await app.run(openSampleWorkspace, {datasets: ['relief']});
  await app.tap('Layers');
  await app.tap('Actions: relief');
  await app.tap('Properties');
  return app;
}

async function openPlacement() {
  const app = await openApp({device: 'phone', language: 'en'});
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  app.queueFiles([UNPLACED_IMAGE]);
  await app.run(startImagePlacement);
  return app;
}

async function typePoint(app, values) {
  await app.tap('Type coordinates');
  for (const [index, label] of ['Image column', 'Image row', 'Easting', 'Northing'].entries()) {
    await app.type(label, String(values[index]));
  }
  await app.tap('Done');
  await app.waitForAbsence('Easting');
}

test('a ramp chosen in Properties colours the grid on the map', async () => {
  const app = await openReliefProperties();

  await app.tap('Violet to yellow');
  await app.pressBack();
  await app.tap('Map');

  await waitUntil(async () =>
    expect((await app.readPixels()).countPixels(isViolet)).toBeGreaterThan(5000),
  );
});

test('Properties builds a pyramid and saves it in the workspace', async () => {
  const app = await openReliefProperties();

  await app.tap('Build pyramid');

  await app.waitFor('Saved in the workspace');
});

test('two typed control points place an image', async () => {
  const app = await openPlacement();

  await typePoint(app, [0, 0, 413000, 6179000]);
  await typePoint(app, [37, 0, 413370, 6179000]);
  await app.tap('Save');

  await app.waitFor('bitmap is placed on the map');
  const image = (await app.run(getLayers)).find(layer => layer.name === 'bitmap');
  expect(image.bounds).toEqual([413000, 6178710, 413370, 6179000]);
});

test('leaving with an unsaved control point asks first', async () => {
  const app = await openPlacement();
  await app.tap('Add point');

  await app.pressBack();

  await app.waitFor('Discard changes?');
});
