/** Runs one job and reports each write, so that the parent process can kill it at any of them. */
import {writeSync} from 'node:fs';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {openHeadlessApp} from '../headless';
import {interceptWrites} from './interceptWrites';
import {JOBS} from './jobs';

async function runJob([dataDirectory, workspaceId, jobName]: string[]): Promise<void> {
  const report = (line: string) => writeSync(process.stdout.fd, `${line}\n`);
  let isJobStarted = false;
  const app = await openHeadlessApp({
    dataDirectory,
    prepareServices: services => interceptWrites(services, () => isJobStarted && report('write')),
  });
  const context = await app.context.getState(workspaceListStore).open(workspaceId);
  isJobStarted = true;
  await JOBS[jobName](context, app);
  report('confirmed');
  await app.close();
}

runJob(process.argv.slice(2));
