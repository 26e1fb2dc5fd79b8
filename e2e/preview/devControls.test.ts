import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {Browser, Page} from 'playwright-core';
import {launchChromium} from '../../dev/node/launchChromium';
import {type PreviewServer, startPreviewServer} from '../../dev/preview/server/startPreviewServer';
import {DEFAULT_TIMEOUT_MS} from '../support/waitUntil';

let stateDirectory: string;
let server: PreviewServer;
let browser: Browser;
let page: Page;

beforeAll(async () => {
  stateDirectory = mkdtempSync(path.join(tmpdir(), 'mensula-e2e-'));
  server = await startPreviewServer({stateDirectory, isInteractive: true});
  browser = await launchChromium();
  page = await browser.newPage({locale: 'en-US', viewport: {width: 1280, height: 900}});
  page.setDefaultTimeout(2 * DEFAULT_TIMEOUT_MS);
});

afterAll(async () => {
  await browser.close();
  await server.close();
  rmSync(stateDirectory, {recursive: true, maxRetries: 3});
});

test('the demo workspace loads from its control', async () => {
  await page.goto(server.url);
  await page.getByRole('button', {name: 'Load demo workspace'}).click();
  await page.locator('button[name=loadDemo]:enabled').waitFor();

  expect(await page.locator('output').innerText()).toBe('');
  await page.frameLocator('iframe').getByText('9 layers', {exact: true}).last().waitFor();
});
