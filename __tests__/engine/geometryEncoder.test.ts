import {GeometryEncoder} from '../../src/engine/import/GeometryEncoder';
import {PartKind} from '../../src/model/geometryParts';
import {decodeWkb} from '../../src/model/wkb/decodeWkb';

const RING = [
  [1.5, -2],
  [4, 3],
  [-7, 0.25],
  [1.5, -2],
];

function pack(kind: PartKind, positions: number[][]) {
  return {kind, bytes: new Uint8Array(Float64Array.from(positions.flat()).buffer)};
}

test.each([
  ['Point', pack(PartKind.point, [RING[0]]), RING[0]],
  ['LineString', pack(PartKind.line, RING), RING],
  ['Polygon', pack(PartKind.shell, RING), [RING]],
])('a packed part becomes the WKB of a %s', (type, part, coordinates) => {
  expect(decodeWkb(new GeometryEncoder().encode(part))).toEqual({type, coordinates});
});

test('the extent covers packed and parsed geometries', () => {
  const encoder = new GeometryEncoder();

  encoder.encode(pack(PartKind.shell, RING));
  encoder.encode({type: 'Point', coordinates: [10, 1]});

  expect(encoder.extent).toEqual({bounds: [-7, -2, 10, 3], geometryKinds: ['polygon', 'point']});
});
