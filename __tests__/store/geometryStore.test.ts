import {GeometryStore} from '../../src/engine/store/GeometryStore';
import {createRandom} from '../../src/model/createRandom';
import {encodeWkb} from '../../src/model/wkb/encodeWkb';

const createPoint = (x, y) => ({type: 'Point', coordinates: [x, y]});

test('WKB and GeoJSON give the same stored geometry', () => {
  const shell = JSON.parse('[[0, 0, 9], [9, 0, 9], [0, 9, 9], [0, 0, 9]]');
  const hole = JSON.parse('[[1, 1, 9], [1, 2, 9], [2, 1, 9], [1, 1, 9]]');
  const geometries = [
    createPoint(1, 2),
    {type: 'MultiPolygon', coordinates: [[shell, hole], [shell]]},
  ];
  const geometry = {type: 'GeometryCollection', geometries};
  const store = new GeometryStore();

  store.setFeature(1, {geometry});
  store.setFeature(2, {geometry: encodeWkb(geometry)});

  expect(store.getGeometry(1)).toEqual(store.getGeometry(0));
});

test('the index agrees with a full scan after random edits', () => {
  const getRandom = createRandom(1);
  const store = new GeometryStore();
  const positionsById = new Map();

  for (let editIndex = 0; editIndex < 6000; editIndex++) {
    const featureId = 1 + Math.floor(getRandom() * 3000);
    const [x, y] = [getRandom(), getRandom()];
    if (getRandom() < 0.3) {
      store.deleteFeature(featureId);
      positionsById.delete(featureId);
    } else {
      store.setFeature(featureId, {geometry: getRandom() < 0.05 ? null : createPoint(x, y)});
      positionsById.set(featureId, store.getGeometry(store.indexOf(featureId))?.coordinates ?? []);
    }
    if (editIndex % 100 === 0) {
      const foundIds = store.search([x, y, x + 0.3, y + 0.3]).map(index => store.featureIds[index]);
      const expectedIds = [...positionsById]
        .filter(([, [px, py]]) => px >= x && px <= x + 0.3 && py >= y && py <= y + 0.3)
        .map(([id]) => id);
      expect(foundIds.sort()).toEqual(expectedIds.sort());
    }
  }
});

test('a search is exact where 32-bit coordinates are equal', () => {
  const store = new GeometryStore();
  [6_200_000.01, 6_200_000.03, 6_200_050].forEach((y, index) =>
    store.setFeature(index + 1, {geometry: createPoint(5, y)}),
  );

  expect(store.search([0, 6_200_000.02, 10, 6_200_100]).sort()).toEqual([1, 2]);
});
