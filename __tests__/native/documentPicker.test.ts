import {picker} from './libraryMocks';
import {documentPicker} from '../../src/native/documentPicker';

const CANCELLATION = {code: 'OPERATION_CANCELED'};
const TREE_URI = 'content://storage/tree/primary%3AMaps%2FTown';
const SAVE_OPTIONS = {
  path: 'a',
  fileName: 'a.zip',
  mimeType: 'application/zip',
  startDirectory: null,
};

test('opens several files of any type in place', async () => {
  await documentPicker.pickFiles({startDirectory: null});
  expect(picker.pick).toHaveBeenCalledWith({
    mode: 'open',
    type: '*/*',
    allowMultiSelection: true,
    showFileExtensions: true,
  });
});

test('passes a start directory to Android as a document of its tree', async () => {
  await documentPicker.pickFiles({startDirectory: {uri: TREE_URI, name: 'Town'}});
  expect(picker.pick.mock.calls[0][0].initialDirectoryUrl).toBe(
    `${TREE_URI}/document/primary%3AMaps%2FTown`,
  );
});

test('takes the name from the URI when the provider reports none', async () => {
  picker.pick.mockResolvedValue([{uri: 'file:///a/my%20map.shp', name: null, size: null}]);
  const [file] = await documentPicker.pickFiles({startDirectory: null});
  expect(file.name).toBe('my map.shp');
});

test('resolves a cancelled pick to no files', async () => {
  picker.pick.mockRejectedValue(CANCELLATION);
  expect(await documentPicker.pickFiles({startDirectory: null})).toEqual([]);
});

test('rejects with any other error of the picker', async () => {
  picker.pick.mockRejectedValue({code: 'NULL_PRESENTER'});
  await expect(documentPicker.pickFiles({startDirectory: null})).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('releases files by URI', async () => {
  await documentPicker.releaseFiles([{uri: 'file:///a', name: 'a', size: 1}]);
  expect(picker.releaseSecureAccess).toHaveBeenCalledWith(['file:///a']);
});

test('names a directory by its last segment', async () => {
  picker.pickDirectory.mockResolvedValue({uri: TREE_URI});
  expect(await documentPicker.pickDirectory()).toEqual({uri: TREE_URI, name: 'Town'});
});

test('saves a copy that already has the file name', async () => {
  picker.saveDocuments.mockResolvedValue([{error: null}]);
  expect(await documentPicker.saveFile(SAVE_OPTIONS)).toBe(true);
  expect(picker.saveDocuments.mock.calls[0][0]).toMatchObject({
    sourceUris: ['file:///caches/outgoing/a.zip'],
    copy: true,
  });
});

test('resolves a cancelled save to false', async () => {
  picker.saveDocuments.mockRejectedValue(CANCELLATION);
  expect(await documentPicker.saveFile(SAVE_OPTIONS)).toBe(false);
});

test('rejects when the library resolves a save with an error', async () => {
  picker.saveDocuments.mockResolvedValue([{error: 'No output stream'}]);
  await expect(documentPicker.saveFile(SAVE_OPTIONS)).rejects.toThrow('No output stream');
});
