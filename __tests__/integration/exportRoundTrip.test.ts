import {
  createLayer,
  createRequest,
  resolveCrsText,
  shareExport,
} from '../../dev/export/exportSteps';
import {createRandomFeatures, RANDOM_FIELDS} from '../../dev/export/randomFeatures';
import {importFiles, openHeadlessApp} from '../../dev/headless';
import {orientRings} from '../../src/engine/export/orientRings';
import {getParts} from '../../src/engine/geometry/parts';
import {createTransformer} from '../../src/model/projections/transform';
import {getFeatures} from '../../src/model/protocol/features';

const SEED = 20_260;
const FEATURE_COUNT = 40;
const FEATURE_IDS = Array.from({length: FEATURE_COUNT}, (_, index) => index + 1);
/** TAB rounds to a millimeter. */
const TOLERANCE_METERS = 0.001;

let app;
let utm;

/** Formats differ in ring direction and in how they group parts. */
function listPaths(geometry) {
  const {points, lines, polygons} = getParts(geometry);
  return [points, ...lines, ...polygons.flatMap(rings => orientRings(rings, 'clockwise'))];
}

function getMaxError(actual, expected) {
  const [actualPaths, expectedPaths] = [actual, expected].map(listPaths);
  if (
    String(actualPaths.map(path => path.length)) !== String(expectedPaths.map(path => path.length))
  ) {
    return Infinity;
  }
  const expectedOrdinates = expectedPaths.flat(2);
  return Math.max(
    0,
    ...actualPaths.flat(2).map((value, index) => Math.abs(value - expectedOrdinates[index])),
  );
}

beforeAll(async () => {
  app = await openHeadlessApp();
  utm = await resolveCrsText(app, 'EPSG:32637');
});

afterAll(() => app.close());

test.each([
  ['SHP', 'polygons'],
  ['SHP', 'multipoints'],
  ['TAB', 'mixed'],
  ['MIF', 'mixed'],
  ['GPKG', 'mixed'],
  ['GeoJSON', 'mixed'],
  ['KML', 'mixed'],
  ['CSV', 'mixed'],
  ['CSV', 'points'],
])('%s gives back random %s features', async (format, family) => {
  const context = await app.createWorkspace();
  const features = createRandomFeatures(family, FEATURE_COUNT, SEED);
  const layer = await createLayer(app, {
    name: 'участки',
    crs: utm,
    fields: RANDOM_FIELDS,
    features,
  });

  const filePath = await shareExport(app, createRequest(layer, format, {csvDialect: 'semicolon'}));
  const [imported] = await importFiles(context, [filePath], format === 'CSV' ? {crs: utm} : {});

  const actual = await context.engine.call(getFeatures, {
    layerId: imported.id,
    featureIds: FEATURE_IDS,
  });
  const toUtm = createTransformer(imported.crs, utm);
  const errors = actual.map(({geometry}, index) =>
    getMaxError(geometry && toUtm.transformGeometry(geometry), features[index].geometry),
  );
  expect(actual.map(feature => feature.attributes)).toMatchObject(
    features.map(feature => feature.attributes),
  );
  expect(Math.max(...errors)).toBeLessThan(TOLERANCE_METERS);
});
