import {formatCoordSys} from '../../src/engine/projections/mapInfo/coordSys';
import {createCoordSys} from '../../src/engine/projections/mapInfo/createCoordSys';
import {formatWkt} from '../../src/engine/projections/wkt/formatWkt';
import {getAreaCenter} from '../../src/model/projections/areaOfUse';
import {assets, getDistance, MOSCOW, projectPoint, resolveCode, resolveText} from './fixtures';

const CODES = [4326, 4284, 3857, 28407, 20907, 2263, 27572, 3035, 3031, 2056, 5514, 3375, 2048];

describe.each(['esri', 'ogc'])('%s WKT', dialect => {
  test.each(CODES)('of EPSG:%i reads back as that system', code => {
    expect(resolveText(formatWkt(resolveCode(code), dialect, assets)).epsg).toBe(code);
  });

  test('keeps the shift of a custom datum', () => {
    const crs = resolveText(
      '+proj=tmerc +lon_0=37.5 +ellps=bessel +towgs84=316,78,589,-1.5,2.6,2.3,8.4',
    );

    expect(projectPoint(resolveText(formatWkt(crs, dialect, assets)), MOSCOW)).toEqual(
      projectPoint(crs, MOSCOW),
    );
  });
});

test.each([
  [4326, 'CoordSys Earth Projection 1, 104'],
  [3857, 'CoordSys Earth Projection 10, 157, "m", 0'],
  [28407, 'CoordSys Earth Projection 8, 1001, "m", 39, 0, 1, 7500000, 0'],
  [
    20007,
    'CoordSys Earth Projection 8, 9999, 3, 24.47, -130.89, -81.56, 0, 0, -0.13, -0.22, 0, "m", 39, 0, 1, 7500000, 0',
  ],
])('EPSG:%i is %s', (code, expected) => {
  expect(formatCoordSys(createCoordSys(resolveCode(code)))).toBe(expected);
});

test('a Lambert projection with a scale factor becomes an equivalent one with two parallels', () => {
  const crs = resolveCode(27572);
  const point = getAreaCenter(crs.areaOfUse);

  const converted = resolveText(formatCoordSys(createCoordSys(crs)));

  expect(getDistance(projectPoint(converted, point), projectPoint(crs, point))).toBeLessThan(0.001);
});

test('a projection that MapInfo lacks has no CoordSys', () => {
  expect(createCoordSys(resolveCode(8857))).toBeNull();
});
