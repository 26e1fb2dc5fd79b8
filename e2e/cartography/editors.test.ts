import {getLayers, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil} from '../support';
import {
  applyTheme,
  chooseFields,
  chooseThemeType,
  openLayerEditor,
  openRedPlot,
  queueDataFiles,
} from './steps';

const MAP = 'Map canvas';

test('a reopened theme is changed in place', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['districts']});
  await chooseThemeType(app, 'ranges');
  await chooseFields(app, ['pop']);
  await applyTheme(app);

  await openLayerEditor(app, 'districts: pop', 'editTheme');
  await app.tap('Manual');
  await app.type('Class 1 up to', '1');
  await applyTheme(app);

  expect(await app.run(getLayers)).toMatchObject([
    {theme: {method: 'manual', breaks: expect.arrayContaining([1])}},
    {name: 'districts'},
  ]);
});

test('a dot value of millions of dots blocks the preview until the offered one is taken', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['districts']});
  await chooseThemeType(app, 'dotDensity');
  await chooseFields(app, ['pop']);

  await app.type('One dot stands for', '0.001');
  await app.waitFor('Too many dots to draw');
  expect(await app.page.getByRole('button', {name: 'Preview'}).isDisabled()).toBe(true);
  await app.tap(/^Use \d/);

  await app.waitFor(/dots on the map/);
});

test('an imported SVG sign is drawn on the map', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await openLayerEditor(app, 'wells', 'style');

  await app.tap('Sign');
  queueDataFiles(app, ['mast.svg']);
  await app.tap('Import SVG signs');
  await app.tap('Choose files');
  await app.tap('mast');
  await app.tap('Save');
  await app.tap('Map');

  expect((await app.readPixels(MAP)).countPixels('#ff00ff')).toBeGreaterThan(1000);
});

test('labels with an unknown field cannot be saved, and the error names the field', async () => {
  const app = await openApp();
  await openRedPlot(app);
  await openLayerEditor(app, 'plots', 'labels');

  await app.type('Expression', 'nmae');

  await app.waitFor(app.page.getByRole('alert').filter({hasText: 'nmae'}));
  expect(await app.page.getByRole('button', {name: 'Save'}).isDisabled()).toBe(true);
});

test('a hidden label leaves the map, and Reset brings it back', async () => {
  const app = await openApp();
  await openRedPlot(app);
  await openLayerEditor(app, 'plots', 'labels');
  await app.tap('Colour');
  await app.tap('#2563eb');
  await app.tap('Done');
  await app.tap('Save');
  await app.tap('Map');
  await app.tap(MAP);
  await app.tap('Feature label');
  const hasLabel = async () => (await app.readPixels(MAP)).countPixels('#2563eb', 40) > 0;

  await app.tap('Hide this label');
  await waitUntil(async () => !(await hasLabel()));
  await app.tap('Reset');

  await waitUntil(hasLabel);
});
