import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {CATALOG_DATABASE_PATH} from '../../src/model/paths';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {openHeadlessApp, type HeadlessApp} from '../headless';
import {inspectData} from './inspectData';
import {interceptWrites} from './interceptWrites';
import {JOBS, prepareWorkspace} from './jobs';

const USER_DATA_PATHS = [CATALOG_DATABASE_PATH, 'workspaces'];

/** What a job does when nothing goes wrong. */
export interface Reference {
  writeCount: number;
  /** Of the messages that the engine sends. */
  messageCount: number;
  dataAfter: string;
}

interface JobHooks {
  /** Called ahead of each write. If it throws, the write fails. */
  beforeWrite?(description: string): void;
  /** Called for each message of the engine, which is dropped when this returns false. */
  acceptMessage?(message: string): boolean;
  /** Awaited once the job has ended, while the app still runs. */
  afterJob?(): Promise<void>;
}

/** An app whose data can be put back to the start of the jobs. It is stopped between uses. */
export class JobFixture {
  workspaceId = '';
  dataBefore = '';
  /** For the temporary files of killed processes, which also share the compiler's cache there. */
  readonly childDirectory = mkdtempSync(path.join(os.tmpdir(), 'mensula-crash-'));
  /** Those of the running job. */
  private hooks: JobHooks = {};
  private readonly backupDirectory = mkdtempSync(path.join(os.tmpdir(), 'mensula-backup-'));
  private readonly references = new Map<string, Reference>();
  app!: HeadlessApp;

  async open(): Promise<void> {
    this.app = await openHeadlessApp({
      prepareServices: services =>
        interceptWrites(services, text => this.hooks.beforeWrite?.(text)),
    });
    this.workspaceId = (await prepareWorkspace(this.app)).workspaceId;
    await this.app.stop();
    copyUserData(this.app.dataDirectory, this.backupDirectory);
    this.dataBefore = await this.inspect();
  }

  async close(): Promise<void> {
    await this.app.start();
    await this.app.close();
    rmSync(this.backupDirectory, {recursive: true});
    rmSync(this.childDirectory, {recursive: true, force: true});
  }

  restoreData(): void {
    copyUserData(this.backupDirectory, this.app.dataDirectory);
  }

  /** Starts the app on the data as it is, and describes what it finds. */
  async inspect(): Promise<string> {
    await this.app.start();
    try {
      return await inspectData(this.app);
    } finally {
      await this.app.stop();
    }
  }

  /** Runs the job on restored data, and returns what it threw, or null. */
  async runJob(jobName: string, hooks: JobHooks): Promise<unknown> {
    this.restoreData();
    await this.app.start();
    const context = await this.app.context.getState(workspaceListStore).open(this.workspaceId);
    const {engineClient} = context;
    const receive = engineClient.receive.bind(engineClient);
    engineClient.receive = message =>
      this.hooks.acceptMessage?.(message) !== false && receive(message);
    this.hooks = hooks;
    const [outcome] = await Promise.allSettled([JOBS[jobName](context, this.app)]);
    try {
      await hooks.afterJob?.();
    } finally {
      await this.app.stop();
      this.hooks = {};
    }
    return outcome.status === 'rejected' ? outcome.reason : null;
  }

  async getReference(jobName: string): Promise<Reference> {
    if (!this.references.has(jobName)) {
      let writeCount = 0;
      let messageCount = 0;
      const error = await this.runJob(jobName, {
        beforeWrite: () => writeCount++,
        acceptMessage() {
          messageCount++;
          return true;
        },
      });
      if (error) {
        throw error;
      }
      this.references.set(jobName, {writeCount, messageCount, dataAfter: await this.inspect()});
    }
    return this.references.get(jobName) as Reference;
  }
}

function copyUserData(sourceDirectory: string, targetDirectory: string): void {
  for (const dataPath of USER_DATA_PATHS) {
    const targetPath = path.join(targetDirectory, dataPath);
    rmSync(targetPath, {recursive: true, force: true});
    rmSync(`${targetPath}-journal`, {force: true});
    cpSync(path.join(sourceDirectory, dataPath), targetPath, {recursive: true});
  }
}
