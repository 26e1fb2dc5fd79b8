import {createTransformer} from '../../src/model/projections/transform';
import {
  ESRI_ZONE_7,
  getDistance,
  MOSCOW,
  MOSCOW_IN_ZONE_7,
  projectPoint,
  resolveCode,
  resolveText,
} from './fixtures';

const ZONE_7_PARAMETERS = '"m", 39, 0, 1, 7500000, 0';

test('an ESRI .prj of Pulkovo 1942 gets the published datum shift', () => {
  expect(
    getDistance(projectPoint(resolveText(ESRI_ZONE_7), MOSCOW), MOSCOW_IN_ZONE_7),
  ).toBeLessThan(0.01);
});

test('the rotations of a MapInfo custom datum are read in the coordinate-frame convention', () => {
  const crs = resolveText(
    `CoordSys Earth Projection 8, 9999, 3, 23.57, -140.95, -79.8, 0, -0.35, -0.79, -0.22, 0, ${ZONE_7_PARAMETERS}`,
  );

  expect(getDistance(projectPoint(crs, MOSCOW), MOSCOW_IN_ZONE_7)).toBeLessThan(0.01);
});

test('MapInfo datum 1001 and EPSG:28407 overlay on a map of another datum', () => {
  const mapInfo = resolveText(`CoordSys Earth Projection 8, 1001, ${ZONE_7_PARAMETERS}`);
  const toMap = crs =>
    createTransformer(crs, resolveCode(32637)).transformPoint(...MOSCOW_IN_ZONE_7);

  expect(toMap(mapInfo)).toEqual(toMap(resolveCode(28407)));
});

test('two shifts of one named datum are not applied against each other', () => {
  const withOwnShift = resolveText(ESRI_ZONE_7.replace('298.3]', '298.3],TOWGS84[28,-130,-95]'));

  expect(createTransformer(withOwnShift, resolveCode(28407)).isIdentity).toBe(true);
});

test("a file's own shift is used towards WGS 84", () => {
  const withOwnShift = resolveText(ESRI_ZONE_7.replace('298.3]', '298.3],TOWGS84[28,-130,-95]'));

  expect(withOwnShift.proj4).toContain('+towgs84=28,-130,-95 ');
});

test('an old TAB header that lists the values of datum 1001 is Pulkovo 1942', () => {
  expect(
    resolveText(`CoordSys Earth Projection 8, 999, 3, 24, -123, -94, ${ZONE_7_PARAMETERS}`).id,
  ).toBe('EPSG:28407');
});

test('a datum name on another ellipsoid is not trusted', () => {
  expect(resolveText(ESRI_ZONE_7.replace('6378245.0,298.3', '6378388,297')).datum).toBeUndefined();
});
