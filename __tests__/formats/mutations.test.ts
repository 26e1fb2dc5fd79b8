import {checkMutation, readDatasets} from '../../dev/formats/checkMutation';
import {readFixture} from './readLayers';

const INPUT_COUNT = 150;

test.each(['shp', 'tab', 'mif', 'geojson', 'gpkg', 'kml', 'gpx', 'dxf', 'csv'])(
  'a damaged %s gives a whole layer or an error that names the file',
  async format => {
    const files = readFixture(format);
    const original = await readDatasets(files);
    const problems: (string | null)[] = [];
    for (let seed = 1; seed <= INPUT_COUNT; seed++) {
      problems.push(await checkMutation(files, original, seed));
    }
    expect(problems.filter(Boolean)).toEqual([]);
  },
);
