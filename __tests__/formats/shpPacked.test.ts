import path from 'node:path';
import {createMemoryFileSet, readDirectoryFiles} from '../../dev/formats/memoryFiles';
import {PROJECT_DIRECTORY} from '../../dev/projectPaths';
import {shpDriver} from '../../src/engine/formats/shp/shpDriver';
import {GeometryStore} from '../../src/engine/store/GeometryStore';
import {createShapefile, createSquare} from './shapefileFixture';

const SHX_HEADER_BYTES = 100;
const SHX_ENTRY_BYTES = 8;

function storeGeometries(readFeatures) {
  const store = new GeometryStore();
  for (const feature of readFeatures(store)) {
    store.setFeature(store.count + 1, feature);
  }
  return Array.from({length: store.count}, (_, index) => [
    store.getGeometry(index),
    store.getBounds(index),
  ]);
}

/** The `.shp` can be copied whole, as a stored file can, so it is read in place. */
async function readBothWays(bytesByName) {
  const files = createMemoryFileSet(bytesByName);
  const name = files.names.find(candidate => candidate.endsWith('.shp'));
  files.find(name).readCopy = () => new Uint8Array(bytesByName[name]);
  const [reader] = await shpDriver.open(name, files, {});
  return {
    packed: storeGeometries(reader.readPackedFeatures),
    parsed: storeGeometries(() => reader.readFeatures({withAttributes: false})),
  };
}

function createRecords(count, createRings) {
  return Array.from({length: count}, (_, index) => createRings(index));
}

function createUnclosedSquares(count) {
  return createRecords(count, index => createSquare(3 * index, 3 * index + 1).slice(0, -1));
}

describe('the packed path of a shapefile equals the general one for', () => {
  test.each([
    ['single rings over several slices', createRecords(600, i => [createSquare(i / 3, i)])],
    ['a null shape', [[createSquare(0, 1)], null]],
    ['a hole', [[createSquare(0, 10), createSquare(2, 4).reverse()]]],
    ['an unclosed ring', [createUnclosedSquares(1)]],
    [
      'rings whose closing vertices overtake the next records',
      createRecords(600, i => (i % 300 ? [createSquare(i / 3, i)] : createUnclosedSquares(200))),
    ],
  ])('%s', async (_name, records) => {
    const {packed, parsed} = await readBothWays(createShapefile(records));

    expect(packed).toEqual(parsed);
  });

  test('records that lie in another order than their index', async () => {
    const files = createShapefile(createRecords(50, index => [createSquare(index / 3, index)]));
    const shx = files['test.shx'];
    const entries = createRecords(50, index =>
      shx.subarray(SHX_HEADER_BYTES + index * SHX_ENTRY_BYTES).subarray(0, SHX_ENTRY_BYTES),
    );
    files['test.shx'] = Buffer.concat([shx.subarray(0, SHX_HEADER_BYTES), ...entries.reverse()]);

    const {packed, parsed} = await readBothWays(files);

    expect(packed).toEqual(parsed);
  });

  test.each([
    ['dev/sample-data', 'wells.'],
    ['__tests__/fixtures/formats/shp', 'places.'],
  ])('%s/%sshp', async (directory, prefix) => {
    const files = readDirectoryFiles(path.join(PROJECT_DIRECTORY, directory), prefix);

    const {packed, parsed} = await readBothWays(files);

    expect(packed).toEqual(parsed);
  });
});
