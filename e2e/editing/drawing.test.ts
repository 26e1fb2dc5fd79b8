import {addThematicColors} from '../../dev/preview/actions/editing';
import {openApp, waitUntil} from '../support';
import {
  CANVAS,
  centerMap,
  getMapPoint,
  openTown,
  readNewestFeature,
  startDrawing,
  tapMap,
  TOWN_CENTER,
  waitForVertices,
} from './steps';

/** 20 by 20 m. */
const SQUARE = [
  [-40, -120],
  [40, -120],
  [40, -40],
  [-40, -40],
];

let app;

async function closeTool() {
  await app.tap('Close');
  await app.tap('Discard');
  await app.waitFor('Draw');
}

let parcels;

beforeAll(async () => {
  app = await openApp();
  [parcels] = await openTown(app, ['parcels']);
});

test('a self-crossing polygon is explained and cannot be finished', async () => {
  await startDrawing(app, 'parcels');
  await tapMap(app, SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]);
  await app.waitFor(/The outline crosses itself/);
  expect(await app.find('Done').isDisabled()).toBe(true);
  await closeTool();
});

test('the contrast mask darkens by 60% all but the drawn shape', async () => {
  await startDrawing(app, 'parcels');
  await tapMap(app, ...SQUARE);
  await waitForVertices(app, 4);
  const points = [await getMapPoint(app, [0, -80]), await getMapPoint(app, [-90, 60])];
  const readReds = async () => {
    const image = await app.readPixels(CANVAS);
    return points.map(point => image.getPixel(point)[0]);
  };
  const [, outside] = await readReds();
  await app.tap('Contrast mask');
  await waitUntil(async () => {
    const [maskedInside, maskedOutside] = await readReds();
    expect([maskedInside > 200, maskedOutside / outside]).toEqual([true, expect.closeTo(0.4, 1)]);
  });
  await app.tap('Contrast mask');
  await closeTool();
});

test('Back and a rotation keep a half-drawn shape', async () => {
  await startDrawing(app, 'parcels');
  await tapMap(app, SQUARE[0], SQUARE[1]);
  await waitForVertices(app, 2);
  await app.pressBack();
  const {width, height} = app.page.viewportSize();
  await app.page.setViewportSize({width: height, height: width});
  await app.tap('Resume');
  await app.waitFor('Vertices: 2');
  await app.page.setViewportSize({width, height});
  await closeTool();
});

test('a polygon drawn in a layer with a thematic map takes the class of its attributes', async () => {
  await app.run(addThematicColors, {
    layerId: parcels.id,
    fieldName: 'land_use',
    colors: {orchard: '#ff00ff'},
  });
  await startDrawing(app, 'parcels');
  await tapMap(app, ...SQUARE);
  await app.waitFor('Area: 400 m²');
  await app.tap('Done');
  await app.type('land_use', 'orchard');
  await app.tap('Save');
  await app.waitFor('Feature added');
  await waitUntil(async () => (await app.readPixels(CANVAS)).countPixels('#ff00ff') > 5000);
});

test('a vertex is typed as coordinates and the next as azimuth and distance', async () => {
  await startDrawing(app, 'parcels');
  await app.tap('Type a position');
  await app.type('Easting (E)', '484000,25');
  await app.type('Northing (N)', '6105900');
  await app.tap('Add point');
  await waitForVertices(app, 1);
  await app.tap('Type a position');
  await app.tap('Azimuth, distance');
  await app.type('Azimuth', '90');
  await app.type('Distance', '12.5');
  await app.tap('Add point');
  expect(await waitForVertices(app, 2)).toEqual([
    [484000.25, 6105900],
    [expect.closeTo(484012.75), expect.closeTo(6105900)],
  ]);
  await closeTool();
});

test('a poor location asks before it becomes a vertex', async () => {
  await app.setPosition({longitude: 38.75, latitude: 55.1, accuracyMeters: 40});
  await startDrawing(app, 'parcels');
  await app.tap('Use my location');
  await app.waitFor(/^Accuracy ± 40 m/);
  await app.tap('Use anyway');
  expect(await waitForVertices(app, 1)).toEqual([
    TOWN_CENTER.map(value => expect.closeTo(value, 1)),
  ]);
  await closeTool();
});

test('a point of a new layer and its half-filled form survive a restart', async () => {
  await centerMap(app, TOWN_CENTER);
  await app.tap('Draw');
  await app.tap('New layer');
  await app.type('Name', 'Trees');
  await app.tap('Create');
  await app.tap('Add point');
  await app.tap('Done');
  await app.type('name', 'Дуб');
  await waitForVertices(app, 1);
  await app.restart();
  await app.tap(/^Town/);
  await app.tap('Save');
  await app.waitFor('Feature added');
  expect(await readNewestFeature(app, 'Trees')).toMatchObject({
    geometry: {coordinates: TOWN_CENTER},
    attributes: {name: 'Дуб'},
  });
});
