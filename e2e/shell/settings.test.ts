import {createWorkspace, pickFiles} from './steps';
import {openApp, waitUntil} from '../support';

test('the chosen language applies at once and survives a restart', async () => {
  const app = await openApp();
  await app.tap('Settings');
  await app.tap('Русский');
  await app.waitFor('Настройки');

  await app.restart();

  await app.waitFor('Рабочих наборов пока нет');
});

test('the file picker starts in the default directory', async () => {
  const app = await openApp();
  const {documentPicker} = app.services;
  await app.tap('Settings');
  documentPicker.queueDirectory('/surveys/2026');
  await app.tap('File');
  await app.waitFor('2026');
  await app.pressBack();
  await createWorkspace(app, 'Town');

  await pickFiles(app, []);

  await waitUntil(() => expect(documentPicker.startDirectories).toMatchObject([{name: '2026'}]));
});

test('About shows the licence of a bundled font', async () => {
  const app = await openApp();
  await app.tap('Settings');
  await app.tap('About');

  await app.tap('Inter');

  await app.waitFor(/SIL OPEN FONT LICENSE/);
});
