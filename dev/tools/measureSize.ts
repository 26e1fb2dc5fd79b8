/** Usage: npm run test:size -- [--browser NAME]... [--only SCENARIO]... [--data DIRECTORY] */
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {buildEngine} from '../../scripts/buildEngine';
import {launchWebViewBrowser} from '../headless/headlessWebView';
import {HeadlessApp} from '../headless/openHeadlessApp';
import {WebKitBrowser} from '../headless/WebKitBrowser';
import type {WebViewBrowser} from '../headless/WebViewBrowser';
import {measurePeakMemory} from '../size/memoryUse';
import {scenarios} from '../size/scenarios';

const MAX_ENGINE_MEGABYTES = 700;
/** Without `zip`, which exceeds the limit in WebKit: see docs/size.md. */
const DEFAULT_SCENARIO_NAMES = ['shapefile', 'points', 'geotiff', 'workspaces'];
const GENERATOR_PATH = path.join(__dirname, '../size/generate.py');
const launchers: Record<string, () => Promise<WebViewBrowser>> = {
  chromium: launchWebViewBrowser,
  webkit: WebKitBrowser.launch,
};

async function runScenario(browserName: string, name: string, dataDirectory: string) {
  async function measureStep(stepName: string, run: () => Promise<unknown>): Promise<void> {
    const startTime = performance.now();
    const {engineMegabytes, browserMegabytes, appMegabytes} = await measurePeakMemory(run);
    const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
    const isOverLimit = engineMegabytes > MAX_ENGINE_MEGABYTES;
    console.log(
      `${browserName} ${name}, ${stepName}: ${seconds} s, engine ${engineMegabytes} MB, ` +
        `browser ${browserMegabytes} MB, app ${appMegabytes} MB${
          isOverLimit ? ', OVER THE LIMIT' : ''
        }`,
    );
    if (isOverLimit) {
      process.exitCode = 1;
    }
  }
  const app = new HeadlessApp(await launchers[browserName](), {});
  try {
    await app.start();
    await scenarios[name]({app, dataDirectory, measureStep});
  } finally {
    await app.close();
  }
}

function chooseNames(option: string, names: string[] | undefined, choices: object): string[] {
  const unknownName = names?.find(name => !(name in choices));
  if (unknownName) {
    throw new Error(`--${option} must be one of ${Object.keys(choices)}, got ${unknownName}`);
  }
  return names ?? Object.keys(choices);
}

async function measureSize(): Promise<void> {
  const {values} = parseArgs({
    options: {
      browser: {type: 'string', multiple: true},
      only: {type: 'string', multiple: true},
      data: {type: 'string'},
    },
  });
  const browserNames = chooseNames('browser', values.browser, launchers);
  const scenarioNames = chooseNames('only', values.only ?? DEFAULT_SCENARIO_NAMES, scenarios);
  const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'mensula-size-'));
  try {
    if (!values.data) {
      execFileSync('/usr/bin/python3', ['-B', GENERATOR_PATH, temporaryDirectory]);
    }
    await buildEngine();
    for (const browserName of browserNames) {
      for (const name of scenarioNames) {
        await runScenario(browserName, name, values.data ?? temporaryDirectory);
      }
    }
  } finally {
    rmSync(temporaryDirectory, {recursive: true});
  }
}

measureSize().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
