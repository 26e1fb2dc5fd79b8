import {geotiffDriver} from '../../src/engine/formats/geotiff/geotiffDriver';
import {createFileSet} from '../../src/engine/import/fileSet';
import {readWindow} from '../../src/engine/raster/readWindow';
import {createPattern, loadFixture, PATTERN_SIZE} from './rasterFixtures';

const FILE_SIZE = 3 * 1024 ** 3;

test('a window of an LZW TIFF larger than memory is read from its own strips', async () => {
  const bytes = new Uint8Array(loadFixture('bigEndian.tif')['bigEndian.tif']);
  const readLengths: number[] = [];
  const source = {
    name: 'huge.tif',
    size: FILE_SIZE,
    readRange(offset: number, length: number) {
      readLengths.push(length);
      return bytes.subarray(offset, offset + length);
    },
  };
  const [reader] = await geotiffDriver.open(source.name, createFileSet([source]), {});

  const row = await readWindow(reader.levels[0], reader, {left: 0, top: 5, width: 4, height: 1});

  const firstIndex = 5 * PATTERN_SIZE.width;
  expect([...row]).toEqual(createPattern(1).slice(firstIndex, firstIndex + 4));
  expect(Math.max(...readLengths)).toBeLessThan(1024 ** 2);
});
