import proj4 from 'proj4';
import {resolveCrs} from '../../src/engine/projections/resolveCrs';
import {drawRaster} from '../../src/engine/raster/draw/drawRaster';
import {readCell} from '../../src/engine/raster/readCell';
import {createRgbaImage, getPixelWords, warpImages} from '../../src/engine/raster/warp/warpImage';
import {createWarpMesh} from '../../src/engine/raster/warp/warpMesh';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';
import {assets, createGridReader, createLayer} from './rasterFixtures';

const UTM = resolveCrs({type: 'epsg', code: 32637}, assets);
const GRAY_STYLE = {ramp: 'gray', hasHillshade: false, range: {min: 0, max: 255}};

function createViewport(crs, centerX, centerY, scale, size) {
  return {
    centerX,
    centerY,
    scale,
    width: size,
    height: size,
    pixelRatio: 1,
    projection: {crs, aspect: 1},
  };
}

async function listBands(reader, layer, viewport, maxPixelCount) {
  const bands = [];
  for await (const band of drawRaster(reader, layer, viewport, maxPixelCount)) {
    bands.push(band);
  }
  return bands;
}

async function drawFrame(reader, layer, viewport) {
  const [frame] = await listBands(reader, layer, viewport, Infinity);
  return frame;
}

/** Draws the top-left `size` cells of a grid, one to a pixel, and returns the RGBA pixels. */
async function drawCells(reader, style, size = 4) {
  const viewport = createViewport(UTM, 400000 + size * 15, 6180000 - size * 15, 30, size);
  const {image} = await drawFrame(reader, await createLayer(reader, UTM, style), viewport);
  return Array.from({length: size * size}, (_, index) => [
    ...image.pixels.subarray(index * 4, index * 4 + 4),
  ]);
}

test('the warp is within half a pixel of the exact reprojection', () => {
  const sourceSize = 2048;
  const cellsPerDegree = 100;
  const source = {
    ...createRgbaImage(sourceSize, sourceSize),
    bounds: [0, 0, sourceSize, sourceSize],
  };
  const words = getPixelWords(source);
  words.forEach((_, index) => (words[index] = index));
  const metersPerPixel = 8000;
  const viewport = createViewport(UTM, 500000, 6500000, metersPerPixel, 100);
  const toSource = (x, y) => [(x - 29) * cellsPerDegree, (70 - y) * cellsPerDegree];

  const output = getPixelWords(
    warpImages(
      createWarpMesh(viewport, {crs: WGS84, bounds: source.bounds, toSource}),
      [source],
      'nearest',
    ),
  );

  const toUtm = proj4('EPSG:4326', '+proj=utm +zone=37 +datum=WGS84');
  const errors = Array.from(output, (index, pixel) => {
    const [x, y] = toUtm.forward([
      29 + ((index % sourceSize) + 0.5) / cellsPerDegree,
      70 - (Math.floor(index / sourceSize) + 0.5) / cellsPerDegree,
    ]);
    return Math.hypot(
      (x - 500000) / metersPerPixel + 49.5 - (pixel % 100),
      (6500000 - y) / metersPerPixel + 49.5 - Math.floor(pixel / 100),
    );
  });
  expect(Math.max(...errors)).toBeLessThan(0.5);
});

test('a grid from 0 to 360 degrees is drawn west of Greenwich too', async () => {
  const reader = createGridReader(360, 180, column => column - 100, {
    geoTransform: [0, 1, 0, 90, 0, -1],
  });
  const viewport = createViewport(WEB_MERCATOR, -10_074_000, 0, 10, 2);

  const {image} = await drawFrame(reader, await createLayer(reader, WGS84, GRAY_STYLE), viewport);

  expect(image.pixels[0]).toBe(269 - 100);
});

test('a ramp runs from its first colour to its last', async () => {
  const pixels = await drawCells(
    createGridReader(4, 4, column => column),
    {ramp: 'viridis', hasHillshade: false},
  );

  expect([pixels[0], pixels[3]]).toEqual([
    [0x44, 0x01, 0x54, 255],
    [0xfd, 0xe7, 0x25, 255],
  ]);
});

test.each([-9999, NaN])('a cell of no-data value %d is transparent', async noData => {
  const pixels = await drawCells(
    createGridReader(4, 4, column => (column === 1 ? noData : 5), {noData}),
    {},
  );

  expect(pixels.slice(0, 4).map(pixel => pixel[3])).toEqual([255, 0, 255, 255]);
});

test('a palette gives each class its colour', async () => {
  const palette = [{value: -5, color: [1, 2, 3, 255]}];

  const [pixel] = await drawCells(
    createGridReader(4, 4, () => -5, {palette, colorModel: 'palette'}),
    {},
  );

  expect(pixel).toEqual([1, 2, 3, 255]);
});

test.each([
  ['level ground keeps its colour', () => 0, 100],
  [
    'a slope that faces the north-west sun is lighter',
    (column, row) => (column + row) * 15 * Math.SQRT2,
    127,
  ],
  [
    'a slope that faces away from it is darker',
    (column, row) => -(column + row) * 15 * Math.SQRT2,
    35,
  ],
])('in hillshade, %s', async (_name, getElevation, expectedGray) => {
  const style = {
    ramp: 'gray',
    hasHillshade: true,
    exaggeration: 1,
    range: {min: -1e7, max: 1.55e7},
  };

  const pixels = await drawCells(createGridReader(4, 4, getElevation), style);

  expect(pixels[5][0]).toBe(expectedGray);
});

test('a 16-bit image is stretched between its 2nd and 98th percentiles', async () => {
  const reader = createGridReader(100, 1, column => (column === 99 ? 60000 : 1000 + column), {
    kind: 'raster',
    dataType: 'UInt16',
  });

  expect((await createLayer(reader, UTM)).style.range).toEqual({min: 1002, max: 1097});
});

test('a view of a huge raster reads only the blocks under it', async () => {
  const reader = createGridReader(60_000, 60_000, () => 1);
  const layer = await createLayer(
    createGridReader(1, 1, () => 1),
    UTM,
    GRAY_STYLE,
  );

  await drawFrame(reader, layer, createViewport(UTM, 400000 + 672 * 30, 6180000 - 96 * 30, 30, 20));

  expect(reader.readBlocks).toEqual([[10, 1]]);
});

test('a reduced view takes the middle cell of those that a pixel covers', async () => {
  const reader = createGridReader(160, 160, column => column);
  const viewport = createViewport(UTM, 400000 + 80 * 30, 6180000 - 80 * 30, 4 * 30, 40);

  const {image} = await drawFrame(reader, await createLayer(reader, UTM, GRAY_STYLE), viewport);

  expect([0, 16, 39].map(column => image.pixels[column * 4])).toEqual([2, 66, 158]);
});

test('the cell at a position in another projection is found', async () => {
  const reader = createGridReader(100, 100, (column, row) => column * 1000 + row);
  const position = proj4('+proj=utm +zone=37 +datum=WGS84', 'EPSG:4326', [
    400000 + 70.5 * 30,
    6180000 - 12.5 * 30,
  ]);

  const cell = await readCell(reader, await createLayer(reader, UTM), position, WGS84);

  expect(cell).toMatchObject({column: 70, row: 12, values: [70012]});
});

test('there is no cell outside the raster', async () => {
  const reader = createGridReader(4, 4, () => 1);

  expect(await readCell(reader, await createLayer(reader, UTM), [399999, 6179999], UTM)).toBeNull();
});

describe('a frame in bands', () => {
  const SIZE = 200;
  const BAND_PIXEL_COUNT = 64 * SIZE;
  const getElevation = (column, row) => (column * 7 + row * row) % 251;

  test.each([
    ['subsampled', 70, GRAY_STYLE],
    ['enlarged', 13, GRAY_STYLE],
    ['shaded', 13, {...GRAY_STYLE, hasHillshade: true}],
  ])('equals the whole frame when it is %s', async (_name, metersPerPixel, style) => {
    const reader = createGridReader(600, 600, getElevation);
    const layer = await createLayer(reader, UTM, style);
    const viewport = createViewport(UTM, 409001.3, 6171001.7, metersPerPixel, SIZE);
    const {image} = await drawFrame(reader, layer, viewport);

    const bands = await listBands(reader, layer, viewport, BAND_PIXEL_COUNT);

    expect(bands.map(band => band.window.top)).toEqual([0, 64, 128, 192]);
    const pixels = Buffer.concat(bands.map(band => Buffer.from(band.image.pixels)));
    expect(pixels.equals(Buffer.from(image.pixels))).toBe(true);
  });

  test('decodes each block once', async () => {
    const reader = createGridReader(600, 600, getElevation);
    const layer = await createLayer(reader, UTM, GRAY_STYLE);
    reader.readBlocks.length = 0;

    await listBands(
      reader,
      layer,
      createViewport(UTM, 409000, 6171000, 70, SIZE),
      BAND_PIXEL_COUNT,
    );

    expect(reader.readBlocks.length).toBeGreaterThan(0);
    expect(new Set(reader.readBlocks.map(String)).size).toBe(reader.readBlocks.length);
  });

  test('reads large blocks from the top down', async () => {
    const grid = createGridReader(600, 600, getElevation);
    const layer = await createLayer(grid, UTM, GRAY_STYLE);
    const blockRows = [];
    const level = {
      ...grid.levels[0],
      blockWidth: 1_000_000,
      blockHeight: 2,
      async readBlock(_column, row) {
        blockRows.push(row);
        return new Float32Array(600);
      },
    };

    await listBands(
      {...grid, levels: [level]},
      layer,
      createViewport(UTM, 409000, 6171000, 30, SIZE),
      BAND_PIXEL_COUNT,
    );

    expect(blockRows.length).toBeGreaterThan(SIZE / 2);
    expect(blockRows).toEqual([...blockRows].sort((first, second) => first - second));
  });

  test('is one band when the raster is stored from the bottom up', async () => {
    const reader = createGridReader(600, 600, getElevation, {
      geoTransform: [400000, 30, 0, 6162000, 0, 30],
    });
    const layer = await createLayer(reader, UTM, GRAY_STYLE);

    const bands = await listBands(
      reader,
      layer,
      createViewport(UTM, 409000, 6171000, 30, SIZE),
      BAND_PIXEL_COUNT,
    );

    expect(bands).toHaveLength(1);
  });
});
