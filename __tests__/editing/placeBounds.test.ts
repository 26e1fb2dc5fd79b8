import {placeBounds} from '../../src/engine/editing/placeBounds';

/** The triangle (0, 0), (10, 0), (0, 10). */
const SEGMENTS = [0, 0, 10, 0, 10, 0, 0, 10, 0, 10, 0, 0];

test.each([
  ['within the polygon', [1, 1, 4, 4], 'inside'],
  ['beyond a slanted side but within its bounds', [6, 6, 9, 9], 'outside'],
  ['left of the polygon, level with a vertex', [-3, -1, -1, 1], 'outside'],
  ['across a side', [4, 4, 7, 7], 'onBoundary'],
  ['that touches a side with its corner', [5, 5, 7, 7], 'onBoundary'],
  ['around the polygon', [-1, -1, 11, 11], 'onBoundary'],
  ['of a point on a side', [5, 5, 5, 5], 'onBoundary'],
])('a box %s is placed', (_title, bounds, expected) => {
  expect(placeBounds(SEGMENTS, Float64Array.from(bounds), 0)).toBe(expected);
});
