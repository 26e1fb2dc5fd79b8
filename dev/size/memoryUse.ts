import {readdirSync, readFileSync} from 'node:fs';
import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';
import {BYTES_PER_MEGABYTE} from '../../src/model/limits';

const SAMPLE_INTERVAL_MS = 100;
const KILOBYTES_PER_MEGABYTE = 1024;
/** The process that runs a page and its workers, which is the one that a phone ends. */
const CONTENT_PROCESS_PATTERN = /--type=renderer|WebKitWebProcess/;

export interface MemoryUse {
  /** Of the largest content process. */
  engineMegabytes: number;
  /** Of all of the browser's processes, some of which hold files on their way to the page. */
  browserMegabytes: number;
  /** Of this process, which runs the app's stores and storage. */
  appMegabytes: number;
}

/** Returns the empty string for a process that has ended meanwhile. */
function readProcessFile(filePath: string): string {
  try {
    return readFileSync(filePath, 'utf8');
  } catch (error) {
    if (['ENOENT', 'ESRCH'].includes((error as NodeJS.ErrnoException).code ?? '')) {
      return '';
    }
    throw error;
  }
}

function listDescendants(): string[] {
  const processes = readdirSync('/proc')
    .filter(name => /^\d+$/.test(name))
    .map(id => ({id, parentId: /\) \S (\d+)/.exec(readProcessFile(`/proc/${id}/stat`))?.[1]}));
  const listChildren = (ancestorId: string): string[] =>
    processes
      .filter(({parentId}) => parentId === ancestorId)
      .flatMap(({id}) => [id, ...listChildren(id)]);
  return listChildren(String(process.pid));
}

/** Resident memory without mapped files, such as the browser's code, which a system can drop. */
function readMegabytes(processId: string): number {
  const sizes = readProcessFile(`/proc/${processId}/status`).matchAll(
    /Rss(?:Anon|Shmem):\s+(\d+)/g,
  );
  return [...sizes].reduce((sum, [, size]) => sum + Number(size), 0) / KILOBYTES_PER_MEGABYTE;
}

/** Reads the present use of this process and its descendants. Linux only. */
export function readMemoryUse(): MemoryUse {
  const appMegabytes = Math.round(readMegabytes(String(process.pid)));
  const use = {engineMegabytes: 0, browserMegabytes: 0, appMegabytes};
  for (const processId of listDescendants()) {
    const commandLine = readProcessFile(`/proc/${processId}/cmdline`);
    const megabytes = /chrom|WebKit/.test(commandLine) ? Math.round(readMegabytes(processId)) : 0;
    use.browserMegabytes += megabytes;
    if (CONTENT_PROCESS_PATTERN.test(commandLine)) {
      use.engineMegabytes = Math.max(use.engineMegabytes, megabytes);
    }
  }
  return use;
}

/** Returns the highest use while `run` lasts. */
export async function measurePeakMemory(run: () => Promise<unknown>): Promise<MemoryUse> {
  const peak = {engineMegabytes: 0, browserMegabytes: 0, appMegabytes: 0};
  function takeSample(): void {
    const {engineMegabytes, browserMegabytes, appMegabytes} = readMemoryUse();
    peak.appMegabytes = Math.max(peak.appMegabytes, appMegabytes);
    peak.engineMegabytes = Math.max(peak.engineMegabytes, engineMegabytes);
    peak.browserMegabytes = Math.max(peak.browserMegabytes, browserMegabytes);
  }
  const timer = setInterval(takeSample, SAMPLE_INTERVAL_MS);
  await run().finally(() => clearInterval(timer));
  takeSample();
  return peak;
}

/** Returns the size of this process's reachable JavaScript objects. */
export function measureAppHeapMegabytes(): number {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  return process.memoryUsage().heapUsed / BYTES_PER_MEGABYTE;
}
