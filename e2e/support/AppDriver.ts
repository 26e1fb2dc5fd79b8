import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {FlatNamespace, TFunction} from 'i18next';
import {type Browser, errors, type Locator, type Page} from 'playwright-core';
import type {NodeServices} from '../../dev/node/createNodeServices';
import type {PreviewAction} from '../../dev/preview/defineAction';
import {type DeviceName, DEVICES} from '../../dev/preview/devices';
import {type PreviewServer, startPreviewServer} from '../../dev/preview/server/startPreviewServer';
import type {SimulatedPosition} from '../../dev/simulatedDevice';
import {i18n, type Language} from '../../src/i18n/instance';
import {ScreenImage} from './ScreenImage';
import {type Point, Touchscreen} from './Touchscreen';
import {DEFAULT_TIMEOUT_MS} from './waitUntil';

export interface AppOptions {
  device?: DeviceName;
  /** The system language. */
  language?: Language;
  /** Device pixels for each CSS pixel; 1 by default, which draws fastest. */
  pixelRatio?: number;
  isLocationDenied?: boolean;
}

/** An accessibility label, a text or a placeholder (a string must match whole), or a locator. */
export type Target = string | RegExp | Locator;

const LOCALES = {en: 'en-US', ru: 'ru-RU'};
const EXPOSED_SELECTOR = ':not([aria-hidden="true"], [aria-hidden="true"] *):visible';
/** Chromium's own report of an HTTP failure, which the app handles. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

/** Operates one installation of the app in the preview as a user would. */
export class AppDriver {
  private readonly consoleErrors: string[] = [];
  private isOnline = true;

  private constructor(
    readonly page: Page,
    readonly touch: Touchscreen,
    readonly options: Required<AppOptions>,
    private readonly server: PreviewServer,
    private readonly stateDirectory: string,
  ) {
    page.setDefaultTimeout(DEFAULT_TIMEOUT_MS);
    page.on('pageerror', error => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** Prepares an empty installation, which `restart` launches. */
  static async create(browser: Browser, options: AppOptions): Promise<AppDriver> {
    const {device = 'phone', language = 'en', pixelRatio = 1, isLocationDenied = false} = options;
    const stateDirectory = mkdtempSync(path.join(tmpdir(), 'mensula-e2e-'));
    const server = await startPreviewServer({stateDirectory, locale: LOCALES[language]});
    const page = await browser.newPage({
      viewport: {width: DEVICES[device].width, height: DEVICES[device].height},
      deviceScaleFactor: pixelRatio,
      locale: LOCALES[language],
      hasTouch: true,
      isMobile: true,
    });
    const touch = new Touchscreen(await page.context().newCDPSession(page));
    const allOptions = {device, language, pixelRatio, isLocationDenied};
    return new AppDriver(page, touch, allOptions, server, stateDirectory);
  }

  /** Returns the app's `t` for `namespace` in the system language. */
  getTranslator<Namespace extends FlatNamespace>(namespace: Namespace): TFunction<Namespace> {
    return i18n.getFixedT(this.options.language, namespace);
  }

  /** The Node stand-ins: `share.sharedFiles`, `documentPicker.savedFiles`, `files` and so on. */
  get services(): Pick<
    NodeServices,
    'documentPicker' | 'files' | 'secrets' | 'settings' | 'share'
  > {
    return this.server.services;
  }

  /** Ends the app without notice and launches it again on the same data. */
  async restart(): Promise<void> {
    const query = [
      `device=${this.options.device}`,
      this.isOnline ? '' : 'offline',
      this.options.isLocationDenied ? 'denyLocation' : '',
    ];
    await this.page.goto(`${this.server.url}/app?${query.join('&')}`);
    await this.page.waitForFunction('window.preview?.getContext().then(() => true)');
  }

  /** Locates every match that is visible and not hidden from screen readers. */
  findAll(target: Target): Locator {
    if (typeof target !== 'string' && 'locator' in target) {
      return target;
    }
    return this.page
      .getByLabel(target, {exact: true})
      .or(this.page.getByText(target, {exact: true}))
      .or(this.page.getByPlaceholder(target, {exact: true}))
      .and(this.page.locator(EXPOSED_SELECTOR));
  }

  /** Locates the last match, which is the topmost one when a sheet is open. */
  find(target: Target): Locator {
    return this.findAll(target).last();
  }

  async waitFor(target: Target): Promise<void> {
    await this.find(target).waitFor();
  }

  async waitForAbsence(target: Target): Promise<void> {
    await this.find(target).waitFor({state: 'hidden'});
  }

  /** Waits until nothing visible is `aria-busy`, such as a map being drawn. False on timeout. */
  async waitForIdle(timeoutMs = DEFAULT_TIMEOUT_MS): Promise<boolean> {
    const busyElement = this.page.locator(`[aria-busy="true"]${EXPOSED_SELECTOR}`).first();
    try {
      await busyElement.waitFor({state: 'hidden', timeout: timeoutMs});
      return true;
    } catch (error) {
      if (error instanceof errors.TimeoutError) {
        return false;
      }
      throw error;
    }
  }

  /** Waits until `target` is enabled, at rest and uncovered, then taps it. */
  async tap(target: Target): Promise<void> {
    await this.find(target).tap();
  }

  async longPress(target: Target): Promise<void> {
    await this.find(target).tap({trial: true});
    await this.touch.longPress(await this.getCenter(target));
  }

  /** Replaces the text of the field that `target` labels. */
  async type(target: Target, text: string): Promise<void> {
    await this.findAll(target).and(this.page.locator('input, textarea')).last().fill(text);
  }

  /** Presses Android's Back button. */
  async pressBack(): Promise<void> {
    await this.page.keyboard.press('Escape');
  }

  async getBounds(target: Target): Promise<Point & {width: number; height: number}> {
    const bounds = await this.find(target).boundingBox();
    if (!bounds) {
      throw new Error(`${target} is not visible`);
    }
    return bounds;
  }

  async getCenter(target: Target): Promise<Point> {
    const {x, y, width, height} = await this.getBounds(target);
    return {x: x + width / 2, y: y + height / 2};
  }

  /** Once idle, reads what the user sees within the bounds of `target`, or on the whole screen. */
  async readPixels(target?: Target): Promise<ScreenImage> {
    await this.waitForIdle();
    const bounds = target ? await this.getBounds(target) : undefined;
    const clip = bounds && {...bounds, x: Math.round(bounds.x), y: Math.round(bounds.y)};
    const png = await this.page.screenshot({clip, scale: 'css'});
    return new ScreenImage(png, clip ?? {x: 0, y: 0});
  }

  /** Sets the files that the next system picker returns. */
  queueFiles(absolutePaths: string[]): void {
    this.services.documentPicker.queueFiles(absolutePaths);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    await this.page.evaluate(value => window.preview.network.setOnline(value), isOnline);
  }

  /** Shows or hides the stand-in for the on-screen keyboard, which a focused field never opens. */
  async setKeyboardVisible(isVisible: boolean): Promise<void> {
    await this.page.evaluate(value => window.preview.keyboard.setVisible(value), isVisible);
  }

  async setPosition(position: SimulatedPosition | null): Promise<void> {
    await this.page.evaluate(value => window.preview.location.setPosition(value), position);
  }

  /** Reports the death of the process of every mounted WebView, the engine's included. */
  async terminateWebViews(): Promise<void> {
    for (const frame of await this.page.locator('iframe').all()) {
      await frame.dispatchEvent('terminate');
    }
  }

  /** Runs an action of `dev/preview/actions` on the app's stores, to set a scene quickly. */
  async run<Parameters, Result>(
    action: PreviewAction<Parameters, Result>,
    ...[parameters]: Parameters extends void ? [] : [Parameters]
  ): Promise<Result> {
    const call: [string, unknown] = [action.name, parameters];
    const result = this.page.evaluate(
      ([name, value]) => window.preview.runAction(name, value),
      call,
    );
    return result as Promise<Result>;
  }

  /** Returns and forgets the errors logged so far. A test that expects one calls this. */
  takeConsoleErrors(): string[] {
    return this.consoleErrors.splice(0);
  }

  async close(): Promise<void> {
    await this.page.close();
    await this.server.close();
    rmSync(this.stateDirectory, {recursive: true, force: true, maxRetries: 3});
  }
}
