import {createMemoryFileSet} from '../../dev/formats/memoryFiles';
import {shpDriver} from '../../src/engine/formats/shp/shpDriver';
import {GeometryStore} from '../../src/engine/store/GeometryStore';
import {createShapefile, createSquare} from './shapefileFixture';

function storeGeometries(features) {
  const store = new GeometryStore();
  return [...features].map((feature, index) => {
    store.setFeature(index + 1, feature);
    return [store.getGeometry(index), store.getBounds(index)];
  });
}

test.each([
  [
    'single rings over several slices',
    Array.from({length: 600}, (_, index) => [createSquare(index / 3, index)]),
  ],
  ['a null shape', [[createSquare(0, 1)], null]],
  ['a hole', [[createSquare(0, 10), createSquare(2, 4).reverse()]]],
  ['an unclosed ring', [[createSquare(0, 1).slice(0, -1)]]],
])('the packed path of a shapefile equals the general one for %s', async (_name, records) => {
  const files = createMemoryFileSet(createShapefile(records));
  const [reader] = await shpDriver.open(
    files.names.find(name => name.endsWith('.shp')),
    files,
    {},
  );

  const packed = storeGeometries(reader.packed.readFeatures());

  expect(packed).toEqual(storeGeometries(reader.readFeatures({withAttributes: false})));
});
