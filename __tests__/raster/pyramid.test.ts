import {createMemorySource} from '../../src/engine/io/ByteSource';
import {generatePyramid} from '../../src/engine/raster/pyramid/generatePyramid';
import {halveRows} from '../../src/engine/raster/pyramid/halveRows';
import {openPyramid} from '../../src/engine/raster/pyramid/pyramidFile';
import {readWindow} from '../../src/engine/raster/readWindow';
import {listPyramidLevels} from '../../src/model/raster/pyramidLevels';
import {createPattern, PATTERN_SIZE, createGridReader} from './rasterFixtures';

const BYTE_RULES = {
  bandCount: 1,
  dataType: 'Byte',
  colorModel: 'scalar',
  hasAlpha: false,
  noData: null,
};

async function buildLevels(reader) {
  const chunks = [];
  for await (const chunk of generatePyramid(reader, () => undefined)) {
    chunks.push(chunk);
  }
  return openPyramid(createMemorySource('pyramid', new Uint8Array(Buffer.concat(chunks))), reader);
}

function halveSquare(values, rules) {
  const output = new Uint8Array(values.length / 4);
  halveRows(Uint8Array.from(values), {width: 2, height: 2}, {...BYTE_RULES, ...rules}, output);
  return [...output];
}

test('the fast path for plain bytes equals the general average, also at odd edges', () => {
  const samples = Uint8Array.from(createPattern(3));
  function halvePattern(noData) {
    const output = new Uint8Array(19 * 15 * 3);
    halveRows(samples, PATTERN_SIZE, {...BYTE_RULES, bandCount: 3, noData}, output);
    return output;
  }
  const absentValue = 255;

  expect(halvePattern(null)).toEqual(halvePattern(absentValue));
});

test('levels halve down to 256 pixels', () => {
  expect(listPyramidLevels({width: 8192, height: 100}).map(level => level.width)).toEqual([
    4096, 2048, 1024, 512, 256,
  ]);
});

test('each level holds the mean of the cells that it replaces', async () => {
  const reader = createGridReader(20, 1100, (column, row) => column + row * 100);
  const levels = await buildLevels(reader);

  const cells = await Promise.all(
    levels.map(level =>
      readWindow(level, reader, {left: 1, top: level.height - 2, width: 1, height: 1}),
    ),
  );

  expect(cells.map(([value]) => value)).toEqual([
    2.5 + 1096.5 * 100,
    5.5 + 1093.5 * 100,
    11.5 + 1091.5 * 100,
  ]);
});

test('a mean is rounded to the nearest integer', () => {
  expect(halveSquare([1, 2, 2, 2], {})).toEqual([2]);
});

test('no-data is left out of a mean', () => {
  expect(halveSquare([255, 10, 20, 255], {noData: 255})).toEqual([15]);
});

test('a transparent pixel does not darken a mean', () => {
  expect(halveSquare([200, 255, 0, 0, 200, 255, 0, 0], {bandCount: 2, hasAlpha: true})).toEqual([
    200, 128,
  ]);
});

test('palette indexes are not averaged', () => {
  expect(halveSquare([1, 9, 9, 1], {colorModel: 'palette'})).toEqual([1]);
});
