import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';

import {checkOgcCapabilities, checkOgcFeatures} from './checkOgc';
import {checkRaster} from './checkRaster';
import {checkVector} from './checkVector';
import {
  readJsonFile,
  type ConformanceCase,
  type DatasetChecker,
  type ExpectedDataset,
} from './conformanceCase';
import {createCrsCases} from './crsCases';
import {createGeodesicCases} from './geodesicCases';

const EXPECTED_FILE = 'expected.json';

/** Files that each hold a list of cases. */
const CASE_LISTS: Record<string, (filePath: string) => ConformanceCase[]> = {
  'control-points.json': createCrsCases,
  'cases.json': createGeodesicCases,
};

function getChecker(directory: string, {kind}: ExpectedDataset): DatasetChecker<never> {
  const isOgc = path.basename(path.dirname(directory)) === 'ogc';
  const checker = {
    vector: isOgc ? checkOgcFeatures : checkVector,
    raster: checkRaster,
    ogc: checkOgcCapabilities,
  }[kind];
  if (!checker) {
    throw new Error(`unknown kind in ${EXPECTED_FILE}: kind=${kind}`);
  }
  return checker;
}

function createDatasetCase(directory: string): ConformanceCase {
  return {
    name: `${path.basename(path.dirname(directory))}/${path.basename(directory)}`,
    check(app, mismatches) {
      const expected = readJsonFile<never>(path.join(directory, EXPECTED_FILE));
      return getChecker(directory, expected)(directory, expected, app, mismatches);
    },
  };
}

/** Finds the cases of a corpus, of one of its formats, or of one case directory. */
export function findCases(directory: string): ConformanceCase[] {
  const entries = readdirSync(directory, {withFileTypes: true}).filter(
    ({name}) => !name.startsWith('.'),
  );
  if (entries.some(({name}) => name === EXPECTED_FILE)) {
    return [createDatasetCase(directory)];
  }
  const cases = entries
    .sort((first, second) => first.name.localeCompare(second.name))
    .flatMap(entry => {
      const entryPath = path.join(directory, entry.name);
      const isDirectory = statSync(entryPath).isDirectory();
      return isDirectory ? findCases(entryPath) : CASE_LISTS[entry.name]?.(entryPath) ?? [];
    });
  // Files without expected results make a case that fails, so that nothing is skipped unnoticed.
  return cases.length === 0 && entries.length > 0 ? [createDatasetCase(directory)] : cases;
}
