import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import type {Page} from 'playwright-core';
import type {AppDriver} from '../e2e/support/AppDriver';
import {findClippedTexts, findControlDefects, isFieldFocused} from './preview/actions/audit';

const IDLE_TIMEOUT_MS = 10_000;
const SETTLE_INTERVAL_MS = 250;
const MAX_SETTLE_ATTEMPTS = 6;

/** Saves the first screenshot that equals the one before it, or the last of `maxAttemptCount`. */
async function saveSettledScreenshot(page: Page, filePath: string, maxAttemptCount: number) {
  let previous: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < maxAttemptCount; attempt++) {
    await setTimeout(SETTLE_INTERVAL_MS);
    const current = await page.screenshot();
    if (current.equals(previous)) {
      break;
    }
    previous = current;
  }
  writeFileSync(filePath, previous);
  console.log(filePath);
}

async function saveKeyboardScreenshot(app: AppDriver, filePath: string): Promise<void> {
  await app.setKeyboardVisible(true);
  await setTimeout(SETTLE_INTERVAL_MS);
  await saveSettledScreenshot(app.page, filePath, 1);
  await app.setKeyboardVisible(false);
}

/**
 * Saves the screen as `<name>.png` and, if a field has the focus, as `<name>-keyboard.png`. Prints
 * the clipped texts, which may be a user's own, and returns the defects of the controls.
 */
export async function captureScreen(
  app: AppDriver,
  directory: string,
  name: string,
): Promise<string[]> {
  // A screen that is still mounting is not busy yet.
  await setTimeout(SETTLE_INTERVAL_MS);
  // A working state never becomes idle, and its spinner never settles.
  const isWorking = name.endsWith('-working');
  if (!isWorking) {
    await app.waitForIdle(IDLE_TIMEOUT_MS);
  }
  const filePath = path.join(directory, `${name}.png`);
  await saveSettledScreenshot(app.page, filePath, isWorking ? 2 : MAX_SETTLE_ATTEMPTS);
  for (const text of new Set(await app.run(findClippedTexts))) {
    console.log(`${filePath}: clipped text: ${text}`);
  }
  const defects = await app.run(findControlDefects);
  if (await app.run(isFieldFocused)) {
    await saveKeyboardScreenshot(app, path.join(directory, `${name}-keyboard.png`));
  }
  return [...new Set(defects)];
}
