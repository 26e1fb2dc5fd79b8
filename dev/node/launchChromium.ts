import {existsSync} from 'node:fs';
import path from 'node:path';
import {type Browser, chromium, type LaunchOptions} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_EXECUTABLES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
/**
 * The address bar's popups take a second of CPU time for each window, even headless. The switch
 * replaces Playwright's own list, so the features that tests need off are repeated.
 */
const DISABLED_FEATURES = [
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'AimEnabled', 'LensOverlay', 'MediaRouter'],
  ...['OptimizationHints', 'NetworkTimeServiceQuerying', 'PreconnectToSearch', 'HttpsUpgrades'],
  ...['HttpsFirstBalancedModeAutoEnable', 'DestroyProfileOnBrowserClose', 'PaintHolding'],
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'AvoidCorsURLLoaderRestartOnRedirect'],
];

/** Returns `CHROMIUM_PATH`, or else the first Chromium or Chrome on `PATH`. */
function findChromium(): string {
  if (process.env.CHROMIUM_PATH) {
    return process.env.CHROMIUM_PATH;
  }
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  )
    .concat(MACOS_EXECUTABLES)
    .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Launches the system's Chromium, headless unless `options` says otherwise. */
export function launchChromium(options: LaunchOptions = {}): Promise<Browser> {
  const args = [`--disable-features=${DISABLED_FEATURES.join()}`, ...(options.args ?? [])];
  return chromium.launch({executablePath: findChromium(), ...options, args});
}
