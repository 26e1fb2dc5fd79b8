import {readFileSync} from 'node:fs';

import type {HeadlessApp} from '../headless';
import type {Mismatches} from './Mismatches';

export interface ConformanceCase {
  name: string;
  /** True to spare the new, empty workspace that a case otherwise runs in. */
  isWorkspaceFree?: boolean;
  /** The case fails when it adds a mismatch or throws. */
  check(app: HeadlessApp, mismatches: Mismatches): Promise<void>;
}

/** What every `expected.json` holds. */
export interface ExpectedDataset {
  entry: string;
  kind: 'vector' | 'raster' | 'ogc';
  crs: {epsg: number | null; proj4: string | null};
}

/** Checks the dataset in `directory` against the content of its `expected.json`. */
export type DatasetChecker<Expected extends ExpectedDataset = ExpectedDataset> = (
  directory: string,
  expected: Expected,
  app: HeadlessApp,
  mismatches: Mismatches,
) => Promise<void>;

export function readJsonFile<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
