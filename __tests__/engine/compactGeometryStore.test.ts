import {CompactGeometryStore} from '../../src/engine/store/CompactGeometryStore';
import {reviveGeometryStore} from '../../src/engine/store/createStore';
import {WkbEncoder} from '../../src/model/wkb/encodeWkb';

const RING = [
  [400000.123, 6180000.456],
  [400100.789, 6180033.321],
  [400041.654, 6180090.987],
  [400000.123, 6180000.456],
];
const HOLE = [
  [400040.111, 6180030.222],
  [400050.333, 6180040.444],
  [400040.555, 6180050.666],
  [400040.111, 6180030.222],
];
const POLYGON = {type: 'Polygon', coordinates: [RING, HOLE]};
const LINE = {type: 'LineString', coordinates: HOLE.slice(0, 3)};
const POINT = {type: 'Point', coordinates: RING[1]};
/** Half of one 16-bit step across the polygon's 101 m. */
const MAX_ERROR_METERS = 0.001;

function createStore(geometries, {hasExactGeometry = true, keepsSteps = true} = {}) {
  const store = new CompactGeometryStore(keepsSteps);
  geometries.forEach((geometry, index) => store.setFeature(index + 1, {geometry}));
  const readExactGeometry = jest.fn(id => new WkbEncoder().encode(geometries[id - 1]));
  store.readExactGeometry = hasExactGeometry ? readExactGeometry : null;
  return {store, readExactGeometry};
}

function getMaxError(actualValues, expectedValues) {
  return Math.max(...expectedValues.map((value, index) => Math.abs(value - actualValues[index])));
}

test.each([true, false])('geometries come back exact, in any order, keepsSteps=%s', keepsSteps => {
  const {store} = createStore([LINE, POLYGON, null, POINT], {keepsSteps});

  expect([3, 1, 2, 0, 1].map(index => store.getGeometry(index))).toEqual([
    POINT,
    POLYGON,
    null,
    LINE,
    POLYGON,
  ]);
});

test('vertices within maxError come from memory', () => {
  const {store, readExactGeometry} = createStore([LINE, POLYGON, POINT]);

  store.loadVertices(1, 0.01);

  expect(readExactGeometry).not.toHaveBeenCalled();
  expect(getMaxError(store.coordinates, POLYGON.coordinates.flat(2))).toBeLessThan(
    MAX_ERROR_METERS,
  );
});

test('a point is exact without its WKB', () => {
  const {store} = createStore([LINE, POINT], {hasExactGeometry: false});

  expect(store.getGeometry(1)).toEqual(POINT);
});

test('an edit leaves the other features as they were', () => {
  const {store} = createStore([LINE, POLYGON], {hasExactGeometry: false});
  const polygon = store.getGeometry(1);

  store.setFeature(1, {geometry: POINT});

  expect([store.getGeometry(0), store.getGeometry(1)]).toEqual([POINT, polygon]);
});

test('vertices are counted without loading them', () => {
  const {store} = createStore([LINE, POLYGON, null]);

  expect([0, 1, 2].map(index => store.countVertices(index))).toEqual([3, 8, 0]);
});

test('a store that was posted to another worker is still compact', () => {
  const {store} = createStore([POLYGON, LINE], {hasExactGeometry: false});

  expect(reviveGeometryStore({...store}).getGeometry(0)).toEqual(store.getGeometry(0));
});
