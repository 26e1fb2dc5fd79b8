import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';
import {evaluatePlacement} from '../../src/model/raster/placement';

const closeTo = values => values.map(value => expect.closeTo(value, 6));

function placePoints(rows, crs = WEB_MERCATOR) {
  return evaluatePlacement(
    rows.map(([column, row, x, y]) => ({column, row, x, y})),
    {crs},
  );
}

test('one point is too few', () => {
  expect(placePoints([[0, 0, 5, 5]]).state).toBe('tooFewPoints');
});

test('two points scale and rotate the image without changing its shape', () => {
  const {geoTransform} = placePoints([
    [0, 0, 100, 200],
    [10, 0, 100, 220],
  ]);

  expect(geoTransform).toEqual(closeTo([100, 0, 2, 200, 2, 0]));
});

test('two points in degrees keep pixels square on the ground', () => {
  const {geoTransform} = placePoints(
    [
      [0, 0, 30, 60],
      [100, 0, 32, 60],
    ],
    WGS84,
  );

  expect(geoTransform).toEqual(closeTo([30, 0.02, 0, 60, 0, -0.01]));
});

test('three points give an affine transform', () => {
  const {geoTransform} = placePoints([
    [0, 0, 7e6, 6e6],
    [10, 0, 7e6 + 20, 6e6],
    [0, 10, 7e6 + 5, 6e6 - 30],
  ]);

  expect(geoTransform).toEqual(closeTo([7e6, 2, 0.5, 6e6, 0, -3]));
});

test('points on one line are refused', () => {
  expect(
    placePoints([
      [0, 0, 0, 0],
      [1, 1, 1, 5],
      [2, 2, 7, 2],
    ]).state,
  ).toBe('collinear');
});

test('two points at one map position are refused', () => {
  expect(
    placePoints([
      [0, 0, 5, 5],
      [9, 9, 5, 5],
    ]).state,
  ).toBe('collinear');
});

test('least squares leaves most of an error with the misplaced point', () => {
  const corners = [
    [0, 0, 0, 0],
    [100, 0, 100, 0],
    [0, 100, 0, -100],
    [100, 100, 100, -100],
  ];

  const {residuals} = placePoints([...corners, [50, 50, 55, -50]]);

  expect(residuals).toEqual(closeTo([1, 1, 1, 1, 4]));
});
