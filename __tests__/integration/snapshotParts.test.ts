import {openHeadlessApp} from '../../dev/headless';
import {importGeoJson} from '../../dev/headless/importFiles';
import {BYTES_PER_MEGABYTE} from '../../src/model/limits';
import {getFeatures} from '../../src/model/protocol/features';

/** Enough text for three parts of a snapshot. */
const FEATURES = Array.from({length: 15}, (_, index) => ({
  geometry: {type: 'Point', coordinates: [index, 0]},
  properties: {text: String(index).padEnd(BYTES_PER_MEGABYTE, '.')},
}));

let app;
let context;

beforeAll(async () => {
  app = await openHeadlessApp();
});

beforeEach(async () => {
  context = await app.createWorkspace();
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => app.close());

test('a layer of several snapshot parts keeps every feature under its id', async () => {
  const layer = await importGeoJson(context, 'large', FEATURES);

  const featureIds = FEATURES.map((_, index) => index + 1);
  const features = await context.engine.call(getFeatures, {layerId: layer.id, featureIds});

  expect(
    features.map(({geometry, attributes}) => [
      geometry.coordinates[0],
      parseInt(attributes.text, 10),
    ]),
  ).toEqual(FEATURES.map((_, index) => [index, index]));
});

test('a failed write of an earlier part adds no layer', async () => {
  jest.spyOn(app.services.files, 'appendBase64').mockRejectedValueOnce(new Error('write failed'));

  await expect(importGeoJson(context, 'large', FEATURES)).rejects.toThrow('write failed');

  expect(context.repository.state.layers).toEqual([]);
});

test('a failure after some parts were stored leaves no table behind', async () => {
  const {files} = app.services;
  const appendBase64 = files.appendBase64.bind(files);
  jest
    .spyOn(files, 'appendBase64')
    .mockImplementation((path, base64) =>
      path.endsWith('part-2.sqlite')
        ? Promise.reject(new Error('write failed'))
        : appendBase64(path, base64),
    );

  await expect(importGeoJson(context, 'large', FEATURES)).rejects.toThrow('write failed');

  const query = "SELECT name FROM sqlite_master WHERE name GLOB 'staging_*'";
  expect(await context.repository.database.execute(query)).toEqual([]);
});
