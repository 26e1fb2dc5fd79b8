import {decodeExtendedWkb, decodeWkb} from '../../src/model/wkb/decodeWkb';
import {encodeWkb} from '../../src/model/wkb/encodeWkb';
import {decodeHex, encodeHex} from '../../src/model/wkb/hex';

const ONE = '000000000000f03f';
const TWO = '0000000000000040';
const THREE = '0000000000000840';

test.each([
  ['XY', {type: 'Point', coordinates: [1, 2]}, `0101000000${ONE}${TWO}`],
  ['XYZ', {type: 'Point', coordinates: [1, 2, 3]}, `01e9030000${ONE}${TWO}${THREE}`],
  ['XYM', {type: 'Point', coordinates: [1, 2, 3], hasM: true}, `01d1070000${ONE}${TWO}${THREE}`],
])('an %s point is encoded as ISO WKB', (_name, geometry, expectedHex) => {
  expect(encodeHex(encodeWkb(geometry))).toBe(expectedHex);
});

test('big-endian WKB is decoded', () => {
  const wkb = decodeHex('00000000013ff00000000000004000000000000000');

  expect(decodeWkb(wkb)).toEqual({type: 'Point', coordinates: [1, 2]});
});

test('PostGIS EWKB gives its SRID and Z', () => {
  const wkb = decodeHex(`01010000a0e6100000${ONE}${TWO}${THREE}`);

  expect(decodeExtendedWkb(wkb)).toEqual({
    geometry: {type: 'Point', coordinates: [1, 2, 3]},
    srid: 4326,
  });
});

test('a collection with Z and M survives a round trip', () => {
  const ring = JSON.parse('[[0, 0, 1, 5], [4, 0, 2, 6], [0, 4, 3, 7], [0, 0, 1, 5]]');
  const geometries = [
    {type: 'MultiPolygon', coordinates: [[ring], [ring, ring]]},
    {type: 'MultiLineString', coordinates: [ring]},
    {type: 'MultiPoint', coordinates: ring},
  ];
  const geometry = {type: 'GeometryCollection', geometries, hasM: true};

  expect(decodeWkb(encodeWkb(geometry))).toEqual(geometry);
});

test('a vertex count beyond the data is an error', () => {
  expect(() => decodeWkb(decodeHex(`0102000000ffffffff${ONE}${TWO}`))).toThrow();
});
