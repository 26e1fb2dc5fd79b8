import path from 'node:path';
import {createMemoryFileSet, readDirectoryFiles} from '../../dev/formats/memoryFiles';
import {PROJECT_DIRECTORY} from '../../dev/projectPaths';
import {tabDriver} from '../../src/engine/formats/tab/tabDriver';
import {GeometryStore} from '../../src/engine/store/GeometryStore';

function storeFeatures(readFeatures) {
  const store = new GeometryStore();
  return Array.from(readFeatures(store), (feature, index) => {
    store.setFeature(index + 1, feature);
    return [store.getGeometry(index), feature.style];
  });
}

test.each(['districts', 'parks', 'river', 'streets'])(
  'the packed path of %s.tab equals the general one',
  async name => {
    const files = readDirectoryFiles(path.join(PROJECT_DIRECTORY, 'dev/sample-data'), `${name}.`);
    const [reader] = await tabDriver.open(`${name}.tab`, createMemoryFileSet(files), {});

    const packed = storeFeatures(reader.readPackedFeatures);

    expect(packed).toEqual(storeFeatures(() => reader.readFeatures({withAttributes: false})));
  },
);
