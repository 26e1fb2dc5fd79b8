import {createDamagedWorkspace} from '../../dev/preview/actions/reliability';
import {createEmptyWorkspaces} from '../../dev/preview/actions/shell';
import {openApp, type AppDriver} from '../support';

let app: AppDriver;

beforeAll(async () => {
  app = await openApp();
  await app.run(createEmptyWorkspaces, ['Wells survey', 'Old draft', 'Кадастр']);
});

test('search ignores letter case', async () => {
  await app.tap('Search workspaces');
  await app.type('Search workspaces', 'КАД');

  await app.waitForAbsence('Wells survey');
  await app.waitFor('Кадастр');
  await app.tap('Close search');
});

test('Back cancels the deletion of a workspace', async () => {
  await app.tap('Actions: Кадастр');
  await app.tap('Delete');
  await app.waitFor('Delete “Кадастр”?');

  await app.pressBack();

  await app.waitForAbsence('Delete “Кадастр”?');
  await app.waitFor('Кадастр');
});

test('a confirmed deletion removes the workspace', async () => {
  await app.tap('Actions: Old draft');
  await app.tap('Delete');
  await app.waitFor('Delete “Old draft”?');
  await app.tap('Delete');

  await app.waitFor('Кадастр');
  await app.waitForAbsence('Old draft');
});

test('a new name survives a restart', async () => {
  await app.longPress('Wells survey');
  await app.tap('Rename');
  await app.type('Name', 'Water supply');
  await app.tap('Save');
  await app.waitFor('Water supply');

  await app.restart();

  await app.waitFor('Water supply');
});

test('a damaged workspace says so when it is opened, and can be deleted from there', async () => {
  await app.run(createDamagedWorkspace, 'Broken');
  await app.tap('Broken');
  await app.waitFor('This workspace is damaged');

  await app.tap('Delete');
  await app.waitFor('Delete “Broken”?');
  await app.tap('Delete');

  await app.waitForAbsence('Broken');
});
