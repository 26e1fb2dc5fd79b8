import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createNodeServices} from '../../dev/node/createNodeServices';
import {MAX_SCRIPT_FILE_BYTES} from '../../src/model/scripts/script';
import {createAppContext} from '../../src/stores/context/createAppContext';
import {scriptListStore} from '../../src/stores/scripts/scriptListStore';

let directory;
let services;
let context;

const getStore = () => context.getState(scriptListStore);

function startApp(): Promise<void> {
  services = createNodeServices(path.join(directory, 'data'), {engineDirectory: directory});
  context = createAppContext(services);
  return getStore().load();
}

function importFile(name: string, content: string | Buffer): Promise<string[]> {
  writeFileSync(path.join(directory, name), content);
  services.documentPicker.queueFiles([path.join(directory, name)]);
  return getStore().importFiles();
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'mensula-scripts-'));
  return startApp();
});

afterEach(async () => {
  await context.catalog.close();
  rmSync(directory, {recursive: true});
});

test('a new install has no scripts', () => {
  expect(getStore().scripts).toEqual([]);
});

test('the last of many quick edits is there after a restart', async () => {
  const scriptId = await getStore().create('Script', '');
  await Promise.all(['a', 'ab', 'abc'].map(code => getStore().update(scriptId, {code})));

  await context.catalog.close();
  await startApp();

  expect(getStore().scripts).toMatchObject([{code: 'abc'}]);
});

test('a file from Windows is imported without its byte order mark and carriage returns', async () => {
  await importFile('Расчёт.py', '\ufeffprint("ёж")\r\n');
  expect(getStore().scripts).toMatchObject([{name: 'Расчёт', code: 'print("ёж")\n'}]);
});

test.each([
  ['scriptFileNotText', Buffer.from([0xcc, 0xee, 0xf1])],
  ['scriptFileTooLarge', '#'.repeat(MAX_SCRIPT_FILE_BYTES + 1)],
])('a bad file is refused with %s', async (code, content) => {
  await expect(importFile('bad.py', content)).rejects.toMatchObject({
    code,
    parameters: {fileName: 'bad.py'},
  });
});

test('a script is shared as a .py file', async () => {
  await getStore().create('Count', 'print(1)');
  await getStore().share(getStore().scripts[0]);

  const [sharedFile] = services.share.sharedFiles;
  expect([sharedFile.fileName, readFileSync(sharedFile.absolutePath, 'utf8')]).toEqual([
    'Count.py',
    'print(1)',
  ]);
});
