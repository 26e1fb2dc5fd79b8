import {meetsFeature} from '../../src/engine/editing/meetsFeature';
import {GeometryStore} from '../../src/engine/store/GeometryStore';
import type {Geometry} from '../../src/model/geometry';

/** The triangle (0, 0), (10, 0), (0, 10). */
const SEGMENTS = [0, 0, 10, 0, 10, 0, 0, 10, 0, 10, 0, 0];

const createLine = (x0: number, y0: number, x1: number, y1: number): Geometry => ({
  type: 'LineString',
  coordinates: [
    [x0, y0],
    [x1, y1],
  ],
});
const createSquare = (min: number, max: number) => [
  [min, min],
  [max, min],
  [max, max],
  [min, max],
  [min, min],
];
const createPolygon = (...rings: number[][][]): Geometry => ({type: 'Polygon', coordinates: rings});

test.each<[string, Geometry, boolean]>([
  [
    'a second point inside',
    {
      type: 'MultiPoint',
      coordinates: [
        [9, 9],
        [1, 1],
      ],
    },
    true,
  ],
  ['a line that passes through', createLine(-5, 5, 15, 5), true],
  ['a line that runs along a side', createLine(-5, 0, 15, 0), true],
  ['a line parallel to a side', createLine(0, 11, 11, 0), false],
  ['a polygon that touches a side', createPolygon(createSquare(5, 8)), true],
  ['a polygon around the ring', createPolygon(createSquare(-1, 11)), true],
  [
    'a polygon whose hole holds the ring',
    createPolygon(createSquare(-2, 12), createSquare(-1, 11)),
    false,
  ],
  ['a closed line around the ring', {type: 'LineString', coordinates: createSquare(-1, 11)}, false],
])('whether a ring meets %s', (_title, geometry, expected) => {
  const store = new GeometryStore();
  store.setFeature(1, {geometry});
  expect(meetsFeature(SEGMENTS, store, 0)).toBe(expected);
});
