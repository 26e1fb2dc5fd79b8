import type {Crs} from '../../model/projections/crs';
import {createNonEarthDefinition, type CrsDefinition} from './definition';
import {parseProjString} from './projString';

export function getDefinition(crs: Crs): CrsDefinition {
  return crs.proj4 === null
    ? createNonEarthDefinition(crs.metersPerUnit)
    : {...parseProjString(crs.proj4).definition, affine: crs.affine};
}
