import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';
import {getScaleBarLength} from '../../src/model/scaleBar';
import {
  fitBounds,
  getScaleDenominator,
  mapToScreen,
  screenToMap,
  zoomView,
} from '../../src/model/viewport';
import {PLANE, VIEWPORT} from './renderFixture';

const AT_60_DEGREES = {crs: WGS84, aspect: 0.5};

test('a degree of longitude at 60 degrees is drawn half as long as one of latitude', () => {
  const viewport = {...VIEWPORT, centerX: 30, centerY: 60, scale: 0.05, projection: AT_60_DEGREES};

  expect(mapToScreen(viewport, [31, 61])).toEqual([60, 30]);
});

test('fitted bounds fill the view up to its padding', () => {
  const view = fitBounds([0, 0, 1000, 100], {width: 220, height: 400}, VIEWPORT.projection, 10);

  expect(view).toEqual({centerX: 500, centerY: 50, scale: 5});
});

test('the bounds of one point get a usable scale', () => {
  expect(fitBounds([5, 5, 5, 5], VIEWPORT, VIEWPORT.projection).scale).toBe(0.5);
});

test('zooming keeps the map still under the fingers', () => {
  const zoomed = {...VIEWPORT, ...zoomView(VIEWPORT, 4, [10, 80], {min: 0, max: Infinity})};

  expect(screenToMap(zoomed, [10, 80])).toEqual([10, -80]);
});

test('a dp of one meter is 1:6,299, at 160 dp to the inch', () => {
  expect(getScaleDenominator(1, {crs: PLANE, aspect: 1})).toBeCloseTo(6299.2, 0);
});

test('the scale bar takes the longest round length that fits', () => {
  expect(getScaleBarLength({...VIEWPORT, scale: 4}, VIEWPORT.projection, 100)).toEqual({
    meters: 200,
    widthDp: 50,
  });
});

test('the scale bar of Web Mercator at 60 degrees shows ground distance, half the map distance', () => {
  const view = {centerX: 0, centerY: 8_399_738, scale: 10};

  const {meters, widthDp} = getScaleBarLength(view, {crs: WEB_MERCATOR, aspect: 1}, 110);

  expect(meters).toBe(500);
  expect(widthDp).toBeCloseTo(100, 0);
});
