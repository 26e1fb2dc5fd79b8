import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createNodeServices} from '../../dev/node/createNodeServices';
import {TILE_CACHE_DIRECTORY} from '../../src/model/paths';
import {TileCache} from '../../src/online/TileCache';

const TILE = new Uint8Array(10);
const MAX_BYTE_COUNT = 25;

let directory;
let files;
let cache;

const listCachedKeys = () =>
  readdirSync(files.getAbsolutePath(TILE_CACHE_DIRECTORY))
    .map(name => name.split('.')[0])
    .sort();

beforeEach(async () => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'mensula-cache-'));
  ({files} = createNodeServices(path.join(directory, 'data'), {engineDirectory: directory}));
  cache = new TileCache(files, MAX_BYTE_COUNT);
  await cache.put('oldest', TILE);
  await cache.put('middle', TILE);
});

afterEach(() => rmSync(directory, {recursive: true}));

test('the oldest tile is evicted at the limit', async () => {
  await cache.put('newest', TILE);
  expect(listCachedKeys()).toEqual(['middle', 'newest']);
});

test('the order of eviction survives a restart', async () => {
  await new TileCache(files, MAX_BYTE_COUNT).put('newest', TILE);
  expect(listCachedKeys()).toEqual(['middle', 'newest']);
});

test('a replaced tile is counted once', async () => {
  await cache.put('middle', TILE);
  expect([cache.byteCount, listCachedKeys()]).toEqual([20, ['middle', 'oldest']]);
});

test('clearing removes every file', async () => {
  await cache.clear();
  expect([cache.byteCount, listCachedKeys()]).toEqual([0, []]);
});
