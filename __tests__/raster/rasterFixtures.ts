import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ENGINE_BUILD_DIRECTORY} from '../../scripts/engineBuildDirectory';
import {rasterDrivers} from '../../src/engine/formats/rasterDrivers';
import {createFileSet} from '../../src/engine/import/fileSet';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {describeRaster} from '../../src/engine/raster/describeRaster';
import {provideRasterAssets} from '../../src/engine/raster/rasterAssets';
import {readWindow} from '../../src/engine/raster/readWindow';
import {createLayerBase} from '../../src/model/createLayer';
import {createRasterLayer} from '../../src/model/rasterLayer';

export const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
export const PATTERN_SIZE = {width: 37, height: 29};
export const UTM_TRANSFORM = [400000, 30, 0, 6180000, 0, -30];

export const assets = {
  openAsset: name =>
    createMemorySource(name, readFileSync(path.join(ENGINE_BUILD_DIRECTORY, name))),
};
provideRasterAssets(assets);

/** The pixels of `fixtures/generate.py`, interleaved. */
export function createPattern(bandCount) {
  const {width, height} = PATTERN_SIZE;
  return Array.from({length: width * height * bandCount}, (_, index) => {
    const pixel = Math.floor(index / bandCount);
    return ((pixel % width) * 5 + Math.floor(pixel / width) * 3 + (index % bandCount) * 40) % 200;
  });
}

/** Returns the content of a fixture and of its siblings, by file name. */
export function loadFixture(name) {
  const prefix = `${path.parse(name).name}.`;
  const names = readdirSync(FIXTURE_DIRECTORY).filter(candidate => candidate.startsWith(prefix));
  return Object.fromEntries(
    names.map(fileName => [fileName, readFileSync(path.join(FIXTURE_DIRECTORY, fileName))]),
  );
}

export function createFiles(contentByName) {
  return createFileSet(
    Object.entries(contentByName).map(([name, content]) =>
      createMemorySource(name, new Uint8Array(Buffer.from(content))),
    ),
  );
}

export async function openFiles(entry, contentByName = loadFixture(entry)) {
  const files = createFiles(contentByName);
  const driver = rasterDrivers.find(candidate => candidate.identify(entry, files));
  const [reader] = await driver.open(entry, files, {});
  return reader;
}

export async function readPixels(reader, level = reader.levels[0]) {
  return [
    ...(await readWindow(level, reader, {
      left: 0,
      top: 0,
      width: level.width,
      height: level.height,
    })),
  ];
}

/** A single-band grid in blocks of 64 cells, which records the blocks that are read. */
export function createGridReader(width, height, getValue, properties = {}) {
  const blockSize = 64;
  const readBlocks = [];
  async function readBlock(column, row) {
    readBlocks.push([column, row]);
    return Float32Array.from({length: blockSize ** 2}, (_, index) =>
      getValue(
        column * blockSize + (index % blockSize),
        row * blockSize + Math.floor(index / blockSize),
      ),
    );
  }
  return {
    kind: 'grid',
    width,
    height,
    bandCount: 1,
    dataType: 'Float32',
    colorModel: 'scalar',
    hasAlpha: false,
    palette: null,
    noData: null,
    geoTransform: UTM_TRANSFORM,
    levels: [{width, height, blockWidth: blockSize, blockHeight: blockSize, readBlock}],
    readBlocks,
    ...properties,
  };
}

export async function createLayer(reader, crs, style = {}) {
  const layer = createRasterLayer(
    createLayerBase({name: 'grid', crs}, []),
    {},
    await describeRaster(reader),
  );
  return {...layer, style: {...layer.style, ...style}};
}
