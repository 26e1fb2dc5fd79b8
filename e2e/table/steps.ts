import type {AppDriver} from '../support/AppDriver';

/** Returns the cell texts of the row whose 1-based position is `rowNumber`. */
export function readRow(app: AppDriver, rowNumber: number): Promise<string[]> {
  return findCells(app, rowNumber).allInnerTexts();
}

export function findCells(app: AppDriver, rowNumber: number) {
  const checkbox = app.page.getByLabel(
    app.getTranslator('table')('rowLabel', {number: rowNumber}),
    {exact: true},
  );
  return app.page.getByRole('row').filter({has: checkbox}).getByRole('cell');
}

export async function selectRows(app: AppDriver, rowNumbers: number[]): Promise<void> {
  for (const number of rowNumbers) {
    await app.tap(app.getTranslator('table')('rowLabel', {number}));
  }
}
