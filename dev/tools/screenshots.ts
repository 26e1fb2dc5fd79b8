import {mkdirSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import type {Browser} from 'playwright-core';
import {AppDriver, type AppOptions} from '../../e2e/support/AppDriver';
import {getErrorMessage} from '../../src/model/errors/AppError';
import {captureScreen} from '../captureScreen';
import {launchChromium} from '../node/launchChromium';
import {buildPreview} from '../preview/buildPreview';
import {type DeviceName, DEVICES} from '../preview/devices';
import {PROJECT_DIRECTORY} from '../projectPaths';
import type {ScreenshotScenario, ScreenshotScenarios} from '../screenshotScenario';

const USAGE = `Usage: npm run screenshots -- OUTPUT_DIRECTORY [FILTER] [options]
  FILTER          regular expression for "<file>/<scenario>" in dev/screenshots
  --device        comma-separated list of ${Object.keys(DEVICES).join(', ')} (default phone,tablet)
  --language      comma-separated list of en, ru (default en,ru)
  --pixel-ratio   device pixels for each CSS pixel (default 2)
  --jobs          number of scenarios that run at once (default 2)`;
const SCENARIO_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/screenshots');
const STEP_TIMEOUT_MS = 60_000;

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
    .filter(([name]) => new RegExp(filter).test(name));
}

/** Returns the scenario's errors. When it throws, the screen is saved as `failed-<name>.png`. */
async function runScenario(
  browser: Browser,
  [scenarioName, scenario]: [string, ScreenshotScenario],
  options: AppOptions,
  outputDirectory: string,
): Promise<string[]> {
  const app = await AppDriver.create(browser, options);
  app.page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const errors: string[] = [];
  try {
    await app.restart();
    await scenario(app, async name => {
      const defects = await captureScreen(app, outputDirectory, name);
      errors.push(...defects.map(defect => `${name}: ${defect}`));
    });
  } catch (error) {
    errors.push(getErrorMessage(error));
    const fileName = `failed-${scenarioName.replace(/\W+/g, '-')}.png`;
    await app.page.screenshot({path: path.join(outputDirectory, fileName)});
  } finally {
    await app.close();
  }
  return [...errors, ...app.takeConsoleErrors()];
}

function parseOptions() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      device: {type: 'string', default: 'phone,tablet'},
      language: {type: 'string', default: 'en,ru'},
      'pixel-ratio': {type: 'string', default: '2'},
      jobs: {type: 'string', default: '2'},
    },
  });
  const [outputDirectory, filter = ''] = positionals;
  const devices = values.device.split(',') as DeviceName[];
  const languages = values.language.split(',') as ('en' | 'ru')[];
  const pixelRatio = Number(values['pixel-ratio']);
  const jobCount = Number(values.jobs);
  const areOptionsValid =
    devices.every(device => device in DEVICES) &&
    languages.every(language => ['en', 'ru'].includes(language)) &&
    pixelRatio > 0 &&
    jobCount >= 1;
  if (!outputDirectory || !areOptionsValid) {
    throw new Error(USAGE);
  }
  return {outputDirectory, filter, devices, languages, pixelRatio, jobCount};
}

async function writeScreenshots(): Promise<void> {
  const {outputDirectory, filter, devices, languages, pixelRatio, jobCount} = parseOptions();
  const scenarios = loadScenarios(filter);
  if (scenarios.length === 0) {
    throw new Error(`No scenario matches "${filter}"`);
  }
  const queue = devices.flatMap(device =>
    languages.flatMap(language => scenarios.map(scenario => ({device, language, scenario}))),
  );
  await buildPreview('production');
  const browser = await launchChromium();

  async function drainQueue(): Promise<void> {
    for (let job = queue.shift(); job; job = queue.shift()) {
      const {device, language, scenario} = job;
      const directory = path.resolve(outputDirectory, device, language);
      mkdirSync(directory, {recursive: true});
      const options = {device, language, pixelRatio};
      for (const error of await runScenario(browser, scenario, options, directory)) {
        console.error(`FAILED ${scenario[0]} (${device}, ${language}): ${error}`);
        process.exitCode = 1;
      }
    }
  }

  try {
    await Promise.all(Array.from({length: jobCount}, drainQueue));
  } finally {
    await browser.close();
  }
}

writeScreenshots().catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
