import {
  getActiveTool,
  getMapSelection,
  readLayerFeatures,
  revertLastEdit,
} from '../../dev/preview/actions/editing';
import {openApp, waitUntil} from '../support';
import {centerMap, getMapPoint, METERS_PER_DP, openTown, tapMap} from './steps';

/** The south-east corner of parcel 430, which lies up and to the left of it. */
const CORNER = [484241.88, 6105945.55];
const PARCEL_ID = 430;
const PARCEL_TITLE = '50:57:0010033:430';
const IN_YARD = [-16, -16];
const IN_BUILDING = [-100, -90];

let app;
let layerId;

const readParcel = async () =>
  (await app.run(readLayerFeatures, {layerId, featureIds: [PARCEL_ID]}))[0];

async function editVerticesAt(position) {
  await tapMap(app, IN_YARD);
  await app.tap('Edit vertices');
  await app.waitFor('Delete vertex');
  await centerMap(app, position);
}

async function saveShape() {
  await app.tap('Done');
  await waitUntil(async () => (await app.run(getActiveTool)) === null);
}

beforeAll(async () => {
  app = await openApp();
  [{id: layerId}] = await openTown(app, ['parcels', 'buildings'], CORNER);
});

afterEach(async () => {
  await app.run(revertLastEdit);
  await centerMap(app, CORNER);
});

test('a tap on overlapping features lists them, and one is edited in its sheet', async () => {
  await tapMap(app, IN_BUILDING);
  await app.waitFor('2 features');
  await app.tap(PARCEL_TITLE);
  await app.tap('Edit attributes');
  await app.type('pop', '77');
  await app.tap('Save');
  await app.waitFor('Attributes saved');
  await app.waitFor('77');
  expect((await readParcel()).attributes.pop).toBe(77);
});

test('a dragged vertex is saved where it was dropped', async () => {
  await tapMap(app, IN_YARD);
  await app.tap('Edit vertices');
  await app.tap('Snapping');
  await centerMap(app, CORNER);
  await app.touch.drag([await getMapPoint(app, [0, 0]), await getMapPoint(app, [40, 0])]);
  await waitUntil(async () => (await app.run(getActiveTool)).edits.length === 1);
  await app.tap('Done');
  await app.waitFor('Shape saved');
  const expected = [CORNER[0] + 40 * METERS_PER_DP, CORNER[1]];
  expect((await readParcel()).geometry.coordinates[0]).toContainEqual(
    expected.map(value => expect.closeTo(value, 0)),
  );
});

test('a tap on a midpoint inserts a vertex there', async () => {
  const [ring] = (await readParcel()).geometry.coordinates;
  // Only a side as long as this one has room for a midpoint handle.
  const midpoint = [0, 1].map(axis => (ring[3][axis] + ring[4][axis]) / 2);
  await editVerticesAt(midpoint);

  await tapMap(app, [0, 0]);

  await saveShape();
  expect((await readParcel()).geometry.coordinates[0]).toEqual([
    ...ring.slice(0, 4),
    midpoint.map(value => expect.closeTo(value)),
    ...ring.slice(4),
  ]);
});

test('the selected vertex is deleted', async () => {
  const [ring] = (await readParcel()).geometry.coordinates;
  await editVerticesAt(ring[1]);
  await tapMap(app, [0, 0]);

  await app.tap('Delete vertex');

  await saveShape();
  expect((await readParcel()).geometry.coordinates[0]).toEqual([ring[0], ...ring.slice(2)]);
});

test('the features in a rectangle are moved by an azimuth and a distance', async () => {
  const [x, y] = (await readParcel()).geometry.coordinates[0][0];
  await app.tap('Select');
  await app.tap('Rectangle');
  await app.touch.drag([await getMapPoint(app, [-30, -24]), await getMapPoint(app, [-10, -10])]);
  await app.tap('1 selected');
  expect(await app.run(getMapSelection)).toEqual({[layerId]: [PARCEL_ID]});
  await app.tap('Move');
  await app.tap('Type a position');
  await app.tap('Azimuth, distance');
  await app.type('Azimuth', '0');
  await app.type('Distance', '5');
  await app.tap('Move');
  await app.waitFor('Moved');
  expect((await readParcel()).geometry.coordinates[0][0]).toEqual([
    expect.closeTo(x),
    expect.closeTo(y + 5),
  ]);
});

test('merged features keep the attributes of the chosen one', async () => {
  await app.tap('Select');
  await app.tap('Rectangle');
  await app.touch.drag([await getMapPoint(app, [-30, -24]), await getMapPoint(app, [75, -10])]);
  await app.tap('2 selected');
  const featureIds = (await app.run(getMapSelection))[layerId];
  await app.tap('Merge');
  await app.tap(PARCEL_TITLE);

  await app.tap('Merge');

  await app.waitFor('Features merged');
  const features = await app.run(readLayerFeatures, {layerId, featureIds});
  expect(features.map(feature => feature.attributes.cad_num)).toEqual([PARCEL_TITLE]);
});
