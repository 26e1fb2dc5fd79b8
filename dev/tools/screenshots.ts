import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import type {Browser, Page} from 'playwright-core';
import {AppDriver, type AppOptions} from '../../e2e/support/AppDriver';
import {getErrorMessage} from '../../src/model/errors/AppError';
import {launchChromium} from '../node/launchChromium';
import {buildPreview} from '../preview/buildPreview';
import {type DeviceName, DEVICES} from '../preview/devices';
import {PROJECT_DIRECTORY} from '../projectPaths';
import type {ScreenshotScenario, ScreenshotScenarios} from '../screenshotScenario';

const USAGE = `Usage: npm run screenshots -- OUTPUT_DIRECTORY [FILTER] [options]
  FILTER          part of "<file>/<scenario>" in dev/screenshots
  --device        comma-separated list of ${Object.keys(DEVICES).join(', ')} (default phone,tablet)
  --language      comma-separated list of en, ru (default en,ru)
  --pixel-ratio   device pixels for each CSS pixel (default 2)`;
const SCENARIO_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/screenshots');
const IDLE_TIMEOUT_MS = 10_000;
const SETTLE_INTERVAL_MS = 300;
const MAX_SETTLE_ATTEMPTS = 6;

function loadScenarios(filter: string): [string, ScreenshotScenario][] {
  return readdirSync(SCENARIO_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => {
      const exported: {scenarios?: ScreenshotScenarios} = require(path.join(
        SCENARIO_DIRECTORY,
        fileName,
      ));
      return Object.entries(exported.scenarios ?? {}).map(
        ([name, scenario]): [string, ScreenshotScenario] => [
          `${path.parse(fileName).name}/${name}`,
          scenario,
        ],
      );
    })
    .filter(([name]) => name.includes(filter));
}

/** Returns the first screenshot that equals the one before it, or the last of an animation. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let previous: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await setTimeout(SETTLE_INTERVAL_MS);
    const current = await page.screenshot();
    if (current.equals(previous)) {
      break;
    }
    previous = current;
  }
  return previous;
}

/** Returns the scenario's errors. When it throws, the screen is saved as `failed-<name>.png`. */
async function runScenario(
  browser: Browser,
  [scenarioName, scenario]: [string, ScreenshotScenario],
  options: AppOptions,
  outputDirectory: string,
): Promise<string[]> {
  const app = await AppDriver.create(browser, options);
  async function capture(name: string) {
    const filePath = path.join(outputDirectory, `${name}.png`);
    // A screen that is still mounting is not busy yet.
    await setTimeout(SETTLE_INTERVAL_MS);
    // A working state never becomes idle.
    if (!name.endsWith('-working')) {
      await app.waitForIdle(IDLE_TIMEOUT_MS);
    }
    writeFileSync(filePath, await takeSettledScreenshot(app.page));
    console.log(filePath);
  }
  try {
    await app.restart();
    await scenario(app, capture);
    return app.takeConsoleErrors();
  } catch (error) {
    await capture(`failed-${scenarioName.replace(/\W+/g, '-')}`);
    return [getErrorMessage(error), ...app.takeConsoleErrors()];
  } finally {
    await app.close();
  }
}

function parseOptions() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      device: {type: 'string', default: 'phone,tablet'},
      language: {type: 'string', default: 'en,ru'},
      'pixel-ratio': {type: 'string', default: '2'},
    },
  });
  const [outputDirectory, filter = ''] = positionals;
  const devices = values.device.split(',') as DeviceName[];
  const languages = values.language.split(',') as ('en' | 'ru')[];
  const pixelRatio = Number(values['pixel-ratio']);
  const areOptionsValid =
    devices.every(device => device in DEVICES) &&
    languages.every(language => ['en', 'ru'].includes(language)) &&
    pixelRatio > 0;
  if (!outputDirectory || !areOptionsValid) {
    throw new Error(USAGE);
  }
  return {outputDirectory, filter, devices, languages, pixelRatio};
}

async function writeScreenshots(): Promise<void> {
  const {outputDirectory, filter, devices, languages, pixelRatio} = parseOptions();
  const scenarios = loadScenarios(filter);
  if (scenarios.length === 0) {
    throw new Error(`No scenario matches "${filter}"`);
  }
  await buildPreview();
  const browser = await launchChromium();
  try {
    for (const device of devices) {
      for (const language of languages) {
        const directory = path.resolve(outputDirectory, device, language);
        mkdirSync(directory, {recursive: true});
        for (const scenario of scenarios) {
          const options = {device, language, pixelRatio};
          for (const error of await runScenario(browser, scenario, options, directory)) {
            console.error(`FAILED ${scenario[0]} (${device}, ${language}): ${error}`);
            process.exitCode = 1;
          }
        }
      }
    }
  } finally {
    await browser.close();
  }
}

writeScreenshots().catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
