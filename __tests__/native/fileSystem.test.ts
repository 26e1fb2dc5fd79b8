import {fs, reactNative} from './libraryMocks';
import {fileSystem} from '../../src/native/fileSystem';

test('percent-encodes each segment of a URL', () => {
  expect(fileSystem.getUrl('a b/№#1.shp')).toBe('file:///documents/a%20b/%E2%84%96%231.shp');
});

test('ends the URL of the data directory with a slash', () => {
  expect(fileSystem.getUrl('')).toBe('file:///documents/');
});

test('clamps a range to the size of the file', async () => {
  fs.stat.mockResolvedValue({size: 100});
  await fileSystem.readBase64('a.bin', {offset: 90, length: 50});
  expect(fs.read).toHaveBeenCalledWith('/documents/a.bin', 10, 90, 'base64');
});

test.each([
  {offset: 100, length: 10},
  {offset: 0, length: 0},
])('returns nothing for the empty range %j without reading', async range => {
  fs.stat.mockResolvedValue({size: 100});
  expect(await fileSystem.readBase64('a.bin', range)).toBe('');
  expect(fs.read).not.toHaveBeenCalled();
});

test.each([
  ['tile-cache', true],
  ['workspaces/a', false],
])('the directory %s is left out of iOS backups: %s', async (path, expected) => {
  await fileSystem.makeDirectory(path);
  expect(fs.mkdir).toHaveBeenCalledWith(`/documents/${path}`, {
    NSURLIsExcludedFromBackupKey: expected,
  });
});

test('appends base64 as bytes', async () => {
  await fileSystem.appendBase64('a.bin', 'AQI=');
  expect(fs.appendFile).toHaveBeenCalledWith('/documents/a.bin', 'AQI=', 'base64');
});

test.each(['move', 'copy'] as const)('%s refuses an existing destination', async method => {
  fs.exists.mockResolvedValue(true);
  await expect(fileSystem[method]('a', 'b')).rejects.toThrow('Destination b already exists');
});

test('does not unlink an absent path', async () => {
  fs.exists.mockResolvedValue(false);
  await fileSystem.remove('a');
  expect(fs.unlink).not.toHaveBeenCalled();
});

test('converts directory entries to plain data', async () => {
  fs.readDir.mockResolvedValue([
    {name: 'a', size: 3, mtime: new Date(5000), isDirectory: () => false},
  ]);
  expect(await fileSystem.listDirectory('tiles')).toEqual([
    {name: 'a', size: 3, isDirectory: false, modifiedAt: 5000},
  ]);
});

test.each([
  ['file:///inbox/my%20map.shp', 'file:///inbox/my map.shp'],
  [
    'content://provider/document/primary%3Amap.shp',
    'content://provider/document/primary%3Amap.shp',
  ],
])('copies the picked file %s from %s', async (uri, expectedSource) => {
  await fileSystem.copyPickedFile({uri, name: 'map.shp', size: 1}, 'map.shp');
  expect(fs.copyFile).toHaveBeenCalledWith(expectedSource, '/documents/map.shp');
});

test('copies nested engine assets one by one on Android', async () => {
  fs.readDirAssets
    .mockResolvedValueOnce([{name: 'python', path: 'engine/python', isDirectory: () => true}])
    .mockResolvedValueOnce([{name: 'a.js', path: 'engine/python/a.js', isDirectory: () => false}]);
  await fileSystem.copyEngineAssets('copy');
  expect(fs.copyFileAssets.mock.calls).toEqual([
    ['engine/python/a.js', '/documents/copy/python/a.js'],
  ]);
});

test('copies the engine directory from the bundle on iOS', async () => {
  reactNative.Platform.OS = 'ios';
  await fileSystem.copyEngineAssets('copy');
  expect(fs.copyFile).toHaveBeenCalledWith('/bundle/engine', '/documents/copy');
});

test('reads an engine asset from the assets on Android', async () => {
  await fileSystem.readEngineAsset('version.txt');
  expect(fs.readFileAssets).toHaveBeenCalledWith('engine/version.txt', 'utf8');
});

test('reads an engine asset from the bundle on iOS', async () => {
  reactNative.Platform.OS = 'ios';
  await fileSystem.readEngineAsset('version.txt');
  expect(fs.readFile).toHaveBeenCalledWith('/bundle/engine/version.txt', 'utf8');
});
