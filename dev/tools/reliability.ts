/** Usage: npm run reliability -- [--crashes N] [--engine-failures N] [--full-disk N|all] [--seed N] */
import {parseArgs} from 'node:util';
import {buildEngine} from '../../scripts/buildEngine';
import {getErrorMessage} from '../../src/model/errors/AppError';
import {createRandom} from '../../src/model/createRandom';
import {checkCrash, checkEngineFailure, checkFullDisk} from '../reliability/checks';
import {JobFixture} from '../reliability/JobFixture';
import {JOBS} from '../reliability/jobs';

const PROGRESS_INTERVAL_CHECKS = 20;

async function runChecks(): Promise<void> {
  const {values} = parseArgs({
    options: {
      crashes: {type: 'string', default: '0'},
      'engine-failures': {type: 'string', default: '0'},
      'full-disk': {type: 'string', default: '0'},
      jobs: {type: 'string', default: Object.keys(JOBS).join()},
      seed: {type: 'string', default: '1'},
    },
  });
  const jobNames = values.jobs.split(',');
  const getRandom = createRandom(Number(values.seed));
  const fixture = new JobFixture();
  let passedCount = 0;
  let failedCount = 0;

  async function runCheck(check: typeof checkCrash, jobName: string, position: number) {
    try {
      await check(fixture, jobName, position);
      passedCount++;
    } catch (error) {
      failedCount++;
      console.log(`${check.name} of ${jobName} at ${position}: ${getErrorMessage(error)}`);
    }
    if ((passedCount + failedCount) % PROGRESS_INTERVAL_CHECKS === 0) {
      console.log(`${passedCount} passed, ${failedCount} failed so far`);
    }
  }

  /** The jobs take turns; each run is at a random position below the job's limit. */
  async function runRandomChecks(
    check: typeof checkCrash,
    runCount: number,
    getLimit: (jobName: string) => Promise<number>,
  ) {
    for (let index = 0; index < runCount; index++) {
      const jobName = jobNames[index % jobNames.length];
      await runCheck(check, jobName, Math.floor(getRandom() * (await getLimit(jobName))));
    }
  }

  const countWrites = async (jobName: string) => (await fixture.getReference(jobName)).writeCount;
  const countMessages = async (jobName: string) =>
    (await fixture.getReference(jobName)).messageCount;

  await buildEngine();
  await fixture.open();
  await runRandomChecks(checkCrash, Number(values.crashes), countWrites);
  await runRandomChecks(checkEngineFailure, Number(values['engine-failures']), countMessages);
  if (values['full-disk'] === 'all') {
    for (const jobName of jobNames) {
      for (let writeIndex = 0; writeIndex < (await countWrites(jobName)); writeIndex++) {
        await runCheck(checkFullDisk, jobName, writeIndex);
      }
      console.log(`${jobName}: each of ${await countWrites(jobName)} writes was failed`);
    }
  } else {
    await runRandomChecks(checkFullDisk, Number(values['full-disk']), countWrites);
  }
  await fixture.close();
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runChecks();
