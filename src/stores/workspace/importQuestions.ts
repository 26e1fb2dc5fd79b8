import {canShareMap} from '../../model/projections/mapProjection';
import type {ImportCandidate} from '../../model/protocol/import';
import type {MapProjection} from '../../model/workspace';

/** Formats that do not say which axis is the easting. */
const AXIS_MAPPING_FORMATS = ['CSV', 'DXF'];

/**
 * A decision that the import needs from the user. The answer is the candidates to go on with,
 * changed as the user chose; an empty answer adds none.
 */
export type ImportQuestion =
  | {type: 'chooseLayers'; candidates: ImportCandidate[]}
  /** The answer sets `source.options` and `crs`. */
  | {type: 'mapAxes'; candidate: ImportCandidate}
  /** The answer sets `crs`. A NonEarth candidate may keep its own when `canKeepCrs` is true. */
  | {
      type: 'chooseCrs';
      candidate: ImportCandidate;
      reason: 'missing' | 'unknown' | 'nonEarth';
      canKeepCrs: boolean;
    };

export function createAxisQuestion(candidate: ImportCandidate): ImportQuestion | null {
  return AXIS_MAPPING_FORMATS.includes(candidate.source.format)
    ? {type: 'mapAxes', candidate}
    : null;
}

export function createCrsQuestion(
  candidate: ImportCandidate,
  mapProjection: MapProjection | null,
): ImportQuestion | null {
  const {crs, missingCrsFile} = candidate;
  if (!crs) {
    return {
      type: 'chooseCrs',
      candidate,
      reason: missingCrsFile ? 'missing' : 'unknown',
      canKeepCrs: false,
    };
  }
  const fitsMap = mapProjection !== null && canShareMap(mapProjection.crs, crs);
  return crs.kind === 'nonEarth' && !fitsMap
    ? {type: 'chooseCrs', candidate, reason: 'nonEarth', canKeepCrs: mapProjection === null}
    : null;
}
