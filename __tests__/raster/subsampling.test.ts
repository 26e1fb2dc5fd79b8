import {subsampleRgbDifferences, undoDifferencing} from '../../src/engine/raster/codecs/predictor';
import {halveRows} from '../../src/engine/raster/pyramid/halveRows';
import {readWindow} from '../../src/engine/raster/readWindow';
import {createSamples} from '../../src/engine/raster/samples';
import {subsampleBlock} from '../../src/engine/raster/subsampleBlock';
import {openFiles, readPixels} from './rasterFixtures';

test.each([
  'deflate.tif',
  'floatPredictor.tif',
  'noiseLzw.tif',
  'zstd.tif',
  'lerc.tif',
  'planar.tif',
  'rawTiles.tif',
  'bilevelGroup4.tif',
])('the subsampled blocks of %s equal its whole blocks, subsampled', async fileName => {
  const reader = await openFiles(fileName);
  const [level] = reader.levels;
  const generalLevel = {...level, readSubsampledBlock: undefined};
  const step = 4;
  const [width, height] = [Math.ceil(level.width / step), Math.ceil(level.height / step)];
  const window = {left: 0, top: 0, width, height};

  expect(level.readSubsampledBlock).toBeDefined();
  expect(await readWindow(level, reader, window, step)).toEqual(
    await readWindow(generalLevel, reader, window, step),
  );
});

test.each([
  ['deflate.tif', null],
  ['deflate.tif', 15],
  ['rawTiles.tif', null],
  ['noiseLzw.tif', null],
])('the halved blocks of %s with no-data %s equal the raster, halved', async (fileName, noData) => {
  const reader = await openFiles(fileName);
  const {bandCount, dataType, colorModel, hasAlpha, levels} = reader;
  const rules = {bandCount, dataType, colorModel, hasAlpha, noData};
  const size = {width: Math.ceil(reader.width / 2), height: Math.ceil(reader.height / 2)};
  const expected = createSamples(dataType, size.width * size.height * bandCount);
  halveRows(Uint8Array.from(await readPixels(reader)), reader, rules, expected);

  const halvedLevel = {
    ...size,
    blockWidth: levels[0].blockWidth / 2,
    blockHeight: levels[0].blockHeight / 2,
    readBlock: (column, row) => levels[0].readHalvedBlock(column, row, rules),
  };

  expect(await readPixels(reader, halvedLevel)).toEqual([...expected]);
});

test('RGB differences subsampled in one pass equal the summed block, subsampled', () => {
  const [width, height] = [11, 6];
  const rowBytes = 3 * width;
  const differences = Uint8Array.from({length: rowBytes * height}, (_, index) => index * index);
  const sampling = {columns: [0, 3, 4, 10], rows: [1, 5]};
  const block = differences.slice();
  undoDifferencing(block, rowBytes, 3);

  expect(subsampleRgbDifferences(differences, rowBytes, sampling)).toEqual(
    subsampleBlock(block, width, {bandCount: 3, dataType: 'Byte'}, sampling),
  );
});
