import {cpSync, mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import {createNodeServices} from '../../dev/node/createNodeServices';
import {CATALOG_DATABASE_PATH} from '../../src/model/paths';
import {getWorkspaceDatabasePath} from '../../src/storage/workspaceDatabase';
import {backgroundErrorStore} from '../../src/stores/context/backgroundErrorStore';
import {createAppContext} from '../../src/stores/context/createAppContext';
import {findWorkspaceUsingCrs} from '../../src/stores/projections/findWorkspaceUsingCrs';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';

const STORED_DATA = path.join(__dirname, '../fixtures/storedData/version1');
const WORKSPACE_ID = 'rgdrnhq45if964yd';

let rootDirectory;
let context;
let workspacePath;
let catalogPath;

const getList = () => context.getState(workspaceListStore);

function overwriteTable(databasePath: string, table: string): void {
  const database = new SqliteDatabase(databasePath, {readonly: true});
  const pageSize = database.pragma('page_size', {simple: true});
  const page = database
    .prepare('SELECT rootpage FROM sqlite_master WHERE name = ?')
    .pluck()
    .get(table);
  database.close();
  const bytes = readFileSync(databasePath);
  writeFileSync(databasePath, bytes.fill(0xff, (page - 1) * pageSize, page * pageSize));
}

function executeSql(databasePath: string, sql: string): void {
  new SqliteDatabase(databasePath).exec(sql).close();
}

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'mensula-damaged-'));
  const dataDirectory = path.join(rootDirectory, 'data');
  cpSync(STORED_DATA, dataDirectory, {recursive: true});
  context = createAppContext(createNodeServices(dataDirectory, {engineDirectory: ''}));
  workspacePath = path.join(dataDirectory, getWorkspaceDatabasePath(WORKSPACE_ID));
  catalogPath = path.join(dataDirectory, CATALOG_DATABASE_PATH);
});

afterEach(() => {
  context.services.database.closeAll();
  rmSync(rootDirectory, {recursive: true});
});

describe('a workspace', () => {
  test.each([
    ['is missing', () => rmSync(workspacePath)],
    ['is empty', () => truncateSync(workspacePath, 0)],
    ['is cut off', () => truncateSync(workspacePath, 10_000)],
    ['is another kind of file', () => writeFileSync(workspacePath, 'not SQLite')],
    ['has a damaged table of layers', () => overwriteTable(workspacePath, 'layers')],
    ['has damaged JSON', () => executeSql(workspacePath, "UPDATE layers SET json = '{'")],
    ['lacks a listed layer', () => executeSql(workspacePath, 'DELETE FROM layers')],
  ])('whose database %s is reported as damaged', async (_, damage) => {
    damage();

    await expect(getList().open(WORKSPACE_ID)).rejects.toMatchObject({code: 'workspaceDamaged'});
  });

  test('that failed to open can be deleted', async () => {
    overwriteTable(workspacePath, 'layers');
    await Promise.allSettled([getList().open(WORKSPACE_ID)]);

    await getList().remove(WORKSPACE_ID);

    expect(getList().workspaces).toEqual([]);
  });

  test('that is damaged does not keep a projection from being deleted', async () => {
    overwriteTable(workspacePath, 'layers');

    expect(await findWorkspaceUsingCrs(context, 'user:')).toBeNull();
  });
});

describe('a damaged catalog', () => {
  test.each([
    ['is missing', () => rmSync(catalogPath)],
    ['is empty', () => truncateSync(catalogPath, 0)],
    ['is another kind of file', () => writeFileSync(catalogPath, 'not SQLite')],
  ])('that %s is rebuilt from the stored workspaces', async (_, damage) => {
    damage();

    await getList().load();

    expect(getList().workspaces).toMatchObject([{id: WORKSPACE_ID, layerCount: 15}]);
  });

  test('is reported to the user', async () => {
    writeFileSync(catalogPath, 'not SQLite');

    await getList().load();

    expect(context.getState(backgroundErrorStore).error).toMatchObject({code: 'catalogRebuilt'});
  });

  test('keeps its scripts when only the list of workspaces is damaged', async () => {
    overwriteTable(catalogPath, 'workspaces');

    expect(await context.appDocuments.list('script')).toHaveLength(1);
  });
});
