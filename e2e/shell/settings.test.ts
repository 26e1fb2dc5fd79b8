import {openApp, waitUntil, type AppDriver} from '../support';
import {createWorkspace, pickFiles} from './steps';

let app: AppDriver;

beforeAll(async () => {
  app = await openApp();
  await createWorkspace(app, 'Town');
  await app.tap('Tools');
  await app.tap('Settings');
});

test('About shows the licence of a bundled font', async () => {
  await app.tap('About');

  await app.tap('Inter');

  await app.waitFor(/SIL OPEN FONT LICENSE/);
  await app.tap('Close');
  await app.tap('Back');
});

test('the file picker starts in the default directory', async () => {
  const {documentPicker} = app.services;
  documentPicker.queueDirectory('/surveys/2026');
  await app.tap('File');
  await app.waitFor('2026');
  await app.pressBack();
  await app.tap('Layers');

  await pickFiles(app, []);

  await waitUntil(() => expect(documentPicker.startDirectories).toMatchObject([{name: '2026'}]));
  await app.tap('Close');
});

test('the chosen language applies at once and survives a restart', async () => {
  await app.tap('Tools');
  await app.tap('Settings');
  await app.tap('Русский');
  await app.waitFor('Настройки');

  await app.restart();

  await app.waitFor('Рабочие наборы');
});
