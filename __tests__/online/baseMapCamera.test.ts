import {matchBaseMapCamera} from '../../src/model/online/baseMapCamera';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';

const UTM_37N = {...WEB_MERCATOR, id: 'EPSG:32637', proj4: '+proj=utm +zone=37 +datum=WGS84'};
const PHONE = {width: 400, height: 800};

function matchAtMoscow(widthMeters) {
  const projection = {crs: UTM_37N, aspect: 1};
  return matchBaseMapCamera({
    ...PHONE,
    centerX: 413224,
    centerY: 6179766,
    scale: widthMeters / PHONE.width,
    projection,
  });
}

test('a Web Mercator view at the resolution of zoom 10 gives zoom 10', () => {
  const projection = {crs: WEB_MERCATOR, aspect: 1};
  const camera = matchBaseMapCamera({
    ...PHONE,
    centerX: 0,
    centerY: 0,
    scale: 152.8740566,
    projection,
  });
  expect(camera.zoom).toBeCloseTo(10, 6);
});

test('the heading is the grid convergence, (37.62 - 39) sin 55.76 degrees', () => {
  expect(matchAtMoscow(2000).heading).toBeCloseTo(360 - 1.143, 1);
});

test('UTM matches 20 km across, where the corners are 2 dp off', () => {
  expect(matchAtMoscow(20_000)).toHaveProperty('zoom');
});

test('UTM does not match 200 km across, where the corners are 12 dp off', () => {
  expect(matchAtMoscow(200_000)).toBe('projection');
});

test('a local grid has no base map', () => {
  const projection = {crs: {...WGS84, kind: 'nonEarth', proj4: null}, aspect: 1};
  expect(matchBaseMapCamera({...PHONE, centerX: 0, centerY: 0, scale: 1, projection})).toBe(
    'nonEarth',
  );
});
