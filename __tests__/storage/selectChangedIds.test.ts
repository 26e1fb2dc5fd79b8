import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createNodeDatabase} from '../../dev/node/nodeDatabase';
import {MAX_UNPACKED_ID_COUNT, packIds} from '../../src/model/featureIds';
import {Database} from '../../src/storage/Database';
import {selectChangedIds} from '../../src/storage/selectChangedIds';

const directory = mkdtempSync(path.join(tmpdir(), 'mensula-ids-'));
let database: Database;

function createIds(count: number, firstId: number, step: number): number[] {
  return Array.from({length: count}, (_, index) => firstId + index * step);
}

beforeAll(async () => {
  database = await Database.open(createNodeDatabase(directory), 'ids.sqlite', []);
});

afterAll(async () => {
  await database.close();
  rmSync(directory, {recursive: true});
});

test.each([
  ['no ids', []],
  ['the longest list', createIds(MAX_UNPACKED_ID_COUNT, 1, 1)],
  ['consecutive ids after empty words', createIds(MAX_UNPACKED_ID_COUNT + 1, 100, 1)],
  ['descending ids with gaps', createIds(MAX_UNPACKED_ID_COUNT + 1, 70_000, -3)],
  ['ids too sparse for a bitset', createIds(MAX_UNPACKED_ID_COUNT + 1, 1, 40)],
])('selectChangedIds equals packIds for %s', async (_, featureIds) => {
  const query = {sql: 'SELECT value FROM json_each(?)', parameters: [JSON.stringify(featureIds)]};

  expect(await selectChangedIds(database, query)).toEqual({
    idCount: featureIds.length,
    idsJson: JSON.stringify(packIds(featureIds)),
  });
});
