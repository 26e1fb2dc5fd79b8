import path from 'node:path';

import type {Position} from '../../src/model/geometry';
import type {Layer} from '../../src/model/layer';
import {WGS84, type Crs} from '../../src/model/projections/crs';
import {createTransformer} from '../../src/model/projections/transform';
import {importFiles, listSiblings, type HeadlessApp} from '../headless';
import type {ExpectedDataset} from './conformanceCase';
import type {Mismatches} from './Mismatches';

const POSITION_TOLERANCE_DEGREES = 1e-6;
const OTHER_SHIFT_TOLERANCE_METERS = 30;
const METERS_PER_DEGREE = 111_320;

/**
 * Opens a dataset as a user would, and checks that the app asks for a projection exactly when the
 * dataset has none. The answer is then WGS 84.
 */
export async function importDataset(
  app: HeadlessApp,
  directory: string,
  expected: ExpectedDataset,
  mismatches: Mismatches,
  filePaths = listSiblings(path.join(directory, expected.entry)),
): Promise<Layer[]> {
  let isCrsAssigned = false;
  const layers = await importFiles(app.context, filePaths, {
    answerQuestion(question) {
      if (question.type === 'chooseLayers') {
        return question.candidates;
      }
      const {candidate} = question;
      isCrsAssigned ||= !candidate.crs?.proj4;
      return [{...candidate, crs: candidate.crs?.proj4 ? candidate.crs : WGS84}];
    },
  });
  mismatches.checkEqual('asks for a projection', isCrsAssigned, expected.crs.proj4 === null);
  return layers;
}

function getDatumShift(proj4: string | null): string {
  const shift =
    /\+towgs84=(\S+)/
      .exec(proj4 ?? '')?.[1]
      .split(',')
      .map(Number) ?? [];
  return Array.from({length: 7}, (_, index) => shift[index] ?? 0).join();
}

/** Checks a CRS by where it puts `position`. Another shift for the datum widens the tolerance. */
export function checkWgs84Position(
  label: string,
  actual: {crs: Crs; position: Position},
  expected: {proj4: string | null; position: Position},
  mismatches: Mismatches,
): void {
  const [longitude, latitude] = createTransformer(actual.crs, WGS84).transformPoint(
    actual.position[0],
    actual.position[1],
  );
  const deltaLongitude = Math.abs(((longitude - expected.position[0] + 540) % 360) - 180);
  const deltaLatitude = Math.abs(latitude - expected.position[1]);
  const meters =
    METERS_PER_DEGREE *
    Math.hypot(deltaLongitude * Math.cos((latitude * Math.PI) / 180), deltaLatitude);
  const hasOtherShift = getDatumShift(actual.crs.proj4) !== getDatumShift(expected.proj4);
  const isMatch = hasOtherShift
    ? meters <= OTHER_SHIFT_TOLERANCE_METERS
    : Math.max(deltaLongitude, deltaLatitude) <= POSITION_TOLERANCE_DEGREES;
  if (!isMatch) {
    mismatches.add(
      `${label} (${meters.toFixed(2)} m off)`,
      [longitude, latitude],
      expected.position,
    );
  }
}
