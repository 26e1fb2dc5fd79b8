import path from 'node:path';
import {afterAll, afterEach, beforeEach} from '@jest/globals';
import type {Browser} from 'playwright-core';
import {launchChromium} from '../../dev/node/launchChromium';
import {PROJECT_DIRECTORY} from '../../dev/projectPaths';
import {AppDriver, type AppOptions} from './AppDriver';

export type {AppDriver} from './AppDriver';
export {getSampleFiles} from './sampleData';
export {waitUntil} from './waitUntil';

declare global {
  var failedTestName: string | undefined;
}

const FAILURE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/e2e-failures');

const openApps: AppDriver[] = [];
let sharedAppCount = 0;
let pendingBrowser: Promise<Browser> | undefined;

/**
 * Launches the app with an empty data directory. It is closed after the test, or after the file
 * when opened in `beforeAll`. A console error fails the test.
 */
export async function openApp(options: AppOptions = {}): Promise<AppDriver> {
  pendingBrowser ??= launchChromium();
  const app = await AppDriver.create(await pendingBrowser, options);
  openApps.push(app);
  await app.restart();
  return app;
}

async function saveFailureScreenshot(app: AppDriver, testName: string): Promise<void> {
  const filePath = path.join(FAILURE_DIRECTORY, `${testName.replace(/\W+/g, '-')}.png`);
  await app.page.screenshot({path: filePath});
  process.stderr.write(`Screenshot of the failure: ${filePath}\n`);
}

beforeEach(() => {
  sharedAppCount = openApps.length;
});

afterEach(async () => {
  const consoleErrors = openApps.flatMap(app => app.takeConsoleErrors());
  try {
    if (failedTestName && openApps.length > 0) {
      await saveFailureScreenshot(openApps[openApps.length - 1], failedTestName);
    }
  } finally {
    await Promise.all(openApps.splice(sharedAppCount).map(app => app.close()));
  }
  if (consoleErrors.length > 0) {
    throw new Error(`The app logged errors:\n${consoleErrors.join('\n')}`);
  }
});

afterAll(async () => {
  await Promise.all(openApps.map(app => app.close()));
  await (await pendingBrowser)?.close();
});
