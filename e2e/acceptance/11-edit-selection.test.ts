import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil, type AppDriver} from '../support';
import {readRow, selectRows} from '../table/steps';

const STATUS_COLUMN_INDEX = 4;

function readStatuses(app: AppDriver): Promise<string[]> {
  return Promise.all(
    [1, 2, 3, 4, 5].map(async rowNumber => (await readRow(app, rowNumber))[STATUS_COLUMN_INDEX]),
  );
}

test('status=done for 4 selected rows updates those rows and survives a restart', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['parcels']});
  await app.tap('Table');
  await app.tap('Search in the table');
  await app.type('Search in the table', 'planned');
  await app.waitFor('235 of 862 rows');
  await selectRows(app, [1, 2, 3, 4]);
  await app.tap('Close search');

  await app.tap('Edit selection');
  await app.tap('Field');
  await app.tap('status');
  await app.type('New value', 'done');
  await app.tap('Apply to 4 rows');
  await app.waitFor('4 rows updated');

  await app.restart();
  await app.tap('Town');
  await app.tap('Table');
  await app.tap('Table actions');
  await app.tap('Show only the selection');
  await waitUntil(async () =>
    expect(await readStatuses(app)).toEqual(['done', 'done', 'done', 'done', undefined]),
  );
  await app.tap('Show all');
  await app.tap('Search in the table');
  await app.type('Search in the table', 'planned');
  await app.waitFor('231 of 862 rows · 4 selected');
});
