import {AnalysisRun} from '../../src/engine/analysis/AnalysisRun';
import {analyzeFeatures} from '../../src/engine/analysis/analyze';
import {bufferGeometry, formatWkt} from '../../src/engine/geometry';
import {getGeometryBounds} from '../../src/model/geometryParts';
import {mergeBounds} from '../../src/model/geometry';
import {WGS84} from '../../src/model/projections/crs';
import {
  createBox,
  createPoint,
  measureArea,
  measureLength,
  PLANE,
  readWkt,
  UTM_37N,
} from '../geometry/fixtures';

/** Each row is a geometry, a name and a population. */
function createInput(name, rows, crs = PLANE) {
  const features = rows.map(([geometry, ...values], index) => ({id: index + 1, geometry, values}));
  return {
    layerId: name,
    name,
    crs,
    bounds: rows
      .map(([geometry]) => geometry && getGeometryBounds(geometry))
      .reduce(mergeBounds, null),
    fields: [
      {name: 'name', type: 'char', width: null},
      {name: 'pop', type: 'int', width: 9},
    ],
    featureCount: rows.length,
    readFeatures: () => features,
  };
}

function runOperation(operation, input, other = null) {
  const run = new AnalysisRun(input.crs);
  const output = analyzeFeatures(run, operation, input, other);
  const features = [...output.features];
  const rows = features.map(({geometry, values}) => [measureArea(geometry), ...values]);
  return {fields: output.fields, features, rows, report: run.getReport()};
}

const createOverlay = (method, options = {}) => ({
  type: 'overlay',
  method,
  proportionalFields: [],
  otherProportionalFields: [],
  ...options,
});
const BUFFER = {type: 'buffer', distanceMeters: 1, segments: 16, dissolve: false};

const PARCELS = createInput('parcels', [
  [createBox(1, 1, 3, 3), 'inner', 40],
  [createBox(9, 1, 13, 3), 'split', 80],
  [createBox(19, 1, 23, 3), 'edge', 80],
  [createBox(30, 1, 32, 3), 'far', null],
]);
const DISTRICTS = createInput('districts', [
  [createBox(0, 0, 10, 10), 'west', 1000],
  [createBox(10, 0, 20, 10), 'east', 2000],
]);

describe('overlay', () => {
  test('intersect gives one feature for each pair, with the fields of both', () => {
    expect(runOperation(createOverlay('intersect'), PARCELS, DISTRICTS).rows).toEqual([
      [4, 'inner', 40, 'west', 1000],
      [2, 'split', 80, 'west', 1000],
      [6, 'split', 80, 'east', 2000],
      [2, 'edge', 80, 'east', 2000],
    ]);
  });

  test('clip keeps a feature whole across two covering features', () => {
    expect(runOperation(createOverlay('clip'), PARCELS, DISTRICTS).rows).toEqual([
      [4, 'inner', 40],
      [8, 'split', 80],
      [2, 'edge', 80],
    ]);
  });

  test('difference keeps what is not covered', () => {
    expect(runOperation(createOverlay('difference'), PARCELS, DISTRICTS).rows).toEqual([
      [6, 'edge', 80],
      [4, 'far', null],
    ]);
  });

  test('union adds the uncovered rest of both layers', () => {
    expect(runOperation(createOverlay('union'), PARCELS, DISTRICTS).rows.slice(4)).toEqual([
      [6, 'edge', 80, null, null],
      [4, 'far', null, null, null],
      [94, null, null, 'west', 1000],
      [92, null, null, 'east', 2000],
    ]);
  });

  test('proportional fields of both layers are split by area', () => {
    const operation = createOverlay('intersect', {
      proportionalFields: ['pop'],
      otherProportionalFields: ['pop'],
    });

    expect(runOperation(operation, PARCELS, DISTRICTS).rows.slice(1, 3)).toEqual([
      [2, 'split', 20, 'west', 20],
      [6, 'split', 60, 'east', 120],
    ]);
  });

  test('a text field cannot be proportional', () => {
    expect(() =>
      runOperation(createOverlay('clip', {proportionalFields: ['name']}), PARCELS, DISTRICTS),
    ).toThrow(expect.objectContaining({code: 'analysisFieldNotNumeric'}));
  });

  test('neighbors that share only a border give no feature', () => {
    const neighbor = createInput('neighbor', [[createBox(20, 0, 30, 10), 'a', 1]]);

    expect(runOperation(createOverlay('intersect'), neighbor, DISTRICTS).rows).toEqual([]);
  });

  test('a line is cut at the borders', () => {
    const roads = createInput('roads', [[readWkt('LINESTRING(7 5, 25 5)'), 'road', 1]]);

    const {features} = runOperation(createOverlay('intersect'), roads, DISTRICTS);

    expect(features.map(({geometry}) => measureLength(geometry))).toEqual([3, 10]);
  });

  test('a cut line keeps its Z', () => {
    const roads = createInput('roads', [[readWkt('LINESTRING Z(15 5 0, 25 5 10)'), 'road', 1]]);

    const {features} = runOperation(createOverlay('clip'), roads, DISTRICTS);

    expect(formatWkt(features[0].geometry)).toBe('LINESTRING Z (15 5 0, 20 5 5)');
  });

  test('a point gets the fields of its polygon', () => {
    const wells = createInput('wells', [[createPoint(15, 5), 'well', 1]]);

    expect(runOperation(createOverlay('intersect'), wells, DISTRICTS).rows).toEqual([
      [0, 'well', 1, 'east', 2000],
    ]);
  });

  test('layers in different projections are brought together', () => {
    // The central meridian of UTM 37N, easting 500,000, is 39 E.
    const parcel = createInput(
      'parcel',
      [[createBox(499_900, 6_179_000, 500_300, 6_179_100), 'a', 1]],
      UTM_37N,
    );
    const west = createInput('west', [[createBox(38, 55, 39, 56), 'b', 1]], WGS84);

    expect(runOperation(createOverlay('clip'), parcel, west).rows[0][0]).toBeCloseTo(100 * 100, 3);
  });
});

describe('dissolve', () => {
  const CELLS = createInput('cells', [
    [createBox(0, 0, 1, 1), 'a', 1],
    [createBox(1, 0, 2, 1), 'a', 2],
    [createBox(2, 0, 3, 1), null, null],
  ]);

  test('merges by a field, counts the features and adds up', () => {
    expect(runOperation({type: 'dissolve', field: 'name', sumFields: ['pop']}, CELLS).rows).toEqual(
      [
        [2, 'a', 2, 3],
        [1, null, 1, null],
      ],
    );
  });

  test('sums 64-bit integers exactly', () => {
    const cells = createInput('cells', [
      [readWkt('POINT(0 0)'), 'a', '9007199254740993'],
      [readWkt('POINT(1 1)'), 'a', 2],
    ]);

    const {features} = runOperation({type: 'dissolve', field: null, sumFields: ['pop']}, cells);

    expect(features[0].values).toEqual([2, '9007199254740995']);
  });

  test('without a field merges everything', () => {
    expect(runOperation({type: 'dissolve', field: null, sumFields: []}, CELLS).rows).toEqual([
      [3, 3],
    ]);
  });

  test('closes the gap that rounding leaves between neighbors', () => {
    const cells = createInput('cells', [
      [readWkt('POLYGON((0 0, 3 1, 0 1, 0 0))'), 'a', 1],
      [readWkt(`POLYGON((0 0, 3 0, 3 1, 1 ${1 / 3}, 0 0))`), 'a', 1],
    ]);

    const {features} = runOperation({type: 'dissolve', field: null, sumFields: []}, cells);

    expect(features[0].geometry.coordinates.map(ring => ring.length)).toEqual([5]);
  });
});

describe('spatial query', () => {
  const findNames = (relation, input, other, distanceMeters = 0) =>
    runOperation({type: 'query', relation, distanceMeters}, input, other).rows.map(row => row[1]);

  test.each([
    ['intersects', PARCELS, DISTRICTS, ['inner', 'split', 'edge']],
    ['within', PARCELS, DISTRICTS, ['inner']],
    ['contains', DISTRICTS, PARCELS, ['west']],
  ])('%s finds each matching feature once', (relation, input, other, expected) => {
    expect(findNames(relation, input, other)).toEqual(expected);
  });

  test.each([
    [9.9, false],
    [10, true],
  ])('within %p m, finding a feature 10 m away is %p', (distanceMeters, expected) => {
    expect(findNames('withinDistance', PARCELS, DISTRICTS, distanceMeters).includes('far')).toBe(
      expected,
    );
  });

  test('a buffer across the antimeridian contains a point on the other side', () => {
    const zone = createInput(
      'zone',
      [[bufferGeometry(createPoint(179.99, 65), WGS84, 10_000), 'zone', 1]],
      WGS84,
    );
    const wells = createInput('wells', [[createPoint(-179.95, 65), 'well', 1]], WGS84);

    expect(findNames('within', wells, zone)).toEqual(['well']);
  });
});

describe('buffer', () => {
  test('dissolving gives one feature with the count of its sources', () => {
    const {features} = runOperation({...BUFFER, dissolve: true}, PARCELS);

    expect(features.map(feature => feature.values)).toEqual([[4]]);
  });

  test('a distance of 0 is refused', () => {
    expect(() => runOperation({...BUFFER, distanceMeters: 0}, PARCELS)).toThrow(
      expect.objectContaining({code: 'invalidAnalysisDistance'}),
    );
  });

  test('the report says that degrees were measured on the ellipsoid', () => {
    const wells = createInput('wells', [[createPoint(37, 55), 'well', 1]], WGS84);

    expect(runOperation(BUFFER, wells).report.measureMethods).toEqual(['ellipsoid']);
  });
});

describe('bad input', () => {
  const DAMAGED = createInput('damaged', [
    [readWkt('POLYGON((1 1, 3 3, 3 1, 1 3, 1 1))'), 'bow tie', 1],
    [null, 'blank', 1],
    [readWkt('POLYGON((0 0, 1 1, 2 2, 0 0))'), 'flat', 1],
  ]);

  test('a repaired feature takes part', () => {
    expect(runOperation(createOverlay('clip'), DAMAGED, DISTRICTS).rows).toEqual([
      [2, 'bow tie', 1],
    ]);
  });

  test('repaired and unusable features are reported by id', () => {
    const {issues} = runOperation(createOverlay('clip'), DAMAGED, DISTRICTS).report;

    expect(issues.map(({kind, featureIds}) => [kind, featureIds])).toEqual([
      ['repaired', [1]],
      ['noGeometry', [2, 3]],
    ]);
  });

  test('a feature that cannot be processed stops the analysis and is named', () => {
    const wells = createInput('wells', [[createPoint(37, 95), 'beyond the pole', 1]], WGS84);

    expect(() => runOperation(BUFFER, wells)).toThrow(
      expect.objectContaining({
        code: 'analysisFailedAtFeature',
        parameters: {layer: 'wells', featureId: 1},
      }),
    );
  });
});

test('a world layer in degrees finds a small layer in a projection', () => {
  const world = createInput('world', [[createBox(-180, -90, 180, 90), 'world', 1]], WGS84);
  const wells = createInput('wells', [[createPoint(413_000, 6_179_000), 'well', 1]], UTM_37N);

  expect(
    runOperation({type: 'query', relation: 'contains', distanceMeters: 0}, world, wells).rows,
  ).toHaveLength(1);
});

test('a country that reaches beyond a zone contains a well in that zone', () => {
  const wells = createInput('wells', [[createPoint(413_000, 6_179_000), 'well', 1]], UTM_37N);
  const countries = createInput('countries', [[createBox(27, 41, 180, 78), 'country', 1]], WGS84);

  expect(
    runOperation({type: 'query', relation: 'within', distanceMeters: 0}, wells, countries).rows,
  ).toHaveLength(1);
});

test('a country that reaches beyond a zone clips a parcel in that zone', () => {
  const parcels = createInput(
    'parcels',
    [[createBox(413_000, 6_179_000, 413_100, 6_179_100), 'a', 1]],
    UTM_37N,
  );
  const countries = createInput('countries', [[createBox(27, 41, 180, 78), 'country', 1]], WGS84);

  expect(runOperation(createOverlay('clip'), parcels, countries).rows).toHaveLength(1);
});
