import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {AppError} from '../../src/model/errors/AppError';
import {PAGE_READY} from '../../src/model/protocol/messages';
import {inspectData} from './inspectData';
import type {JobFixture} from './JobFixture';

/** Throws unless the stored data is exactly that after the job or, if unconfirmed, before it. */
async function assertAllOrNothing(
  fixture: JobFixture,
  jobName: string,
  isConfirmed: boolean,
): Promise<void> {
  const data = await fixture.inspect();
  const {dataAfter} = await fixture.getReference(jobName);
  if (data !== dataAfter && (isConfirmed || data !== fixture.dataBefore)) {
    throw new Error(isConfirmed ? 'a confirmed job is missing' : 'a job is half applied');
  }
}

/** Kills the app's process with SIGKILL at or just after write number `writeIndex` of the job. */
export async function checkCrash(
  fixture: JobFixture,
  jobName: string,
  writeIndex: number,
): Promise<void> {
  fixture.restoreData();
  const child = fork(
    path.join(__dirname, 'crashChild.ts'),
    [fixture.app.dataDirectory, fixture.workspaceId, jobName],
    {
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      env: {...process.env, TMPDIR: fixture.childDirectory},
    },
  );
  const exit = once(child, 'exit');
  let writeCount = 0;
  let isConfirmed = false;
  for await (const line of createInterface(child.stdout as Readable)) {
    isConfirmed ||= line === 'confirmed';
    if (isConfirmed || writeCount++ === writeIndex) {
      child.kill('SIGKILL');
    }
  }
  const [exitCode] = await exit;
  if (exitCode) {
    throw new Error(`the job failed by itself: exitCode=${exitCode}`);
  }
  await assertAllOrNothing(fixture, jobName, isConfirmed);
}

/** Fails write number `writeIndex` of the job and every later one, as a full disk would. */
export async function checkFullDisk(
  fixture: JobFixture,
  jobName: string,
  writeIndex: number,
): Promise<void> {
  let writeCount = 0;
  const error = await fixture.runJob(jobName, {
    beforeWrite() {
      if (writeCount++ >= writeIndex) {
        throw new Error('database or disk is full');
      }
    },
  });
  if (error && !(error instanceof AppError && error.code === 'storageFailed')) {
    throw new Error(`the failure is not reported as storageFailed: ${error}`);
  }
  await assertAllOrNothing(fixture, jobName, error === null);
}

/**
 * Ends the engine page in place of its message number `messageIndex` of the job. The restarted
 * engine must then read every layer, before the app is started again.
 */
export async function checkEngineFailure(
  fixture: JobFixture,
  jobName: string,
  messageIndex: number,
): Promise<void> {
  let messageCount = 0;
  let isPageEnded = false;
  let restart: Promise<void> | null = null;
  const error = await fixture.runJob(jobName, {
    acceptMessage(message) {
      if (!restart && messageCount++ === messageIndex) {
        restart = fixture.app.killEngine();
        isPageEnded = true;
      } else if (message === PAGE_READY) {
        isPageEnded = false;
      }
      return !isPageEnded;
    },
    async afterJob() {
      await (restart ??= fixture.app.killEngine());
      await inspectData(fixture.app);
    },
  });
  if (error && !(error instanceof AppError && error.code === 'engineStopped')) {
    throw new Error(`the failure is not reported as engineStopped: ${error}`);
  }
  await assertAllOrNothing(fixture, jobName, error === null);
}
