import type {Bounds} from '../../src/model/geometry';
import type {Layer} from '../../src/model/layer';
import {findPlacementWarning} from '../../src/model/placement';
import {WGS84, type Crs} from '../../src/model/projections/crs';

const UTM_37N: Crs = {
  id: 'EPSG:32637',
  name: 'UTM 37N',
  epsg: 32637,
  kind: 'projected',
  proj4: '+proj=utm +zone=37 +datum=WGS84 +units=m',
  metersPerUnit: 1,
  areaOfUse: [36, 0, 42, 84],
};
const MOSCOW_LAYER = {crs: WGS84, bounds: [37, 55, 38, 56]} as Layer;

function createBounds(x: number, y: number): Bounds {
  return [x, y, x, y];
}

test('data inside the area of its projection is not questioned', () => {
  expect(
    findPlacementWarning(UTM_37N, createBounds(413_000, 6_180_000), [MOSCOW_LAYER]),
  ).toBeNull();
});

test('a northing in X suggests swapping', () => {
  expect(findPlacementWarning(UTM_37N, createBounds(6_180_000, 413_000), [])).toBe(
    'insideAreaIfSwapped',
  );
});

test('meters taken for degrees suggest another projection', () => {
  expect(findPlacementWarning(WGS84, createBounds(413_000, 6_180_000), [])).toBe('outsideArea');
});

test('swapped degrees are noticed by the layers that they miss', () => {
  expect(findPlacementWarning(WGS84, createBounds(55.7, 37.6), [MOSCOW_LAYER])).toBe(
    'onLayersIfSwapped',
  );
});
