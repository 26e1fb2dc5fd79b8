/** Inputs that took minutes to read. Each now ends long before the test's timeout. */
import {readInput} from '../../dev/mutation/readInput';
import {parseFileLine} from '../../src/model/projections/projectionsFile';
import {assets} from '../raster/rasterFixtures';

const readText = (name: string, text: string) =>
  readInput('dataset', {[name]: new TextEncoder().encode(text)}, assets);

test('a raster table of blank lines is damaged', async () => {
  const reading = readText('scan.tab', `!table\nType "RASTER"\n${'\n'.repeat(60_000)}`);

  await expect(reading).rejects.toMatchObject({code: 'fileDamaged'});
});

test('an XML file of malformed tags is damaged', async () => {
  const reading = readText('walk.gpx', `<gpx><wpt>${'<'.repeat(5_000_000)}</wpt></gpx>`);

  await expect(reading).rejects.toMatchObject({parameters: {fileName: 'walk.gpx'}});
});

test('a projection title of a million spaces is invalid', () => {
  expect(parseFileLine(`"--- a${' '.repeat(1_000_000)}b ---"`)).toEqual({type: 'invalid'});
});
