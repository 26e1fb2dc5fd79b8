import {readFileSync} from 'node:fs';
import path from 'node:path';
import {checkArchiveMutations} from '../../dev/mutation/checkArchiveMutations';
import {checkMutations} from '../../dev/mutation/checkMutation';
import {readInput} from '../../dev/mutation/readInput';
import {getSampleSeeds, listSeeds, TARGETS} from '../../dev/mutation/targets';
import {assets} from '../raster/rasterFixtures';

const SEEDS = listSeeds(1, 48);
const NODE_TARGETS = Object.entries(TARGETS).filter(([, target]) => !target.needsBrowser);

function readSample({directory, fileNames}) {
  return Object.fromEntries(
    fileNames.map(name => [name, new Uint8Array(readFileSync(path.join(directory, name)))]),
  );
}

test.each(NODE_TARGETS)(
  'a damaged %s is read whole or gives an error that names it',
  async (_, target) => {
    for (const sample of target.samples) {
      const subject = {
        files: readSample(sample),
        hasEndMark: target.hasEndMark,
        read: files => readInput(target.kind, files, assets),
      };
      expect(await checkMutations(subject, getSampleSeeds(target, sample, SEEDS))).toEqual([]);
    }
  },
);

test('a damaged workspace archive is imported whole or gives an error that names it', async () => {
  const regressionSeeds = [426, 859, 1171, 2754, 6196, 8835, 9463];
  const seeds = [...regressionSeeds, ...listSeeds(1, 6)];
  expect(await checkArchiveMutations(seeds)).toEqual([]);
});
