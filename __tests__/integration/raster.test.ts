import {existsSync, readdirSync, truncateSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import {PNG} from 'pngjs';
import {clearWorkspace, importFiles, listSiblings, openHeadlessApp} from '../../dev/headless';
import {PROJECT_DIRECTORY} from '../../scripts/build/buildStep';
import {getLayerDirectory} from '../../src/model/paths';
import {WGS84} from '../../src/model/projections/crs';
import {renderRasterLayer} from '../../src/model/protocol/raster';
import {applyGeoTransform} from '../../src/model/raster/geoTransform';
import {fitBounds} from '../../src/model/viewport';
import {pyramidStore} from '../../src/stores/raster/pyramidStore';
import {rasterStore} from '../../src/stores/raster/rasterStore';

const FIXTURE_DIRECTORY = path.join(PROJECT_DIRECTORY, '__tests__/raster/fixtures');
const STRIPES_SIZE = 600;

let app;
let context;

const getLayer = () => context.repository.state.layers[0];
const getPyramids = () => context.getState(pyramidStore);

/** Opens a PNG of alternating black and white columns, which only averaging turns gray. */
async function importStripes() {
  const image = new PNG({width: STRIPES_SIZE, height: STRIPES_SIZE});
  image.data.fill(Buffer.from([0, 0, 0, 255, 255, 255, 255, 255]));
  const basePath = path.join(path.dirname(app.dataDirectory), 'stripes');
  writeFileSync(`${basePath}.png`, PNG.sync.write(image, {filterType: 0}));
  writeFileSync(`${basePath}.pgw`, '0.001 0 0 -0.001 0 0');
  await importFiles(context, [`${basePath}.png`, `${basePath}.pgw`], {crs: WGS84});
}

/** Draws the whole layer small, and returns the red of a pixel inside it. */
async function drawCenter() {
  const {mapProjection: projection} = context.repository.state;
  const size = {width: 100, height: 100};
  const viewport = {
    ...fitBounds(getLayer().bounds, size, projection),
    ...size,
    projection,
    pixelRatio: 1,
  };
  const {items} = await context.engine.call(renderRasterLayer, {layer: getLayer(), viewport});
  return app.enginePage.page.evaluate(async ({base64}) => {
    const bitmap = await createImageBitmap(
      new Blob([Uint8Array.from(atob(base64), character => character.charCodeAt(0))]),
    );
    const canvas = new OffscreenCanvas(1, 1).getContext('2d');
    canvas.drawImage(bitmap, -20, -20);
    return canvas.getImageData(0, 0, 1, 1).data[0];
  }, items[0]);
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

beforeEach(async () => {
  context = await clearWorkspace(app, context);
});

afterAll(() => app.close());

test.each([
  ['photo.jpg', [35, 75, 115]],
  ['jpegTiles.tif', [35, 75, 115]],
  ['tiles.mbtiles', [35, 75, 115, 255]],
  ['tiledRgba.jp2', [35, 75, 115, 155]],
])('the engine reads a cell of %s', async (name, expectedValues) => {
  const [layer] = await importFiles(context, listSiblings(path.join(FIXTURE_DIRECTORY, name)), {
    crs: WGS84,
  });

  const [cell] = await context
    .getState(rasterStore)
    .readCells(applyGeoTransform(layer.geoTransform, 4.5, 5.5));

  expect(cell.values).toEqual(expectedValues.map(value => expect.closeTo(value, -1)));
});

test('a scaled copy of a bitmap equals its block, subsampled', async () => {
  const {outputFiles} = buildSync({
    entryPoints: [path.join(PROJECT_DIRECTORY, 'src/engine/raster/codecs/platformImage.ts')],
    bundle: true,
    write: false,
    globalName: 'platformImage',
  });
  const size = 32;
  const pixels = Array.from({length: size * size}, (_, index) => [
    index % size,
    index >> 5,
    9,
    255,
  ]);
  const block = {left: 16, top: 16, width: 16, height: 16};
  const sampling = {columns: [2, 6, 10, 14], rows: [10, 14]};

  const samples = await app.enginePage.page.evaluate(`${outputFiles[0].text}
    createImageBitmap(new ImageData(Uint8ClampedArray.of(${pixels.flat()}), ${size})).then(bitmap => [
      ...platformImage.readBitmapBlock(bitmap, ${JSON.stringify(block)}, 4, ${JSON.stringify(
    sampling,
  )}),
    ])`);

  expect(samples).toEqual(
    sampling.rows.flatMap(row =>
      sampling.columns.flatMap(column => [16 + column, 16 + row, 9, 255]),
    ),
  );
});

test('a pyramid is used after a restart', async () => {
  await importStripes();
  await getPyramids().buildPyramid(getLayer().id);

  context = await app.restart(context.workspaceId);

  expect(await drawCenter()).toBe(128);
});

test('a cancelled build leaves no pyramid and no file', async () => {
  await importStripes();
  const {id} = getLayer();

  const building = getPyramids().buildPyramid(id);
  getPyramids().cancelBuild(id);
  await building;

  expect(getLayer().pyramidPath).toBeNull();
  expect(
    readdirSync(path.join(app.dataDirectory, getLayerDirectory(context.workspaceId, id))),
  ).toEqual([]);
});

test('a deleted pyramid leaves no file', async () => {
  await importStripes();
  await getPyramids().buildPyramid(getLayer().id);
  const filePath = path.join(app.dataDirectory, getLayer().pyramidPath);

  await getPyramids().removePyramid(getLayer().id);
  context = await app.restart(context.workspaceId);

  expect(existsSync(filePath)).toBe(false);
});

test('a damaged pyramid is named as the cause', async () => {
  await importStripes();
  await getPyramids().buildPyramid(getLayer().id);

  truncateSync(path.join(app.dataDirectory, getLayer().pyramidPath), 10);

  await expect(drawCenter()).rejects.toMatchObject({code: 'pyramidDamaged'});
});

test.each(['zstd.tif', 'lerc.tif'])(
  '%s is decoded under the policy of the engine page',
  async name => {
    await importFiles(context, [path.join(FIXTURE_DIRECTORY, name)]);
    const position = applyGeoTransform(getLayer().geoTransform, 2.5, 1.5);

    const [cell] = await context.getState(rasterStore).readCells(position);

    expect(cell).toMatchObject({values: [2 * 5 + 3]});
  },
);
