import {truncateSync} from 'node:fs';
import {MAX_FILE_SIZE_BYTES} from '../../src/model/limits';
import {getSampleFiles, openApp, type AppDriver} from '../support';
import {createWorkspace, NON_EARTH_MIF, TWO_LAYER_GPX, pickFiles, withTemporaryFile} from './steps';

const WELLS_WITHOUT_PRJ = getSampleFiles('wells').filter(filePath => !filePath.endsWith('.prj'));

let app: AppDriver;

beforeAll(async () => {
  app = await openApp();
  await createWorkspace(app, 'Town');
});

test('a file over the size limit is refused with its size', async () => {
  await withTemporaryFile('huge.tif', '', async filePath => {
    truncateSync(filePath, MAX_FILE_SIZE_BYTES + 1);

    await pickFiles(app, [filePath]);

    await app.waitFor(/500 MB/);
  });
  await app.tap('Close');
});

test('skipping a dataset without a projection adds no layer', async () => {
  await pickFiles(app, WELLS_WITHOUT_PRJ);
  await app.waitFor('wells.prj is missing');

  await app.tap('Skip');

  await app.tap('Close');
  await app.waitFor('No layers yet');
});

test('a dataset without a projection is added with the one picked by hand', async () => {
  await pickFiles(app, WELLS_WITHOUT_PRJ);
  await app.tap('Choose projection');

  await app.page.getByRole('textbox').last().fill('32637');
  await app.tap(/UTM zone 37N/);

  await app.waitFor('SHP · UTM 37N · 24 points');
});

test('a recent dataset is added again without the picker', async () => {
  await pickFiles(app, getSampleFiles('districts'));
  await app.waitFor('Actions: districts');
  await app.tap('Add data');

  await app.tap(/^districts\.\w+$/);

  await app.waitFor('Actions: districts_2');
});

test('a NonEarth table takes the projection of the map on request', async () => {
  await withTemporaryFile('plan.mif', NON_EARTH_MIF, async filePath => {
    await pickFiles(app, [filePath]);

    await app.tap('Same as the map: UTM 37N');

    await app.waitFor(/^MIF.* · UTM 37N · 1\spoint$/);
  });
});

test('only the chosen layers of a file are added', async () => {
  await withTemporaryFile('walk.gpx', TWO_LAYER_GPX, async filePath => {
    await pickFiles(app, [filePath]);
    await app.tap(app.page.getByRole('checkbox', {name: /waypoints/}));

    await app.tap('Add 1 layer');

    await app.waitFor('GPX · WGS 84 · 1 line');
    expect(await app.findAll(/^GPX ·/).count()).toBe(1);
  });
});

test('one pick adds its good dataset and names its incomplete one', async () => {
  const incompleteFiles = getSampleFiles('river').filter(filePath => !filePath.endsWith('.map'));

  await pickFiles(app, [...getSampleFiles('parks'), ...incompleteFiles]);

  await app.waitFor('1 layer added');
  await app.waitFor(/river.*\.map/);
});
