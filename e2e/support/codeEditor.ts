import type {FrameLocator} from 'playwright-core';
import type {AppDriver} from './AppDriver';

/** Locates the page of the topmost code editor. */
export function findEditor(app: AppDriver): FrameLocator {
  return app.page.locator('iframe[src$="editor.html"]:visible').last().contentFrame();
}

/** Taps the editor and replaces its text, as pasting would. */
export async function replaceCode(app: AppDriver, code: string): Promise<void> {
  await findEditor(app).locator('.monaco-editor').tap();
  await app.page.keyboard.press('Control+A');
  await app.page.keyboard.insertText(code);
}

/** Returns the lines on the screen, with wrapped lines broken as they are shown. */
export async function readCode(app: AppDriver): Promise<string> {
  const lines = await findEditor(app)
    .locator('.view-line')
    .evaluateAll(elements =>
      elements.map(element => [(element as HTMLElement).offsetTop, element.textContent] as const),
    );
  return lines
    .sort(([firstTop], [secondTop]) => firstTop - secondTop)
    .map(([, text]) => text?.replace(/\u00a0/g, ' '))
    .join('\n');
}
