import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil, type AppDriver} from '../support';
import {findCells, readRow, selectRows} from './steps';

const POP_COLUMN_INDEX = 3;

let app: AppDriver;

async function expectPop(rowNumber: number, expected: string): Promise<void> {
  await waitUntil(async () =>
    expect((await readRow(app, rowNumber))[POP_COLUMN_INDEX]).toBe(expected),
  );
}

beforeAll(async () => {
  app = await openApp({device: 'tablet'});
  await app.run(openSampleWorkspace, {datasets: ['parcels']});
  await app.tap('Table');
});

test('a tap on a row selects it', async () => {
  await app.tap('50:57:0030001:2');

  await app.waitFor('862 rows · 1 selected');
  await app.tap('Clear selection');
});

test('a value of the wrong type is refused under the field', async () => {
  await app.longPress(findCells(app, 1).nth(POP_COLUMN_INDEX));

  await app.type('Value', '1,5');

  await app.waitFor('Enter a whole number');
  expect(await app.page.getByRole('button', {name: 'Save'}).isDisabled()).toBe(true);
  await app.pressBack();
  await app.tap('Discard');
});

test('typed text is kept when discarding is declined', async () => {
  await app.longPress(findCells(app, 1).nth(POP_COLUMN_INDEX));
  await app.type('Value', '77');

  await app.pressBack();
  await app.tap('Keep editing');

  await waitUntil(async () =>
    expect(await app.page.getByRole('textbox', {name: 'Value'}).inputValue()).toBe('77'),
  );
  await app.pressBack();
  await app.tap('Discard');
});

test('a tap in a selected row edits the cell', async () => {
  await selectRows(app, [2]);
  await app.tap(findCells(app, 2).nth(POP_COLUMN_INDEX));

  await app.type('Value', '1 200');
  await app.tap('Save');

  await expectPop(2, '1200');
  await app.tap('Clear selection');
});

test('Undo brings deleted rows back', async () => {
  await selectRows(app, [1, 2]);
  await app.tap('Delete selected features');
  await app.waitFor('860 rows');

  await app.tap('Undo');

  await app.waitFor(/^862 rows/);
  await expectPop(1, '24');
});

test('a column header sorts the rows', async () => {
  await app.tap('pop');

  await app.tap('Sort descending');

  await expectPop(1, '2003');
});
