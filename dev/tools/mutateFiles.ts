/** Usage: npm run test:mutation -- [--count N] [--seed N] [DIRECTORY...] */
import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import type {Dataset, MutationReply, MutationRequest} from '../formats/mutationWorker';

const TIMEOUT_MS = 10_000;
const MAX_MEMORY_MEGABYTES = 700;
const TEST_DIRECTORY = path.resolve(__dirname, '../../__tests__');

/** Reads inputs in a child process, which is replaced when one hangs it or exhausts its memory. */
class IsolatedReader {
  private child: ChildProcess | null = null;

  async read(request: MutationRequest): Promise<MutationReply> {
    this.child ??= await startChild();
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

/** The child's start-up does not count toward the timeout of an input. */
async function startChild(): Promise<ChildProcess> {
  const child = fork(path.resolve(__dirname, '../formats/mutationWorker.ts'), {
    execArgv: [...process.execArgv, `--max-old-space-size=${MAX_MEMORY_MEGABYTES}`],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const [message] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (message !== 'ready') {
    throw new Error(`the mutation worker did not start: exitCode=${message}`);
  }
  return child;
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
function findDatasets(directory: string): Dataset[] {
  const children = readdirSync(directory, {withFileTypes: true}).filter(entry =>
    entry.isDirectory(),
  );
  return children.length === 0
    ? [{directory, prefix: ''}]
    : children.flatMap(({name}) => findDatasets(path.join(directory, name)));
}

/** The raster fixtures share one directory, where the files of a dataset share a base name. */
function listFixtureDatasets(): Dataset[] {
  const directory = path.join(TEST_DIRECTORY, 'raster/fixtures');
  const fileNames = readdirSync(directory).filter(name => !name.endsWith('.py'));
  const prefixes = new Set(fileNames.map(name => `${path.parse(name).name}.`));
  return [
    ...findDatasets(path.join(TEST_DIRECTORY, 'fixtures/formats')),
    ...[...prefixes].map(prefix => ({directory, prefix})),
  ];
}

function getDatasetPath({directory, prefix}: Dataset): string {
  return path.join(directory, `${prefix}*`);
}

async function groupByFormat(
  reader: IsolatedReader,
  datasets: Dataset[],
): Promise<Map<string, Dataset[]>> {
  const groups = new Map<string, Dataset[]>();
  for (const dataset of datasets) {
    const {format, problem} = await reader.read({dataset, seed: null});
    if (format) {
      groups.set(format, [...(groups.get(format) ?? []), dataset]);
    } else {
      console.log(`not mutated: ${getDatasetPath(dataset)}: ${problem ?? 'no dataset'}`);
    }
  }
  return groups;
}

async function runMutations(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {count: {type: 'string', default: '10000'}, seed: {type: 'string', default: '1'}},
  });
  const allDatasets =
    positionals.length > 0 ? positionals.flatMap(findDatasets) : listFixtureDatasets();
  const reader = new IsolatedReader();
  const inputCount = Number(values.count);
  for (const [format, datasets] of await groupByFormat(reader, allDatasets)) {
    let failedCount = 0;
    for (let seed = Number(values.seed); seed < Number(values.seed) + inputCount; seed++) {
      const dataset = datasets[seed % datasets.length];
      const {problem} = await reader.read({dataset, seed});
      if (problem) {
        console.log(`FAIL ${getDatasetPath(dataset)}: ${problem}`);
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
