import {getMapSelection, revertLastEdit} from '../../dev/preview/actions/editing';
import {getLayers} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil} from '../support';
import {centerMap, openTown, readNewestFeature, startDrawing, tapMap, TOWN_CENTER} from './steps';

/** 40 by 40 m, on the empty central square. */
const SQUARE = [
  [-80, -160],
  [80, -160],
  [80, 0],
  [-80, 0],
];
const INNER_TRIANGLE = [
  [-40, -120],
  [40, -120],
  [-40, -40],
];
const IN_SQUARE = [50, -110];

let app;
let parcels;

const countParcels = async () => (await app.run(getLayers))[0].featureCount;

async function startFeatureAction(label) {
  await centerMap(app, TOWN_CENTER);
  await tapMap(app, IN_SQUARE);
  await app.tap('Feature actions');
  await app.tap(label);
  await app.waitFor('Add point');
  await waitUntil(
    async () => (await app.page.getByRole('dialog', {includeHidden: true}).count()) === 0,
  );
  // The feature's sheet panned the map.
  await centerMap(app, TOWN_CENTER);
}

beforeAll(async () => {
  app = await openApp();
  [parcels] = await openTown(app, ['parcels']);
  await startDrawing(app, 'parcels');
  await tapMap(app, ...SQUARE);
  await app.tap('Done');
  await app.tap('Save');
  await app.waitFor('Feature added');
  await app.page.getByRole('dialog', {includeHidden: true}).waitFor({state: 'detached'});
});

test('a polygon within a feature selects it', async () => {
  await app.tap('Select');
  await app.tap('Polygon');
  await tapMap(app, ...INNER_TRIANGLE);
  await app.tap('Select inside');
  await app.waitFor('1 selected');
  expect(await app.run(getMapSelection)).toEqual({[parcels.id]: [parcels.lastFeatureId + 1]});
  await app.tap('Done');
});

test('a hole is cut by tapping its corners', async () => {
  await startFeatureAction('Cut a hole');
  await tapMap(app, ...INNER_TRIANGLE);
  await app.tap('Done');
  await app.waitFor('Hole cut');
  expect((await readNewestFeature(app, 'parcels')).geometry.coordinates).toHaveLength(2);
  await app.run(revertLastEdit);
});

test('a line across a polygon splits it in two', async () => {
  const featureCount = await countParcels();
  await startFeatureAction('Split by a line');
  await tapMap(app, [-120, -80], [120, -80]);
  await app.tap('Done');
  await app.waitFor('Split into pieces');
  expect(await countParcels()).toBe(featureCount + 1);
});
