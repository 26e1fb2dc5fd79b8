import {findValidityProblem, makeValid} from '../../src/engine/geometry';
import {createBox, measureArea, readWkt} from './fixtures';

const BOW_TIE = readWkt('POLYGON((0 0, 2 2, 2 0, 0 2, 0 0))');
const OUTER_HOLE = readWkt('POLYGON((0 0, 2 0, 2 2, 0 2, 0 0), (5 5, 6 5, 6 6, 5 6, 5 5))');
const OVERLAPPING_PARTS = readWkt(
  'MULTIPOLYGON(((0 0, 2 0, 2 2, 0 2, 0 0)), ((1 1, 3 1, 3 3, 1 3, 1 1)))',
);
const SPIKE = readWkt('POLYGON((0 0, 2 0, 5 0, 2 0, 2 2, 0 2, 0 0))');
const OPEN_RING = {
  type: 'Polygon',
  coordinates: [createBox(0, 0, 2, 2).coordinates[0].slice(0, -1)],
};

test('a bow tie is invalid where it crosses itself', () => {
  expect(findValidityProblem(BOW_TIE)).toEqual({reason: 'selfIntersection', location: [1, 1]});
});

test.each([
  ['holeOutsideShell', OUTER_HOLE],
  ['ringNotClosed', OPEN_RING],
  ['tooFewPoints', readWkt('LINESTRING(1 1, 1 1)')],
  ['invalidCoordinate', {type: 'Point', coordinates: [NaN, 1]}],
])('the reason %s is reported', (reason, geometry) => {
  expect(findValidityProblem(geometry).reason).toBe(reason);
});

test.each([
  ['a bow tie', BOW_TIE, 2],
  ['a hole outside its shell', OUTER_HOLE, 5],
  ['overlapping parts', OVERLAPPING_PARTS, 7],
  ['a spike', SPIKE, 4],
  ['an open ring', OPEN_RING, 4],
])('repairing %s keeps the ground that it covers', (_, geometry, area) => {
  expect(measureArea(makeValid(geometry))).toBe(area);
});

test('a valid geometry is returned as it is', () => {
  const square = createBox(0, 0, 1, 1);

  expect(makeValid(square)).toBe(square);
});

test('a polygon without area cannot be repaired', () => {
  expect(makeValid(readWkt('POLYGON((0 0, 1 1, 2 2, 0 0))'))).toBeNull();
});

test('a pentagram, which circles its center twice, is invalid', () => {
  const pentagram = readWkt('POLYGON((0 10, 6 -8, -10 3, 10 3, -6 -8, 0 10))');

  expect(findValidityProblem(pentagram).reason).toBe('selfIntersection');
});
