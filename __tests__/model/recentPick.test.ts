import {createRecentPick} from '../../src/model/recentPick';

const ARCHIVE = {name: 'town.zip', path: 'sources/1/0', size: 900};

function createFileLayer(entry, files) {
  return {kind: 'vector', source: {type: 'file', format: 'SHP', entry, files}};
}

test('the layers of one archive make one pick, named after the archive', () => {
  const layers = [
    createFileLayer('town.zip/parcels.shp', [ARCHIVE]),
    createFileLayer('town.zip/wells.shp', [ARCHIVE]),
  ];

  expect(createRecentPick(layers, 1000)).toEqual({
    name: 'town.zip',
    formats: ['SHP'],
    kind: 'vector',
    files: [ARCHIVE],
    openedAt: 1000,
  });
});

test('a file that is stored in segments makes no pick', () => {
  const layer = createFileLayer('town.zip/parcels.shp', [{...ARCHIVE, segmentSize: 100}]);

  expect(createRecentPick([layer], 1000)).toBeNull();
});
