import {computeDisplayBounds} from '../../src/engine/render/displayBounds';
import {FeatureView} from '../../src/engine/render/FeatureView';
import {paintVectorLayer} from '../../src/engine/render/paintVectorLayer';
import {getMapBounds} from '../../src/model/mapBounds';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';
import {createTransformer} from '../../src/model/projections/transform';
import {mapToScreen} from '../../src/model/viewport';
import {
  createFeatures,
  createStyle,
  drawItems,
  PLANE,
  readProbes,
  RED,
  VIEWPORT,
  WHITE,
} from './renderFixture';

const createProjected = proj4 => ({
  ...PLANE,
  id: proj4,
  kind: 'projected',
  proj4: `${proj4} +datum=WGS84 +units=m`,
});
const UTM_37N = createProjected('+proj=utm +zone=37');
const UTM_60N = createProjected('+proj=utm +zone=60');
const NORTH_POLAR = createProjected('+proj=stere +lat_0=90 +lon_0=0');
const MERCATOR_WORLD_METERS = 40_075_017;

const createViewport = (crs, [centerX, centerY], scale) => ({
  ...VIEWPORT,
  centerX,
  centerY,
  scale,
  projection: {crs, aspect: 1},
});
const createRectangle = (west, south, east, north) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});
const createPosition = (...coordinates) => ({type: 'Point', coordinates});
const SMALL_DISCS = createStyle({symbol: {size: 6}});

test('Moscow is drawn at its UTM coordinates', () => {
  // From PROJ: 37.6175, 55.752 in EPSG:32637.
  const viewport = createViewport(UTM_37N, [413_228.25, 6_179_343.84], 1);
  const view = new FeatureView(createFeatures([], WGS84), viewport, 0);

  const [x, y] = view.projectPoint(37.6175, 55.752);

  expect(x).toBeCloseTo(50, 1);
  expect(y).toBeCloseTo(50, 1);
});

test.each([
  ['a town', UTM_37N, [413_000, 6_179_000], 100, [37.55, 55.7, 37.7, 55.8]],
  ['a continent', UTM_37N, [500_000, 6_000_000], 50_000, [0, 35, 80, 75]],
  ['the world', WEB_MERCATOR, [0, 0], 500_000, [-179, -84, 179, 84]],
])(
  'interpolated positions in %s are within a third of a pixel of exact ones',
  (_name, crs, center, scale, area) => {
    const viewport = createViewport(crs, center, scale);
    const view = new FeatureView(createFeatures([], WGS84), viewport, 0);

    const errors = Array.from({length: 2000}, (_, index) => {
      const longitude = area[0] + (area[2] - area[0]) * ((index * 0.618034) % 1);
      const latitude = area[1] + ((area[3] - area[1]) * index) / 2000;
      const exact = mapToScreen(
        viewport,
        createTransformer(WGS84, crs).transformPoint(longitude, latitude),
      );
      const [x, y] = view.projectPoint(longitude, latitude);
      return Math.hypot(x - exact[0], y - exact[1]) * viewport.pixelRatio;
    });

    expect(Math.max(...errors)).toBeLessThan(1 / 3);
  },
);

// prettier-ignore
const CASES = [
  {name: 'both halves of Chukotka side by side on a geographic map', viewport: createViewport(WGS84, [180, 65], 0.2),
    geometries: [createRectangle(174, 62, 180, 68), createRectangle(-180, 62, -174, 68)],
    probes: [[30, 50, RED], [70, 50, RED], [90, 50, WHITE]]},
  {name: 'a ring that jumps the antimeridian as a small shape', viewport: createViewport(WGS84, [-179, 65], 0.2),
    geometries: [createRectangle(178, 62, -178, 68)], probes: [[45, 50, RED], [20, 50, WHITE], [70, 50, WHITE]]},
  {name: 'a rectangle of the whole world', viewport: createViewport(WGS84, [0, 0], 4),
    geometries: [createRectangle(-180, -90, 180, 90)], probes: [[8, 50, RED], [92, 50, RED], [2, 50, WHITE]]},
  {name: 'longitudes stored from 0 to 360', viewport: createViewport(WGS84, [-70, 0], 0.2),
    geometries: [createPosition(290, 0)], probes: [[50, 50, RED]]},
  {name: 'points on both sides of the antimeridian in UTM', viewport: createViewport(UTM_60N, [641_430, 7_211_810], 100),
    geometries: [createPosition(179.999, 65), createPosition(-179.95, 65)], probes: [[50, 50, RED], [73.5, 49, RED]]},
  {name: 'a projected polygon across the antimeridian on a geographic map', viewport: createViewport(WGS84, [180, 65], 0.2),
    crs: UTM_60N, geometries: [createRectangle(540_000, 7_110_000, 740_000, 7_310_000)],
    probes: [[44, 50, RED], [56, 50, RED], [20, 50, WHITE], [80, 50, WHITE]]},
  {name: 'a polygon across the seam of Mercator at both edges', viewport: createViewport(WEB_MERCATOR, [0, 0], MERCATOR_WORLD_METERS / 100),
    geometries: [createRectangle(150, -20, -150, 20)], probes: [[4, 50, RED], [96, 50, RED], [50, 50, WHITE]]},
  {name: 'Antarctica, whose ring reaches the pole, in Mercator', viewport: createViewport(WEB_MERCATOR, [0, 0], MERCATOR_WORLD_METERS / 100),
    geometries: [createRectangle(-180, -90, 180, -66)], probes: [[50, 90, RED], [50, 60, WHITE]]},
  {name: 'a point beside the pole in a polar view', viewport: createViewport(NORTH_POLAR, [3100, 3100], 1000),
    geometries: [createPosition(0, 89.999)], probes: [[47, 53, RED]]},
  {name: 'the valid points of a layer that leaves the domain', viewport: createViewport(UTM_37N, [500_000, 0], 1_000_000),
    geometries: [createPosition(129, 0), createPosition(39, 200), createPosition(39, 0)], probes: [[50, 50, RED], [1, 1, WHITE]]},
];

test.each(CASES)('draws $name', async ({viewport, geometries, crs = WGS84, probes}) => {
  const layer = {defaultStyle: SMALL_DISCS, styles: {}};

  const items = paintVectorLayer(
    {viewport, medium: 'screen'},
    createFeatures(geometries, crs),
    layer,
  );

  expect(readProbes(await drawItems(items, {viewport}), probes)).toEqual(probes);
});

test('the bounds of Chukotka go the short way', () => {
  const features = createFeatures(
    [createRectangle(158, 62, 180, 70), createRectangle(-180, 64, -169, 69)],
    WGS84,
  );

  expect(computeDisplayBounds(features)).toEqual([158, 62, 191, 70]);
});

test('the bounds of the whole world stay as they are', () => {
  const features = createFeatures([createRectangle(-180, -90, 180, 90)], WGS84);

  expect(computeDisplayBounds(features)).toEqual([-180, -90, 180, 90]);
});

test('projected bounds across the antimeridian go the short way on a geographic map', () => {
  const [west, , east] = getMapBounds([540_000, 7_110_000, 740_000, 7_310_000], UTM_60N, WGS84);

  expect([Math.round(west), Math.round(east)]).toEqual([178, 182]);
});
