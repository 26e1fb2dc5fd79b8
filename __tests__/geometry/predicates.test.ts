import {PreparedGeometry, testPredicate} from '../../src/engine/geometry';
import {createBox, createPoint, readWkt} from './fixtures';

const FRAME = 'POLYGON((0 0, 10 0, 10 10, 0 10, 0 0), (4 4, 6 4, 6 6, 4 6, 4 4))';
const PREDICATES = [
  'intersects',
  'contains',
  'within',
  'touches',
  'crosses',
  'overlaps',
  'disjoint',
  'equals',
];

describe.each([
  ['a point in the interior', 'POINT(1 1)', ['intersects', 'contains']],
  ['a point on the boundary', 'POINT(0 5)', ['intersects', 'touches']],
  ['a point in the hole', 'POINT(5 5)', ['disjoint']],
  [
    'a polygon that covers the hole',
    'POLYGON((3 3, 7 3, 7 7, 3 7, 3 3))',
    ['intersects', 'overlaps'],
  ],
  [
    'a polygon that fills the hole',
    'POLYGON((4 4, 6 4, 6 6, 4 6, 4 4))',
    ['intersects', 'touches'],
  ],
  ['a polygon around it', 'POLYGON((-1 -1, 11 -1, 11 11, -1 11, -1 -1))', ['intersects', 'within']],
  ['a neighbor', 'POLYGON((10 0, 20 0, 20 10, 10 10, 10 0))', ['intersects', 'touches']],
  ['itself', FRAME, ['intersects', 'contains', 'within', 'equals']],
  ['two lines inside', 'MULTILINESTRING((1 1, 2 2), (8 8, 9 9))', ['intersects', 'contains']],
  ['a line that leaves it', 'LINESTRING(1 1, 15 1)', ['intersects', 'crosses']],
  [
    'a mixed collection inside',
    'GEOMETRYCOLLECTION(POINT(0 1), LINESTRING(8 8, 9 9))',
    ['intersects', 'contains'],
  ],
])('a polygon with a hole and %s', (_, text, expected) => {
  test('satisfy the OGC predicates', () => {
    expect(PREDICATES.filter(name => testPredicate(name, readWkt(FRAME), readWkt(text)))).toEqual(
      expected,
    );
  });

  test('satisfy the same when the polygon is prepared', () => {
    const prepared = new PreparedGeometry(readWkt(FRAME));

    expect(PREDICATES.filter(name => prepared.test(name, readWkt(text)))).toEqual(expected);
  });
});

test('a repeated vertex does not make a line meet a point at its Y', () => {
  const line = readWkt('LINESTRING(0 0, 5 5, 5 5, 10 0)');

  expect(testPredicate('intersects', line, createPoint(1, 5))).toBe(false);
});

test('an empty geometry is disjoint from everything', () => {
  const empty = {type: 'MultiPolygon', coordinates: []};

  expect(testPredicate('disjoint', empty, createBox(0, 0, 1, 1))).toBe(true);
});
