import {readFileSync} from 'node:fs';
import {waitUntil, type AppDriver} from '../support';

export const JOB_TIMEOUT_MS = 420_000;

/** Waits until the share sheet has received `fileName`, and returns its path. */
export async function waitForSharedFile(app: AppDriver, fileName: string): Promise<string> {
  const {sharedFiles} = app.services.share;
  await waitUntil(() => expect(sharedFiles.at(-1)?.fileName).toBe(fileName));
  return sharedFiles[sharedFiles.length - 1].absolutePath;
}

/** Exports the open report and checks that the share sheet receives a PDF of one page. */
export async function printReport(app: AppDriver, fileName: string): Promise<void> {
  await app.tap(app.getTranslator('reports')('exportPdf'));
  const pdf = readFileSync(await waitForSharedFile(app, fileName), 'latin1');
  expect(pdf.match(/\/Type\s*\/Page\b/g)).toHaveLength(1);
}

export async function waitForMapColor(app: AppDriver, color: string): Promise<void> {
  const canvas = app.getTranslator('map')('canvas');
  await waitUntil(async () =>
    expect((await app.readPixels(canvas)).countPixels(color, 3)).toBeGreaterThan(500),
  );
}
