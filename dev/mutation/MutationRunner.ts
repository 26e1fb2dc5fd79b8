import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {pathToFileURL} from 'node:url';
import type {Browser, Page, Worker} from 'playwright-core';
import {bundleScript} from '../../scripts/build/buildStep';
import {buildEngine} from '../../scripts/buildEngine';
import {getErrorMessage} from '../../src/model/errors/AppError';
import {launchWebViewBrowser} from '../headless/headlessWebView';
import {measurePeakMemory} from '../size/memoryUse';
import type {MutationBatch, MutationWorkerScope} from './worker';

const TIMEOUT_MS = 10_000;
const MAX_MEMORY_MEGABYTES = 700;

/** Runs batches of inputs in Chromium, and finds the input that exceeds the time or the memory. */
export class MutationRunner {
  private session: {page: Page; worker: Worker} | null = null;

  private constructor(
    private readonly browser: Browser,
    private readonly scriptDirectory: string,
    private readonly engineDirectory: string,
  ) {}

  static async launch(): Promise<MutationRunner> {
    const scriptDirectory = mkdtempSync(path.join(os.tmpdir(), 'mensula-mutation-'));
    await bundleScript('dev/mutation/worker.ts', path.join(scriptDirectory, 'worker.js'));
    return new MutationRunner(await launchWebViewBrowser(), scriptDirectory, await buildEngine());
  }

  /**
   * Returns the problems. A batch that exceeds a limit is run again in halves in a new worker,
   * so an input is blamed only for what it needs alone.
   */
  async check(batch: MutationBatch): Promise<string[]> {
    const {seeds} = batch;
    const isNewWorker = this.session === null;
    try {
      return await this.checkWithinLimits(batch);
    } catch (error) {
      if (!this.browser.isConnected()) {
        throw error;
      }
      await this.closeSession();
      if (seeds.length === 1 && isNewWorker) {
        return [`seed=${seeds[0]}: ${getErrorMessage(error).split('\n')[0]}`];
      }
    }
    const middle = Math.ceil(seeds.length / 2);
    const firstProblems = await this.check({...batch, seeds: seeds.slice(0, middle)});
    const otherSeeds = seeds.slice(middle);
    return otherSeeds.length > 0
      ? [...firstProblems, ...(await this.check({...batch, seeds: otherSeeds}))]
      : firstProblems;
  }

  async close(): Promise<void> {
    await this.browser.close();
    rmSync(this.scriptDirectory, {recursive: true});
  }

  private async checkWithinLimits(batch: MutationBatch): Promise<string[]> {
    this.session ??= await this.openSession();
    const reply = this.session.worker.evaluate(
      request => (self as unknown as MutationWorkerScope).checkBatch(request),
      batch,
    );
    const timeout = setTimeout(TIMEOUT_MS, null, {ref: false});
    const outcome = Promise.race([reply, timeout]);
    const {engineMegabytes} = await measurePeakMemory(() => outcome);
    const problems = await outcome;
    if (problems === null) {
      throw new Error(`ran over ${TIMEOUT_MS} ms`);
    }
    if (engineMegabytes > MAX_MEMORY_MEGABYTES) {
      throw new Error(`used ${engineMegabytes} MB`);
    }
    return problems;
  }

  private async openSession(): Promise<{page: Page; worker: Worker}> {
    const page = await this.browser.newPage();
    await page.goto(pathToFileURL(`${this.scriptDirectory}/`).href);
    const name = JSON.stringify(pathToFileURL(`${this.engineDirectory}/`).href);
    const [worker] = await Promise.all([
      page.waitForEvent('worker'),
      page.evaluate(`new Promise((resolve, reject) => {
        window.worker = new Worker('worker.js', {name: ${name}});
        worker.onmessage = () => resolve();
        worker.onerror = event => reject(new Error(event.message));
      })`),
    ]);
    return {page, worker};
  }

  private async closeSession(): Promise<void> {
    await this.session?.page.close();
    this.session = null;
  }
}
