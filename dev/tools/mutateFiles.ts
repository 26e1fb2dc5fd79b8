/** Usage: npm run test:mutation -- [--count N] [--seed N] [DIRECTORY...] */
import {fork, type ChildProcess} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import type {MutationReply, MutationRequest} from '../formats/mutationWorker';

const TIMEOUT_MS = 10_000;
const MAX_MEMORY_MEGABYTES = 700;
const FIXTURE_DIRECTORIES = ['formats', 'raster'].map(name =>
  path.resolve(__dirname, '../../__tests__/fixtures', name),
);

/** Reads inputs in a child process, which is replaced when one hangs it or exhausts its memory. */
class IsolatedReader {
  private child: ChildProcess | null = null;

  async read(request: MutationRequest): Promise<MutationReply> {
    this.child ??= fork(path.resolve(__dirname, '../formats/mutationWorker.ts'), {
      execArgv: [...process.execArgv, `--max-old-space-size=${MAX_MEMORY_MEGABYTES}`],
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    const reply = await waitForReply(this.child, request);
    if (reply && reply.peakMegabytes <= MAX_MEMORY_MEGABYTES) {
      return reply;
    }
    this.stop();
    const cause = reply
      ? `used ${Math.round(reply.peakMegabytes)} MB`
      : `crashed or ran over ${TIMEOUT_MS} ms`;
    return {format: null, problem: `seed=${request.seed}: ${cause}`, peakMegabytes: 0};
  }

  stop(): void {
    this.child?.kill('SIGKILL');
    this.child = null;
  }
}

function waitForReply(
  child: ChildProcess,
  request: MutationRequest,
): Promise<MutationReply | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => finish(null), TIMEOUT_MS);
    function finish(reply: MutationReply | null) {
      clearTimeout(timer);
      child.removeAllListeners();
      resolve(reply);
    }
    child.on('message', finish).on('exit', () => finish(null));
    child.send(request);
  });
}

/** Each directory without subdirectories holds one dataset. */
function findDatasetDirectories(directory: string): string[] {
  const children = readdirSync(directory, {withFileTypes: true}).filter(entry =>
    entry.isDirectory(),
  );
  return children.length === 0
    ? [directory]
    : children.flatMap(({name}) => findDatasetDirectories(path.join(directory, name)));
}

async function groupByFormat(
  reader: IsolatedReader,
  directories: string[],
): Promise<Map<string, string[]>> {
  const groups = new Map<string, string[]>();
  for (const directory of directories) {
    const {format, problem} = await reader.read({directory, seed: null});
    if (format) {
      groups.set(format, [...(groups.get(format) ?? []), directory]);
    } else {
      console.log(`not mutated: ${directory}: ${problem ?? 'no dataset'}`);
    }
  }
  return groups;
}

async function runMutations(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {count: {type: 'string', default: '10000'}, seed: {type: 'string', default: '1'}},
  });
  const roots = positionals.length > 0 ? positionals : FIXTURE_DIRECTORIES.filter(existsSync);
  const reader = new IsolatedReader();
  const inputCount = Number(values.count);
  for (const [format, directories] of await groupByFormat(
    reader,
    roots.flatMap(findDatasetDirectories),
  )) {
    let failedCount = 0;
    for (let seed = Number(values.seed); seed < Number(values.seed) + inputCount; seed++) {
      const directory = directories[seed % directories.length];
      const {problem} = await reader.read({directory, seed});
      if (problem) {
        console.log(`FAIL ${directory}: ${problem}`);
        failedCount++;
        process.exitCode = 1;
      }
    }
    console.log(`${format}: ${inputCount - failedCount} passed, ${failedCount} failed`);
  }
  reader.stop();
}

runMutations().catch(error => {
  console.error(error);
  process.exit(1);
});
