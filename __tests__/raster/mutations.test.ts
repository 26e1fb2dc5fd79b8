import {checkMutation, readDatasets} from '../../dev/formats/checkMutation';
import {createRunLengthLevel} from '../../src/engine/formats/bmp/runLengthLevel';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {loadFixture} from './rasterFixtures';

const INPUT_COUNT = 60;

test.each([
  'ascii.asc',
  'bitmap.bmp',
  'deflate.tif',
  'noiseLzw.tif',
  'bilevelGroup4.tif',
  'erdas.img',
  'interleaved.bil',
  'sixteenBit.png',
  'surfer7.grd',
  'tiledRgba.jp2',
  'usgs.dem',
  'verticalMapper.grd',
])('a damaged %s gives a raster or an error that names the file', async fileName => {
  const files = loadFixture(fileName);
  const original = await readDatasets(files);
  const problems: (string | null)[] = [];
  for (let seed = 1; seed <= INPUT_COUNT; seed++) {
    problems.push(await checkMutation(files, original, seed));
  }
  expect(problems.filter(Boolean)).toEqual([]);
});

test('an RLE bitmap whose header claims far more pixels than its runs hold is damaged', () => {
  const source = createMemorySource('scan.bmp', new Uint8Array(1570));

  expect(() => createRunLengthLevel(source, 1078, {width: 5_111_828, height: 20}, 8)).toThrow(
    expect.objectContaining({code: 'fileDamaged'}),
  );
});

test('an IMG whose header claims a block of 80 million pixels is damaged', async () => {
  const bytes = loadFixture('erdas.img')['erdas.img'];
  const blockSizeOffset = bytes.indexOf(new Uint8Array(Int32Array.of(64, 64).buffer));
  bytes.writeInt32LE(1_245_248, blockSizeOffset);

  await expect(readDatasets({'erdas.img': bytes})).rejects.toMatchObject({code: 'fileDamaged'});
});
