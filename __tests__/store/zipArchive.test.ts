import {strToU8, zipSync} from 'fflate';
import {createFileSet} from '../../src/engine/import/fileSet';
import {createMemorySource, readAllBytes} from '../../src/engine/io/ByteSource';
import {MAX_FILE_SIZE_BYTES} from '../../src/model/limits';

const TEXT = 'Москва '.repeat(100);
const UNPACKED_SIZE_OFFSET = 24;

const createArchive = (memberName = 'Карты/Город.txt') =>
  Buffer.from(zipSync({[memberName]: strToU8(TEXT)}));
const openArchive = bytes => createFileSet([createMemorySource('data.zip', bytes)]);
const readMember = bytes =>
  Buffer.from(readAllBytes(openArchive(bytes).find('data.zip/карты/город.TXT'))).toString();

function declareSize(archive, size) {
  archive.writeUInt32LE(size, archive.indexOf('PK\x01\x02') + UNPACKED_SIZE_OFFSET);
  return archive;
}

test('a member is found in any letter case', () => {
  expect(readMember(createArchive())).toBe(TEXT);
});

test('a member name in CP866 is decoded', () => {
  const archive = createArchive('xxxxx.txt')
    .toString('latin1')
    .replaceAll('xxxxx', '\x83\xae\xe0\xae\xa4');

  expect(openArchive(Buffer.from(archive, 'latin1')).names).toEqual(['data.zip/Город.txt']);
});

test('a member outside the archive is refused', () => {
  expect(() => openArchive(createArchive('../a.txt'))).toThrow(
    expect.objectContaining({code: 'unsafeArchive'}),
  );
});

test('a member over the size limit is refused before it is unpacked', () => {
  const archive = declareSize(createArchive(), MAX_FILE_SIZE_BYTES + 1);

  expect(() => openArchive(archive)).toThrow(expect.objectContaining({code: 'fileTooLarge'}));
});

test('a member that unpacks to more than it declares is damaged', () => {
  const archive = declareSize(createArchive(), 10);

  expect(() => readMember(archive)).toThrow(expect.objectContaining({code: 'fileDamaged'}));
});

test('a cut-off archive is damaged', () => {
  const archive = createArchive().subarray(0, -30);

  expect(() => openArchive(archive)).toThrow(expect.objectContaining({code: 'fileDamaged'}));
});
