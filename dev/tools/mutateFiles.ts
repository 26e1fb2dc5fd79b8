/** Usage: npm run test:mutation -- [--count N] [--seed N] [--only a,b] [DIRECTORY...] */
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {parseArgs} from 'node:util';
import {checkArchiveMutations} from '../mutation/checkArchiveMutations';
import {MutationRunner} from '../mutation/MutationRunner';
import {
  findDatasetSamples,
  getSampleSeeds,
  listSeeds,
  TARGETS,
  type Target,
} from '../mutation/targets';

const BATCH_SIZE = 100;
const ARCHIVE_TARGET = 'workspaceArchive';

async function checkTarget(
  runner: MutationRunner,
  target: Target,
  allSeeds: number[],
): Promise<string[]> {
  const problems: string[] = [];
  for (const sample of target.samples) {
    const {directory, fileNames} = sample;
    const seeds = getSampleSeeds(target, sample, allSeeds);
    for (let start = 0; start < seeds.length; start += BATCH_SIZE) {
      const batchProblems = await runner.check({
        kind: target.kind,
        hasEndMark: target.hasEndMark,
        directoryUrl: pathToFileURL(`${directory}/`).href,
        fileNames,
        seeds: seeds.slice(start, start + BATCH_SIZE),
      });
      problems.push(...batchProblems.map(problem => `${fileNames[0]}: ${problem}`));
    }
  }
  return problems;
}

function defineDirectoryTarget(directory: string): Target {
  return {kind: 'dataset', samples: findDatasetSamples(path.resolve(directory)), hasEndMark: true};
}

async function runMutations(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      count: {type: 'string', default: '10000'},
      seed: {type: 'string', default: '1'},
      only: {type: 'string', default: [...Object.keys(TARGETS), ARCHIVE_TARGET].join()},
    },
  });
  const seeds = listSeeds(Number(values.seed), Number(values.count));
  const runner = await MutationRunner.launch();
  for (const name of positionals.length > 0 ? positionals : values.only.split(',')) {
    const problems =
      name === ARCHIVE_TARGET
        ? await checkArchiveMutations(seeds)
        : await checkTarget(runner, TARGETS[name] ?? defineDirectoryTarget(name), seeds);
    problems.forEach(problem => console.log(`FAIL ${name}, ${problem}`));
    console.log(`${name}: ${seeds.length - problems.length} passed, ${problems.length} failed`);
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }
  await runner.close();
}

runMutations().catch(error => {
  console.error(error);
  process.exit(1);
});
