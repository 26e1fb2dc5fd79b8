import {getMeasurer} from '../../src/model/measure/measurer';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';
import {getDistance, projectPoint, resolveCode} from './fixtures';

const createRing = (x, y, size) => [
  [x, y],
  [x + size, y],
  [x + size, y + size],
  [x, y + size],
  [x, y],
];
const utm = getMeasurer(resolveCode(32637));

test('a geographic distance is on the ellipsoid', () => {
  expect(getMeasurer(WGS84).measureDistance([37, 55], [38, 55])).toEqual({
    value: expect.closeTo(63993.58, 1),
    method: 'ellipsoid',
  });
});

test('a geographic area is on the ellipsoid', () => {
  const box = {type: 'Polygon', coordinates: [createRing(37, 55, 0.01)]};

  expect(getMeasurer(WGS84).measureArea(box)).toEqual({
    value: expect.closeTo(712317, 0),
    method: 'ellipsoid',
  });
});

test('an area within a zone is planar, without its holes', () => {
  const parcel = {
    type: 'Polygon',
    coordinates: [createRing(400_000, 6_170_000, 100), createRing(400_010, 6_170_010, 10)],
  };

  expect(utm.measureArea(parcel)).toEqual({value: 9900, method: 'plane'});
});

test('Web Mercator is measured on the ellipsoid', () => {
  const [from, to] = [
    [37, 55],
    [38, 55],
  ].map(point => projectPoint(WEB_MERCATOR, point));

  expect(getMeasurer(WEB_MERCATOR).measureDistance(from, to)).toEqual({
    value: expect.closeTo(63993.58, 1),
    method: 'ellipsoid',
  });
});

// UTM's scale, 0.9996 * (1 + x^2 / 2R^2), passes 1.005 at about 663 km from the central meridian.
test.each([
  [640_000, 'plane'],
  [690_000, 'ellipsoid'],
])('%i m from the central meridian the method is %s', (offset, method) => {
  expect(utm.getMethod([500_000 + offset, 6_000_000, 500_000 + offset, 6_000_000])).toBe(method);
});

test('a length in feet is given in meters', () => {
  expect(
    getMeasurer(resolveCode(2263)).measureDistance([1e6, 2e5], [1e6 + 3937, 2e5]).value,
  ).toBeCloseTo(1200);
});

test('an azimuth to the west is 270 degrees', () => {
  expect(utm.measureAzimuth([400_000, 6_170_000], [399_000, 6_170_000]).value).toBe(270);
});

test('one degree along the equator is reached after 111,319.49 m', () => {
  expect(
    getDistance(getMeasurer(WGS84).findDestination([0, 0], 90, 111_319.49), [1, 0]),
  ).toBeLessThan(1e-7);
});
