import {getLayers, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil} from '../support';

let app;

const readFields = async () => (await app.run(getLayers))[0].fields;
const readFieldNames = async () => (await readFields()).map(field => field.name);

beforeAll(async () => {
  app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await app.tap('Layers');
  await app.tap('Actions: wells');
  await app.tap('Fields');
});

test('a field is added with the chosen type', async () => {
  await app.tap('Add field');
  await app.type('Field name', 'drilled');
  await app.tap('Type');
  await app.tap(app.page.getByRole('radio', {name: 'Date'}));

  await app.tap('Add');

  await app.waitFor('Rename “drilled”');
  expect((await readFields()).at(-1)).toMatchObject({name: 'drilled', type: 'date'});
});

test('a field is renamed', async () => {
  await app.tap('Rename “depth_m”');
  await app.type('Field name', 'depth');

  await app.tap('Rename');

  await app.waitFor('Rename “depth”');
  expect(await readFieldNames()).toContain('depth');
});

test('a field is deleted after a confirmation', async () => {
  await app.tap('Delete “yield_m3h”');

  await app.tap('Delete');

  await waitUntil(async () => expect(await readFieldNames()).not.toContain('yield_m3h'));
});
