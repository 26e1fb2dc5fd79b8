import {isFarOutsideAreaOfUse} from '../../src/model/projections/areaOfUse';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';
import {createMapProjection} from '../../src/model/projections/mapProjection';
import {createTransformer} from '../../src/model/projections/transform';
import {MOSCOW_IN_ZONE_7, resolveCode, resolveText} from './fixtures';

const HALF_EQUATOR_METERS = Math.PI * 6378137;
const toMercator = createTransformer(WGS84, WEB_MERCATOR);

test('a point outside the domain becomes NaN', () => {
  expect(toMercator.transformPoint(0, 90)).toEqual([NaN, NaN]);
});

test('a geometry keeps its Z and M', () => {
  const point = toMercator.transformGeometry({
    type: 'Point',
    coordinates: [90, 0, 12, 34],
    hasM: true,
  });

  expect(point).toEqual({
    type: 'Point',
    coordinates: [expect.closeTo(HALF_EQUATOR_METERS / 2), expect.closeTo(0), 12, 34],
    hasM: true,
  });
});

test('bounds that leave the domain give the part inside it', () => {
  expect(toMercator.transformBounds([-180, -90, 180, 90]).every(Number.isFinite)).toBe(true);
});

test('NonEarth systems convert by their units', () => {
  const [kilometers, meters] = ['km', 'm'].map(unit =>
    resolveText(`CoordSys NonEarth Units "${unit}"`),
  );

  expect(createTransformer(kilometers, meters).transformPoint(1, 2)).toEqual([1000, 2000]);
});

test('a NonEarth system does not convert to an Earth one', () => {
  expect(() => createTransformer(resolveText('CoordSys NonEarth Units "m"'), WGS84)).toThrow(
    expect.objectContaining({code: 'incompatibleCrs'}),
  );
});

test('a geographic map at 60 degrees halves the longitude scale', () => {
  expect(createMapProjection(WGS84, [30, 59, 31, 61]).aspect).toBeCloseTo(0.5);
});

test('swapped axes are far outside the area of use, and right ones are not', () => {
  const [x, y] = MOSCOW_IN_ZONE_7;
  const checkPoint = (...point) => isFarOutsideAreaOfUse(resolveCode(28407), [...point, ...point]);

  expect([checkPoint(y, x), checkPoint(x, y)]).toEqual([true, false]);
});

test('Equidistant Cylindrical uses the spherical formulas on an ellipsoid', () => {
  const toPlateCarree = createTransformer(WGS84, resolveText('+proj=eqc +datum=WGS84'));

  expect(toPlateCarree.transformPoint(90, 45)).toEqual([
    expect.closeTo(HALF_EQUATOR_METERS / 2),
    expect.closeTo(HALF_EQUATOR_METERS / 4),
  ]);
});
