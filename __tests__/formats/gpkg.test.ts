import {computeSignedArea} from '../../src/engine/geometry/parts';
import {getPolygons} from '../../src/model/geometryParts';
import {readFixture, readLayers} from './readLayers';

const files = readFixture('gpkg');

test('each table is a layer with its own CRS', async () => {
  expect((await readLayers(files)).map(({name, crs}) => [name, crs])).toEqual([
    ['places', {type: 'epsg', code: expect.any(Number)}],
    ['curves', {type: 'epsg', code: 32637}],
  ]);
});

test('values have their types, and an integer keeps all 64 bits', async () => {
  expect((await readLayers(files))[0].rows[0]).toEqual({
    name: 'Москва',
    code: '9007199254740993',
    area: 9600.5,
    surveyed: '2024-01-31',
  });
});

test('a curve polygon of half a circle has its area', async () => {
  const [{geometry}] = (await readLayers(files))[1].features;
  expect(Math.abs(computeSignedArea(getPolygons(geometry!)[0][0]))).toBeCloseTo(50 * Math.PI, 1);
});

test('a cut-off file is refused', async () => {
  await expect(
    readLayers({'places.gpkg': files['places.gpkg'].subarray(0, -512)}),
  ).rejects.toMatchObject({code: 'fileTruncated'});
});
