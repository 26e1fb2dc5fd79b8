import {formatWkt, parseWkt} from '../../src/engine/geometry';

test.each([
  'POINT (37.6175 -55.752)',
  'POINT Z (1 2 3)',
  'POINT M (1 2 3)',
  'LINESTRING ZM (1 2 3 4, 5 6 7 8)',
  'MULTIPOINT ((1 2), (3 4))',
  'MULTILINESTRING ((0 0, 1 1), (2 2, 3 3))',
  'MULTIPOLYGON (((0 0, 9 0, 0 9, 0 0), (1 1, 1 2, 2 1, 1 1)))',
  'GEOMETRYCOLLECTION (POINT (1 2), LINESTRING (0 0, 1e-7 0.30000000000000004))',
])('%s reads back unchanged', text => {
  expect(formatWkt(parseWkt(text))).toBe(text);
});

test('letter case and the parentheses of multipoint members are optional', () => {
  expect(formatWkt(parseWkt('multipoint(1 2,3 4)'))).toBe('MULTIPOINT ((1 2), (3 4))');
});

test('an empty geometry is null', () => {
  expect(parseWkt('POLYGON EMPTY')).toBeNull();
});

test.each([
  ['CIRCLE(1 2)', 1],
  ['POINT(1)', 8],
  ['POINT(1 2', 10],
  ['POINT(1 2) x', 12],
  ['LINESTRING(0 0, 1 1 1)', 21],
  ['POLYGON((0 0, 1 0, 1 1, 0 1))', 28],
])('%s is refused at character %i', (text, position) => {
  expect(() => parseWkt(text)).toThrow(
    expect.objectContaining({code: 'invalidWkt', parameters: {position}}),
  );
});
