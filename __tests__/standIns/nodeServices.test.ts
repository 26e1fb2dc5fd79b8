import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createNodeServices, type NodeServices} from '../../dev/node/createNodeServices';
import type {SqlValue} from '../../src/services/database';

let directory: string;
let services: NodeServices;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'mensula-test-'));
  services = createNodeServices(path.join(directory, 'data'), {engineDirectory: directory});
});

afterEach(() => {
  services.database.closeAll();
  rmSync(directory, {recursive: true});
});

async function executeSql(sql: string, parameters?: SqlValue[]) {
  return (await services.database.open('test.db')).execute(sql, parameters);
}

describe('database', () => {
  test('binds a whole number as an integer', async () => {
    expect(await executeSql('SELECT ? / 2 AS half', [5])).toEqual([{half: 2}]);
  });

  test('does not keep the order of columns', async () => {
    const [row] = await executeSql('SELECT 1 AS a, 2 AS b');
    expect(Object.keys(row)).not.toEqual(['a', 'b']);
  });

  test('keeps the last of two columns with one name', async () => {
    expect(await executeSql('SELECT 1 AS a, 2 AS a')).toEqual([{a: 2}]);
  });

  test('refuses a typed array', async () => {
    const parameter = new Uint8Array(1) as unknown as ArrayBuffer;
    await expect(executeSql('SELECT ?', [parameter])).rejects.toThrow('SQL parameter 1');
  });

  test.each([
    ['SELECT floor(1.5)', 'no such function: floor'],
    ['CREATE VIRTUAL TABLE t USING rtree(id, x0, x1)', 'no such module: rtree'],
    ['CREATE VIRTUAL TABLE t USING fts5(name)', 'no such module: fts5'],
  ])('refuses %s', async (sql, expectedMessage) => {
    await expect(executeSql(sql)).rejects.toThrow(expectedMessage);
  });

  test('refuses to open a file twice', async () => {
    await services.database.open('test.db');
    await expect(services.database.open('test.db')).rejects.toThrow('already open');
  });

  test('attaches a file of the data directory', async () => {
    const filePath = services.files.getAbsolutePath('other.db');
    expect(await executeSql('ATTACH DATABASE ? AS other', [filePath])).toEqual([]);
  });

  test('refuses to attach a file outside the data directory', async () => {
    const filePath = path.join(directory, 'other.db');
    await expect(executeSql('ATTACH DATABASE ? AS other', [filePath])).rejects.toThrow('inside');
  });
});

describe('file system', () => {
  test('refuses to move onto an existing file', async () => {
    await services.files.writeText('a', 'a');
    await services.files.writeText('b', 'b');
    await expect(services.files.move('a', 'b')).rejects.toThrow('already exists');
  });

  test('refuses a path outside the data directory', async () => {
    await expect(services.files.writeText('../a', 'a')).rejects.toThrow('inside');
  });
});

test('a secret is not stored in the data directory', async () => {
  await services.secrets.set('ref', 'secret');
  expect(await services.files.listDirectory('')).toEqual([]);
});
