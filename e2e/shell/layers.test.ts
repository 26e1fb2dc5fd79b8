import {getLayers, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil, type AppDriver} from '../support';

let app: AppDriver;

async function getLayer(name: string) {
  return (await app.run(getLayers)).find(layer => layer.name === name);
}

beforeAll(async () => {
  app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['parks', 'streets', 'wells']});
  await app.tap('Layers');
});

test('dragging a row by its handle changes the order', async () => {
  await app.touch.drag([
    await app.getCenter('Reorder wells'),
    await app.getCenter('Reorder parks'),
  ]);

  await waitUntil(async () =>
    expect((await app.run(getLayers)).map(layer => layer.name)).toEqual([
      'streets',
      'parks',
      'wells',
    ]),
  );
});

test('the eye hides a layer', async () => {
  await app.tap('Hide streets');

  await app.waitFor('Show streets');
  expect(await getLayer('streets')).toMatchObject({visible: false});
});

test('a long press opens the menu, whose slider sets the opacity', async () => {
  await app.longPress('parks');

  await app.tap(app.page.getByRole('slider', {name: 'Opacity'}));

  await waitUntil(async () => expect(await getLayer('parks')).toMatchObject({opacity: 0.5}));
  await app.pressBack();
});

test('the name of another layer is refused in any letter case', async () => {
  await app.tap('Actions: parks');
  await app.tap('Rename');

  await app.type('Name', 'STREETS');

  await app.waitFor('Another layer has this name');
  expect(await app.page.getByRole('button', {name: 'Save'}).isDisabled()).toBe(true);
  await app.tap('Cancel');
});

test('Properties reopens a layer with another encoding', async () => {
  await app.tap('Actions: parks');
  await app.tap('Properties');
  await app.waitFor('CP1251');

  await app.tap('Text encoding');
  await app.tap('CP866');

  await waitUntil(async () =>
    expect(await getLayer('parks')).toMatchObject({source: {encoding: 'ibm866'}}),
  );
  await app.pressBack();
});

test('a layer is removed after a confirmation that names it', async () => {
  await app.tap('Actions: wells');
  await app.tap('Remove');
  await app.waitFor('Remove “wells”?');

  await app.tap('Remove');

  await waitUntil(async () => expect(await getLayer('wells')).toBeUndefined());
});

test('Back goes to the map, and then to the workspace list', async () => {
  await app.pressBack();
  await app.waitFor('Map canvas');

  await app.pressBack();

  await app.waitFor('Create workspace');
});
