import {getLayers, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {getSampleFiles, openApp, waitUntil} from '../support';

/** Opens the sample schools over the parcels, and exchanges their longitude and latitude. */
async function openSwappedTable() {
  const app = await openApp({device: 'phone', language: 'en'});
  await app.run(openSampleWorkspace, {datasets: ['parcels']});
  await app.tap('Layers');
  await app.tap('Add data');
  app.queueFiles(getSampleFiles('schools'));
  await app.tap('Choose files');
  await app.tap('Swap axes');
  await app.waitFor(/lands on them with the axes swapped/);
  return app;
}

test('a table with swapped axes is added only after a confirmation', async () => {
  const app = await openSwappedTable();
  await app.tap('Add layer');
  await app.waitFor('Add schools as it is?');
});

test('the suggested swap puts the table in the town', async () => {
  const app = await openSwappedTable();
  await app.tap('Swap');
  await app.waitForAbsence(/lands on them with the axes swapped/);
  await app.tap('Add layer');
  await waitUntil(async () => {
    const schools = (await app.run(getLayers)).find(layer => layer.name === 'schools');
    expect(schools?.bounds?.slice(0, 2)).toEqual([
      expect.closeTo(38.75, 1),
      expect.closeTo(55.1, 1),
    ]);
  });
});
